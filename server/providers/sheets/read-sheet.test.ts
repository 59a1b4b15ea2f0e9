import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { email } from '#models/base/fields';
import { readSheet } from './read-sheet';
import { workbook } from './workbook.testing';
import { writeCsv } from './write-csv';

const COLUMNS = {
  email: { required: true, label: 'e-mail', synonyms: ['email address'], rule: email },
  name: { required: true },
  studentNo: { type: 'code', synonyms: ['roll no'] },
  start: { type: 'date' },
  time: { type: 'time' },
  pay: { type: 'decimal', words: { AB: ['absent'] } },
} as const;

const read = (file, options?) => readSheet(typeof file === 'string' ? strToU8(file) : file, COLUMNS, options);
const column = (sheet, key) => sheet.rows.map(({ cells }) => cells[key]);

/** A small ZIP whose directory states another unpacked size. */
function zipStating(size: number) {
  const zip = Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(100_000) }));
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

describe('a CSV file', () => {
  test.each([
    ['a BOM and CRLF', '\ufeffemail,name\r\nz@x.edu,"Test, Zoë"\r\n', 2],
    ['semicolons', 'email;name\nz@x.edu;Test, Zoë', 2],
    ['tabs and old Mac line ends', 'email\tname\rz@x.edu\tTest, Zoë\r', 2],
    ['a sep line', 'sep=;\nemail;name\nz@x.edu;Test, Zoë', 2],
    ['spaces after separators', 'email, name\nz@x.edu, "Test, Zoë"', 2],
    [
      'a title, blank rows and a total',
      'Roll, 2027\n\nName;E-mail Address\n;\nTest,\u00a0Zoe\u0308 ;Z@X.edu\nTotal;1',
      5,
    ],
    ['repeated headings', 'email,name\nemail,name\nz@x.edu,"Test,\nZoë"', 3],
  ])('with %s gives the same person', async (_, file, row) => {
    const sheet = await read(file);
    expect(sheet.problems).toEqual([]);
    expect(sheet.rows).toMatchObject([{ row, cells: { email: 'z@x.edu', name: 'Test, Zoë' } }]);
  });

  test('names each problem by row and heading, and keeps the good rows', async () => {
    const sheet = await read(
      'Email,Name,Roll No\nbad,A,1\nb@x.edu,,2\nc@x.edu,#REF!,1.2E+11\nd@x.edu,D,E,4\ne@x.edu,E,="007"',
    );
    expect(sheet.problems.map(({ row, column }) => `${row} ${column}`)).toEqual([
      '2 Email',
      '3 Name',
      '4 Name',
      '4 Roll No',
      '5 undefined',
    ]);
    expect(column(sheet, 'studentNo')).toEqual(['007']);
  });

  test('keeps a student number as text, and refuses one that was formatted as a number', async () => {
    const numbers = ['００７', 'n/a', '123 456', '10,731', '10\u00a0731', '731.0'];
    const sheet = await read(`email;name;studentNo\n${numbers.map((number) => `a@x.edu;A;${number}`).join('\n')}`);
    expect(column(sheet, 'studentNo')).toEqual(['007', '', '123 456']);
    expect(sheet.problems.map(({ row }) => row)).toEqual([5, 6, 7]);
  });

  test('lets one date or number decide how the others are read', async () => {
    const sheet = await read(
      'email;name;start;pay\na@x.edu;A;03/04/2027;1.234\nb@x.edu;B;13/04/2027;12,50 €\nc@x.edu;C;;Absent',
    );
    expect(column(sheet, 'start')).toEqual(['2027-04-03', '2027-04-13', '']);
    expect(column(sheet, 'pay')).toEqual(['1234', '12.5', 'AB']);
  });

  test('names the ambiguous cell when nothing decides', async () => {
    const { problems } = await read('email;name;start;pay\na@x.edu;A;03/04/2027;1.234');
    expect(problems[0].message).toContain('3 April or 4 March');
    expect(problems[1].message).toContain('1.234 or 1234');
  });

  test('reads a heading with full-width brackets, and leaves out a last line of dashes or backticks', async () => {
    const columns = { email: COLUMNS.email, pay: COLUMNS.pay };
    const sheet = await readSheet(strToU8('email,Pay（monthly）\nz@x.edu,12\n```\n'), columns);
    expect([column(sheet, 'pay'), sheet.problems]).toEqual([['12'], []]);
  });

  test('keeps undeclared columns on request', async () => {
    const { rows } = await read('email,name,Housing\na@x.edu,A,"$1,200.50"', { otherColumns: { type: 'decimal' } });
    expect(rows[0].others).toEqual(new Map([['Housing', '1200.5']]));
  });

  test('numbers rows rightly across many chunks', async () => {
    const lines = Array.from({ length: 20_000 }, (_, i) => `s${i}@x.edu,"Name ""${i}"",\nJr"`);
    const sheet = await read(`email,name\n${lines.join('\n')}`);
    expect(sheet.rows).toHaveLength(20_000);
    expect(sheet.rows.every(({ row, cells }) => cells.name === `Name "${row - 2}", Jr`)).toBe(true);
  });
});

describe('a workbook', () => {
  test('is read as its cells are shown', async () => {
    const rows = [
      ['Roll'],
      ['email', 'name', 'studentNo', 'start', 'time', 'pay'],
      [
        'a@x.edu',
        'Łukasz 👩',
        { n: 731, format: '00000' },
        { n: 46450, format: 'dd/mm/yyyy' },
        { n: 0.395833333333, format: 'hh:mm' },
        0.1 + 0.2,
      ],
      [],
      ['b@x.edu', 'B', 5, '', '', { error: '#DIV/0!' }],
      ['c@x.edu', 'C', 6, '', '', { n: 0.75, format: '0%' }],
    ];
    const sheet = await read(workbook({ Notes: [['Read me']], Roll: rows }));
    expect(sheet.rows).toMatchObject([
      { row: 3, cells: { name: 'Łukasz 👩', studentNo: '00731', start: '2027-03-04', time: '09:30', pay: '0.3' } },
    ]);
    expect(sheet.problems).toMatchObject([
      { row: 5, message: expect.stringContaining('#DIV/0!') },
      { row: 6, message: expect.stringContaining('75%') },
    ]);
    expect(sheet.notes).toEqual(['Worksheets read: “Roll”. Left out: “Notes”.']);
  });

  test('gives every visible worksheet on request', async () => {
    const person = (address) => [
      ['email', 'name'],
      [address, 'A'],
    ];
    const file = workbook({ Old: person('o@x.edu'), One: person('a@x.edu'), Two: person('bad') }, ['Old']);
    const sheet = await read(file, { everyWorksheet: true });
    expect(column(sheet, 'email')).toEqual(['a@x.edu']);
    expect(sheet.problems).toMatchObject([{ file: 'Two', row: 2 }]);
  });
});

test.each([
  ['nothing', () => '', 422, 'empty'],
  ['only headings', () => 'email,name\n', 422, 'no rows'],
  ['no headings', () => 'a@x.edu,A\n', 422, 'No row of headings'],
  ['a missing column', () => 'Roll\nname,pay\nA,1', 422, 'no e-mail column. The headings in row 2'],
  ['two columns of one name', () => 'email,name,name\na@x.edu,A,B', 422, 'Columns B and C'],
  ['an open quote', () => 'email,name\na@x.edu,A\nb@x.edu,"B\nc@x.edu,C', 422, 'Row 3'],
  ['Latin-1 text', () => Buffer.from('email,name\na@x.edu,Zoë', 'latin1'), 422, 'CSV UTF-8'],
  ['an .xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, '.xls'],
  ['half a workbook', () => workbook({ A: [['email']] }).subarray(0, 300), 422, 'damaged'],
  ['too much inside', () => zipStating(209_715_201), 413, '200 MB once unpacked'],
  ['more inside than it states', () => zipStating(100), 422, 'damaged'],
  ['more than 25 MB', () => new Uint8Array(26_214_401), 413, '25 MB'],
  ['another kind of ZIP', () => zipSync({ 'a.txt': strToU8('a') }), 422, 'not a CSV file'],
  [
    'a value in row 500,002',
    () => workbook({ A: Object.assign([['email', 'name']], { 500_001: ['x'] }) }),
    413,
    '500,000 rows',
  ],
  ['a runaway cell', () => workbook({ A: [['x'.repeat(1_100_000)]] }), 413, 'A cell may hold'],
  ['too many rows', () => `email,name\n${'a,b\n'.repeat(500_001)}`, 413, '500,000 rows'],
  [
    'a far-off cell',
    () => workbook({ A: Object.assign([], { 9999: Object.assign([], { 16_000: 'x' }) }) }),
    413,
    'cells',
  ],
])('a file with %s is refused', async (_, file, status, words) => {
  await expect(read(file())).rejects.toMatchObject({ status, message: expect.stringContaining(words) });
});

describe('an export', () => {
  test('guards formulas and leaves negative numbers alone', () => {
    expect(writeCsv(['a'], [['=1+1'], ['-2+3'], ['-12.50'], [-4], ['@x\ny']])).toBe(
      `\ufeffa\r\n"'=1+1"\r\n"'-2+3"\r\n-12.50\r\n-4\r\n"'@x\ny"\r\n`,
    );
  });

  test('reads back as it was written', async () => {
    const name = fc.stringMatching(/^['=+@a-c,;"ë-]{1,8}$/);
    const roundTrip = fc.asyncProperty(fc.array(name, { minLength: 1 }), async (names) => {
      const sheet = await read(
        writeCsv(
          ['email', 'name'],
          names.map((each) => ['a@x.edu', each]),
        ),
      );
      expect(column(sheet, 'name')).toEqual(names);
    });
    await fc.assert(roundTrip, { seed: 1 });
  });
});

test('a chart on a tab of its own does not make a workbook unreadable', async () => {
  const parts = unzipSync(
    workbook({
      Chart: [],
      People: [
        ['email', 'name'],
        ['a@x.edu', 'Ann'],
      ],
    }),
  );
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('/worksheet"', '/chartsheet"'));
  expect(column(await read(zipSync(parts)), 'name')).toEqual(['Ann']);
});
