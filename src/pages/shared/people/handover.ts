import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { peopleApi, type Person } from '#models/people/people.api';
import { Api } from '../../../data/api';
import type { Action } from '../layout/action';
import { ActionButton } from '../layout/action-button';
import { Copyable } from '../layout/copyable';
import { Dialog } from '../layout/dialog';
import { Feedback } from '../feedback/feedback';
import { QrCode } from '../layout/qr-code';
import { injectSendsMail, Invitations } from './invitations';

interface Secret {
  person: Person;
  password?: string;
  link?: string;
}

/** Gives a person their way in, a temporary password or an invitation link, and shows it once. */
@Component({
  selector: 'app-handover',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Copyable, Dialog, QrCode],
  template: `
    <app-dialog [heading]="'Sign-in for ' + secret()?.person?.name" [(open)]="open">
      @if (secret(); as secret) {
        @if (secret.link) {
          <p>This link works once, and lets them choose a password. Give it to nobody else.</p>
          <app-copyable label="Invitation link" [value]="secret.link" />
          <app-qr-code label="The invitation link as a QR code" [value]="secret.link" />
        } @else {
          <p>The password is shown only now. They choose their own when they first sign in.</p>
          <app-copyable label="E-mail" [value]="secret.person.email" />
          <app-copyable label="Temporary password" [value]="secret.password ?? ''" />
        }
      }
      <ng-container dialogActions>
        @if (secret()?.link) {
          @if (sendsMail()) {
            <app-action-button [action]="mail" />
          }
        }
        <button type="button" class="button primary" (click)="open.set(false)">Done</button>
      </ng-container>
    </app-dialog>
  `,
  styles: `
    :host {
      display: contents;
    }
    app-qr-code {
      align-self: center;
    }
  `,
})
export class Handover {
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly invitations = inject(Invitations);
  protected readonly secret = signal<Secret | undefined>(undefined);
  protected readonly open = signal(false);

  protected readonly sendsMail = injectSendsMail();
  protected readonly mail: Action = {
    label: 'Send by e-mail',
    run: async () => {
      const id = this.secret()?.person.id;
      if (id && (await this.feedback.run(() => this.invitations.mail({ userIds: [id] })))) this.open.set(false);
    },
  };

  show(secret: Secret): void {
    this.secret.set(secret);
    this.open.set(true);
  }

  async issuePassword(person: Person): Promise<void> {
    const issue = async (): Promise<string | undefined> =>
      (await this.api.call(peopleApi.issueTemporaryPassword, { id: person.id })).temporaryPassword;
    const confirm = {
      title: `Replace the password of ${person.name}?`,
      message: 'Their current password stops working, and they are signed out everywhere.',
      action: 'Replace password',
    };
    // The repeat of a request whose reply was lost comes without its secret.
    const password = await this.feedback.run(async () => (await issue()) ?? issue(), {
      confirm: person.passwordState === 'chosen' ? confirm : undefined,
    });
    if (password) this.show({ person, password });
  }

  async invite(person: Person): Promise<void> {
    const [slip] = (await this.feedback.run(() => this.invitations.links({ userIds: [person.id] }))) ?? [];
    if (slip) this.show({ person, link: slip.link });
  }
}
