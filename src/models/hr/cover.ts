import * as z from 'zod/mini';
import { id } from '../base/fields';
import { overlaps, type Interval } from '../base/intervals';

/** A leave's classes are arranged this many at a time, the soonest first. */
export const MOST_COVERED = 300;

/** What becomes of one class. With neither a substitute nor `cancel`, it is left as it was. */
export const coverChoice = z
  .object({ sessionId: id, substituteId: z._default(z.nullable(id), null), cancel: z._default(z.boolean(), false) })
  .check(
    z.refine(
      ({ substituteId, cancel }) => !(substituteId && cancel),
      'Give a class a substitute or cancel it, not both.',
    ),
  );
export type CoverChoice = z.output<typeof coverChoice>;

/** How close a colleague is to a class, the closest first. */
export const TIES = ['course', 'subject', 'department', 'none'] as const;
export type Tie = (typeof TIES)[number];

export interface Standby {
  tie: Tie;
  /** Classes that they have covered lately, or are to. */
  covered: number;
  busy: readonly Interval[];
}

/** Those who are free then: the closest first, and of those whoever has covered least. */
export function bestSubstitutes<Colleague extends Standby>(
  time: Interval,
  colleagues: readonly Colleague[],
): Colleague[] {
  return colleagues
    .filter(({ busy }) => !busy.some((other) => overlaps(other, time)))
    .sort((a, b) => TIES.indexOf(a.tie) - TIES.indexOf(b.tie) || a.covered - b.covered);
}
