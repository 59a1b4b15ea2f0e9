import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import { invalid, type Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { courseworkMarks } from '#models/coursework/rubric';
import { marksOfParts, MOST_ASKED, MOST_HELD } from '#models/coursework/quizzes/quiz';
import type { Part } from '#models/coursework/quizzes/quizzes.api';
import { bankQuestions } from '../../../data/coursework/quizzes/bank';
import type { PlacedPart } from '../../../data/coursework/quizzes/quizzes';
import type { Tx } from '../../engine/context';
import { QUIZ_LENGTH, type HeldQuestions } from './quiz-questions';

const refused = (message: string): Refusal => invalid({ parts: message });

export function partsOf(questions: HeldQuestions): Part[] {
  return Array.from(groupBy(questions.values(), ({ part }) => part).values(), (all) => {
    const [{ draw, marks }] = all;
    return { draw, marks, keptIds: idsOf(all), bankIds: [] };
  });
}

export function asksTheSame(before: Part[], after: Part[]): boolean {
  const [was, is] = [before, after].map((parts) =>
    parts.map(({ draw, keptIds, bankIds }) => [draw, new Set(keptIds), bankIds]),
  );
  return isDeepStrictEqual(was, is);
}

/** Checks a quiz's parts, and fetches what they take from the bank. */
export async function placeParts(
  { db }: Tx,
  subjectId: string,
  parts: Part[],
  held: HeldQuestions = new Map(),
): Promise<PlacedPart[]> {
  const [keptIds, bankIds] = [parts.flatMap((part) => part.keptIds), parts.flatMap((part) => part.bankIds)];
  if (keptIds.length + bankIds.length > MOST_HELD) throw refused('A quiz draws from at most 1,000 questions.');
  if (sumOf(parts, ({ draw }) => draw) > MOST_ASKED) throw refused(`A quiz asks at most ${MOST_ASKED} questions.`);
  const total = marksOfParts(parts);
  if (total === 0 || !courseworkMarks.safeParse(total).success)
    throw refused('The marks must add up to more than 0, and at most 10,000.');
  const short = parts.findIndex((part) => part.draw > part.keptIds.length + part.bankIds.length);
  if (short >= 0) throw invalid({ [`parts.${short}.draw`]: 'This asks more questions than it has to draw from.' });

  const bank = mapById(await bankQuestions(db, subjectId, { ids: bankIds }));
  if (!keptIds.every((id) => held.has(id)) || !bankIds.every((id) => bank.has(id)))
    throw refused('One of these questions has been deleted. Remove it, or choose it again.');
  const kept = keptIds.flatMap((id) => held.get(id) ?? []);
  const origins = [...kept.map(({ id, bankId }) => bankId ?? `copy ${id}`), ...bankIds];
  if (new Set(origins).size < origins.length) throw refused('A question can be in a quiz only once.');
  if (sumOf([...kept, ...bank.values()], (question) => JSON.stringify(question).length) > QUIZ_LENGTH)
    throw refused('The pictures of one quiz may take at most 12 MB. Use fewer questions, or smaller pictures.');
  return parts.map((part) => ({ ...part, added: part.bankIds.flatMap((id) => bank.get(id) ?? []) }));
}
