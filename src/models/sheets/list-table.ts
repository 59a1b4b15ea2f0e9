import { fold } from '../base/search';

type Value = string | number | boolean | null | undefined;

export interface ListColumn<Item = never> {
  /** A screen's column with the same heading sorts by it. */
  heading: string;
  /** Money is in minor units. Anything else is written as it is. */
  kind?: 'money' | 'date' | 'instant';
  /** Words for the codes that it holds. */
  labels?: Readonly<Record<string, string>>;
  /** By default, the item's field with the column's name. */
  value?(item: Item): Value;
}

export type ListColumns<Item = never> = Record<string, ListColumn<Item>>;

export interface ListTable {
  /** Of the exported file. */
  name: string;
  columns: ListColumns;
  /** Columns that only the reply knows, such as the college's own fields. */
  moreColumns?(reply: never): ListColumns;
}

/** Sorting and exporting hold every row in memory. */
export const MOST_TABLE_ROWS = 200_000;

export function valueIn(item: object, field: string, { value, labels }: ListColumn): Value {
  const held = value ? value(item as never) : (item as Record<string, Value>)[field];
  return labels?.[String(held)] ?? held;
}

/** Text sorts without regard to case or accents, and with its numbers by size: B2 before B10. */
function sortKey(value: Value, { kind }: ListColumn): Value {
  if (typeof value !== 'string') return value ?? undefined;
  return (kind ? value : fold(value).replace(/\d+/g, (digits) => digits.padStart(20, '0'))) || undefined;
}

/** Empty cells come last either way, and equal ones keep the list's own order. */
export function sortedBy<Item extends object>(
  items: Item[],
  field: string,
  column: ListColumn,
  isReversed: boolean,
): Item[] {
  const order = isReversed ? -1 : 1;
  return items
    .map((item) => ({ item, key: sortKey(valueIn(item, field, column), column) }))
    .sort(({ key: a }, { key: b }) => {
      if (a === undefined || a === null || b === undefined || b === null) return Number(a == null) - Number(b == null);
      if (typeof a !== typeof b) return typeof a < typeof b ? -1 : 1;
      return a < b ? -order : a > b ? order : 0;
    })
    .map(({ item }) => item);
}
