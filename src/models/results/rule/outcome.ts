import * as z from 'zod/mini';

export const OUTCOMES = ['withheld', 'absent', 'graded', 'withdrawn', 'incomplete', 'transfer'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const OUTCOME_LABELS: Record<Outcome, string> = {
  withheld: 'Withheld',
  absent: 'Absent',
  graded: 'Graded',
  withdrawn: 'Withdrawn',
  incomplete: 'Incomplete',
  transfer: 'Transfer credit',
};

/** As a transcript and the board's sheet print an outcome that has no percentage. */
export const OUTCOME_CODES: Record<Outcome, string> = {
  withheld: 'WH',
  absent: 'AB',
  graded: '',
  withdrawn: 'W',
  incomplete: 'I',
  transfer: 'TR',
};

const REASONS = ['no-form', 'form-rejected', 'excused', 'nothing-set', 'below-minimum', 'lifted', 'made-f'] as const;
export type Reason = (typeof REASONS)[number];

const REASON_SENTENCES: Record<Reason, string> = {
  'no-form': 'There was no accepted exam form for the final.',
  'form-rejected': 'The exam form for the final was rejected.',
  excused: 'Excused from the final.',
  'nothing-set': 'Nothing that counts was set, or all of it was excused.',
  'below-minimum': 'A component is below its minimum, which gives F.',
  lifted: 'Lifted to a pass by moderation.',
  'made-f': 'The course was not completed, and the exam office has made it F.',
};

const OUTCOME_SENTENCES: Partial<Record<Outcome, string>> = {
  withheld: 'The exam office can say why it is withheld.',
  absent: 'Absence from a final paper gives F.',
  withdrawn: 'Left the course before the final.',
};

export const verdict = z.object({
  outcome: z.enum(OUTCOMES),
  reason: z.nullable(z.enum(REASONS)),
  percent: z.nullable(z.number()),
  grade: z.nullable(z.string()),
  gradePoint: z.nullable(z.number()),
});
export type Verdict = z.output<typeof verdict>;

export function explanationOf({ outcome, reason }: Pick<Verdict, 'outcome' | 'reason'>): string | undefined {
  return reason ? REASON_SENTENCES[reason] : OUTCOME_SENTENCES[outcome];
}

/** "68.5% B", "Absent, F" or "Incomplete". */
export function describeVerdict({ outcome, percent, grade }: Verdict): string {
  if (outcome === 'graded') return `${percent}% ${grade}`;
  return grade ? `${OUTCOME_LABELS[outcome]}, ${grade}` : OUTCOME_LABELS[outcome];
}
