import * as z from 'zod/mini';
import { id, paragraph, text } from '../base/fields';
import { sum } from '../base/sum';

/** Amounts by the id of their fee head. */
export type Heads = Record<string, number>;

/** Every college has these. They can be renamed, and only the first is offered for a line. */
export const BUILT_IN_HEADS = { general: '1', broughtForward: '2', lateFees: '3', repayments: '4' } as const;

export function isBuiltIn(headId: string): boolean {
  return Object.values<string>(BUILT_IN_HEADS).includes(headId);
}

export const feeHead = z.object({
  id,
  name: text(60),
  /** Its account in the college's own ledger, which the journal prints. */
  code: z.nullable(paragraph(30)),
});
export type FeeHead = z.output<typeof feeHead>;

export interface FeeLine {
  label: string;
  amount: number;
  headId?: string | null;
}

export function addHeads(heads: Heads, more: Heads, times = 1): Heads {
  const sums = { ...heads };
  for (const [head, amount] of Object.entries(more)) sums[head] = (sums[head] ?? 0) + times * amount;
  return Object.fromEntries(Object.entries(sums).filter(([, amount]) => amount !== 0));
}

/** Shares `amount` out in proportion, exactly. It is at most the heads' sum, so none gets more than it has. */
export function shareOf(heads: Heads, amount: number): Heads {
  const whole = BigInt(sum(Object.values(heads)));
  if (whole === 0n) return {};
  let [passed, given] = [0n, 0];
  const shares = Object.entries(heads).map(([head, weight]): [string, number] => {
    passed += BigInt(weight);
    const share = Number((passed * BigInt(amount)) / whole) - given;
    given += share;
    return [head, share];
  });
  return addHeads({}, Object.fromEntries(shares));
}

/** A charge with no head is general. A discount with none, or beyond its own head's charges, comes off them all. */
export function headsOf(lines: readonly FeeLine[]): Heads {
  const heads: Heads = {};
  let loose = 0;
  for (const { amount, headId } of lines.toSorted((a, b) => b.amount - a.amount)) {
    const head = headId ?? (amount > 0 ? BUILT_IN_HEADS.general : undefined);
    const own = head ? Math.max(amount, -(heads[head] ?? 0)) : 0;
    if (head) heads[head] = (heads[head] ?? 0) + own;
    loose += own - amount;
  }
  return addHeads(heads, loose > 0 ? shareOf(heads, loose) : {}, -1);
}

/** Rounded half up, in integers. A percentage has at most two decimals. */
export function percentOf(amount: number, percent: number): number {
  return Number((BigInt(amount) * BigInt(Math.round(percent * 100)) + 5000n) / 10_000n);
}

export const percentage = z.number().check(
  z.gt(0, 'Enter more than zero.'),
  z.lte(100),
  z.refine((value) => Math.round(value * 100) / 100 === value, 'Use at most 2 decimals.'),
);
