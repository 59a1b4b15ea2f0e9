import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import { searchWords, withoutNameMarks } from '#models/base/search';
import { EVERY_ROW } from './scopes';

function contains(text: Expression<unknown>, word: string): Expression<SqlBool> {
  return sql<SqlBool>`${text} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/**
 * Every word of `q` occurs in one of the folded columns; in people's names, with or without apostrophes and hyphens. True
 * when there is nothing to search for.
 */
export function matches(q: string | undefined, ...columns: string[]): Expression<SqlBool> {
  const tests = searchWords(q).map((word) => {
    const bare = withoutNameMarks(word);
    const inAny = columns.map((column) =>
      column === 'users.search' && bare
        ? contains(sql`replace(replace(users.search, '''', ''), '-', '')`, bare)
        : contains(sql.ref(column), word),
    );
    return sql`(${sql.join(inAny, sql` or `)})`;
  });
  return tests.length === 0 ? EVERY_ROW : sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** One page of a query, which must be fully ordered. It counts the rest only when the page does not show the end. */
export async function paged<Db, Table extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, Table, Row>,
  { limit, offset }: Paging,
): Promise<Page<Row>> {
  const items = (await query.limit(limit).offset(offset).execute()) as Row[];
  if (items.length < limit && (items.length > 0 || offset === 0)) return { items, total: offset + items.length };

  // Counted by a window, so that a grouped query counts its groups.
  const counting = query
    .clearSelect()
    .clearOrderBy()
    .select(sql<number>`count(*) over ()`.as('total'));
  const grouped = query.toOperationNode().groupBy !== undefined;
  const counter = grouped ? counting.limit(1) : counting.clearSelect().select(sql<number>`count(*)`.as('total'));
  const [count] = (await counter.execute()) as { total: number }[];
  return { items, total: count?.total ?? 0 };
}

/** One page of a list that was worked out in full. */
export function pageFrom<Item>(all: readonly Item[], { limit, offset }: Paging): Page<Item> {
  return { items: all.slice(offset, offset + limit), total: all.length };
}

/** A list that is never paged, in the shape of one that is. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, total: items.length };
}
