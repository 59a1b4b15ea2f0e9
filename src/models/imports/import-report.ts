import * as z from 'zod/mini';
import { paragraph } from '../base/fields';
import { type SheetOutline, sheetOutline } from '../sheets/matching';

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

const counts = { created: z.number(), updated: z.number(), unchanged: z.number() };

/** The reply of every import, whether previewed or applied. */
export const importReport = z.object({
  applied: z.boolean(),
  ...counts,
  /** The counts by kind of record, when a file holds several. */
  parts: z.optional(z.array(z.object({ name: z.string(), ...counts }))),
  /** What the first new rows create. */
  additions: z.optional(z.array(problem)),
  /** What the first updated rows overwrite. */
  changes: z.array(problem),
  /** The first `MOST_PROBLEMS` of `problemCount`. A row with a problem is left out, and the others are imported. */
  problems: z.array(problem),
  problemCount: z.number(),
  notes: z.array(z.string()),
  /** Which column was read as which field, where the import lets people choose. */
  outline: z.optional(sheetOutline),
});
export type ImportReport = z.output<typeof importReport>;

export type Counts = Pick<ImportReport, 'created' | 'updated' | 'unchanged'>;

/** Spread into the input of every import. Without `apply`, nothing is stored. `columns` is a `ColumnMatch` as JSON. */
export const applying = { apply: z._default(z.boolean(), false), columns: z._default(paragraph(8000), '') };

export const MOST_PROBLEMS = 1000;

const MOST_CHANGES = 200;

export interface Findings {
  problems: Problem[];
  additions?: Problem[];
  changes?: Problem[];
  notes: string[];
  outline?: SheetOutline;
}

export function reportOf(
  applied: boolean,
  { created, updated, unchanged }: Counts,
  ...found: Findings[]
): ImportReport {
  const problems = found.flatMap((each) => inReadingOrder(each.problems));
  return {
    applied,
    created,
    updated,
    unchanged,
    additions: found.flatMap((each) => each.additions ?? []).slice(0, MOST_PROBLEMS),
    changes: found.flatMap((each) => each.changes ?? []).slice(0, MOST_CHANGES),
    problems: problems.slice(0, MOST_PROBLEMS),
    problemCount: problems.length,
    notes: found.flatMap((each) => each.notes),
    outline: found.find((each) => each.outline)?.outline,
  };
}

function inReadingOrder(problems: Problem[]): Problem[] {
  const files = [...new Set(problems.map(({ file }) => file))];
  return problems.toSorted((a, b) => files.indexOf(a.file) - files.indexOf(b.file) || a.row - b.row);
}
