import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  currentFrom,
  describeForecast,
  forecastOf,
  isFlagged,
  attendancePercent,
  pooledStanding,
  standingOf,
} from './attendance';

const RUN = { seed: 75, numRuns: 2000 };
const record = fc.record({ attended: fc.nat(80), absent: fc.nat(40), remaining: fc.integer({ min: 1, max: 80 }) });

test('late counts as attended, and the figure is rounded half up', () => {
  expect(standingOf({ present: 3, late: 1, absent: 4 }, 75)).toEqual({
    held: 8,
    attended: 4,
    percent: 50,
    flagged: true,
  });
  expect(attendancePercent(23, 80)).toBe(28.8);
  expect(attendancePercent(2, 3)).toBe(66.7);
});

test('the flag follows the figure shown', () => {
  expect([attendancePercent(1499, 2000), isFlagged(1499, 2000, 75)]).toEqual([75, false]);
  expect([attendancePercent(1498, 2000), isFlagged(1498, 2000, 75)]).toEqual([74.9, true]);
  expect(standingOf({ present: 0, late: 0, absent: 0 }, 75)).toMatchObject({ percent: null, flagged: false });
});

test('one flagged course flags a good total', () => {
  const courses = [
    standingOf({ present: 18, late: 0, absent: 0 }, 75),
    standingOf({ present: 1, late: 0, absent: 1 }, 75),
  ];
  expect(pooledStanding(courses)).toEqual({ held: 20, attended: 19, percent: 95, flagged: true });
});

test('the last term stays current until another is added', () => {
  expect(currentFrom('2027-03-01', ['2026-12-18', '2027-05-28'])).toBe('2027-03-01');
  expect(currentFrom('2027-07-01', ['2026-12-18', '2027-05-28'])).toBe('2027-05-28');
});

test.each([
  [4, 8, 12, 'Attend the next 8 to reach 75%'],
  [2, 3, 5, 'Attend the next class to reach 75%'],
  [7, 8, 4, 'You can miss 2 of the 4 classes left and finish at 75% or more'],
  [12, 12, 2, 'You can miss the 2 classes left and finish at 75% or more'],
  [6, 8, 1, 'Attend the one class left to stay at 75%'],
  [4, 8, 7, '75% is out of reach: attending the 7 classes left would give 73.3%'],
])('%i of %i with %i to come: %s', (attended, held, remaining, words) => {
  expect(describeForecast(forecastOf(attended, held, remaining, 75)!, remaining, 75)).toBe(words);
});

test('there is no forecast once the classes are over', () => {
  expect(forecastOf(1, 8, 0, 75)).toBeUndefined();
});

test('following the forecast reaches 75%, and doing one class less does not', () => {
  // Worked apart from the rule under test: 74.95% is the least that shows as 75.0%.
  const reaches = (attended, held) => attended * 10_000 >= held * 7495;
  const kinds = new Set();
  fc.assert(
    fc.property(record, ({ attended, absent, remaining }) => {
      const held = attended + absent;
      const forecast = forecastOf(attended, held, remaining, 75)!;
      kinds.add(forecast.kind);
      if (forecast.kind === 'out-of-reach') return !reaches(attended + remaining, held + remaining);
      const { classes } = forecast;
      if (classes > remaining) return false;
      if (forecast.kind === 'attend')
        return reaches(attended + classes, held + classes) && !reaches(attended + classes - 1, held + classes - 1);
      const [final, all] = [attended + remaining - classes, held + remaining];
      return reaches(final, all) && (classes === remaining || !reaches(final - 1, all));
    }),
    RUN,
  );
  expect(kinds.size).toBe(3);
});
