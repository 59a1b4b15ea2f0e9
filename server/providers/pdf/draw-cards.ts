import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import PdfKitDocument from 'pdfkit';
import type { PdfDocument } from './document';
import { drawCode } from './draw-blocks';
import type { Fonts } from './fonts';
import { heightOf, Pages, type Cell } from './pages';
import { ACCENT_INKS, INK_SOFT, TEXT, WASH, type TextStyle } from './style';
import { Typesetter } from './typesetter';

export interface Card {
  name: string;
  lines: string[];
  foot: string;
  link: string;
  /** A JPEG or a PNG. */
  photo: Buffer | undefined;
}

export interface CardSheets extends Pick<PdfDocument, 'institution'> {
  crest: Buffer | undefined;
  cards: AsyncIterable<Card>;
}

/** ISO/IEC 7810 ID-1, 85.6 by 54 mm, in points. Two by five fit on A4, edge to edge so that one cut serves two. */
const CARD = { width: 242.6, height: 153, left: 55, top: 38, across: 2, aSheet: 10 };
const [PADDING, BAND, CODE] = [9, 34, 58];
const PHOTO = { width: 62, height: 78 };
const SMALLEST_TEXT = 5;

/** Smaller and smaller until it fits, since a card cannot grow and a name must not be cut. */
function fitted(pages: Pages, text: string, style: TextStyle, x: number, width: number, height: number): Cell {
  const cell = pages.cell(text, style, x, width);
  return heightOf([cell]) <= height || style.size <= SMALLEST_TEXT
    ? cell
    : fitted(pages, text, { ...style, size: style.size - 0.5 }, x, width, height);
}

function drawPhoto({ pdf }: Pages, photo: Buffer | undefined, x: number, y: number): void {
  pdf.rect(x, y, PHOTO.width, PHOTO.height).fill(WASH);
  if (!photo) return;
  pdf.save().rect(x, y, PHOTO.width, PHOTO.height).clip();
  try {
    pdf.image(photo, x, y, { cover: [PHOTO.width, PHOTO.height], align: 'center', valign: 'center' });
  } catch {
    // One damaged photo must not cost the other cards. Its frame stays empty, which the clerk sees.
  }
  pdf.restore();
}

function drawCard(pages: Pages, { institution, crest }: CardSheets, card: Card, x: number, y: number): void {
  const { pdf } = pages;
  const [left, right, top] = [x + PADDING, x + CARD.width - PADDING, y + BAND + PADDING];
  pdf.rect(x, y, CARD.width, BAND).fill(ACCENT_INKS[institution.accent]);
  pdf.rect(x, y, CARD.width, CARD.height).lineWidth(0.3).stroke(INK_SOFT);
  if (crest) pdf.image(crest, left, y + 5, { fit: [BAND - 10, BAND - 10], align: 'center', valign: 'center' });
  const indent = crest ? BAND - 3 : 0;
  const college = fitted(
    pages,
    institution.name,
    { ...TEXT.heading, size: 12, colour: '#ffffff' },
    left + indent,
    right - left - indent,
    BAND - 4,
  );
  pages.place(college, y + (BAND - heightOf([college])) / 2);

  drawPhoto(pages, card.photo, left, top);
  const textLeft = left + PHOTO.width + PADDING;
  const name = fitted(pages, card.name, { ...TEXT.heading, size: 12 }, textLeft, right - textLeft, 36);
  pages.place(name, top - 4);
  const details = fitted(
    pages,
    ['Student', ...card.lines].join('\n'),
    { ...TEXT.body, size: 8 },
    textLeft,
    right - textLeft - CODE - PADDING,
    54,
  );
  pages.place(details, top - 2 + heightOf([name]));
  drawCode(pages, card.link, right - CODE, y + CARD.height - PADDING - CODE, CODE);
  pages.place(
    pages.cell(card.foot, { ...TEXT.label, size: 6.5 }, left, right - left - CODE),
    y + CARD.height - PADDING - 8,
  );
}

export async function drawCards(sheets: CardSheets, fonts: Fonts): Promise<{ bytes: Buffer; missing: number }> {
  const pdf = new PdfKitDocument({
    size: 'A4',
    font: '',
    lang: 'en',
    info: { Title: 'ID cards', Author: sheets.institution.name },
  });
  const pages = new Pages(pdf, new Typesetter(fonts));
  let count = 0;
  for await (const card of sheets.cards) {
    const place = count++ % CARD.aSheet;
    if (place === 0 && count > 1) pdf.addPage();
    drawCard(
      pages,
      sheets,
      card,
      CARD.left + (place % CARD.across) * CARD.width,
      CARD.top + Math.floor(place / CARD.across) * CARD.height,
    );
    await yieldToOthers();
  }
  pdf.end();
  return { bytes: await buffer(pdf), missing: pages.typesetter.missing.size };
}
