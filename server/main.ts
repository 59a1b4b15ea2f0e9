import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';
import { counted } from '#models/base/plural';
import { OperatorError } from './config/operator-error';
import { readSettings } from './config/settings';
import { VERSION } from './config/version';
import type { BackupContents } from './storage/backup/format';
import { storageFailure } from './storage/engines/failures';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { BUILT_WEB_APP, openServer, serveUntilStopped } = await import('./serve');
  const { setupToken } = await import('./services/accounts/setup');
  const { claimEmbeddedDatabase } = await import('./storage/engines/embedded-lock');
  const release = await claimEmbeddedDatabase(settings);
  const server = await openServer(settings, { webApp: BUILT_WEB_APP });
  server.runtime.onClose(release);
  const token = await setupToken(server.runtime);
  await serveUntilStopped(server);
  console.log(`Campus Portal is running at ${settings.publicUrl}`);
  console.log(`Data folder: ${settings.dataDir}${settings.databaseUrl ? ' (records are in PostgreSQL)' : ''}`);
  if (token)
    console.log(
      `Set up your institution with this one-time link:\n  ${settings.publicUrl}/setup#token=${encodeURIComponent(token)}`,
    );
}

/** Turns Ctrl-C into a failure, so that the command clears up after itself. A second one ends it at once. */
function interruption(): AbortSignal {
  const interrupted = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => interrupted.abort(new OperatorError('Interrupted. Nothing was kept.')));
  return interrupted.signal;
}

function describe({ college, rows, files }: BackupContents): string {
  return `${college} (${counted(rows, 'record')}, ${counted(files, 'upload')})`;
}

function warnOfMissing({ missingFiles }: BackupContents): void {
  if (missingFiles === 0) return;
  console.error(`campus-portal: the backup lacks ${counted(missingFiles, 'upload')} that the file store had lost.`);
  process.exitCode = 2;
}

async function backup(file: string, { recipient: recipients = [] }: { recipient?: string[] }): Promise<void> {
  const { backUp } = await import('./services/operations/backup');
  const contents = await backUp(readSettings(process.env), resolve(file), { recipients, signal: interruption() });
  console.log(`Backed up ${describe(contents)} to ${resolve(file)}`);
  if (recipients.length === 0) console.log("It holds everyone's records and is not encrypted: --recipient does that.");
  warnOfMissing(contents);
}

async function restore(file: string, { identity: identityFile }: { identity?: string }): Promise<void> {
  const [settings, path] = [readSettings(process.env), resolve(file)];
  const { lostSince } = await import('./services/operations/after-restore');
  const { startsWith } = await import('./storage/backup/archive-file');
  if (existsSync(path) && (await startsWith(path, 'SQLite format 3'))) {
    const { goBackToCopy } = await import('./services/operations/go-back');
    const { takenAt, setAside } = await goBackToCopy(settings, path, new Date().toISOString());
    console.log(`Went back to the copy of ${takenAt}. The database that it replaced is in ${setAside}.`);
    return console.log(lostSince(takenAt));
  }
  const { restoreBackup } = await import('./services/operations/restore');
  const contents = await restoreBackup(settings, path, { identityFile, signal: interruption() });
  console.log(`Restored ${describe(contents)} as it was at ${contents.takenAt}. Start the server to use it.`);
  console.log(lostSince(contents.takenAt));
  warnOfMissing(contents);
}

async function resetAdmin(email: string): Promise<void> {
  const { resetAdministrator } = await import('./services/operations/reset-admin');
  const { name, password } = await resetAdministrator(readSettings(process.env), email);
  console.log(`${name} is signed out everywhere, and their two-step codes are off.`);
  console.log(`Temporary password: ${password}`);
}

program
  .name('campus-portal')
  .description('Serves the portal. Settings come from environment variables: see docs/operations.md.')
  .version(VERSION)
  .showHelpAfterError()
  .action(serve);

program
  .command('demo')
  .description('serve a sample college, made afresh in a folder of its own')
  .option('--port <number>', 'where to listen', process.env['PORT'] ?? '8081')
  .option('--dir <folder>', 'an empty folder for its data (default: a temporary one)')
  .action(async (options: { port: string; dir?: string }) => (await import('./demo')).serveDemo(options));

program
  .command('backup')
  .argument('<file>', 'the archive to write, such as campus.tar.gz')
  .option(
    '--recipient <key>',
    'encrypt it for this public key of age; may be repeated',
    (key, earlier: string[] = []) => [...earlier, key],
  )
  .description('save the records, uploads and fonts; safe while the server runs')
  .action(backup);

program
  .command('restore')
  .argument('<file>', "an archive that backup wrote, or one of the server's daily copies")
  .option('--identity <file>', 'the secret key of an encrypted archive, as age-keygen wrote it')
  .description('fill an empty data folder or database from a backup, or go back to a copy')
  .action(restore);

program
  .command('reset-admin')
  .argument('<email>', "the administrator's address")
  .description('give a locked-out administrator a temporary password')
  .action(resetAdmin);

/** An error with a code comes from the system or the database, and its message says what is wrong. */
function plainWords(error: unknown): string | undefined {
  if (error instanceof OperatorError) return error.message;
  if (!(error instanceof Error)) return undefined;
  const cause = error.message || (error as NodeJS.ErrnoException).code;
  if (storageFailure(error) === 'unavailable') return `The database cannot be reached: ${cause}`;
  return 'code' in error ? cause : undefined;
}

try {
  await program.parseAsync();
} catch (error) {
  const words = plainWords(error);
  console.error(words ? `campus-portal: ${words}` : error);
  process.exit(1);
}
