import { randomInt } from 'node:crypto';
import { groupBy } from '#models/base/group-by';
import { conflict, found, invalid } from '#models/base/refusal';
import type { attemptsApi } from '#models/coursework/quizzes/attempts.api';
import { layOut, suits } from '#models/coursework/quizzes/paper';
import { saveAnswer } from '../../../data/coursework/quizzes/answers';
import {
  attemptsAt,
  findAttempt,
  insertAttempt,
  setFinished,
  unfinishedAttempts,
  type AttemptRow,
} from '../../../data/coursework/quizzes/attempts';
import { findQuiz, quizOfAttempt, termsFor } from '../../../data/coursework/quizzes/quizzes';
import { inChunks } from '../../../data/query/bulk';
import { lockRow, shareRow } from '../../../data/query/locks';
import type { SystemTx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import type { Job } from '../../engine/jobs';
import { describeInstant } from '../../engine/time';
import { tell, transact } from '../../engine/transaction';
import { notifyOf } from '../assignment-notices';
import { lockWork } from '../grading';
import { markAttempts, STUDENTS_AT_A_TIME } from './marking';
import { questionIn, questionsOf } from './quiz-questions';

const TAGS = ['quizzes', 'assignments'] as const;

/** A shuffle that could be predicted would give away which choice was written first. */
const unpredictable = (): number => randomInt(2 ** 32) / 2 ** 32;

/** Finishes and marks an attempt, unless that has been done. Without `early`, only if its time has run out. */
export async function finishAttempt(
  tx: SystemTx,
  { id, quizId, studentId }: AttemptRow,
  { early = false } = {},
): Promise<void> {
  await shareRow(tx.db, 'assignments', quizId);
  await lockWork(tx, quizId, studentId);
  await lockRow(tx.db, 'quizAttempts', id);
  const attempt = (await attemptsAt(tx.db, quizId, studentId)).find((each) => each.id === id);
  if (!attempt || attempt.finishedAt || (!early && tx.now <= attempt.endsAt)) return;
  await setFinished(tx.db, { id, finishedAt: tx.now < attempt.endsAt ? tx.now : attempt.endsAt });
  await markAttempts(tx, await quizOfAttempt(tx.db, attempt), [studentId]);
}

export const takingHandlers: Handlers<Pick<typeof attemptsApi, 'start' | 'answer' | 'finish'>> = {
  async start(tx, { id }) {
    const { db, now, user } = tx;
    await shareRow(db, 'assignments', id);
    const quiz = found(await findQuiz(tx, id), 'quiz');
    if (quiz.practice) throw conflict('is_practice', 'A practice quiz is taken on your device.');
    await lockWork(tx, id, user.id);
    const earlier = await attemptsAt(db, id, user.id);
    const open = earlier.find(({ finishedAt }) => !finishedAt);
    if (open && now <= open.endsAt) return open;

    const { dueAt, extraAttempts, isGraded } = await termsFor(db, quiz, user.id);
    const at = (instant: string): string => describeInstant(tx.institution.timeZone, instant);
    if (quiz.opensAt && now < quiz.opensAt) throw conflict('not_open', `This quiz opens on ${at(quiz.opensAt)}.`);
    if (now >= dueAt) throw conflict('closed', `This quiz closed on ${at(dueAt)}.`);
    if (earlier.length >= quiz.attempts + extraAttempts)
      throw conflict('no_attempts_left', 'You have no attempts left.');
    if (isGraded)
      throw conflict('graded', 'Your lecturer has recorded this quiz for you. Ask them if you need to take it.');
    if (open) await finishAttempt(tx, open);

    const slots = layOut([...(await questionsOf(tx, id, quiz.revision)).values()], quiz, unpredictable);
    const attempt = {
      assignmentId: id,
      studentId: user.id,
      number: earlier.length + 1,
      startedAt: now,
      slots: JSON.stringify(slots),
    };
    return found((await insertAttempt(db, attempt))[0], 'attempt');
  },

  async answer(tx, { id, position, givenAt, ...response }) {
    // So that it is either marked with the attempt, or kept as late.
    await lockRow(tx.db, 'quizAttempts', id);
    const attempt = found(await findAttempt(tx, id), 'attempt');
    const slot = found(attempt.slots[position], 'question');
    if (!suits(questionIn(await questionsOf(tx, attempt.quizId, attempt.revision), slot), slot, response))
      throw invalid({ picks: 'This answer does not fit the question.' });
    const late = attempt.finishedAt !== null || tx.now > attempt.endsAt;
    await saveAnswer(tx.db, { attemptId: id, late, position, declined: false, givenAt, receivedAt: tx.now, response });
    if (late) {
      const quiz = await quizOfAttempt(tx.db, attempt);
      const lecturers = { courseId: quiz.courseId, only: 'faculty' } as const;
      // When a hall's Wi-Fi comes back, one notice in the hour is enough.
      const onceKey = `quiz-late:${quiz.id}:${tx.now.slice(0, 13)}`;
      await notifyOf(tx, quiz, 'Late answers', lecturers, {
        body: 'They arrived after the end, and count only if you accept them.',
        onceKey,
      });
      tell(tx, lecturers, ['quizzes']);
    }
    return { late, receivedAt: tx.now };
  },

  async finish(tx, { id }) {
    const attempt = found(await findAttempt(tx, id), 'attempt');
    await finishAttempt(tx, attempt, { early: true });
    tell(tx, { courseId: (await quizOfAttempt(tx.db, attempt)).courseId, only: 'faculty' });
    return {};
  },
};

/** Marks what was answered by those whose device never handed in. */
export const finishExpiredAttempts: Job = {
  kind: 'quizzes.finish',
  everySeconds: 30,
  async run(context) {
    const expired = (await unfinishedAttempts(context.db)).filter(({ endsAt }) => endsAt < context.now);
    for (const [quizId, attempts] of groupBy(expired, (attempt) => attempt.quizId)) {
      const { courseId } = await quizOfAttempt(context.db, { quizId });
      const finishAll = (some: AttemptRow[]): Promise<void> =>
        transact(context, async (tx) => {
          for (const attempt of some) await finishAttempt(tx, attempt);
          tell(tx, { userIds: some.map(({ studentId }) => studentId) }, TAGS);
          tell(tx, { courseId, only: 'faculty' }, TAGS);
        });
      await inChunks(attempts, finishAll, STUDENTS_AT_A_TIME / 2);
    }
  },
};
