import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Field } from '../../shared/forms/field';
import { FormDialog } from '../../shared/forms/form-dialog';
import type { AnyForm } from '../../shared/forms/route-form';

/** Says what a change will do, and asks for the password of those who have one. */
@Component({
  selector: 'app-password-prompt',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Field, FormDialog],
  host: { style: 'display: contents' },
  template: `
    <app-form-dialog [heading]="heading()" [action]="action()" [form]="form()">
      <p><ng-content /></p>
      @if (hasPassword()) {
        <app-field name="password" type="password" label="Password" autocomplete="current-password" />
      }
    </app-form-dialog>
  `,
})
export class PasswordPrompt {
  readonly form = input.required<AnyForm>();
  readonly heading = input.required<string>();
  readonly action = input.required<string>();
  readonly hasPassword = input.required<boolean>();
}
