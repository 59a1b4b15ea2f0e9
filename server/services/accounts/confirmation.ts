import { conflict, invalid } from '#models/base/refusal';
import { LIFETIMES } from '../../config/lifetimes';
import { findAccount } from '../../data/accounts/credentials';
import { lockRow } from '../../data/query/locks';
import { signInStart } from '../../data/accounts/sign-ins';
import { verifyPassword } from '../../providers/accounts/passwords';
import type { Context, Tx } from '../engine/context';
import { askerOf } from './passwords';
import { lockCredentials, signInEnded } from './sign-ins';
import { throttled } from '../engine/throttle';
import { secondsBetween } from '../engine/time';
import { tell, transact } from '../engine/transaction';
import { ownPasswordDelayName } from './password-delays';

export async function checkOwnPassword(context: Context, password: string, field: string): Promise<void> {
  const { db, user } = context;
  const isCurrent = await throttled(context, ownPasswordDelayName(user.id), async () =>
    verifyPassword((await findAccount(db, 'id', user.id))?.passwordHash, password, askerOf(context, user.email)),
  );
  if (!isCurrent) throw invalid({ [field]: 'That is not your current password.' });
}

/** A borrowed, signed-in device must not be enough to change how someone signs in. */
export async function confirmIdentity(context: Context, password: string | undefined): Promise<void> {
  const { db, user, signInId, now } = context;
  if ((await findAccount(db, 'id', user.id))?.passwordHash) {
    if (password === undefined) throw invalid({ password: 'Enter your password.' });
    return checkOwnPassword(context, password, 'password');
  }
  // Someone who only ever uses single sign-on has no password to give.
  const startedAt = await signInStart(db, signInId);
  if (!startedAt || secondsBetween(startedAt, now) > LIFETIMES.freshSignIn)
    throw conflict('stale_sign_in', 'To show that it is you, sign out and in again. Then do this straight away.');
}

/**
 * The transaction of a change to one's own credentials. A reset may have ended the sign-in while the password was
 * being checked, and must win. No reply is kept for a repeat, since these hold secrets.
 */
export function changeCredentials<Reply>(context: Context, work: (tx: Tx) => Promise<Reply>): Promise<Reply> {
  return transact(context, async (tx) => {
    await lockRow(tx.db, 'users', tx.user.id);
    await lockCredentials(tx, tx.user.id);
    if (!(await signInStart(tx.db, tx.signInId))) throw signInEnded();
    tell(tx, { userIds: [tx.user.id] });
    return work(tx);
  });
}
