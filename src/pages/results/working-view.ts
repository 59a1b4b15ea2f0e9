import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { MARK_CODE_LABELS } from '#models/results/mark';
import { workingOf } from '#models/results/rule/course-result';
import { weightsOf } from '#models/results/rule/plan';
import type { Entry, Piece, Scheme } from '#models/results/rule/scheme';
import { Formats } from '../../services/formats';
import { Stamp } from '../shared/feedback/stamp';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { DecimalPipe } from '../shared/layout/format-pipes';

const WORDS = { ...MARK_CODE_LABELS, open: 'To come', due: 'To come', missing: 'Missed: 0', unentered: 'Not entered' };

/** A result's components, each with its pieces and their marks. */
@Component({
  selector: 'app-working',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, DecimalPipe, Stamp],
  host: { class: 'rows' },
  template: `
    @for (component of components(); track $index) {
      <div class="row part strong">
        <span class="grow">
          {{ component.name }}
          <span class="soft small">{{ component.weight | decimal }}% of the result</span>
          @if (component.minimum) {
            <app-stamp [tone]="component.isBelowMinimum ? 'bad' : 'neutral'"
              >Minimum {{ component.minimum | decimal }}%</app-stamp
            >
          }
        </span>
        <span class="number">{{ component.percent === null ? '–' : (component.percent | decimal) + '%' }}</span>
      </div>
      @for (line of component.lines; track line.piece.key) {
        <div class="row piece" [class.soft]="line.note">
          <span class="grow">
            {{ line.piece.title }}
            @if (line.share) {
              <span class="soft small">{{ line.share | decimal }}%</span>
            }
            @if (line.note) {
              <app-stamp>{{ line.note }}</app-stamp>
            }
          </span>
          <span class="number">{{ describe(line.piece, line.entry) }}</span>
          @if (actions()?.(line.piece, line.entry); as actions) {
            <app-action-menu [label]="'Actions for ' + line.piece.title" [actions]="actions" />
          }
        </div>
      }
    }
  `,
  styles: `
    :host {
      display: block;
    }
    .part {
      background: var(--wash);
    }
    .part .soft {
      font-weight: 400;
    }
    .row {
      min-block-size: 36px;
      padding-block: 4px;
    }
    .grow {
      flex-basis: 6rem;
      overflow-wrap: anywhere;
    }
  `,
})
export class WorkingView {
  readonly scheme = input.required<Scheme>();
  readonly entries = input.required<readonly Entry[]>();
  readonly actions = input<(piece: Piece, entry: Entry) => Action[] | undefined>();

  private readonly formats = inject(Formats);

  protected readonly components = computed(() => {
    const scheme = this.scheme();
    const all = scheme.pieces
      .map((piece, index) => ({ piece, entry: this.entries()[index] ?? null }))
      .filter(({ entry }) => entry !== null);
    const working = workingOf(scheme, this.entries());
    const shares = weightsOf(scheme);
    return scheme.components.map((component, index) => {
      const own = all.filter(({ piece }) => piece.component === index);
      const resits = all.filter(({ piece }) => own.some((each) => piece.resit?.replaces.includes(each.piece.key)));
      const round = resits.at(-1)?.piece.resit?.round;
      const noteOn = ({ key, resit }: Piece): string => {
        const isReplaced = resit
          ? resit.round !== round
          : resits.some(({ piece, entry }) => entry !== 'EX' && piece.resit?.replaces.includes(key));
        return isReplaced ? 'Replaced' : working.components[index]?.droppedKeys.includes(key) ? 'Dropped' : '';
      };
      const lines = [...own, ...resits].map((line) => ({
        ...line,
        note: noteOn(line.piece),
        share:
          own.length > 1 && scheme.components.length === 1
            ? shares.find(({ name }) => name === line.piece.title)?.weight
            : undefined,
      }));
      return { ...component, percent: null, isBelowMinimum: false, ...working.components[index], lines };
    });
  });

  protected describe({ maxMarks }: Piece, entry: Entry): string {
    if (typeof entry !== 'number') return entry ? WORDS[entry] : '';
    return `${this.formats.decimal(entry)}\u00a0/\u00a0${this.formats.decimal(maxMarks)}`;
  }
}
