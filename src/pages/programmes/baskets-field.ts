import { ChangeDetectionStrategy, Component, inject, input, model } from '@angular/core';
import { MOST_BASKETS } from '#models/programmes/programme';
import { Field } from '../shared/forms/field';
import { bindToForm, FormHost } from '../shared/forms/form-binding';
import { Picker } from '../shared/forms/picker';
import { SUBJECTS } from '../shared/forms/picker-sources';

export interface DraftBasket {
  /** Keeps a basket's fields in place while it is edited. */
  key: number;
  name: string;
  credits: number | null;
  subjectIds: readonly string[];
}

@Component({
  selector: 'app-baskets-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Picker],
  host: { class: 'stack' },
  template: `
    @for (basket of value(); track basket.key) {
      <fieldset class="sheet stack snug">
        <legend class="visually-hidden">Basket {{ $index + 1 }}</legend>
        <div class="columns fields">
          <app-field
            label="Basket"
            placeholder="Science electives"
            [value]="basket.name"
            [error]="errorAt($index, 'name')"
            (valueChange)="change(basket, { name: $event })"
          />
          <app-field
            label="Credits from it"
            type="number"
            [value]="basket.credits"
            [error]="errorAt($index, 'credits')"
            (valueChange)="change(basket, { credits: $event })"
          />
        </div>
        <app-picker
          label="Subjects to choose from"
          multiple
          [source]="subjects"
          [value]="basket.subjectIds"
          (valueChange)="change(basket, { subjectIds: $event })"
        />
        @if (errorAt($index, 'subjectIds'); as message) {
          <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
        }
        <div>
          <button type="button" class="button plain danger" (click)="remove(basket)">Remove this basket</button>
        </div>
      </fieldset>
    }
    @if (value().length < most) {
      <div class="stack tight">
        <div><button type="button" class="button" (click)="append()">Add a basket</button></div>
        <p class="field-hint">A basket asks for so many credits from a list of subjects.</p>
      </div>
    }
  `,
})
export class BasketsField {
  readonly name = input.required<string>();
  readonly value = model<readonly DraftBasket[]>([]);

  private readonly host = inject(FormHost);
  private readonly binding = bindToForm(this.name, this.value);
  protected readonly subjects = SUBJECTS;
  protected readonly most = MOST_BASKETS;

  protected errorAt(index: number, part: keyof DraftBasket): string | undefined {
    return this.host.form().errorAt(`${this.name()}.${index}.${part}`);
  }

  protected change({ key }: DraftBasket, change: Partial<DraftBasket>): void {
    this.binding.enter(this.value().map((basket) => (basket.key === key ? { ...basket, ...change } : basket)));
  }

  protected remove({ key }: DraftBasket): void {
    this.binding.enter(this.value().filter((basket) => basket.key !== key));
  }

  protected append(): void {
    const key = Math.max(0, ...this.value().map((basket) => basket.key)) + 1;
    this.binding.enter([...this.value(), { key, name: '', credits: null, subjectIds: [] }]);
  }
}
