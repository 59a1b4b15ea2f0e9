import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dividedByRange, dividedEvenly } from './groups';

const numbered = (...numbers: (string | null)[]) => numbers.map((studentNo) => ({ name: 'A', studentNo }));
const numbersIn = (groups: { studentNo: string | null }[][]) =>
  groups.map((group) => group.map(({ studentNo }) => studentNo));

test('an even division places everyone once, in order, with sizes that differ by at most one', () => {
  const property = fc.property(fc.nat(320), fc.integer({ min: 1, max: 40 }), (size, count) => {
    const roll = Array.from({ length: size }, (_, index) => `CS${index + 1}`);
    const groups = dividedEvenly(numbered(...roll.toReversed()), count);
    const sizes = groups.map(({ length }) => length);
    expect(numbersIn(groups).flat()).toEqual(roll);
    expect(sizes).toHaveLength(count);
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 22, numRuns: 50 });
});

test('ranges read numbers as people do, include both ends, and take nobody twice', () => {
  const students = numbered('cs10', 'CS9', 'CS011', 'CS100', 'CS2', null);
  const ranges = [
    { from: 'CS2', to: 'CS10' },
    { from: '', to: '' },
    { from: 'CS10', to: '' },
  ];
  expect(numbersIn(dividedByRange(students, ranges))).toEqual([['CS2', 'CS9', 'cs10'], [], ['CS011', 'CS100']]);
});
