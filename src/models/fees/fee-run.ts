import * as z from 'zod/mini';
import { date, id, ids, text } from '../base/fields';
import { invoiceLines } from './invoice';
import { type AmountLine, positiveAmount, totalOf } from '../base/money';

export const MOST_INSTALMENTS = 12;
export const MOST_RUN_INVOICES = 100_000;
/** A newcomer gets this long to pay an instalment whose date has passed. */
export const NEWCOMER_DAYS = 14;

export const feePlan = z.object({
  name: text(80),
  /** Whom it bills: exactly one of these three. */
  cohortId: z.nullish(id),
  departmentId: z.nullish(id),
  everyone: z.optional(z.boolean()),
  items: invoiceLines,
  /** One for each instalment. */
  dueDates: z.array(date).check(
    z.minLength(1),
    z.maxLength(MOST_INSTALMENTS),
    z.refine(
      (dates) => dates.every((due, index) => due > (dates[index - 1] ?? '')),
      'Each instalment must be due after the one before.',
    ),
  ),
  /** For some of them, such as a scholarship. */
  discounts: z._default(
    z
      .array(
        z.object({
          label: text(120),
          amount: positiveAmount,
          studentIds: ids().check(z.minLength(1, 'Choose at least one student.')),
        }),
      )
      .check(z.maxLength(20)),
    [],
  ),
});
export type FeePlan = z.output<typeof feePlan>;

/** Parts that sum exactly. The earlier ones carry the odd units. */
function splitEvenly(total: number, parts: number): number[] {
  const odd = total % parts;
  return Array.from({ length: parts }, (_, index) => (total - odd) / parts + (index < odd ? 1 : 0));
}

export interface Instalment {
  instalment: number;
  title: string;
  items: AmountLine[];
  total: number;
  dueDate: string;
}

/** The plan's lines for one student, or for anyone without a discount. */
export function linesFor({ items, discounts }: FeePlan, studentId?: string): AmountLine[] {
  const own = discounts.filter(({ studentIds }) => studentId && studentIds.includes(studentId));
  return [...items, ...own.map(({ label, amount }) => ({ label, amount: -amount }))];
}

/** Each instalment shows the whole fee and takes off the rest, so a student sees what it is for and its lines add up. */
export function instalmentsOf(name: string, lines: AmountLine[], dueDates: readonly string[]): Instalment[] {
  const whole = totalOf(lines);
  const count = dueDates.length;
  const totals = splitEvenly(whole, count);
  return dueDates.map((dueDate, index) => {
    const total = totals[index] ?? 0;
    const rest = { label: `Billed in the other ${count > 2 ? 'instalments' : 'instalment'}`, amount: total - whole };
    return {
      instalment: index + 1,
      title: count > 1 ? `${name}, instalment ${index + 1} of ${count}` : name,
      items: total === whole ? lines : [...lines, rest],
      total,
      dueDate,
    };
  });
}
