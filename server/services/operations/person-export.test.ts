import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { auditApi, personExportApi } from '#models/operations/operations.api';
import { PERSON_HOLDINGS } from '../../data/operations/person-holdings';
import { tablesMadeBy } from '../../storage/blueprint';
import { MIGRATIONS } from '../../storage/migrations';
import { referrersTo } from '../../storage/referrers';
import { openDemoCampus } from './operations.testing';

let demo: Awaited<ReturnType<typeof openDemoCampus>>;
beforeAll(async () => void (demo = await openDemoCampus()), 120_000);
afterAll(() => demo.close());

async function exportOf(id: string) {
  const { 'data.json': json, ...files } = unzipSync(
    (await demo.college.admin.send(personExportApi.download, { id })).bytes,
  );
  return { text: strFromU8(json), data: JSON.parse(strFromU8(json)), files };
}

test('every column that refers to a person is exported, or listed with the reason why not', async () => {
  const byKey = (await referrersTo(demo.db, 'users')).map(({ table, column }) => `${table}.${column}`);
  const byName = (await tablesMadeBy(Object.keys(MIGRATIONS))).flatMap((table) =>
    table.columns
      .filter(({ name }) => /(user|student|person|actor|author|faculty)Id$|[a-z]By$/i.test(name))
      .map(({ name }) => `${table.name}.${name}`),
  );
  expect(Object.keys(PERSON_HOLDINGS).sort()).toEqual([...new Set(['users.id', ...byKey, ...byName])].sort());
});

test("a student's export has their records by name, their files, and only published marks", async () => {
  const { db, college } = demo;
  const { id, user } = college.student;
  const own = (table) => db.selectFrom(table).selectAll().where('studentId', '=', id).execute();
  const { data, files } = await exportOf(id);
  expect(data.account).toMatchObject([{ name: user.name, email: user.email }]);
  expect(data.attendance).toHaveLength((await own('attendance')).length);
  expect(data.enrolments[0].course).toMatch(/\w+ \w+/);
  expect(data.studentRecord).toMatchObject([{ fields: { Hostel: 'Birch Hall' } }]);
  expect(data.payments.length).toBeGreaterThan(0);
  const published = (await db.selectFrom('publishedPapers').select('paperId').execute()).map(({ paperId }) => paperId);
  expect(data.marks).toHaveLength((await own('marks')).filter(({ paperId }) => published.includes(paperId)).length);
  const versions = (await own('submissions')).map((version) => version.id);
  const handedIn = await db
    .selectFrom('submissionFiles')
    .select('fileId')
    .where('submissionId', 'in', versions)
    .execute();
  const fileIds = [...handedIn, ...(await own('absences'))].flatMap(({ fileId }) => fileId ?? []);
  expect(Object.keys(files)).toHaveLength(new Set(fileIds).size);
  const [latest] = (await college.admin.call(auditApi.list, { personId: id, q: 'exported' })).items;
  expect(latest.actorId).toBe(college.admin.id);
});

test.each(['student', 'lecturer', 'admin'])(
  'the export of the %s has no credential, and names nobody else',
  async (who) => {
    const { id } = demo.college[who];
    const { text, data } = await exportOf(id);
    expect(text).not.toMatch(/argon2|"\w*(hash|token|secret|key)\w*":/i);
    // What they wrote to everyone may name a colleague.
    const rest = JSON.stringify({ ...data, announcementsWritten: [] });
    const others = await demo.db.selectFrom('users').select(['name', 'email']).where('id', '<>', id).execute();
    expect(others.filter(({ name, email }) => rest.includes(name) || rest.includes(email))).toEqual([]);
  },
);

test("each of the sample college's audit entries has a kind, and details in words", async () => {
  const { admin } = demo.college;
  expect((await admin.call(auditApi.list, { kind: 'other' })).items).toEqual([]);
  const samples = demo.db.selectFrom('auditLog').select(({ fn }) => fn.max('id').as('id'));
  for (const { id } of await samples.groupBy('action').execute()) {
    const { details } = await admin.call(auditApi.read, { id });
    for (const line of details) expect(Object.values(line).join(' ')).not.toMatch(/[{}]|\[object|undefined|Record \d/);
  }
});
