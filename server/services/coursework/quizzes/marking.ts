import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { found } from '#models/base/refusal';
import { asWritten } from '#models/coursework/quizzes/paper';
import { countedMarks } from '#models/coursework/quizzes/quiz';
import { BLANK, score, totalMarks, type Response } from '#models/coursework/quizzes/scoring';
import { hundredths } from '#models/results/mark';
import { answersOf, type AnswerRow } from '../../../data/coursework/quizzes/answers';
import {
  attemptsAt,
  finishedAttempts,
  quizGrades,
  saveQuizGrade,
  setAttemptMarks,
  type WholeAttempt,
} from '../../../data/coursework/quizzes/attempts';
import { findQuiz, type QuizRow } from '../../../data/coursework/quizzes/quizzes';
import { inChunks } from '../../../data/query/bulk';
import { lockRow } from '../../../data/query/locks';
import { audit } from '../../engine/audit';
import type { SystemTx, Tx } from '../../engine/context';
import { tell } from '../../engine/transaction';
import { notifyOf } from '../assignment-notices';
import { questionIn, questionsOf, type HeldQuestions } from './quiz-questions';

/** Other requests get a turn after so many students. */
export const STUDENTS_AT_A_TIME = 50;

/** Keeps anyone from starting or finishing the quiz, or changing it, until the transaction ends. */
export async function lockQuiz(tx: Tx, id: string): Promise<QuizRow> {
  await lockRow(tx.db, 'assignments', id);
  return found(await findQuiz(tx, id), 'quiz');
}

export interface Scored {
  questionId: string;
  /** Picks are written places. */
  given: Response;
  share: number | null;
  outOf: number;
}

export function scoresOf(
  questions: HeldQuestions,
  { slots, handMarks }: WholeAttempt,
  answers: AnswerRow[] = [],
): Scored[] {
  const counted = new Map(answers.filter(({ late }) => !late).map(({ position, response }) => [position, response]));
  return slots.map((slot, position) => {
    const question = questionIn(questions, slot);
    const given = asWritten(slot, counted.get(position) ?? BLANK);
    return {
      questionId: question.id,
      given,
      outOf: question.marks,
      share: handMarks[position]?.share ?? score(question, given).share,
    };
  });
}

interface GradeChange {
  studentId: string;
  name: string;
  before: number | null;
  after: number | null;
}

const stored = (marks: number | null): number | null => marks && hundredths(marks);

/** Marks these students' finished attempts afresh and passes the result to the gradebook. A grade given by hand stays. */
export async function markAttempts(tx: SystemTx, quiz: QuizRow, studentIds: string[]): Promise<GradeChange[]> {
  const { db } = tx;
  const questions = await questionsOf(tx, quiz.id, quiz.revision);
  const attempts = await finishedAttempts(db, quiz.id, studentIds);
  const answers = await answersOf(db, idsOf(attempts));
  const grades = new Map(
    (await quizGrades(db, { quizId: quiz.id, studentIds })).map((grade) => [grade.studentId, grade]),
  );
  const changes: GradeChange[] = [];
  for (const [studentId, own] of groupBy(attempts, (attempt) => attempt.studentId)) {
    const totals = own.map((attempt) => totalMarks(scoresOf(questions, attempt, answers.get(attempt.id))));
    for (const [index, { id, marks }] of own.entries())
      if (totals[index] !== marks) await setAttemptMarks(db, { id, marks: stored(totals[index] ?? null) });

    const [grade, quizMarks] = [grades.get(studentId), stored(countedMarks(quiz.counts, totals))];
    const before = grade?.marks ?? null;
    const marks = before === null || before === grade?.quizMarks ? quizMarks : before;
    if (grade && !grade.direct && marks === before && quizMarks === grade.quizMarks) continue;
    // Extra time runs past the due time without making the work late.
    const [{ finishedAt, dueAt, studentName }] = own;
    const submittedAt = finishedAt && finishedAt < dueAt ? finishedAt : dueAt;
    await saveQuizGrade(db, {
      assignmentId: quiz.id,
      studentId,
      version: grade?.version ?? 1,
      submittedAt,
      marks,
      quizMarks,
      gradedAt: marks === null ? null : tx.now,
    });
    if (marks !== before)
      changes.push({ studentId, name: studentName, before: before && before / 100, after: marks && marks / 100 });
  }
  return changes;
}

/** After a lecturer's change, for these students or all. Gives how many grades moved. Lock the quiz first. */
export async function markAgain(tx: Tx, quizId: string, studentIds?: string[]): Promise<number> {
  const quiz = found(await findQuiz(tx, quizId), 'quiz');
  const everyone = studentIds ?? (await attemptsAt(tx.db, quizId)).map(({ studentId }) => studentId);
  const changes: GradeChange[] = [];
  await inChunks(
    [...new Set(everyone)],
    async (some) => changes.push(...(await markAttempts(tx, quiz, some))),
    STUDENTS_AT_A_TIME,
  );
  await audit(
    tx,
    changes.map(({ studentId, name, before, after }) => ({
      action: 'submission.mark',
      recordId: quizId,
      personId: studentId,
      summary: `Marked the quiz ${quiz.title} for ${name}`,
      details: { before, after },
    })),
  );
  const graded = quiz.gradesHeld ? [] : changes.filter(({ after }) => after !== null);
  for (const [news, alike] of groupBy(graded, ({ before }) => (before === null ? 'Graded' : 'Grade updated')))
    await notifyOf(
      tx,
      quiz,
      news,
      { userIds: alike.map(({ studentId }) => studentId) },
      { body: 'Open it to see your marks.' },
    );
  tell(tx, { courseId: quiz.courseId, only: 'faculty' });
  tell(tx, studentIds ? { userIds: studentIds } : { courseId: quiz.courseId });
  return changes.length;
}
