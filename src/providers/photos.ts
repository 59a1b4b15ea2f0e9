/** Enough to read an A4 page of handwriting, at a few hundred kilobytes. */
const LONGEST_SIDE = 2000;
const QUALITY = 0.75;
/** A picture under this size is sent as it is, so that a small diagram stays sharp. */
const SMALL_BYTES = 400_000;
const EMBEDDED = { bytes: 150_000, side: 1000 };

export function isHeic({ type, name = '' }: { type: string; name?: string }): boolean {
  return /^image\/hei[cf]/.test(type) || /\.hei[cf]$/i.test(name);
}

/** Only Safari reads HEIC itself. The decoder is 3 MB of script, so it is fetched on first use. */
async function decodeHeic(photo: Blob): Promise<ImageBitmap> {
  const bytes = await photo.arrayBuffer();
  const worker = new Worker(new URL('heic/decode.js', document.baseURI));
  const pixels = await new Promise<ImageData | null>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<ImageData | null>): void => resolve(data);
    worker.onerror = (event): void => (event.preventDefault(), resolve(null));
    worker.postMessage(bytes, [bytes]);
  });
  worker.terminate();
  if (!pixels) throw new Error('The photograph could not be read.');
  return createImageBitmap(pixels);
}

/** Upright, no larger than needed, and without its place and time. Rejects if it cannot be read. */
export async function asSmallJpeg(photo: File, longestSide = LONGEST_SIDE): Promise<File> {
  const image = await createImageBitmap(photo).catch((error: unknown) => {
    if (isHeic(photo)) return decodeHeic(photo);
    throw error;
  });
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The photograph could not be drawn.');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  const bytes = await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
  return new File([bytes], `${photo.name.replace(/\.\w+$/, '')}.jpg`, { type: bytes.type });
}

/** A photograph as it should be sent. One that cannot be read here goes as it is, rather than not at all. */
export async function readyToSend(photo: File): Promise<File> {
  if (photo.size <= SMALL_BYTES && !isHeic(photo)) return photo;
  const small = await asSmallJpeg(photo).catch(() => photo);
  return isHeic(photo) || small.size < photo.size ? small : photo;
}

/** As a `data:` address, for a record that carries its pictures inside it and must fit in one JSON body. */
export async function asEmbeddedPicture(photo: File): Promise<string> {
  const isFit = photo.size <= EMBEDDED.bytes && /^image\/(png|jpeg|gif|webp)$/.test(photo.type);
  const picture = isFit ? photo : await asSmallJpeg(photo, EMBEDDED.side);
  const bytes = new Uint8Array(await picture.arrayBuffer());
  return `data:${picture.type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}
