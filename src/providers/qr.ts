import { encode } from 'uqr';

/** The dark squares of a QR code, with its quiet border, for an SVG. */
export function qrDrawing(text: string): { path: string; viewBox: string } {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return { path, viewBox: `0 0 ${size} ${size}` };
}
