import { sql, type SqlBool } from 'kysely';
import type { Enrolment } from '#models/courses/courses.api';
import type { Page, Paging } from '#models/base/fields';

import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';
import { isStudying } from '../people/statuses';
import { joiningDay } from '../programmes/seats';

export function listEnrolments(
  { db, today }: Viewer,
  courseId: string,
  filter: Paging & { withdrawn: boolean },
): Promise<Page<Enrolment>> {
  const enrolments = db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['studentId', 'name', 'email', 'studentNo', 'active', 'from', 'to'])
    .select(sql<string | null>`(select "photoFileId" from "studentRecords" where "studentId" = users.id)`.as('photoId'))
    .where('courseId', '=', courseId)
    .where((eb) => (filter.withdrawn ? eb.not(stillEnrolled(today)) : stillEnrolled(today)))
    .where(matches(filter.q, 'search'))
    .orderBy('search')
    .orderBy('studentId');
  return paged(enrolments, filter);
}

export function searchOwnStudents(
  viewer: Viewer,
  filter: Paging,
): Promise<Page<Enrolment & { courseId: string; courseCode: string }>> {
  const enrolments = viewer.db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['studentId', 'users.name', 'email', 'studentNo', 'active', 'from', 'to', 'courseId', 'code as courseCode'])
    .where(inOwnCourse(viewer, 'enrolments.courseId'))
    .where(stillEnrolled(viewer.today))
    .where('archived', '=', false)
    .where(matches(filter.q, 'users.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('users.search')
    .orderBy('studentId')
    .orderBy('codeKey');
  return paged(enrolments, filter);
}

export async function enrolledStudentIds({ db, today }: Omit<Viewer, 'user'>, courseId: string): Promise<string[]> {
  const rows = db
    .selectFrom('enrolments')
    .select('studentId')
    .where('courseId', '=', courseId)
    .where(stillEnrolled(today));
  return (await rows.orderBy('studentId').execute()).map(({ studentId }) => studentId);
}

export interface Seat {
  courseId: string;
  studentId: string;
}

/** For each course, the cohort's students who are studying and have never been in it, so that a withdrawal is not undone. */
export function cohortNewcomers(
  { db, today }: Pick<Viewer, 'db' | 'today'>,
  cohortId: string,
  courseIds: string[],
): Promise<Seat[]> {
  return db
    .selectFrom(['users', 'courses'])
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courses.id as courseId', 'users.id as studentId'])
    .where('cohortId', '=', cohortId)
    .where('active', '=', true)
    .where('courses.id', 'in', courseIds)
    .where(isStudying('users.id', joiningDay(today)))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('enrolments')
            .select('studentId')
            .whereRef('courseId', '=', 'courses.id')
            .whereRef('studentId', '=', 'users.id'),
        ),
      ),
    )
    .execute();
}

const STARTS_SOONER = sql<SqlBool>`excluded."from" < enrolments."from"`;

/** Gives the seats that change. Someone who returns starts on the given day; anyone else's can only move earlier. */
export async function enrol(db: Db, seats: Seat[], from: string | null): Promise<Seat[]> {
  const added: Seat[] = [];
  await inChunks(seats, async (chunk) => {
    const rows = await db
      .insertInto('enrolments')
      .values(chunk.map((seat) => ({ ...seat, from, to: null })))
      .onConflict((conflict) =>
        conflict
          .columns(['courseId', 'studentId'])
          .doUpdateSet({
            to: null,
            from: sql`case when ${STARTS_SOONER} or enrolments."to" is not null
              then coalesce(excluded."from", enrolments."from") else enrolments."from" end`,
          })
          .where((eb) => eb.or([eb('enrolments.to', 'is not', null), STARTS_SOONER])),
      )
      .returning(['courseId', 'studentId'])
      .execute();
    added.push(...rows);
  });
  return added;
}

export async function withdraw(
  { db, today }: Viewer,
  courseId: string,
  studentIds: string[],
  to: string,
): Promise<string[]> {
  const rows = db
    .updateTable('enrolments')
    .set({ to })
    .where('courseId', '=', courseId)
    .where('studentId', 'in', studentIds)
    .where(stillEnrolled(today));
  return (await rows.returning('studentId').execute()).map(({ studentId }) => studentId);
}
