// npm runs this for `npm pack`, for an install from a git URL, and after any install in the checkout.
import { report, run } from './commands.mjs';
import { isInstalled } from './install.mjs';

if (process.env['npm_command'] === 'pack' || process.env['npm_command'] === 'publish' || isInstalled()) {
  const { ok } = await run(process.execPath, ['scripts/run.mjs', 'scripts/build.ts']);
  process.exitCode = ok ? 0 : 1;
} else {
  report('Not building, since the development packages were left out.');
}
