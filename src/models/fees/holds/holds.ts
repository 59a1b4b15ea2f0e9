import * as z from 'zod/mini';
import type { Duty } from '../../access/duties';
import { date, id } from '../../base/fields';
import { amount } from '../../base/money';

export const HOLD_TARGETS = ['exam-form', 'hall-ticket', 'registration', 'transcript'] as const;
export type HoldTarget = (typeof HOLD_TARGETS)[number];
export const TARGET_LABELS: Record<HoldTarget, string> = {
  'exam-form': 'Exam form',
  'hall-ticket': 'Hall ticket',
  registration: 'Course registration',
  transcript: 'Transcript',
};

export const HOLD_CAUSES = ['dues', 'attendance'] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];
export const CAUSE_LABELS: Record<HoldCause, string> = { dues: 'Overdue fees', attendance: 'Low attendance' };

/** Who turns each cause on, and grants exceptions to it. */
export const CAUSE_KEEPERS: Record<HoldCause, readonly Duty[]> = { dues: ['fees'], attendance: ['records', 'exams'] };

export const holdTargets = z.array(z.enum(HOLD_TARGETS)).check(z.overwrite((list) => [...new Set(list)]));

export const holdRules = z.object({
  /** What each cause holds. */
  dues: holdTargets,
  attendance: holdTargets,
  /** Overdue fees up to this much hold nothing. */
  tolerated: amount,
});
export type HoldRules = z.output<typeof holdRules>;
export const NO_HOLDS: HoldRules = { dues: [], attendance: [], tolerated: 0 };

export const hold = z.object({
  on: z.enum(HOLD_TARGETS),
  cause: z.enum(HOLD_CAUSES),
  /** Why, and how to lift it. It names an amount only to those who may see the account. */
  message: z.string(),
});
export type Hold = z.output<typeof hold>;

export const holdException = z.object({
  id,
  studentId: id,
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  cause: z.enum(HOLD_CAUSES),
  /** Null for everything that the cause holds. */
  target: z.nullable(z.enum(HOLD_TARGETS)),
  until: date,
  reason: z.nullable(z.string()),
  grantorName: z.string(),
});
export type HoldException = z.output<typeof holdException>;

export function liftedBy({ cause, target }: Pick<HoldException, 'cause' | 'target'>): string {
  return `${CAUSE_LABELS[cause]}: ${target ? TARGET_LABELS[target] : 'Everything'}`;
}
