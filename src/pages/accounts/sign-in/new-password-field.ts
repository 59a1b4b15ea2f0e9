import { Component, input } from '@angular/core';
import { Field } from '../../shared/forms/field';

@Component({
  selector: 'app-new-password-field',
  imports: [Field],
  template: `
    <app-field
      type="password"
      autocomplete="new-password"
      hint="At least 12 characters. A few unrelated words work well."
      [name]="field()"
      [label]="label()"
    />
  `,
})
export class NewPasswordField {
  readonly field = input('newPassword');
  readonly label = input('New password');
}
