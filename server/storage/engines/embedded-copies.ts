import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../config/operator-error';
import { embeddedDatabaseFile, openDatabase, type DatabaseLocation } from '../database';
import { unlessMissing } from '../files/folder-file-store';
import { isCurrent, peekMigrations } from '../migrate';
import { PARTIAL, writeWhole } from '../files/whole-file';

const KEPT = { daily: 7, 'before-upgrade': 3 };
type Series = keyof typeof KEPT;

const folderIn = (dataDir: string): string => join(dataDir, 'copies');

/** The newest first. */
async function filesOf(dataDir: string, series: Series): Promise<string[]> {
  const names = (await readdir(folderIn(dataDir)).catch(unlessMissing)) ?? [];
  const own = names.filter((name) => name.startsWith(`${series}-`)).sort();
  return own.reverse().map((name) => join(folderIn(dataDir), name));
}

async function checkRoom(dataDir: string): Promise<void> {
  const [{ size }, { bavail, bsize }] = await Promise.all([stat(embeddedDatabaseFile(dataDir)), statfs(dataDir)]);
  // A copy must never be what fills the disk.
  if (bavail * bsize < 2 * size) throw new OperatorError(`${dataDir} has too little free space to copy the database.`);
}

/** Copies a few pages at a time, between requests. Labels sort by age, and the oldest copies are dropped. */
export async function copyEmbeddedDatabase(dataDir: string, series: Series, label: string): Promise<void> {
  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  for (const file of await filesOf(dataDir, series)) if (file.includes(PARTIAL)) await rm(file, { force: true });
  await checkRoom(dataDir);
  const { default: Sqlite } = await import('better-sqlite3');
  const source = new Sqlite(embeddedDatabaseFile(dataDir), { readonly: true });
  try {
    // An open read fixes the moment that is copied. Without one, every write would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await writeWhole(join(folderIn(dataDir), `${series}-${label}.sqlite`), (partial) => source.backup(partial));
  } finally {
    source.close();
  }
  const copies = (await filesOf(dataDir, series)).filter((file) => file.endsWith('.sqlite'));
  for (const file of copies.slice(KEPT[series])) await rm(file, { force: true });
}

/** Named for the last migration that it holds, so that an upgrade which keeps failing pushes out no older copy. */
export async function copyBeforeUpgrade(location: DatabaseLocation): Promise<void> {
  if (location.databaseUrl || !existsSync(embeddedDatabaseFile(location.dataDir))) return;
  const db = await openDatabase(location);
  const applied = await peekMigrations(db).finally(() => db.destroy());
  const last = applied.at(-1);
  if (last && !isCurrent(applied)) await copyEmbeddedDatabase(location.dataDir, 'before-upgrade', last);
}

export async function lastDailyCopyAt(dataDir: string): Promise<string | undefined> {
  const newest = (await filesOf(dataDir, 'daily')).find((file) => file.endsWith('.sqlite'));
  return newest && (await stat(newest)).mtime.toISOString();
}
