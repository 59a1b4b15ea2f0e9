import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { generateIdentity, identityToRecipient } from 'age-encryption';
import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { termsApi } from '#models/courses/terms.api';
import { invoicesApi } from '#models/fees/invoices.api';
import { paymentsApi } from '#models/fees/payments.api';
import { filesApi } from '#models/files/files.api';
import { statusApi } from '#models/operations/operations.api';
import { PASSWORD, startCampus, type Campus } from '../../campus.testing';
import type { Settings } from '../../config/settings';
import { openServer } from '../../serve';
import { Actor } from '../stage/actor';
import { backUp } from './backup';
import { goBackToCopy } from './go-back';
import { emptyPlace, scratchFolder } from './operations.testing';
import { restoreBackup } from './restore';

const ADMIN = { email: 'admin@college.example', password: PASSWORD };
const newFile = () => join(scratchFolder(), 'campus.tar.gz');

/** Every kind of id and number that a day's work gives out. */
async function daysWork(admin: Actor, studentId: string) {
  const term = await admin.call(termsApi.create, { name: 'Later', start: '2030-01-01', end: '2030-06-01' });
  const { id } = await admin.call(invoicesApi.create, {
    studentId,
    items: [{ label: 'Fee', amount: 100 }],
    dueDate: '2030-01-01',
  });
  const invoice = await admin.call(invoicesApi.issue, { id });
  const payment = await admin.call(paymentsApi.take, { id: studentId, amount: 100, method: 'cash' });
  return [`term ${term.id}`, `invoice ${id}`, invoice.number, payment.receiptNumber];
}

/** Checks that the phone is signed out at `place`, and gives what a day's work gives out there. */
async function carryOn(place: Settings, phone: { accessToken: string; refreshToken: string }, studentId: string) {
  const { app, close } = await openServer({ ...place, logLevel: 'error' });
  onTestFinished(close);
  const visitor = new Actor(app, () => undefined);
  expect((await new Actor(app, () => phone.accessToken).send(authApi.me)).status).toBe(401);
  expect((await visitor.send(authApi.refresh, phone)).status).toBe(401);
  // A series of numbers is named by its second.
  await sleep(1000);
  const { accessToken } = await visitor.call(authApi.login, ADMIN);
  return daysWork(new Actor(app, () => accessToken), studentId);
}

const withPhone = async (campus: Campus) => ({
  campus,
  phone: await campus.visitor.call(authApi.login, ADMIN),
  student: await campus.person('student'),
});

test('after a restore everyone is signed out, and nothing is given out twice, even if it is restored again', async () => {
  const { campus, phone, student } = await withPhone(await startCampus());
  const file = newFile();
  await backUp(campus.runtime.settings, file);
  expect((await campus.admin.call(statusApi.read, {})).backup.lastAt).not.toBeNull();
  const given = await daysWork(campus.admin, student.id);
  for (const place of [await emptyPlace(), await emptyPlace()]) {
    // The server was started there once, and never set up.
    await (await openServer(place)).close();
    await restoreBackup(place, file);
    given.push(...(await carryOn(place, phone, student.id)));
  }
  expect([...new Set(given)]).toEqual(given);
});

test('the same holds on going back to a daily copy, by the command or by hand', async () => {
  const { campus, phone, student } = await withPhone(await startCampus({ environment: { DATABASE_URL: '' } }));
  await campus.runJobs();
  const copies = join(campus.runtime.settings.dataDir, 'copies');
  expect(readdirSync(copies)).toHaveLength(1);
  const copy = join(copies, readdirSync(copies)[0]);
  const given = await daysWork(campus.admin, student.id);

  const byCommand = await emptyPlace({ embedded: true });
  await (await openServer(byCommand)).close();
  const { setAside } = await goBackToCopy(byCommand, copy, new Date().toISOString());
  expect(readdirSync(setAside)).toContain('campus.sqlite');
  given.push(...(await carryOn(byCommand, phone, student.id)));

  const byHand = { ...byCommand, dataDir: scratchFolder() };
  copyFileSync(copy, join(byHand.dataDir, 'campus.sqlite'));
  given.push(...(await carryOn(byHand, phone, student.id)));
  expect([...new Set(given)]).toEqual(given);
});

test('a backup holds no signing key and no sign-in', async () => {
  const { db, runtime } = await startCampus();
  const file = newFile();
  await backUp(runtime.settings, file);
  const archive = gunzipSync(readFileSync(file)).toString();
  const secrets = await db
    .selectFrom('secrets')
    .select('value')
    .unionAll(db.selectFrom('signIns').select('proofHash as value'))
    .execute();
  expect([archive.includes('Ada Admin'), secrets.length > 2]).toEqual([true, true]);
  expect(secrets.filter(({ value }) => archive.includes(value))).toEqual([]);
});

async function encryptedBackup() {
  const { admin, runtime } = await startCampus();
  await admin.call(filesApi.upload, {}, { file: new File([randomBytes(600_000)], 'notes.bin') });
  const [file, identityFile, key] = [newFile(), newFile(), await generateIdentity()];
  writeFileSync(identityFile, `# public key: ${await identityToRecipient(key)}\n${key}\n`);
  await expect(backUp(runtime.settings, file, { recipients: ['not a key'] })).rejects.toThrow('age1');
  await backUp(runtime.settings, file, { recipients: [await identityToRecipient(key)] });
  return { file, identityFile };
}

test('an encrypted backup opens only whole, and with its key', async () => {
  const [{ file, identityFile }, place, other] = [await encryptedBackup(), await emptyPlace(), newFile()];
  await expect(restoreBackup(place, file)).rejects.toThrow('--identity');
  writeFileSync(other, await generateIdentity());
  await expect(restoreBackup(place, file, { identityFile: other })).rejects.toThrow('No key');
  writeFileSync(other, readFileSync(file).subarray(0, -10));
  await expect(restoreBackup(place, other, { identityFile })).rejects.toThrow('is damaged');
  expect(existsSync(place.dataDir)).toBe(false);
  expect(await restoreBackup(place, file, { identityFile })).toMatchObject({ college: 'Test College', files: 1 });
});

test.skipIf(spawnSync('age', ['--version']).status !== 0)('the age program opens it too', async () => {
  const { file, identityFile } = await encryptedBackup();
  expect(gunzipSync(execFileSync('age', ['--decrypt', '--identity', identityFile, file])).toString()).toContain(
    'Ada Admin',
  );
});
