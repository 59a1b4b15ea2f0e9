import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { overlaps } from '#models/base/intervals';
import type { CoverChoice, Tie } from '#models/hr/cover';
import { leaveApi, type ClassToCover } from '#models/hr/leave.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { Field } from '../../shared/forms/field';
import type { Option } from '../../shared/forms/field-types';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';

const [CANCEL, AS_IT_IS] = ['cancel', 'as-it-is'];
const TIE_WORDS: Record<Tie, string> = {
  course: ' (teaches this course)',
  subject: ' (teaches this subject)',
  department: ' (same department)',
  none: '',
};

function arranged({ substitute, cancel }: ClassToCover): string {
  return substitute?.id ?? (cancel ? CANCEL : AS_IT_IS);
}

/** For each class in a leave: a free colleague, or cancelling it. */
@Component({
  selector: 'app-cover-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FORMAT_PIPES, State],
  host: { class: 'stack snug' },
  template: `
    <app-state [of]="cover" />
    @if (rows().length > 1) {
      <div class="cluster">
        <button type="button" class="button" (click)="chooseBest()">Best colleague for each</button>
        <button type="button" class="button" (click)="cancelAll()">Cancel them all</button>
      </div>
    }
    @for (row of rows(); track row.id) {
      <app-field
        type="select"
        label="{{ row.code }}, {{ row.start | day: 'weekday' }}, {{ row.start | time }}"
        [options]="row.options"
        [value]="chosen()[row.id] ?? row.arranged"
        (valueChange)="choose(row.id, $event)"
      />
    }
    @if (cover.data(); as all) {
      @if (all.total === 0) {
        <p class="soft">No class is left in this leave.</p>
      } @else if (all.total > all.items.length) {
        <p class="soft">The other {{ all.total - all.items.length | decimal }} can be arranged nearer their time.</p>
      } @else {
        <p class="soft small">
          Students are told. A substitute gets that class's register, and nothing else of the course.
        </p>
      }
    }
  `,
})
export class CoverPicker {
  readonly leaveId = input.required<string>();

  protected readonly cover = query(leaveApi.cover, () => ({ id: this.leaveId() }));
  protected readonly chosen = linkedSignal<string, Record<string, string>>({
    source: this.leaveId,
    computation: () => ({}),
  });

  protected readonly rows = computed(() =>
    (this.cover.data()?.items ?? []).map((session) => {
      const { substitute, colleagues } = session;
      const current =
        substitute && !colleagues.some(({ id }) => id === substitute.id)
          ? [{ ...substitute, tie: 'none' as const }]
          : [];
      const options: Option[] = [
        { value: AS_IT_IS, label: 'Leave it as it is' },
        ...[...current, ...colleagues].map(({ id, name, tie }) => ({ value: id, label: name + TIE_WORDS[tie] })),
        { value: CANCEL, label: 'Cancel the class' },
      ];
      return { ...session, options, arranged: arranged(session) };
    }),
  );

  /** Only the classes that were changed. */
  readonly choices = computed(() =>
    this.rows().flatMap(({ id: sessionId, arranged }): CoverChoice[] => {
      const value = this.chosen()[sessionId] ?? arranged;
      const substituteId = value === CANCEL || value === AS_IT_IS ? null : value;
      return value === arranged ? [] : [{ sessionId, substituteId, cancel: value === CANCEL }];
    }),
  );

  protected choose(sessionId: string, value: string): void {
    this.chosen.update((chosen) => ({ ...chosen, [sessionId]: value }));
  }

  protected cancelAll(): void {
    for (const { id } of this.rows()) this.choose(id, CANCEL);
  }

  protected chooseBest(): void {
    const chosen: Record<string, string> = {};
    for (const session of this.rows()) {
      const taken = this.rows().flatMap((other) => (overlaps(other, session) ? [chosen[other.id]] : []));
      chosen[session.id] = session.colleagues.find(({ id }) => !taken.includes(id))?.id ?? session.arranged;
    }
    this.chosen.set(chosen);
  }
}
