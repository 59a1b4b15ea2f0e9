import * as z from 'zod/mini';
import { positiveAmount } from '../base/money';
import { percentage, percentOf } from './heads';

export const lateFeeRule = z.object({
  graceDays: z.int().check(z.gte(0), z.lte(365)),
  /** One of these two. The percentage is of what is left to pay, after credit. */
  amount: z.nullish(positiveAmount),
  percent: z.nullish(percentage),
  cap: z.nullish(positiveAmount),
});
export type LateFeeRule = z.output<typeof lateFeeRule>;

export function lateFeeOn(outstanding: number, { amount, percent, cap }: LateFeeRule): number {
  return Math.min(amount ?? percentOf(outstanding, percent ?? 0), cap ?? Infinity);
}
