import * as z from 'zod/mini';
import { moneyText } from '../base/money';

export const TABLE_FORMATS = ['csv', 'xlsx'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

/** Spread into the input of a route that can answer with a table. It also declares `download: 'text/csv'`. */
export const exportable = { format: z.optional(z.enum(TABLE_FORMATS)) };

/** A string is always text, so `00731` keeps its zeros and `=1+1` is never run. */
export type TableCell = string | number | boolean | null | undefined | { decimal: string } | { date: string };

export interface ExportTable {
  headings: readonly string[];
  rows: readonly (readonly TableCell[])[];
}

/** A number with the currency's decimals, which a spreadsheet can add up. */
export function moneyCell(minorUnits: number, currency: string): TableCell {
  return { decimal: moneyText(minorUnits, currency) };
}

export function dateCell(date: string | null | undefined): TableCell {
  return date ? { date } : null;
}

/** As a CSV file holds it. */
export function plainCell(cell: TableCell): string | number | boolean | null | undefined {
  if (cell === null || typeof cell !== 'object') return cell;
  return 'date' in cell ? cell.date : cell.decimal;
}
