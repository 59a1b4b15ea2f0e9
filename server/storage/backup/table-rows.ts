import { sql, type RawBuilder } from 'kysely';
import type { TableShape } from '../blueprint';
import { engineOf, type Db } from '../database';

/** One row's values, in the order of its table's columns. Both engines give and take the same ones. */
export type Values = unknown[];

const PAGE_ROWS = 1000;
const POSTGRES_TYPES: Record<string, string> = { INTEGER: 'bigint', REAL: 'double precision', INT: 'boolean' };

const listOf = (names: string[]): RawBuilder<unknown> => sql.join(names.map((name) => sql.id(name)));
const namesOf = ({ columns }: TableShape): string[] => columns.map(({ name }) => name);

/** A table, a page at a time. Call it in a transaction. */
export async function* pagesOf(tx: Db, table: TableShape): AsyncGenerator<Values[]> {
  const names = namesOf(table);
  const pages = engineOf(tx) === 'sqlite' ? pagesByKey(tx, table) : pagesByCursor(tx, table);
  for await (const rows of pages) yield rows.map((row) => names.map((name) => row[name]));
}

type Row = Record<string, unknown>;

async function* pagesByKey(tx: Db, table: TableShape): AsyncGenerator<Row[]> {
  const key = table.primaryKey.length > 0 ? table.primaryKey : ['rowid'];
  const columns = listOf([...new Set([...namesOf(table), ...key])]);
  let rest = sql`true`;
  for (;;) {
    const { rows } = await sql<Row>`select ${columns} from ${sql.table(table.name)} where ${rest}
      order by ${listOf(key)} limit ${sql.lit(PAGE_ROWS)}`.execute(tx);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`(${listOf(key)}) > (${sql.join(key.map((name) => last[name]))})`;
  }
}

async function* pagesByCursor(tx: Db, table: TableShape): AsyncGenerator<Row[]> {
  const order = table.primaryKey.length > 0 ? sql`order by ${listOf(table.primaryKey)}` : sql``;
  await sql`declare pages no scroll cursor for
    select ${listOf(namesOf(table))} from ${sql.table(table.name)} ${order}`.execute(tx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from pages`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(tx);
}

/** Inserts a page, given as JSON, which the database takes apart itself. Gives the number of rows. */
export async function insertPage(tx: Db, table: TableShape, json: string): Promise<number> {
  const embedded = engineOf(tx) === 'sqlite';
  const values = table.columns.map(({ type }, index) =>
    sql.raw(embedded ? `value ->> ${index}` : `(value ->> ${index})::${POSTGRES_TYPES[type] ?? 'text'}`),
  );
  const rows = embedded ? sql`json_each(${json})` : sql`jsonb_array_elements(${json}::jsonb)`;
  const { numAffectedRows } = await sql`insert into ${sql.table(table.name)} (${listOf(namesOf(table))})
    select ${sql.join(values)} from ${rows}`.execute(tx);
  return Number(numAffectedRows);
}

/** Drops the rows that a migration starts a table with. It looks first, since the audit log refuses any delete. */
export async function emptyTable(tx: Db, { name }: TableShape): Promise<void> {
  const { rows } = await sql`select 1 from ${sql.table(name)} limit 1`.execute(tx);
  if (rows.length > 0) await sql`delete from ${sql.table(name)}`.execute(tx);
}

const sequenceOf = (table: string): RawBuilder<unknown> => sql`pg_get_serial_sequence(quote_ident(${table}), 'id')`;

/** It can be higher than any id in the table, whose newest rows may have been deleted. */
export async function lastIdOf(db: Db, table: string): Promise<number> {
  const query =
    engineOf(db) === 'sqlite'
      ? sql<{ last: number | null }>`select seq as last from sqlite_sequence where name = ${table}`
      : sql<{ last: number | null }>`select pg_sequence_last_value(${sequenceOf(table)}::regclass) as last`;
  return (await query.execute(db)).rows[0]?.last ?? 0;
}

export async function setLastId(tx: Db, table: string, last: number): Promise<void> {
  if (engineOf(tx) === 'postgres') return void (await sql`select setval(${sequenceOf(table)}, ${last})`.execute(tx));
  await sql`delete from sqlite_sequence where name = ${table}`.execute(tx);
  await sql`insert into sqlite_sequence (name, seq) values (${table}, cast(${last} as integer))`.execute(tx);
}
