import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { dateCell, moneyCell } from '#models/sheets/export';
import { readXlsx } from '../../providers/sheets/xlsx';
import { tableDownload } from './table-download';

const table = {
  headings: ['Number', 'Name', 'Owed', 'Due', 'Count'],
  rows: [
    ['00731', '=1+1', moneyCell(-1250, 'USD'), dateCell('2027-03-04'), 3],
    ['1E5', 'Zoë <b> & \u0007co', moneyCell(500, 'JPY'), dateCell(null), 0],
  ],
};

test('in a workbook text stays text, and money and dates can be calculated with', async () => {
  const { name, body } = await tableDownload('debts', 'xlsx', table);
  expect(name).toBe('debts.xlsx');
  expect(strFromU8(unzipSync(body)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  const [{ rows }] = await readXlsx(body, 10);
  expect(rows.slice(1)).toEqual([
    ['00731', '=1+1', -12.5, '2027-03-04', 3],
    ['1E5', 'Zoë <b> & co', 500, '', 0],
  ]);
});

test('the same table as CSV', async () => {
  const { body } = await tableDownload('debts', 'csv', table);
  expect(body.split('\r\n')[1]).toBe(`00731,"'=1+1",-12.50,2027-03-04,3`);
});

test('a workbook beyond the limit is refused at once', async () => {
  const rows = Array(200_001).fill([]);
  await expect(tableDownload('all', 'xlsx', { ...table, rows })).rejects.toMatchObject({ status: 413 });
});
