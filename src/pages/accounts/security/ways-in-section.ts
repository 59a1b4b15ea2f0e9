import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { AccountSecurity } from '#models/accounts/security.api';
import { signOnApi } from '#models/accounts/sign-on.api';
import { SignOn } from '../../../services/accounts/sign-on';
import { routeForm } from '../../shared/forms/route-form';
import { PasswordPrompt } from './password-prompt';

@Component({
  selector: 'app-ways-in-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PasswordPrompt, RouterLink],
  template: `
    @let hasPassword = security().hasPassword;
    <section class="sheet rows">
      <div class="sheet-head"><h2>How you sign in</h2></div>
      <div class="row">
        <div class="grow">
          <p>Password</p>
          <p class="soft small">{{ hasPassword ? 'Changing it signs out your other devices' : 'You have none' }}</p>
        </div>
        @if (hasPassword) {
          <a class="button" routerLink="/change-password" [queryParams]="{ next: '/security' }">Change password</a>
        } @else {
          <a class="button" routerLink="/reset">Get a password</a>
        }
      </div>
      @if (security().signOn; as signOn) {
        <div class="row">
          <div class="grow">
            <p>Sign in with {{ signOn.provider }}</p>
            <p class="soft small">{{ signOn.linkedAs ? 'Linked to ' + signOn.linkedAs : 'Not linked' }}</p>
          </div>
          @if (!signOn.linkedAs) {
            <button type="button" class="button" (click)="linking.open()">Link</button>
          } @else if (hasPassword) {
            <button type="button" class="button" (click)="unlinking.open()">Unlink</button>
          }
        </div>
      }
    </section>

    <app-password-prompt heading="Link your account" action="Continue" [form]="linking" [hasPassword]="hasPassword">
      Confirm that it is you. Then sign in with {{ security().signOn?.provider }} to link it.
    </app-password-prompt>
    <app-password-prompt heading="Unlink your account?" action="Unlink" [form]="unlinking" [hasPassword]="hasPassword">
      You will sign in with your e-mail and password.
    </app-password-prompt>
  `,
})
export class WaysInSection {
  readonly security = input.required<AccountSecurity>();

  private readonly signOn = inject(SignOn);
  protected readonly linking = routeForm(signOnApi.startLink, {
    fields: { password: '' },
    send: ({ password }) => this.signOn.leaveToLink(password),
    askBeforeLeaving: false,
  });
  protected readonly unlinking = routeForm(signOnApi.unlink, {
    fields: { password: '' },
    done: 'Account unlinked',
    askBeforeLeaving: false,
  });
}
