import * as z from 'zod/mini';
import { id, month } from '../base/fields';

export const FIGURES = ['billed', 'collected', 'refunded', 'outstanding'] as const;
export type CollectionFigure = (typeof FIGURES)[number];
export type Figures = Record<CollectionFigure, number>;

export const FIGURE_LABELS: Record<CollectionFigure, string> = {
  billed: 'Billed',
  collected: 'Collected',
  refunded: 'Refunded',
  outstanding: 'Outstanding',
};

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

const figures = z.object({ billed: z.number(), collected: z.number(), refunded: z.number(), outstanding: z.number() });

export const collectionReport = z.object({
  currency: z.string(),
  totals: figures,
  months: z.array(z.extend(figures, { month })),
  cohorts: z.array(z.extend(figures, { cohortId: z.string(), name: z.string() })),
  ageing: z.array(z.object({ age: z.enum(AGES), amount: z.number(), count: z.number() })),
});
export type CollectionReport = z.output<typeof collectionReport>;

export function sumFigures(rows: readonly Partial<Figures>[]): Figures {
  const sums = { billed: 0, collected: 0, refunded: 0, outstanding: 0 };
  for (const row of rows) for (const figure of FIGURES) sums[figure] += row[figure] ?? 0;
  return sums;
}
