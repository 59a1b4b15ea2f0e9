import type { DateSpan } from '#models/base/days';
import type { Interval } from '#models/base/intervals';
import type { Db } from '../../storage/database';
import { inGroup } from '../courses/group-scopes';
import { stillEnrolled } from '../query/scopes';
import { sql, type Expression } from 'kysely';

/** For a query on `sessions`: any of these students has the class. */
function isForAnyOf(db: Db, today: string, students: Expression<unknown>): Expression<boolean> {
  const isOneOfThem = sql<boolean>`"studentId" in ${students}`;
  const courses = db.selectFrom('enrolments').select('courseId').where(isOneOfThem).where(stillEnrolled(today));
  const groups = db.selectFrom('groupMembers').select('groupId').where(isOneOfThem).where('until', 'is', null);
  return sql`sessions."courseId" in ${courses} and (sessions."groupId" is null or sessions."groupId" in ${groups})`;
}

/** The other classes that any student of this one has on those days. */
export function classesOfItsStudents(
  db: Db,
  today: string,
  session: { id: string; courseId: string },
  { from, to }: DateSpan,
): Promise<Interval[]> {
  const students = db
    .selectFrom('sessions as moving')
    .innerJoin('enrolments', 'enrolments.courseId', 'moving.courseId')
    .select('studentId')
    .where('moving.id', '=', session.id)
    .where(stillEnrolled(today))
    .where(inGroup('moving.groupId', sql.ref('enrolments.studentId')));
  return db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['start', 'end'])
    .distinct()
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('cancelled', '=', false)
    .where('archived', '=', false)
    .where('sessions.id', '<>', session.id)
    .where(isForAnyOf(db, today, students))
    .execute();
}

export async function cohortClassIds(
  db: Db,
  today: string,
  cohortId: string,
  { from, to }: DateSpan,
): Promise<Set<string>> {
  const members = db
    .selectFrom('users')
    .select('id as studentId')
    .where('cohortId', '=', cohortId)
    .where('active', '=', true);
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(isForAnyOf(db, today, members))
    .execute();
  return new Set(rows.map(({ id }) => id));
}
