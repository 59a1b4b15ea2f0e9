import { mayEdit, recipientsOf, type Announcement, type Audience } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import type { Recipients } from '#models/messages/recipients';
import { found, notFound } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { findAnnouncement, insertAnnouncement, listAnnouncements, updateAnnouncement } from '../../data/messages/announcements';
import { findOwnCourse } from '../../data/courses/courses';
import { deleteNotice, retitleNotice } from '../../data/messages/notices';
import { countRecipients } from '../../data/messages/recipients';
import { audit } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { mergeEdit } from '../engine/merge-edit';
import { notify } from '../engine/notify';
import { tell } from '../engine/transaction';
import { lockRow } from '../../data/query/locks';

const noticeKey = (id: string): string => `announcement:${id}`;

/** A lecturer may address a course only if they teach it. */
async function addressed(context: Context, audience: Audience): Promise<Recipients> {
  const to = found(recipientsOf(audience), 'audience');
  if ('courseId' in to) found(await findOwnCourse(context, to.courseId), 'course');
  return to;
}

/** Finds it for a change, and has its readers' screens refresh. */
async function openForChange(tx: Tx, id: string): Promise<Announcement> {
  await lockRow(tx.db, 'announcements', id);
  const announcement = await findAnnouncement(tx, id);
  if (!announcement || !mayEdit(tx.user, announcement)) throw notFound('announcement');
  tell(tx, found(recipientsOf(announcement.audience), 'audience'), ['announcements', 'notifications']);
  return announcement;
}

export const announcementsHandlers: Handlers<typeof announcementsApi> = {
  list: listAnnouncements,
  read: async (context, { id }) => found(await findAnnouncement(context, id), 'announcement'),

  async countRecipients(context, audience) {
    return { count: await countRecipients(context.db, await addressed(context, audience), context.today) };
  },

  async create(tx, { title, body, audience, pinned = false }) {
    const to = await addressed(tx, audience);
    const id = await insertAnnouncement(tx.db, {
      authorId: tx.user.id,
      title,
      body,
      pinned,
      audienceType: audience.type,
      audienceRole: audience.type === 'role' && 'roles' in to ? to.roles[0] : null,
      courseId: 'courseId' in to ? to.courseId : null,
      search: fold(title, body),
      createdAt: tx.now,
    });
    await audit(tx, { action: 'announcement.post', recordId: id, summary: `Announced “${title}”` });
    await notify(tx, {
      to,
      topic: 'announcements',
      title,
      body: `From ${tx.user.name}`,
      link: `/announcements/${id}`,
      onceKey: noticeKey(id),
    });
    return found(await findAnnouncement(tx, id), 'announcement');
  },

  async update(tx, edit) {
    const before = await openForChange(tx, edit.id);
    const { id, ...changes } = mergeEdit(tx, announcementsApi.update, edit, before);
    const { title, body, pinned } = { ...before, ...changes };
    const isReworded = title !== before.title || body !== before.body;
    const editedAt = isReworded ? tx.now : before.editedAt;
    await updateAnnouncement(tx.db, id, { title, body, pinned, editedAt, search: fold(title, body) });
    await retitleNotice(tx.db, noticeKey(id), title);
    if (isReworded) {
      const details = { from: { title: before.title, body: before.body } };
      await audit(tx, { action: 'announcement.edit', recordId: id, summary: `Edited “${title}”`, details });
    }
    return { ...before, title, body, pinned, editedAt };
  },

  async withdraw(tx, { id }) {
    const { title } = await openForChange(tx, id);
    await updateAnnouncement(tx.db, id, { withdrawnAt: tx.now });
    await deleteNotice(tx.db, noticeKey(id));
    await audit(tx, { action: 'announcement.withdraw', recordId: id, summary: `Withdrew “${title}”` });
    return {};
  },
};
