import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { countRows, readCsv } from './csv';

test.each([
  ['a,b\r\nc,d\r\n', 2],
  ['a\rb\rc', 3],
  ['a,"b\nc"\nd,"e ""f"""', 2],
  ['a\n\n , \n;;\n"",""\n---\né', 2],
])('%j has %i rows', (text, rows) => {
  expect(countRows(Buffer.from(text))).toBe(rows);
});

test.each([[[0xc3]], [[0xe9, 0x61]], [[0xed, 0xa0, 0x80]], [[0xc0, 0x80]]])(
  'the bytes %j are not UTF-8',
  async (bytes) => {
    await expect(readCsv(Uint8Array.of(0x61, ...bytes), {}, 10)).rejects.toThrow('not UTF-8');
  },
);

test('an import may have a lower limit of its own', async () => {
  expect((await readCsv(Buffer.from('a\n1\n2'), {}, 2)).rows).toHaveLength(3);
  await expect(readCsv(Buffer.from('a\n1\n2\n3'), {}, 2)).rejects.toThrow('at most 2 rows');
});

test('a long file gives the same cells wherever its pieces are cut', async () => {
  const rows = Array.from({ length: 40_000 }, (_, index) => [
    `Łucja ${index}`,
    index < 20_000 ? 'plain' : `a "b",\nc${index}`,
  ]);
  rows[30_000][1] = 'x\n'.repeat(300_000);
  const { rows: read } = await readCsv(Buffer.from(Papa.unparse(rows)), {}, 40_000);
  expect(JSON.stringify(read) === JSON.stringify(rows)).toBe(true);
});
