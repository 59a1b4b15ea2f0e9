import { Readable } from 'node:stream';
import { setImmediate as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { importInTurn } from './in-turn';

test('large imports take turns, a small one passes them, and a failure ends its turn', async () => {
  const runtime = {};
  const started = [];
  const begin = (name, size, work = async () => name) => {
    const upload = async () => ({ name, stream: Readable.from([Buffer.alloc(size)]) });
    return importInTurn({ runtime, http: { upload } }, () => (started.push(name), work()));
  };
  let fail;
  const first = begin('first', 100_000, () => new Promise((_, reject) => (fail = reject)));
  const second = begin('second', 100_000);
  await begin('small', 100);
  await pause();
  expect(started.toSorted()).toEqual(['first', 'small']);

  fail(new Error('Unreadable'));
  await expect(first).rejects.toThrow('Unreadable');
  expect(await second).toBe('second');
});
