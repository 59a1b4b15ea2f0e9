import PdfKitDocument from 'pdfkit';
import { encode } from 'uqr';
import { expect, test, vi } from 'vitest';
import { drawCode } from './draw-blocks';

test('the bars of a QR code cover its dark squares and no others', () => {
  const link = 'https://college.test/verify/x3Kp0_aQ7mZ-19bRtYw';
  const pdf = new PdfKitDocument();
  const added = vi.spyOn(pdf, 'addContent');
  drawCode({ pdf }, link, 0, 0, 96);

  const { data } = encode(link, { ecc: 'M', border: 0 });
  const drawn = data.map((row) => row.map(() => false));
  for (const [, x, y, width] of added.mock.calls.join('\n').matchAll(/^(\d+) (\d+) (\d+) 1 re$/gm))
    drawn[y].splice(Number(x), Number(width), ...Array(Number(width)).fill(true));
  expect(drawn).toEqual(data);
});
