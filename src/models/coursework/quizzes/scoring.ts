import * as z from 'zod/mini';
import { sumOf } from '../../base/sum';
import { readQuantity } from './quantity';
import { MOST_ANSWERS, type Answer, type Question } from './question';

export const LONGEST_ESSAY = 50_000;
export const LONGEST_LINE = 500;

/** What a student gave. */
export const response = z.object({
  /** The places of the chosen answers. For matching there is one for each stem, and -1 where none is chosen. */
  picks: z._default(z.array(z.int().check(z.gte(-1), z.lt(MOST_ANSWERS))).check(z.maxLength(MOST_ANSWERS)), () => []),
  text: z._default(z.string().check(z.maxLength(LONGEST_ESSAY)), ''),
  /** The student's device writes 1,5 for one and a half. */
  decimalComma: z.optional(z.boolean()),
});
export type Response = z.output<typeof response>;

export const BLANK: Response = { picks: [], text: '' };

export function isBlank({ picks, text }: Response): boolean {
  return text.trim() === '' && picks.every((pick) => pick < 0);
}

export interface Score {
  /** Of the question's marks, from -1 to 1. Null for an essay, which a person marks. */
  share: number | null;
  /** The answers that it was scored by. */
  matched: Answer[];
}

const NOTHING: Score = { share: 0, matched: [] };

function scoreOf(answer: Answer | undefined): Score {
  return answer ? { share: answer.percent / 100, matched: [answer] } : NOTHING;
}

/** `*` is any run of characters and `\*` an asterisk. No regular expression is built, as many stars would stall one. */
function fits(pattern: string, text: string): boolean {
  const [first = '', ...rest] = pattern.split(/(?<!\\)\*/).map((piece) => piece.replaceAll('\\*', '*'));
  const last = rest.pop();
  if (last === undefined) return text === first;
  let from = text.startsWith(first) ? first.length : Infinity;
  for (const piece of rest) {
    const at = text.indexOf(piece, from);
    from = at < from ? Infinity : at + piece.length;
  }
  return text.length - last.length >= from && text.endsWith(last);
}

function scoreShort({ answers, caseSensitive }: Question, { text }: Response): Score {
  const comparable = (words: string): string => (caseSensitive ? words : words.toLowerCase()).trim().normalize('NFC');
  return scoreOf(answers.find((answer) => fits(comparable(answer.text), comparable(text))));
}

const EPSILON = 1e-14;

function isWithin({ text, tolerance }: Answer, value: number): boolean {
  if (text === '*') return true;
  const right = readQuantity(text)?.value ?? NaN;
  const slack = tolerance + EPSILON * Math.max(tolerance, Math.abs(right), EPSILON);
  return value >= right - slack && value <= right + slack;
}

function scoreNumerical({ answers, units, unitPenalty, unitPenaltyOf }: Question, given: Response): Score {
  const quantity = readQuantity(given.text, given.decimalComma);
  if (!quantity) return NOTHING;
  const unit = units.find(({ name }) => name.replace(/\s/g, '') === quantity.unit);
  const converted = quantity.value / (unit?.multiplier ?? 1);
  const answer = answers.find((each) => isWithin(each, converted) || isWithin(each, quantity.value));
  if (!answer || units.length === 0 || unitPenalty === 0 || (unit && isWithin(answer, converted)))
    return scoreOf(answer);
  const cost = unitPenaltyOf === 'answer' ? (unitPenalty * answer.percent) / 100 : unitPenalty;
  return { share: Math.max(0, answer.percent - cost) / 100, matched: [answer] };
}

/** By Moodle's rules, so that an imported bank scores as it did there. Picks are places in the question as written. */
export function score(question: Question, given: Response): Score {
  if (isBlank(given)) return NOTHING;
  const { answers, stems } = question;
  switch (question.kind) {
    case 'single':
    case 'truefalse':
      return scoreOf(answers[given.picks[0] ?? -1]);
    case 'multiple': {
      const matched = answers.filter((_, place) => given.picks.includes(place));
      return { share: Math.min(1, Math.max(0, sumOf(matched, ({ percent }) => percent) / 100)), matched };
    }
    case 'short':
      return scoreShort(question, given);
    case 'numerical':
      return scoreNumerical(question, given);
    case 'matching':
      return {
        share: stems.filter(({ answer }, place) => given.picks[place] === answer).length / stems.length,
        matched: [],
      };
    case 'essay':
      return { share: null, matched: [] };
  }
}

/** Half up, to two decimals. Cutting to 12 digits first keeps 1.005 from rounding down. */
export function roundedMarks(marks: number): number {
  return Math.round(Number((marks * 100).toPrecision(12))) / 100 || 0;
}

/** Never below 0, and null while an essay waits to be marked. */
export function totalMarks(scores: readonly { share: number | null; outOf: number }[]): number | null {
  if (scores.some(({ share, outOf }) => share === null && outOf > 0)) return null;
  return Math.max(0, roundedMarks(sumOf(scores, ({ share, outOf }) => (share ?? 0) * outOf)));
}
