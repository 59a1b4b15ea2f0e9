import * as z from 'zod/mini';
import { date, id, ids, text } from '../base/fields';
import { invoiceLines } from './invoice';
import { addDays } from '../base/days';
import { positiveAmount, totalOf } from '../base/money';
import { type FeeLine, type Heads, headsOf } from './heads';

export const MOST_INSTALMENTS = 12;
export const MOST_RUN_INVOICES = 100_000;
/** A newcomer gets this long to pay an instalment whose date has passed. */
const NEWCOMER_DAYS = 14;

export const feePlan = z.object({
  name: text(80),
  /** By default, the term of the first due date. */
  termId: z.nullish(id),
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

export interface Instalment {
  instalment: number;
  title: string;
  items: FeeLine[];
  heads: Heads;
  total: number;
  dueDate: string;
}

/** The plan's lines for one student, or for anyone without a discount. */
export function linesFor({ items, discounts }: FeePlan, studentId?: string): FeeLine[] {
  const own = discounts.filter(({ studentIds }) => studentId && studentIds.includes(studentId));
  return [...items, ...own.map(({ label, amount }) => ({ label, amount: -amount }))];
}

/** Nothing is overdue from the start, and no instalment falls due before an earlier one. */
export function dueDatesOn(today: string, planned: readonly string[]): string[] {
  let latest = today;
  return planned.map((due) => {
    const own = due < today ? addDays(today, NEWCOMER_DAYS) : due;
    return (latest = own > latest ? own : latest);
  });
}

/** Each instalment has its share of every line. The odd units are dealt in turn, so the earlier totals carry them. */
export function instalmentsOf(name: string, lines: readonly FeeLine[], dueDates: readonly string[]): Instalment[] {
  const count = dueDates.length;
  let dealt = 0;
  const shares = lines.map((line) => {
    const each = Math.floor(line.amount / count);
    const [first, odd] = [dealt % count, line.amount - each * count];
    dealt += odd;
    return (index: number): FeeLine => ({ ...line, amount: each + Number((index - first + count) % count < odd) });
  });
  return dueDates.map((dueDate, index) => {
    const items = shares.map((shareAt) => shareAt(index));
    const title = count > 1 ? `${name}, instalment ${index + 1} of ${count}` : name;
    return { instalment: index + 1, title, items, heads: headsOf(items), total: totalOf(items), dueDate };
  });
}
