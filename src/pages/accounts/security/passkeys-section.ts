import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { passkeysApi } from '#models/accounts/passkeys.api';
import type { Passkey } from '#models/accounts/security.api';
import { deviceHasPasskeys } from '../../../providers/passkeys';
import { Passkeys } from '../../../services/accounts/passkeys';
import { Session } from '../../../services/accounts/session';
import { Writer } from '../../shared/feedback/writer';
import { routeForm } from '../../shared/forms/route-form';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { PasswordPrompt } from './password-prompt';

@Component({
  selector: 'app-passkeys-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, PasswordPrompt],
  template: `
    <section class="sheet rows">
      <div class="sheet-head"><h2>Passkeys</h2></div>
      @for (passkey of passkeys(); track passkey.id) {
        <div class="row">
          <div class="grow">
            <p>{{ passkey.name }}</p>
            <p class="soft small">Added {{ passkey.createdAt | day }}</p>
            @if (passkey.usedAt) {
              <p class="soft small">Last used {{ passkey.usedAt | relative }}</p>
            }
          </div>
          <button
            type="button"
            class="button"
            [attr.aria-label]="'Remove the passkey of ' + passkey.name"
            (click)="remove(passkey)"
          >
            Remove
          </button>
        </div>
      }
      <div class="row">
        <p class="grow soft small">
          Sign in with your fingerprint, face or screen lock, with no password or code.
          @if (!canAdd) {
            To add one, open the portal in a browser on a device of your own.
          }
        </p>
        @if (canAdd) {
          <button type="button" class="button" (click)="adding.open()">Add a passkey</button>
        }
      </div>
    </section>

    <app-password-prompt heading="Add a passkey" action="Continue" [form]="adding" [hasPassword]="hasPassword()">
      Anyone who can unlock this device will be able to sign in as you.
    </app-password-prompt>
  `,
  styles: `
    p.grow {
      flex-basis: 12rem;
    }
  `,
})
export class PasskeysSection {
  readonly passkeys = input.required<Passkey[]>();
  readonly hasPassword = input.required<boolean>();

  private readonly writer = inject(Writer);
  private readonly service = inject(Passkeys);
  protected readonly canAdd = !inject(Session).isShared() && deviceHasPasskeys();
  protected readonly adding = routeForm(passkeysApi.startAdding, {
    fields: { password: '' },
    send: ({ password }) => this.service.add(password),
    done: 'Passkey added',
    askBeforeLeaving: false,
  });

  protected async remove({ id, name }: Passkey): Promise<void> {
    const message = 'It will no longer sign you in. Devices that are signed in now stay so.';
    const confirm = { title: `Remove the passkey of ${name}?`, message, action: 'Remove', danger: true };
    await this.writer.write(passkeysApi.remove, { id }, { confirm, done: 'Passkey removed' });
  }
}
