import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type {} from 'vitest';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    /** The file in which the test campuses note each audit and notice that they saw a write make. */
    consequencesSeen: string;
  }
}

const TABLES = resolve('server/routes/writes');

async function listedEffects(areas: string[]): Promise<string[]> {
  const files = areas.includes('all') ? readdirSync(TABLES) : areas.map((area) => `${area}.testing.ts`);
  const tables = await Promise.all(
    files.map((file) => import(join(TABLES, file)) as Promise<{ consequences: Record<string, string> }>),
  );
  return tables
    .flatMap(({ consequences }) => Object.entries(consequences))
    .flatMap(([name, row]) =>
      (row.match(/(audited|author|student|faculty|admin)(?!\?)/g) ?? []).map((word) => `${name}: ${word}`),
    );
}

/** With `CONSEQUENCES=all`, or a list of areas, a run fails if their tables list anything that no test saw happen. */
export function setup(project: TestProject): () => Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'campus-consequences-'));
  const file = join(folder, 'seen');
  writeFileSync(file, '');
  project.provide('consequencesSeen', file);
  return async () => {
    const seen = new Set(readFileSync(file, 'utf8').split('\n'));
    rmSync(folder, { recursive: true });
    const listed = await listedEffects(process.env['CONSEQUENCES']?.split(',') ?? []);
    const unseen = listed.filter((effect) => !seen.has(effect));
    if (unseen.length === 0) return;
    process.stderr.write(`Listed in server/routes/writes, but seen in no test:\n${unseen.join('\n')}\n`);
    process.exitCode = 1;
  };
}
