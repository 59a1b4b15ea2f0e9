import { ChangeDetectionStrategy, Component, input, model } from '@angular/core';
import { MOST_INSTALMENTS } from '#models/fees/fee-run';
import { Field } from '../../shared/forms/field';
import { bindToForm } from '../../shared/forms/form-binding';

@Component({
  selector: 'app-due-dates',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  host: { class: 'stack snug' },
  template: `
    <div class="columns fields">
      <app-field
        label="Paid in"
        type="select"
        [options]="counts"
        [value]="value().length"
        (valueChange)="resize($event)"
      />
      @for (date of value(); track $index) {
        <app-field
          type="date"
          [label]="value().length > 1 ? 'Instalment ' + ($index + 1) + ' due' : 'Due date'"
          [value]="date"
          (valueChange)="change($index, $event)"
        />
      }
    </div>
    @if (binding.error(); as message) {
      <p class="field-error form-problem" tabindex="-1">{{ message }}</p>
    }
  `,
})
export class DueDates {
  readonly name = input.required<string>();
  readonly value = model<readonly string[]>(['']);

  protected readonly binding = bindToForm(this.name, this.value);
  protected readonly counts = Array.from({ length: MOST_INSTALMENTS }, (_, index) => ({
    value: index + 1,
    label: index === 0 ? 'One payment' : `${index + 1} instalments`,
  }));

  protected resize(length: number): void {
    this.binding.enter(Array.from({ length: length || 1 }, (_, index) => this.value()[index] ?? ''));
  }

  protected change(changed: number, date: string): void {
    this.binding.enter(this.value().map((other, index) => (index === changed ? date : other)));
  }
}
