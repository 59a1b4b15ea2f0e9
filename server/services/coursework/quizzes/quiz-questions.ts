import { LRUCache } from 'lru-cache';
import { sumOf } from '#models/base/sum';
import type { QuizQuestion, Slot } from '#models/coursework/quizzes/paper';
import type { Question } from '#models/coursework/quizzes/question';
import { questionRowsOf } from '../../../data/coursework/quizzes/quizzes';
import type { SystemContext } from '../../engine/context';
import { perRuntime } from '../../engine/runtime';

/** Of one quiz's questions as JSON, pictures included. */
export const QUIZ_LENGTH = 16_777_216;

export type HeldQuestion = QuizQuestion & { bankId: string | null };
/** By id, in the quiz's order. */
export type HeldQuestions = ReadonlyMap<string, HeldQuestion>;

const recentOf = perRuntime(() => new LRUCache<string, HeldQuestions>({ maxSize: 2 * QUIZ_LENGTH }));

/** A whole hall asks for the same questions at once, so each revision is read and parsed once. */
export async function questionsOf(
  { db, runtime }: SystemContext,
  quizId: string,
  revision: string,
): Promise<HeldQuestions> {
  const [recent, key] = [recentOf(runtime), `${quizId} ${revision}`];
  const known = recent.get(key);
  if (known) return known;
  const rows = await questionRowsOf(db, quizId);
  const questions = new Map(
    rows.map(({ id, bankId, part, draw, marks, content }) => [
      id,
      { ...(JSON.parse(content) as Question), id, bankId, part, draw, marks: marks / 100 },
    ]),
  );
  recent.set(key, questions, { size: 1 + sumOf(rows, ({ content }) => content.length) });
  return questions;
}

export function questionIn(questions: HeldQuestions, { questionId }: Slot): HeldQuestion {
  const question = questions.get(questionId);
  if (!question) throw new Error(`An attempt asked question ${questionId}, which its quiz does not have.`);
  return question;
}
