import { existsSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { auditApi, statusApi } from '#models/operations/operations.api';
import { peopleApi } from '#models/people/people.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { startMailStandIn } from '../../providers/stand-ins/mail';
import { audit } from '../engine/audit';
import { turnOnTwoStep } from '../accounts/two-step.testing';
import { emptyPlace } from './operations.testing';
import { resetAdministrator } from './reset-admin';
import { addSeconds } from '../engine/time';

test('the audit log is searched, and filtered by kind, person, actor and local day', async () => {
  const { admin, db, person } = await startCampus({ institution: { timeZone: 'Asia/Kolkata' } });
  const [zoe, lecturer] = [await person('student', { name: 'Zoë Mensah' }), await person('faculty')];
  const write = (now, by, entry) => audit({ db, now, user: by.user }, entry);
  await write('2020-03-01T18:29:00.000Z', admin, {
    action: 'invoice.void',
    summary: 'Voided Café 50%',
    personId: zoe.id,
  });
  const details = { changes: [{ studentId: zoe.id, from: null, to: 45 }] };
  await write('2020-03-01T18:30:00.000Z', lecturer, { action: 'marks.save', summary: 'Saved marks', details });
  const found = async (filter) => (await admin.call(auditApi.list, filter)).items.map(({ summary }) => summary);

  expect(await found({ to: '2020-03-02' })).toEqual(['Saved marks', 'Voided Café 50%']);
  for (const filter of [{ kind: 'fees' }, { personId: zoe.id }, { to: '2020-03-01' }, { q: 'CAFE zoe' }, { q: '%' }])
    expect(await found(filter)).toEqual(['Voided Café 50%']);
  for (const filter of [{ actorId: lecturer.id }, { from: '2020-03-02', to: '2020-03-02' }])
    expect(await found(filter)).toEqual(['Saved marks']);
  expect(await admin.call(auditApi.list, { limit: 1 })).toMatchObject({ total: 4 });

  const [{ id }] = (await admin.call(auditApi.list, { kind: 'marks' })).items;
  expect(await admin.call(auditApi.read, { id })).toMatchObject({
    actorName: lecturer.user.name,
    details: [{ label: 'Zoë Mensah', before: 'None', value: '45' }],
  });
});

test('the status page shows no secret, tests mail, and retries or discards what failed', async () => {
  const mail = await startMailStandIn();
  onTestFinished(mail.close);
  const SMTP_URL = mail.environment.SMTP_URL.replace('//', '//portal:smtp-secret@');
  const campus = await startCampus({ environment: { ...mail.environment, SMTP_URL, LOG_LEVEL: 'silent' } });
  const { admin, db, clock } = campus;
  const status = await admin.call(statusApi.read, {});
  expect(status).toMatchObject({ files: { count: 0, problem: null }, backup: { lastAt: null }, stripe: null });
  expect(status.database.bytes).toBeGreaterThan(0);
  expect(JSON.stringify(status)).not.toContain('smtp-secret');
  expect(await admin.call(statusApi.testMail, {})).toEqual({ to: admin.user.email });

  const payload = JSON.stringify({ email: admin.user.email, purpose: 'resetLink' });
  const job = { kind: 'mail.password-link', payload, attempts: 8, lastError: 'Refused', createdAt: clock.now() };
  await db
    .insertInto('jobs')
    .values([job, job, { ...job, runAt: addSeconds(clock.now(), 3600) }])
    .execute();
  const [waiting, discarded, retried] = (await admin.call(statusApi.failedJobs, {})).items.map(({ id }) => id);
  expect(await admin.call(statusApi.discardJobs, { ids: [waiting, discarded] })).toEqual({ count: 1 });
  expect(await admin.call(statusApi.retryJobs, { ids: [retried] })).toEqual({ count: 1 });
  await campus.runJobs();
  expect(mail.received.map(({ subject }) => subject)).toEqual([
    'Test message from Test College',
    'Reset your Test College password',
  ]);
  expect((await admin.call(statusApi.failedJobs, {})).items).toMatchObject([{ id: waiting }]);

  await mail.close();
  expect(await admin.send(statusApi.testMail)).toMatchObject({ status: 502, body: { code: 'mail_unreachable' } });
});

test('reset-admin lets in an administrator who is deactivated, throttled and has lost their codes', async () => {
  const campus = await startCampus();
  const { settings } = campus.runtime;
  const { email } = campus.admin.user;
  await turnOnTwoStep(campus, campus.admin, PASSWORD);
  await (await campus.person('admin')).call(peopleApi.update, { id: campus.admin.id, active: false });
  const login = (password: string) => campus.visitor.send(authApi.login, { email, password });
  for (let guess = 0; guess < 5; guess++) await login('a wrong guess');
  expect((await login(PASSWORD)).status).toBe(429);

  const { password } = await resetAdministrator(settings, email.toUpperCase());
  expect((await login(PASSWORD)).status).toBe(401);
  expect(await login(password)).toMatchObject({ status: 200, body: { mustChangePassword: true } });

  const student = await campus.person('student');
  await expect(resetAdministrator(settings, student.user.email)).rejects.toThrow('is not an administrator');
  const place = await emptyPlace();
  await expect(resetAdministrator(place, email)).rejects.toThrow('There is no campus');
  expect(existsSync(place.dataDir)).toBe(false);
});
