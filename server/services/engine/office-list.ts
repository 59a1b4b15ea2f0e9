import pLimit from 'p-limit';
import type { Page, Paging } from '#models/base/fields';
import { invalid, tooLarge } from '#models/base/refusal';
import { dateCell, moneyCell, type TableCell, type TableFormat } from '#models/sheets/export';
import { sortedBy, valueIn, type ListColumn, type ListTable } from '#models/sheets/list-table';
import { mostListRows } from '../../config/sheet-limits';
import { inChunks } from '../../data/query/bulk';
import type { Context } from './context';
import type { Download } from './handlers';
import { reporting } from './reporting';
import { checkExportSize, tableDownload } from './table-download';
import { wallClockIn } from './time';

type ListHandler = (context: Context, input: Paging) => Promise<Page<object>>;
type ListInput = Paging & { sort?: string; format?: TableFormat };

const SHORT_LIST_ROWS = 2000;
const longLists = pLimit(1);

function cellOf({ institution }: Context, item: object, field: string, column: ListColumn): TableCell {
  const value = valueIn(item, field, column);
  if (value === null || value === undefined) return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (column.kind === 'money') {
    const currency = 'currency' in item ? String(item.currency) : institution.currency;
    return moneyCell(Number(value), currency);
  }
  if (column.kind === 'instant') return wallClockIn(institution.timeZone, String(value)).replace('T', ' ');
  return column.kind === 'date' ? dateCell(String(value)) : value;
}

/** Reads every row and works on them. Long lists take turns, since one can fill much of the memory. */
async function withEveryRow<Result>(
  context: Context,
  list: ListHandler,
  input: Paging,
  work: (reply: Page<object>) => Promise<Result>,
): Promise<Result> {
  const { total } = await list(context, { ...input, limit: 1, offset: 0 });
  const most = mostListRows();
  if (total > most)
    throw tooLarge(`This is more than ${most.toLocaleString('en')} rows. Narrow it with a filter first.`);
  const run = async (): Promise<Result> => work(await list(context, { ...input, limit: 2 * most, offset: 0 }));
  return total > SHORT_LIST_ROWS ? longLists(run) : run();
}

/** Adds sorting and exports to a list's handler. Both read through it, so they show nothing that its pages would not. */
export function withTable(
  table: ListTable,
  list: ListHandler,
): (context: Context, input: ListInput) => Promise<Page<object> | Download> {
  return async (context, { sort, format, ...input }) => {
    if (!sort && !format) return list(context, input);
    return withEveryRow(await reporting(context), list, input, async (reply) => {
      const columns = Object.entries({ ...table.columns, ...table.moreColumns?.(reply as never) });
      const sorting = columns.find(([field]) => sort === field || sort === `-${field}`);
      if (sort && !sorting) throw invalid({ sort: `Sort by one of: ${columns.map(([field]) => field).join(', ')}.` });
      const items = sorting ? sortedBy(reply.items, ...sorting, sort !== sorting[0]) : reply.items;
      if (!format) return { ...reply, items: items.slice(input.offset, input.offset + input.limit) };

      checkExportSize(format, items.length * columns.length);
      const rows: TableCell[][] = [];
      await inChunks(items, async (chunk) => {
        for (const item of chunk) rows.push(columns.map(([field, column]) => cellOf(context, item, field, column)));
      });
      return tableDownload(table.name, format, { headings: columns.map(([, { heading }]) => heading), rows });
    });
  };
}
