import { conflict, found } from '#models/base/refusal';
import { marksOfParts } from '#models/coursework/quizzes/quiz';
import type { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { hundredths } from '#models/results/mark';
import { quizGrades, saveQuizGrade } from '../../../data/coursework/quizzes/attempts';
import { findQuiz, termsFor, type QuizRow } from '../../../data/coursework/quizzes/quizzes';
import type { Context } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { tell } from '../../engine/transaction';
import { lockWork } from '../grading';
import { partsOf } from './parts';
import { questionsOf } from './quiz-questions';

async function findPractice(context: Context, id: string): Promise<QuizRow> {
  const quiz = found(await findQuiz(context, id), 'quiz');
  if (!quiz.practice && context.user.role === 'student')
    throw conflict('not_practice', 'This quiz counts, so it cannot be practised.');
  return quiz;
}

export const practiceHandlers: Handlers<Pick<typeof quizzesApi, 'practice' | 'practised'>> = {
  /** Staff may try out any quiz this way. */
  async practice(context, { id }) {
    const { revision, opensAt } = await findPractice(context, id);
    if (context.user.role === 'student' && opensAt && context.now < opensAt) return { questions: [] };
    const questions = (await questionsOf(context, id, revision)).values();
    return { questions: Array.from(questions, (question) => ({ ...question, guide: '' })) };
  },

  async practised(tx, { id, marks }) {
    const { db, now } = tx;
    const [quiz, studentId] = [await findPractice(tx, id), tx.user.id];
    await lockWork(tx, id, studentId);
    // The quiz may have been shortened while the round waited on the device.
    const best = hundredths(Math.min(marks, marksOfParts(partsOf(await questionsOf(tx, id, quiz.revision)))));
    const [grade] = await quizGrades(db, { quizId: id, studentIds: [studentId] });
    if (best <= (grade?.marks ?? -1)) return {};
    const { dueAt } = await termsFor(db, quiz, studentId);
    await saveQuizGrade(db, {
      assignmentId: id,
      studentId,
      version: grade?.version ?? 1,
      submittedAt: now < dueAt ? now : dueAt,
      marks: best,
      quizMarks: best,
      gradedAt: now,
    });
    tell(tx, { courseId: quiz.courseId, only: 'faculty' });
    return {};
  },
};
