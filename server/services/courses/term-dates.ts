import { daysBetween } from '#models/base/days';
import { invalid } from '#models/base/refusal';
import { describeDate } from '../engine/time';

export interface TermDates {
  termStart: string;
  termEnd: string;
}

/** Room for a preparatory or a make-up class. A date further from its term is a slip, most often of the year. */
const MOST_DAYS_OUTSIDE = 90;

/** Says so if the day is further outside the term than `allowed` days. */
export function outsideTerm({ termStart, termEnd }: TermDates, day: string, allowed = 0): string | undefined {
  if (daysBetween(day, termStart) <= allowed && daysBetween(termEnd, day) <= allowed) return undefined;
  return `${describeDate(day)} is outside the term, which runs from ${describeDate(termStart)} to ${describeDate(termEnd)}.`;
}

/** Refuses, at its field, each given day that cannot belong to the term. */
export function checkNearTerm(term: TermDates, days: Record<string, string | null | undefined>): void {
  for (const [field, day] of Object.entries(days)) {
    const problem = day && outsideTerm(term, day, MOST_DAYS_OUTSIDE);
    if (problem) throw invalid({ [field]: problem }, 'outside_term');
  }
}
