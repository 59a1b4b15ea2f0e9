import type { Readable } from 'node:stream';

/** Where the bytes of uploads are kept. Keys are made by the server, and the bytes under a key never change. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. If the source or the store fails, nothing is left. */
  put(key: string, bytes: AsyncIterable<Uint8Array>): Promise<void>;
  /** Undefined if nothing is stored under the key. */
  open(key: string): Promise<Readable | undefined>;
  /** Removing what is not there is no error. */
  remove(key: string): Promise<void>;
  /** Drops what a crash left of uploads that have not moved for this long. */
  removeUnfinished(idleSeconds: number): Promise<void>;
}
