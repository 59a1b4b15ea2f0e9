import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { laptopOutline, phonePortraitOutline } from 'ionicons/icons';
import { securityApi, type SignedInDevice } from '#models/accounts/security.api';
import { Writer } from '../../shared/feedback/writer';
import { FORMAT_PIPES } from '../../shared/layout/format-pipes';
import { Stamp } from '../../shared/feedback/stamp';

const AFTERWARDS = 'Saved records are wiped there when it next connects. Unsent work waits until you sign in again.';

@Component({
  selector: 'app-devices-section',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FORMAT_PIPES, IonIcon, Stamp],
  template: `
    <section class="sheet flush">
      <div class="sheet-head"><h2>Signed-in devices</h2></div>
      <ul class="rows" aria-label="Signed-in devices">
        @for (device of devices(); track device.id) {
          <li class="row">
            <ion-icon class="soft" aria-hidden="true" [icon]="device.handheld ? icons.phone : icons.computer" />
            <div class="grow">
              <p>{{ device.name }}</p>
              <p class="soft small">Signed in {{ device.signedInAt | day }}</p>
              @if (!device.current) {
                <p class="soft small">Last active {{ device.activeAt | relative }}</p>
              }
            </div>
            @if (device.current) {
              <app-stamp tone="good">This device</app-stamp>
            } @else {
              <button type="button" class="button" [attr.aria-label]="'Sign out ' + device.name" (click)="end(device)">
                Sign out
              </button>
            }
          </li>
        }
        @if (devices().length > 1) {
          <li class="row">
            <button type="button" class="button danger" (click)="endOthers()">Sign out all other devices</button>
          </li>
        }
      </ul>
    </section>
  `,
  styles: `
    ion-icon {
      font-size: 1.5rem;
    }
  `,
})
export class DevicesSection {
  readonly devices = input.required<SignedInDevice[]>();

  private readonly writer = inject(Writer);
  protected readonly icons = { phone: phonePortraitOutline, computer: laptopOutline };

  protected async end({ id, name }: SignedInDevice): Promise<void> {
    const confirm = { title: `Sign out ${name}?`, message: AFTERWARDS, action: 'Sign out', danger: true };
    await this.writer.write(securityApi.endDevice, { id }, { confirm, done: `${name} was signed out` });
  }

  protected async endOthers(): Promise<void> {
    const others = this.devices().length - 1;
    const title = others === 1 ? 'Sign out your other device?' : `Sign out ${others} other devices?`;
    const confirm = { title, message: AFTERWARDS, action: 'Sign out', danger: true };
    await this.writer.write(securityApi.endOtherDevices, {}, { confirm, done: 'Only this device is signed in' });
  }
}
