import { Injectable, computed, inject, signal, type Signal } from '@angular/core';
import { Router } from '@angular/router';
import { authApi } from '#models/accounts/auth.api';
import type { Reply } from '#models/base/contract';
import { peopleApi, type PeopleNarrowing, type Person } from '#models/people/people.api';
import { counted } from '#models/base/plural';
import { Api } from '../../../data/api';
import { query } from '../../../data/query';
import { Session } from '../../../services/accounts/session';
import { Feedback } from '../feedback/feedback';

export type Slip = Reply<typeof peopleApi.invite>['links'][number];

export type Invitees = PeopleNarrowing & { userIds?: string[] };

const NOBODY = 'Nobody here needs an invitation: they can sign in already, or are deactivated';

export function needsInvitation({ active, passwordState }: Person): boolean {
  return active && passwordState === 'none';
}

/** True until the server is known to have no mail set up. */
export function injectSendsMail(): Signal<boolean> {
  const campus = query(authApi.campus, () => ({}));
  return computed(() => campus.data()?.sendsMail !== false);
}

/** Invites those of the invitees who cannot sign in yet. Each method throws its refusal. */
@Injectable({ providedIn: 'root' })
export class Invitations {
  private readonly api = inject(Api);
  private readonly feedback = inject(Feedback);
  private readonly router = inject(Router);

  /** The links last made for printing. Each opens an account, so they are held in memory only. */
  readonly slips = signal<Slip[]>([]);

  constructor() {
    inject(Session).whenEnded(async () => this.slips.set([]));
  }

  async mail(invitees: Invitees): Promise<number> {
    const { invited } = await this.api.call(peopleApi.invite, { by: 'mail', ...invitees });
    void this.feedback.toast(invited ? `Sending ${counted(invited, 'invitation')}` : NOBODY);
    return invited;
  }

  async links(invitees: Invitees): Promise<Slip[]> {
    const make = (): Promise<Reply<typeof peopleApi.invite>> =>
      this.api.call(peopleApi.invite, { by: 'link', ...invitees });
    const { links } = await make();
    // The repeat of a request whose reply was lost comes without its secrets.
    return links.every(({ link }) => link) ? links : (await make()).links;
  }

  async print(invitees: Invitees): Promise<number> {
    this.slips.set(await this.links(invitees));
    if (this.slips().length > 0) await this.router.navigateByUrl('/people/invitations');
    else void this.feedback.toast(NOBODY);
    return this.slips().length;
  }
}
