import { parseArgs } from 'node:util';
import { buildAll, buildServer } from './build-steps';
import { installSqlite } from './install.mjs';

const { values } = parseArgs({ options: { dev: { type: 'boolean' }, server: { type: 'boolean' } } });

if (values.server) {
  await buildServer();
  await installSqlite();
} else {
  await buildAll(values.dev ? 'development' : 'production');
}
