import Papa from 'papaparse';
import { FORMULA_START } from '#models/sheets/cells';

export type CsvValue = string | number | boolean | null | undefined;

// Amounts arrive as exact text, and -12.50 must stay a number.
const NEEDS_GUARD = new RegExp(`^(?!-\\d+(\\.\\d+)?$)${FORMULA_START.source}`);

const ROWS_A_PIECE = 1000;

function csvLines(rows: readonly (readonly CsvValue[])[]): string {
  return rows.length > 0 ? `${Papa.unparse(rows as CsvValue[][], { escapeFormulae: NEEDS_GUARD })}\r\n` : '';
}

/** A file that Excel opens as UTF-8, in which text that looks like a formula stays text. */
export function writeCsv(headings: readonly string[], rows: readonly (readonly CsvValue[])[]): string {
  const pieces = [Buffer.from(`\ufeff${csvLines([headings])}`)];
  // As text, a piece is a tree of all its cells until something reads it, which takes ten times the memory.
  for (let start = 0; start < rows.length; start += ROWS_A_PIECE)
    pieces.push(Buffer.from(csvLines(rows.slice(start, start + ROWS_A_PIECE))));
  return Buffer.concat(pieces).toString();
}
