import { promisify } from 'node:util';
import { constants, crc32, inflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { LIMITS } from '#models/base/limits';
import { Refusal, tooLarge } from '#models/base/refusal';
import { unusable } from '#models/sheets/sheet';
import { sumOf } from '#models/base/sum';

const MOST_ENTRIES = 2000;
const inflate = promisify(inflateRaw);

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

async function unpack(bytes: Uint8Array, wanted: (path: string) => boolean): Promise<Map<string, Buffer>> {
  const archive = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const zip = await yauzl.fromBufferPromise(archive, { lazyEntries: true });
  if (zip.entryCount > MOST_ENTRIES) throw tooLarge(`A ZIP or a workbook may hold at most ${MOST_ENTRIES} files.`);
  const entries: yauzl.Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  if (sumOf(entries, (entry) => entry.uncompressedSize) > LIMITS.unpackedBytes) {
    throw tooLarge(`This file is larger than ${LIMITS.unpackedBytes / 2 ** 20} MB once unpacked. Split it.`);
  }
  const files = new Map<string, Buffer>();
  for (const entry of entries.filter(({ fileName }) => wanted(fileName))) {
    if (entry.isEncrypted()) throw unusable('This ZIP is protected by a password. Save it without one.');
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    const packed = archive.subarray(fileDataStart, fileDataStart + entry.compressedSize);
    // In one piece, and no further than the stated size, which the limit above relies on.
    const room = entry.uncompressedSize + constants.Z_MIN_CHUNK;
    const stored = entry.compressionMethod === 0;
    const content = stored ? Buffer.from(packed) : await inflate(packed, { chunkSize: room, maxOutputLength: room });
    if (crc32(content) !== entry.crc32) throw new Error('Wrong checksum');
    files.set(entry.fileName, content);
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
