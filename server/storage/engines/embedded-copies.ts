import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../../config/operator-error';
import { embeddedDatabaseFile, engineOf, openDatabase, type DatabaseLocation, type Db } from '../database';
import { unlessMissing } from '../files/folder-file-store';
import { isCurrent, peekMigrations } from '../migrate';
import { PARTIAL, writeWhole } from '../files/whole-file';

const KEPT = { daily: 7, 'before-upgrade': 3 };
const MINUTE_MS = 60_000;
type Series = keyof typeof KEPT;

export const copiesFolder = (dataDir: string): string => join(dataDir, 'copies');

/** The newest first. */
async function filesOf(dataDir: string, series: Series): Promise<string[]> {
  const names = (await readdir(copiesFolder(dataDir)).catch(unlessMissing)) ?? [];
  const own = names.filter((name) => name.startsWith(`${series}-`)).sort();
  return own.reverse().map((name) => join(copiesFolder(dataDir), name));
}

async function checkRoom(dataDir: string): Promise<void> {
  const [{ size }, { bavail, bsize }] = await Promise.all([stat(embeddedDatabaseFile(dataDir)), statfs(dataDir)]);
  // A copy must never be what fills the disk.
  if (bavail * bsize < 2 * size) throw new OperatorError(`${dataDir} has too little free space to copy the database.`);
}

/** Copies a few pages at a time, between requests. Labels sort by age, and the oldest copies are dropped. */
export async function copyEmbeddedDatabase(dataDir: string, series: Series, label: string): Promise<void> {
  await mkdir(copiesFolder(dataDir), { recursive: true, mode: 0o700 });
  for (const file of await filesOf(dataDir, series)) if (file.includes(PARTIAL)) await rm(file, { force: true });
  await checkRoom(dataDir);
  const { default: Sqlite } = await import('better-sqlite3');
  const source = new Sqlite(embeddedDatabaseFile(dataDir), { readonly: true });
  try {
    // An open read fixes the moment that is copied. Without one, every write would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await writeWhole(join(copiesFolder(dataDir), `${series}-${label}.sqlite`), async (partial) => {
      await source.backup(partial);
      await markAsCopy(partial, new Date().toISOString());
    });
  } finally {
    source.close();
  }
  const copies = (await filesOf(dataDir, series)).filter((file) => file.endsWith('.sqlite'));
  // Any that sort after this one were dated by a wrong clock, and go first.
  const later = copies.splice(
    0,
    copies.findIndex((file) => file.endsWith(`${series}-${label}.sqlite`)),
  );
  for (const file of [...copies, ...later].slice(KEPT[series])) await rm(file, { force: true });
}

/** A copy holds the minute of its making in the file's header, where the database in use holds 0. */
export async function markAsCopy(file: string, takenAt: string, { check = false } = {}): Promise<void> {
  const { default: Sqlite } = await import('better-sqlite3');
  const copy = new Sqlite(file);
  try {
    const isCampus = copy.prepare("select 1 from sqlite_schema where name = 'institution'").get() !== undefined;
    if (check && (!isCampus || copy.pragma('quick_check', { simple: true }) !== 'ok'))
      throw new OperatorError('That file is damaged, or is not a copy of a campus.');
    if (!copy.pragma('user_version', { simple: true }))
      copy.pragma(`user_version = ${Math.floor(Date.parse(takenAt) / MINUTE_MS)}`);
  } finally {
    copy.close();
  }
}

export async function markedCopyTime(db: Db): Promise<string | undefined> {
  if (engineOf(db) !== 'sqlite') return undefined;
  const { rows } = await sql<{ minute: number }>`select user_version as minute from pragma_user_version()`.execute(db);
  return rows[0]?.minute ? new Date(rows[0].minute * MINUTE_MS).toISOString() : undefined;
}

export async function clearCopyMark(db: Db): Promise<void> {
  await sql`pragma user_version = 0`.execute(db);
}

/** Named for the last migration that it holds, so that an upgrade which keeps failing pushes out no older copy. */
export async function copyBeforeUpgrade(location: DatabaseLocation): Promise<void> {
  if (location.databaseUrl || !existsSync(embeddedDatabaseFile(location.dataDir))) return;
  const db = await openDatabase(location);
  const applied = await peekMigrations(db).finally(() => db.destroy());
  const last = applied.at(-1);
  if (last && !isCurrent(applied)) await copyEmbeddedDatabase(location.dataDir, 'before-upgrade', last);
}

export async function lastDailyCopyAt(dataDir: string, today: string): Promise<string | undefined> {
  const newest = (await filesOf(dataDir, 'daily')).find(
    (file) => file.endsWith('.sqlite') && basename(file) <= `daily-${today}.sqlite`,
  );
  return newest && (await stat(newest)).mtime.toISOString();
}
