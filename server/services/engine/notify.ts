import type { Recipients } from '#models/messages/recipients';
import type { Topic } from '#models/messages/topics';
import { deleteNoticesLeadingTo, insertNotice } from '../../data/messages/notices';
import type { SystemTx } from './context';
import { queuePush } from '../messages/push';
import { tell } from './transaction';

export interface Notice {
  to: Recipients;
  topic: Topic;
  /** It may be pushed to a locked phone, so it holds no marks or amounts. */
  title: string;
  /** Shown only inside the app. */
  body?: string;
  /** The screen that it opens, such as `/invoices/12`. */
  link: string;
  /** A notice with a key that has been used is dropped, which is how a reminder is sent once. */
  onceKey?: string;
}

/** Puts one notice in the list of every active recipient but its author, and refreshes their screens. Cheap for any number. */
export async function notify(tx: SystemTx, { to, body = '', onceKey, ...notice }: Notice): Promise<void> {
  if ('userIds' in to && to.userIds.every((id) => id === tx.user?.id)) return;
  const row = { ...notice, body, onceKey: onceKey ?? null, createdAt: tx.now };
  const noticeId = await insertNotice(tx.db, row, to, { today: tx.today, authorId: tx.user?.id });
  if (!noticeId) return;
  tell(tx, to, [...tx.tags, 'notifications']);
  await queuePush(tx, noticeId);
}

/** For a record that is deleted: takes back the notices that would now open nothing, and refreshes these people's screens. */
export async function withdrawNotices(tx: SystemTx, link: string, from: Recipients): Promise<void> {
  await deleteNoticesLeadingTo(tx.db, link);
  tell(tx, from, [...tx.tags, 'notifications']);
}
