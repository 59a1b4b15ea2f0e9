import { sql, type Expression } from 'kysely';
import { engineOf, type Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

type TableWithId = { [Name in keyof Tables]: 'id' extends keyof Tables[Name] ? Name : never }[keyof Tables];

/**
 * Makes other transactions that lock the same row wait for this one. Call it before reading what a rule depends on.
 * SQLite needs nothing, as it runs one write transaction at a time.
 */
export async function lockRow(db: Db, table: TableWithId, id: string): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await sql`select 1 from ${sql.table(table)} where id = ${id} for no key update`.execute(db);
}

/** The same for a whole table. New rows can still refer to them. */
export async function lockEveryRow(db: Db, table: TableWithId): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await sql`select count(*) from (select 1 from ${sql.table(table)} order by id for no key update) as locked`.execute(
    db,
  );
}

/** The same, for a rule that has no single row behind it. */
export async function lockName(db: Db, name: string): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || ${name}, 0))`.execute(db);
}

/** Keeps a row from changing until this transaction ends, without making others that do the same wait. */
export async function shareRow(db: Db, table: TableWithId, id: string): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await sql`select 1 from ${sql.table(table)} where id = ${id} for share`.execute(db);
}

/** In order, so that two transactions that each need several cannot deadlock. */
export async function lockCourses(db: Db, ids: string[] | Expression<unknown>): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  const courses = db.selectFrom('courses').select('id');
  await courses
    .where('id', 'in', ids as string[])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
