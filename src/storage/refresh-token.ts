import { Injectable } from '@angular/core';
import { serverOrigin } from '../config/server';
import { readSecret, writeSecret } from '../providers/keychain';
import { isPhoneApp } from '../providers/platform';
import { onSharedComputer } from './device-notes';

/** By address, so that one college's token can never be shown to another. */
function secretName(): string {
  return `refresh-token ${serverOrigin()}`;
}

/** Where the refresh token lives: a phone's Keychain or Keystore. A browser never sees it, as it is an HttpOnly cookie. */
@Injectable({ providedIn: 'root' })
export class RefreshToken {
  /** Added to every request that is answered with tokens. */
  get delivery(): { cookie?: true; shared?: true } {
    return isPhoneApp() ? {} : { cookie: true, ...(onSharedComputer() && { shared: true }) };
  }

  /** The fields that present the token to the server. */
  async proof(): Promise<{ cookie?: true; refreshToken?: string }> {
    return isPhoneApp() ? { refreshToken: await readSecret(secretName()) } : this.delivery;
  }

  async keep(token: string | undefined): Promise<void> {
    if (isPhoneApp()) await writeSecret(secretName(), token);
  }
}
