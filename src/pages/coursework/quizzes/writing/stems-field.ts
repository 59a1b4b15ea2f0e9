import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import type { Question } from '#models/coursework/quizzes/question';
import { Field } from '../../../shared/forms/field';
import { RowsField } from '../../../shared/forms/rows-field';

/** What a matching question asks about, each with its match. */
@Component({
  selector: 'app-stems-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, IonIcon],
  template: `
    <fieldset class="stack snug">
      <legend class="field-label">To be matched</legend>
      @for (stem of value(); track $index; let index = $index) {
        @let place = 'Item ' + (index + 1);
        <div class="line">
          <div class="cells">
            <app-field
              hideLabel
              [label]="place"
              [value]="stem.text"
              [error]="errorAt(index, 'text')"
              (valueChange)="change(index, { text: $event })"
            />
            <app-field
              hideLabel
              type="select"
              [label]="place + ' matches'"
              [options]="options()"
              [value]="stem.answer"
              [error]="errorAt(index, 'answer')"
              (valueChange)="change(index, { answer: $event })"
            />
          </div>
          <button type="button" class="button icon" [attr.aria-label]="'Remove ' + place" (click)="remove(index)">
            <ion-icon [icon]="closeIcon" aria-hidden="true" />
          </button>
        </div>
      }
      @if (errorAt(); as message) {
        <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
      }
      <div>
        <button type="button" class="button" (click)="append({ text: '', answer: value().length })">Add an item</button>
      </div>
    </fieldset>
  `,
  styleUrl: './rows-field.scss',
})
export class StemsField extends RowsField<Question['stems'][number]> {
  readonly answers = input.required<Question['answers']>();

  protected readonly options = computed(() =>
    this.answers().map(({ text }, value) => ({ value, label: text || `Answer ${value + 1}` })),
  );
}
