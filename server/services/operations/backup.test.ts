import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { filesApi } from '#models/files/files.api';
import { startCampus } from '../../campus.testing';
import type { Settings } from '../../config/settings';
import { collegeAt } from '../../data/operations/operations';
import { openServer } from '../../serve';
import { SIGN_IN_TABLES } from '../../storage/backup/format';
import { openDatabase } from '../../storage/database';
import { peekMigrations } from '../../storage/migrate';
import { MIGRATIONS } from '../../storage/migrations';
import { backUp } from './backup';
import { emptyPlace, openDemoCampus, scratchFolder } from './operations.testing';
import { restoreBackup } from './restore';

const newFile = () => join(scratchFolder(), 'campus.tar.gz');
const listing = (folder: string) => readdirSync(folder).sort();
const contentsOf = (folder: string) =>
  listing(folder).map((name) => [name, readFileSync(join(folder, name), 'base64')]);

/** Read by other means than the backup's own, so that a table which it misses shows up. */
async function everyRow(settings: Settings) {
  const db = await openDatabase(settings);
  const names = settings.databaseUrl
    ? sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql<{ name: string }>`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`;
  const tables = {};
  for (const { name } of (await names.execute(db)).rows) {
    // A restore starts these afresh.
    if ([...SIGN_IN_TABLES, 'feeCounters'].includes(name)) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows
      .map((row) => JSON.stringify(row))
      .filter((row) => !row.includes('"action":"backup.'))
      .sort();
  }
  await db.destroy();
  return tables;
}

async function serve(settings: Settings) {
  const server = await openServer(settings);
  onTestFinished(server.close);
  return server;
}

function addMigration(apply: (typeof MIGRATIONS)[string]) {
  MIGRATIONS['999-later'] = apply;
  const remove = () => void delete MIGRATIONS['999-later'];
  onTestFinished(remove);
  return remove;
}

test('the sample college goes to the embedded database and back with every row, upload and font', async () => {
  const demo = await openDemoCampus();
  onTestFinished(demo.close);
  mkdirSync(demo.settings.fontsDir);
  writeFileSync(join(demo.settings.fontsDir, `思源 ${'long'.repeat(30)}.ttf`), 'glyphs');
  const original = await everyRow(demo.settings);
  expect(original['attendance'].length).toBeGreaterThan(1000);

  let from = demo.settings;
  for (const to of [await emptyPlace({ embedded: true }), await emptyPlace()]) {
    const file = newFile();
    const written = await backUp(from, file);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(await restoreBackup(to, file)).toEqual(written);
    expect(await everyRow(to)).toEqual(original);
    expect(contentsOf(join(to.dataDir, 'files'))).toEqual(contentsOf(join(from.dataDir, 'files')));
    expect(contentsOf(to.fontsDir)).toEqual(contentsOf(from.fontsDir));
    from = to;
  }
}, 120_000);

test('a backup taken during writes holds each of them whole or not at all', async () => {
  const campus = await startCampus();
  const [file, place] = [newFile(), await emptyPlace()];
  let isDone = false;
  const backup = backUp(campus.runtime.settings, file).finally(() => (isDone = true));
  while (!isDone) await campus.course().then(() => new Promise(setImmediate));
  await backup;
  await restoreBackup(place, file);
  const { courses, auditLog } = await everyRow(place);
  expect(auditLog.filter((row) => row.includes('course.create'))).toHaveLength(courses.length);
});

test('nothing is overwritten, and no campus is made by a backup of none', async () => {
  const { settings } = (await startCampus()).runtime;
  const [file, place] = [newFile(), await emptyPlace()];
  await expect(backUp(place, file)).rejects.toThrow('There is no campus');
  expect([existsSync(place.dataDir), listing(dirname(file))]).toEqual([false, []]);
  await backUp(settings, file);
  await expect(backUp(settings, file)).rejects.toThrow('exists already');
  await expect(restoreBackup(settings, file)).rejects.toThrow('Test College is already in');
});

test('a backup that fails leaves no file, and one that finds an upload lost says so', async () => {
  const { admin, runtime } = await startCampus();
  await admin.call(filesApi.upload, {}, { file: new File(['notes'], 'notes.txt') });
  const folder = join(runtime.settings.dataDir, 'files');
  const [stored, file] = [join(folder, listing(folder)[0]), newFile()];
  await expect(backUp(runtime.settings, file, { signal: AbortSignal.abort() })).rejects.toThrow();
  writeFileSync(stored, 'no');
  await expect(backUp(runtime.settings, file)).rejects.toThrow('should hold 5');
  expect(listing(dirname(file))).toEqual([]);
  rmSync(stored);
  expect(await backUp(runtime.settings, file)).toMatchObject({ files: 0, missingFiles: 1 });
});

test('an archive that is damaged anywhere is refused before anything is made', async () => {
  const [file, place] = [newFile(), await emptyPlace()];
  await backUp((await startCampus()).runtime.settings, file);
  const whole = readFileSync(file);
  const places = Array.from({ length: 20 }, (_, index) => Math.floor(((index + 0.5) / 30) * whole.length));
  const flipped = places.slice(0, 10).map((at) => whole.map((byte, index) => (index === at ? byte ^ 0x55 : byte)));
  for (const bytes of ['', 'email,name\n', ...places.map((at) => whole.subarray(0, at)), ...flipped]) {
    writeFileSync(file, bytes);
    await expect(restoreBackup(place, file)).rejects.toThrow('is damaged');
  }
  expect(existsSync(place.dataDir)).toBe(false);
});

test('an older backup is migrated, a failed restore leaves nothing, and a newer backup is refused', async () => {
  const { admin, runtime } = await startCampus();
  await admin.call(filesApi.upload, {}, { file: new File(['notes'], 'notes.txt') });
  const [older, newer, place] = [newFile(), newFile(), await emptyPlace()];
  addMigration(() => Promise.reject(new Error('No good')));
  await backUp(runtime.settings, older);
  await expect(restoreBackup(place, older)).rejects.toThrow('No good');
  expect([existsSync(place.dataDir), await collegeAt(place)]).toEqual([false, undefined]);

  const remove = addMigration(
    async (db) => void (await db.updateTable('institution').set({ name: 'Later' }).execute()),
  );
  await restoreBackup(place, older);
  expect((await collegeAt(place))?.name).toBe('Later');
  await backUp(place, newer);
  remove();
  await expect(restoreBackup(await emptyPlace(), newer)).rejects.toThrow('newer Campus Portal');
});

test('the embedded database is copied each day, seven are kept, and one is made before a migration', async () => {
  const campus = await startCampus({ environment: { DATABASE_URL: '' }, now: '2030-03-01T02:00:00Z' });
  const { settings } = campus.runtime;
  for (let day = 1; day <= 9; day++) {
    campus.clock.set(`2030-03-0${day}T02:00:00Z`);
    await campus.runJobs();
  }
  const before = Object.keys(MIGRATIONS);
  addMigration(async () => undefined);
  await serve(settings);
  const copies = join(settings.dataDir, 'copies');
  const days = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2030-03-0${day}.sqlite`);
  expect(listing(copies)).toEqual([`before-upgrade-${before.at(-1)}.sqlite`, ...days]);

  const dataDir = scratchFolder();
  writeFileSync(join(dataDir, 'campus.sqlite'), readFileSync(join(copies, listing(copies)[0])));
  expect(await collegeAt({ dataDir, databaseUrl: undefined })).toEqual({ name: 'Test College', migrations: before });
  expect(await peekMigrations(campus.db)).toContain('999-later');
});
