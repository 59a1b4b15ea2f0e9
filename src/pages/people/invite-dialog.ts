import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { idsOf } from '#models/base/ids';
import { peopleApi, PERSON_STATUSES, type PeopleNarrowing, type Person } from '#models/people/people.api';
import { ROLES } from '#models/access/roles';
import { query } from '../../data/query';
import type { Action } from '../shared/layout/action';
import { ActionButton } from '../shared/layout/action-button';
import { Dialog } from '../shared/layout/dialog';
import { Feedback } from '../shared/feedback/feedback';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { State } from '../shared/feedback/state';
import { injectSendsMail, Invitations, needsInvitation, type Invitees } from '../shared/people/invitations';
import { injectUrlParams } from '../shared/lists/url-params';

/** Invites whom the list behind it points at: the ticked rows or, with none, everyone its search and filters leave. */
@Component({
  selector: 'app-invite-dialog',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionButton, Dialog, FORMAT_PIPES, State],
  template: `
    <app-dialog heading="Invite people" [(open)]="open">
      <app-state [of]="waiting" />
      @if (count(); as count) {
        <p>
          <strong>{{ count | counted: 'person' }}</strong> {{ scope() }} cannot sign in yet. An invitation is a link
          that works once, and lets its owner choose a password.
        </p>
        @if (!scope()) {
          <p class="soft">
            To invite only some, such as the faculty or one cohort, first filter the list or tick rows.
          </p>
        }
        @if (!sendsMail()) {
          <p class="soft">
            This server has no mail set up. Whoever runs it can add that, and invitations can then go by e-mail.
          </p>
        }
      } @else if (count() === 0) {
        <p>Nobody {{ scope() }} needs an invitation.</p>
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
  readonly ticked = input.required<Person[]>();

  private readonly feedback = inject(Feedback);
  private readonly invitations = inject(Invitations);
  private readonly params = injectUrlParams();
  private readonly narrowing = computed((): PeopleNarrowing => ({
    q: this.params.get('q'),
    role: ROLES.find((role) => role === this.params.get('role')),
    cohortId: this.params.get('cohortId'),
    departmentId: this.params.get('departmentId'),
    status: PERSON_STATUSES.find((status) => status === this.params.get('status')),
  }));
  private readonly invitees = computed((): Invitees =>
    this.ticked().length > 0 ? { userIds: idsOf(this.ticked()) } : this.narrowing(),
  );
  protected readonly scope = computed(() => {
    if (this.ticked().length > 0) return 'whom you ticked';
    return Object.values(this.narrowing()).some(Boolean) ? 'in the filtered list' : '';
  });

  protected readonly waiting = query(peopleApi.list, () =>
    this.open() ? { ...this.narrowing(), active: true, canSignIn: false, limit: 1 } : undefined,
  );
  protected readonly count = computed(() => {
    if (this.ticked().length > 0) return this.ticked().filter(needsInvitation).length;
    return this.waiting.data()?.total;
  });

  protected readonly sendsMail = injectSendsMail();

  protected readonly print = computed((): Action => ({
    label: 'Print slips',
    primary: !this.sendsMail(),
    run: () => this.feedback.run(() => this.invitations.print(this.invitees())),
  }));

  protected readonly mail: Action = {
    label: 'Send by e-mail',
    primary: true,
    run: async () => {
      if (await this.feedback.run(() => this.invitations.mail(this.invitees()))) this.open.set(false);
    },
  };
}
