import { encode } from 'uqr';
import type { Facts, Note, Qr, Signatures } from './document';
import { heightOf, type Pages } from './pages';
import { INK_SOFT, PAGE, TEXT } from './style';

const GUTTER = 16;
const THIRD = (PAGE.width - 2 * GUTTER) / 3;
const QR_SIZE = 96;
const SIGNATORY_WIDTH = 120;
const SIGNING_ROOM = 36;

/** Calls `draw` for each row of three, with each item's place across the page. */
function inThirds<T>(pages: Pages, items: T[], draw: (row: { item: T; x: number }[]) => void): void {
  for (let first = 0; first < items.length; first += 3) {
    if (first > 0) pages.y += 8;
    draw(items.slice(first, first + 3).map((item, column) => ({ item, x: PAGE.left + column * (THIRD + GUTTER) })));
  }
}

export function drawFacts(pages: Pages, { facts }: Facts): void {
  inThirds(pages, facts, (row) => {
    const cells = row.map(({ item, x }) => {
      const label = pages.cell(item.label, TEXT.label, x, THIRD);
      return { ...label, lines: [...label.lines, ...pages.typesetter.lines(item.value, TEXT.strong, THIRD)] };
    });
    pages.keepTogether(heightOf(cells));
    pages.write(cells);
  });
}

export function drawNote(pages: Pages, { heading, text, formal }: Note): void {
  const note = pages.cell(text, formal ? { ...TEXT.heading, size: 18 } : heading ? TEXT.body : TEXT.soft);
  const room = formal ? SIGNING_ROOM : 0;
  pages.y += room;
  if (heading) note.lines.unshift(...pages.typesetter.lines(heading, TEXT.heading, PAGE.width));
  pages.keepTogether(heightOf([note]));
  pages.write([note]);
  pages.y += room;
}

export function drawSignatures(pages: Pages, { labels }: Signatures): void {
  inThirds(pages, labels, (row) => {
    const cells = row.map(({ item, x }) => pages.cell(item, TEXT.label, x, THIRD));
    pages.keepTogether(SIGNING_ROOM + heightOf(cells));
    pages.y += SIGNING_ROOM - 3;
    for (const { x } of row) pages.rule(INK_SOFT, x, x + THIRD);
    pages.y += 3;
    pages.write(cells);
  });
}

/** The gaps around it are its quiet zone. */
export function drawCode({ pdf }: Pages, value: string, left: number, top: number, width: number): void {
  const { data, size } = encode(value, { ecc: 'M', border: 0 });
  // One path, so that no seams show between the squares.
  const bars: string[] = [];
  for (const [y, row] of data.entries()) {
    for (let x = row.indexOf(true); x !== -1;) {
      const gap = row.indexOf(false, x);
      const end = gap === -1 ? size : gap;
      bars.push(`${x} ${y} ${end - x} 1 re`);
      x = row.indexOf(true, end);
    }
  }
  pdf
    .save()
    .translate(left, top)
    .scale(width / size);
  pdf.addContent(bars.join('\n')).fill('black').restore();
}

export function drawQr(pages: Pages, { value, heading, caption, note, signatory }: Qr): void {
  const width = PAGE.width - QR_SIZE - GUTTER - (signatory ? SIGNATORY_WIDTH + GUTTER : 0);
  const text = pages.cell(caption, note ? TEXT.label : TEXT.soft, PAGE.left + QR_SIZE + GUTTER, width);
  if (note) text.lines.push(...pages.typesetter.lines(note, TEXT.label, width));
  if (heading) text.lines.unshift(...pages.typesetter.lines(heading, TEXT.heading, text.width));
  const height = Math.max(QR_SIZE, heightOf([text]));
  pages.keepTogether(height);

  drawCode(pages, value, PAGE.left, pages.y, QR_SIZE);

  if (signatory) {
    const [top, signer] = [pages.y, pages.cell(signatory, TEXT.label, PAGE.right - SIGNATORY_WIDTH, SIGNATORY_WIDTH)];
    pages.y += QR_SIZE - heightOf([signer]) - 3;
    pages.rule(INK_SOFT, signer.x);
    pages.place(signer, pages.y + 3);
    pages.y = top;
  }

  const margin = (height - heightOf([text])) / 2;
  pages.y += margin;
  pages.write([text]);
  pages.y += margin;
}
