import { promisify } from 'node:util';
import { crc32, inflate } from 'node:zlib';

const SIGNATURE_BYTES = 8;
const MOST_PIXEL_BYTES = 32 * 2 ** 20;

/** Whether it is whole, and small enough to unpack. The PDF library waits for ever on one that is not. */
export async function isSoundPng(bytes: Buffer): Promise<boolean> {
  const pixels: Buffer[] = [];
  try {
    for (let start = SIGNATURE_BYTES, type = ''; type !== 'IEND';) {
      const end = start + 8 + bytes.readUInt32BE(start);
      if (crc32(bytes.subarray(start + 4, end)) !== bytes.readUInt32BE(end)) return false;
      type = bytes.toString('latin1', start + 4, start + 8);
      if (type === 'IDAT') pixels.push(bytes.subarray(start + 8, end));
      start = end + 4;
    }
    await promisify(inflate)(Buffer.concat(pixels), { maxOutputLength: MOST_PIXEL_BYTES });
    return true;
  } catch {
    return false;
  }
}
