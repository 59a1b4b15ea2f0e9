import { ChangeDetectionStrategy, Component, computed } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { MOST_CRITERIA, totalOf } from '#models/coursework/rubric';
import { FORMAT_PIPES } from '../layout/format-pipes';
import { Field } from '../forms/field';
import { RowsField } from '../forms/rows-field';

export interface DraftCriterion {
  name: string;
  outOf: number | null;
  guide: string;
}

/** Edits an assignment's criteria. */
@Component({
  selector: 'app-rubric-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FORMAT_PIPES, IonIcon],
  template: `
    <fieldset class="stack snug">
      <legend class="field-label">Rubric <span class="optional small">(optional)</span></legend>
      @for (criterion of value(); track $index; let index = $index) {
        @let place = 'Criterion ' + (index + 1);
        <div class="line">
          <app-field
            hideLabel
            placeholder="Criterion"
            [label]="place"
            [value]="criterion.name"
            [error]="errorAt(index, 'name')"
            (valueChange)="change(index, { name: $event })"
          />
          <app-field
            hideLabel
            type="number"
            placeholder="Marks"
            [label]="place + ': marks'"
            [value]="criterion.outOf"
            [error]="errorAt(index, 'outOf')"
            (valueChange)="change(index, { outOf: $event })"
          />
          <button type="button" class="button icon" [attr.aria-label]="'Remove ' + place" (click)="remove(index)">
            <ion-icon [icon]="closeIcon" aria-hidden="true" />
          </button>
          <app-field
            class="guide"
            hideLabel
            placeholder="What earns the marks"
            [label]="place + ': what earns the marks'"
            [value]="criterion.guide"
            [error]="errorAt(index, 'guide')"
            (valueChange)="change(index, { guide: $event })"
          />
        </div>
      }
      @if (errorAt(); as message) {
        <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
      }
      <div class="cluster between">
        <button
          type="button"
          class="button"
          [disabled]="value().length >= most"
          (click)="append({ name: '', outOf: null, guide: '' })"
        >
          Add a criterion
        </button>
        @if (value().length > 0) {
          <span class="soft">Total: {{ total() | decimal }}</span>
        }
      </div>
    </fieldset>
  `,
  styles: `
    legend {
      margin-block-end: 4px;
    }
    .line {
      display: grid;
      grid-template-columns: minmax(0, 5fr) minmax(0, 2fr) auto;
      align-items: start;
      gap: 8px;
      padding-block-end: 8px;
      border-block-end: var(--hairline);
    }
    .guide {
      grid-column: 1 / -1;
    }
  `,
})
export class RubricField extends RowsField<DraftCriterion> {
  protected readonly most = MOST_CRITERIA;
  protected readonly total = computed(() => totalOf(this.value().map(({ outOf }) => outOf ?? 0)));
}
