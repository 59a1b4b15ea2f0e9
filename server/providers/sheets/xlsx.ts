import { once } from 'node:events';
import { setImmediate as pause } from 'node:timers/promises';
import { deserialize } from 'node:v8';
import pLimit from 'p-limit';
import { tooLarge } from '#models/base/refusal';
import type { Cell } from '#models/sheets/cells';
import { type Grid, unusable } from '#models/sheets/sheet';
import { startWorker } from '../worker-threads';
import { attribute, displaysOf, WorksheetRewriter } from './worksheet-xml';
import type { ParsedWorksheet } from './xlsx.worker';
import { unzip } from './zip';

const WORKBOOK = 'xl/workbook.xml';
/** A large workbook takes hundreds of megabytes while it is parsed. */
const oneAtATime = pLimit(1);
/** Several times what the largest workbook takes. Those behind it in the queue must not wait for ever. */
const LONGEST_PARSE_MS = 180_000;
/** Far more than a cell may hold. The parser's time grows with the square of a stretch without a tag. */
const LONGEST_TEXT_BYTES = 524_288;

function hasRunawayText(xml: Buffer): boolean {
  for (let end = LONGEST_TEXT_BYTES; end <= xml.length; end += LONGEST_TEXT_BYTES) {
    if (!xml.subarray(end - LONGEST_TEXT_BYTES, end).includes('<')) return true;
  }
  return false;
}

async function parseInWorker(parts: Map<string, Buffer>): Promise<ParsedWorksheet[]> {
  // Small buffers share Node's pool, which cannot be handed over.
  const ownMemory = [...parts.values()].filter((part) => part.length > Buffer.poolSize);
  const worker = startWorker('xlsx', {
    workerData: { parts: Object.fromEntries(parts) },
    transferList: ownMemory.map((part) => part.buffer as ArrayBuffer),
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  const parsed = once(worker, 'message', { signal: AbortSignal.timeout(LONGEST_PARSE_MS) });
  const [worksheets] = await parsed.finally(() => worker.terminate());
  return worksheets as ParsedWorksheet[];
}

/** The worksheets that a person sees on opening the workbook. */
export async function readXlsx(bytes: Uint8Array, mostRows: number): Promise<Grid[]> {
  const parts = await unzip(bytes, (path) => /^xl\/.*\.(xml|rels)$/.test(path));
  const workbook = parts.get(WORKBOOK)?.toString();
  if (!workbook) throw unusable('This is not a CSV file or an .xlsx workbook. Save the sheet as one of those.');
  if ([...parts.values()].some(hasRunawayText)) throw tooLarge('A cell may hold at most 32,767 characters.');
  const states = Array.from(workbook.matchAll(/<(?:\w+:)?sheet\s[^<>]*>/g), ([tag]) => attribute(tag, 'state') ?? '');

  const rewriter = new WorksheetRewriter(displaysOf(parts.get('xl/styles.xml')?.toString() ?? ''), mostRows);
  for (const [path, xml] of parts) if (xml.includes('sheetData')) parts.set(path, await rewriter.rewrite(xml));
  const worksheets = await oneAtATime(() => parseInWorker(parts)).catch(() => {
    throw unusable('This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx or CSV.');
  });

  const grids: Grid[] = [];
  for (const { name, batches } of worksheets.filter((_, index) => !/hidden/i.test(states[index] ?? ''))) {
    const rows: Cell[][] = [];
    for (const batch of batches) {
      rows.push(...(deserialize(batch) as Cell[][]));
      await pause();
    }
    grids.push({ name, rows });
  }
  return grids;
}
