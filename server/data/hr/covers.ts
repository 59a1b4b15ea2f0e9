import { sql, type Insertable } from 'kysely';
import type { Interval } from '#models/base/intervals';
import type { LeavePeriod } from '#models/hr/leave-days';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import type { TakenClass } from '../timetable/taught-classes';

export type CoveredClass = Omit<TakenClass, 'userId' | 'substituteId'> & Interval;

/** A class, with what one leave made of it: a null substitute means that the leave cancelled it. */
export type Cover = CoveredClass & LeavePeriod & { coverId: string; leaveId: string; substituteId: string | null };

export function listCovers(db: Db, of: { leaveIds: string[] } | { courseIds: string[] }): Promise<Cover[]> {
  const covers = db
    .selectFrom('covers')
    .innerJoin('leaveRequests', 'leaveRequests.id', 'covers.leaveId')
    .innerJoin('sessions', 'sessions.id', 'covers.sessionId')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['covers.id as coverId', 'leaveId', 'covers.substituteId', 'from', 'to', 'fromMidday', 'toMidday'])
    .select(['sessions.id', 'courseId', 'groupId', 'code', 'title', 'start', 'end', 'day', 'room'])
    .orderBy('start')
    .orderBy('sessions.id');
  return (
    'leaveIds' in of ? covers.where('leaveId', 'in', of.leaveIds) : covers.where('courseId', 'in', of.courseIds)
  ).execute();
}

export async function insertCover(db: Db, cover: Insertable<Tables['covers']>): Promise<void> {
  await db.insertInto('covers').values(cover).execute();
}

/** Also those made after it, for when its substitute went on leave in turn. Gives their substitutes. */
export async function deleteCover(db: Db, { id, coverId }: Cover): Promise<(string | null)[]> {
  const later = db.deleteFrom('covers').where('sessionId', '=', id).where('id', '>=', coverId);
  return (await later.returning('substituteId').execute()).map(({ substituteId }) => substituteId);
}

/** Once someone cancels or restores a class by hand, the end of a leave no longer puts it back. */
export async function forgetCancellation(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('covers').where('sessionId', '=', sessionId).where('substituteId', 'is', null).execute();
}

/** A class holds its latest substitute itself, so that timetables and registers read no other table. */
export async function refreshSubstitutes(db: Db, sessionIds: string[]): Promise<void> {
  const latest = sql<string | null>`(select "substituteId" from covers
    where "sessionId" = sessions.id and covers."substituteId" is not null order by covers.id desc limit 1)`;
  await db.updateTable('sessions').set({ substituteId: latest }).where('id', 'in', sessionIds).execute();
}

export async function countCoveredSince(db: Db, day: string): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('covers')
    .innerJoin('sessions', 'sessions.id', 'covers.sessionId')
    .select(['covers.substituteId', sql<number>`count(*)`.as('count')])
    .where('day', '>=', day)
    .groupBy('covers.substituteId')
    .execute();
  return new Map(rows.map(({ substituteId, count }) => [substituteId, count]));
}

/** For each of these courses, who teaches or has taught its subject, and in which course. */
export function teachersOfSubjects(
  db: Db,
  courseIds: string[],
): Promise<{ courseId: string; userId: string; taughtId: string }[]> {
  return db
    .selectFrom('courses')
    .innerJoin('courses as taught', 'taught.subjectId', 'courses.subjectId')
    .innerJoin('courseFaculty', 'courseFaculty.courseId', 'taught.id')
    .select(['courses.id as courseId', 'userId', 'taught.id as taughtId'])
    .where('courses.id', 'in', courseIds)
    .execute();
}
