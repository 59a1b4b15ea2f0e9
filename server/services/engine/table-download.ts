import { tooLarge } from '#models/base/refusal';
import { type ExportTable, plainCell, type TableFormat } from '#models/sheets/export';
import { mostExportCells } from '../../config/sheet-limits';
import { writeCsv } from '../../providers/sheets/write-csv';
import { writeXlsx } from '../../providers/sheets/write-xlsx';
import { csvDownload, Download } from './handlers';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function checkExportSize(format: TableFormat, cells: number): void {
  if (cells <= mostExportCells(format)) return;
  throw tooLarge(
    cells <= mostExportCells('csv')
      ? 'This is more than this server can make a workbook of. Export it as CSV, or narrow it with a filter.'
      : 'This is more than this server can export at once. Narrow it with a filter first.',
  );
}

/** A table as a CSV file or a workbook. `name` is given without its ending. */
export async function tableDownload(name: string, format: TableFormat, table: ExportTable): Promise<Download> {
  checkExportSize(format, table.rows.length * table.headings.length);
  if (format === 'xlsx') return new Download(`${name}.xlsx`, XLSX_TYPE, Buffer.from(await writeXlsx(table)));
  const rows = table.rows.map((cells) => cells.map(plainCell));
  return csvDownload(name, writeCsv(table.headings, rows));
}
