import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';
import { zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import type { Cell } from '#models/sheets/cells';

// read-excel-file never yields while it parses, which takes seconds for a large workbook. So it has its own thread.

export interface ParsedWorksheet {
  name: string;
  /** Rows of cells in serialized batches, so that the main thread can take them in a little at a time. */
  batches: Uint8Array[];
}

const BATCH_ROWS = 5000;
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

const job = workerData as { parts: Record<string, Uint8Array> };
const zip = zipSync(job.parts, { level: 0 });
job.parts = {};
const worksheets = await readWorkbook(zip.buffer as ArrayBuffer, { trim: false });

parentPort?.postMessage(
  // A tab that holds only a chart comes without data, whatever the library's types say.
  worksheets.map(({ sheet, data = [] }): ParsedWorksheet => {
    const batches: Uint8Array[] = [];
    for (let row = 0; row < data.length; row += BATCH_ROWS) {
      batches.push(serialize(data.slice(row, row + BATCH_ROWS).map((values) => values.map(toCell))));
    }
    return { name: sheet, batches };
  }),
);
