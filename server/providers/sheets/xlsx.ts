import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import type { Cell } from '#models/sheets/cells';
import { type Grid, unusable } from '#models/sheets/sheet';
import { attribute, displaysOf, WorksheetRewriter } from './worksheet-xml';
import { unzip } from './zip';

const WORKBOOK = 'xl/workbook.xml';
/** A time without a date is stored on the spreadsheet's day zero, in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  const moment = new Date(Math.round(value.getTime() / 1000) * 1000);
  if (Number.isNaN(moment.getTime())) return '#NUM!';
  const [date = '', time = ''] = moment.toISOString().slice(0, 16).split('T');
  if (moment.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

async function prepare(bytes: Uint8Array): Promise<{ zip: Uint8Array; hidden: boolean[] }> {
  const parts = await unzip(bytes, (path) => /^xl\/.*\.(xml|rels)$/.test(path));
  const workbook = parts.get(WORKBOOK)?.toString();
  if (!workbook) throw unusable('This is not a CSV file or an .xlsx workbook. Save the sheet as one of those.');
  const rewriter = new WorksheetRewriter(displaysOf(parts.get('xl/styles.xml')?.toString() ?? ''));
  for (const [path, xml] of parts) if (xml.includes('sheetData')) parts.set(path, await rewriter.rewrite(xml));
  const sheets = Array.from(workbook.matchAll(/<(?:\w+:)?sheet\s[^<>]*>/g), ([tag]) => attribute(tag, 'state'));
  return {
    zip: zipSync(Object.fromEntries(parts), { level: 0 }),
    hidden: sheets.map((state) => /hidden/i.test(state ?? '')),
  };
}

/** The worksheets that a person sees on opening the workbook. */
export async function readXlsx(bytes: Uint8Array): Promise<Grid[]> {
  const { zip, hidden } = await prepare(bytes);
  const worksheets = await readWorkbook(zip.buffer as ArrayBuffer, { trim: false }).catch(() => {
    throw unusable('This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx or CSV.');
  });
  return worksheets
    .filter((_, index) => !hidden[index])
    .map(({ sheet, data }) => {
      // In place, since a second copy of a large worksheet would not fit in memory.
      const rows = data as unknown[][];
      for (const cells of rows) cells.forEach((value, position) => (cells[position] = toCell(value)));
      return { name: sheet, rows: rows as Cell[][] };
    });
}
