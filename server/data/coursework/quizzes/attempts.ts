import { sql, type Insertable } from 'kysely';
import { deadlineOf } from '#models/coursework/assignment';
import type { AttemptSummary } from '#models/coursework/quizzes/attempts.api';
import type { Slot } from '#models/coursework/quizzes/paper';
import { endOf } from '#models/coursework/quizzes/quiz';
import type { Db } from '../../../storage/database';
import { prepared } from '../../../storage/prepared';
import type { Tables } from '../../../storage/tables';
import { preparedForViewer } from '../../query/prepared-for-viewer';
import { inOwnCourse, type Viewer } from '../../query/scopes';

/** By position. `share` is of the question's marks, so it survives a change to those. */
export type HandMarks = Record<number, { share?: number; comment: string } | undefined>;

export interface AttemptRow extends AttemptSummary {
  quizId: string;
  revision: string;
  /** The student's own. */
  dueAt: string;
}

export interface WholeAttempt extends AttemptRow {
  studentName: string;
  slots: Slot[];
  handMarks: HandMarks;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely's type for outer joins cannot usefully be written out.
function attempts(db: Db) {
  return db
    .selectFrom('quizAttempts as attempt')
    .innerJoin('assignments', 'assignments.id', 'attempt.assignmentId')
    .innerJoin('quizzes', 'quizzes.assignmentId', 'attempt.assignmentId')
    .leftJoin('extensions', (join) =>
      join
        .onRef('extensions.assignmentId', '=', 'attempt.assignmentId')
        .onRef('extensions.studentId', '=', 'attempt.studentId'),
    )
    .leftJoin('quizAllowances as extra', (join) =>
      join.onRef('extra.assignmentId', '=', 'attempt.assignmentId').onRef('extra.studentId', '=', 'attempt.studentId'),
    )
    .select([
      'attempt.id',
      'attempt.assignmentId as quizId',
      'attempt.studentId',
      'number',
      'startedAt',
      'finishedAt',
      'marks',
    ])
    .select(['revision', 'minutes', 'assignments.dueAt', 'extensions.dueAt as extendedTo', 'extraMinutes']);
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- As above.
function wholeAttempts(db: Db) {
  return attempts(db)
    .innerJoin('users', 'users.id', 'attempt.studentId')
    .select(['slots', 'handMarks', 'name as studentName']);
}

type Stored = Awaited<ReturnType<ReturnType<typeof attempts>['execute']>>[number];

function timed(row: Stored): AttemptRow {
  const { id, quizId, studentId, number, startedAt, finishedAt, revision, minutes } = row;
  const { dueAt } = deadlineOf(row.dueAt, row.extendedTo);
  const endsAt = endOf({ startedAt, minutes, dueAt, extraMinutes: row.extraMinutes ?? 0 });
  return {
    id,
    quizId,
    studentId,
    number,
    startedAt,
    finishedAt,
    revision,
    dueAt,
    endsAt,
    marks: row.marks && row.marks / 100,
  };
}

function whole(row: Stored & { slots: string; handMarks: string | null; studentName: string }): WholeAttempt {
  const [slots, handMarks] = [JSON.parse(row.slots) as Slot[], JSON.parse(row.handMarks ?? '{}') as HandMarks];
  return Object.assign(timed(row), { studentName: row.studentName, slots, handMarks });
}

const selectAttempt = preparedForViewer((viewer, { id }: { id: string }) =>
  wholeAttempts(viewer.db)
    .where('attempt.id', '=', id)
    .where((eb) =>
      viewer.user.role === 'student'
        ? eb('attempt.studentId', '=', viewer.user.id)
        : inOwnCourse(viewer, 'assignments.courseId'),
    ),
);

/** The row check behind every route on an attempt. */
export async function findAttempt(viewer: Viewer, id: string): Promise<WholeAttempt | undefined> {
  return (await selectAttempt(viewer, { id })).map(whole)[0];
}

const selectOwn = prepared((db, { quizId, studentId }: { quizId: string; studentId: string }) =>
  attempts(db).where('attempt.assignmentId', '=', quizId).where('attempt.studentId', '=', studentId).orderBy('number'),
);

/** One student's or the whole class's, each student's in order. */
export async function attemptsAt(db: Db, quizId: string, studentId?: string): Promise<AttemptRow[]> {
  if (studentId) return (await selectOwn(db, { quizId, studentId })).map(timed);
  const all = attempts(db).where('attempt.assignmentId', '=', quizId);
  return (await all.orderBy('attempt.studentId').orderBy('number').execute()).map(timed);
}

const selectFinished = prepared((db, { quizId, studentIds }: { quizId: string; studentIds: string[] }) =>
  wholeAttempts(db)
    .where('attempt.assignmentId', '=', quizId)
    .where('attempt.studentId', 'in', studentIds)
    .where('finishedAt', 'is not', null)
    .orderBy('attempt.studentId')
    .orderBy('number'),
);

export async function finishedAttempts(db: Db, quizId: string, studentIds: string[]): Promise<WholeAttempt[]> {
  return (await selectFinished(db, { quizId, studentIds })).map(whole);
}

/** In every quiz. */
export async function unfinishedAttempts(db: Db): Promise<AttemptRow[]> {
  return (await attempts(db).where('finishedAt', 'is', null).orderBy('attempt.id').execute()).map(timed);
}

export async function isStarted(db: Db, quizId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('quizAttempts')
    .select('id')
    .where('assignmentId', '=', quizId)
    .limit(1)
    .executeTakeFirst());
}

export const insertAttempt = prepared((db, attempt: Insertable<Tables['quizAttempts']>) =>
  db.insertInto('quizAttempts').values(attempt).returning('id'),
);

export const setFinished = prepared((db, { id, finishedAt }: { id: string; finishedAt: string }) =>
  db.updateTable('quizAttempts').set({ finishedAt }).where('id', '=', id),
);

/** In hundredths. */
export const setAttemptMarks = prepared((db, { id, marks }: { id: string; marks: number | null }) =>
  db.updateTable('quizAttempts').set({ marks }).where('id', '=', id),
);

export async function setHandMarks(db: Db, id: string, handMarks: HandMarks): Promise<void> {
  await db
    .updateTable('quizAttempts')
    .set({ handMarks: JSON.stringify(handMarks) })
    .where('id', '=', id)
    .execute();
}

/** Each student's row of `submissions`. Marks are in hundredths. */
export const quizGrades = prepared((db, { quizId, studentIds }: { quizId: string; studentIds: string[] }) =>
  db
    .selectFrom('submissions')
    .select(['id', 'studentId', 'version', 'marks', 'quizMarks', 'direct'])
    .where(sql<boolean>`newest`)
    .where('assignmentId', '=', quizId)
    .where('studentId', 'in', studentIds),
);

interface QuizGrade {
  assignmentId: string;
  studentId: string;
  version: number;
  submittedAt: string;
  marks: number | null;
  quizMarks: number | null;
  gradedAt: string | null;
}

/** Further attempts add no version, and the time of the first stays. */
export const saveQuizGrade = prepared((db, grade: QuizGrade) =>
  db
    .insertInto('submissions')
    .values({ ...grade, newest: true })
    .onConflict((conflict) =>
      conflict.columns(['assignmentId', 'studentId', 'version']).doUpdateSet({
        ...{ marks: grade.marks, quizMarks: grade.quizMarks, gradedAt: grade.gradedAt, direct: false },
        submittedAt: sql`case when submissions.direct then excluded."submittedAt" else submissions."submittedAt" end`,
      }),
    ),
);
