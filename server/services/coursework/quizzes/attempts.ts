import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { marksProblem } from '#models/coursework/assignment';
import type { AttemptQuestion, attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { reviewOf, show } from '#models/coursework/quizzes/paper';
import { withPictures } from '#models/coursework/quizzes/question';
import { showsAnswers } from '#models/coursework/quizzes/quiz';
import { BLANK, roundedMarks } from '#models/coursework/quizzes/scoring';
import { answersOf, saveAnswer, waitingAnswers } from '../../../data/coursework/quizzes/answers';
import { attemptsAt, findAttempt, setHandMarks, type WholeAttempt } from '../../../data/coursework/quizzes/attempts';
import { findQuiz, lastEndOf, quizOfAttempt, type QuizRow } from '../../../data/coursework/quizzes/quizzes';
import { lockRow } from '../../../data/query/locks';
import { wholeList } from '../../../data/query/paging';
import { audit } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notifyOf } from '../assignment-notices';
import { lockQuiz, markAgain } from './marking';
import { questionIn, questionsOf } from './quiz-questions';
import { finishAttempt, takingHandlers } from './taking';

/** Whether there was anything to decide. */
async function decideLateAnswers(
  tx: Tx,
  quiz: QuizRow,
  attempt: WholeAttempt,
  accepted: boolean,
  upTo: string,
): Promise<boolean> {
  const { id, studentId, studentName, handMarks } = attempt;
  await lockRow(tx.db, 'quizAttempts', id);
  const answers = (await answersOf(tx.db, [id])).get(id) ?? [];
  const waiting = answers.filter(
    ({ late, declined, receivedAt }) => late && receivedAt <= upTo && (accepted || !declined),
  );
  if (waiting.length === 0) return false;
  for (const answer of waiting) await saveAnswer(tx.db, { ...answer, late: !accepted, declined: !accepted });
  const positions = waiting.map(({ position }) => position);
  // A mark was for the answer that has been replaced.
  if (accepted)
    await setHandMarks(
      tx.db,
      id,
      Object.fromEntries(Object.entries(handMarks).filter(([at]) => !positions.includes(Number(at)))),
    );
  const what = `${counted(waiting.length, 'late answer')} to ${quiz.title} from ${studentName}`;
  await audit(tx, {
    action: 'submission.late-answers',
    recordId: quiz.id,
    personId: studentId,
    summary: accepted ? `Accepted ${what}` : `Declined ${what}`,
    details: { attempt: attempt.number, questions: positions.map((position) => position + 1) },
  });
  return true;
}

export const attemptsHandlers: Handlers<typeof attemptsApi> = {
  ...takingHandlers,

  async list(context, { id }) {
    found(await findQuiz(context, id), 'quiz');
    const waiting = new Map((await waitingAnswers(context.db, id)).map((late) => [late.attemptId, late]));
    return wholeList(
      (await attemptsAt(context.db, id)).map((attempt) => {
        const late = waiting.get(attempt.id);
        return { ...attempt, lateAnswers: late?.count ?? 0, lastLateAt: late?.lastAt ?? null };
      }),
    );
  },

  async read(context, { id }) {
    const { db, now } = context;
    const attempt = found(await findAttempt(context, id), 'attempt');
    const quiz = await quizOfAttempt(db, attempt);
    const { finishedAt } = attempt;
    const isStaff = context.user.role !== 'student';
    const lastEnd = finishedAt && (await lastEndOf(db, quiz));
    const isShown = lastEnd !== null && showsAnswers(quiz, lastEnd, now);
    const seesMarks = isStaff || !quiz.gradesHeld;

    const held = await questionsOf(context, quiz.id, quiz.revision);
    const answers = (await answersOf(db, [id])).get(id) ?? [];
    const questions = attempt.slots.map((slot, position) => {
      const asked = questionIn(held, slot);
      const item: AttemptQuestion = show(asked, slot);
      for (const { late, response, givenAt, receivedAt, declined } of answers.filter(
        (each) => each.position === position,
      )) {
        if (late) item.lateAnswer = { ...response, givenAt, receivedAt, declined };
        else item.answer = { ...response, givenAt };
      }
      const byHand = attempt.handMarks[position];
      if (seesMarks) item.comment = byHand?.comment;
      if (isStaff || isShown) item.review = reviewOf(asked, slot, item.answer ?? BLANK, byHand?.share);
      if (isStaff)
        Object.assign(item, {
          guide: withPictures(asked.guide, asked.pictures),
          markedByHand: byHand?.share !== undefined,
        });
      return item;
    });
    return {
      ...attempt,
      ...{ questions, title: quiz.title, outOf: roundedMarks(sumOf(questions, ({ outOf }) => outOf)) },
      marks: seesMarks ? attempt.marks : null,
      answersShownAt: isStaff && isShown ? (quiz.showAnswers === 'finish' && finishedAt) || lastEnd : undefined,
    };
  },

  async mark(tx, { id, position, marks, comment }) {
    const seen = found(await findAttempt(tx, id), 'attempt');
    const quiz = await lockQuiz(tx, seen.quizId);
    await finishAttempt(tx, seen);
    const { slots, handMarks, finishedAt, studentId, studentName, number } = found(
      await findAttempt(tx, id),
      'attempt',
    );
    if (!finishedAt) throw conflict('not_finished', `${studentName} is still answering.`);
    const outOf = questionIn(await questionsOf(tx, quiz.id, quiz.revision), found(slots[position], 'question')).marks;
    const problem = marksProblem(marks ?? 0, outOf);
    if (problem) throw invalid({ marks: problem });
    await setHandMarks(tx.db, id, {
      ...handMarks,
      [position]: { share: marks === null ? undefined : marks && marks / outOf, comment },
    });
    await audit(tx, {
      action: 'submission.answer',
      recordId: quiz.id,
      personId: studentId,
      summary: `Marked question ${position + 1} of ${quiz.title} for ${studentName}`,
      details: { attempt: number, marks, outOf },
    });
    await markAgain(tx, quiz.id, [studentId]);
    return {};
  },

  async decideLate(tx, { id, attemptIds, accepted, upTo }) {
    const quiz = await lockQuiz(tx, id);
    const userIds: string[] = [];
    for (const attemptId of attemptIds) {
      const attempt = await findAttempt(tx, attemptId);
      if (attempt?.quizId !== id) throw invalid({ attemptIds: 'Choose attempts at this quiz.' });
      if (await decideLateAnswers(tx, quiz, attempt, accepted, upTo)) userIds.push(attempt.studentId);
    }
    const body = accepted ? 'They now count.' : 'Only the answers that arrived in time count.';
    await notifyOf(tx, quiz, accepted ? 'Late answers accepted' : 'Late answers declined', { userIds }, { body });
    await markAgain(tx, id, userIds);
    return {};
  },
};
