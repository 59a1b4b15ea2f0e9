import { setImmediate as pause } from 'node:timers/promises';
import { LIMITS } from '#models/base/limits';
import { tooLarge } from '#models/base/refusal';
import { cellText, quoted } from '#models/sheets/cells';
import { byFit, type Column, type Columns, findHeader } from '#models/sheets/columns';
import { parseMatch } from '#models/sheets/matching';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import { likelyHeader, outlineOf, withMatch } from '#models/sheets/outline';
import { type Grid, Sheet, unusable } from '#models/sheets/sheet';
import { isBlank, readTable, type Table } from '#models/sheets/table';
import { readCsv } from './csv';
import { readXlsx } from './xlsx';
import { isZip } from './zip';

export interface ReadOptions {
  /** The route's `columns`, even when empty. With it, people can match the file's columns or give one value for all rows. */
  matching?: string;
  /** How to read the columns that were not declared, into each row's `others`. Without it they are left out. */
  otherColumns?: Column;
  /** Read every worksheet that has the required columns, and not only the first. */
  everyWorksheet?: boolean;
  /** The name that problems carry, when the import has several files. */
  file?: string;
  /** One CSV file of an exchange format. Its ZIP has been measured, it may have no rows, and unused columns are usual. */
  standardFormat?: boolean;
  /** A lower limit, for an import whose rows each make many records. */
  mostRows?: number;
}

/** Begins both an .xls workbook and an .xlsx workbook that has a password. */
const COMPOUND_FILE = Buffer.from('d0cf11e0', 'hex');

async function gridsOf(bytes: Uint8Array, columns: Columns, mostRows: number): Promise<Grid[]> {
  if (bytes.length > LIMITS.fileBytes)
    throw tooLarge(`A file may be at most ${LIMITS.fileBytes / 2 ** 20} MB. Split it.`);
  if (COMPOUND_FILE.equals(bytes.subarray(0, COMPOUND_FILE.length))) {
    throw unusable('This is an old .xls workbook, or one with a password. Save it as .xlsx, without a password.');
  }
  return isZip(bytes) ? readXlsx(bytes, mostRows) : [await readCsv(bytes, columns, mostRows)];
}

function missingColumns(columns: Columns, nearest: Table | undefined): string {
  const required = Object.keys(columns).filter((key) => columns[key]?.required);
  if (!nearest) return `No row of headings was found. Add one that names the columns: ${required.join(', ')}.`;
  const { grid, header } = nearest;
  const lacks = header.missing.map((key) => `no ${columns[key]?.label ?? key} column`).join(' and ');
  const headings = (grid.rows[header.index] ?? []).map(cellText).filter(Boolean);
  const listed = headings.slice(0, 12).map(quoted).join(', ');
  return `There is ${lacks}. The headings in row ${header.index + 1} are ${listed}.`;
}

/**
 * Reads a CSV file or an .xlsx workbook into the declared columns. A row with an unreadable cell becomes a problem.
 * A file that is unusable as a whole is refused with 422, and one beyond a limit with 413.
 */
export async function readSheet<Key extends string>(
  bytes: Uint8Array,
  declared: Columns<Key>,
  { matching, otherColumns, everyWorksheet, file, standardFormat, mostRows = LIMITS.importRows }: ReadOptions = {},
): Promise<Sheet<Key>> {
  const columns = withMatch(declared, parseMatch(matching ?? ''));
  const grids = (
    standardFormat ? [await readCsv(bytes, columns, mostRows)] : await gridsOf(bytes, columns, mostRows)
  ).filter(({ rows }) => !rows.every(isBlank));
  const [firstGrid] = grids;
  if (!firstGrid) throw unusable('This file is empty.');
  const tables = grids.flatMap((grid): Table[] => {
    const header = findHeader(grid.rows, columns);
    return header ? [{ grid, header, file }] : [];
  });
  const complete = tables.filter(({ header }) => header.missing.length === 0);
  const [first] = complete;
  if (!first) {
    const [nearest] = tables.sort((a, b) => byFit(a.header, b.header));
    const message = missingColumns(columns, nearest);
    if (matching === undefined) throw unusable(message);
    const grid = nearest?.grid ?? firstGrid;
    throw new UnmatchedColumns(message, outlineOf(grid, likelyHeader(grid, columns, nearest?.header), columns));
  }

  const chosen = everyWorksheet ? complete : [first];
  const sheet = new Sheet<Key>();
  if (matching !== undefined) sheet.outline = outlineOf(first.grid, first.header, columns);
  for (const table of chosen) {
    const steps = readTable(
      sheet,
      chosen.length > 1 ? { ...table, file: table.grid.name } : table,
      columns,
      otherColumns,
    );
    while (!steps.next().done) await pause();
  }
  if (!standardFormat && sheet.rows.length + sheet.problems.length === 0)
    throw unusable('This file has headings but no rows.');

  if (standardFormat) sheet.notes.length = 0;
  const names = (list: Grid[]): string => list.map(({ name = '' }) => quoted(name)).join(', ');
  const read = chosen.map(({ grid }) => grid);
  const skipped = grids.filter((grid) => !read.includes(grid));
  if (skipped.length > 0) sheet.notes.unshift(`Worksheets read: ${names(read)}. Left out: ${names(skipped)}.`);
  return sheet;
}
