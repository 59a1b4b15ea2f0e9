import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LIMITS } from '#models/base/limits';
import { shareOfFullSize, sheetLimits } from '../../../config/sheet-limits';
import { readSheet } from '../read-sheet';
import { workbook } from '../workbook.testing';
import { readXlsx } from '../xlsx';

const MB = 2 ** 20;
const text = (value: string, address = '') =>
  `<c ${address && `r="${address}"`} t="inlineStr"><is><t>${value}</t></is></c>`;

/** A workbook with this XML for its rows. Style 1 has the format given. */
function withRows(rows: string, { after = '', settings = '', format = 'dd/mm/yyyy', more = {} } = {}) {
  const parts = unzipSync(workbook({ A: [[{ n: 1, format }]] }));
  const book = strFromU8(parts['xl/workbook.xml']).replace('<sheets>', `<workbookPr ${settings}/><sheets>`);
  const sheet = `<worksheet><sheetData>${rows}</sheetData>${after}</worksheet>`;
  const changed = { 'xl/workbook.xml': book, 'xl/worksheets/sheet0.xml': sheet, ...more };
  for (const [path, xml] of Object.entries(changed)) parts[path] = strToU8(xml);
  return zipSync(parts, { level: 1 });
}
const rowsOf = async (file: Uint8Array, mostRows = 1000) => (await readXlsx(file, mostRows))[0].rows;

test.each([
  ['date1904="true"', 44930],
  ['date1904="1"', 44930],
  ['date1904="false"', 46392],
  ['', 46392],
])('a date is counted from the day zero that the workbook names (%s)', async (settings, serial) => {
  expect(await rowsOf(withRows(`<row><c s="1"><v>${serial}</v></c></row>`, { settings }))).toEqual([['2027-01-05']]);
});

test.each([
  ['[$-409]d\\-mmm\\-yy;@', '2027-01-05 12:00'],
  ['yyyy&quot;年&quot;m&quot;月&quot;d&quot;日&quot;', '2027-01-05 12:00'],
  ['[Red]#,##0.00\\ &quot;days&quot;', 46392.5],
  ['[$USD]\\ 0.00', 46392.5],
  ['0.00E+00', 46392.5],
  ['General', 46392.5],
])('the format %s shows %s', async (format, shown) => {
  expect(await rowsOf(withRows('<row><c s="1"><v>46392.5</v></c></row>', { format }))).toEqual([[shown]]);
});

test("an ISO date cell reads the same in any of the server's zones", async () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  onTestFinished(() => void vi.unstubAllEnvs());
  const values = ['2027-01-05', '2027-01-05T00:00:00', '2027-01-05T09:30:00.000Z', '09:30:00'];
  const file = withRows(`<row>${values.map((value) => `<c t="d"><v>${value}</v></c>`).join('')}</row>`);
  expect(await rowsOf(file)).toEqual([['2027-01-05', '2027-01-05', '2027-01-05 09:30', '09:30']]);
});

test('a merged cell fills every row that it covers, and one column', async () => {
  const rows = [text('Title'), text('Physics') + text('Ann'), text('Bo', 'B3'), text('Cy', 'B4')];
  const after = '<mergeCells><mergeCell ref="A1:B1"/><mergeCell ref="A2:A3"/></mergeCells>';
  expect(await rowsOf(withRows(rows.map((row) => `<row>${row}</row>`).join(''), { after }))).toEqual([
    ['Title'],
    ['Physics', 'Ann'],
    ['Physics', 'Bo'],
    ['', 'Cy'],
  ]);
});

test('a formula with no stored result is a problem, and one that gives empty text is blank', async () => {
  const marks = [
    '<c><f>1+1</f></c>',
    '<c><f>1+1</f><v/></c>',
    '<c t="str"><f>""</f><v></v></c>',
    '<c><f>1+1</f><v>2</v></c>',
  ];
  const rows = [text('name') + text('marks'), ...marks.map((cell) => text('Ann') + cell)];
  const columns = { name: { required: true }, marks: { type: 'decimal', places: 2 } } as const;
  const sheet = await readSheet(withRows(rows.map((row) => `<row>${row}</row>`).join('')), columns);
  expect(sheet.rows.map(({ cells }) => cells.marks)).toEqual(['', '2']);
  expect(sheet.problems).toMatchObject([2, 3].map((row) => ({ row, message: expect.stringContaining('formula') })));
});

test('rows and cells without addresses follow those before them', async () => {
  const file = withRows(
    `<row>${text('a')}<c/>${text('c')}</row><row r="3">${text('b', 'B3')}${text('c')}</row><row>${text('a')}</row>`,
  );
  expect(await rowsOf(file)).toEqual([['a', '', 'c'], [], ['', 'b', 'c'], ['a']]);
});

test('a shared string is its runs, without the phonetic guide', async () => {
  const strings = '<sst><si><r><t>山田</t></r><r><t> &#x20BB7;_x000D_</t></r><rPh><t>ヤマダ</t></rPh></si></sst>';
  const file = withRows('<row><c t="s"><v>0</v></c></row>', { more: { 'xl/sharedStrings.xml': strings } });
  expect(await rowsOf(file)).toEqual([['山田 𠮷\r']]);
});

test("a class's sheet may not unpack to the size of a college's", async () => {
  const file = withRows(`${'<x/>'.padEnd(1024).repeat(21 * 1024)}<row>${text('a')}</row>`);
  await expect(rowsOf(file, LIMITS.classRows)).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('20 MB'),
  });
  expect(await rowsOf(file, LIMITS.importRows)).toEqual([['a']]);
});

test('one long string cannot be multiplied into all the memory', async () => {
  const more = { 'xl/sharedStrings.xml': `<sst><si><t>${'x'.repeat(30_000)}</t></si></sst>` };
  const file = withRows('<row><c t="s"><v>0</v></c></row>'.repeat(900), { more });
  await expect(rowsOf(file)).rejects.toMatchObject({ status: 413 });
});

test('a server with less memory takes less', () => {
  expect([shareOfFullSize(8192 * MB, 4096 * MB), shareOfFullSize(1024 * MB, 512 * MB)]).toEqual([1, 0.5]);
  expect([shareOfFullSize(512 * MB, 256 * MB), shareOfFullSize(8192 * MB, 256 * MB)]).toEqual([0.25, 0.25]);
  expect(sheetLimits(LIMITS.importRows, 0.25)).toEqual({ rows: 125_000, cells: 3_000_000, unpackedBytes: 50 * MB });
});
