import * as z from 'zod/mini';
import { id } from '../../base/fields';
import { sumOf } from '../../base/sum';
import type { QuizQuestion } from './paper';
import { isChoice, kind, textFormat, withPictures } from './question';
import { isBlank, score, type Response } from './scoring';

/** With fewer students than this, a correlation is mostly chance. */
const FEWEST_TO_CORRELATE = 10;
const MOST_TYPED_SHOWN = 8;

export const questionFigures = z.object({
  id,
  name: z.string(),
  kind,
  text: z.string(),
  format: textFormat,
  asked: z.number(),
  blank: z.number(),
  /** The average share of its marks, as a percentage. */
  facility: z.nullable(z.number()),
  /** From -1 to 1: how its marks go with those of the rest of the quiz. Below 0, the key may be wrong. */
  discrimination: z.nullable(z.number()),
  /** Each choice, each stem that was matched rightly, or the commonest typed answers. `percent` is what it earns. */
  tallies: z.array(z.object({ text: z.string(), isFormatted: z.boolean(), count: z.number(), percent: z.number() })),
});
export type QuestionFigures = z.output<typeof questionFigures>;

/** One student's go at one question. Picks are written places. */
export interface Outcome {
  given: Response;
  share: number | null;
  /** Their marks on the other questions. */
  rest: number;
}

function correlation(pairs: (readonly [number, number])[]): number | null {
  if (pairs.length < FEWEST_TO_CORRELATE) return null;
  const [meanX, meanY] = [sumOf(pairs, ([x]) => x) / pairs.length, sumOf(pairs, ([, y]) => y) / pairs.length];
  const spread = Math.sqrt(sumOf(pairs, ([x]) => (x - meanX) ** 2) * sumOf(pairs, ([, y]) => (y - meanY) ** 2));
  return spread < 1e-9 ? null : Math.round((100 * sumOf(pairs, ([x, y]) => (x - meanX) * (y - meanY))) / spread) / 100;
}

function talliesOf(question: QuizQuestion, responses: Response[]): QuestionFigures['tallies'] {
  const tally = (
    text: string,
    percent: number,
    holds: (picks: number[]) => boolean,
  ): QuestionFigures['tallies'][number] => ({
    ...{ text: withPictures(text, question.pictures), isFormatted: true, percent },
    count: responses.filter(({ picks }) => holds(picks)).length,
  });
  if (isChoice(question))
    return question.answers.map(({ text, percent }, place) => tally(text, percent, (picks) => picks.includes(place)));
  if (question.kind === 'matching')
    return question.stems.map(({ text, answer }, place) => tally(text, 100, (picks) => picks[place] === answer));
  if (question.kind === 'essay') return [];
  const typed = new Map<string, { given: Response; count: number }>();
  for (const given of responses)
    typed.set(given.text.trim(), { given, count: (typed.get(given.text.trim())?.count ?? 0) + 1 });
  return [...typed]
    .sort(([, a], [, b]) => b.count - a.count)
    .slice(0, MOST_TYPED_SHOWN)
    .map(([text, { given, count }]) => ({
      text,
      isFormatted: false,
      count,
      percent: Math.round(100 * (score(question, given).share ?? 0)),
    }));
}

export function figuresOf(question: QuizQuestion, outcomes: readonly Outcome[]): QuestionFigures {
  const { id, name, kind, format } = question;
  const marked = outcomes.flatMap(({ share, rest }) => (share === null ? [] : [[share, rest] as const]));
  const responses = outcomes.map(({ given }) => given).filter((given) => !isBlank(given));
  return {
    ...{ id, name, kind, format, text: withPictures(question.text, question.pictures) },
    asked: outcomes.length,
    blank: outcomes.length - responses.length,
    facility: marked.length > 0 ? Math.round((100 * sumOf(marked, ([share]) => share)) / marked.length) : null,
    discrimination: correlation(marked),
    tallies: talliesOf(question, responses),
  };
}
