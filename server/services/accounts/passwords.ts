import { isGuessable } from '#models/accounts/guessable-password';
import { invalid } from '#models/base/refusal';
import type { User } from '#models/people/user';
import { LIFETIMES } from '../../config/lifetimes';
import { deletePasswordLinksOf, savePassword, type Password } from '../../data/accounts/credentials';
import { deleteSignOnLinksOf } from '../../data/accounts/sign-on-links';
import { commonPasswordList, hashPassword, readableSecret } from '../../providers/accounts/passwords';
import type { SystemContext, SystemTx } from '../engine/context';
import { endSignInsOf } from './sign-ins';
import { addSeconds } from '../engine/time';

/** Checks and hashes a password that a person chose. A refusal is reported at `field`. */
export async function chosenPassword(
  password: string,
  { name, email }: Pick<User, 'name' | 'email'>,
  institutionName: string,
  field = 'newPassword',
): Promise<Password> {
  if (isGuessable(password, await commonPasswordList(), [name, email, email.replace(/@.*/, ''), institutionName])) {
    throw invalid({ [field]: 'That password is too common or easy to guess. Try a few unrelated words.' });
  }
  return { passwordHash: await hashPassword(password), temporaryUntil: null };
}

export async function temporaryPassword({ now }: SystemContext): Promise<{ plain: string; stored: Password }> {
  const plain = readableSecret(4);
  const temporaryUntil = addSeconds(now, LIFETIMES.temporaryPassword);
  return { plain, stored: { passwordHash: await hashPassword(plain), temporaryUntil } };
}

/** Also ends every sign-in, and every link that could set another password. */
export async function replacePassword(tx: SystemTx, userId: string, password: Password): Promise<void> {
  await savePassword(tx.db, userId, password);
  await deletePasswordLinksOf(tx.db, userId);
  await endSignInsOf(tx, userId);
}

/** For a password that was lost or stolen. Whoever knew it could have linked a single sign-on account of their own. */
export async function resetPassword(tx: SystemTx, userId: string, password: Password): Promise<void> {
  await replacePassword(tx, userId, password);
  await deleteSignOnLinksOf(tx.db, userId);
}
