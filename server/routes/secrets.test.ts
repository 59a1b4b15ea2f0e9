import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DUTIES } from '#models/access/duties';
import { can, fullStandingOf } from '#models/access/who';
import type { Route } from '#models/base/contract';
import { filesApi } from '#models/files/files.api';
import { groupsApi } from '#models/people/groups.api';
import { Records } from '../../bench/drills/records';
import { isId, schemaOf, ValidInputs, type Schema } from '../../bench/drills/valid-input';
import { useDemo } from '../demo.testing';
import { pdfText } from '../providers/pdf/read-pdf.testing';
import { upload, type Answer } from '../services/stage/actor';
import { referrersTo } from '../storage/referrers';
import { AREAS } from './areas';
import { AUDIT_READERS, SECRETS } from './secrets.testing';

const demo = useDemo();
const ROUTES = AREAS.flatMap(({ endpoints }) => endpoints.map(({ route }) => route)).filter(
  ({ who }) => who !== 'public',
);
const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const wordFor = (secret: string) => `Zq${secret}Zq`;

async function inputMaker() {
  let seed = 7;
  const run = { random: () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 };
  return new ValidInputs(run as never, demo.college, await Records.read(demo.server.runtime.database));
}

async function textOf({ bytes, headers }: Answer) {
  const start = bytes.toString('latin1', 0, 4);
  const parts = start.startsWith('PK') ? Object.entries(unzipSync(bytes)).flat() : [bytes];
  const body = start === '%PDF' ? await pdfText(bytes) : parts.map((part) => Buffer.from(part).toString()).join(' ');
  return `${String(headers['content-disposition'])} ${body}`;
}

let added = 0;
const add = (role, details = {}) =>
  demo.college.stage.addPerson({ role, name: `Newcomer ${++added}`, email: `new${added}@college.example`, ...details });

async function plant() {
  const db = demo.server.runtime.database;
  for (const [secret, { columns }] of Object.entries(SECRETS)) {
    for (const entry of columns) {
      const [, table, name, condition] = /^(\w+)\.(\w+) ?(.*)$/.exec(entry)!;
      const [column, word] = [sql.id(name!), sql.lit(`${wordFor(secret)} `)];
      await sql`update ${sql.table(table!)} set ${column} = case when ${column} like '[%'
        then replace(${column}, '"label":"', '"label":"' || ${word}) else ${word} || ${column} end
        where ${sql.raw(condition || 'true')}`.execute(db);
    }
  }
  const entry = { at: '2100-01-01T00:00:00.000Z', action: 'test.plant', search: '', personId: demo.college.student.id };
  const entries = Object.keys(AUDIT_READERS).map((kind) => ({ ...entry, kind, summary: wordFor(`audit${kind}`) }));
  return db
    .insertInto('auditLog')
    .values(entries as never)
    .returning('id')
    .execute();
}

/** Several requests for each read: bare, with the ids of real records, and as each kind of export. */
async function everyRead(auditIds: { id: string }[]) {
  const inputs = await inputMaker();
  const { student, lecturer } = demo.college;
  const files = await demo.server.runtime.database.selectFrom('files').select('id').execute();
  const reads = ROUTES.filter(({ method }) => method === 'GET').flatMap((route) => {
    const schema = schemaOf(route);
    const fields = Object.entries(schema.properties ?? {});
    const bare = () => inputs.make(route, schema, { studentId: student.id, userId: lecturer.id }, 0);
    const own = route.path.startsWith('/users/:id') ? [student, lecturer] : route.path === '/audit/:id' ? auditIds : [];
    const given = [
      ...[bare(), bare(), bare()],
      ...own.map(({ id }) => ({ ...bare(), id })),
      ...fields.flatMap(([name, shape]) =>
        isId(shape) && name !== 'id' ? [student.id, lecturer.id, '1'].map((id) => ({ ...bare(), [name]: id })) : [],
      ),
      ...(schema.properties?.['format']?.enum ?? []).map((format) => ({ ...bare(), format })),
    ];
    return [...new Map(given.map((input) => [JSON.stringify(input), [route, input] as const])).values()];
  });
  return [...reads, ...files.map(({ id }) => [filesApi.download, { id }] as const)];
}

function namesOthers(schema: Schema, name = ''): boolean {
  const inner = [...(schema.anyOf ?? []), ...(schema.items ? [schema.items] : [])];
  return (
    (isId(schema) && /^(studentId|userId|personId|teacherId|fileId|\w+FileId)s?$/.test(name)) ||
    inner.some((shape) => namesOthers(shape, name)) ||
    Object.entries(schema.properties ?? {}).some(([field, shape]) => namesOthers(shape, field))
  );
}

test("an id in a query or body never reaches a stranger's record", { timeout: 300_000 }, async () => {
  const db = demo.server.runtime.database;
  const stranger = await add('student', { name: wordFor('stranger'), studentNo: 'Z1' });
  const fileId = await upload(stranger, `${wordFor('stranger')}.txt`, 'Private');
  const swap = (name: string, value: unknown): unknown => {
    if (Array.isArray(value)) return value.map((item) => swap(name.replace(/s$/, ''), item));
    if (value && typeof value === 'object')
      return Object.fromEntries(Object.entries(value).map(([field, inner]) => [field, swap(field, inner)]));
    return /fileId$/i.test(name) ? fileId : /^(student|user|person|teacher)Id$/.test(name) ? stranger.id : value;
  };
  const places = [
    ...(await referrersTo(db, 'users')).map((place) => ({ ...place, id: stranger.id })),
    ...(await referrersTo(db, 'files')).map((place) => ({ ...place, id: fileId })),
  ];
  // An announcement to everyone rightly reaches the stranger's notifications.
  const counts = places
    .filter(({ table }) => table !== 'inbox')
    .map(({ table, column, id }) => sql`(select count(*) from ${sql.table(table)} where ${sql.id(column)} = ${id})`);
  const mentions = async () => (await sql`select ${sql.join(counts, sql` + `)} as rows`.execute(db)).rows;
  const before = await mentions();

  const inputs = await inputMaker();
  const reached = [];
  let tried = 0;
  for (const caller of [demo.college.student, demo.college.lecturer]) {
    const standing = { id: caller.id, ...fullStandingOf(caller.user.role) };
    const own = { userId: caller.id, ...(caller.user.role === 'student' && { studentId: caller.id }) };
    for (const route of ROUTES.filter((each) => can(standing, each.who as never) && namesOthers(schemaOf(each)))) {
      for (let turn = 0; turn < 8; turn++, tried++) {
        const input = swap('', inputs.make(route, schemaOf(route), own, 1 - turn / 8)) as object;
        if ((await textOf(await caller.send(route, input))).includes(wordFor('stranger'))) reached.push(nameOf(route));
      }
      expect(await mentions(), `${nameOf(route)} as ${caller.user.role}`).toEqual(before);
    }
  }
  expect(reached).toEqual([]);
  expect(tried).toBeGreaterThan(100);
});

test('each duty reads its own secrets, and no other by any route, export or file', { timeout: 300_000 }, async () => {
  const { admin } = demo.college;
  const reads = await everyRead(await plant());
  const department = await admin.call(groupsApi.create, { kind: 'departments', name: 'Empty' });
  const readers = {
    student: await add('student'),
    faculty: await add('faculty'),
    head: await add('faculty'),
    none: await add('admin'),
  };
  await admin.call(groupsApi.setHead, { id: department.id, userId: readers.head.id });
  for (const duty of DUTIES) readers[duty] = await add('admin', { duties: [duty] });
  const allowed = [
    ...Object.entries(SECRETS).map(([secret, { readers }]) => [secret, readers]),
    ...Object.entries(AUDIT_READERS).map(([kind, readers]) => [`audit${kind}`, readers]),
  ];

  for (const [name, reader] of Object.entries(readers)) {
    const seenAt = new Map<string, string>();
    for (const [route, input] of reads) {
      const answer = await reader.send(route, input);
      expect(answer.status, `${nameOf(route)} ${JSON.stringify(input)} as ${name}`).toBeLessThan(500);
      for (const [, secret] of (await textOf(answer)).matchAll(/Zq([a-z]+)Zq/g)) seenAt.set(secret!, nameOf(route));
    }
    seenAt.delete('stranger');
    const own = allowed.filter(([, who]) => who!.split(' ').includes(name)).map(([secret]) => secret);
    expect.soft([...seenAt.keys()].sort(), `${name} read ${JSON.stringify([...seenAt])}`).toEqual(own.sort());
  }
});
