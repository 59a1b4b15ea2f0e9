import { createReadStream, createWriteStream } from 'node:fs';
import { open, readFile } from 'node:fs/promises';
import { PassThrough, Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../config/operator-error';

// The file that holds an archive: plain, or encrypted with age (age-encryption.org/v1).

const AGE_START = 'age-encryption.org/';
const CHUNK_BYTES = 262_144;

export function damagedBackup(file: string): OperatorError {
  return new OperatorError(`${file} is damaged, cut short, or not a Campus Portal backup.`);
}

export async function startsWith(file: string, text: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(text.length), 0, text.length, 0).finally(() => handle.close());
  return buffer.toString('latin1') === text;
}

/** Reads only as fast as it is asked to, which `Readable.toWeb` does not. */
function webStream(bytes: AsyncIterable<Uint8Array>): ReadableStream<Uint8Array> {
  const chunks = bytes[Symbol.asyncIterator]();
  return new ReadableStream({
    async pull(controller): Promise<void> {
      const next = await chunks.next();
      if (next.done) controller.close();
      else controller.enqueue(next.value);
    },
    cancel: async () => void (await chunks.return?.()),
  });
}

async function encrypted(plain: Readable, recipients: string[]): Promise<AsyncIterable<Uint8Array>> {
  const encrypter = new (await import('age-encryption')).Encrypter();
  try {
    for (const recipient of recipients) encrypter.addRecipient(recipient);
  } catch {
    throw new OperatorError(
      'A recipient must be a public key of age, which starts with age1. Make one with age-keygen.',
    );
  }
  return (await encrypter.encrypt(webStream(plain))) as unknown as AsyncIterable<Uint8Array>;
}

/** With recipients, no plain byte reaches the disk. */
export async function writeArchiveFile(
  file: string,
  recipients: string[],
  fill: (sink: Writable) => Promise<void>,
): Promise<void> {
  const sink = new PassThrough().setMaxListeners(0);
  const written = pipeline(recipients.length > 0 ? await encrypted(sink, recipients) : sink, createWriteStream(file));
  written.catch((error: Error) => sink.destroy(error));
  try {
    await fill(sink);
    sink.end();
  } catch (error) {
    sink.destroy(error as Error);
    await written.catch(() => undefined);
    throw error;
  }
  await written;
}

/** `identityFile` holds secret keys as age-keygen writes them. */
export async function readArchiveFile(file: string, identityFile: string | undefined): Promise<Readable> {
  const stored = (): Readable => createReadStream(file, { highWaterMark: CHUNK_BYTES });
  if (!(await startsWith(file, AGE_START))) return stored();
  if (!identityFile)
    throw new OperatorError(`${file} is encrypted. Name the file that holds its secret key with --identity.`);
  const decrypter = new (await import('age-encryption')).Decrypter();
  const keys = (await readFile(identityFile, 'utf8')).match(/^AGE-SECRET-KEY-\S+/gm) ?? [];
  let plain: ReadableStream<Uint8Array>;
  try {
    for (const key of keys) decrypter.addIdentity(key);
    plain = await decrypter.decrypt(webStream(stored()));
  } catch {
    throw new OperatorError(`No key in ${identityFile} opens ${file}, or its first bytes are damaged.`);
  }
  async function* checked(): AsyncGenerator<Uint8Array> {
    try {
      yield* plain as unknown as AsyncIterable<Uint8Array>;
    } catch {
      throw damagedBackup(file);
    }
  }
  return Readable.from(checked(), { objectMode: false });
}
