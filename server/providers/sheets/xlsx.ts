import { once } from 'node:events';
import { setImmediate as pause } from 'node:timers/promises';
import { deserialize } from 'node:v8';
import pLimit from 'p-limit';
import { Refusal, tooLarge } from '#models/base/refusal';
import type { Cell } from '#models/sheets/cells';
import { type Grid, unusable } from '#models/sheets/sheet';
import { sheetLimits, type SheetLimits } from '../../config/sheet-limits';
import { startWorker } from '../worker-threads';
import type { NumberedRow, Outcome, ParsedWorksheet } from './workbook/xlsx.worker';

/** Imports take turns already, a large one beside a small one. */
const twoAtATime = pLimit(2);
/** Several times what the largest workbook takes. Those behind it in the queue must not wait for ever. */
const LONGEST_PARSE_MS = 180_000;
/** The rest of the reader's heap is for the workbook's strings, which take less than their XML did. */
const READER_HEAP_MB = 32;

async function parseInWorker(bytes: Uint8Array, limits: SheetLimits): Promise<ParsedWorksheet[]> {
  const copy = new Uint8Array(bytes);
  const worker = startWorker('xlsx', {
    workerData: { bytes: copy, limits },
    transferList: [copy.buffer],
    resourceLimits: {
      maxOldGenerationSizeMb: READER_HEAP_MB + limits.unpackedBytes / 2 ** 20,
      maxYoungGenerationSizeMb: 8,
    },
  });
  const [outcome] = (await once(worker, 'message', { signal: AbortSignal.timeout(LONGEST_PARSE_MS) })
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? tooLarge('This workbook is larger than this import can read. Save the one worksheet as CSV.')
        : unusable('This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx or CSV.');
    })
    .finally(() => worker.terminate())) as [Outcome];
  if ('worksheets' in outcome) return outcome.worksheets;
  const { status, code, message, fields } = outcome.refusal;
  throw new Refusal(status, code, message, fields);
}

async function gridOf({ name, batches, merges }: ParsedWorksheet): Promise<Grid> {
  const rows: Cell[][] = [];
  for (const batch of batches.splice(0)) {
    for (const [index, cells] of deserialize(batch) as NumberedRow[]) {
      while (rows.length < index) rows.push([]);
      rows[index] = cells;
    }
    await pause();
  }
  // A merged cell speaks for each row that it covers and that holds anything else. Across columns it is still one value.
  for (const [column, first, last] of merges) {
    for (const cells of rows.slice(first + 1, last + 1).filter(({ length }) => length > 0)) {
      while (cells.length < column) cells.push('');
      cells[column] = rows[first]?.[column] ?? '';
    }
  }
  return { name, rows };
}

/** The worksheets that a person sees on opening the workbook. */
export async function readXlsx(bytes: Uint8Array, mostRows: number): Promise<Grid[]> {
  const grids: Grid[] = [];
  for (const worksheet of await twoAtATime(parseInWorker, bytes, sheetLimits(mostRows)))
    grids.push(await gridOf(worksheet));
  return grids;
}
