import type { User } from '#models/people/user';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { USER_COLUMNS } from '../people/users';

export type Password = Pick<Tables['users'], 'passwordHash' | 'temporaryUntil'>;
export type Account = User & Password;

export function findAccount(db: Db, column: 'id' | 'email', value: string): Promise<Account | undefined> {
  return db
    .selectFrom('users')
    .select([...USER_COLUMNS, 'passwordHash', 'temporaryUntil'])
    .where(column, '=', value)
    .executeTakeFirst();
}

export async function savePassword(db: Db, userId: string, password: Password): Promise<void> {
  await db.updateTable('users').set(password).where('id', '=', userId).execute();
}

export type LinkPurpose = NonNullable<Tables['passwordLinks']['purpose']>;

/** Each takes the place of its owner's earlier links of the same purpose. */
export function replacePasswordLinks(
  db: Db,
  links: { userId: string; tokenHash: string }[],
  kind: { purpose: LinkPurpose; expiresAt: string },
): Promise<void> {
  return inChunks(links, async (chunk) => {
    await db
      .deleteFrom('passwordLinks')
      .where(
        'userId',
        'in',
        chunk.map(({ userId }) => userId),
      )
      .where((eb) => eb('purpose', '=', kind.purpose).or('purpose', 'is', null))
      .execute();
    await db
      .insertInto('passwordLinks')
      .values(chunk.map((link) => ({ ...link, ...kind })))
      .execute();
  });
}

export function findLinkOwner(db: Db, tokenHash: string, now: string): Promise<User | undefined> {
  return db
    .selectFrom('passwordLinks')
    .innerJoin('users', 'users.id', 'passwordLinks.userId')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

export async function deletePasswordLinksOf(db: Db, userIds: string[]): Promise<void> {
  await db.deleteFrom('passwordLinks').where('userId', 'in', userIds).execute();
}

export async function deleteExpiredPasswordLinks(db: Db, now: string): Promise<void> {
  await db.deleteFrom('passwordLinks').where('expiresAt', '<', now).execute();
}
