import type { HttpResponse } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { authApi, type SignedIn } from '#models/accounts/auth.api';
import { Refusal } from '#models/base/refusal';
import { Tabs } from '../providers/tabs';
import { DeviceNotes, onSharedComputer } from '../storage/device-notes';
import { RefreshToken } from '../storage/refresh-token';
import { Identity } from './identity';
import { Transport, type Request } from './transport';

function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Sign in to continue.');
}

/** Gets, renews and revokes tokens. Refresh tokens rotate, so only one tab at a time may use one. */
@Injectable({ providedIn: 'root' })
export class Credentials {
  private readonly transport = inject(Transport);
  private readonly identity = inject(Identity);
  private readonly notes = inject(DeviceNotes);
  private readonly refreshToken = inject(RefreshToken);
  private readonly tabs = inject(Tabs);
  private renewal: Promise<void> | undefined;

  /** Sends a request as `owner`, and never as someone who has signed in since. */
  async exchangeAs(owner: string | null, request: Request): Promise<HttpResponse<unknown>> {
    for (let isRetry = false; ; isRetry = true) {
      const token = await this.tokenFor(owner);
      if (this.identity.owner() !== owner) throw signedOut();
      try {
        return await this.transport.exchange(request);
      } catch (error) {
        if (!(error instanceof Refusal) || this.identity.owner() !== owner) throw error;
        if (error.code === 'inactive' && error.status === 403) this.identity.end('inactive');
        if (error.code === 'must_change_password') this.identity.update({ mustChangePassword: true });
        if (error.code === 'must_set_up_two_step') this.identity.update({ mustSetUpTwoStep: true });
        if (error.status !== 401 || isRetry) throw error;
        if (this.identity.accessToken() === token) this.identity.forgetAccessToken();
      }
    }
  }

  async tokenFor(owner: string | null): Promise<string> {
    if (owner && owner === this.identity.owner() && !this.identity.accessToken()) {
      await (this.renewal ??= this.tabs.alone('tokens', () => this.renew()).finally(() => (this.renewal = undefined)));
    }
    const token = this.identity.accessToken();
    if (!token || owner !== this.identity.owner()) throw signedOut();
    return token;
  }

  /** Signs in with any request that is answered with tokens. */
  async signIn(request: (delivery: { cookie?: true }) => Promise<SignedIn>): Promise<SignedIn> {
    // First, because the new refresh token takes the place of the one that is to be revoked.
    await this.revokeIfDue();
    const reply = await request(this.refreshToken.delivery);
    await this.refreshToken.keep(reply.refreshToken);
    this.identity.adopt(reply);
    return reply;
  }

  /** Takes effect on the device at once. `revokeIfDue` tells the server. */
  signOut(): void {
    this.notes.set('revocationDue', true);
    this.identity.end('signed-out');
  }

  revokeIfDue(): Promise<void> {
    return this.tabs.alone('tokens', async () => {
      if (!this.notes.get('revocationDue')) return;
      try {
        await this.present(authApi.logout.path);
      } catch (error) {
        if (!isFinal(error)) throw error;
      }
      await this.refreshToken.keep(undefined);
      this.notes.set('revocationDue', null);
    });
  }

  private async renew(): Promise<void> {
    this.identity.catchUp();
    const owner = this.identity.owner();
    if (!owner || this.identity.accessToken()) return;
    try {
      const reply = (await this.present(authApi.refresh.path, await this.openAttempt())) as SignedIn;
      await this.refreshToken.keep(reply.refreshToken);
      this.notes.set('refreshAttempt', null);
      this.identity.catchUp();
      // Tabs share the cookie, and on a shared computer one does not hear that somebody else signed in at another.
      if (onSharedComputer() && owner !== `${reply.campusId}.${reply.user.id}`) throw signedOut();
      // Someone who signed out while the reply was on its way stays signed out.
      if (this.identity.owner() === owner) this.identity.adopt(reply);
    } catch (error) {
      if (!isFinal(error)) throw error;
      if (this.identity.owner() === owner) this.identity.end(error.code === 'inactive' ? 'inactive' : 'expired');
    }
  }

  private async openAttempt(): Promise<string> {
    const attempt = this.notes.get('refreshAttempt') ?? crypto.randomUUID();
    this.notes.set('refreshAttempt', attempt);
    // A full phone must still be able to refresh.
    await this.notes.saved().catch(() => undefined);
    return attempt;
  }

  private async present(url: string, attempt?: string): Promise<unknown> {
    const body = { ...(await this.refreshToken.proof()), ...(attempt && { attempt }) };
    return (await this.transport.exchange({ method: 'POST', url, body })).body;
  }
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status !== 429 && error.status < 500;
}
