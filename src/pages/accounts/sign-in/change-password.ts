import { Component, inject, input } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import { PasswordChange } from '../../../services/accounts/change-password';
import { Session } from '../../../services/accounts/session';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';
import { NewPasswordField } from './new-password-field';

@Component({
  selector: 'app-change-password',
  imports: [Field, NewPasswordField, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page [heading]="isForced ? 'Choose your own password' : 'Change password'">
      <p>
        {{
          isForced ? 'Your password is temporary. Replace it to continue.' : 'This signs you out on your other devices.'
        }}
      </p>
      <form [appForm]="form" action="Change password">
        <!-- Tells a password manager whose password this is. -->
        <input hidden autocomplete="username" [value]="session.user()?.email" />
        <app-field
          name="currentPassword"
          type="password"
          [label]="isForced ? 'Temporary password' : 'Current password'"
          autocomplete="current-password"
        />
        <app-new-password-field />
      </form>
      @if (isForced) {
        <button type="button" class="button plain" (click)="session.signOut()">Sign out</button>
      } @else {
        <a class="button plain" [routerLink]="next() ?? '/settings'">Cancel</a>
      }
    </app-public-page>
  `,
})
export class ChangePasswordPage {
  readonly next = input<string>();

  private readonly change = inject(PasswordChange);
  private readonly router = inject(Router);
  protected readonly session = inject(Session);
  protected readonly isForced = this.session.mustChangePassword();

  protected readonly form = routeForm(authApi.changePassword, {
    fields: { currentPassword: '', newPassword: '' },
    send: (input) => this.change.send(input),
    done: 'Password changed',
    after: () =>
      this.router.navigateByUrl(this.next() ?? (this.isForced ? '/home' : '/settings'), { replaceUrl: true }),
    askBeforeLeaving: false,
  });
}
