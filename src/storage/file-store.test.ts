import { newPhone, phone } from '../providers/on-a-phone.testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DeviceFiles } from '../providers/filesystem';
import { FileStore } from './file-store';

const start = () => FileStore.open(new DeviceFiles(), 'outbox');
const LONG_KEY = `/courses?q=é%20/${'x'.repeat(400)}`;

test('values and bytes outlive the app, under any key', async () => {
  const store = await start();
  await store.set('entry.1', { label: 'Zoë’s essay' });
  await store.set('file.1', new Uint8Array([0, 255, 7]).buffer);
  await store.set(LONG_KEY, [1]);

  const again = await start();
  expect(await again.get('entry.1')).toEqual({ label: 'Zoë’s essay' });
  expect([...new Uint8Array((await again.get<ArrayBuffer>('file.1'))!)]).toEqual([0, 255, 7]);
  expect(await again.get(LONG_KEY)).toEqual([1]);
  for (const key of await again.keys()) await again.remove(key);
  expect(phone.disk.size).toBe(0);
});

test('writes that overlap end with the last, and clearing waits for them', async () => {
  const store = await start();
  await Promise.all([1, 2, 3].map((value) => store.set(LONG_KEY, value)));
  expect([await (await start()).get(LONG_KEY), phone.disk.size]).toEqual([3, 1]);
  await Promise.all([store.set('late', 1), store.clear()]);
  expect([await store.keys(), phone.disk.size]).toEqual([[], 0]);
});

test('a crash at any step leaves the last value that was confirmed or the one being written', async () => {
  const values = fc.array(fc.option(fc.string()), { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(values, fc.nat(30), async (steps, callsLeft) => {
    newPhone('android');
    const store = await start();
    let [confirmed, attempted]: (string | null)[] = [null, null];
    phone.before = (name, { directory, path, data }) => {
      if (callsLeft-- > 0) return;
      if (callsLeft === -1 && name === 'Filesystem.writeFile')
        phone.disk.set(`file:///${directory}/${path}`, Buffer.from(data.slice(0, -1)));
      throw new Error('The app was killed');
    };
    for (attempted of steps) {
      await (attempted === null ? store.remove('key') : store.set('key', attempted)).catch(() => undefined);
      if (callsLeft < 0) break;
      confirmed = attempted;
    }
    phone.before = () => undefined;
    const found = await (await start()).get('key');
    expect([confirmed, attempted]).toContain(found);
    expect(phone.disk.size).toBe(found === null ? 0 : 1);
  });
  await fc.assert(property, { seed: 9, numRuns: 150 });
});

test('a folder that cannot be read does not pass for an empty one', async () => {
  phone.before = () => {
    throw new Error('The operation failed');
  };
  await expect(start()).rejects.toThrow('failed');
});
