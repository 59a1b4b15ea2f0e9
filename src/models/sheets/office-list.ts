import * as z from 'zod/mini';
import type { Reply, Route } from '../base/contract';
import { text } from '../base/fields';
import { exportable } from './export';
import type { ListColumn, ListColumns, ListTable } from './list-table';

type ItemOf<R extends Route> = Reply<R> extends { items: readonly (infer Item)[] } ? Item : never;

/** A heading alone stands for the item's field of that name. */
type Given<Item> = { [Field in keyof Item]?: string | ListColumn<Item> } & Record<string, string | ListColumn<Item>>;

/**
 * Makes a paged list one that sorts by any of these columns (`sort=name`, or `sort=-name` for the reverse) and that
 * exports every row that its filters leave (`format=csv` or `xlsx`). Its handler knows of neither.
 */
export function officeList<const R extends Route>(
  route: R,
  name: string,
  given: NoInfer<Given<ItemOf<R>>>,
  moreColumns?: (reply: Reply<R>) => ListColumns<ItemOf<R>>,
): R & { table: ListTable } {
  const columns = Object.fromEntries(
    Object.entries(given).map(([field, column]) => [field, typeof column === 'string' ? { heading: column } : column]),
  );
  const input = z.safeExtend(route.input as unknown as z.ZodMiniObject, { ...exportable, sort: z.optional(text(80)) });
  return { ...route, input, download: 'text/csv', table: { name, columns, moreColumns } };
}
