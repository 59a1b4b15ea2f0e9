import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import { deadlineOf } from '#models/coursework/assignment';
import type { Question } from '#models/coursework/quizzes/question';
import { minutesAfter, type QuizSettings } from '#models/coursework/quizzes/quiz';
import type { Allowance } from '#models/coursework/quizzes/quizzes.api';
import { hundredths } from '#models/results/mark';
import type { Db } from '../../../storage/database';
import { prepared } from '../../../storage/prepared';
import type { Tables } from '../../../storage/tables';
import { inChunks } from '../../query/bulk';
import { preparedForViewer } from '../../query/prepared-for-viewer';
import { isOwnAssignment } from '../assignments';
import type { Reader } from '../materials';

export interface QuizRow extends QuizSettings {
  id: string;
  isQuiz: boolean;
  revision: string;
  courseId: string;
  courseCode: string;
  subjectId: string;
  title: string;
  /** The class's. */
  dueAt: string;
  practice: boolean;
  gradesHeld: boolean;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely's type for joins cannot usefully be written out.
function quizWithId(db: Db, id: string) {
  return db
    .selectFrom('quizzes')
    .innerJoin('assignments', 'assignments.id', 'quizzes.assignmentId')
    .innerJoin('courses', 'courses.id', 'assignments.courseId')
    .selectAll('quizzes')
    .select(['assignments.id', 'isQuiz', 'courseId', 'code as courseCode', 'subjectId', 'assignments.title'])
    .select(['assignments.dueAt', 'practice', 'gradesHeld'])
    .where('quizzes.assignmentId', '=', id);
}

const selectQuiz = prepared((db, { id }: { id: string }) => quizWithId(db, id));
const selectOwnQuiz = preparedForViewer((viewer, { id, now }: { id: string; now: string }) =>
  quizWithId(viewer.db, id).where(isOwnAssignment({ ...viewer, now })),
);

/** The row check behind every route on a quiz. */
export async function findQuiz(viewer: Reader, id: string): Promise<QuizRow | undefined> {
  return (await selectOwnQuiz(viewer, { id, now: viewer.now }))[0];
}

/** For an attempt, which has its own check: its student may since have left the group or the course. */
export async function quizOfAttempt(db: Db, { quizId }: { quizId: string }): Promise<QuizRow> {
  const [quiz] = await selectQuiz(db, { id: quizId });
  if (!quiz) throw new Error(`Quiz ${quizId} has attempts and no settings.`);
  return quiz;
}

export async function saveSettings(db: Db, assignmentId: string, settings: QuizSettings): Promise<void> {
  const { opensAt, minutes, attempts, counts, showAnswers, shuffleQuestions, shuffleChoices } = settings;
  const row = {
    opensAt,
    minutes,
    attempts,
    counts,
    showAnswers,
    shuffleQuestions,
    shuffleChoices,
    revision: randomUUID(),
  };
  await db
    .insertInto('quizzes')
    .values({ ...row, assignmentId })
    .onConflict((conflict) => conflict.column('assignmentId').doUpdateSet(row))
    .execute();
}

export function questionRowsOf(db: Db, quizId: string): Promise<Selectable<Tables['quizQuestions']>[]> {
  return db
    .selectFrom('quizQuestions')
    .selectAll()
    .where('assignmentId', '=', quizId)
    .orderBy('part')
    .orderBy('id')
    .execute();
}

export interface PlacedPart {
  draw: number;
  marks: number;
  keptIds: string[];
  added: { id: string; question: Question }[];
}

/** Call `saveSettings` in the same transaction, for a new revision. */
export async function saveParts(db: Db, assignmentId: string, parts: PlacedPart[]): Promise<void> {
  const keptIds = parts.flatMap((part) => part.keptIds);
  await db
    .deleteFrom('quizQuestions')
    .where('assignmentId', '=', assignmentId)
    .where((eb) => eb.not(eb('id', 'in', keptIds)))
    .execute();
  for (const [part, { draw, marks, keptIds, added }] of parts.entries()) {
    const place = { part, draw, marks: hundredths(marks) };
    if (keptIds.length > 0) await db.updateTable('quizQuestions').set(place).where('id', 'in', keptIds).execute();
    const rows = added.map(({ id, question }) => ({
      ...place,
      assignmentId,
      bankId: id,
      content: JSON.stringify(question),
    }));
    await inChunks(rows, (chunk) => db.insertInto('quizQuestions').values(chunk).execute());
  }
}

export async function updateCopy(db: Db, quizId: string, id: string, question: Question): Promise<void> {
  await db
    .updateTable('quizQuestions')
    .set({ content: JSON.stringify(question) })
    .where('id', '=', id)
    .execute();
  await db.updateTable('quizzes').set({ revision: randomUUID() }).where('assignmentId', '=', quizId).execute();
}

/** The copies of these bank questions in one course's quizzes. */
export function copiesInCourse(
  db: Db,
  courseId: string,
  bankIds: string[],
): Promise<{ id: string; quizId: string; bankId: string | null }[]> {
  return db
    .selectFrom('quizQuestions')
    .innerJoin('assignments', 'assignments.id', 'assignmentId')
    .select(['quizQuestions.id', 'assignmentId as quizId', 'bankId'])
    .where('courseId', '=', courseId)
    .where('bankId', 'in', bankIds)
    .orderBy('assignmentId')
    .execute();
}

/** The titles of the course's quizzes of the other sort, practice or counted, that have a question of this one. */
export async function quizzesSharingWith(db: Db, { id, courseId, practice }: QuizRow): Promise<string[]> {
  const rows = await db
    .selectFrom('quizQuestions')
    .innerJoin('assignments', 'assignments.id', 'assignmentId')
    .select('title')
    .distinct()
    .where('courseId', '=', courseId)
    .where('practice', '=', !practice)
    .where('bankId', 'in', db.selectFrom('quizQuestions').select('bankId').where('assignmentId', '=', id))
    .orderBy('title')
    .execute();
  return rows.map(({ title }) => title);
}

const selectTerms = prepared((db, { quizId, studentId }: { quizId: string; studentId: string }) =>
  db
    .selectFrom('assignments')
    .leftJoin('extensions', (join) =>
      join.onRef('extensions.assignmentId', '=', 'assignments.id').on('extensions.studentId', '=', studentId),
    )
    .leftJoin('quizAllowances as extra', (join) =>
      join.onRef('extra.assignmentId', '=', 'assignments.id').on('extra.studentId', '=', studentId),
    )
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.assignmentId', '=', 'assignments.id')
        .on('submissions.studentId', '=', studentId)
        .on(sql<boolean>`submissions.newest`),
    )
    .select(['extensions.dueAt as extendedTo', 'extraMinutes', 'extraAttempts', 'direct'])
    .where('assignments.id', '=', quizId),
);

/** One student's own due time and allowance, and whether they were graded without taking it. */
export async function termsFor(
  db: Db,
  quiz: QuizRow,
  studentId: string,
): Promise<Allowance & { dueAt: string; isGraded: boolean }> {
  const [row] = await selectTerms(db, { quizId: quiz.id, studentId });
  const { dueAt } = deadlineOf(quiz.dueAt, row?.extendedTo ?? null);
  return {
    dueAt,
    extraMinutes: row?.extraMinutes ?? 0,
    extraAttempts: row?.extraAttempts ?? 0,
    isGraded: !!row?.direct,
  };
}

export function allowancesOf(db: Db, quizId: string): Promise<(Allowance & { studentId: string })[]> {
  return db.selectFrom('quizAllowances').selectAll().where('assignmentId', '=', quizId).orderBy('studentId').execute();
}

export async function saveAllowance(
  db: Db,
  assignmentId: string,
  studentId: string,
  allowance: Allowance,
): Promise<void> {
  await db
    .insertInto('quizAllowances')
    .values({ assignmentId, studentId, ...allowance })
    .onConflict((conflict) => conflict.columns(['assignmentId', 'studentId']).doUpdateSet(allowance))
    .execute();
}

const selectLatest = prepared((db, { id }: { id: string }) =>
  db.selectNoFrom([
    // A group's time counts even while it is empty: those who missed the quiz may be put in it later.
    sql<string | null>`(select max("dueAt") from (select "dueAt" from extensions where "assignmentId" = ${id}
      union all select "dueAt" from "groupDueTimes" where "assignmentId" = ${id}) as later)`.as('extendedTo'),
    sql<number | null>`(select max("extraMinutes") from "quizAllowances" where "assignmentId" = ${id})`.as(
      'extraMinutes',
    ),
  ]),
);

/** After this nobody can be answering, whatever their group, extension or extra time. */
export async function lastEndOf(db: Db, { id, dueAt }: QuizRow): Promise<string> {
  const [latest] = await selectLatest(db, { id });
  return minutesAfter(deadlineOf(dueAt, latest?.extendedTo ?? null).dueAt, latest?.extraMinutes ?? 0);
}
