import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { LIMITS } from '#models/limits';
import { Refusal, tooLarge } from '#models/refusal';
import { unusable } from '#models/sheets/sheet';

const MOST_ENTRIES = 2000;

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

async function unpack(bytes: Uint8Array, wanted: (path: string) => boolean): Promise<Map<string, Buffer>> {
  const open = promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer);
  const zip = await open(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), {});
  if (zip.entryCount > MOST_ENTRIES) throw tooLarge(`A ZIP or a workbook may hold at most ${MOST_ENTRIES} files.`);
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve, reject) => {
    zip.on('entry', (entry: yauzl.Entry) => entries.push(entry));
    zip.on('end', resolve).on('error', reject);
  });

  // The stated sizes can be trusted: yauzl stops an entry as soon as it outgrows its own.
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > LIMITS.unpackedBytes) {
    throw tooLarge(`This file is larger than ${LIMITS.unpackedBytes / 2 ** 20} MB once unpacked. Split it.`);
  }
  const read = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  const files = new Map<string, Buffer>();
  for (const entry of entries.filter(({ fileName }) => wanted(fileName))) {
    if (entry.isEncrypted()) throw unusable('This ZIP is protected by a password. Save it without one.');
    files.set(entry.fileName, await buffer(await read(entry)));
  }
  return files;
}

/** The wanted files of a ZIP, by path, inflated off the main thread. */
export async function unzip(bytes: Uint8Array, wanted: (path: string) => boolean): Promise<Map<string, Buffer>> {
  try {
    return await unpack(bytes, wanted);
  } catch (error) {
    throw error instanceof Refusal ? error : unusable('This file is damaged or incomplete. Save or export it again.');
  }
}
