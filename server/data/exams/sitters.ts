import { sql } from 'kysely';
import type { Tally } from '#models/attendance/attendance';
import type { FormStatus } from '#models/exams/exam';
import type { NamedStudent } from '#models/exams/exams.api';
import { STAFF } from '#models/access/roles';
import type { Db } from '../../storage/database';

import { inChunks } from '../query/bulk';
import { chosenPapers, notWithdrawn } from './candidates';
import { isStudying } from '../people/statuses';

/** The students of each paper, by the paper's id. */
export type Sitters = Map<string, string[]>;

// One row a paper, not one a student: a large exam has over 100,000 of those.
const studentList = sql<string>`string_agg(cast(enrolments."studentId" as text), ',')`.as('students');

const PAPERS_AT_A_TIME = 100;

async function readSitters(
  paperIds: string[],
  read: (chunk: string[]) => Promise<{ id: string; students: string }[]>,
): Promise<Sitters> {
  const sitters: Sitters = new Map();
  const readChunk = async (chunk: string[]): Promise<void> => {
    for (const { id, students } of await read(chunk)) sitters.set(id, students.split(','));
  };
  await inChunks(paperIds, readChunk, PAPERS_AT_A_TIME);
  return sitters;
}

/** The active students of each paper's course. */
export function enrolledSitters(db: Db, today: string, paperIds: string[]): Promise<Sitters> {
  const rows = db
    .selectFrom('papers')
    .innerJoin('enrolments', 'enrolments.courseId', 'papers.courseId')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['papers.id', studentList])
    .where('users.active', '=', true)
    .where(isStudying('users.id', sql<string>`substr(papers.date, 1, 10)`))
    .where('users.role', 'not in', STAFF)
    .where(notWithdrawn(today));
  return readSitters(paperIds, (chunk) => rows.where('papers.id', 'in', chunk).groupBy('papers.id').execute());
}

export function formSitters(db: Db, today: string, paperIds: string[], statuses: FormStatus[]): Promise<Sitters> {
  const rows = chosenPapers(db, today).select(['papers.id', studentList]).where('examForms.status', 'in', statuses);
  return readSitters(paperIds, (chunk) => rows.where('papers.id', 'in', chunk).groupBy('papers.id').execute());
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

/** These students' attendance in each course that they have not left, where they have missed any class. */
export function attendanceWithAbsences(
  db: Db,
  today: string,
  studentIds: string[],
): Promise<(Tally & { studentId: string; courseId: string })[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('attendanceTallies as tallies', (join) =>
      join
        .onRef('tallies.courseId', '=', 'enrolments.courseId')
        .onRef('tallies.studentId', '=', 'enrolments.studentId'),
    )
    .select(['tallies.studentId', 'tallies.courseId', 'present', 'late', 'absent'])
    .where('enrolments.studentId', 'in', studentIds)
    .where('absent', '>', 0)
    .where(notWithdrawn(today))
    .execute();
}

/** The code of each of these courses that has an ordinary paper in the exam. */
export async function examinedCodes(db: Db, examId: string, courseIds: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['courseId', 'code'])
    .where((eb) => eb.and({ examId, retake: false }))
    .where('courseId', 'in', courseIds)
    .execute();
  return new Map(rows.map(({ courseId, code }) => [courseId, code]));
}
