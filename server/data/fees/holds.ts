import type { Insertable, Selectable } from 'kysely';
import type { Tally } from '#models/attendance/attendance';
import type { Page, Paging } from '#models/base/fields';
import type { HoldException } from '#models/fees/holds/holds';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { stillEnrolled } from '../query/scopes';

type ExceptionRow = Selectable<Tables['holdExceptions']>;

export function exceptionsOf(db: Db, studentIds: readonly string[], today: string): Promise<ExceptionRow[]> {
  return db
    .selectFrom('holdExceptions')
    .selectAll()
    .where('studentId', 'in', studentIds)
    .where('until', '>=', today)
    .execute();
}

export function listExceptions(db: Db, today: string, paging: Paging): Promise<Page<HoldException>> {
  const query = db
    .selectFrom('holdExceptions')
    .innerJoin('users', 'users.id', 'studentId')
    .innerJoin('users as grantor', 'grantor.id', 'grantedBy')
    .selectAll('holdExceptions')
    .select(['users.name as studentName', 'users.studentNo', 'grantor.name as grantorName'])
    .where('until', '>=', today)
    .where(matches(paging.q, 'users.search'))
    .orderBy('holdExceptions.id', 'desc');
  return paged(query, paging);
}

export function insertException(db: Db, exception: Insertable<Tables['holdExceptions']>): Promise<{ id: string }> {
  return db.insertInto('holdExceptions').values(exception).returning('id').executeTakeFirstOrThrow();
}

export function deleteException(db: Db, id: string): Promise<ExceptionRow | undefined> {
  return db.deleteFrom('holdExceptions').where('id', '=', id).returningAll().executeTakeFirst();
}

/** These students' attendance in each course that they take in a term that ends on `since` or later, if they have missed any. */
export function currentAbsences(
  db: Db,
  studentIds: readonly string[],
  today: string,
  since: string,
): Promise<(Tally & { studentId: string; courseId: string; code: string })[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('attendanceTallies as tallies', (join) =>
      join
        .onRef('tallies.courseId', '=', 'enrolments.courseId')
        .onRef('tallies.studentId', '=', 'enrolments.studentId'),
    )
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .selectAll('tallies')
    .select('code')
    .where('enrolments.studentId', 'in', studentIds)
    .where('absent', '>', 0)
    .where('terms.end', '>=', since)
    .where(stillEnrolled(today))
    .orderBy('codeKey')
    .execute();
}

/** The courses whose attendance bears on these papers. A resit's does not, since it can no longer be mended. */
export async function coursesSatIn(db: Db, paperIds: readonly string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('papers')
    .select('courseId')
    .where('id', 'in', paperIds)
    .where('retake', '=', false)
    .execute();
  return rows.map(({ courseId }) => courseId);
}
