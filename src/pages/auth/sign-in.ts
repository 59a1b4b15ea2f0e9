import { Component, effect, inject, input, untracked } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { authApi } from '#models/auth.api';
import { Session } from '../../services/session';
import { Field } from '../shared/field';
import { RouteFormView } from '../shared/form';
import { Notice } from '../shared/notice';
import { PublicPage } from '../shared/public-page';
import { routeForm } from '../shared/route-form';

@Component({
  selector: 'app-sign-in',
  imports: [Field, Notice, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page #page heading="Sign in">
      @if (page.campus.data()?.institution === null) {
        <app-notice heading="This portal is not set up yet"
          >Open the set-up link that the server printed when it started.</app-notice
        >
      } @else if (page.campus.data()?.demo) {
        <app-notice heading="This is a sample campus"
          >Use one of the sign-ins that were printed when it started.</app-notice
        >
      }
      @if (!form.problem()) {
        @switch (session.endedBecause()) {
          @case ('expired') {
            <app-notice>Your sign-in has ended. Sign in again to continue; any unsent work was kept.</app-notice>
          }
          @case ('inactive') {
            <app-notice tone="warn"
              >Your account was deactivated. Ask an administrator if this is a mistake.</app-notice
            >
          }
        }
      }
      <form [appForm]="form" action="Sign in">
        <app-field name="email" type="email" label="E-mail" autocomplete="username" />
        <app-field name="password" type="password" label="Password" autocomplete="current-password" />
      </form>
      <a class="button plain" routerLink="/reset">Forgot your password?</a>
    </app-public-page>
  `,
})
export class SignInPage {
  readonly next = input<string>();

  protected readonly session = inject(Session);
  protected readonly form = routeForm(authApi.login, {
    fields: { email: '', password: '' },
    send: (input) => this.session.signIn(input),
    askBeforeLeaving: false,
  });

  constructor() {
    const router = inject(Router);
    // An effect, so that signing in from another tab lets this one in too.
    effect(() => {
      if (this.session.user()) untracked(() => void router.navigateByUrl(this.next() ?? '/home', { replaceUrl: true }));
    });
  }
}
