import { Injectable } from '@angular/core';

/** Where the refresh token lives. A browser never sees it: the server keeps it in an HttpOnly cookie. */
@Injectable({ providedIn: 'root' })
export class RefreshToken {
  /** Added to every request that is answered with tokens. */
  readonly delivery: { cookie?: true } = { cookie: true };

  /** The fields that present the token to the server. */
  async proof(): Promise<{ cookie?: true; refreshToken?: string }> {
    return this.delivery;
  }
}
