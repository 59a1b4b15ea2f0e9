import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tally } from '#models/attendance';
import type { FormStatus } from '#models/exam';
import type { NamedStudent } from '#models/exams.api';
import type { Db } from '../storage/database';
import type { Tables } from '../storage/tables';
import { chosenPapers, notWithdrawn } from './candidates';

/** The students of each paper, by the paper's id. */
export type Sitters = Map<string, string[]>;

// One row a paper, not one a student: a large exam has over 100,000 of those.
const studentList = sql<string>`string_agg(cast(enrolments."studentId" as text), ',')`.as('students');

const asSitters = (rows: { id: string; students: string }[]): Sitters =>
  new Map(rows.map(({ id, students }) => [id, students.split(',')]));

/** Each paper with each active student of its course. */
export function enrolledForPapers(
  db: Db,
  today: string,
): SelectQueryBuilder<Tables, 'papers' | 'enrolments' | 'users', object> {
  return db
    .selectFrom('papers')
    .innerJoin('enrolments', 'enrolments.courseId', 'papers.courseId')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .where('users.active', '=', true)
    .where(notWithdrawn(today));
}

export async function enrolledSitters(db: Db, today: string, paperIds: string[]): Promise<Sitters> {
  const rows = enrolledForPapers(db, today).select(['papers.id', studentList]).where('papers.id', 'in', paperIds);
  return asSitters(await rows.groupBy('papers.id').execute());
}

/** From forms that are accepted or still waiting. */
export async function formSitters(db: Db, today: string, paperIds: string[]): Promise<Sitters> {
  const rows = chosenPapers(db, today)
    .select(['papers.id', studentList])
    .where('papers.id', 'in', paperIds)
    .where('examForms.status', '<>', 'rejected');
  return asSitters(await rows.groupBy('papers.id').execute());
}

export async function studentsWithForms(db: Db, examId: string, status?: FormStatus): Promise<Set<string>> {
  const forms = db
    .selectFrom('examForms')
    .select('studentId')
    .where((eb) => eb.and({ examId, status }));
  return new Set((await forms.execute()).map(({ studentId }) => studentId));
}

/** By name. */
export function namedStudents(db: Db, ids: string[]): Promise<NamedStudent[]> {
  return db.selectFrom('users').select(['id', 'name', 'studentNo']).where('id', 'in', ids).orderBy('search').execute();
}

/** These students' attendance in the courses of an exam's ordinary papers, where they have missed any class. */
export function attendanceOfSitters(
  db: Db,
  today: string,
  examId: string,
  studentIds: string[],
): Promise<(Tally & { studentId: string; courseId: string; courseCode: string })[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('attendanceTallies as tallies', (join) =>
      join
        .onRef('tallies.courseId', '=', 'enrolments.courseId')
        .onRef('tallies.studentId', '=', 'enrolments.studentId'),
    )
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select(['tallies.studentId', 'tallies.courseId', 'code as courseCode', 'present', 'late', 'absent'])
    .where('enrolments.studentId', 'in', studentIds)
    .where('absent', '>', 0)
    .where(notWithdrawn(today))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('papers')
          .select('papers.id')
          .whereRef('papers.courseId', '=', 'courses.id')
          .where('examId', '=', examId)
          .where('retake', '=', false),
      ),
    )
    .orderBy('codeKey')
    .execute();
}
