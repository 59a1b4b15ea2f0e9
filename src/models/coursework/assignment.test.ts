import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byUrgency, deadlineOf, isLate } from './assignment';
import { submissionsApi } from './assignments.api';

const instants = fc.integer({ min: 1.7e12, max: 1.9e12 }).map((ms) => new Date(ms).toISOString());
const seeded = { seed: 3 };

test('work is late only after both the due time and any extension', () => {
  const property = fc.property(instants, instants, fc.option(instants), (received, due, extension) => {
    const latest = Math.max(Date.parse(due), extension ? Date.parse(extension) : 0);
    const { dueAt } = deadlineOf(due, extension);
    expect(isLate(received, dueAt)).toBe(Date.parse(received) > latest);
    expect(isLate(dueAt, dueAt)).toBe(false);
  });
  fc.assert(property, seeded);
});

test('deadlines ahead come first and soonest first, then past ones from the latest', () => {
  const property = fc.property(instants, fc.array(instants), (now, times) => {
    const sorted = times.map((dueAt) => ({ dueAt })).sort(byUrgency(now));
    const [ahead, past] = [times.filter((time) => time >= now).sort(), times.filter((time) => time < now).sort()];
    expect(sorted.map(({ dueAt }) => dueAt)).toEqual([...ahead, ...past.reverse()]);
  });
  fc.assert(property, seeded);
});

test('every mark with two decimals is accepted', () => {
  const property = fc.property(fc.nat(1_000_000), (hundredths) => {
    expect(submissionsApi.grade.input.safeParse({ id: '1', marks: hundredths / 100 }).success).toBe(true);
  });
  fc.assert(property, { ...seeded, numRuns: 2000 });
});
