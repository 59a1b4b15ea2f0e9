import type { User } from '#models/people/user';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { USER_COLUMNS } from '../people/users';

export async function findFeedCreatedAt(db: Db, userId: string): Promise<string | null> {
  return (
    (await db.selectFrom('calendarFeeds').select('createdAt').where('userId', '=', userId).executeTakeFirst())
      ?.createdAt ?? null
  );
}

export function findFeedOwner(db: Db, tokenHash: string): Promise<User | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'calendarFeeds.userId')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', tokenHash)
    .where('active', '=', true)
    .executeTakeFirst();
}

export async function saveFeed(db: Db, feed: Tables['calendarFeeds']): Promise<void> {
  await db
    .insertInto('calendarFeeds')
    .values(feed)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
    .execute();
}

export async function deleteFeeds(db: Db, userIds: string[]): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', 'in', userIds).execute();
}
