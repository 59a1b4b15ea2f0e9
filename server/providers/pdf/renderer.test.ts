import fc from 'fast-check';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Block } from './document';
import { loadFonts } from './fonts';
import { pdfPages, pdfText } from './read-pdf.testing';
import { PdfRenderer } from './renderer';
import { PAGE, TEXT } from './style';
import { Typesetter } from './typesetter';

const warn = vi.fn();
const renderer = new PdfRenderer('no-such-folder', warn);
const fonts = loadFonts('no-such-folder', warn);
const heading = {
  institution: { name: 'Harbour College', accent: 'forest' },
  title: 'Receipt',
  reference: 'R-7',
} as const;
const render = (...blocks: Block[]) => renderer.render({ ...heading, blocks });
const columns = [{ heading: 'Item' }, { heading: 'Amount', figures: true }];
const runsOf = (text) => new Typesetter(fonts).lines(text, TEXT.body)[0].runs;

test('every kind of block can be read back', async () => {
  const bytes = await renderer.render({
    ...heading,
    person: 'Asha Rao',
    stamp: { text: 'Paid', tone: 'good' },
    blocks: [
      { kind: 'facts', facts: [{ label: 'Student', value: 'Asha Rao' }] },
      { kind: 'table', heading: 'Fees', columns, rows: [['Office (first) \\ fee', '₹1,20,000.00']] },
      { kind: 'totals', totals: [{ label: 'Total', value: '₹9.00' }] },
      { kind: 'note', heading: 'Terms', text: 'Keep this.' },
      { kind: 'qr', value: 'https://college.test/verify/1', heading: 'Genuine?', caption: 'Scan to check.' },
      { kind: 'signatures', labels: ['Cashier'] },
    ],
  });
  expect(await pdfText(bytes)).toBe(
    'Harbour College R-7 Paid Receipt Student Asha Rao Fees Item Amount Office (first) \\ fee ₹1,20,000.00 Total ₹9.00 ' +
      'Terms Keep this. Genuine? Scan to check. Cashier Harbour College · Receipt · R-7 · Asha Rao Page 1 of 1',
  );
});

test.each(['Ġanna Ŵyn', 'طالب تجريبي', 'परीक्षा छात्र', 'Nguyễn Thị Łucja', 'Ελένη Дмитрий'])(
  'the name %s reads back',
  async (name) => {
    expect(await pdfText(await render({ kind: 'facts', facts: [{ label: 'Student', value: name }] }))).toContain(name);
  },
);

test('Arabic letters join, and Devanagari forms its conjuncts', () => {
  const glyphs = (text) =>
    runsOf(text)[0]
      .face.embeddable.layout(text, ['rtla'])
      .glyphs.map(({ id }) => id);
  expect(new Set([...glyphs('ببب'), ...glyphs('ب')]).size).toBe(4);
  expect(glyphs('क्ष')).toHaveLength(1);
});

test('mixed directions are set in visual order, and overrides in the text are ignored', () => {
  const order = (text) =>
    runsOf(text)
      .map((run) => run.text.trim())
      .filter(Boolean);
  expect(order('Paid by طالب تجريبي today')).toEqual(['Paid by', 'طالب تجريبي', 'today']);
  expect(order('طالب (S1) ١٢')).toEqual(['١٢', '(', 'S1', ')', 'طالب']);
  expect(runsOf('\u202e100.00')).toMatchObject([{ text: '100.00', level: 0 }]);
});

test('a long table repeats its head, aligns its figures, and keeps its total with the last row', async () => {
  for (const count of [26, 27, 28, 29, 70]) {
    const rows = Array.from({ length: count }, (_, row) => [`Line ${row}`, `$${row * 137}`]);
    const pages = await pdfPages(
      await render({ kind: 'table', columns, rows, totals: [{ label: 'Total', value: '9' }] }),
    );
    const texts = pages.map((page) => page.map(({ text }) => text));

    expect(texts.flat().filter((text) => /^(Line|\$)/.test(text))).toEqual(rows.flat());
    texts.forEach((page, index) =>
      expect(page).toEqual(expect.arrayContaining(['Amount', `Page ${index + 1} of ${pages.length}`])),
    );
    expect(texts.at(-1)).toEqual(expect.arrayContaining([`Line ${count - 1}`, 'Total']));
    for (const { text, right } of pages.flat()) if (text.startsWith('$')) expect(right).toBeCloseTo(PAGE.right - 6, 0);
  }
});

test('a cell taller than a page flows on, and loses nothing', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `w${index}`);
  const bytes = await render({ kind: 'table', columns, rows: [[words.join(' '), '1']] });
  expect((await pdfText(bytes)).match(/w\d+/g)).toEqual(words);
  expect((await pdfPages(bytes)).length).toBeGreaterThan(1);
});

test('wrapping keeps every letter within the width', () => {
  const unit = fc.constantFrom(
    'a',
    'W',
    'é',
    '7',
    ' ',
    '\n',
    'طالب',
    'ښ',
    'क्षा',
    'ि',
    '₹',
    '\u200d',
    'https://college.test/',
  );
  const letters = (text) => [...text.replace(/\s/g, '')].sort();
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), fc.integer({ min: 60, max: 300 }), (text, width) => {
      const lines = new Typesetter(fonts).lines(text, TEXT.body, width);
      expect(letters(lines.flatMap(({ runs }) => runs.map((run) => run.text)).join(''))).toEqual(letters(text));
      for (const line of lines) expect(line.width).toBeLessThanOrEqual(width + 0.01);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('any text at all can be drawn', async () => {
  const texts = fc.sample(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' })), {
    seed: 1,
    numRuns: 200,
  });
  const bytes = await render({ kind: 'table', columns, rows: [...texts.map((text) => [text, '']), ['The end', '']] });
  expect(await pdfText(bytes)).toContain('The end');
});

test.each(['李明', '陳大文', '山﨑 さくら', '𠮷田', '김민준', 'முருகன் செல்வி', 'শ্রীকান্ত চৌধুরী', 'สมศักดิ์ น้ำผึ้ง'])(
  '%s prints as itself, with no set-up',
  async (name) => {
    warn.mockClear();
    const text = await pdfText(await render({ kind: 'facts', facts: [{ label: 'Student', value: name }] }));
    expect([text.includes('[U+'), warn.mock.calls]).toEqual([false, []]);
    // pdf.js gives vowel signs in the order in which they are drawn, and cannot name a conjunct's parts.
    expect(text).toContain(/\p{M}/u.test(name) ? name.match(/\p{L}(?!\p{M})/u)[0] : name);
  },
);

test("a character that no font has shows as its code and is reported, until the operator's font supplies it", async () => {
  const note: Block = { kind: 'note', text: 'ሀ' };
  warn.mockClear();
  expect(await pdfText(await render(note))).toContain('[U+1200]');
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('no-such-folder'));

  const folder = mkdtempSync(join(tmpdir(), 'fonts-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const extraFont = createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
  copyFileSync(extraFont, join(folder, 'extra.ttf'));
  writeFileSync(join(folder, 'damaged.ttf'), 'not a font');
  const music: Block = { kind: 'note', text: 'Music ♫' };

  expect(await pdfText(await render(music))).toContain('Music [U+266B]');
  expect(await pdfText(await new PdfRenderer(folder, warn).render({ ...heading, blocks: [music] }))).toContain(
    'Music ♫',
  );
  expect(warn).toHaveBeenLastCalledWith(expect.stringContaining('damaged.ttf cannot be used'));
});

test('an address too long for its place breaks after the @', async () => {
  const bytes = await render({
    kind: 'facts',
    facts: [{ label: 'E-mail', value: 'maximilian.weiss@alderbrook.example' }],
  });
  expect(await pdfText(bytes)).toContain('maximilian.weiss@ alderbrook.example');
});
