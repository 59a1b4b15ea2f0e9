import * as z from 'zod/mini';
import { counted, listed } from '../base/plural';
import type { StudyStatus } from '../people/student';
import { gpa, inHundredths, manyCredits } from './programme';

/** What it takes to move on. One that is left out is not asked. */
export const promotionRule = z.object({
  mostFailed: z.nullish(z.int().check(z.gte(0), z.lte(100))),
  leastCredits: z.nullish(manyCredits),
  leastGpa: z.nullish(gpa),
});
export type PromotionRule = z.output<typeof promotionRule>;

export interface Promotee {
  status: StudyStatus;
  active: boolean;
  /** Of subjects that have been failed and not passed since. */
  failedCodes: string[];
  creditsEarned: number;
  gpa: number | null;
}

const AWAY: Record<StudyStatus, string[]> = {
  studying: [],
  'on-leave': ['On leave.'],
  left: ['Has left.'],
  graduated: ['Has graduated.'],
};

/** Empty for someone who moves on. */
export function reasonsToHoldBack(student: Promotee, { mostFailed, leastCredits, leastGpa }: PromotionRule): string[] {
  const { failedCodes, creditsEarned } = student;
  const reasons = [...AWAY[student.status]];
  if (!student.active) reasons.push('The account is deactivated.');
  if (failedCodes.length > (mostFailed ?? Infinity)) reasons.push(`Has yet to pass ${listed(failedCodes)}.`);
  if (inHundredths(creditsEarned) < inHundredths(leastCredits ?? 0))
    reasons.push(`Has ${counted(creditsEarned, 'credit')}, and needs ${leastCredits}.`);
  if ((student.gpa ?? 0) < (leastGpa ?? 0))
    reasons.push(
      student.gpa === null ? 'Has no GPA to show yet.' : `Has a GPA of ${student.gpa}, and needs ${leastGpa}.`,
    );
  return reasons;
}
