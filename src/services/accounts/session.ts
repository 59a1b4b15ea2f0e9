import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { authApi, type SignedIn } from '#models/accounts/auth.api';
import type { Input } from '#models/base/contract';
import { reachOf, type Reach, type Who } from '#models/access/who';
import { backOffMs } from '../../config/timing';
import { Api } from '../../data/api';
import { Credentials } from '../../data/credentials';
import { Identity, type Ending } from '../../data/identity';
import { DeviceNetwork } from '../../providers/network';
import { isPhoneApp } from '../../providers/platform';
import { DeviceNotes, onSharedComputer } from '../../storage/device-notes';
import { Stores } from '../../storage/stores';

type Wipe = (owner: string) => Promise<unknown>;

async function fingerprint(email: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(email.trim().toLowerCase()));
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

/** The signed-in person, and the ways in and out. */
@Injectable({ providedIn: 'root' })
export class Session {
  private readonly api = inject(Api);
  private readonly credentials = inject(Credentials);
  private readonly identity = inject(Identity);
  private readonly notes = inject(DeviceNotes);
  private readonly stores = inject(Stores);
  private readonly network = inject(DeviceNetwork);
  private readonly ending = signal<Ending | null>(null);
  private readonly entries = signal(0);
  private readonly wipes: Wipe[] = [
    async (owner) => (await this.stores.open(owner, 'answers')).clear(),
    async (owner) => (await this.stores.open(owner, 'downloads')).clear(),
  ];
  private wiping: Promise<unknown> = Promise.resolve();
  private revocationTimer: ReturnType<typeof setTimeout> | undefined;

  private readonly shared = signal(onSharedComputer());

  /** A phone app is its owner's. */
  readonly mayBeShared = !isPhoneApp();
  readonly isShared = this.shared.asReadonly();
  readonly user = computed(() => this.identity.account()?.user ?? null);
  readonly role = computed(() => this.user()?.role ?? null);
  /** Changes when what the person may see does. */
  readonly access = this.identity.access;
  readonly institution = computed(() => this.identity.account()?.institution ?? null);
  readonly mustChangePassword = computed(() => this.identity.account()?.mustChangePassword ?? false);
  /** Goes up with each new sign-in, also one that replaces the same person's. */
  readonly signInCount = this.entries.asReadonly();
  /** Signed in, but refused everything until they have replaced their password or set up two-step codes. */
  readonly restricted = computed(() => this.mustChangePassword() || Boolean(this.identity.account()?.mustSetUpTwoStep));
  /** Why the last sign-in ended, until the next one. */
  readonly endedBecause = this.ending.asReadonly();

  constructor() {
    // Opening storage is slow on a cheap phone, so it starts while the first screen is still loading. A failure
    // shows where a store is used.
    const remembered = this.identity.owner();
    if (remembered)
      void Promise.allSettled([this.stores.open(remembered, 'answers'), this.stores.open(remembered, 'outbox')]);
    this.identity.ended.subscribe(({ owner, why }) => {
      this.ending.set(why);
      this.wiping = Promise.allSettled(this.wipes.map((wipe) => wipe(owner)));
    });
    effect(() => {
      this.network.connected();
      void this.revoke();
    });
  }

  /** Whether the signed-in person is let in by a route, or by a `who` of its kind. */
  can(rule: Who | { who: Who }): boolean {
    return this.reach(rule) !== undefined;
  }

  /** Whether it shows them the whole campus, as it does the office. */
  oversees(rule: Who | { who: Who }): boolean {
    return this.reach(rule) === 'campus';
  }

  reach(rule: Who | { who: Who }): Reach | undefined {
    const user = this.user();
    return user ? reachOf(user, 'who' in rule ? rule.who : rule) : undefined;
  }

  /** Adds to what is wiped when a sign-in ends, by sign-out or by the server. */
  whenEnded(wipe: Wipe): void {
    this.wipes.push(wipe);
  }

  /** Chosen before signing in. On a shared computer nothing is kept once the tab is closed. */
  setShared(isShared: boolean): void {
    if (this.user()) return;
    this.notes.setSharedComputer(isShared);
    this.shared.set(isShared);
  }

  async signIn(input: Input<typeof authApi.login>): Promise<void> {
    const deviceToken = this.notes.get('deviceTokens')?.[await fingerprint(input.email)];
    await this.enter((delivery) => this.api.call(authApi.login, { ...input, deviceToken, ...delivery }));
  }

  /** Signs in with any call that is answered with tokens: set-up and a change of password are two. */
  async enter(call: (delivery: { cookie?: true }) => Promise<SignedIn>): Promise<void> {
    await this.wiping;
    const { user, deviceToken } = await this.credentials.signIn(call);
    this.ending.set(null);
    this.entries.update((count) => count + 1);
    this.notes.set('deviceTokens', { ...this.notes.get('deviceTokens'), [await fingerprint(user.email)]: deviceToken });
  }

  /** Works offline: the server is told as soon as it can be reached. */
  async signOut(): Promise<void> {
    this.credentials.signOut();
    void this.revoke();
    await Promise.all([this.wiping, this.notes.saved()]);
  }

  private async revoke(failures = 0): Promise<void> {
    try {
      await this.credentials.revokeIfDue();
    } catch {
      clearTimeout(this.revocationTimer);
      this.revocationTimer = setTimeout(() => void this.revoke(failures + 1), backOffMs(failures + 1, 30_000));
    }
  }
}
