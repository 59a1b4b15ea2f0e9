import { isGuessable } from '#models/accounts/guessable-password';
import { busy, found, invalid } from '#models/base/refusal';
import type { User } from '#models/people/user';
import { LIFETIMES } from '../../config/lifetimes';
import { deletePasswordLinksOf, findAccount, savePassword, type Password } from '../../data/accounts/credentials';
import { deletePasskeysOf } from '../../data/accounts/passkeys';
import { deleteSignOnLinksOf } from '../../data/accounts/sign-on-links';
import type { Asker } from '../../providers/accounts/hash-queue';
import { commonPasswordList, hashPassword, hashRandomSecret, readableSecret } from '../../providers/accounts/passwords';
import type { PublicContext, SystemContext, SystemTx } from '../engine/context';
import { endSignInsOf } from './sign-ins';
import { addSeconds } from '../engine/time';
import { endPasswordDelays } from './password-delays';

/** `account` is given by a caller who has shown some claim to it. */
export function askerOf({ http }: PublicContext, account?: string): Asker {
  return { known: account !== undefined, party: account ?? http.address, isAbandoned: () => http.isAbandoned };
}

/** Checks and hashes a password that a person chose. A refusal is reported at `field`. */
export async function chosenPassword(
  context: PublicContext,
  password: string,
  { name, email }: Pick<User, 'name' | 'email'>,
  { institutionName = context.institution.name, field = 'newPassword' } = {},
): Promise<Password> {
  if (isGuessable(password, await commonPasswordList(), [name, email, email.replace(/@.*/, ''), institutionName])) {
    throw invalid({ [field]: 'That password is too common or easy to guess. Try a few unrelated words.' });
  }
  const passwordHash = await hashPassword(password, askerOf(context, email));
  // Someone who has stopped waiting would not know which password is theirs.
  if (context.http.isAbandoned) throw busy('The password was not changed. Try again.', 1);
  return { passwordHash, temporaryUntil: null };
}

export async function temporaryPassword({ now }: SystemContext): Promise<{ plain: string; stored: Password }> {
  const plain = readableSecret(4);
  const temporaryUntil = addSeconds(now, LIFETIMES.temporaryPassword);
  return { plain, stored: { passwordHash: await hashRandomSecret(plain), temporaryUntil } };
}

/** A first password replaces none, so nobody need be told of it. */
export async function hasChosenPassword({ db }: SystemContext, userId: string): Promise<boolean> {
  const account = await findAccount(db, 'id', userId);
  return Boolean(account?.passwordHash) && account?.temporaryUntil === null;
}

/** Also ends every sign-in, every link that could set another password, and any delay for wrong ones. */
export async function replacePassword(tx: SystemTx, userId: string, password: Password): Promise<void> {
  await savePassword(tx.db, userId, password);
  await deletePasswordLinksOf(tx.db, [userId]);
  await endSignInsOf(tx, userId);
  await endPasswordDelays(tx, found(await findAccount(tx.db, 'id', userId), 'person'));
}

/** For a password that was lost or stolen. Whoever knew it could have added a single sign-on account or a passkey of their own. */
export async function resetPassword(tx: SystemTx, userId: string, password: Password): Promise<void> {
  await replacePassword(tx, userId, password);
  await deleteSignOnLinksOf(tx.db, userId);
  await deletePasskeysOf(tx.db, userId);
}
