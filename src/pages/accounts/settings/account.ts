import { Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { counted } from '#models/base/plural';
import { ROLE_LABELS } from '#models/access/roles';
import { describeDuties } from '#models/access/duties';
import { Drafts } from '../../../data/drafts';
import { Outbox } from '../../../data/outbox';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../../shared/feedback/feedback';

@Component({
  selector: 'app-account-section',
  imports: [RouterLink],
  template: `
    <section class="sheet rows">
      <div class="sheet-head"><h2>Account</h2></div>
      @if (session.user(); as user) {
        <div class="row">
          <div class="grow">
            <p class="strong">{{ user.name }}</p>
            <p class="soft small">{{ user.email }}</p>
            <p class="soft small">{{ roleLabels[user.role] }}{{ user.studentNo ? ' · ' + user.studentNo : '' }}</p>
            @if (session.can(['office'])) {
              <p class="soft small">{{ describeDuties(user.duties) }}</p>
            }
          </div>
        </div>
      }
      <div class="row">
        <a class="button" routerLink="/change-password">Change password</a>
        <button type="button" class="button danger" (click)="signOut()">Sign out</button>
      </div>
    </section>
  `,
})
export class AccountSection {
  private readonly drafts = inject(Drafts);
  private readonly outbox = inject(Outbox);
  private readonly feedback = inject(Feedback);
  protected readonly session = inject(Session);
  protected readonly describeDuties = describeDuties;
  protected readonly roleLabels = ROLE_LABELS;

  protected async signOut(): Promise<void> {
    const count = this.outbox.unsent().length + this.outbox.needsAttention().length + this.drafts.listed().length;
    const warning = {
      title: `Sign out with ${counted(count, 'unsent change')}?`,
      message:
        'Unsent work waits on this device until you sign in here again. Nobody else who signs in can see or send it.',
      action: 'Sign out',
      cancel: 'Stay signed in',
      danger: true,
    };
    if (count === 0 || (await this.feedback.confirm(warning))) await this.session.signOut();
  }
}
