import { parentPort, workerData } from 'node:worker_threads';
import writeWorkbook, { type Cell } from 'write-excel-file/node';
import { type ExportTable, plainCell, type TableCell } from '#models/sheets/export';

// write-excel-file never yields, and takes seconds for a whole campus. So it has its own thread.

const LONGEST_CELL = 32_767;
const MEASURED_ROWS = 200;
const [NARROWEST, WIDEST] = [10, 50];

function cellOf(cell: TableCell): Cell {
  if (cell === null || cell === undefined || cell === '') return null;
  // The text format keeps it text when someone edits the cell, too.
  if (typeof cell === 'string') return { type: String, value: cell.slice(0, LONGEST_CELL), format: '@' };
  if (typeof cell !== 'object') return cell;
  if ('date' in cell) return { type: Date, value: new Date(cell.date), format: 'yyyy-mm-dd' };
  return { type: Number, value: Number(cell.decimal), format: cell.decimal.replace(/^-?\d+/, '0').replace(/\d/g, '0') };
}

const { headings, rows } = workerData as ExportTable;
const columns = headings.map((heading, position) => {
  const lengths = rows.slice(0, MEASURED_ROWS).map((cells) => String(plainCell(cells[position]) ?? '').length);
  return { width: Math.min(WIDEST, Math.max(NARROWEST, heading.length, ...lengths) + 2) };
});
const sheet = [
  headings.map((value): Cell => ({ type: String, value, fontWeight: 'bold' })),
  ...rows.map((cells) => cells.map(cellOf)),
];

parentPort?.postMessage(await writeWorkbook(sheet, { columns, stickyRowsCount: 1 }).toBuffer());
