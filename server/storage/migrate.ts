import { sql } from 'kysely';
import { OperatorError } from '../config/operator-error';
import { engineOf, type Db } from './database';
import { MIGRATIONS } from './migrations';

/** Any number will do, as long as every process uses the same one. */
const MIGRATION_LOCK = 724_001;
const CREATE_LEDGER = sql`create table if not exists migrations (name text primary key)`;

/** The names of the migrations that this database has had. One from a newer program is refused. */
async function appliedMigrations(db: Db): Promise<string[]> {
  await exclusively(db, (tx) => CREATE_LEDGER.execute(tx));
  return readApplied(db);
}

/** Applies what is missing in one transaction, so that a failure leaves the database as it was. */
export async function migrate(db: Db): Promise<void> {
  if (!isCurrent(await appliedMigrations(db))) await changingSchema(db, applyMigrations);
}

export function isCurrent(applied: string[]): boolean {
  return applied.length >= Object.keys(MIGRATIONS).length;
}

/** One transaction, in which no other process changes the tables. */
export async function changingSchema(db: Db, work: (tx: Db) => Promise<void>): Promise<void> {
  const embedded = engineOf(db) === 'sqlite';
  // SQLite changes a table by rebuilding it, which would cascade deletes while foreign keys are on.
  if (embedded) await sql`pragma foreign_keys = off`.execute(db);
  await exclusively(db, async (tx) => {
    await work(tx);
    if (embedded && (await sql`pragma foreign_key_check`.execute(tx)).rows.length > 0) {
      throw new Error('The change left rows that refer to nothing.');
    }
  });
  if (embedded) await sql`pragma foreign_keys = on`.execute(db);
}

/** Applies those of `wanted` that are missing. Call it within `changingSchema`. */
export async function applyMigrations(tx: Db, wanted = Object.keys(MIGRATIONS)): Promise<void> {
  await CREATE_LEDGER.execute(tx);
  const applied = await readApplied(tx);
  for (const [name, apply] of Object.entries(MIGRATIONS)) {
    if (applied.includes(name) || !wanted.includes(name)) continue;
    await apply(tx);
    await tx.insertInto('migrations').values({ name }).execute();
  }
}

/** As `appliedMigrations`, without writing anything. */
export async function peekMigrations(db: Db): Promise<string[]> {
  const ledger =
    engineOf(db) === 'sqlite'
      ? sql`select 1 from sqlite_schema where name = 'migrations'`
      : sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'migrations'`;
  return (await ledger.execute(db)).rows.length > 0 ? readApplied(db) : [];
}

async function readApplied(db: Db): Promise<string[]> {
  const names = (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);
  if (names.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError('This database was written by a newer Campus Portal. Upgrade the program to open it.');
  }
  return names;
}

async function exclusively(db: Db, work: (tx: Db) => Promise<unknown>): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (engineOf(tx) === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await work(tx);
  });
}
