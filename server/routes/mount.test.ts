import { describe, expect, onTestFinished, test } from 'vitest';
import * as z from 'zod/mini';
import { authApi } from '#models/accounts/auth.api';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { groupsApi } from '#models/people/groups.api';
import { peopleApi } from '#models/people/people.api';
import { preferencesApi } from '#models/accounts/preferences.api';
import { startCampus, useCampus } from '../campus.testing';
import { replyWriter } from './output';
import { attendanceBookApi } from '#models/attendance/attendance.api';
import { filesApi } from '#models/files/files.api';

const campus = useCampus();
const keyed = (key: string) => ({ headers: { 'idempotency-key': key } });

function raw(payload: string, headers = {}) {
  const all = { authorization: `Bearer ${campus.admin.accessToken()}`, 'content-type': 'application/json', ...headers };
  return campus.app.inject({ method: 'POST', url: '/api/terms', headers: all, payload });
}

describe('an Idempotency-Key', () => {
  const cohort = (name: string, key: string, as = campus.admin) =>
    as.send(groupsApi.create, { kind: 'cohorts', name }, keyed(key));

  test('gives the first success again, also to repeats sent at once', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => cohort('Once', 'a')));
    answers.push(await cohort('Once', 'a'));
    expect(answers.map(({ status, body }) => [status, body])).toEqual(Array(4).fill([201, answers[0].body]));
    expect((await campus.admin.call(groupsApi.list, { kind: 'cohorts', q: 'once' })).total).toBe(1);
  });

  test('is refused with another body, but not for a new stamp, another order or a receipt of 1.0.0', async () => {
    await cohort('First', 'c');
    expect(await cohort('Second', 'c')).toMatchObject({ status: 422, body: { code: 'key_reused' } });
    await campus.db.updateTable('receipts').set({ bodyHash: null }).execute();
    expect((await cohort('Second', 'c')).body.name).toBe('First');

    const sync = (input) => campus.admin.send(attendanceBookApi.sync, input, keyed('d'));
    await sync({ sentAt: '2027-01-05T10:00:00Z', records: [] });
    expect((await sync({ records: [], sentAt: '2027-01-05T11:00:00Z' })).status).toBe(200);
  });

  test('gives an upload its first answer for the same file, and refuses another', async () => {
    const upload = (text: string) =>
      campus.admin.send(filesApi.upload, {}, { ...keyed('e'), file: new File([text], 'notes.txt') });
    const [first, again, other] = [await upload('One'), await upload('One'), await upload('Two')];
    expect([again.status, again.body, other.body.code]).toEqual([201, first.body, 'key_reused']);
  });

  test('belongs to one person, and does not remember a failure', async () => {
    expect((await cohort('', 'b')).status).toBe(422);
    expect((await cohort('Mine', 'b')).body.name).toBe('Mine');
    expect((await cohort('Theirs', 'b', await campus.person('admin'))).body.name).toBe('Theirs');
  });

  test('stores no password', async () => {
    const add = () =>
      campus.admin.call(peopleApi.create, { name: 'N', email: 'n@college.example', role: 'student' }, keyed('c'));
    const { temporaryPassword, ...person } = await add();
    expect(await add()).toEqual(person);
    expect(JSON.stringify(await campus.db.selectFrom('receipts').selectAll().execute())).not.toContain(
      temporaryPassword,
    );
  });
});

describe('bad input', () => {
  test.each([
    '{',
    '[]',
    'null',
    '"text"',
    '{"__proto__":{"a":1}}',
    '{"name":"a\\u0000","start":"2027-01-01","end":"2027-02-01"}',
  ])('%s is refused with a message', async (payload) => {
    const response = await raw(payload);
    expect([response.statusCode, response.json()]).toMatchObject([
      422,
      { code: expect.any(String), message: expect.any(String) },
    ]);
  });

  test('names each field', async () => {
    expect((await raw('{"start":"2027-02-30","end":"03/04/2027"}')).json().fields).toEqual({
      name: 'This is required.',
      start: 'Enter a valid date.',
      end: 'Enter a valid date.',
    });
  });

  test('past a limit is refused', async () => {
    expect((await raw(JSON.stringify({ name: 'x'.repeat(1_048_576) }))).statusCode).toBe(413);
    expect((await campus.admin.send(peopleApi.list, { limit: 501 })).status).toBe(422);
  });

  test.each(['abc', '0', '99999999999999999999'])('an id of %s is not found', async (id) => {
    expect((await campus.admin.send(coursesApi.read, { id })).status).toBe(404);
  });
});

test('a reply holds only what its contract names', async () => {
  const student = await campus.person('student');
  const { id } = await campus.course({ students: [student], faculty: [await campus.person('faculty')] });
  const course = await student.call(coursesApi.read, { id });
  expect(course).not.toHaveProperty('studentIds');
  expect(Object.keys(course.faculty[0])).toEqual(['id', 'name']);
});

test('a reply may use a rule with an exclusive bound', () => {
  const write = replyWriter({ ...authApi.me, reply: z.object({ amount: z.int().check(z.gt(0)) }) });
  expect(write({ amount: 5, hidden: true })).toBe('{"amount":5}');
});

test('each person has a rate limit of their own', async () => {
  const limited = await startCampus({ environment: { RATE_LIMIT: '3' } });
  const [busy, calm] = await limited.people('student', 2);
  for (let request = 0; request < 3; request++) await busy.call(authApi.me, {});
  expect(await busy.send(authApi.me)).toMatchObject({ status: 429, headers: { 'retry-after': expect.any(String) } });
  expect((await calm.send(authApi.me)).status).toBe(200);
});

test('only the two phone origins are allowed', async () => {
  const allowed = async (origin: string) =>
    (await campus.app.inject({ url: '/api/health', headers: { origin } })).headers['access-control-allow-origin'];
  const origins = ['capacitor://localhost', 'https://localhost', 'http://localhost', 'https://other.example'];
  expect(await Promise.all(origins.map(allowed))).toEqual([
    'capacitor://localhost',
    'https://localhost',
    undefined,
    undefined,
  ]);
});

test('the OpenAPI document describes the contracts', async () => {
  const { paths } = (await campus.app.inject('/api/openapi.json')).json();
  expect(paths['/api/terms'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'start',
    'end',
  ]);
  expect(paths['/api/courses/{id}'].get.parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
});

test('preferences are kept, and a partial save leaves the rest', async () => {
  const student = await campus.person('student');
  await student.call(preferencesApi.save, { theme: 'dark', textScale: 1.25 });
  await student.call(preferencesApi.save, { tiles: ['balance', 'classes'] });
  expect(await student.call(preferencesApi.read, {})).toMatchObject({
    theme: 'dark',
    textScale: 1.25,
    tiles: ['balance', 'classes'],
  });
  expect((await student.send(preferencesApi.save, { textScale: 1.6 })).status).toBe(422);
});

test('the event stream tells a student of their own changes, and of nobody else’s', async () => {
  const [student, other] = await campus.people('student', 2);
  const { id } = await campus.course();
  const address = await campus.app.listen({ host: '127.0.0.1', port: 0 });
  const response = await fetch(`${address}/api/events`, {
    headers: { authorization: `Bearer ${student.accessToken()}` },
  });
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  onTestFinished(() => reader.cancel());
  await reader.read();

  await other.call(preferencesApi.save, { theme: 'dark' });
  await campus.admin.call(enrolmentsApi.add, { id, studentIds: [student.id] });
  const { value } = await reader.read();
  expect(value).toMatch(/^data: \{"tags":\["courses"/);
  expect(value).not.toContain('preferences');
});
