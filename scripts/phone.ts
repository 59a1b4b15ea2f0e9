// Builds the web app and syncs it into android/ and ios/: npm run phone -- [--address COLLEGE] [--node FOLDER]
import { delimiter, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { collegeAddress } from '#models/accounts/college-address';
import { devDependencies } from '../package.json';
import { buildApp } from './build-steps';
import { npm, report, SetupError } from './commands.mjs';
import { bundleForPhones } from './phone-bundle';

const LEAST_NODE = 22;
const CLI = `@capacitor/cli@${devDependencies['@capacitor/core']}`;

const { values } = parseArgs({ options: { address: { type: 'string' }, node: { type: 'string' } } });

const address = collegeAddress.safeParse(values.address);
if (values.address !== undefined && address.error)
  throw new SetupError(`--address: ${address.error.issues[0]?.message}`);
if (!values.node && parseInt(process.versions.node) < LEAST_NODE) {
  throw new SetupError(
    `Capacitor needs Node.js ${LEAST_NODE} or later. Run this under it, or name its folder: npm run phone -- --node FOLDER`,
  );
}

await buildApp('production');
await bundleForPhones('dist/phone', address.data);

// With CI set, Capacitor's CLI asks no questions and sends no usage data.
const env = { CI: '1', ...(values.node && { PATH: resolve(values.node) + delimiter + process.env['PATH'] }) };
const { ok } = await npm(['exec', '--yes', '--', CLI, 'sync'], { env });
if (!ok) throw new SetupError('The phone projects could not be synced.');
report(address.data ? `The apps will use ${address.data}.` : "The apps will ask for the college's address.");
