import { computed, inject, Injectable, signal } from '@angular/core';
import { JwtHelperService } from '@auth0/angular-jwt';
import { Subject } from 'rxjs';
import type { SignedIn } from '#models/accounts/auth.api';
import { fullStandingOf } from '#models/access/who';
import { DeviceNotes, type Account } from '../storage/device-notes';

export type Ending = 'signed-out' | 'expired' | 'inactive';

const RENEW_EARLY_MS = 30_000;

function ownerOf(account: Account | null): string | null {
  return account && `${account.campusId}.${account.user.id}`;
}

function accessOf(account: Account | null): string {
  const { role, duties, teaches, isHead } = account?.user ?? {};
  return JSON.stringify([role, duties, teaches, isHead]);
}

/** A sign-in remembered by 1.0.0 has no duties. Its administrators hold them all, until the server says otherwise. */
function withStanding(account: Account | null): Account | null {
  if (!account || 'duties' in (account.user as object)) return account;
  return { ...account, user: { ...account.user, ...fullStandingOf(account.user.role) } };
}

/** Who is signed in. It is remembered on the device, so the app starts offline; the access token is never stored. */
@Injectable({ providedIn: 'root' })
export class Identity {
  private readonly notes = inject(DeviceNotes);
  private readonly current = signal(withStanding(this.notes.get('account')), {
    equal: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  private readonly endings = new Subject<{ owner: string; why: Ending }>();
  private readonly accessChanges = new Subject<string>();
  private token: { value: string; renewAt: number } | null = null;

  readonly account = this.current.asReadonly();
  /** Names this person's storage on the device. */
  readonly owner = computed(() => ownerOf(this.current()));
  readonly access = computed(() => accessOf(this.current()));
  readonly ended = this.endings.asObservable();
  /** Gives the owner, when the person who is signed in turns out to have another role or other duties. */
  readonly accessChanged = this.accessChanges.asObservable();

  constructor() {
    this.notes.whenAnotherTabChanges('account', () => this.catchUp());
  }

  /** Takes over a sign-in or sign-out from another tab. */
  catchUp(): void {
    this.become(withStanding(this.notes.get('account')), 'signed-out');
  }

  /** Null when there is none, or it is about to expire. */
  accessToken(): string | null {
    return this.token && Date.now() < this.token.renewAt ? this.token.value : null;
  }

  forgetAccessToken(): void {
    this.token = null;
  }

  adopt({ accessToken, user, campusId, institution, mustChangePassword, mustSetUpTwoStep }: SignedIn): void {
    this.remember({ user, campusId, institution, mustChangePassword, mustSetUpTwoStep }, 'signed-out');
    const renewAt = (new JwtHelperService().getTokenExpirationDate(accessToken)?.getTime() ?? 0) - RENEW_EARLY_MS;
    // To a device whose clock runs ahead, every new token looks spent. It has to wait for the server's 401.
    this.token = { value: accessToken, renewAt: renewAt > Date.now() + RENEW_EARLY_MS ? renewAt : Infinity };
  }

  update(change: Partial<Account>): void {
    const account = this.current();
    if (account) this.remember({ ...account, ...change }, 'signed-out');
  }

  end(why: Ending): void {
    this.remember(null, why);
  }

  private remember(account: Account | null, why: Ending): void {
    this.notes.set('account', account);
    this.become(account, why);
  }

  private become(account: Account | null, why: Ending): void {
    const [owner, access] = [this.owner(), this.access()];
    this.current.set(account);
    if (owner === this.owner()) {
      if (owner && access !== this.access()) this.accessChanges.next(owner);
      return;
    }
    this.token = null;
    if (owner) this.endings.next({ owner, why });
  }
}
