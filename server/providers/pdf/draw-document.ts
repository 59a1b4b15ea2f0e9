import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import PdfKitDocument from 'pdfkit';
import type { PdfDocument } from './document';
import { drawFacts, drawNote, drawQr, drawSignatures } from './draw-blocks';
import { drawTotals, tableDrawer } from './draw-table';
import type { Fonts } from './fonts';
import { heightOf, Pages } from './pages';
import { ACCENT_INKS, BLOCK_GAP, INK_SOFT, PAGE, RULE, TEXT, TONES } from './style';
import { Typesetter } from './typesetter';

const CREST_SIZE = 54;
const SIDE_WIDTH = 160;
const SIDE_LEFT = PAGE.right - SIDE_WIDTH;
const MAIN_WIDTH = PAGE.width - SIDE_WIDTH - 12;

function drawStamp(pages: Pages, { text, tone }: NonNullable<PdfDocument['stamp']>, top: number): void {
  const style = { ...TEXT.strong, colour: TONES[tone] };
  const width = Math.min(pages.typesetter.widthOf(text, style) + 0.1, SIDE_WIDTH - 16);
  const cell = pages.cell(text, style, PAGE.right - width - 8, width);
  pages.pdf.roundedRect(cell.x - 8, top, width + 16, heightOf([cell]) + 4, 2.25);
  pages.pdf.lineWidth(0.75).stroke(style.colour);
  pages.place(cell, top + 2);
}

function drawMasthead(pages: Pages, { institution, letterhead, title, reference = '', stamp }: PdfDocument): void {
  const accent = ACCENT_INKS[institution.accent];
  const indent = letterhead?.crest ? CREST_SIZE + 12 : 0;
  // As an address, which pdfkit remembers, so that a batch holds the picture once.
  if (letterhead?.crest)
    pages.pdf.image(`data:image/jpeg;base64,${letterhead.crest.toString('base64')}`, PAGE.left, pages.y, {
      fit: [CREST_SIZE, CREST_SIZE],
      valign: 'center',
    });
  const college = pages.cell(
    institution.name,
    { ...TEXT.heading, colour: accent },
    PAGE.left + indent,
    MAIN_WIDTH - indent,
  );
  if (letterhead?.address)
    college.lines.push(
      ...pages.typesetter.lines(letterhead.address.replace(/,?\s*\n\s*/g, ', '), TEXT.label, college.width),
    );
  pages.write([college, pages.cell(reference, { ...TEXT.heading, colour: INK_SOFT }, SIDE_LEFT, SIDE_WIDTH, true)]);
  if (stamp) drawStamp(pages, stamp, pages.y + 10);
  pages.write([pages.cell(title, TEXT.title, PAGE.left + indent, (stamp ? MAIN_WIDTH : PAGE.width) - indent)]);
  pages.y += 6;
  pages.doubleRule(accent);
}

function drawFooters(pages: Pages, { institution, title, reference, person }: PdfDocument): void {
  const { start, count } = pages.pdf.bufferedPageRange();
  const name = [institution.name, title, reference, person].filter(Boolean).join(' · ');
  const source = pages.cell(name, TEXT.label, PAGE.left, PAGE.width - 80);
  for (let page = 0; page < count; page++) {
    pages.pdf.switchToPage(start + page);
    pages.y = PAGE.bottom + 12;
    pages.rule(RULE);
    pages.place(source, pages.y + 3);
    pages.place(pages.cell(`Page ${page + 1} of ${count}`, TEXT.label, PAGE.left, PAGE.width, true), pages.y + 3);
  }
}

function drawBlocks(pages: Pages, { blocks }: PdfDocument): void {
  const tables = blocks.filter((block) => block.kind === 'table');
  const drawTable = tableDrawer(pages, tables);
  for (const block of blocks) {
    pages.y += pages.compact ? BLOCK_GAP / 2 : BLOCK_GAP;
    if (block.kind === 'facts') drawFacts(pages, block);
    else if (block.kind === 'table') drawTable(block);
    else if (block.kind === 'totals') drawTotals(pages, block.totals);
    else if (block.kind === 'note') drawNote(pages, block);
    else if (block.kind === 'qr') drawQr(pages, block);
    else drawSignatures(pages, block);
  }
}

export async function drawDocuments(
  documents: Iterable<PdfDocument> | AsyncIterable<PdfDocument>,
  fonts: Fonts,
): Promise<{ bytes: Buffer; missing: number }> {
  const pdf = new PdfKitDocument({
    size: 'A4',
    bufferPages: true,
    // No default font: pdfkit would parse Helvetica's metrics for every document.
    font: '',
    lang: 'en',
    displayTitle: true,
  });
  const typesetter = new Typesetter(fonts);
  const parts: Buffer[] = [];
  let isFirst = true;
  for await (const document of documents) {
    const { institution, title, reference } = document;
    if (isFirst)
      Object.assign(pdf.info, { Title: [title, reference].filter(Boolean).join(' '), Author: institution.name });
    else {
      pdf.flushPages();
      // Reading joins a page's many small pieces, which would otherwise take ten times its size until the end.
      parts.push(pdf.read() as Buffer);
      await yieldToOthers();
      pdf.addPage();
    }
    isFirst = false;
    const pages = new Pages(pdf, typesetter, document.compact);
    drawMasthead(pages, document);
    drawBlocks(pages, document);
    drawFooters(pages, document);
  }
  pdf.end();
  return { bytes: Buffer.concat([...parts, await buffer(pdf)]), missing: typesetter.missing.size };
}
