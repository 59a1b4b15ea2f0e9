import { Component, effect, inject, Injector, input, signal, untracked } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import { collegeIsChosen, serverOrigin } from '../../../config/server';
import { deviceHasPasskeys } from '../../../providers/passkeys';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../../shared/feedback/feedback';
import { Field } from '../../shared/forms/field';
import { RouteFormView } from '../../shared/forms/form';
import { Notice } from '../../shared/feedback/notice';
import { PublicPage } from '../../shared/layout/public-page';
import { routeForm } from '../../shared/forms/route-form';
import { CodeField, isCodeRequired } from './code-field';

@Component({
  selector: 'app-sign-in',
  imports: [CodeField, Field, Notice, PublicPage, RouteFormView, RouterLink],
  template: `
    <app-public-page #page [heading]="needsCode() ? 'Enter your code' : 'Sign in'">
      @if (page.campus.data()?.institution === null) {
        <app-notice heading="This portal is not set up yet"
          >Open the set-up link that the server printed when it started.</app-notice
        >
      } @else if (page.campus.data()?.demo && !needsCode()) {
        <app-notice heading="This is a sample campus"
          >Use one of the sign-ins that were printed when it started.</app-notice
        >
      }
      @if (passwordSavedFor && !form.problem() && !needsCode()) {
        <app-notice tone="good">Your new password is saved. Sign in with it.</app-notice>
      } @else if (!form.problem() && !needsCode()) {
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
        @if (needsCode()) {
          <app-code-field />
        } @else {
          <app-field name="email" type="email" label="E-mail" autocomplete="username" />
          <app-field name="password" type="password" label="Password" autocomplete="current-password" />
          @if (session.mayBeShared) {
            <app-field
              type="checkbox"
              label="This is a shared computer"
              [hint]="session.isShared() ? 'Nothing of yours is kept once you close this tab.' : ''"
              [value]="session.isShared()"
              (valueChange)="session.setShared(!!$event)"
            />
          }
        }
      </form>
      @if (needsCode()) {
        <button type="button" class="button plain" (click)="startOver()">Back to sign-in</button>
      } @else {
        @if (page.campus.data()?.signOn; as provider) {
          <button type="button" class="button" [attr.aria-busy]="leaving()" (click)="signOn()">
            Sign in with {{ provider }}
          </button>
        }
        @if (hasPasskeys && page.campus.data()?.passkeys) {
          <button type="button" class="button" (click)="usePasskey()">Sign in with a passkey</button>
        }
        <a class="button plain" routerLink="/reset">Forgot your password?</a>
        @if (chosenHost) {
          <div class="cluster between">
            <span class="soft small">{{ chosenHost }}</span>
            <a class="button plain" routerLink="/college">Change college</a>
          </div>
        }
      }
    </app-public-page>
  `,
})
export class SignInPage {
  readonly next = input<string>();

  private readonly injector = inject(Injector);
  private readonly feedback = inject(Feedback);
  protected readonly chosenHost = collegeIsChosen() ? new URL(serverOrigin()).host : undefined;
  protected readonly hasPasskeys = deviceHasPasskeys();
  protected readonly passwordSavedFor = inject(Router).currentNavigation()?.extras.state?.['passwordSavedFor'] as
    string | undefined;
  protected readonly needsCode = signal(false);
  protected readonly leaving = signal(false);
  protected readonly session = inject(Session);
  protected readonly form = routeForm(authApi.login, {
    fields: { email: this.passwordSavedFor ?? '', password: '', code: '' },
    check: ({ code }) => (this.needsCode() && !code ? { code: 'Enter the code.' } : undefined),
    send: (input) =>
      this.session.signIn(input).catch((error: unknown) => {
        if (!isCodeRequired(error)) throw error;
        this.needsCode.set(true);
      }),
    askBeforeLeaving: false,
  });

  constructor() {
    const router = inject(Router);
    // An effect, so that signing in from another tab lets this one in too.
    effect(() => {
      if (this.session.user()) untracked(() => void router.navigateByUrl(this.next() ?? '/home', { replaceUrl: true }));
    });
  }

  protected startOver(): void {
    this.needsCode.set(false);
    this.form.reset();
  }

  protected async usePasskey(): Promise<void> {
    await this.feedback.run(async () => {
      const { Passkeys } = await import('../../../services/accounts/passkeys');
      await this.injector.get(Passkeys).signIn();
    });
  }

  protected async signOn(): Promise<void> {
    this.leaving.set(true);
    await this.feedback.run(async () => {
      const { SignOn } = await import('../../../services/accounts/sign-on');
      await this.injector.get(SignOn).leaveToSignIn(this.next() ?? '/home');
    });
    this.leaving.set(false);
  }
}
