import { fileTypeFromBuffer } from 'file-type';

/** How much of a file's beginning decides its type. */
export const SAMPLE_BYTES = 16_384;

/** Formats that can be written wholly in printable characters. */
const PRINTABLE_FORMATS = ['application/pdf', 'application/rtf', 'application/postscript'];

function isText(sample: Uint8Array): boolean {
  try {
    // As a stream, because the sample may end inside a character.
    return !new TextDecoder('utf-8', { fatal: true }).decode(sample, { stream: true }).includes('\0');
  } catch {
    return false;
  }
}

/** The type that the bytes show, whatever the name says. HTML and SVG are plain text here, so nothing runs them. */
export async function contentTypeOf(sample: Uint8Array): Promise<string> {
  const signed = (await fileTypeFromBuffer(sample).catch(() => undefined))?.mime;
  if (signed && PRINTABLE_FORMATS.includes(signed)) return signed;
  // Text goes first: notes that begin "BM" are not a bitmap.
  return isText(sample) ? 'text/plain' : (signed ?? 'application/octet-stream');
}
