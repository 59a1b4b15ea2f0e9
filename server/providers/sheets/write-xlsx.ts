import { once } from 'node:events';
import pLimit from 'p-limit';
import { tooLarge } from '#models/base/refusal';
import type { ExportTable } from '#models/sheets/export';
import { startWorker } from '../worker-threads';

/** Half a million cells take about 270 MB while they are written. */
const MOST_WORKBOOK_CELLS = 1_000_000;
const oneAtATime = pLimit(1);

export async function writeXlsx(table: ExportTable): Promise<Uint8Array> {
  if (table.headings.length * table.rows.length > MOST_WORKBOOK_CELLS) {
    throw tooLarge('This is too much for one workbook. Narrow it with a filter, or export it as CSV.');
  }
  return oneAtATime(async () => {
    const worker = startWorker('write-xlsx', { workerData: table, resourceLimits: { maxOldGenerationSizeMb: 1024 } });
    const [bytes] = await once(worker, 'message').finally(() => worker.terminate());
    return bytes as Uint8Array;
  });
}
