import type * as z from 'zod/mini';
import { type Cell, cellText, foldWord } from './cells';
import type { Source } from './matching';

/** One column that an import understands. Whatever its type, a cell comes out as text, and a blank one as ''. */
export interface Column {
  /**
   * `text` unless given. `code` is text that a spreadsheet may have damaged by taking it for a number, such as a student
   * number. `date` gives `YYYY-MM-DD`, `time` gives `HH:mm`, and `decimal` gives exact text such as `-1234.5`.
   */
  type?: 'text' | 'code' | 'date' | 'time' | 'decimal' | 'choice';
  /** Other headings for it, best first. Case, spaces, accents and punctuation never matter. */
  synonyms?: readonly string[];
  /** What messages call it, if not its key. */
  label?: string;
  /** `true` needs the heading and a value in every row; `heading` allows blank cells. */
  required?: true | 'heading';
  /** Not required in a file that has this other column. */
  unless?: string;
  /** The most decimal places of a `decimal`: 2 unless given. */
  places?: number;
  /** For a `decimal` of money: a cell that names another currency is unreadable. */
  currency?: string;
  /** Each value with its other spellings: all that a `choice` takes, or words that another type takes as well. */
  words?: Readonly<Record<string, readonly string[]>>;
  /** A field rule for cells that are not blank, such as `email`. */
  rule?: z.ZodMiniType<string>;
  /** What a person chose for it, in place of its usual headings. */
  source?: Source;
}

export type Columns<Key extends string = string> = Readonly<Record<Key, Column>>;

export interface Header {
  /** Index of the row that holds the headings. */
  index: number;
  /** For each key, the positions of its best heading: more than one if the heading is repeated. */
  positions: Map<string, number[]>;
  /** Required keys that have no heading. */
  missing: string[];
}

/** How far down a title, a logo or export details may push the headings. */
export const HEADER_SEARCH_ROWS = 50;

const LONGEST_HEADING = 200;
/** Keeps a heading that a person chose, which is matched exactly, apart from the folded ones. */
const CHOSEN = '=';

function headingsOf(columns: Columns): Map<string, { key: string; rank: number }> {
  const spellings = Object.entries(columns).flatMap(([key, { synonyms = [], source }]) => {
    if (!source) return [key, ...synonyms].map((name, rank) => [foldWord(name), { key, rank }] as const);
    return source.heading ? [[CHOSEN + source.heading, { key, rank: -1 }] as const] : [];
  });
  return new Map(spellings.sort(([, a], [, b]) => b.rank - a.rank));
}

/** The row that reads most like the headings, or undefined if none names any column. */
export function findHeader(rows: readonly (readonly Cell[])[], columns: Columns): Header | undefined {
  const headings = headingsOf(columns);
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index): Header => {
    const positions = new Map<string, number[]>();
    const ranks = new Map<string, number>();
    cells.forEach((cell, position) => {
      const heading = String(cell);
      if (!heading || heading.length > LONGEST_HEADING) return;
      // "Marks (out of 50)" is the marks column.
      const match =
        headings.get(CHOSEN + cellText(cell)) ??
        headings.get(foldWord(heading)) ??
        headings.get(foldWord(heading.normalize('NFKC').replace(/[([].*/s, '')));
      if (!match) return;
      const best = ranks.get(match.key) ?? Infinity;
      if (match.rank === best) positions.get(match.key)?.push(position);
      if (match.rank >= best) return;
      ranks.set(match.key, match.rank);
      positions.set(match.key, [position]);
    });
    const has = (key: string): boolean => positions.has(key) || Boolean(columns[key]?.source?.value);
    const missing = Object.entries(columns)
      .filter(([key, { required, unless = key }]) => required && !has(key) && !has(unless))
      .map(([key]) => key);
    return { index, positions, missing };
  });
  return candidates.filter(({ positions }) => positions.size > 0).sort(byFit)[0];
}

/** Sorts the header that fits best to the front. */
export function byFit(a: Header, b: Header): number {
  return a.missing.length - b.missing.length || b.positions.size - a.positions.size;
}

/** 0 is A, and 26 is AA. */
export function columnLetters(position: number): string {
  const letter = String.fromCharCode(65 + (position % 26));
  return position < 26 ? letter : columnLetters(Math.floor(position / 26) - 1) + letter;
}
