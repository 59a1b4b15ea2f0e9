import { ChangeDetectionStrategy, Component, inject, input, model } from '@angular/core';
import type { DraftLine } from '../../shared/forms/amount-lines';
import { Field } from '../../shared/forms/field';
import { bindToForm, FormHost } from '../../shared/forms/form-binding';
import { Picker } from '../../shared/forms/picker';
import { STUDENTS } from '../../shared/forms/picker-sources';

export interface DraftDiscount extends DraftLine {
  /** Keeps a discount's fields in place while it is edited. */
  key: number;
  studentIds: string[];
}

@Component({
  selector: 'app-discounts',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, Picker],
  host: { class: 'stack snug' },
  template: `
    @for (discount of value(); track discount.key) {
      <fieldset class="sheet stack snug" [attr.aria-label]="'Discount ' + ($index + 1)">
        <div class="columns fields">
          <app-field
            label="Discount"
            placeholder="Scholarship"
            [value]="discount.label"
            [error]="errorAt($index + '.label')"
            (valueChange)="change(discount, { label: $event })"
          />
          <app-field
            #amount
            label="Amount off"
            type="money"
            [value]="discount.amount"
            [error]="errorAt($index + '.amount', amount.unreadable())"
            (valueChange)="change(discount, { amount: $event })"
          />
        </div>
        <app-picker
          label="Students"
          multiple
          [source]="students"
          [where]="among()"
          [value]="discount.studentIds"
          (valueChange)="change(discount, { studentIds: $event })"
        />
        @if (errorAt($index + '.studentIds'); as message) {
          <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
        }
        <div><button type="button" class="button plain" (click)="remove(discount)">Remove discount</button></div>
      </fieldset>
    }
    @if (errorAt(); as message) {
      <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
    }
    <div><button type="button" class="button plain" (click)="append()">Add a discount for some students</button></div>
  `,
})
export class Discounts {
  readonly name = input.required<string>();
  /** Narrows the students on offer to those whom the run bills. */
  readonly among = input.required<object>();
  readonly value = model<readonly DraftDiscount[]>([]);

  private readonly host = inject(FormHost);
  private readonly binding = bindToForm(this.name, this.value);
  private added = 0;
  protected readonly students = STUDENTS;

  protected errorAt(path?: string, unreadable?: string): string | undefined {
    const error = this.host.form().errors()[path ? `${this.name()}.${path}` : this.name()];
    return error && (unreadable ?? error);
  }

  protected append(): void {
    this.binding.enter([...this.value(), { key: this.added++, label: '', amount: null, studentIds: [] }]);
  }

  protected change({ key }: DraftDiscount, change: Partial<DraftDiscount>): void {
    this.binding.enter(this.value().map((other) => (other.key === key ? { ...other, ...change } : other)));
  }

  protected remove({ key }: DraftDiscount): void {
    this.binding.enter(this.value().filter((other) => other.key !== key));
  }
}
