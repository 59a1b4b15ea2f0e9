import { inject, Injectable } from '@angular/core';
import { passkeysApi } from '#models/accounts/passkeys.api';
import { conflict } from '#models/base/refusal';
import { Api } from '../../data/api';
import { askAuthenticator } from '../../providers/passkeys';
import { Session } from './session';

function explain(error: unknown): never {
  throw error instanceof Error && error.name === 'InvalidStateError'
    ? conflict('has_passkey', 'This device already has a passkey for your account.')
    : conflict('no_passkeys', 'This browser cannot use a passkey here. Use your password instead.');
}

@Injectable({ providedIn: 'root' })
export class Passkeys {
  private readonly api = inject(Api);
  private readonly session = inject(Session);

  /** Does nothing if the person backs out. */
  async signIn(): Promise<void> {
    const { options } = await this.api.call(passkeysApi.challenge, {});
    const credential = await askAuthenticator('get', options).catch(explain);
    if (credential)
      await this.session.enter((delivery) => this.api.call(passkeysApi.signIn, { credential, ...delivery }));
  }

  async add(password: string | undefined): Promise<void> {
    const { options } = await this.api.call(passkeysApi.startAdding, { password });
    const credential = await askAuthenticator('create', options).catch(explain);
    if (!credential)
      throw conflict('cancelled', 'No passkey was made. Try again, and confirm it when your device asks.');
    await this.api.call(passkeysApi.add, { credential });
  }
}
