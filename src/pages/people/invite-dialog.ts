import { ChangeDetectionStrategy, Component, computed, inject, model } from '@angular/core';
import { peopleApi } from '#models/people.api';
import { query } from '../../data/query';
import type { Action } from '../shared/action';
import { ActionButton } from '../shared/action-button';
import { Dialog } from '../shared/dialog';
import { Feedback } from '../shared/feedback';
import { FORMAT_PIPES } from '../shared/format-pipes';
import { State } from '../shared/state';
import { injectSendsMail, Invitations } from '../shared/invitations';

@Component({
  selector: 'app-invite-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Dialog, FORMAT_PIPES, State],
  template: `
    <app-dialog heading="Invite people" [(open)]="open">
      <app-state [of]="waiting" />
      @if (count(); as count) {
        <p>
          <strong>{{ count | counted: 'person' }}</strong> cannot sign in yet. An invitation is a link that works once,
          and lets its owner choose a password.
        </p>
        <p class="soft">To invite only some of them, tick their rows in the list.</p>
        @if (!sendsMail()) {
          <p class="soft">
            This server has no mail set up. Whoever runs it can add that, and invitations can then go by e-mail.
          </p>
        }
      } @else if (waiting.data()) {
        <p>Everyone can sign in, so there is nobody to invite.</p>
      }
      <ng-container dialogActions>
        @if (count()) {
          <app-action-button [action]="print()" />
          @if (sendsMail()) {
            <app-action-button [action]="mail" />
          }
        }
      </ng-container>
    </app-dialog>
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class InviteDialog {
  readonly open = model(false);

  private readonly feedback = inject(Feedback);
  private readonly invitations = inject(Invitations);
  protected readonly waiting = query(peopleApi.list, () =>
    this.open() ? { active: true, canSignIn: false, limit: 1 } : undefined,
  );
  protected readonly count = computed(() => this.waiting.data()?.total);

  protected readonly sendsMail = injectSendsMail();

  protected readonly print = computed((): Action => ({
    label: 'Print slips',
    primary: !this.sendsMail(),
    run: () => this.feedback.run(() => this.invitations.print()),
  }));

  protected readonly mail: Action = {
    label: 'Send by e-mail',
    primary: true,
    run: async () => {
      if (await this.feedback.run(() => this.invitations.mail())) this.open.set(false);
    },
  };
}
