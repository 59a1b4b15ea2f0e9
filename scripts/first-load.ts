import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from './commands.mjs';

const MOST_BYTES = 220_000;
const SCRIPT_TAG = /<script src="([^"]+)"/g;
const STATIC_IMPORT = /(?:from|import)\s*"\.\/([^"]+\.js)"/g;

function namesIn(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, name]) => name ?? []);
}

/** Fails if the scripts that run before the sign-in screen shows are too large, as the server sends them. */
export async function checkFirstLoad(folder: string): Promise<void> {
  const scripts = new Set(namesIn(await readFile(join(folder, 'index.html'), 'utf8'), SCRIPT_TAG));
  let bytes = 0;
  for (const script of scripts) {
    bytes += (await stat(join(folder, `${script}.br`))).size;
    for (const name of namesIn(await readFile(join(folder, script), 'utf8'), STATIC_IMPORT)) scripts.add(name);
  }
  if (bytes > MOST_BYTES) {
    throw new SetupError(
      `The sign-in screen needs ${bytes} bytes of compressed script, and may have ${MOST_BYTES}. ` +
        'Load what it does not need with import().',
    );
  }
}
