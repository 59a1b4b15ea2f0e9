import { inject, Injectable } from '@angular/core';
import { authApi } from '#models/accounts/auth.api';
import { invalid } from '#models/base/refusal';
import { TIMING } from '../../config/timing';
import { Credentials } from '../../data/credentials';
import { DeviceNotes } from '../../storage/device-notes';
import { RefreshToken } from '../../storage/refresh-token';

/** Why the address cannot be used, if it cannot. A browser does not say which of the first three it was. */
async function faultOf(origin: string): Promise<string | undefined> {
  const signal = AbortSignal.timeout(TIMING.silenceMs);
  const response = await fetch(`${origin}/api${authApi.campus.path}`, { signal, redirect: 'error' }).catch(() => null);
  if (!response) return 'No portal answered there. Check the spelling and your connection.';
  const campus = authApi.campus.reply.safeParse(await response.json().catch(() => null)).data;
  if (!campus) return 'That address is not a campus portal, or it is down just now.';
  return campus.institution ? undefined : 'That portal is not set up yet.';
}

/** Points a phone app at a college's server. */
@Injectable({ providedIn: 'root' })
export class College {
  private readonly credentials = inject(Credentials);
  private readonly refreshToken = inject(RefreshToken);
  private readonly notes = inject(DeviceNotes);

  readonly current = this.notes.get('college');

  /** Throws a `Refusal` at `address` unless a portal answers there. The app must start afresh afterwards. */
  async choose(origin: string): Promise<void> {
    const fault = await faultOf(origin);
    if (fault) throw invalid({ address: fault });
    if (origin === this.current) return;
    // The old server may be gone for good, which must not keep the person from leaving it.
    await this.credentials.revokeIfDue().catch(() => undefined);
    await this.refreshToken.keep(undefined);
    for (const note of ['revocationDue', 'refreshAttempt', 'deviceTokens', 'signOnVisit'] as const)
      this.notes.set(note, null);
    this.notes.set('college', origin);
    await this.notes.saved();
  }
}
