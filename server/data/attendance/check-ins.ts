import { sql } from 'kysely';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { classIsFor } from '../courses/group-scopes';
import { isStudying } from '../people/statuses';
import { enrolledOn } from '../query/scopes';

export type CheckIn = Tables['checkIns'];

export function findCheckIn(db: Db, sessionId: string, now: string): Promise<CheckIn | undefined> {
  return db
    .selectFrom('checkIns')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function saveCheckIn(db: Db, checkIn: CheckIn): Promise<void> {
  await db
    .insertInto('checkIns')
    .values(checkIn)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(checkIn))
    .execute();
}

export async function deleteCheckIn(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('checkIns').where('sessionId', '=', sessionId).execute();
}

export const checkInsOpenTo = prepared((db, { studentId, now }: { studentId: string; now: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('sessions', 'sessions.courseId', 'enrolments.courseId')
    .innerJoin('checkIns', 'checkIns.sessionId', 'sessions.id')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['sessions.id', 'sessions.courseId', 'start', 'day', 'cancelled', 'code', 'title', 'secret', 'marksAs'])
    .select(['end', 'groupId', 'substituteId'])
    .where('studentId', '=', studentId)
    .where(enrolledOn(sql.ref('sessions.day')))
    .where(classIsFor(studentId))
    .where(isStudying('enrolments.studentId', sql.ref('sessions.day')))
    .where('cancelled', '=', false)
    .where('expiresAt', '>', now),
);
