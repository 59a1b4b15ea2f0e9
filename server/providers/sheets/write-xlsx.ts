import { once } from 'node:events';
import pLimit from 'p-limit';
import type { ExportTable } from '#models/sheets/export';
import { startWorker } from '../worker-threads';

const oneAtATime = pLimit(1);

export function writeXlsx(table: ExportTable): Promise<Uint8Array> {
  return oneAtATime(async () => {
    const worker = startWorker('write-xlsx', { workerData: table, resourceLimits: { maxOldGenerationSizeMb: 1024 } });
    const [bytes] = await once(worker, 'message').finally(() => worker.terminate());
    return bytes as Uint8Array;
  });
}
