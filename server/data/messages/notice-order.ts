import { groupBy } from '#models/base/group-by';
import type { Db } from '../../storage/database';

/** For the demo, which acts out its history area by area: lists are ordered by id, so ids must follow the dates. */
export async function renumberNoticesByDate(db: Db): Promise<void> {
  const notices = await db.selectFrom('notices').selectAll().orderBy('createdAt').orderBy('id').execute();
  const inboxes = groupBy(await db.selectFrom('inbox').selectAll().execute(), ({ noticeId }) => noticeId);
  await db.deleteFrom('notices').execute();
  for (const { id: oldId, ...notice } of notices) {
    const { id } = await db.insertInto('notices').values(notice).returning('id').executeTakeFirstOrThrow();
    const entries = inboxes.get(oldId)?.map((entry) => ({ ...entry, noticeId: id }));
    if (entries) await db.insertInto('inbox').values(entries).execute();
  }
}
