import { ChangeDetectionStrategy, Component, computed, input, model } from '@angular/core';
import { choicesOf, type StudentField } from '#models/people/student-fields';
import { Field } from '../../shared/forms/field';

/** The control for one of the college's own fields. */
@Component({
  selector: 'app-own-field',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field],
  template: `
    <app-field
      [label]="field().name"
      [type]="options().length > 0 ? 'select' : field().kind === 'date' ? 'date' : 'text'"
      [options]="options()"
      [placeholder]="placeholder() ?? (options().length > 0 ? 'Not set' : undefined)"
      [hideLabel]="!!placeholder()"
      [error]="error()"
      [value]="value()"
      (valueChange)="value.set($event || '')"
    />
  `,
})
export class OwnField {
  readonly field = input.required<StudentField>();
  readonly value = model('');
  /** In place of the label. */
  readonly placeholder = input<string>();
  readonly error = input<string>();

  protected readonly options = computed(() => choicesOf(this.field()).map((value) => ({ value, label: value })));
}
