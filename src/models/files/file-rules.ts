import { LIMITS } from '../base/limits';
import { invalid, tooLarge } from '../base/refusal';

export function checkFileSize({ name, size }: { name: string; size: number }): void {
  if (size > LIMITS.fileBytes) throw tooLarge(`${name} is larger than 25 MB. Choose a smaller file.`);
  if (size === 0) throw invalid({ file: `${name} is empty. Check it and choose it again.` });
}

export type Preview = 'pdf' | 'image' | 'text';

const RASTER_IMAGE = /^image\/(png|apng|jpeg|gif|webp|avif|bmp|heic|heif)$/;

/** How the built-in viewer shows a type that the server has verified. Undefined for what it only shares or saves. */
export function previewOf(mimeType: string): Preview | undefined {
  if (mimeType === 'application/pdf') return 'pdf';
  if (mimeType === 'text/plain') return 'text';
  return RASTER_IMAGE.test(mimeType) ? 'image' : undefined;
}

/** A larger file is sent in parts of this size, so that a cut loses at most one. */
export const PART_BYTES = 524_288;
