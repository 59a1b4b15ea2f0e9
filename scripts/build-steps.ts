import { hash } from 'node:crypto';
import { appendFile, chmod, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { bundle, workerEntries } from './bundle.mjs';
import { report, run, SetupError, together } from './commands.mjs';
import { checkFirstLoad } from './first-load';
import { installSqlite } from './install.mjs';
import { mergeChunks } from './merge-chunks';
import { filesIn, whenChanged } from './stamps';

export type AppConfiguration = 'production' | 'development';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.json', 'scripts/build-steps.ts'];
const WEB_HEADERS = 'server/routes/web-app.ts';
const APP_INPUTS = [
  WEB_HEADERS,
  'src',
  'public',
  'angular.json',
  'ngsw-config.json',
  'tsconfig.app.json',
  'scripts/merge-chunks.ts',
];
/** Hundreds of small modules, most of them unused. Loaded one by one, they cost a fifth of the start and 6 MB. */
const BUNDLED_WITH_SERVER = ['kysely', 'zod'];
const COMPRESSIBLE = /\.(html|m?js|css|json|webmanifest|svg|txt|wasm)$/;

export function buildServer(): Promise<void> {
  const output = 'dist/server/main.js';
  const inputs = [...SHARED_INPUTS, 'package.json', 'scripts/bundle.mjs', 'server', 'src/models'];
  return whenChanged({ stamp: '.cache/server.stamp', inputs, output }, async () => {
    await rm('dist/server', { recursive: true, force: true });
    const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as { dependencies: object };
    // All but the production dependencies is bundled, which is how the demo has its mail stand-in once installed.
    await bundle({ main: 'server/main.ts', ...workerEntries() }, 'dist/server', {
      banner: { js: '#!/usr/bin/env node' },
      packages: 'bundle',
      external: Object.keys(dependencies).filter((name) => !BUNDLED_WITH_SERVER.includes(name)),
    });
    await chmod(output, 0o755);
  });
}

/** The server sends these as they are, and so spends nothing on compression. */
async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Angular's own list is of the files as they were before merging. */
async function listFilesForServiceWorker(folder: string): Promise<void> {
  const command = ['node_modules/@angular/service-worker/ngsw-config.js', folder, 'ngsw-config.json'];
  if (!(await run(process.execPath, command)).ok)
    throw new SetupError('The files to work offline could not be listed.');
}

/** A browser keeps a worker, with the content policy that it came with, for as long as its script is the same. */
async function renewServiceWorker(folder: string): Promise<void> {
  await appendFile(`${folder}/ngsw-worker.js`, `// ${hash('sha256', await readFile(WEB_HEADERS))}\n`);
}

export function buildApp(configuration: AppConfiguration): Promise<void> {
  const inputs = [...SHARED_INPUTS, ...APP_INPUTS];
  const step = { stamp: '.cache/app.stamp', inputs, output: 'dist/app/index.html', variant: configuration };
  return whenChanged(step, async () => {
    report(`Building the app (${configuration})…`);
    const ng = ['node_modules/@angular/cli/bin/ng.js', 'build', 'app', '--configuration', configuration];
    const { ok, output } = await run(process.execPath, [...ng, '--no-progress'], { stdio: 'pipe' });
    if (!ok) throw new SetupError(`${output}\nThe app could not be built.`);
    // The table of a hundred chunks would bury the set-up link; warnings follow it.
    if (output.includes('▲')) report(output.slice(output.indexOf('▲')));
    if (configuration === 'development') return;
    await mergeChunks('dist/app');
    await renewServiceWorker('dist/app');
    await listFilesForServiceWorker('dist/app');
    const files = filesIn('dist/app').filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(precompress));
    await checkFirstLoad('dist/app');
  });
}

export function buildAll(configuration: AppConfiguration): Promise<void> {
  return together([installSqlite(), buildServer(), buildApp(configuration)]);
}
