// Node's built-ins only: this runs on a fresh clone, before anything is installed.
import { existsSync, lstatSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { npm, report, run, SetupError } from './commands.mjs';

const COMPILE_LOG = '.cache/sqlite-build.log';

/**
 * A linked folder belongs to another checkout, and installing would empty it.
 * @returns {boolean}
 */
function isShared() {
  return lstatSync('node_modules', { throwIfNoEntry: false })?.isSymbolicLink() ?? false;
}

/**
 * @param {string} lockFile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockFile) {
  return existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};
}

/**
 * npm records a finished install inside node_modules, so one made by hand counts too.
 * @returns {boolean}
 */
export function isInstalled() {
  if (isShared()) return true;
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' || (installed[path] ? installed[path].version === version : optional),
  );
}

/** @returns {Promise<void>} */
export async function installPackages() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new SetupError(`Node.js 20.19 or newer is needed, and this is ${process.versions.node}.`);
  }
  if (isInstalled()) return;

  report('Installing packages…');
  // Only the SQLite driver needs its install script, which installSqlite runs while the app builds.
  const flags = ['--include=dev', '--ignore-scripts', '--no-dry-run', '--no-audit', '--no-fund', '--loglevel=error'];
  const { ok } = await npm(['ci', ...flags]);
  if (!ok) throw new SetupError('The packages could not be installed. npm gives the reason above.');
}

/** @returns {Promise<boolean>} */
async function sqliteLoads() {
  const probe = "require('better-sqlite3')(':memory:')";
  return (await run(process.execPath, ['--input-type=commonjs', '-e', probe], { stdio: 'ignore' })).ok;
}

/** @returns {Promise<string>} */
async function whyCompilingFailed() {
  const needs = 'SQLite has to be compiled for this version of Node.js';
  if (process.platform === 'win32') {
    return `${needs}, which needs Python and Visual Studio's C++ build tools (see ${COMPILE_LOG}).`;
  }
  const missing = [];
  for (const tool of ['python3', 'make', process.platform === 'darwin' ? 'c++' : 'g++']) {
    if (!(await run(tool, ['--version'], { stdio: 'ignore' })).ok) missing.push(tool);
  }
  return missing.length > 0
    ? `${needs}: install ${missing.join(', ')}, then try again.`
    : `${needs}, and that failed: see ${COMPILE_LOG}.`;
}

/**
 * Fetches or compiles the native driver, which is also needed after a change of Node.js version.
 * @returns {Promise<void>}
 */
export async function installSqlite() {
  if (isShared() || (await sqliteLoads())) return;

  report('Preparing SQLite, which can take two minutes the first time…');
  const { output } = await npm(['rebuild', 'better-sqlite3', '--ignore-scripts=false', '--loglevel=error'], {
    stdio: 'pipe',
    env: { JOBS: 'max' },
  });
  if (await sqliteLoads()) return;

  mkdirSync('.cache', { recursive: true });
  writeFileSync(COMPILE_LOG, output);
  throw new SetupError(await whyCompilingFailed());
}
