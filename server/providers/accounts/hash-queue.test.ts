import { setImmediate as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HashQueue } from './hash-queue';

/** A queue with one worker, which is busy until `open` is called. */
function crowded() {
  const queue = new HashQueue(1);
  const served: string[] = [];
  let open: () => void;
  const join = (party: string, known = false, isAbandoned = () => false) =>
    queue.run({ party, known, isAbandoned }, async () => void served.push(party)).catch((refusal) => refusal);
  void queue.run({ party: '', known: true, isAbandoned: () => false }, () => new Promise<void>((go) => (open = go)));
  return { join, served, open: () => open() };
}

test("one address's flood keeps out neither a known device nor a stranger from elsewhere", async () => {
  const { join, served, open } = crowded();
  const flood = Array.from({ length: 450 }, () => join('flood'));
  const others = [join('known', true), join('elsewhere')];
  open();
  expect(await Promise.all(others)).toEqual([undefined, undefined]);
  expect(served.slice(0, 4)).toEqual(expect.arrayContaining(['known', 'elsewhere']));
  expect((await Promise.all(flood)).filter(Boolean).length).toBeGreaterThan(200);
});

test('those who are turned away are told to come back at different times', async () => {
  const { join, open } = crowded();
  const rush = Array.from({ length: 600 }, (_, index) => join(`student ${index}`, true));
  await pause();
  open();
  const refusals = (await Promise.all(rush)).filter(Boolean);
  expect(refusals[0]).toMatchObject({ status: 429, code: 'busy' });
  expect(new Set(refusals.map(({ retryAfterSeconds }) => retryAfterSeconds)).size).toBeGreaterThan(10);
});

test('no work is done for someone who has hung up', async () => {
  const { join, served, open } = crowded();
  const both = [join('gone', true, () => true), join('waiting', true)];
  open();
  await Promise.all(both);
  expect(served).toEqual(['waiting']);
});
