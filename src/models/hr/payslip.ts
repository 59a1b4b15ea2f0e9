import * as z from 'zod/mini';
import { id, instant, month, text } from '../base/fields';
import { amount, type AmountLine, MOST_AMOUNT, sumAmounts, totalOf } from '../base/money';
import type { FieldErrors } from '../base/refusal';
import { foldWord } from '../sheets/cells';

const MOST_PAY_LINES = 40;
const LONGEST_PAY_LABEL = 80;

/** A line that is `oneOff` is not carried into another month. */
const line = z.object({ label: text(LONGEST_PAY_LABEL), amount, oneOff: z.optional(z.boolean()) });
export type PayLine = z.output<typeof line>;

const lines = z.array(line).check(z.maxLength(MOST_PAY_LINES));

/** Each side is given as a total, as named lines, or as both if they agree. */
export const givenPay = z.object({
  gross: z.optional(amount),
  deductions: z.optional(amount),
  earningLines: z._default(lines, []),
  deductionLines: z._default(lines, []),
});
export type GivenPay = z.output<typeof givenPay>;

export const payTotals = z.object({ gross: z.number(), deductions: z.number(), net: z.number() });
export type PayTotals = z.output<typeof payTotals>;

export interface Pay extends PayTotals {
  earningLines: PayLine[];
  deductionLines: PayLine[];
}

export const payslip = z.extend(payTotals, {
  id,
  userId: id,
  userName: z.string(),
  email: z.string(),
  departmentName: z.nullable(z.string()),
  month,
  currency: z.string(),
  earningLines: lines,
  deductionLines: lines,
  releasedAt: z.nullable(instant),
  /** How often it was corrected after release. */
  revision: z.number(),
  revisionReason: z.string(),
  fileUrl: z.string(),
});
export type Payslip = z.output<typeof payslip>;

export const SIDES = [
  { total: 'gross', lines: 'earningLines', noun: 'earning', plain: 'Gross pay' },
  { total: 'deductions', lines: 'deductionLines', noun: 'deduction', plain: 'Deductions' },
] as const;
export type Side = (typeof SIDES)[number];

/** Lines with the same key are one column of a sheet. */
export function lineKey(label: string): string {
  return foldWord(label) || label;
}

/** A total without lines gets one line, so that the lines of every payslip sum to its totals. */
export function payOf(given: GivenPay): Pay {
  const [earningLines = [], deductionLines = []] = SIDES.map((side) => {
    const total = given[side.total];
    return given[side.lines].length === 0 && total ? [{ label: side.plain, amount: total }] : given[side.lines];
  });
  const [gross, deductions] = [totalOf(earningLines), totalOf(deductionLines)];
  return { earningLines, deductionLines, gross, deductions, net: gross - deductions };
}

/** The same pay without its one-off lines. Its net can be below zero. */
export function recurringPay({ earningLines, deductionLines }: Pay): Pay {
  const recurring = (all: PayLine[]): PayLine[] => all.filter(({ oneOff }) => !oneOff);
  return payOf({ earningLines: recurring(earningLines), deductionLines: recurring(deductionLines) });
}

export function payErrors(given: GivenPay): FieldErrors | undefined {
  if (given.gross === undefined && given.earningLines.length === 0)
    return { gross: 'Give the gross pay, or at least one earning.' };
  const pay = payOf(given);
  for (const { total, lines: field, noun } of SIDES) {
    if (new Set(given[field].map(({ label }) => lineKey(label))).size < given[field].length)
      return { [field]: `Give each ${noun} a name of its own.` };
    if (pay[total] > MOST_AMOUNT) return { [field]: 'That total is too large.' };
    if ((given[total] ?? pay[total]) !== pay[total])
      return { [total]: `The ${noun} lines do not add up to the ${total}.` };
  }
  if (pay.net >= 0) return undefined;
  const field = given.deductionLines.length > 0 ? 'deductionLines' : 'deductions';
  return { [field]: 'Deductions are more than the gross pay. Net pay cannot be below zero.' };
}

/** Whether two payslips say the same, whatever the order of their lines. A line of zero says nothing. */
export function isSamePay(one: Pay, other: Pay): boolean {
  const wording = (given: AmountLine[]): string =>
    given
      .flatMap((line) => (line.amount ? [`${lineKey(line.label)} ${line.amount}`] : []))
      .sort()
      .join('\n');
  return SIDES.every((side) => wording(one[side.lines]) === wording(other[side.lines]));
}

export function sumPay(slips: readonly PayTotals[]): PayTotals {
  const gross = sumAmounts(slips.map((slip) => slip.gross));
  const deductions = sumAmounts(slips.map((slip) => slip.deductions));
  return { gross, deductions, net: gross - deductions };
}
