import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStore } from './file-store';

/** Larger chunks outlive the young generation while they wait for the network, and pile up until a full collection. */
const READ_CHUNK_BYTES = 32_768;

export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}

/** A rename is durable only once its folder has been synced. Windows cannot open a folder, and needs no sync. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Keeps each file as `files/<key>` in the data folder. It is written in `incoming/`, and moved once it is whole. */
export class FolderFileStore implements FileStore {
  private readonly files: string;
  private readonly incoming: string;

  constructor(private readonly dataDir: string) {
    this.files = join(dataDir, 'files');
    this.incoming = join(dataDir, 'incoming');
  }

  async put(key: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    if (await mkdir(this.files, { recursive: true, mode: 0o700 })) await syncFolder(this.dataDir);
    const unfinished = join(this.incoming, key);
    const file = await open(unfinished, 'wx', 0o600);
    try {
      for await (const chunk of bytes) await file.appendFile(chunk);
      await file.sync();
      await file.close();
      await rename(unfinished, join(this.files, key));
      await syncFolder(this.files);
    } catch (error) {
      await file.close();
      await Promise.all([rm(unfinished, { force: true }), this.remove(key)]);
      throw error;
    }
  }

  async open(key: string): Promise<Readable | undefined> {
    const file = await open(join(this.files, key), 'r').catch(unlessMissing);
    return file?.createReadStream({ highWaterMark: READ_CHUNK_BYTES });
  }

  remove(key: string): Promise<void> {
    return rm(join(this.files, key), { force: true });
  }

  async removeUnfinished(idleSeconds: number): Promise<void> {
    for (const name of (await readdir(this.incoming).catch(unlessMissing)) ?? []) {
      const path = join(this.incoming, name);
      const facts = await stat(path).catch(unlessMissing);
      if (facts && Date.now() - facts.mtimeMs > idleSeconds * 1000) await rm(path, { force: true });
    }
  }
}
