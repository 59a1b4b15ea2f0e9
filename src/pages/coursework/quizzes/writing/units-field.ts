import { ChangeDetectionStrategy, Component } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import type { Question } from '#models/coursework/quizzes/question';
import { Field } from '../../../shared/forms/field';
import { optionsOf } from '../../../shared/forms/field-types';
import { RowsField } from '../../../shared/forms/rows-field';

/** The units in which a numerical question may be answered. */
@Component({
  selector: 'app-units-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, IonIcon],
  template: `
    <fieldset class="stack snug">
      <legend class="field-label">Units <span class="optional small">(optional)</span></legend>
      <p class="field-hint">With answers in metres, m has the factor 1 and cm has 100.</p>
      @for (unit of value(); track $index; let index = $index) {
        @let place = 'Unit ' + (index + 1);
        <div class="line">
          <div class="cells">
            <app-field
              class="figure"
              hideLabel
              placeholder="Unit"
              [label]="place"
              [value]="unit.name"
              [error]="errorAt(index, 'name')"
              (valueChange)="change(index, { name: $event })"
            />
            <app-field
              class="figure"
              hideLabel
              placeholder="Factor"
              type="number"
              [label]="place + ': factor'"
              [value]="unit.multiplier"
              [error]="errorAt(index, 'multiplier')"
              (valueChange)="change(index, { multiplier: $event })"
            />
          </div>
          <button type="button" class="button icon" [attr.aria-label]="'Remove ' + place" (click)="remove(index)">
            <ion-icon [icon]="closeIcon" aria-hidden="true" />
          </button>
        </div>
      }
      <div><button type="button" class="button" (click)="append({ name: '', multiplier: 1 })">Add a unit</button></div>
      @if (value().length > 0) {
        <div class="columns fields">
          <app-field name="unitPenalty" type="number" label="A wrong or missing unit costs (%)" />
          <app-field name="unitPenaltyOf" type="select" label="Taken from" [options]="bases" />
        </div>
      }
    </fieldset>
  `,
  styleUrl: './rows-field.scss',
})
export class UnitsField extends RowsField<Question['units'][number]> {
  protected readonly bases = optionsOf({ answer: 'What the answer earned', question: "The question's full marks" });
}
