// Runs a TypeScript entry file, installing first if need be: node scripts/run.mjs FILE.ts [ARGUMENTS]
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { report, SetupError } from './commands.mjs';
import { installPackages, installSqlite } from './install.mjs';

/**
 * @param {string} entry
 * @returns {Promise<string>} The bundle's main file.
 */
async function compile(entry) {
  const { bundle, workerEntries } = await import('./bundle.mjs');
  // Inside the checkout, so that packages resolve; and one folder a run, so that runs can overlap.
  mkdirSync('.cache', { recursive: true });
  const folder = mkdtempSync(resolve('.cache', 'run-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

  const uses = await bundle({ main: entry }, folder);
  if (uses.includes('server/providers/worker-threads.ts')) await bundle(workerEntries(), folder);
  if (uses.includes('better-sqlite3')) await installSqlite();
  return resolve(folder, 'main.js');
}

try {
  const [entry, ...args] = process.argv.slice(2);
  if (!entry) throw new SetupError('Usage: node scripts/run.mjs FILE.ts [ARGUMENTS]');
  await installPackages();
  const main = await compile(entry);
  process.argv = [process.execPath, main, ...args];
  process.setSourceMapsEnabled(true);
  await import(pathToFileURL(main).href);
} catch (error) {
  // By name, since the bundle has its own copy of the class.
  if (!(error instanceof Error) || error.name !== 'SetupError') throw error;
  report(error.message);
  process.exit(1);
}
