import { Location } from '@angular/common';
import { Component, inject, signal } from '@angular/core';
import { ActivatedRoute, Router, RouterLink } from '@angular/router';
import { SIGN_ON_RETURN_PATH, signOnApi } from '#models/accounts/sign-on.api';
import { Api } from '../../../data/api';
import { Session } from '../../../services/accounts/session';
import { SignOn } from '../../../services/accounts/sign-on';
import { Feedback } from '../../shared/feedback/feedback';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { problemText } from '../../shared/feedback/problem-text';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';
import { CodeField, isCodeRequired } from './code-field';

/** Where the single sign-on provider sends people back to. */
@Component({
  selector: 'app-sign-on',
  imports: [CodeField, Notice, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page [heading]="needsCode() ? 'Enter your code' : 'Single sign-on'">
      @if (phoneLink) {
        <p>Go back to the app to finish.</p>
        <a class="button primary" [href]="phoneLink">Open the app</a>
      } @else {
        @if (problem(); as problem) {
          <app-notice tone="bad">{{ problem }}</app-notice>
        } @else if (needsCode()) {
          <form [appForm]="form" action="Sign in"><app-code-field /></form>
        } @else {
          <p role="status">Checking that it is you…</p>
        }
        @if (problem() || needsCode()) {
          <a
            class="button"
            [class.plain]="!problem()"
            [routerLink]="session.user() ? '/security' : '/sign-in'"
            replaceUrl
          >
            {{ session.user() ? 'Back to Security' : 'Back to sign-in' }}
          </a>
        }
      }
    </app-public-page>
  `,
})
export class SignOnPage {
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly router = inject(Router);
  private readonly signOn = inject(SignOn);
  private readonly response = new URLSearchParams(inject(ActivatedRoute).snapshot.queryParams).toString();
  private ticket = '';
  private next = '/home';

  protected readonly session = inject(Session);
  protected readonly phoneLink = this.signOn.handBack(this.response);
  protected readonly problem = signal('');
  protected readonly needsCode = signal(false);
  protected readonly form = routeForm(signOnApi.enter, {
    fields: { code: '' },
    input: ({ code }) => ({ code, ticket: this.ticket }),
    check: ({ code }) => (code ? undefined : { code: 'Enter the code.' }),
    send: ({ code }) => this.enter(code),
    askBeforeLeaving: false,
  });

  constructor() {
    const address = inject(Location);
    if (this.phoneLink) location.assign(this.phoneLink);
    else {
      void this.finish().catch((error: unknown) => {
        address.replaceState(SIGN_ON_RETURN_PATH);
        if (isCodeRequired(error)) this.needsCode.set(true);
        else this.problem.set(problemText(error));
      });
    }
  }

  private async finish(): Promise<void> {
    const visit = this.signOn.takeVisit();
    if (!visit) return this.problem.set('This sign-in was not started here, or is already over. Start again.');
    this.next = visit.next;
    const arrival = { flow: visit.flow, response: this.response };
    if (visit.purpose === 'sign-in') {
      this.ticket = (await this.api.call(signOnApi.verify, arrival)).ticket;
      return this.enter();
    }
    await this.api.call(signOnApi.link, arrival);
    await this.router.navigateByUrl(this.next, { replaceUrl: true });
    void this.feedback.toast('Account linked');
  }

  private async enter(code?: string): Promise<void> {
    await this.session.enter((delivery) => this.api.call(signOnApi.enter, { ticket: this.ticket, code, ...delivery }));
    await this.router.navigateByUrl(this.next, { replaceUrl: true });
  }
}
