import { expect, test, vi } from 'vitest';
import { authApi } from '#models/accounts/auth.api';
import { termsApi } from '#models/courses/terms.api';
import { PASSWORD, startCampus } from '../../campus.testing';
import { watchForLeaps } from './clock-watch';
import { systemContext } from './context';
import { JobWorker } from './job-worker';
import { enqueue } from './jobs';
import { transact } from './transaction';

const YEAR = 365 * 86_400;

test('a leap of the date is doubted for a minute, unless it is taken back', () => {
  let [date, timer] = [0, 0];
  const hasLeapt = watchForLeaps(
    () => date,
    () => timer,
  );
  const after = (seconds: number, leap = 0) => {
    [date, timer] = [date + (seconds + leap) * 1000, timer + seconds * 1000];
    return hasLeapt();
  };
  expect([after(YEAR), after(1, 600), after(1, YEAR), after(2), after(1, -YEAR)]).toEqual([
    false,
    false,
    true,
    true,
    false,
  ]);
  expect([after(1, YEAR), after(59), after(2), after(1)]).toEqual([true, true, false, false]);
});

test('jobs that ran, failed or were queued a year ahead go on once the clock is right, with no restart', async () => {
  const campus = await startCampus({ environment: { LOG_LEVEL: 'silent' } });
  const recurring = { kind: 'recurring', everySeconds: 3600, run: vi.fn(async () => undefined) };
  const failing = { kind: 'failing', run: vi.fn(async () => undefined).mockRejectedValueOnce(new Error('Down')) };
  const delayed = { kind: 'delayed', run: vi.fn(async () => undefined) };
  const worker = new JobWorker(campus.runtime, [recurring, failing, delayed]);
  const add = async (job, delaySeconds = 0) =>
    transact(await systemContext(campus.runtime), (tx) => enqueue(tx, job, [1], { delaySeconds }));
  const runs = () => [recurring, failing, delayed].map(({ run }) => run.mock.calls.length);
  await add(failing);
  campus.later(YEAR);
  await add(delayed, 60);
  await worker.start();
  await vi.waitFor(async () => {
    const rows = await campus.db.selectFrom('jobs').select('runAt').execute();
    expect([runs(), rows.every(({ runAt }) => runAt > campus.clock.now())]).toEqual([[1, 1, 0], true]);
  }, 10_000);
  campus.later(-YEAR);
  await vi.waitFor(() => expect(runs()).toEqual([2, 2, 1]), 10_000).finally(() => worker.stop());
});

test('nothing recurs while the date is in doubt', async () => {
  const { runtime } = await startCampus();
  const job = { kind: 'recurring', everySeconds: 3600, run: vi.fn(async () => undefined) };
  await new JobWorker({ ...runtime, clockHasLeapt: () => true }, [job]).drain();
  expect(job.run).not.toHaveBeenCalled();
});

test('a year ahead purges no sign-in and no stored reply, and leaves no delay or long-lived token behind', async () => {
  const campus = await startCampus();
  const login = (password: string) => campus.visitor.send(authApi.login, { email: campus.admin.user.email, password });
  const { refreshToken } = (await login(PASSWORD)).body;
  const once = () =>
    campus.admin.call(
      termsApi.create,
      { name: 'Once', start: '2040-01-01', end: '2040-06-01' },
      { headers: { 'idempotency-key': 'k' } },
    );
  const term = await once();
  await campus.runJobs();

  campus.later(YEAR);
  await campus.runJobs();
  expect((await campus.visitor.send(authApi.refresh, { refreshToken })).status).toBe(401);
  const early = (await login(PASSWORD)).body.accessToken;
  for (let guess = 0; guess < 5; guess++) await login('wrong');
  campus.later(-YEAR);

  expect((await campus.visitor.send(authApi.refresh, { refreshToken })).status).toBe(200);
  expect(await once()).toEqual(term);
  expect((await login(PASSWORD)).status).toBe(200);
  expect((await campus.withToken(early).send(authApi.me)).status).toBe(401);
});

test('what has really expired is purged on the next day', async () => {
  const campus = await startCampus();
  for (const seconds of [0, YEAR, 86_400]) {
    campus.later(seconds);
    await campus.runJobs();
  }
  expect(await campus.db.selectFrom('signIns').select('id').execute()).toEqual([]);
});
