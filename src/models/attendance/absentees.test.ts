import { expect, test } from 'vitest';
import { studentsNumbered } from './absentees';

function read(typed: string, numbers: (string | null)[]) {
  const { found, ...problems } = studentsNumbered(
    typed,
    numbers.map((studentNo) => ({ name: 'A', studentNo })),
  );
  return { found: found.map(({ studentNo }) => studentNo), ...problems };
}

test('in a class of 300, a number may be typed whole or without what all of them share', () => {
  const roll = Array.from({ length: 300 }, (_, index) => `CS2026${String(index + 1).padStart(3, '0')}`);
  expect(read('7, 07 17;cs2026107\n300 301', [...roll, null])).toEqual({
    found: ['CS2026007', 'CS2026017', 'CS2026107', 'CS2026300'],
    unknown: ['301'],
    ambiguous: [],
  });
});

test('an ending that two students share is not guessed', () => {
  expect(read('07 12 ee07', ['CS07', 'EE07', 'EE12'])).toEqual({
    found: ['EE12', 'EE07'],
    unknown: [],
    ambiguous: ['07'],
  });
});
