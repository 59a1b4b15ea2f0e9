import { existsSync } from 'node:fs';
import { mkdir, rm, rmdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OperatorError } from '../../config/operator-error';
import type { Settings } from '../../config/settings';
import { collegeAt, collegeIn, listStoredFiles } from '../../data/operations/operations';
import { checkArchive, readArchive, type Bytes } from '../../storage/backup/archive';
import { damagedBackup, readArchiveFile } from '../../storage/backup/archive-file';
import { MANIFEST, manifest, type BackupContents, type Manifest } from '../../storage/backup/format';
import { makeTables } from '../../storage/backup/make-tables';
import { insertPage, setLastId } from '../../storage/backup/table-rows';
import { embeddedDatabaseFile, openDatabase, type Db } from '../../storage/database';
import { claimEmbeddedDatabase, lockFile } from '../../storage/engines/embedded-lock';
import { storageFailure } from '../../storage/engines/failures';
import type { FileStore } from '../../storage/files/file-store';
import { applyMigrations, changingSchema } from '../../storage/migrate';
import { MIGRATIONS } from '../../storage/migrations';
import { openFileStore } from '../../storage/files/open-file-store';
import { writeWhole } from '../../storage/files/whole-file';
import { systemClock } from '../engine/runtime';
import { startAfresh } from './after-restore';
import { describeLocation } from './existing-campus';

const ABANDONED_SECONDS = 5;
const ENTRY_NAME = /^(?:tables\/(?<table>\w+)\/\d+\.json|files\/(?<key>[\w-]+)|fonts\/(?<font>[^/\\]+))$/;

interface RestoreOptions {
  /** For an encrypted backup. */
  identityFile?: string;
  signal?: AbortSignal;
}

/** Steps that take back what has been made so far. */
type Undo = (() => Promise<unknown>)[];

async function checkedManifest(file: string, { identityFile, signal }: RestoreOptions): Promise<Manifest> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const source = await readArchiveFile(file, identityFile);
  const { data } = manifest.safeParse(JSON.parse(await checkArchive(source, MANIFEST, damagedBackup(file), signal)));
  if (data?.migrations.every((name) => Object.hasOwn(MIGRATIONS, name))) return data;
  throw new OperatorError('This backup was made by a newer Campus Portal. Upgrade the program to restore it.');
}

function refuseToOverwrite(settings: Settings, college: { name: string } | undefined): void {
  if (!college) return;
  throw new OperatorError(
    `${college.name} is already in ${describeLocation(settings)}. Restore into an empty data folder or database.`,
  );
}

/** Undoing removes only what was not there before, and a folder only if it is empty again. */
async function prepareFolders({ dataDir, fontsDir }: Settings, undo: Undo): Promise<void> {
  const folders = [dataDir, fontsDir, join(dataDir, 'files'), join(dataDir, 'incoming')];
  for (const folder of folders) if (!existsSync(folder)) undo.push(() => rmdir(folder));
  const database = embeddedDatabaseFile(dataDir);
  for (const file of [lockFile(dataDir), database, `${database}-wal`, `${database}-shm`])
    if (!existsSync(file)) undo.push(() => rm(file));
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
}

/** A college that moves to PostgreSQL keeps its file store. What is there already is neither replaced nor undone. */
async function restoreUpload(store: FileStore, key: string, bytes: Bytes, undo: Undo): Promise<void> {
  const present = await store.open(key);
  if (present) return void present.destroy();
  await store.put(key, bytes);
  undo.push(() => store.remove(key));
}

async function restoreFont(file: string, bytes: Bytes, undo: Undo): Promise<void> {
  if (existsSync(file)) return;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeWhole(file, (partial) => writeFile(partial, bytes));
  undo.push(() => rm(file));
}

/** The records go in as one transaction, on either engine, and are migrated before it commits. */
export async function restoreBackup(
  settings: Settings,
  file: string,
  options: RestoreOptions = {},
): Promise<BackupContents> {
  const { identityFile, signal } = options;
  refuseToOverwrite(settings, await collegeAt(settings));
  const { college, takenAt, migrations, lastIds } = await checkedManifest(file, options);
  const contents = { college, takenAt, rows: 0, files: 0, missingFiles: 0 };
  const store = openFileStore(settings);
  const undo: Undo = [];
  let isCommitting = false;

  async function fill(tx: Db): Promise<void> {
    refuseToOverwrite(settings, await collegeIn(tx));
    const tables = await makeTables(tx, migrations);
    await store.removeUnfinished(ABANDONED_SECONDS);
    await readArchive(await readArchiveFile(file, identityFile), async (path, bytes) => {
      signal?.throwIfAborted();
      const { table, key, font } = ENTRY_NAME.exec(path)?.groups ?? {};
      const shape = tables.find(({ name }) => name === table);
      if (table && !shape) throw new OperatorError(`This backup holds a table, ${table}, that this program lacks.`);
      if (shape) contents.rows += await insertPage(tx, shape, await text(bytes));
      if (font) await restoreFont(join(settings.fontsDir, font), bytes, undo);
      if (key) await restoreUpload(store, key, bytes, undo).then(() => contents.files++);
    });
    for (const [table, last] of Object.entries(lastIds)) if (last > 0) await setLastId(tx, table, last);
    await applyMigrations(tx);
    contents.missingFiles = (await listStoredFiles(tx)).length - contents.files;
    await startAfresh(tx, systemClock(), takenAt);
    // A connection that is lost during the commit may have committed, and then the records need their uploads.
    isCommitting = true;
  }

  await prepareFolders(settings, undo);
  const release = await claimEmbeddedDatabase(settings);
  try {
    const db = await openDatabase(settings);
    await changingSchema(db, fill).finally(() => db.destroy());
    return contents;
  } catch (error) {
    const mayHaveCommitted = isCommitting && storageFailure(error) === 'unavailable';
    if (!mayHaveCommitted) for (const step of undo.reverse()) await step().catch(() => undefined);
    throw error;
  } finally {
    release();
  }
}
