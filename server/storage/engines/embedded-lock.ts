import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../../config/operator-error';
import type { DatabaseLocation } from '../database';

export function lockFile(dataDir: string): string {
  return join(dataDir, 'server.lock');
}

/**
 * Keeps a second server off the embedded database, where neither would hear of the other's changes. The lock is the
 * operating system's, so it ends with the process however that ends. Hold on to the function that releases it.
 */
export async function claimEmbeddedDatabase({ dataDir, databaseUrl }: DatabaseLocation): Promise<() => void> {
  if (databaseUrl) return () => undefined;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = lockFile(dataDir);
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  const { default: Sqlite } = await import('better-sqlite3');
  const lock = new Sqlite(file, { timeout: 1000 });
  try {
    // With the journal in memory, nothing is written, so the lock can be taken on a full disk.
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is using ${dataDir}. Stop it first; several servers need PostgreSQL.`);
  }
  return () => void lock.close();
}
