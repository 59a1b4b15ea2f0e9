import { sql } from 'kysely';
import { deadlineOf, isLate } from '#models/coursework/assignment';
import type { Entry } from '#models/results/rule/scheme';
import type { Db } from '../../storage/database';
import { assignmentIsFor } from '../courses/group-scopes';

// The one way by which coursework enters a result, a gradebook or a forecast. A quiz is an assignment here.

export interface Work {
  id: string;
  courseId: string;
  title: string;
  dueAt: string;
  maxMarks: number;
  isQuiz: boolean;
  gradesHeld: boolean;
  /** Whether anyone has a grade in it. */
  isGraded: boolean;
}

/** One student's part in one piece that was set for them. */
export interface WorkRecord {
  assignmentId: string;
  studentId: string;
  /** Their own, with any extension. */
  dueAt: string;
  isExcused: boolean;
  isHandedIn: boolean;
  marks: number | null;
}

/** All but practice, by due time. */
export async function workOfCourses(db: Db, courseIds: string[]): Promise<Work[]> {
  const rows = await db
    .selectFrom('assignments')
    .select(['id', 'courseId', 'title', 'dueAt', 'maxMarks', 'isQuiz', 'gradesHeld'])
    .select(({ selectFrom }) =>
      selectFrom('submissions')
        .select('marks')
        .whereRef('assignmentId', '=', 'assignments.id')
        .where('newest', '=', true)
        .where('marks', 'is not', null)
        .limit(1)
        .as('anyMarks'),
    )
    .where('courseId', 'in', courseIds)
    .where('practice', '=', false)
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  return rows.map(({ anyMarks, ...work }) => ({ ...work, maxMarks: work.maxMarks / 100, isGraded: anyMarks !== null }));
}

/** For everyone who was ever in the course, or for one student. Whether it fell due while they were is for the caller. */
export async function workRecords(db: Db, assignmentIds: string[], studentId?: string): Promise<WorkRecord[]> {
  if (assignmentIds.length === 0) return [];
  const student = sql.ref<string>('enrolments.studentId');
  const rows = await db
    .selectFrom('assignments')
    .innerJoin('enrolments', 'enrolments.courseId', 'assignments.courseId')
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.assignmentId', '=', 'assignments.id')
        .on('submissions.studentId', '=', student)
        .on(sql<boolean>`submissions.newest`),
    )
    .leftJoin('extensions', (join) =>
      join.onRef('extensions.assignmentId', '=', 'assignments.id').on('extensions.studentId', '=', student),
    )
    .leftJoin('excusedWork', (join) =>
      join.onRef('excusedWork.assignmentId', '=', 'assignments.id').on('excusedWork.studentId', '=', student),
    )
    .select([
      'assignments.id as assignmentId',
      'enrolments.studentId',
      'assignments.dueAt',
      'extensions.dueAt as extendedTo',
    ])
    .select(['submissions.marks', 'submissions.direct', 'excusedWork.assignmentId as excusedId'])
    .where('assignments.id', 'in', assignmentIds)
    .where((eb) => eb.and({ 'enrolments.studentId': studentId }))
    .where(assignmentIsFor(student))
    .execute();
  return rows.map((row) => ({
    assignmentId: row.assignmentId,
    studentId: row.studentId,
    dueAt: deadlineOf(row.dueAt, row.extendedTo).dueAt,
    isExcused: row.excusedId !== null,
    isHandedIn: row.direct === false,
    marks: row.marks && row.marks / 100,
  }));
}

/** Until someone has a grade, nothing tells work that is overdue from work that was done on paper. */
export function entryOfWork(work: Work, record: WorkRecord, now: string): Entry {
  if (record.isExcused) return 'EX';
  if (record.marks !== null) return record.marks;
  if (record.isHandedIn) return 'open';
  return work.isGraded && isLate(now, record.dueAt) ? 'missing' : 'due';
}
