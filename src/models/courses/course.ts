import * as z from 'zod/mini';
import { date, id, text } from '../base/fields';

export const term = z.object({ id, name: text(80), start: date, end: date });
export type Term = z.output<typeof term>;

export const credits = z.number().check(z.gte(0), z.lte(120), z.multipleOf(0.01, 'Use at most two decimals.'));

export const course = z.object({
  id,
  code: text(40),
  title: text(),
  termId: id,
  termName: z.string(),
  termStart: date,
  termEnd: date,
  subjectId: id,
  subjectCode: text(40),
  /** Null for a course from OneRoster, until someone enters them. */
  credits: z.nullable(credits),
  /** With seats, students can register for it themselves. */
  seats: z.nullable(z.int().check(z.gte(0), z.lte(100_000))),
  archived: z.boolean(),
  facultyIds: z.array(id),
  faculty: z.array(z.object({ id, name: z.string() })),
  studentCount: z.number(),
});
export type Course = z.output<typeof course>;

/** Two codes are the same when they differ only in case or spaces. */
export function codeKey(code: string): string {
  return code.toUpperCase().replace(/\s/g, '');
}
