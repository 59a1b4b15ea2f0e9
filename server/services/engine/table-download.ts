import { type ExportTable, plainCell, type TableFormat } from '#models/sheets/export';
import { writeCsv } from '../../providers/sheets/write-csv';
import { writeXlsx } from '../../providers/sheets/write-xlsx';
import { csvDownload, Download } from './handlers';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A table as a CSV file or a workbook. `name` is given without its ending. */
export async function tableDownload(name: string, format: TableFormat, table: ExportTable): Promise<Download> {
  if (format === 'xlsx') return new Download(`${name}.xlsx`, XLSX_TYPE, Buffer.from(await writeXlsx(table)));
  const rows = table.rows.map((cells) => cells.map(plainCell));
  return csvDownload(name, writeCsv(table.headings, rows));
}
