import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { SetupError } from './commands.mjs';

/**
 * Every `*.worker.ts` of the server, by the name that `startWorker` looks for.
 * @returns {Record<string, string>}
 */
export function workerEntries() {
  /** @type {Record<string, string>} */
  const entries = {};
  for (const file of readdirSync('server', { recursive: true, encoding: 'utf8' })) {
    if (!file.endsWith('.worker.ts')) continue;
    const name = basename(file, '.ts');
    if (name in entries) throw new SetupError(`Two workers are named ${name}. Rename one of them.`);
    entries[name] = join('server', file);
  }
  return entries;
}

/**
 * Bundles TypeScript for Node.js into one flat folder. What a file loads with `import()` gets a chunk of its own.
 * @param {Record<string, string>} entryPoints Source files, by output name.
 * @param {string} outdir
 * @param {import('esbuild').BuildOptions} [options]
 * @returns {Promise<string[]>} The source files and packages that the bundle uses.
 */
export async function bundle(entryPoints, outdir, options = {}) {
  const { metafile } = await build({
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
    sourcesContent: false,
    logLevel: 'warning',
    ...options,
    entryPoints,
    outdir,
    metafile: true,
  }).catch((/** @type {Error} */ error) => {
    throw 'errors' in error ? new SetupError('The code does not compile. The errors are listed above.') : error;
  });
  return Object.values(metafile.inputs).flatMap(({ imports }) => imports.map(({ path }) => path));
}
