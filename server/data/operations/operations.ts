import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { embeddedDatabaseFile, engineOf, openDatabase, type DatabaseLocation, type Db } from '../../storage/database';
import { peekMigrations } from '../../storage/migrate';

/** Reads only what every version of the database has. Undefined until a campus has been set up there. */
export async function collegeIn(db: Db): Promise<{ name: string; migrations: string[] } | undefined> {
  const migrations = await peekMigrations(db);
  if (migrations.length === 0) return undefined;
  const row = await db.selectFrom('institution').select('name').executeTakeFirst();
  return row && { name: row.name, migrations };
}

/** The same, without making a folder or a database. */
export async function collegeAt(location: DatabaseLocation): ReturnType<typeof collegeIn> {
  if (!location.databaseUrl && !existsSync(embeddedDatabaseFile(location.dataDir))) return undefined;
  const db = await openDatabase(location);
  return collegeIn(db).finally(() => db.destroy());
}

/** Those that should have bytes. It reads every column, since an older database has no `removedAt` to ask for. */
export async function listStoredFiles(db: Db): Promise<{ storageKey: string; sizeBytes: number }[]> {
  const files = await db.selectFrom('files').selectAll().orderBy('id').execute();
  return files.filter(({ removedAt }) => !removedAt).map(({ storageKey, sizeBytes }) => ({ storageKey, sizeBytes }));
}

export async function countRows(db: Db, table: 'files' | 'devices' | 'users'): Promise<number> {
  const counting = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

export async function uploadedBytes(db: Db): Promise<number> {
  const summing = db.selectFrom('files').select(({ fn }) => fn.sum<number | null>('sizeBytes').as('bytes'));
  return (await summing.where('removedAt', 'is', null).executeTakeFirstOrThrow()).bytes ?? 0;
}

export async function databaseBytes(db: Db): Promise<number> {
  const size =
    engineOf(db) === 'sqlite'
      ? sql<number>`(select page_count * page_size from pragma_page_count(), pragma_page_size())`
      : sql<number>`pg_database_size(current_database())`;
  return (await db.selectNoFrom(size.as('bytes')).executeTakeFirstOrThrow()).bytes;
}

export async function lastStripeEventAt(db: Db): Promise<string | null> {
  const latest = db.selectFrom('stripeEvents').select(({ fn }) => fn.max<string | null>('receivedAt').as('at'));
  return (await latest.executeTakeFirstOrThrow()).at;
}

export async function clearAllFailures(db: Db): Promise<void> {
  await db.deleteFrom('throttles').execute();
}
