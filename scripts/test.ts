// test.ts [unit | e2e] [ARGUMENTS]: both suites, or one with arguments for its runner.
import { buildAll } from './build-steps';
import { installChromium, PLAYWRIGHT_CLI } from './chromium';
import { run, SetupError, together } from './commands.mjs';
import { installSqlite } from './install.mjs';

async function passes(args: string[]): Promise<boolean> {
  return (await run(process.execPath, args, { stdio: 'inherit' })).ok;
}

async function unitTests(args: string[]): Promise<boolean> {
  await installSqlite();
  return passes(['node_modules/vitest/vitest.mjs', 'run', ...args]);
}

async function browserTests(args: string[]): Promise<boolean> {
  await installChromium();
  await buildAll(args.includes('--dev') ? 'development' : 'production');
  return passes([PLAYWRIGHT_CLI, 'test', ...args.filter((arg) => arg !== '--dev')]);
}

async function allTests(): Promise<boolean> {
  // First, so that on a fresh clone the app builds while SQLite compiles and Chromium arrives.
  await together([buildAll('production'), installChromium()]);
  return (await unitTests([])) && browserTests([]);
}

const suites: Record<string, (args: string[]) => Promise<boolean>> = {
  all: allTests,
  unit: unitTests,
  e2e: browserTests,
};
const [name = 'all', ...args] = process.argv.slice(2);
const suite = suites[name];
if (!suite) throw new SetupError('To choose tests, use `npm run test:unit -- FILE` or `npm run test:e2e -- FILE`.');
process.exitCode = (await suite(args)) ? 0 : 1;
