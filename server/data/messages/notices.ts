import { sql, type Insertable } from 'kysely';
import type { Recipients } from '#models/messages/recipients';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { peopleAmong } from './recipients';
import { inChunks } from '../query/bulk';

/** Gives the notice's id, or undefined when one with its `onceKey` has been sent before. */
export async function insertNotice(
  db: Db,
  notice: Insertable<Tables['notices']>,
  recipients: Recipients,
  { today, authorId }: { today: string; authorId?: string },
): Promise<string | undefined> {
  const inserted = await db
    .insertInto('notices')
    .values(notice)
    .onConflict((conflict) => conflict.column('onceKey').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return undefined;
  const noticeId = sql<string>`cast(${inserted.id} as bigint)`.as('noticeId');
  const everyone = peopleAmong(db, recipients, today).select(['users.id', noticeId]);
  await db
    .insertInto('inbox')
    .columns(['userId', 'noticeId'])
    .expression(authorId ? everyone.where('users.id', '<>', authorId) : everyone)
    .execute();
  return inserted.id;
}

export async function retitleNotice(db: Db, onceKey: string, title: string): Promise<void> {
  await db.updateTable('notices').set({ title }).where('onceKey', '=', onceKey).execute();
}

export async function deleteNotice(db: Db, onceKey: string): Promise<void> {
  await db.deleteFrom('notices').where('onceKey', '=', onceKey).execute();
}

/** Those that open this address, or one below it. */
export async function deleteNoticesLeadingTo(db: Db, link: string): Promise<void> {
  await db
    .deleteFrom('notices')
    .where((eb) => eb('link', '=', link).or('link', 'like', `${link}/%`))
    .execute();
}

/** A few notices can be a campus's worth of rows each. */
const NOTICES_AT_A_TIME = 20;

/** One that was to be sent only once leaves its key behind, so that it is not sent again. */
export async function deleteNoticesBefore(db: Db, instant: string): Promise<void> {
  const old = db.selectFrom('notices').select('id').where('createdAt', '<', instant).where('link', '<>', '');
  const deleteSome = async (ids: string[]): Promise<void> => {
    await db.deleteFrom('inbox').where('noticeId', 'in', ids).execute();
    await db.deleteFrom('notices').where('id', 'in', ids).where('onceKey', 'is', null).execute();
    await db.updateTable('notices').set({ title: '', body: '', link: '' }).where('id', 'in', ids).execute();
  };
  await inChunks(idsOf(await old.execute()), deleteSome, NOTICES_AT_A_TIME);
}
