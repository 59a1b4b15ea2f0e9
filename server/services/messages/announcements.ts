import { mayEdit, recipientsOf, type Announcement, type Audience } from '#models/messages/announcement';
import { announcementsApi } from '#models/messages/announcements.api';
import type { Recipients } from '#models/messages/recipients';
import { found, notFound, forbidden } from '#models/base/refusal';
import { fold } from '#models/base/search';
import {
  findAnnouncement,
  insertAnnouncement,
  listAnnouncements,
  updateAnnouncement,
} from '../../data/messages/announcements';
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
import { findGroup } from '../../data/people/groups';
import { ownUpload } from '../files/files';

const noticeKey = (id: string): string => `announcement:${id}`;

/** A lecturer may address a course only if they teach it. Cohorts and departments are for administrators. */
async function addressed(context: Context, audience: Audience): Promise<Recipients> {
  const to = found(recipientsOf(audience), 'audience');
  if ('courseId' in to) found(await findOwnCourse(context, to.courseId), 'course');
  if (audience.type === 'cohort' || audience.type === 'department') {
    if (context.reach !== 'campus') throw forbidden('Only an administrator can address a cohort or a department.');
    found(await findGroup(context.db, `${audience.type}s`, audience.value ?? ''), audience.type);
  }
  return to;
}

/** Finds it for a change, and has its readers' screens refresh. */
async function openForChange(tx: Tx, id: string): Promise<Announcement> {
  await lockRow(tx.db, 'announcements', id);
  const announcement = await findAnnouncement(tx, id);
  if (!announcement || !mayEdit(tx.user, announcement)) throw notFound('announcement');
  tell(tx, await addressed(tx, announcement.audience), ['announcements', 'notifications']);
  return announcement;
}

export const announcementsHandlers: Handlers<typeof announcementsApi> = {
  list: listAnnouncements,
  read: async (context, { id }) => found(await findAnnouncement(context, id), 'announcement'),

  async countRecipients(context, audience) {
    return { count: await countRecipients(context.db, await addressed(context, audience), context.today) };
  },

  async create(tx, { title, body, audience, pinned = false, fileId }) {
    if (fileId) await ownUpload(tx, fileId);
    const to = await addressed(tx, audience);
    const id = await insertAnnouncement(tx.db, {
      authorId: tx.user.id,
      title,
      body,
      pinned,
      audienceType: audience.type,
      audienceRole: audience.type === 'role' && 'roles' in to ? to.roles[0] : null,
      courseId: 'courseId' in to ? to.courseId : null,
      audienceCohortId: 'cohortId' in to ? to.cohortId : null,
      audienceDepartmentId: 'departmentId' in to ? to.departmentId : null,
      fileId,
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
    const stored = { ...before, fileId: before.attachment?.id ?? null };
    const { id, ...changes } = mergeEdit(tx, announcementsApi.update, edit, stored);
    const { title, body, pinned, fileId } = { ...stored, ...changes };
    if (fileId && fileId !== stored.fileId) await ownUpload(tx, fileId);
    const isReworded = title !== before.title || body !== before.body || fileId !== stored.fileId;
    const editedAt = isReworded ? tx.now : before.editedAt;
    await updateAnnouncement(tx.db, id, { title, body, pinned, fileId, editedAt, search: fold(title, body) });
    await retitleNotice(tx.db, noticeKey(id), title);
    if (isReworded) {
      const details = { from: { title: before.title, body: before.body } };
      await audit(tx, { action: 'announcement.edit', recordId: id, summary: `Edited “${title}”`, details });
    }
    return found(await findAnnouncement(tx, id), 'announcement');
  },

  async withdraw(tx, { id }) {
    const { title } = await openForChange(tx, id);
    await updateAnnouncement(tx.db, id, { withdrawnAt: tx.now });
    await deleteNotice(tx.db, noticeKey(id));
    await audit(tx, { action: 'announcement.withdraw', recordId: id, summary: `Withdrew “${title}”` });
    return {};
  },
};
