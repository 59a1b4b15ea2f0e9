import { MOST_PROBLEMS } from '../imports/import-report';
import { CellReader } from './cell-reader';
import { type Cell, cellText, foldWord, quoted, Unreadable } from './cells';
import { type Column, columnLetters, type Columns, type Header } from './columns';
import { UnmatchedColumns } from './unmatched-columns';
import { outlineOf } from './outline';
import { type Grid, type Sheet, type SheetRow, unusable } from './sheet';

export interface Table {
  grid: Grid;
  header: Header;
  /** What problems call it, when the import has several tables. */
  file?: string;
}

interface Field {
  /** Undefined for a column that the import did not declare. */
  key: string | undefined;
  column: Column;
  heading: string;
  position: number;
}

const FOOTER =
  /^(`{3}|[-=_*]{3,}$|((grand |sub-?)?totals?|sum|count|average|mean|generated|printed|exported|page|end of)\b(?![-_]))/i;
const MOST_FOOTER_ROWS = 10;
const ROWS_PER_STEP = 2000;

/** A rule drawn with dashes is as good as blank. */
export function isBlank(cells: readonly Cell[]): boolean {
  return cells.every((cell) => /^[-–—]*$/.test(cellText(cell)));
}

function fieldsOf({ grid, header }: Table, columns: Columns, otherColumns: Column | undefined): Field[] {
  const headings = (grid.rows[header.index] ?? []).map(cellText);
  const fields = [...header.positions].map(([key, [position = 0, ...repeats]]): Field => {
    const heading = headings[position] ?? key;
    const body = repeats.length > 0 ? grid.rows.slice(header.index + 1) : [];
    const rival = repeats.find((other) => body.some((cells) => cellText(cells[other]) !== cellText(cells[position])));
    if (rival !== undefined) throw repeatedHeading(heading, position, rival);
    return { key, column: columns[key] ?? {}, heading, position };
  });
  if (!otherColumns) return fields;

  const declared = new Set([...header.positions.values()].flat());
  headings.forEach((heading, position) => {
    if (!heading || declared.has(position)) return;
    if (headings.indexOf(heading) < position) throw repeatedHeading(heading, headings.indexOf(heading), position);
    fields.push({ key: undefined, column: otherColumns, heading, position });
  });
  return fields;
}

function repeatedHeading(heading: string, first: number, second: number): Error {
  const letters = `${columnLetters(first)} and ${columnLetters(second)}`;
  return unusable(`Columns ${letters} are both headed ${quoted(heading)}. Rename or delete one of them.`);
}

/** The index after the last row of data: totals and "printed on" lines below it are not data. */
function endOfData({ grid, header }: Table, fields: Field[]): number {
  let end = grid.rows.length;
  for (let footers = 0; end > header.index + 1 && footers < MOST_FOOTER_ROWS; end--) {
    const texts = (grid.rows[end - 1] ?? []).map(cellText);
    const first = texts.find(Boolean);
    if (first === undefined) continue;
    // A course may be called "Total Quality", but its row is complete.
    const complete =
      texts.filter(Boolean).length > 1 && fields.every(({ column, position }) => !column.required || texts[position]);
    const bareLabel = /^((grand|sub)?totals?|sum|average|mean)$/.test(foldWord(first));
    if (!FOOTER.test(first) || (complete && !bareLabel) || texts.some((text) => text.includes('@'))) break;
    footers++;
  }
  return end;
}

function notesOn({ grid, header, file }: Table, fields: Field[], end: number): string[] {
  const used = new Set([...fields.map(({ position }) => position), ...[...header.positions.values()].flat()]);
  const unused = (grid.rows[header.index] ?? []).map(cellText).filter((text, position) => text && !used.has(position));
  const footers = grid.rows.slice(end).flatMap((cells, offset) => (isBlank(cells) ? [] : [end + offset + 1]));
  const more = unused.length > 8 ? ` and ${unused.length - 8} more` : '';
  return [
    unused.length > 0 ? `Columns that are not imported: ${unused.slice(0, 8).map(quoted).join(', ')}${more}.` : '',
    footers.length > 0 ? `Left out as a total or a footer: row ${footers.join(', ')}.` : '',
  ]
    .filter(Boolean)
    .map((note) => (file ? `${file}: ${note}` : note));
}

/** Adds a table's rows, problems and notes to the sheet. It yields now and then, so that its caller can pause. */
export function* readTable<Key extends string>(
  sheet: Sheet<Key>,
  table: Table,
  columns: Columns<Key>,
  otherColumns?: Column,
): Generator<void> {
  const { grid, header, file } = table;
  const fields = fieldsOf(table, columns, otherColumns);
  const end = endOfData(table, fields);
  const width = grid.separator ? (grid.rows[header.index]?.length ?? 0) : Infinity;
  for (const { key, heading } of fields) if (key) sheet.headings[key as Key] ??= heading;
  sheet.notes.push(...notesOn(table, fields, end));

  const reader = new CellReader(grid.separator === ',');
  for (let index = header.index + 1; index < end; index++) {
    if (index % ROWS_PER_STEP === 0) yield;
    for (const { column, position } of fields) reader.learn(column, grid.rows[index]?.[position]);
  }

  const readers = fields.map((field) => ({ ...field, read: reader.readerOf(field.column) }));
  const blanks = Object.fromEntries(Object.keys(columns).map((key) => [key, ''])) as Record<Key, string>;
  for (const [key, column] of Object.entries<Column>(columns)) {
    if (!column.source?.value || column.source.heading) continue;
    const value = reader.readerOf(column)(column.source.value);
    if (value instanceof Unreadable) throw new UnmatchedColumns(value.message, outlineOf(grid, header, columns));
    blanks[key as Key] = value;
    sheet.headings[key as Key] ??= column.label ?? key;
  }
  for (let index = header.index + 1; index < end; index++) {
    if (index % ROWS_PER_STEP === 0) yield;
    const cells = grid.rows[index] ?? [];
    // Printed reports repeat their headings on every page.
    if (isBlank(cells) || fields.every(({ heading, position }) => cellText(cells[position]) === heading)) continue;

    const row: SheetRow<Key> = { row: index + 1, file, cells: { ...blanks } };
    if (cells.length > width && !isBlank(cells.slice(width))) {
      const cure = `Put quotes around a value that contains ${quoted(grid.separator ?? '')}.`;
      sheet.reject(row, undefined, `This row has more cells than there are headings. ${cure}`);
      continue;
    }
    const problemsBefore = sheet.problems.length;
    for (const { key, column, heading, position, read } of readers) {
      let value = read(cells[position]);
      if (!value && column.required === true && !(column.unless && header.positions.has(column.unless))) {
        value = new Unreadable(`This row has no ${column.label ?? key}.`);
      }
      if (value instanceof Unreadable)
        sheet.problems.push({ row: row.row, message: value.message, file, column: heading });
      else if (key) row.cells[key as Key] = value;
      else (row.others ??= new Map()).set(heading, value);
      // Beyond those that are listed, one problem a row is enough, and millions would fill the memory.
      if (value instanceof Unreadable && sheet.problems.length > MOST_PROBLEMS) break;
    }
    if (sheet.problems.length === problemsBefore) sheet.rows.push(row);
  }
}
