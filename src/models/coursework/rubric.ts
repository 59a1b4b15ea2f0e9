import * as z from 'zod/mini';
import { paragraph, text } from '../base/fields';
import { sumOf } from '../base/sum';
import { hundredths } from '../results/mark';

export const courseworkMarks = z
  .number()
  .check(z.gte(0), z.lte(10_000), z.multipleOf(0.01, 'Use at most two decimals.'));

/** `guide` says what earns the marks. */
export const criterion = z.object({
  name: text(120),
  outOf: courseworkMarks.check(z.gt(0)),
  guide: z._default(paragraph(1000), ''),
});
export type Criterion = z.output<typeof criterion>;

export const MOST_CRITERIA = 20;

export const scoredCriterion = z.object({ name: z.string(), outOf: z.number(), marks: z.number() });
export type ScoredCriterion = z.output<typeof scoredCriterion>;

export function totalOf(marks: readonly number[]): number {
  return sumOf(marks, hundredths) / 100;
}

export function rubricProblem(rubric: readonly Pick<Criterion, 'outOf'>[], maxMarks: number): string | undefined {
  const total = totalOf(rubric.map(({ outOf }) => outOf));
  if (rubric.length === 0 || total === maxMarks) return undefined;
  return `The criteria add up to ${total}, but the assignment is out of ${maxMarks}.`;
}

/** Why these marks, one for each criterion, do not make that total. */
export function scoresProblem(
  rubric: readonly Criterion[],
  scores: readonly number[],
  marks: number,
): string | undefined {
  if (scores.length !== rubric.length) return 'The rubric has changed. Open the work and grade it again.';
  const over = rubric.find(({ outOf }, index) => (scores[index] ?? 0) > outOf);
  if (over) return `Give at most ${over.outOf} for ${over.name}.`;
  return totalOf(scores) === marks ? undefined : `The criteria add up to ${totalOf(scores)}, not ${marks}.`;
}

/** The same share of a new maximum, half up to two decimals. */
export function rescaled(marks: number, from: number, to: number): number {
  return Math.floor((2 * hundredths(marks) * hundredths(to) + hundredths(from)) / (2 * hundredths(from))) / 100;
}
