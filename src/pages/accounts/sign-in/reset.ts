import { Component, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';

@Component({
  selector: 'app-reset',
  imports: [Field, Notice, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page #page heading="Reset your password">
      @if (page.campus.data()?.sendsMail === false) {
        <p>This portal does not send e-mail. Ask an administrator, who can give you a temporary password.</p>
      } @else if (sent()) {
        <app-notice tone="good" heading="Check your e-mail">
          If {{ form.value().email }} has an account, a link is on its way. It works once, and only for a short time.
        </app-notice>
        <p class="soft">Nothing there? Look in your spam folder, or ask an administrator for a temporary password.</p>
      } @else if (!page.campus.loading()) {
        <p>We will send you a link for choosing a new one.</p>
        <form [appForm]="form" action="Send link">
          <app-field name="email" type="email" label="E-mail" autocomplete="username" />
        </form>
      }
      <a class="button plain" routerLink="/sign-in">Back to sign-in</a>
    </app-public-page>
  `,
})
export class ResetPage {
  protected readonly sent = signal(false);
  protected readonly form = routeForm(authApi.requestReset, {
    fields: { email: '' },
    after: () => this.sent.set(true),
    askBeforeLeaving: false,
  });
}
