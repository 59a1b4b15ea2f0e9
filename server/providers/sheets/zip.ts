import { promisify } from 'node:util';
import { constants, crc32, createInflateRaw, inflateRaw } from 'node:zlib';
import yauzl from 'yauzl';
import { Refusal, tooLarge } from '#models/base/refusal';
import { unusable } from '#models/sheets/sheet';
import { sumOf } from '#models/base/sum';
import { sheetLimits } from '../../config/sheet-limits';

/** A file in a ZIP, as it is stored there. */
export interface PackedFile {
  bytes: Uint8Array;
  isCompressed: boolean;
  size: number;
  crc: number;
}

const MOST_ENTRIES = 2000;
const inflate = promisify(inflateRaw);

export const damagedZip = (): Refusal => unusable('This file is damaged or incomplete. Save or export it again.');

function asRefusal(error: unknown): never {
  throw error instanceof Refusal ? error : damagedZip();
}

export function isZip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

/** The wanted files of a ZIP, by path. Nothing is unpacked yet. */
export async function listZip(
  bytes: Uint8Array,
  wanted: (path: string) => boolean,
  mostBytes: number,
): Promise<Map<string, PackedFile>> {
  const archive = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const files = new Map<string, PackedFile>();
  try {
    const zip = await yauzl.fromBufferPromise(archive, { lazyEntries: true });
    if (zip.entryCount > MOST_ENTRIES) throw tooLarge(`A ZIP or a workbook may hold at most ${MOST_ENTRIES} files.`);
    const entries: yauzl.Entry[] = [];
    for await (const entry of zip.eachEntry()) entries.push(entry);
    if (sumOf(entries, (entry) => entry.uncompressedSize) > mostBytes)
      throw tooLarge(`This file is larger than ${mostBytes / 2 ** 20} MB once unpacked. Split it.`);
    for (const entry of entries.filter(({ fileName }) => wanted(fileName))) {
      if (entry.isEncrypted()) throw unusable('This ZIP is protected by a password. Save it without one.');
      const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
      files.set(entry.fileName, {
        bytes: archive.subarray(fileDataStart, fileDataStart + entry.compressedSize),
        isCompressed: entry.compressionMethod !== 0,
        size: entry.uncompressedSize,
        crc: entry.crc32,
      });
    }
  } catch (error) {
    asRefusal(error);
  }
  return files;
}

/** A piece at a time, and no further than the stated size, which the limit relies on. */
export async function* unpacked({ bytes, isCompressed, size, crc }: PackedFile): AsyncGenerator<Uint8Array> {
  const pieces: AsyncIterable<Uint8Array> | Uint8Array[] = isCompressed
    ? createInflateRaw({ chunkSize: 65_536 }).end(bytes)
    : [bytes];
  let [length, checksum] = [0, 0];
  try {
    for await (const piece of pieces) {
      if ((length += piece.length) > size) throw damagedZip();
      checksum = crc32(piece, checksum);
      yield piece;
    }
  } catch (error) {
    asRefusal(error);
  }
  if (checksum !== crc) throw damagedZip();
}

/** The wanted files of a ZIP, each in one piece, inflated off the main thread. */
export async function unzip(bytes: Uint8Array, wanted: (path: string) => boolean): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  for (const [path, file] of await listZip(bytes, wanted, sheetLimits().unpackedBytes)) {
    const room = file.size + constants.Z_MIN_CHUNK;
    const content = file.isCompressed
      ? await inflate(file.bytes, { chunkSize: room, maxOutputLength: room }).catch(asRefusal)
      : Buffer.from(file.bytes);
    if (crc32(content) !== file.crc) throw damagedZip();
    files.set(path, content);
  }
  return files;
}
