import * as z from 'zod/mini';
import { id, month } from '../../base/fields';
import type { Entry, EntryKind } from '../entry';

export const FIGURES = ['billed', 'credited', 'collected', 'refunded', 'reversed', 'outstanding'] as const;
/** Those that invoices lie behind. The others are money, which the day book lists. */
export const INVOICE_FIGURES = ['billed', 'credited', 'outstanding'] as const;
export type CollectionFigure = (typeof FIGURES)[number];
export type Figures = Record<CollectionFigure, number>;

export const FIGURE_LABELS: Record<CollectionFigure, string> = {
  billed: 'Billed',
  credited: 'Credit notes',
  collected: 'Collected',
  refunded: 'Refunded',
  reversed: 'Reversed',
  outstanding: 'Outstanding',
};

/** An entry that undoes another counts against the same figure, in its own month. */
const FIGURE_OF: Record<EntryKind, [CollectionFigure, sign: number]> = {
  charge: ['billed', 1],
  void: ['billed', 1],
  'credit-note': ['credited', -1],
  'credit-note-undone': ['credited', -1],
  payment: ['collected', -1],
  settlement: ['collected', -1],
  refund: ['refunded', 1],
  'refund-undone': ['refunded', 1],
  reversal: ['reversed', 1],
  'reversal-undone': ['reversed', 1],
};

/** Credit brought forward was never collected here, so it counts against what was billed. */
export function figuresOf({ kind, method, amount }: Pick<Entry, 'kind' | 'method' | 'amount'>): Partial<Figures> {
  const [figure, sign] = method === 'opening' ? FIGURE_OF.charge : FIGURE_OF[kind];
  return { [figure]: sign * amount };
}

export const AGES = ['not-due', '1-30', '31-60', '61-90', 'over-90'] as const;
export type Age = (typeof AGES)[number];

/** Days past the due date, both ends included. */
export const AGE_BANDS: Record<Age, { label: string; least?: number; most?: number }> = {
  'not-due': { label: 'Not yet due', most: 0 },
  '1-30': { label: '1 to 30 days overdue', least: 1, most: 30 },
  '31-60': { label: '31 to 60 days overdue', least: 31, most: 60 },
  '61-90': { label: '61 to 90 days overdue', least: 61, most: 90 },
  'over-90': { label: 'Over 90 days overdue', least: 91 },
};

export function ageOf(daysOverdue: number): Age {
  return AGES.find((age) => daysOverdue <= (AGE_BANDS[age].most ?? Infinity)) ?? 'over-90';
}

/** Stands for the students who were in no cohort. */
export const NO_COHORT = 'none';

/** Shared by the report and the invoice list, so that a figure leads to exactly the invoices behind it. */
export const collectionScope = z.object({
  from: z.optional(month),
  to: z.optional(month),
  cohortId: z.optional(z.union([id, z.literal(NO_COHORT)], 'Choose one from the list.')),
});
export type CollectionScope = z.output<typeof collectionScope>;

const figures = z.object({
  billed: z.number(),
  credited: z.number(),
  collected: z.number(),
  refunded: z.number(),
  reversed: z.number(),
  outstanding: z.number(),
});

export const collectionReport = z.object({
  currency: z.string(),
  totals: figures,
  months: z.array(z.extend(figures, { month })),
  cohorts: z.array(z.extend(figures, { cohortId: z.string(), name: z.string() })),
  ageing: z.array(z.object({ age: z.enum(AGES), amount: z.number(), count: z.number() })),
});
export type CollectionReport = z.output<typeof collectionReport>;

export function sumFigures(rows: readonly Partial<Figures>[]): Figures {
  const sums = { billed: 0, credited: 0, collected: 0, refunded: 0, reversed: 0, outstanding: 0 };
  for (const row of rows) for (const figure of FIGURES) sums[figure] += row[figure] ?? 0;
  return sums;
}
