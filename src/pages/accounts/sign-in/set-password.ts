import { Component, effect, inject, signal, untracked } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import { Refusal } from '#models/base/refusal';
import { Api } from '../../../data/api';
import { Session } from '../../../services/accounts/session';
import { RouteFormView } from '../../shared/forms/form';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';
import { linkToken } from '../../shared/layout/link-token';
import { NewPasswordField } from './new-password-field';

/** Where a reset link and an invitation both lead. */
@Component({
  selector: 'app-set-password',
  imports: [NewPasswordField, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page heading="Choose a password">
      @if (deadBecause(); as reason) {
        <p role="alert">{{ reason }}</p>
        <a class="button" routerLink="/sign-in">Sign in</a>
      } @else if (token()) {
        <form [appForm]="form" action="Save and sign in">
          <app-new-password-field />
        </form>
      } @else {
        <p>This link is incomplete. Open the whole link from your e-mail or invitation.</p>
      }
      @if (!token() || deadBecause() || form.problem()) {
        <a class="button plain" routerLink="/reset">Ask for a new link</a>
      }
    </app-public-page>
  `,
})
export class SetPasswordPage {
  private readonly session = inject(Session);
  private readonly router = inject(Router);

  protected readonly token = linkToken();
  protected readonly deadBecause = signal<string | undefined>(undefined);
  protected readonly form = routeForm(authApi.setPassword, {
    fields: { newPassword: '' },
    input: (fields) => ({ ...fields, token: this.token() }),
    done: 'Password saved',
    after: ({ email }): Promise<void> => this.signIn(email, this.form.value().newPassword),
    askBeforeLeaving: false,
  });

  constructor() {
    const api = inject(Api);
    effect(() => {
      const token = this.token();
      this.deadBecause.set(undefined);
      // Without an answer the form stays, and saving it checks the link again.
      if (token)
        untracked(() => api.call(authApi.checkLink, { token })).catch((error: unknown) => {
          if (error instanceof Refusal && error.status === 422) this.deadBecause.set(error.message);
        });
    });
  }

  private async signIn(email: string, password: string): Promise<void> {
    if (this.session.user()) await this.session.signOut();
    // The link is spent by now, so a failure here leads to the sign-in screen and not back to this form.
    await this.session.signIn({ email, password }).catch(() => undefined);
    const next = this.session.user() ? '/home' : '/sign-in';
    await this.router.navigateByUrl(next, { replaceUrl: true, state: { passwordSavedFor: email } });
  }
}
