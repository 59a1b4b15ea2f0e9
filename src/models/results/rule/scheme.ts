import * as z from 'zod/mini';
import { text } from '../../base/fields';
import type { MarkCode } from '../mark';
import { percentage, scale } from '../scale';

export const SOURCES = ['coursework', 'interim', 'final'] as const;
export type Source = (typeof SOURCES)[number];

export const SOURCE_LABELS: Record<Source, string> = {
  coursework: 'Assignments and quizzes',
  interim: 'Interim papers',
  final: 'Final papers',
};

export const component = z.object({
  name: text(60),
  weight: percentage,
  source: z.enum(SOURCES),
  dropLowest: z._default(z.int().check(z.gte(0), z.lte(100)), 0),
  /** A percentage. Missing it gives F. */
  minimum: z._default(z.nullable(percentage), null),
});
export type Component = z.output<typeof component>;

/** An assignment, a quiz or a paper. */
const piece = z.object({
  /** `a12` for an assignment or a quiz, `p7` for a paper. */
  key: z.string(),
  title: z.string(),
  source: z.enum(SOURCES),
  /** An index into the components. Null if it counts in none, or only stands in for other pieces. */
  component: z.nullable(z.number()),
  maxMarks: z.number(),
  /** Its share within its component. */
  weight: z.number(),
  /** For a resit paper: the keys of the pieces whose place it takes, and which of the course's resits it is in. */
  resit: z.optional(z.object({ replaces: z.array(z.string()), round: z.number() })),
});
export type Piece = z.output<typeof piece>;

/** All that turns marks into a result. Publication stores it, so this shape is part of the stored format. */
export const scheme = z.object({
  components: z.array(component),
  pieces: z.array(piece),
  scale,
  /** Moderation: a total this many percentage points or fewer short of a pass is lifted to it. */
  liftWithin: z.number(),
});
export type Scheme = z.output<typeof scheme>;

/**
 * Where one student stands in one piece:
 * - a mark or its code;
 * - `open`: a mark is awaited;
 * - `due`: not handed in, with time left or nobody graded yet;
 * - `missing`: never handed in, or an interim paper that they were not entered for, which is 0;
 * - `unentered`: a final paper for which they had no accepted form;
 * - null: it was not set for them.
 */
export type Entry = number | MarkCode | 'open' | 'due' | 'missing' | 'unentered' | null;

/** One for each piece, in their order. A union would be validated item by item as a reply is written. */
export const entries = z.array(z.custom<Entry>());

export const paperKey = (id: string): string => `p${id}`;
export const workKey = (id: string): string => `a${id}`;
export const idOfPiece = ({ key }: Pick<Piece, 'key'>): string => key.slice(1);

export function isAwaited(entry: Entry | undefined): boolean {
  return entry === 'open' || entry === 'due';
}
