import { statSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startCampus, useCampus } from '../campus.testing';
import { matches } from '../data/query/paging';
import { embeddedDatabaseFile } from './database';
import { migrate } from './migrate';
import { prepared } from './prepared';
import { isKeyName } from './rows';

const campus = useCampus();
const onPostgres = !!process.env['TEST_DATABASE_URL'];
const cohortNames = async (db = campus.db) =>
  (await db.selectFrom('cohorts').select('name').execute()).map(({ name }) => name);

test.skipIf(onPostgres)('the embedded database syncs every commit, and is private to its owner', async () => {
  expect((await sql`pragma synchronous`.execute(campus.db)).rows).toEqual([{ synchronous: 2 }]);
  expect((await sql`pragma foreign_keys`.execute(campus.db)).rows).toEqual([{ foreign_keys: 1 }]);
  expect(statSync(embeddedDatabaseFile(campus.runtime.settings.dataDir)).mode & 0o077).toBe(0);
});

test('keys are read as strings, flags as booleans and counts as numbers', async () => {
  const row = await campus.db
    .selectFrom('users')
    .select((eb) => ['id', 'active', 'departmentId', eb.fn.countAll().over().as('total')])
    .where('id', '=', campus.admin.id)
    .executeTakeFirst();
  expect(row).toEqual({ id: campus.admin.id, active: true, departmentId: null, total: 1 });
});

test.skipIf(onPostgres)('every key is named as one, and no query may name it otherwise', async () => {
  const { rows } = await sql<{ table: string; name: string }>`
    select own.name as "table", link."from" as name
    from sqlite_schema as own join pragma_foreign_key_list(own.name) as link`.execute(campus.db);
  expect(rows.filter(({ name }) => !isKeyName(name))).toEqual([]);
  await expect(campus.db.selectFrom('users').select('id as person').execute()).rejects.toThrow('only keys');
  await expect(campus.db.selectFrom('files').select('sizeBytes as grownBy').execute()).rejects.toThrow('only keys');
});

test('a prepared query may neither branch on its values nor compute with them', async () => {
  const users = (db = campus.db) => db.selectFrom('users').select('id');
  const branching = prepared((db, { email }: { email: string }) =>
    email ? users(db).where('email', '=', email) : users(db),
  );
  expect(await branching(campus.db, { email: campus.admin.user.email })).toEqual([{ id: campus.admin.id }]);
  await expect(branching(campus.db, { email: '' })).rejects.toThrow('branches');
  const computing = prepared((db, { q }: { q: string }) => users(db).where('search', 'like', `%${q}%`));
  await expect(computing(campus.db, { q: 'ada' })).rejects.toThrow('computes');
});

test('a list may be empty or huge, also in a prepared query', async () => {
  const among = prepared((db, { ids }: { ids: string[] }) =>
    db.selectFrom('users').select('id').where('id', 'in', ids),
  );
  const huge = Array.from({ length: 70_000 }, (_, index) => String(index + 1));
  expect(await among(campus.db, { ids: [] })).toEqual([]);
  expect(await among(campus.db, { ids: huge })).toEqual([{ id: campus.admin.id }]);
  expect(await campus.db.selectFrom('users').select('id').where('id', 'not in', []).execute()).toHaveLength(1);
});

test('a search takes % and _ as they are', async () => {
  const hits = async (q: string) =>
    (await campus.db.selectFrom('users').select('id').where(matches(q, 'search')).execute()).length;
  expect([await hits('ADÁ adm'), await hits('%'), await hits('a_a')]).toEqual([1, 0, 0]);
});

test('others neither see nor wait for an open transaction, and its failure leaves nothing', async () => {
  const failing = campus.db.transaction().execute(async (tx) => {
    await tx.insertInto('cohorts').values({ name: 'Unfinished', search: 'unfinished' }).execute();
    expect([await cohortNames(tx), await cohortNames()]).toEqual([['Unfinished'], []]);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await cohortNames()).toEqual([]);
});

test('the audit log cannot be changed', async () => {
  await expect(campus.db.updateTable('auditLog').set({ summary: '' }).execute()).rejects.toThrow('append-only');
  await expect(campus.db.deleteFrom('auditLog').execute()).rejects.toThrow('append-only');
});

test('a database from a newer program is refused', async () => {
  const { db } = await startCampus();
  await db.insertInto('migrations').values({ name: '999-future' }).execute();
  await expect(migrate(db)).rejects.toThrow('newer Campus Portal');
});
