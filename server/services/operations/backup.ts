import { createReadStream, existsSync, statSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Writable } from 'node:stream';
import { OperatorError } from '../../config/operator-error';
import type { Settings } from '../../config/settings';
import { VERSION } from '../../config/version';
import { listStoredFiles } from '../../data/operations/operations';
import { ArchiveWriter, textEntry, type Entry } from '../../storage/backup/archive';
import { writeArchiveFile } from '../../storage/backup/archive-file';
import { MANIFEST, SIGN_IN_TABLES, type BackupContents, type Manifest } from '../../storage/backup/format';
import { lastIdOf, pagesOf } from '../../storage/backup/table-rows';
import { tablesMadeBy } from '../../storage/blueprint';
import { openDatabase, type Db } from '../../storage/database';
import { unlessMissing } from '../../storage/files/folder-file-store';
import { peekMigrations } from '../../storage/migrate';
import { openFileStore } from '../../storage/files/open-file-store';
import { writeWhole } from '../../storage/files/whole-file';
import { audit } from '../engine/audit';
import { systemClock } from '../engine/runtime';
import { existingCampus } from './existing-campus';

type StoredFiles = Awaited<ReturnType<typeof listStoredFiles>>;

async function* records(tx: Db, contents: BackupContents): AsyncGenerator<Entry> {
  const migrations = await peekMigrations(tx);
  const tables = await tablesMadeBy(migrations);
  const lastIds: Manifest['lastIds'] = {};
  for (const { name, generatesIds } of tables) if (generatesIds) lastIds[name] = await lastIdOf(tx, name);
  const { college, takenAt } = contents;
  const manifest: Manifest = { product: 'campus-portal', version: VERSION, college, takenAt, migrations, lastIds };
  yield textEntry(MANIFEST, JSON.stringify(manifest, null, 2));
  for (const table of tables) {
    if (SIGN_IN_TABLES.some((name) => name === table.name)) continue;
    let page = 0;
    for await (const rows of pagesOf(tx, table)) {
      contents.rows += rows.length;
      yield textEntry(`tables/${table.name}/${++page}.json`, JSON.stringify(rows));
    }
  }
}

async function* fonts(folder: string): AsyncGenerator<Entry> {
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    const facts = await stat(join(folder, name));
    if (facts.isFile()) yield { path: `fonts/${name}`, size: facts.size, bytes: createReadStream(join(folder, name)) };
  }
}

async function* uploads(settings: Settings, files: StoredFiles, contents: BackupContents): AsyncGenerator<Entry> {
  const store = openFileStore(settings);
  for (const { storageKey, sizeBytes } of files) {
    const bytes = await store.open(storageKey);
    contents[bytes ? 'files' : 'missingFiles']++;
    if (bytes) yield { path: `files/${storageKey}`, size: sizeBytes, bytes };
  }
}

/**
 * The records are read in one transaction, which holds up no writer. The uploads that they name are read after it:
 * their bytes never change, and outlive their record by some hours.
 */
export async function backUp(
  settings: Settings,
  file: string,
  { recipients = [], signal }: { recipients?: string[]; signal?: AbortSignal } = {},
): Promise<BackupContents> {
  const campus = await existingCampus(settings);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory())
    throw new OperatorError(`${file} is a folder. Name the file to write, such as ${join(file, 'campus.tar.gz')}.`);
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Give the backup a new name.`);
  const contents = { college: campus.name, takenAt: systemClock(), rows: 0, files: 0, missingFiles: 0 };

  const fill = async (sink: Writable): Promise<void> => {
    const archive = new ArchiveWriter(sink, signal);
    const reader = await openDatabase(settings, { readonly: true });
    const files = await reader
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (tx) => {
        await archive.add(records(tx, contents), { compress: true });
        return listStoredFiles(tx);
      })
      .finally(() => reader.destroy());
    await archive.add(fonts(settings.fontsDir), { compress: true });
    await archive.add(uploads(settings, files, contents), { compress: false });
    await archive.seal();
  };
  await writeWhole(file, (partial) => writeArchiveFile(partial, recipients, fill));

  // An older database is backed up as it stands, and this program cannot write to it.
  if (campus.isCurrent) await recordBackup(settings, file, contents);
  return contents;
}

async function recordBackup(settings: Settings, file: string, contents: BackupContents): Promise<void> {
  const { takenAt, rows, files, missingFiles } = contents;
  const details = { file, records: rows, uploads: files, missingUploads: missingFiles };
  try {
    const db = await openDatabase(settings);
    const entry = { action: 'backup.create', summary: 'Took a backup', details } as const;
    await audit({ db, now: takenAt, user: null }, entry).finally(() => db.destroy());
  } catch (error) {
    throw new OperatorError(`${file} is complete, but the audit log could not record it: ${(error as Error).message}`);
  }
}
