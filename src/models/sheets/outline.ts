import { invalid } from '../base/refusal';
import { type Cell, cellText, quoted } from './cells';
import { type Columns, type Header, HEADER_SEARCH_ROWS } from './columns';
import type { ColumnMatch, SheetOutline } from './matching';
import type { Grid } from './sheet';

const MOST_COLUMNS = 200;
const LONGEST_EXAMPLE = 40;
/** A title or a line of export details fills fewer of the columns than this. */
const LEAST_FILLED = 0.6;

export function withMatch<Key extends string>(columns: Columns<Key>, match: ColumnMatch): Columns<Key> {
  const unknown = Object.keys(match).find((key) => !Object.hasOwn(columns, key));
  if (unknown !== undefined) throw invalid({ columns: `This import has no field ${quoted(unknown)}.` });
  const matched = Object.entries(match).map(([key, source]) => [key, { ...columns[key as Key], source }]);
  return { ...columns, ...Object.fromEntries(matched) };
}

function filled(cells: readonly Cell[] = []): number {
  return cells.filter((cell) => cellText(cell)).length;
}

/** The row of headings, where few or none of them are known: the first that is about as wide as the table. */
export function likelyHeader({ rows }: Grid, columns: Columns, nearest?: Header): Header {
  const widths = rows.slice(0, HEADER_SEARCH_ROWS).map(filled);
  const least = LEAST_FILLED * Math.max(...widths);
  if (nearest && filled(rows[nearest.index]) >= least) return nearest;
  const missing = Object.keys(columns).filter((key) => columns[key]?.required && !columns[key].source?.value);
  return { index: widths.findIndex((width) => width >= least), positions: new Map(), missing };
}

function labelOf(key: string, label = key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

export function outlineOf({ rows }: Grid, { index, positions, missing }: Header, columns: Columns): SheetOutline {
  const headings = (rows[index] ?? []).slice(0, MOST_COLUMNS).map(cellText);
  const body = rows.slice(index + 1, index + HEADER_SEARCH_ROWS);
  return {
    columns: headings.flatMap((heading, position) => {
      if (!heading || headings.indexOf(heading) < position) return [];
      const example = body.map((cells) => cellText(cells[position])).find(Boolean) ?? '';
      return [{ heading, example: example.slice(0, LONGEST_EXAMPLE) }];
    }),
    fields: Object.entries(columns).map(([key, { label, type, words, source }]) => ({
      key,
      label: labelOf(key, label),
      missing: missing.includes(key),
      heading: headings[positions.get(key)?.[0] ?? -1],
      value: source?.value,
      choices: words && type !== 'decimal' ? Object.keys(words) : undefined,
    })),
  };
}
