import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, sharesADay } from '../base/days';
import { leaveDays, monthSpan, useOfAllowance } from './leave';

const span = fc.tuple(fc.nat(800), fc.nat(500)).map(([start, length]) => ({
  type: 'earned' as const,
  from: addDays('2027-01-01', start),
  to: addDays('2027-01-01', start + length),
  start,
  length,
}));

test('leave over New Year counts in each year', () => {
  const request = { type: 'earned', from: '2027-12-30', to: '2028-01-03' } as const;
  expect(useOfAllowance(request, [{ type: 'sick', from: '2028-02-01', to: '2028-02-09' }], { earned: 2 })).toEqual([
    { year: 2027, used: 2, allowed: 2 },
    { year: 2028, used: 3, allowed: 2 },
  ]);
});

test('an impossible date has no count, and a leap day has', () => {
  expect(leaveDays({ from: '2027-02-29', to: '2027-03-01' })).toBeNaN();
  expect(leaveDays(monthSpan('2028-02'))).toBe(29);
});

test('days are inclusive, split exactly over years, and overlap only when one is shared', () => {
  fc.assert(
    fc.property(span, span, (one, other) => {
      expect(leaveDays(one)).toBe(one.length + 1);
      expect(useOfAllowance(one, [], {}).reduce((sum, { used }) => sum + used, 0)).toBe(one.length + 1);
      const shared = Math.min(one.start + one.length, other.start + other.length) - Math.max(one.start, other.start);
      expect(sharesADay(one, other)).toBe(shared >= 0);
    }),
    { seed: 6 },
  );
});
