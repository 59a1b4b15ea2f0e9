import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import type { Notification, notificationsApi } from '#models/messages/notifications.api';
import { searchFor } from '#models/base/search';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { pageFrom } from '../query/paging';

/** A search or a filter looks through this many, so that its cost does not grow with the years. */
const MOST_SEARCHED = 1000;

const selectLatest = prepared((db, { userId, limit, offset }: { userId: string; limit: number; offset: number }) =>
  db
    .selectFrom('inbox')
    .innerJoin('notices', 'notices.id', 'inbox.noticeId')
    .select(['notices.id', 'topic', 'title', 'body', 'link', 'createdAt', 'readAt'])
    .where('userId', '=', userId)
    .orderBy('noticeId', 'desc')
    .limit(limit)
    .offset(offset),
);

const selectCounts = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('inbox')
    .select(({ fn }) => [fn.countAll<number>().as('total'), fn.count<number>('readAt').as('read')])
    .where('userId', '=', userId),
);

export async function listInbox(
  db: Db,
  userId: string,
  { limit, offset, q, unread, topic }: Parsed<typeof notificationsApi.list>,
): Promise<Page<Notification> & { unread: number }> {
  const [{ total, read } = { total: 0, read: 0 }] = await selectCounts(db, { userId });
  if (!q && !unread && !topic)
    return { items: await selectLatest(db, { userId, limit, offset }), total, unread: total - read };

  const fits = searchFor(q);
  const matching = (await selectLatest(db, { userId, limit: MOST_SEARCHED, offset: 0 })).filter(
    (item) => !(unread && item.readAt) && (!topic || item.topic === topic) && fits(item.title, item.body),
  );
  return { ...pageFrom(matching, { limit, offset }), unread: total - read };
}

export async function markRead(
  db: Db,
  userId: string,
  noticeId: string,
  andEarlier: boolean,
  now: string,
): Promise<void> {
  await db
    .updateTable('inbox')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('noticeId', andEarlier ? '<=' : '=', noticeId)
    .where('readAt', 'is', null)
    .execute();
}

export async function emptyInbox(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('inbox').where('userId', '=', userId).execute();
}

/** Takes the notices that lead to one screen out of a person's list. */
export async function deleteNoticesOf(db: Db, userId: string, links: string[]): Promise<void> {
  const leadsThere = db.selectFrom('notices').select('id').where('link', 'in', links);
  await db.deleteFrom('inbox').where('userId', '=', userId).where('noticeId', 'in', leadsThere).execute();
}
