const LONGEST_SIDE = 400;

/** Any picture as a small JPEG on white, in base64: the one form that a PDF can take without decoding it. */
export async function crestFrom(picture: Blob): Promise<string> {
  const image = await createImageBitmap(picture);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (pen) pen.fillStyle = 'white';
  pen?.fillRect(0, 0, width, height);
  pen?.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', 0.92).split(',')[1] ?? '';
}
