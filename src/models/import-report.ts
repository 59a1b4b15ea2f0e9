import * as z from 'zod/mini';

const problem = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  message: z.string(),
  /** The file inside a ZIP, or the worksheet when several were read. */
  file: z.optional(z.string()),
  /** The heading as the file spells it. */
  column: z.optional(z.string()),
});
export type Problem = z.output<typeof problem>;

/** The reply of every import, whether previewed or applied. */
export const importReport = z.object({
  applied: z.boolean(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** The first `MOST_PROBLEMS` of `problemCount`. A row with a problem is left out, and the others are imported. */
  problems: z.array(problem),
  problemCount: z.number(),
  notes: z.array(z.string()),
});
export type ImportReport = z.output<typeof importReport>;

export type Counts = Pick<ImportReport, 'created' | 'updated' | 'unchanged'>;

/** Spread into the input of every import. Without `apply`, nothing is stored. */
export const applying = { apply: z._default(z.boolean(), false) };

export const MOST_PROBLEMS = 1000;

export interface Findings {
  problems: Problem[];
  notes: string[];
}

export function reportOf(applied: boolean, counts: Counts, { problems, notes }: Findings): ImportReport {
  const files = [...new Set(problems.map(({ file }) => file))];
  const inOrder = problems.toSorted((a, b) => files.indexOf(a.file) - files.indexOf(b.file) || a.row - b.row);
  const { created, updated, unchanged } = counts;
  const listed = inOrder.slice(0, MOST_PROBLEMS);
  return { applied, created, updated, unchanged, problems: listed, problemCount: problems.length, notes };
}
