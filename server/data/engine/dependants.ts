import { sql, type Expression } from 'kysely';
import type { Db } from '../../storage/database';
import { referrersTo } from '../../storage/referrers';

export interface Dependants {
  table: string;
  count: number;
  /** The first few, whole. */
  rows: Record<string, unknown>[];
}

const MOST_ROWS = 3;
const MOST_DEPTH = 4;

async function dependantsAmong(db: Db, parent: string, ids: Expression<unknown>, depth: number): Promise<Dependants[]> {
  const found: Dependants[] = [];
  for (const { table, column, onDelete } of depth < MOST_DEPTH ? await referrersTo(db, parent) : []) {
    const referring = sql`from ${sql.table(table)} where ${sql.id(column)} in (${ids})`;
    if (onDelete === 'cascade')
      found.push(...(await dependantsAmong(db, table, sql`select id ${referring}`, depth + 1)));
    if (onDelete !== 'no action') continue;
    const count = (await sql<{ count: number }>`select count(*) as count ${referring}`.execute(db)).rows[0]?.count ?? 0;
    if (count === 0) continue;
    const { rows } = await sql<Dependants['rows'][number]>`select * ${referring} limit ${MOST_ROWS}`.execute(db);
    found.push({ table, count, rows });
  }
  return found;
}

/** The rows that keep a record from being deleted, directly or through those that would go with it. */
export function dependantsOf(db: Db, table: string, id: string): Promise<Dependants[]> {
  return dependantsAmong(db, table, sql`${id}`, 0);
}
