import { once } from 'node:events';
import { readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { filesApi } from '#models/files/files.api';
import { LIMITS } from '#models/base/limits';
import { startCampus, useCampus } from '../../campus.testing';
import { DAY } from '../../config/lifetimes';
import { fileStoreOf } from './files';
import { addSeconds } from '../engine/time';

const campus = useCampus({ environment: { LOG_LEVEL: 'silent' } });
const stored = (folder: string, of = campus) => readdir(join(of.runtime.settings.dataDir, folder)).catch(() => []);
const everything = async () => [...(await stored('files')), ...(await stored('incoming'))];
const upload = (content, name = 'notes.txt', type = '', headers = {}) =>
  campus.admin.send(filesApi.upload, {}, { file: new File([content], name, { type }), headers });

test('a file comes back byte for byte, as an attachment that cannot run', async () => {
  const bytes = Buffer.from(Array.from({ length: 300_000 }, (_, index) => (index * 31) % 251));
  const { status, body } = await upload(bytes, 'Zoë’s data.bin');
  expect([status, body]).toMatchObject([201, { name: 'Zoë’s data.bin', sizeBytes: 300_000 }]);
  const answer = await campus.admin.send(filesApi.download, { id: body.id });
  expect(answer.bytes.equals(bytes)).toBe(true);
  expect(answer.headers['content-disposition']).toMatch(/^attachment/);
  expect(answer.headers['content-security-policy']).toMatch(/^sandbox/);
});

test.each([
  ['%PDF-1.7\n', 'notes.txt', 'text/plain', 'application/pdf'],
  ['<script>alert(1)</script>', 'notes.pdf', 'application/pdf', 'text/plain'],
  ['<?xml version="1.0"?><svg/>', 'chart.svg', 'image/svg+xml', 'text/plain'],
  ['BMI and other measures', 'notes.txt', 'text/plain', 'text/plain'],
  [`a${'é'.repeat(20_000)}`, 'long.txt', '', 'text/plain'],
  [Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), 'photo', '', 'image/jpeg'],
  [Buffer.from([1, 0, 2, 0xfe]), 'photo.png', 'image/png', 'application/octet-stream'],
])('the type comes from the bytes (%#)', async (content, name, claimed, mimeType) => {
  expect((await upload(content, name, claimed)).body).toMatchObject({ mimeType });
});

test('a name is kept printable and short, with its extension', async () => {
  expect((await upload('x', 'essay\u202Efdp.exe')).body.name).toBe('essay_fdp.exe');
  expect((await upload('x', `${'a'.repeat(400)}.docx`)).body.name).toBe(`${'a'.repeat(195)}.docx`);
});

test('exactly 25 MB is accepted; a byte more or an empty file is refused and leaves nothing', async () => {
  expect((await upload(Buffer.alloc(LIMITS.fileBytes))).status).toBe(201);
  const before = await everything();
  expect((await upload(Buffer.alloc(LIMITS.fileBytes + 1))).status).toBe(413);
  expect((await upload('')).body).toMatchObject({ fields: { file: expect.stringContaining('empty') } });
  expect(await everything()).toEqual(before);
});

test('a repeated upload is stored once', async () => {
  const first = await upload('once', 'a.txt', '', { 'idempotency-key': 'the-same-upload' });
  const before = await everything();
  expect((await upload('once', 'a.txt', '', { 'idempotency-key': 'the-same-upload' })).body).toEqual(first.body);
  expect(await everything()).toEqual(before);
});

test('an upload that breaks off leaves nothing', async () => {
  const before = await everything();
  const address = await campus.app.listen({ host: '127.0.0.1', port: 0 });
  const sending = request(`${address}/api/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${campus.admin.accessToken()}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  });
  sending.write(`--x\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n${'a'.repeat(200_000)}`);
  await vi.waitFor(async () => expect(await stored('incoming')).toHaveLength(1), 5000);
  await Promise.all([once(sending, 'error'), sending.destroy()]);
  await vi.waitFor(async () => expect(await everything()).toEqual(before), 5000);
});

test('a full disk is reported and leaves nothing', async () => {
  const before = await everything();
  const store = fileStoreOf(campus.runtime);
  const put = store.put.bind(store);
  async function* runningOut() {
    yield Buffer.from('the first part');
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
  vi.spyOn(store, 'put').mockImplementationOnce((key) => put(key, runningOut()));
  expect(await upload('notes')).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect(await everything()).toEqual(before);
});

test('unattached uploads go after a week; attached ones stay, and lost bytes are reported', async () => {
  const own = await startCampus({ environment: { LOG_LEVEL: 'silent' } });
  const send = () => own.admin.call(filesApi.upload, {}, { file: new File(['Notes'], 'notes.txt') });
  const [loose, attached] = [await send(), await send()];
  const start = own.clock.now();
  const material = { courseId: (await own.course()).id, title: 'Notes', fileId: attached.id, createdAt: start };
  await own.db.insertInto('materials').values(material).execute();
  const statusesAfter = async (days: number) => {
    own.clock.set(addSeconds(start, days * DAY));
    await own.runJobs();
    return Promise.all(
      [loose, attached].map(async ({ id }) => (await own.admin.send(filesApi.download, { id })).status),
    );
  };
  expect(await statusesAfter(6)).toEqual([200, 200]);
  // Age is judged by the run before, so that a clock which is wrong for a while deletes nothing.
  expect(await statusesAfter(8)).toEqual([200, 200]);
  expect(await statusesAfter(8.3)).toEqual([404, 200]);
  expect(await statusesAfter(9)).toEqual([404, 200]);
  expect(await stored('files', own)).toHaveLength(1);

  await rm(join(own.runtime.settings.dataDir, 'files'), { recursive: true });
  expect(await statusesAfter(9)).toEqual([404, 410]);
});
