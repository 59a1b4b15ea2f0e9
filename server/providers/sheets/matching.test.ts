import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { readSheet } from './read-sheet';

const COLUMNS = {
  name: { required: true },
  studentNo: { type: 'code' },
  role: { type: 'choice', required: true, words: { student: [], faculty: [] } },
};
const GERMAN = 'Kursliste 2027\nMatrikelnummer;Nachname;Ort\n00731;Müller, Jo;Bonn\n00732;Weiß;Kiel\n';
const read = (file, match?) => readSheet(strToU8(file), COLUMNS, { matching: match ? JSON.stringify(match) : '' });

test('unknown headings are refused with what is needed to match them', async () => {
  const { status, outline } = await read(GERMAN).catch((error) => error);
  expect(status).toBe(422);
  expect(outline.columns).toEqual([
    { heading: 'Matrikelnummer', example: '00731' },
    { heading: 'Nachname', example: 'Müller, Jo' },
    { heading: 'Ort', example: 'Bonn' },
  ]);
  expect(outline.fields).toMatchObject([
    { label: 'Name', missing: true },
    { label: 'Student no', missing: false },
    { label: 'Role', missing: true, choices: ['student', 'faculty'] },
  ]);
});

test('chosen columns and one value for all rows', async () => {
  const match = { name: { heading: 'Nachname' }, studentNo: { heading: 'Matrikelnummer' }, role: { value: 'Student' } };
  expect((await read(GERMAN, match)).rows).toMatchObject([
    { row: 3, cells: { name: 'Müller, Jo', studentNo: '00731', role: 'student' } },
    { row: 4, cells: { name: 'Weiß', studentNo: '00732', role: 'student' } },
  ]);
});

test('a choice beats a usual heading, and can leave a column out', async () => {
  const file = 'Name,Name (legal),StudentNo,Role\nJo,Johanna,1,student\n';
  const { rows } = await read(file, { name: { heading: 'Name (legal)' }, studentNo: {} });
  expect(rows[0].cells).toEqual({ name: 'Johanna', studentNo: '', role: 'student' });
});

test.each([
  [{ name: { heading: 'Nachname' }, role: { value: 'dean' } }, /“dean” is not one of/],
  [{ name: { heading: 'Surname' }, role: { value: 'student' } }, /No row of headings/],
  [{ password: { value: 'x' } }, /no field “password”/],
  ['text', /Give JSON/],
])('a match that does not fit is refused: %j', async (match, message) => {
  await expect(read(GERMAN, match)).rejects.toThrow(message);
});
