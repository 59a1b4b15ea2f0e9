import Papa from 'papaparse';
import { FORMULA_START } from '#models/sheets/cells';

export type CsvValue = string | number | boolean | null | undefined;

// Amounts arrive as exact text, and -12.50 must stay a number.
const NEEDS_GUARD = new RegExp(`^(?!-\\d+(\\.\\d+)?$)${FORMULA_START.source}`);

function csvLines(rows: readonly (readonly CsvValue[])[]): string {
  return rows.length > 0 ? `${Papa.unparse(rows as CsvValue[][], { escapeFormulae: NEEDS_GUARD })}\r\n` : '';
}

/** A file that Excel opens as UTF-8, in which text that looks like a formula stays text. */
export function writeCsv(headings: readonly string[], rows: readonly (readonly CsvValue[])[]): string {
  return `\ufeff${csvLines([headings])}${csvLines(rows)}`;
}
