import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresAdapter } from 'kysely';
import type { Settings } from '../config/settings';
import type { Tables } from './tables';

/** The database, or an open transaction on it. */
export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
export type DatabaseLocation = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function embeddedDatabaseFile(dataDir: string): string {
  return join(dataDir, 'campus.sqlite');
}

/** Each engine's driver is loaded only when it is used. `readonly` is for a worker thread's own connection. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseLocation, { readonly = false } = {}): Promise<Db> {
  if (databaseUrl) {
    const { postgresDialect } = await import('./engines/postgres-dialect');
    const { wayToConnect } = await import('./engines/postgres-address');
    return new Kysely({ dialect: postgresDialect(await wayToConnect(databaseUrl)) });
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = embeddedDatabaseFile(dataDir);
  if (!existsSync(file)) writeFileSync(file, '', { mode: 0o600 });
  const { sqliteDialect } = await import('./engines/sqlite-dialect');
  return new Kysely({ dialect: sqliteDialect(file, readonly) });
}

export function engineOf(db: Db): Engine {
  return db.getExecutor().adapter instanceof PostgresAdapter ? 'postgres' : 'sqlite';
}
