import { idsOf } from '#models/base/ids';
import { found } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { figuresOf, type Outcome, type QuestionFigures } from '#models/coursework/quizzes/analysis';
import type { quizzesApi } from '#models/coursework/quizzes/quizzes.api';
import { answersOf } from '../../../data/coursework/quizzes/answers';
import { attemptsAt, finishedAttempts } from '../../../data/coursework/quizzes/attempts';
import { findQuiz } from '../../../data/coursework/quizzes/quizzes';
import { inChunks } from '../../../data/query/bulk';
import { wholeList } from '../../../data/query/paging';
import type { Handler } from '../../engine/handlers';
import { scoresOf, STUDENTS_AT_A_TIME } from './marking';
import { questionsOf } from './quiz-questions';

const QUESTIONS_AT_A_TIME = 10;

/** Only first attempts, since later ones measure memory of the quiz. */
export const analyseQuiz: Handler<typeof quizzesApi.analysis> = async (context, { id }) => {
  const { db } = context;
  const questions = await questionsOf(context, id, found(await findQuiz(context, id), 'quiz').revision);
  const outcomes = new Map(Array.from(questions.keys(), (questionId) => [questionId, [] as Outcome[]]));
  const gather = async (studentIds: string[]): Promise<void> => {
    const attempts = (await finishedAttempts(db, id, studentIds)).filter(({ number }) => number === 1);
    const answers = await answersOf(db, idsOf(attempts));
    for (const attempt of attempts) {
      const scores = scoresOf(questions, attempt, answers.get(attempt.id));
      const total = sumOf(scores, ({ share, outOf }) => (share ?? 0) * outOf);
      for (const { questionId, given, share, outOf } of scores)
        outcomes.get(questionId)?.push({ given, share, rest: total - (share ?? 0) * outOf });
    }
  };
  await inChunks(
    [...new Set((await attemptsAt(db, id)).map(({ studentId }) => studentId))],
    gather,
    STUDENTS_AT_A_TIME,
  );

  const figures: QuestionFigures[] = [];
  await inChunks(
    [...questions.values()],
    async (some) => figures.push(...some.map((question) => figuresOf(question, outcomes.get(question.id) ?? []))),
    QUESTIONS_AT_A_TIME,
  );
  return wholeList(figures);
};
