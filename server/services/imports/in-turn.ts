import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Context } from '../engine/context';
import { perRuntime } from '../engine/runtime';

/** A class's marks are far smaller, and so never wait behind a whole college's roster. */
const SMALL_FILE_BYTES = 65_536;

const queuesOf = perRuntime(() => ({ small: pLimit(1), large: pLimit(1) }));

/**
 * Receives an import's file, and works on it when its turn comes: one import at the limits takes most of the heap.
 * A large file waits on the disk, so that any number of them can.
 */
export async function importInTurn<Report>(
  { http, runtime }: Pick<Context, 'http' | 'runtime'>,
  work: (bytes: Buffer, name: string) => Promise<Report>,
): Promise<Report> {
  const { name, stream } = await http.upload();
  const folder = join(runtime.settings.dataDir, 'incoming');
  const path = join(folder, `import-${randomUUID()}`);
  let start = Buffer.alloc(0);
  let file: FileHandle | undefined;
  try {
    for await (const chunk of stream) {
      if (!file && start.length + chunk.length > SMALL_FILE_BYTES) {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        file = await open(path, 'wx', 0o600);
        await file.appendFile(start);
      }
      if (file) await file.appendFile(chunk);
      else start = Buffer.concat([start, chunk]);
    }
    const { small, large } = queuesOf(runtime);
    return await (file ? large(async () => work(await readFile(path), name)) : small(work, start, name));
  } finally {
    if (file) await file.close().finally(() => rm(path, { force: true }));
  }
}
