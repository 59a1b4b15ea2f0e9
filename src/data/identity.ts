import { computed, inject, Injectable, signal } from '@angular/core';
import { JwtHelperService } from '@auth0/angular-jwt';
import { Subject } from 'rxjs';
import type { SignedIn } from '#models/accounts/auth.api';
import { DeviceNotes, type Account } from '../storage/device-notes';

export type Ending = 'signed-out' | 'expired' | 'inactive';

const RENEW_EARLY_MS = 30_000;

function ownerOf(account: Account | null): string | null {
  return account && `${account.campusId}.${account.user.id}`;
}

/** Who is signed in. It is remembered on the device, so the app starts offline; the access token is never stored. */
@Injectable({ providedIn: 'root' })
export class Identity {
  private readonly notes = inject(DeviceNotes);
  private readonly current = signal(this.notes.get('account'), {
    equal: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  private readonly endings = new Subject<{ owner: string; why: Ending }>();
  private readonly roleChanges = new Subject<string>();
  private token: { value: string; renewAt: number } | null = null;

  readonly account = this.current.asReadonly();
  /** Names this person's storage on the device. */
  readonly owner = computed(() => ownerOf(this.current()));
  readonly ended = this.endings.asObservable();
  /** Gives the owner, when the person who is signed in turns out to have another role. */
  readonly roleChanged = this.roleChanges.asObservable();

  constructor() {
    this.notes.whenAnotherTabChanges('account', () => this.catchUp());
  }

  /** Takes over a sign-in or sign-out from another tab. */
  catchUp(): void {
    this.become(this.notes.get('account'), 'signed-out');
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
    const [owner, role] = [this.owner(), this.current()?.user.role];
    this.current.set(account);
    if (owner === this.owner()) {
      if (owner && role !== account?.user.role) this.roleChanges.next(owner);
      return;
    }
    this.token = null;
    if (owner) this.endings.next({ owner, why });
  }
}
