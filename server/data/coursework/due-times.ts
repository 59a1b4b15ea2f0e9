import { sql } from 'kysely';
import type { Assignment } from '#models/coursework/assignment';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';

export type GroupDueTime = NonNullable<Assignment['groupDueTimes']>[number];

export async function saveExtension(
  db: Db,
  extension: { assignmentId: string; studentId: string; dueAt: string },
): Promise<void> {
  const { dueAt } = extension;
  const later = sql<string>`case when extensions."groupDueAt" > ${dueAt} then extensions."groupDueAt" else ${dueAt} end`;
  await db
    .insertInto('extensions')
    .values({ ...extension, ownDueAt: dueAt })
    .onConflict((conflict) =>
      conflict.columns(['assignmentId', 'studentId']).doUpdateSet({ dueAt: later, ownDueAt: dueAt }),
    )
    .execute();
}

/** The due time of the student's group stays. */
export async function deleteExtension(db: Db, assignmentId: string, studentId: string): Promise<void> {
  const theirs = sql<boolean>`"assignmentId" = ${assignmentId} and "studentId" = ${studentId}`;
  await db.deleteFrom('extensions').where(theirs).where('groupDueAt', 'is', null).execute();
  await db
    .updateTable('extensions')
    .set({ dueAt: sql.ref('groupDueAt'), ownDueAt: null })
    .where(theirs)
    .execute();
}

export function groupDueTimesOf(db: Db, assignmentId: string): Promise<GroupDueTime[]> {
  const times = db.selectFrom('groupDueTimes').select(['groupId', 'dueAt']);
  return times.where('assignmentId', '=', assignmentId).orderBy('groupId').execute();
}

/** Follow it with `applyGroupDueTimes`. */
export async function setGroupDueTimes(db: Db, assignmentId: string, times: GroupDueTime[]): Promise<void> {
  await db.deleteFrom('groupDueTimes').where('assignmentId', '=', assignmentId).execute();
  const rows = times.map((time) => ({ ...time, assignmentId }));
  if (rows.length > 0) await db.insertInto('groupDueTimes').values(rows).execute();
}

/**
 * Writes each group's due time into its students' extensions, so that whatever reads a deadline needs to know nothing of
 * groups. A student has the latest time of any group that they were in after the assignment's own time, so a move never
 * makes work late after the fact.
 */
export async function applyGroupDueTimes(db: Db, courseId: string): Promise<void> {
  const ofCourse = db.selectFrom('assignments').select('id').where('courseId', '=', courseId);
  await db
    .deleteFrom('extensions')
    .where('assignmentId', 'in', ofCourse)
    .where('groupDueAt', 'is not', null)
    .where('ownDueAt', 'is', null)
    .execute();
  await db
    .updateTable('extensions')
    .set({ dueAt: sql.ref('ownDueAt'), groupDueAt: null })
    .where('assignmentId', 'in', ofCourse)
    .where('groupDueAt', 'is not', null)
    .execute();
  const times = await db
    .selectFrom('assignments')
    .innerJoin('groupDueTimes as times', 'times.assignmentId', 'assignments.id')
    .innerJoin('groupMembers', 'groupMembers.groupId', 'times.groupId')
    .select((eb) => ['assignmentId', 'studentId', eb.fn.max('times.dueAt').as('dueAt')])
    .where('courseId', '=', courseId)
    .whereRef('since', '<=', 'times.dueAt')
    .where((eb) => eb('until', 'is', null).or('until', '>', eb.ref('assignments.dueAt')))
    .groupBy(['assignmentId', 'studentId'])
    .execute();
  const later = sql<string>`case when extensions."dueAt" > excluded."dueAt" then extensions."dueAt" else excluded."dueAt" end`;
  await inChunks(times, (chunk) =>
    db
      .insertInto('extensions')
      .values(chunk.map((time) => ({ ...time, groupDueAt: time.dueAt })))
      .onConflict((conflict) =>
        conflict.columns(['assignmentId', 'studentId']).doUpdateSet({
          dueAt: later,
          ownDueAt: sql.ref('extensions.dueAt'),
          groupDueAt: sql.ref('excluded.dueAt'),
        }),
      )
      .execute(),
  );
}
