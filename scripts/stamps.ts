import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface BuildStep {
  /** Where the record of the last build is kept. */
  stamp: string;
  /** Files and folders. Tests inside them do not count. */
  inputs: string[];
  /** One file that every build writes. */
  output: string;
  variant?: string;
}

const TEST_FILE = /\.(test|testing)\.ts$/;

export function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function digest(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds unless both the inputs and the output are as the last successful build left them. */
export async function whenChanged(step: BuildStep, build: () => Promise<void>): Promise<void> {
  // Read before building, so that a file edited meanwhile is built next time.
  const inputs = digest(step.inputs.flatMap(filesIn).filter((file) => !TEST_FILE.test(file)));
  const state = (): string => [step.variant, inputs, digest(filesIn(step.output))].join(' ');
  if (existsSync(step.stamp) && readFileSync(step.stamp, 'utf8') === state()) return;

  rmSync(step.stamp, { force: true });
  await build();
  mkdirSync(dirname(step.stamp), { recursive: true });
  writeFileSync(step.stamp, state());
}
