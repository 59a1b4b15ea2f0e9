import type { Page, Paging } from '#models/base/fields';
import { invalid, tooLarge } from '#models/base/refusal';
import { dateCell, moneyCell, type TableCell, type TableFormat } from '#models/sheets/export';
import { MOST_TABLE_ROWS, sortedBy, valueIn, type ListColumn, type ListTable } from '#models/sheets/list-table';
import { inChunks } from '../../data/query/bulk';
import type { Context } from './context';
import type { Download } from './handlers';
import { reporting } from './reporting';
import { tableDownload } from './table-download';
import { wallClockIn } from './time';

type ListHandler = (context: Context, input: Paging) => Promise<Page<object>>;
type ListInput = Paging & { sort?: string; format?: TableFormat };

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

async function everyRow(context: Context, list: ListHandler, input: Paging): Promise<Page<object>> {
  const { total } = await list(context, { ...input, limit: 1, offset: 0 });
  if (total > MOST_TABLE_ROWS)
    throw tooLarge(`This is more than ${MOST_TABLE_ROWS.toLocaleString('en')} rows. Narrow it with a filter first.`);
  return list(context, { ...input, limit: 2 * MOST_TABLE_ROWS, offset: 0 });
}

/** Adds sorting and exports to a list's handler. Both read through it, so they show nothing that its pages would not. */
export function withTable(
  table: ListTable,
  list: ListHandler,
): (context: Context, input: ListInput) => Promise<Page<object> | Download> {
  return async (context, { sort, format, ...input }) => {
    if (!sort && !format) return list(context, input);
    const reply = await everyRow(await reporting(context), list, input);
    const columns = Object.entries({ ...table.columns, ...table.moreColumns?.(reply as never) });
    const sorting = columns.find(([field]) => sort === field || sort === `-${field}`);
    if (sort && !sorting) throw invalid({ sort: `Sort by one of: ${columns.map(([field]) => field).join(', ')}.` });
    const items = sorting ? sortedBy(reply.items, ...sorting, sort !== sorting[0]) : reply.items;
    if (!format) return { ...reply, items: items.slice(input.offset, input.offset + input.limit) };

    const rows: TableCell[][] = [];
    await inChunks(items, async (chunk) => {
      for (const item of chunk) rows.push(columns.map(([field, column]) => cellOf(context, item, field, column)));
    });
    return tableDownload(table.name, format, { headings: columns.map(([, { heading }]) => heading), rows });
  };
}
