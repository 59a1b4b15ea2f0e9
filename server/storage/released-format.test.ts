import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from './database';
import { applyMigrations, changingSchema, migrate } from './migrate';
import { MIGRATIONS } from './migrations';

const LAST_MIGRATION_OF = { '1.0.0': '014-wider-fee-runs' };

// Colleges already have these tables, so a difference here needs a new migration and never a new snapshot.
test.each(Object.entries(LAST_MIGRATION_OF))('the tables of %s are unchanged, and migrate', async (release, last) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'campus-released-'));
  const db = await openDatabase({ dataDir, databaseUrl: undefined });
  onTestFinished(() => db.destroy().then(() => rm(dataDir, { recursive: true })));
  const released = Object.keys(MIGRATIONS).filter((name) => name <= last);
  await changingSchema(db, (tx) => applyMigrations(tx, released));

  const { rows } = await sql<{ sql: string }>`select sql from sqlite_schema where sql is not null`.execute(db);
  await expect(rows.map((row) => `${row.sql};\n`).join('')).toMatchFileSnapshot(`released/${release}.sql`);
  await migrate(db);
  expect(await db.selectFrom('migrations').select('name').execute()).toHaveLength(Object.keys(MIGRATIONS).length);
});
