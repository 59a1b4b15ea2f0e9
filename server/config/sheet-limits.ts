import { totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';
import { LIMITS } from '#models/base/limits';
import type { TableFormat } from '#models/sheets/export';
import { MOST_TABLE_ROWS } from '#models/sheets/list-table';
import { MOST_CELLS } from '#models/sheets/sheet';

export interface SheetLimits {
  rows: number;
  cells: number;
  unpackedBytes: number;
}

const MB = 2 ** 20;
/** What the largest import takes, with the server running beside it. */
const FULL_SIZE = { memory: 2048 * MB, heap: 512 * MB };
/** Some is always kept for new objects. */
const YOUNG_HEAP = 48 * MB;
const CELLS_A_ROW = 100;
const BYTES_A_ROW = 2048;
/** Room for a logo and years of styles, however few the rows. */
const LEAST_MB = 20;

/** In twentieths. A quarter at 512 MB, where Node.js gives itself a heap of half that. */
export function shareOfFullSize(
  memory = Math.min(process.constrainedMemory() || Infinity, totalmem()),
  heap = getHeapStatistics().heap_size_limit - YOUNG_HEAP,
): number {
  // The server's own part of the heap does not shrink with it, so what is left for an import falls faster.
  const share = Math.min(1, memory / FULL_SIZE.memory, (heap / FULL_SIZE.heap) ** 2);
  return Math.max(1, Math.round(share * 20)) / 20;
}

/** What a sheet of at most so many rows may hold. A server with little memory takes less, and so stays up. */
export function sheetLimits(mostRows: number = LIMITS.importRows, share = shareOfFullSize()): SheetLimits {
  return {
    rows: Math.min(mostRows, Math.round(LIMITS.importRows * share)),
    cells: Math.min(mostRows * CELLS_A_ROW, Math.round(MOST_CELLS * share)),
    unpackedBytes:
      Math.min(
        Math.max(Math.ceil((mostRows * BYTES_A_ROW) / MB), LEAST_MB),
        Math.round((LIMITS.unpackedBytes / MB) * share),
      ) * MB,
  };
}

/** The most rows that a list may hold in memory at once, to sort or export them. */
export function mostListRows(share = shareOfFullSize()): number {
  return Math.round(MOST_TABLE_ROWS * share);
}

/** Half a million cells of a workbook take about 270 MB while they are written. */
export function mostExportCells(format: TableFormat, share = shareOfFullSize()): number {
  return Math.round({ csv: 8_000_000, xlsx: 1_000_000 }[format] * share);
}
