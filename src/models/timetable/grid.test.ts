import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gapsIn, inLanes } from './grid';

const stretches = fc.array(
  fc.tuple(fc.nat(20), fc.integer({ min: 1, max: 6 })).map(([from, length]) => ({ from, to: from + length })),
  { maxLength: 12 },
);
const meet = (a, b) => a.from < b.to && b.from < a.to;

test('nothing is drawn over anything else, and what overlaps nothing has the full width', () => {
  fc.assert(
    fc.property(stretches, (items) => {
      const placed = inLanes(items);
      for (const item of placed) {
        const rivals = placed.filter((other) => other !== item && meet(item, other));
        expect(rivals.filter(({ lane, lanes }) => lane === item.lane || lanes !== item.lanes)).toEqual([]);
        expect(item.lanes).toBeGreaterThan(item.lane);
        if (rivals.length === 0) expect(item.lanes).toBe(1);
      }
    }),
    { seed: 23 },
  );
});

test('a class fits in a gap exactly where it meets nothing', () => {
  fc.assert(
    fc.property(stretches, fc.integer({ min: 1, max: 4 }), (busy, length) => {
      const gaps = gapsIn({ from: 4, to: 22 }, busy, length);
      for (let from = 4; from + length <= 22; from++) {
        const wanted = { from, to: from + length };
        expect(gaps.some((gap) => gap.from <= from && wanted.to <= gap.to)).toBe(
          !busy.some((each) => meet(each, wanted)),
        );
      }
    }),
    { seed: 23 },
  );
});
