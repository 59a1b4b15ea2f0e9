import fc from 'fast-check';
import { expect, test } from 'vitest';
import { totalOf } from '../base/money';
import { sum, sumOf } from '../base/sum';
import { instalmentsOf } from './fee-run';
import { headsOf, percentOf, shareOf } from './heads';
import { dueOf, settledBy } from './settlement';
import { withStanding } from './standing';

const lines = fc
  .array(
    fc.record({
      label: fc.constant('Line'),
      amount: fc.integer({ min: -500, max: 2000 }),
      headId: fc.constantFrom('1', '5', '6', null),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .filter((all) => totalOf(all) >= 0);
const check = (property) => fc.assert(property, { seed: 7 });

test('money settles whole invoices, and never leaves one payable at the head of the queue', () => {
  const debt = fc.record({
    total: fc.integer({ min: 1, max: 9 }),
    dueDate: fc.constantFrom('2027-01-01', '2027-02-01'),
  });
  check(
    fc.property(fc.nat(30), fc.array(debt, { maxLength: 6 }), fc.subarray(['0', '1', '2']), (money, given, chosen) => {
      const unpaid = given.map((each, id) => ({ ...each, id: String(id), credited: 0 }));
      const settled = settledBy(money, unpaid, chosen);
      const left = money - sumOf(settled, dueOf);
      expect(left).toBeGreaterThanOrEqual(0);
      expect(
        settledBy(
          left,
          unpaid.filter((each) => !settled.includes(each)),
        ),
      ).toEqual([]);
    }),
  );
});

test('heads add up to their lines, none is negative, and so do shares of them', () => {
  check(
    fc.property(lines, fc.nat(100), (all, percent) => {
      const heads = headsOf(all);
      const share = shareOf(heads, percentOf(totalOf(all), percent));
      expect([sum(Object.values(heads)), sum(Object.values(share))]).toEqual([
        totalOf(all),
        percentOf(totalOf(all), percent),
      ]);
      for (const [head, amount] of Object.entries(heads))
        expect(Math.min(share[head] ?? 0, amount - (share[head] ?? 0))).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('every line is shared exactly among instalments, whose totals never rise or go below zero', () => {
  check(
    fc.property(lines, fc.integer({ min: 1, max: 12 }), (all, count) => {
      const parts = instalmentsOf('Fees', all, Array(count).fill('2027-04-01'));
      expect(all.map((_, line) => sumOf(parts, ({ items }) => items[line].amount))).toEqual(
        all.map(({ amount }) => amount),
      );
      expect(parts.map(({ total }) => total)).toEqual(
        parts.map((_, index) => Math.floor((totalOf(all) + count - 1 - index) / count)),
      );
      for (const { heads, total } of parts) expect(sum(Object.values(heads))).toBe(total);
    }),
  );
});

test('a percentage rounds half up, and concessions never take a total below zero', () => {
  expect([percentOf(10_001, 50), percentOf(1000, 12.35), percentOf(999_999_999_999, 99.99)]).toEqual([
    5001, 124, 999_899_999_999,
  ]);
  const terms = fc.oneof(
    fc.record({ percent: fc.integer({ min: 1, max: 100 }) }),
    fc.record({ amount: fc.integer({ min: 1, max: 3000 }) }),
  );
  check(
    fc.property(lines, fc.array(fc.tuple(terms, fc.subarray(['1', '5'])), { maxLength: 4 }), (all, given) => {
      const items = given.map(([each, headIds], index) => ({
        kind: 'concession',
        label: `C${index}`,
        headIds,
        ...each,
      }));
      expect(totalOf(withStanding(all, items, new Map(), String).lines)).toBeGreaterThanOrEqual(0);
    }),
  );
});
