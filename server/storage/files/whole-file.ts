import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { syncFolder } from './folder-file-store';

export const PARTIAL = '.partial';

/** Has `fill` write a private file beside `file`, which takes that name only once it is whole and on the disk. */
export async function writeWhole<Result>(file: string, fill: (partial: string) => Promise<Result>): Promise<Result> {
  const partial = `${file}.${randomUUID().slice(0, 8)}${PARTIAL}`;
  await writeFile(partial, '', { flag: 'wx', mode: 0o600 });
  try {
    const result = await fill(partial);
    const written = await open(partial, 'r+');
    await written.sync().finally(() => written.close());
    await rename(partial, file);
    await syncFolder(dirname(file));
    return result;
  } finally {
    await rm(partial, { force: true });
  }
}
