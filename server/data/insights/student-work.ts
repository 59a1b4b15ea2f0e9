import { sql } from 'kysely';
import { deadlineOf, withoutGrade, type AssignmentSummary, type StudentWork } from '#models/coursework/assignment';
import type { CourseDetail } from '#models/courses/courses.api';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { ASSIGNMENT_COLUMNS, OUTLINE_COLUMNS } from '../coursework/assignments';
import { awaitsUnit } from '../coursework/awaited-work';
import type { Reader } from '../coursework/materials';
import { assignmentIsFor } from '../courses/group-scopes';
import { withMaxMarks } from '../results/max-marks';
import { stillEnrolled, type Viewer } from '../query/scopes';
import { standingOf } from '../coursework/submissions';

const WORK_COLUMNS = [
  'extensions.dueAt as extendedTo',
  'groupDueAt',
  'excusedWork.studentId as excusedId',
  'submissions.id as submissionId',
  'version',
  'submittedAt',
  'marks',
  'direct',
] as const;

interface WorkRow {
  dueAt: string;
  extendedTo: string | null;
  groupDueAt: string | null;
  excusedId: string | null;
  submissionId: string | null;
  version: number | null;
  submittedAt: string | null;
  marks: number | null;
  direct: boolean | null;
}

type Work = Pick<StudentWork, 'dueAt' | 'extended' | 'excused' | 'submission'>;

function workIn(row: WorkRow): Work {
  const { submissionId: id, version, submittedAt, marks } = row;
  const { dueAt, extended } = deadlineOf(row.dueAt, row.extendedTo);
  const work: Work = { dueAt, extended: extended && dueAt !== row.groupDueAt, excused: row.excusedId !== null };
  if (id === null || version === null || submittedAt === null) return work;
  const direct = !!row.direct;
  work.submission = { id, version, submittedAt, direct, ...standingOf({ submittedAt, marks, direct }, dueAt) };
  return work;
}

/** As the student may see it. */
function ownWorkIn(row: WorkRow & { gradesHeld: boolean }): Work {
  const work = workIn(row);
  return row.gradesHeld ? { ...work, submission: withoutGrade(work.submission) } : work;
}

/** Every pair of an assignment and someone for whom it was set, with their extension, excusal and newest submission. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely's type for outer joins cannot usefully be written out.
function pairs(db: Db) {
  return db
    .selectFrom('enrolments')
    .innerJoin('assignments', 'assignments.courseId', 'enrolments.courseId')
    .innerJoin('courses', 'courses.id', 'assignments.courseId')
    .leftJoin('extensions', (join) =>
      join
        .onRef('extensions.assignmentId', '=', 'assignments.id')
        .onRef('extensions.studentId', '=', 'enrolments.studentId'),
    )
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.assignmentId', '=', 'assignments.id')
        .onRef('submissions.studentId', '=', 'enrolments.studentId')
        .on(sql<boolean>`submissions.newest`),
    )
    .leftJoin('excusedWork', (join) =>
      join
        .onRef('excusedWork.assignmentId', '=', 'assignments.id')
        .onRef('excusedWork.studentId', '=', 'enrolments.studentId'),
    )
    .where(assignmentIsFor(sql.ref('enrolments.studentId')));
}

interface OfStudent {
  studentId: string;
  today: string;
  now: string;
  from: string;
  onlyUnsubmitted: boolean;
}

const selectOfStudent = prepared((db, { studentId, today, now, from, onlyUnsubmitted }: OfStudent) =>
  pairs(db)
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select([
      ...ASSIGNMENT_COLUMNS,
      ...WORK_COLUMNS,
      'archived',
      'assignments.search',
      'courses.search as courseSearch',
    ])
    .where('enrolments.studentId', '=', studentId)
    .where(stillEnrolled(today))
    .where((eb) => eb.not(awaitsUnit(now)))
    .where((eb) =>
      eb.or([eb('terms.end', '>=', from), eb('assignments.dueAt', '>=', from), eb('extensions.dueAt', '>=', from)]),
    )
    .where(sql<boolean>`(submissions.id is null or (direct and "gradesHeld") or not ${onlyUnsubmitted})`)
    .orderBy('assignments.id'),
);

/** One student's assignments, by their own due times. `from` leaves out those whose term and deadline ended before that date. */
export async function assignmentsOfStudent(
  { db, user, today, now }: Reader,
  { from = '', onlyUnsubmitted = false } = {},
): Promise<(AssignmentSummary & { archived: boolean; search: string })[]> {
  const rows = await selectOfStudent(db, { studentId: user.id, today, now, from, onlyUnsubmitted });
  return rows.map((row) => {
    const { id, courseId, courseCode, courseTitle, title, groupId, groupName, isQuiz, practice, gradesHeld, archived } =
      row;
    return {
      ...{ id, courseId, courseCode, courseTitle, title, groupId, groupName, isQuiz, practice, gradesHeld, archived },
      maxMarks: row.maxMarks / 100,
      search: `${row.search} ${row.courseSearch}`,
      ...ownWorkIn(row),
    };
  });
}

const selectInCourse = prepared(
  (db, { studentId, courseId, now }: { studentId: string; courseId: string; now: string }) =>
    pairs(db)
      .select([...OUTLINE_COLUMNS, ...WORK_COLUMNS, 'gradesHeld'])
      .where('enrolments.studentId', '=', studentId)
      .where('enrolments.courseId', '=', courseId)
      .where((eb) => eb.not(awaitsUnit(now)))
      .orderBy('assignments.dueAt')
      .orderBy('assignments.id'),
);

/** A course's assignments as its screen lists them for one student. */
export async function workInCourse({ db, user, now }: Reader, courseId: string): Promise<CourseDetail['assignments']> {
  return (await selectInCourse(db, { studentId: user.id, courseId, now })).map((row) => ({
    ...withMaxMarks(row),
    own: ownWorkIn(row),
  }));
}

/** The course's students by name, and those who left or were deactivated after submitting; or only the one with `studentId`. */
export async function classWork(
  { db, today }: Omit<Viewer, 'user'>,
  assignmentId: string,
  studentId?: string,
): Promise<(Omit<StudentWork, 'groupIds'> & { email: string })[]> {
  const rows = await pairs(db)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select([...WORK_COLUMNS, 'assignments.dueAt', 'enrolments.studentId', 'name', 'email', 'studentNo', 'to'])
    .where('assignments.id', '=', assignmentId)
    .where((eb) => eb.and({ 'enrolments.studentId': studentId }))
    .where((eb) => eb.or([eb('active', '=', true).and(stillEnrolled(today)), eb('submissions.id', 'is not', null)]))
    .orderBy('users.search')
    .orderBy('users.id')
    .execute();
  return rows.map((row) => {
    const { studentId, name, email, studentNo, to } = row;
    return { studentId, name, email, studentNo, withdrawn: to !== null && to < today, ...workIn(row) };
  });
}

interface Unsubmitted {
  id: string;
  title: string;
  isQuiz: boolean;
  courseCode: string;
  studentId: string;
  dueAt: string;
  extended: boolean;
}

interface Span {
  from: string;
  to: string;
}

/** The assignments with a deadline, the class's or someone's own, between two instants. */
export async function deadlinesBetween(db: Db, { from, to }: Span): Promise<string[]> {
  const nearing = db.selectFrom('assignments').select('id').where('dueAt', '>', from).where('dueAt', '<=', to);
  const extended = db
    .selectFrom('extensions')
    .select('assignmentId as id')
    .where('dueAt', '>', from)
    .where('dueAt', '<=', to);
  return idsOf(await nearing.union(extended).execute());
}

/** Students who have submitted nothing for these assignments, and whose deadline falls between two instants. */
export async function unsubmittedOf(
  { db, today }: Omit<Viewer, 'user'>,
  assignmentIds: string[],
  { from, to }: Span,
): Promise<Unsubmitted[]> {
  const rows = await pairs(db)
    .select([
      'assignments.id',
      'assignments.title',
      'isQuiz',
      'code as courseCode',
      'enrolments.studentId',
      'assignments.dueAt',
      'extensions.dueAt as extendedTo',
    ])
    .where('assignments.id', 'in', assignmentIds)
    .where('archived', '=', false)
    .where((eb) => eb('submissions.id', 'is', null).or(sql<boolean>`direct and "gradesHeld"`))
    .where('excusedWork.studentId', 'is', null)
    .where(stillEnrolled(today))
    .execute();
  return rows
    .map((row) => ({ ...row, ...deadlineOf(row.dueAt, row.extendedTo) }))
    .filter(({ dueAt }) => dueAt > from && dueAt <= to);
}
