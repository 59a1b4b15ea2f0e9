import { expect, test, vi } from 'vitest';
import { startCampus } from '../../campus.testing';
import { leaseJob } from '../../data/engine/jobs';
import { systemContext } from './context';
import { JobWorker } from './job-worker';
import { enqueue } from './jobs';
import { addSeconds } from './time';
import { transact } from './transaction';

async function queueWith(details) {
  const campus = await startCampus({ now: '2027-01-05T09:00:00Z', environment: { LOG_LEVEL: 'silent' } });
  const job = { kind: 'test', run: vi.fn(async () => undefined), ...details };
  const context = await systemContext(campus.runtime);
  return {
    campus,
    job,
    context,
    add: (payloads, options?) => transact(context, (tx) => enqueue(tx, job, payloads, options)),
    async runAfter(seconds) {
      campus.later(seconds);
      await new JobWorker(campus.runtime, [job]).drain();
      return job.run.mock.calls.map(([, payload]) => payload);
    },
  };
}

test('a job queued in a transaction that fails never runs', async () => {
  const { context, job, runAfter } = await queueWith({});
  const failing = transact(context, async (tx) => {
    await enqueue(tx, job, ['lost']);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await runAfter(1)).toEqual([]);
});

test('several workers run each job once', async () => {
  const { add, runAfter, job } = await queueWith({});
  const payloads = Array.from({ length: 20 }, (_, index) => index);
  await add([...payloads, 3], { onceKey: String });
  await Promise.all([runAfter(0), runAfter(0), runAfter(0)]);
  expect(job.run.mock.calls.map(([, payload]) => payload).sort((a, b) => a - b)).toEqual(payloads);
});

test('a failing job waits, is tried again, and is kept when it gives up', async () => {
  const run = vi.fn(() => Promise.reject(new Error('mail is down')));
  const { campus, add, runAfter } = await queueWith({ run, retryAfter: (attempt) => (attempt < 2 ? 60 : undefined) });
  await add(['x']);
  expect(
    [await runAfter(0), await runAfter(59), await runAfter(1), await runAfter(9999)].map(({ length }) => length),
  ).toEqual([1, 1, 2, 2]);
  expect(
    await campus.db.selectFrom('jobs').select(['runAt', 'lastError']).where('kind', '=', 'test').execute(),
  ).toEqual([{ runAt: null, lastError: 'mail is down' }]);
});

test('a job whose process died runs when its lease ends', async () => {
  const { campus, add, runAfter } = await queueWith({});
  await add(['x']);
  await leaseJob(campus.db, ['test'], campus.clock.now(), addSeconds(campus.clock.now(), 20));
  expect([await runAfter(10), await runAfter(11)]).toEqual([[], ['x']]);
});

test('a recurring job keeps its interval across restarts', async () => {
  const { runAfter } = await queueWith({ everySeconds: 3600 });
  expect([await runAfter(0), await runAfter(3599), await runAfter(1)].map(({ length }) => length)).toEqual([1, 1, 2]);
});
