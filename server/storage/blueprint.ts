import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase, type Db } from './database';
import { applyMigrations, changingSchema } from './migrate';

export interface TableShape {
  name: string;
  /** With the types that SQLite declares. */
  columns: { name: string; type: string }[];
  primaryKey: string[];
  generatesIds: boolean;
  refersTo: string[];
}

/**
 * The tables that these migrations make, each after those that it refers to. They are read from a database built for
 * the purpose, so no list can fall out of date, and a stranger's tables in a shared PostgreSQL are never touched.
 */
export async function tablesMadeBy(migrations: string[]): Promise<TableShape[]> {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-blueprint-'));
  const db = await openDatabase({ dataDir, databaseUrl: undefined });
  try {
    await changingSchema(db, (tx) => applyMigrations(tx, migrations));
    return inOrderOfNeed(await readShapes(db));
  } finally {
    await db.destroy();
    await rm(dataDir, { recursive: true, force: true });
  }
}

async function readShapes(db: Db): Promise<TableShape[]> {
  const { rows } = await sql<{ shape: string }>`
    select json_object(
      'name', own.name,
      'columns', (select json_group_array(json_object('name', name, 'type', type)) from pragma_table_info(own.name)),
      'primaryKey', (select json_group_array(name order by pk) from pragma_table_info(own.name) where pk > 0),
      'generatesIds', json(iif(own.sql like '%autoincrement%', 'true', 'false')),
      'refersTo', (select json_group_array("table") from pragma_foreign_key_list(own.name))
    ) as shape
    from sqlite_schema as own
    where own.type = 'table' and own.name not like 'sqlite%' and own.name <> 'migrations'`.execute(db);
  return rows.map(({ shape }) => JSON.parse(shape) as TableShape);
}

function inOrderOfNeed(tables: TableShape[]): TableShape[] {
  const placed = new Map<string, TableShape>();
  while (placed.size < tables.length) {
    const next = tables.find(
      ({ name, refersTo }) => !placed.has(name) && refersTo.every((other) => other === name || placed.has(other)),
    );
    if (!next) throw new Error('Some tables refer to each other in a circle, so they cannot be restored in order.');
    placed.set(next.name, next);
  }
  return [...placed.values()];
}
