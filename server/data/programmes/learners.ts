import { sql } from 'kysely';
import type { StudyStatus } from '#models/people/student';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { notWithdrawn } from '../exams/candidates';
import { programmeOf } from '../people/placements';
import { statusOn } from '../people/statuses';
import { matches } from '../query/paging';

export interface Learner {
  id: string;
  name: string;
  studentNo: string | null;
  active: boolean;
  status: StudyStatus;
  versionId: string | null;
}

/** Students by name, with what an audit, a promotion or an enrolment asks of them first. */
export function listLearners(
  db: Db,
  day: string,
  filter: { ids?: string[]; cohortId?: string; programmeId?: string; q?: string },
): Promise<Learner[]> {
  const { ids, cohortId, programmeId, q } = filter;
  let students = db
    .selectFrom('users')
    .leftJoin('studentRecords', 'studentRecords.studentId', 'users.id')
    .select(['id', 'name', 'studentNo', 'active', 'versionId', statusOn('users.id', day).as('status')])
    .where((eb) => eb.and({ role: 'student', cohortId }))
    .where(matches(q, 'users.search'));
  if (ids) students = students.where('id', 'in', ids);
  if (programmeId) students = students.where(programmeOf('users.id'), '=', programmeId);
  return students.orderBy('users.search').orderBy('id').execute();
}

/** Every course that these students have joined and not left. */
export const coursesTakenBy = prepared((db, { studentIds, today }: { studentIds: string[]; today: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select([
      'studentId',
      'courseId',
      'subjectId',
      'code',
      'title',
      'terms.start as termStart',
      sql<number>`coalesce(credits, 0)`.as('credits'),
    ])
    .where('studentId', 'in', studentIds)
    .where(notWithdrawn(today)),
);

export type TakenCourse = Awaited<ReturnType<typeof coursesTakenBy>>[number];
