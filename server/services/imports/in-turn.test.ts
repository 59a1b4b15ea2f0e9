import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate as pause } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../operations/operations.testing';
import { importInTurn } from './in-turn';

test('large imports take turns, a small one passes them, and a failure ends its turn', async () => {
  const runtime = { settings: { dataDir: scratchFolder() } };
  const started = [];
  const begin = (name, size, work = async () => name) => {
    const upload = async () => ({ name, stream: Readable.from([Buffer.alloc(size)]) });
    return importInTurn({ runtime, http: { upload } }, () => (started.push(name), work()));
  };
  let fail;
  const first = begin('first', 100_000, () => new Promise((_, reject) => (fail = reject)));
  await vi.waitFor(() => expect(started).toEqual(['first']));
  const second = begin('second', 100_000);
  await begin('small', 100);
  await pause();
  expect(started.toSorted()).toEqual(['first', 'small']);

  fail(new Error('Unreadable'));
  await expect(first).rejects.toThrow('Unreadable');
  expect(await second).toBe('second');
  expect(readdirSync(join(runtime.settings.dataDir, 'incoming'))).toEqual([]);
});
