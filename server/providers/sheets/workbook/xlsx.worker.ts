import { posix } from 'node:path';
import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '#models/base/refusal';
import type { Cell } from '#models/sheets/cells';
import { unusable } from '#models/sheets/sheet';
import type { SheetLimits } from '../../../config/sheet-limits';
import { listZip, type PackedFile } from '../zip';
import { displaysOf } from './number-formats';
import { type Merge, type Workbook, WorksheetReader } from './worksheet';
import { elementsOf, readXml, StringReader } from './xml';

// A workbook is read in a thread with a heap of its own, so that whatever it holds, only its reading can fail.

export type NumberedRow = [index: number, cells: Cell[]];

export interface ParsedWorksheet {
  name: string;
  /** Serialized lists of `NumberedRow`: small, outside any heap, and easy to take in a little at a time. */
  batches: Uint8Array[];
  merges: Merge[];
}

export type Outcome =
  { worksheets: ParsedWorksheet[] } | { refusal: Pick<Refusal, 'status' | 'code' | 'message' | 'fields'> };

const BATCH_CELLS = 20_000;

async function sharedStrings(file: PackedFile | undefined): Promise<string[]> {
  const strings: string[] = [];
  const reader = new StringReader();
  await readXml(file, {
    open: (name) => reader.open(name),
    text: (text) => reader.text(text),
    // A copy, since a piece of a string keeps the whole of the XML that it was cut from.
    close: (name) => (name === 'si' ? void strings.push(Buffer.from(reader.take()).toString()) : reader.close(name)),
  });
  return strings;
}

async function readWorksheet(book: Workbook, name: string, file: PackedFile | undefined): Promise<ParsedWorksheet> {
  const worksheet: ParsedWorksheet = { name, batches: [], merges: [] };
  let [rows, cellCount] = [[] as NumberedRow[], 0];
  const endBatch = (): void => {
    worksheet.batches.push(new Uint8Array(serialize(rows)));
    [rows, cellCount] = [[], 0];
  };
  const row = (index: number, cells: Cell[]): void => {
    rows.push([index, cells]);
    if ((cellCount += cells.length) > BATCH_CELLS || rows.length >= BATCH_CELLS / 10) endBatch();
  };
  await readXml(file, new WorksheetReader(book, { row, merge: (merge) => void worksheet.merges.push(merge) }));
  endBatch();
  return worksheet;
}

async function readWorkbook(bytes: Uint8Array, limits: SheetLimits): Promise<ParsedWorksheet[]> {
  const parts = await listZip(bytes, (path) => /^xl\/.*\.(xml|rels)$/.test(path), limits.unpackedBytes);
  if (!parts.has('xl/workbook.xml'))
    throw unusable('This is not a CSV file or an .xlsx workbook. Save the sheet as one of those.');
  const elements = await elementsOf(parts.get('xl/workbook.xml'), 'workbookPr', 'sheet');
  const links = (await elementsOf(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship')).map(([, link]) => ({
    id: link['Id'],
    type: posix.basename(link['Type'] ?? ''),
    file: parts.get(posix.resolve('/xl', link['Target'] ?? '').slice(1)),
  }));
  const partOfType = (type: string): PackedFile | undefined =>
    links.find((link) => link.type === type)?.file ?? parts.get(`xl/${type}.xml`);
  const from1904 = elements.some(([, { date1904 }]) => date1904 === '1' || date1904 === 'true');
  const book: Workbook = {
    limits,
    strings: await sharedStrings(partOfType('sharedStrings')),
    displays: await displaysOf(partOfType('styles'), from1904),
    used: { rows: 0, cells: 0, characters: 0 },
  };

  const worksheets: ParsedWorksheet[] = [];
  const done = new Set<PackedFile | undefined>();
  for (const [element, attributes] of elements) {
    if (element !== 'sheet' || /hidden/i.test(attributes['state'] ?? '')) continue;
    const id = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
    const link = links.find((each) => each.id === id);
    if (!link?.file) throw new Error('A worksheet is missing.');
    // A tab may hold only a chart.
    if (link.type !== 'worksheet' || done.has(link.file)) continue;
    done.add(link.file);
    worksheets.push(await readWorksheet(book, attributes['name'] ?? '', link.file));
  }
  return worksheets;
}

const { bytes, limits } = workerData as { bytes: Uint8Array; limits: SheetLimits };
try {
  const worksheets = await readWorkbook(bytes, limits);
  const memory = worksheets.flatMap(({ batches }) => batches.map(({ buffer }) => buffer as ArrayBuffer));
  parentPort?.postMessage({ worksheets } satisfies Outcome, memory);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  const { status, code, message, fields } = error;
  parentPort?.postMessage({ refusal: { status, code, message, fields } } satisfies Outcome);
}
