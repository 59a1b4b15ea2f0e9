import { createHash } from 'node:crypto';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Header, Parser, Pax } from 'tar';
import { OperatorError } from '../../config/operator-error';

export type Bytes = AsyncIterable<Uint8Array>;

export interface Entry {
  path: string;
  size: number;
  bytes: Bytes | Iterable<Uint8Array>;
}

/** The last entry: a SHA-256 of the names and bytes of all the others. */
const SEAL = 'seal.txt';
const BLOCK = 512;
const CHUNK = { chunkSize: 262_144 };

export function textEntry(path: string, content: string): Entry {
  const bytes = Buffer.from(content);
  return { path, size: bytes.length, bytes: [bytes] };
}

/** Streams a gzipped tar into `sink`, and leaves it open. */
export class ArchiveWriter {
  private readonly hash = createHash('sha256');

  constructor(
    private readonly sink: Writable,
    private readonly signal?: AbortSignal,
  ) {}

  /** Uploads are mostly compressed already, and trying again would take most of the time. */
  add(entries: AsyncIterable<Entry>, { compress }: { compress: boolean }): Promise<void> {
    return this.append(this.encode(entries), compress);
  }

  async seal(): Promise<void> {
    await this.append(this.encode([textEntry(SEAL, this.hash.copy().digest('hex'))]), true);
    await this.append([Buffer.alloc(2 * BLOCK)], true);
  }

  private async append(bytes: Entry['bytes'], compress: boolean): Promise<void> {
    const gzip = createGzip({ ...CHUNK, level: compress ? 1 : 0 });
    const written = pipeline(bytes, gzip, this.sink, { signal: this.signal, end: false });
    // The pipeline's own error for an abort leaves out the reason.
    await written.finally(() => this.signal?.throwIfAborted());
  }

  private async *encode(entries: AsyncIterable<Entry> | Entry[]): Bytes {
    for await (const { path, size, bytes } of entries) {
      const block = Buffer.alloc(BLOCK);
      const isLongName = new Header({ path, size, type: 'File', mode: 0o600, mtime: new Date() }).encode(block);
      if (isLongName) yield new Pax({ path }).encode();
      yield block;
      this.hash.update(path);
      let written = 0;
      for await (const chunk of bytes) {
        written += chunk.length;
        this.hash.update(chunk);
        yield chunk;
      }
      if (written !== size) throw new OperatorError(`${path} holds ${written} bytes, and should hold ${size}.`);
      yield Buffer.alloc((BLOCK - (size % BLOCK)) % BLOCK);
    }
  }
}

/** Hands over each entry in turn. Nothing is unpacked by name, so a name cannot reach the disk unchecked. */
export function readArchive(source: Readable, each: (path: string, bytes: Bytes) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (error: Error): void => {
      source.destroy();
      reject(error);
    };
    let turn = Promise.resolve();
    const parser = new Parser({
      strict: true,
      onReadEntry(entry) {
        turn = turn.then(async () => {
          await each(entry.path, entry);
          entry.resume();
        });
        turn.catch(fail);
      },
    });
    parser.on('error', fail).on('end', () => void turn.then(resolve, fail));
    source.on('error', fail).pipe(createGunzip(CHUNK)).on('error', fail).pipe(parser);
  });
}

/** Reads the whole archive against its seal, and gives the text of its first entry, which must be `first`. */
export async function checkArchive(
  source: Readable,
  first: string,
  damaged: Error,
  signal?: AbortSignal,
): Promise<string> {
  const hash = createHash('sha256');
  let opening: string | undefined;
  let isSealed = false;
  await readArchive(source, async (path, bytes) => {
    signal?.throwIfAborted();
    if (opening === undefined && path !== first) throw damaged;
    isSealed = path === SEAL && (await text(bytes)) === hash.copy().digest('hex');
    if (path === SEAL) return;
    hash.update(path);
    if (opening === undefined) hash.update((opening = await text(bytes)));
    else for await (const chunk of bytes) hash.update(chunk);
  }).catch((error: NodeJS.ErrnoException) => {
    throw /^(Z|TAR)_/.test(error.code ?? '') ? damaged : error;
  });
  if (!isSealed || opening === undefined) throw damaged;
  return opening;
}
