import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { whenChanged } from './stamps';

test('builds again only for a changed source, variant or output, or after a failure', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'stamps-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const at = (name) => join(folder, name);
  const step = { stamp: at('stamp'), inputs: [at('src')], output: at('out.js') };
  const builds = async (variant?) => {
    let built = false;
    await whenChanged({ ...step, variant }, async () => {
      built = true;
      writeFileSync(step.output, 'output');
    });
    return built;
  };
  mkdirSync(at('src'));
  writeFileSync(at('src/a.ts'), '1');

  expect([await builds(), await builds()]).toEqual([true, false]);
  writeFileSync(at('src/a.test.ts'), '1');
  expect(await builds()).toBe(false);
  writeFileSync(at('src/a.ts'), '2');
  expect(await builds()).toBe(true);
  rmSync(step.output);
  expect(await builds()).toBe(true);
  expect([await builds('development'), await builds()]).toEqual([true, true]);
  await expect(whenChanged({ ...step, variant: 'other' }, () => Promise.reject(new Error('no')))).rejects.toThrow('no');
  expect(await builds()).toBe(true);
});
