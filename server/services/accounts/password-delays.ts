import type { User } from '#models/people/user';
import { clearFailures } from '../../data/engine/throttles';
import { digest } from '../../providers/accounts/tokens';
import type { SystemTx } from '../engine/context';

/** Few, because each sign-in yields a device token, and someone who once knew the password may have saved many. */
const KNOWN_DEVICE_COUNTS = 4;

/** What wrong passwords are counted under. `device` is given for one that has signed in before. */
export function signInDelayName(email: string, device?: number): string {
  return `login ${email} ${device === undefined ? '' : device % KNOWN_DEVICE_COUNTS}`;
}

export function ownPasswordDelayName(userId: string): string {
  return `own password ${userId}`;
}

/** Wrong guesses at the old password say nothing of the new one. */
export async function endPasswordDelays({ db }: SystemTx, { id, email }: Pick<User, 'id' | 'email'>): Promise<void> {
  const devices = [undefined, ...Array(KNOWN_DEVICE_COUNTS).keys()];
  for (const name of [ownPasswordDelayName(id), ...devices.map((device) => signInDelayName(email, device))])
    await clearFailures(db, digest(name));
}
