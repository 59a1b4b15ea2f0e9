import { ChangeDetectionStrategy, Component, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { AccountSecurity } from '#models/accounts/security.api';
import { twoStepApi } from '#models/accounts/two-step.api';
import { Dialog } from '../../shared/layout/dialog';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { routeForm } from '../../shared/forms/route-form';
import { Stamp } from '../../shared/feedback/stamp';
import { PasswordPrompt } from './password-prompt';
import { RecoveryCodes } from './recovery-codes';

@Component({
  selector: 'app-two-step-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Dialog, FORMAT_PIPES, PasswordPrompt, RecoveryCodes, RouterLink, Stamp],
  template: `
    @let twoStep = security().twoStep;
    <section class="sheet rows">
      <div class="sheet-head">
        <h2>Two-step codes</h2>
        <app-stamp [tone]="twoStep.since ? 'good' : 'neutral'">{{ twoStep.since ? 'On' : 'Off' }}</app-stamp>
      </div>
      @if (twoStep.since) {
        <div class="row">
          <div class="grow">
            <p>Authenticator app</p>
            <p class="soft small">Since {{ twoStep.since | day }}</p>
          </div>
          <a class="button" routerLink="/two-step">Change app</a>
        </div>
        <div class="row">
          <div class="grow">
            <p>Recovery codes</p>
            <p class="small" [class]="twoStep.recoveryCodesLeft < 3 ? 'warn' : 'soft'">
              {{ twoStep.recoveryCodesLeft }} left
            </p>
          </div>
          <button type="button" class="button" (click)="renewal.open()">New codes</button>
        </div>
        <div class="row">
          @if (twoStep.required) {
            <p class="soft">Your role requires two-step codes, so they stay on.</p>
          } @else {
            <button type="button" class="button danger" (click)="turningOff.open()">Turn off</button>
          }
        </div>
      } @else {
        <div class="row">
          <p class="grow">Signing in will also ask for a code from your phone, so a stolen password is not enough.</p>
          <a class="button primary" routerLink="/two-step">Set up</a>
        </div>
      }
    </section>

    <app-password-prompt
      heading="Turn off two-step codes?"
      action="Turn off"
      [form]="turningOff"
      [hasPassword]="security().hasPassword"
    >
      Signing in will no longer ask for a code, and your recovery codes will stop working.
    </app-password-prompt>
    <app-password-prompt
      heading="Make new recovery codes?"
      action="Make codes"
      [form]="renewal"
      [hasPassword]="security().hasPassword"
    >
      Those that you have now will stop working.
    </app-password-prompt>
    <app-dialog heading="Save your recovery codes" [open]="newCodes().length > 0" (openChange)="newCodes.set([])">
      <app-recovery-codes [codes]="newCodes()" />
      <button dialogActions type="button" class="button primary" (click)="newCodes.set([])">I have saved them</button>
    </app-dialog>
  `,
})
export class TwoStepSection {
  readonly security = input.required<AccountSecurity>();

  protected readonly newCodes = signal<string[]>([]);
  protected readonly turningOff = routeForm(twoStepApi.turnOff, {
    fields: { password: '' },
    done: 'Two-step codes are off',
    askBeforeLeaving: false,
  });
  protected readonly renewal = routeForm(twoStepApi.renewRecoveryCodes, {
    fields: { password: '' },
    after: ({ recoveryCodes }) => this.newCodes.set(recoveryCodes),
    askBeforeLeaving: false,
  });
}
