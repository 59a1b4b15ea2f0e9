import * as z from 'zod/mini';
import { MINUTE_MS } from '../../base/days';
import { instant } from '../../base/fields';
import { sum, sumOf } from '../../base/sum';
import { roundedMarks } from './scoring';

/** How many questions one attempt asks, and how many a quiz may draw them from. */
export const MOST_ASKED = 200;
export const MOST_HELD = 1000;
export const MOST_ATTEMPTS = 50;
export const MOST_MINUTES = 1440;

export const COUNTING_LABELS = {
  highest: 'The highest',
  latest: 'The latest',
  first: 'The first',
  average: 'The average',
};
export const SHOWING_LABELS = {
  close: 'Once it has closed for everyone',
  finish: 'After each attempt',
  never: 'Never',
};

/** What a quiz has beyond an assignment, whose `dueAt` closes it. */
export const quizSettings = z.object({
  opensAt: z._default(z.nullable(instant), null),
  minutes: z._default(z.nullable(z.int().check(z.gte(1), z.lte(MOST_MINUTES))), null),
  attempts: z._default(z.int().check(z.gte(1), z.lte(MOST_ATTEMPTS)), 1),
  counts: z._default(z.enum(['highest', 'latest', 'first', 'average']), 'highest'),
  showAnswers: z._default(z.enum(['close', 'finish', 'never']), 'close'),
  shuffleQuestions: z._default(z.boolean(), false),
  shuffleChoices: z._default(z.boolean(), true),
});
export type QuizSettings = z.output<typeof quizSettings>;

/** A part asks `draw` of its questions, each for `marks`. A fixed question is a part of one. */
export function marksOfParts(parts: readonly { draw: number; marks: number }[]): number {
  return roundedMarks(sumOf(parts, ({ draw, marks }) => draw * marks));
}

export function minutesAfter(from: string, minutes: number): string {
  return new Date(Date.parse(from) + minutes * MINUTE_MS).toISOString();
}

export interface Timing {
  startedAt: string;
  minutes: number | null;
  /** The student's own. */
  dueAt: string;
  extraMinutes: number;
}

/** Extra time also runs past the close, or a window as long as the limit would take it away. */
export function endOf({ startedAt, minutes, dueAt, extraMinutes }: Timing): string {
  const limit = minutes === null ? dueAt : minutesAfter(startedAt, minutes);
  return minutesAfter(limit < dueAt ? limit : dueAt, extraMinutes);
}

/** From the marks of a student's finished attempts, in order. Null while one that matters is not fully marked. */
export function countedMarks(counts: QuizSettings['counts'], attempts: readonly (number | null)[]): number | null {
  if (counts === 'first' || counts === 'latest') return attempts.at(counts === 'first' ? 0 : -1) ?? null;
  const marks = attempts.filter((each) => each !== null);
  if (marks.length === 0 || marks.length < attempts.length) return null;
  return counts === 'highest' ? Math.max(...marks) : roundedMarks(sum(marks) / marks.length);
}

/** For a finished attempt. `lastEnd` is when the last student's time can run out. Answers would give held marks away. */
export function showsAnswers(
  { showAnswers, gradesHeld }: Pick<QuizSettings, 'showAnswers'> & { gradesHeld: boolean },
  lastEnd: string,
  now: string,
): boolean {
  return !gradesHeld && (showAnswers === 'finish' || (showAnswers === 'close' && now > lastEnd));
}
