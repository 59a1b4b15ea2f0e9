import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../config/operator-error';
import type { Settings } from '../../config/settings';
import { embeddedDatabaseFile, openDatabase, type Db } from '../../storage/database';
import { clearCopyMark, copiesFolder, markAsCopy, markedCopyTime } from '../../storage/engines/embedded-copies';
import { claimEmbeddedDatabase } from '../../storage/engines/embedded-lock';
import { writeWhole } from '../../storage/files/whole-file';
import { migrate } from '../../storage/migrate';
import { startAfresh } from './after-restore';

/** If the database is one of the server's own copies, however it was put in place, treats that as a restore. */
export async function settleIfCopy(db: Db, now: string): Promise<string | undefined> {
  const takenAt = await markedCopyTime(db);
  if (!takenAt) return undefined;
  return db.transaction().execute(async (tx) => {
    await startAfresh(tx, now, takenAt);
    await clearCopyMark(tx);
    return takenAt;
  });
}

/** Puts a copy of the embedded database in its place. What was there is kept, in the folder `setAside`. */
export async function goBackToCopy(
  settings: Settings,
  copy: string,
  now: string,
): Promise<{ takenAt: string; setAside: string }> {
  if (settings.databaseUrl)
    throw new OperatorError(`${copy} is a copy of the embedded database. Unset DATABASE_URL to go back to it.`);
  const database = embeddedDatabaseFile(settings.dataDir);
  if (copy === database)
    throw new OperatorError(`${copy} is the database itself. Name a file in ${copiesFolder(settings.dataDir)}.`);
  const setAside = join(copiesFolder(settings.dataDir), `replaced-${now.replace(/[:.]/g, '-')}`);
  const modifiedAt = (await stat(copy)).mtime.toISOString();
  const release = await claimEmbeddedDatabase(settings);
  try {
    await writeWhole(database, async (partial) => {
      await copyFile(copy, partial);
      // Those that 1.0.0 made have no mark. This also finds a file that is damaged, before anything is moved.
      await markAsCopy(partial, modifiedAt, { check: true });
      await mkdir(setAside, { recursive: true, mode: 0o700 });
      for (const ending of ['', '-wal', '-shm'])
        if (existsSync(database + ending)) await rename(database + ending, join(setAside, `campus.sqlite${ending}`));
    });
    const db = await openDatabase(settings);
    const settled = migrate(db).then(() => settleIfCopy(db, now));
    return { takenAt: (await settled.finally(() => db.destroy())) ?? modifiedAt, setAside };
  } finally {
    release();
  }
}
