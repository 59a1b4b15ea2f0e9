import { program } from 'commander';
import { OperatorError } from './config/operator-error';
import { readSettings } from './config/settings';
import { VERSION } from './config/version';
import { BUILT_WEB_APP, openServer, serveUntilStopped } from './serve';
import { setupToken } from './services/setup';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await openServer(settings, { webApp: BUILT_WEB_APP });
  const token = await setupToken(server.runtime);
  await serveUntilStopped(server);
  console.log(`Campus Portal is running at ${settings.publicUrl}`);
  console.log(`Data folder: ${settings.dataDir}${settings.databaseUrl ? ' (records are in PostgreSQL)' : ''}`);
  if (token)
    console.log(
      `Set up your institution with this one-time link:\n  ${settings.publicUrl}/setup#token=${encodeURIComponent(token)}`,
    );
}

program
  .name('campus-portal')
  .description('Serves the portal. Settings come from environment variables: see docs/operations.md.')
  .version(VERSION)
  .action(serve);

program
  .command('demo')
  .description('serve a sample college, made afresh in a folder of its own')
  .option('--port <number>', 'where to listen', process.env['PORT'] ?? '8081')
  .option('--dir <folder>', 'an empty folder for its data (default: a temporary one)')
  .action(async (options: { port: string; dir?: string }) => (await import('./demo')).serveDemo(options));

try {
  await program.parseAsync();
} catch (error) {
  // An error with a code comes from the system or the database, and its message says what is wrong.
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(isPlain ? `campus-portal: ${error.message || String((error as NodeJS.ErrnoException).code)}` : error);
  process.exit(1);
}
