import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { FOUR_POINT_SCALE, scaleProblem, TEN_POINT_SCALE, type Band } from '#models/results/scale';
import { scalesApi } from '#models/results/scales.api';
import { query } from '../../../data/query';
import { State } from '../../shared/feedback/state';
import { allTerms } from '../../shared/forms/choices';
import { Field } from '../../shared/forms/field';
import { namedOptions } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { routeForm } from '../../shared/forms/route-form';
import { DecimalPipe } from '../../shared/layout/format-pipes';

@Component({
  selector: 'app-scales-tab',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [DecimalPipe, Field, FormDialog, State],
  host: { class: 'stack narrow' },
  template: `
    <app-state [of]="scales" />
    @if (scales.data(); as all) {
      <div><button type="button" class="button" (click)="open()">Change the scale</button></div>
      @for (scale of all.items.toReversed(); track scale.termId) {
        <section class="sheet flush">
          <h2 class="sheet-head">
            {{ scale.termName ? 'From ' + scale.termName : all.total > 1 ? 'Earlier terms' : 'Every term' }}
          </h2>
          <table class="table">
            <thead>
              <tr>
                <th scope="col">Grade</th>
                <th scope="col" class="number">From</th>
                <th scope="col" class="number">Points</th>
              </tr>
            </thead>
            <tbody>
              @for (band of scale.bands; track band.grade) {
                <tr>
                  <td>{{ band.grade }}</td>
                  <td class="number">{{ band.from | decimal }}%</td>
                  <td class="number">{{ band.point | decimal }}</td>
                </tr>
              }
            </tbody>
          </table>
        </section>
      }
    }
    <app-form-dialog heading="Change the grade scale" action="Save scale" [form]="form">
      @if (scales.data()?.lastTermWithResults; as last) {
        <app-field
          name="termId"
          label="From"
          type="select"
          [options]="terms()"
          [hint]="
            'Published results keep their scale, so choose a term after ' +
            last.name +
            '. The best grade keeps its points.'
          "
        />
      }
      <div class="cluster">
        <button type="button" class="button" (click)="form.enter('bands', presets.ten)">
          Start from the 10-point scale
        </button>
        <button type="button" class="button" (click)="form.enter('bands', presets.four)">
          Start from the 4.0 scale
        </button>
      </div>
      @for (band of passes(); track $index; let index = $index) {
        <div class="band" role="group" [attr.aria-label]="'Grade ' + (index + 1)">
          <app-field
            label="Grade"
            [hideLabel]="!$first"
            [value]="band.grade"
            (valueChange)="edit(index, 'grade', $event)"
          />
          <app-field
            label="From (%)"
            type="number"
            [hideLabel]="!$first"
            [value]="band.from"
            (valueChange)="edit(index, 'from', $event)"
          />
          <app-field
            label="Points"
            type="number"
            [hideLabel]="!$first"
            [value]="band.point"
            (valueChange)="edit(index, 'point', $event)"
          />
          <button
            type="button"
            class="button plain icon"
            [attr.aria-label]="'Remove ' + band.grade"
            (click)="form.enter('bands', form.value().bands.toSpliced(index, 1))"
          >
            ×
          </button>
        </div>
      }
      <div class="cluster between">
        <button type="button" class="button" (click)="add()">Add a grade</button>
        <p class="soft">Anything lower is F, with 0 points.</p>
      </div>
    </app-form-dialog>
  `,
  styles: '.band { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)) auto; align-items: end; gap: 8px; }',
})
export class ScalesTab {
  private readonly allTerms = allTerms();
  protected readonly scales = query(scalesApi.list, () => ({}));
  protected readonly presets = { ten: TEN_POINT_SCALE, four: FOUR_POINT_SCALE };
  protected readonly terms = computed(() =>
    namedOptions(this.allTerms().filter(({ start }) => start > (this.scales.data()?.lastTermWithResults?.start ?? ''))),
  );
  protected readonly form = routeForm(scalesApi.set, {
    fields: { termId: null as string | null, bands: TEN_POINT_SCALE },
    check: ({ bands }) => {
      const problem = scaleProblem(bands);
      return problem ? { bands: problem } : undefined;
    },
    done: 'Scale saved',
  });
  protected readonly passes = computed(() => this.form.value().bands.slice(0, -1));

  protected open(): void {
    this.form.open({ bands: this.scales.data()?.items.at(-1)?.bands });
  }

  protected edit(index: number, field: keyof Band, to: unknown): void {
    this.form.enter(
      'bands',
      this.form.value().bands.map((band, at) => (at === index ? { ...band, [field]: to } : band)),
    );
  }

  protected add(): void {
    this.form.enter('bands', this.form.value().bands.toSpliced(-1, 0, { grade: '', from: 0, point: 0 }));
  }
}
