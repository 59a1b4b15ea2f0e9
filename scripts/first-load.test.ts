import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkFirstLoad } from './first-load';

function appWith(deepBytes: number) {
  const folder = mkdtempSync(join(tmpdir(), 'campus-build-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'index.html'), '<script src="main.js" type="module"></script>');
  const scripts = {
    'main.js': ['import{a}from"./shared.js";import("./lazy.js")', 100_000],
    'shared.js': ['import"./deep.js";import"./main.js"', 100_000],
    'deep.js': ['', deepBytes],
    'lazy.js': ['', 500_000],
  } as const;
  for (const [name, [code, bytes]] of Object.entries(scripts)) {
    writeFileSync(join(folder, name), code);
    writeFileSync(join(folder, `${name}.br`), Buffer.alloc(bytes));
  }
  return folder;
}

test('the build fails one byte past 220 kB, counting imports of imports and nothing lazy', async () => {
  await expect(checkFirstLoad(appWith(20_000))).resolves.toBeUndefined();
  await expect(checkFirstLoad(appWith(20_001))).rejects.toThrow('220001 bytes');
});
