import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { instantOfWallClock, wallClockAt } from './wall-clock';

test('the same wall-clock time is another instant once the clocks have changed', () => {
  expect(instantOfWallClock('2027-03-21T09:00', 'Europe/Warsaw')).toBe('2027-03-21T08:00:00.000Z');
  expect(instantOfWallClock('2027-03-28T09:00', 'Europe/Warsaw')).toBe('2027-03-28T07:00:00.000Z');
  expect(instantOfWallClock('2026-11-02T23:59', 'America/New_York')).toBe('2026-11-03T04:59:00.000Z');
});

test('a skipped time has no instant, and a repeated one is the first', () => {
  expect(instantOfWallClock('2027-03-28T02:30', 'Europe/Warsaw')).toBeUndefined();
  expect(instantOfWallClock('2026-11-01T01:30', 'America/New_York')).toBe('2026-11-01T05:30:00.000Z');
});

test('it agrees with moment-timezone', () => {
  const minutes = fc.integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2030, 0) / 60_000 });
  const zones = fc.constantFrom(
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'America/St_Johns',
  );
  const property = fc.property(minutes, zones, (minute, zone) => {
    const wallClock = wallClockAt(minute * 60_000, zone);
    expect(wallClock).toBe(moment.tz(minute * 60_000, zone).format('YYYY-MM-DDTHH:mm'));
    expect(instantOfWallClock(wallClock, zone)).toBe(moment.tz(wallClock, zone).toISOString());
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
