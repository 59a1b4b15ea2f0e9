import fc from 'fast-check';
import { proximityByIndex, type TimetableProblem } from './problem';
import { Random } from './random';
import type { SearchControl } from './spread';

/** Progress that counts its own readings, so that a test depends on no clock. */
export function readings(count: number): SearchControl {
  let read = 0;
  return { progress: () => read++ / count };
}

export interface Shape {
  seed: number;
  paperCount: number;
  slotCount: number;
  studentCount: number;
  pinShare: number;
  /** Seats in each slot beyond those that the planted timetable uses; null for no limit. */
  spareSeats: number | null;
}

/** A problem built round a hidden timetable, so that it is known to have a solution. */
export function planted({ seed, paperCount, slotCount, studentCount, pinShare, spareSeats }: Shape) {
  const random = new Random(seed);
  const slots = Array.from({ length: paperCount }, () => random.below(slotCount));
  const students = Array.from({ length: studentCount }, () => {
    // Squaring makes a few papers popular, as in real enrolments.
    const picks = Array.from({ length: random.below(7) }, () => Math.floor(random.fraction() ** 2 * paperCount));
    return [...new Map(picks.map((paper) => [slots[paper], paper])).values()];
  });
  const proximity = proximityByIndex(slotCount);
  if (seed % 2) proximity.forEach((row, a) => row.forEach((_, b) => (row[b] = proximity[b]![a] = random.below(40))));
  const sittings = students.flat();
  const problem: TimetableProblem = {
    paperCount,
    students,
    proximity,
    pins: slots.map((slot, paper) => ({ paper, slot })).filter(() => random.fraction() < pinShare),
    seats: proximity.map((_, slot) =>
      spareSeats === null ? null : sittings.filter((paper) => slots[paper] === slot).length + spareSeats,
    ),
  };
  return { problem, slots, seed };
}

export const plantedProblems = (paperCount: number, spareSeats: fc.Arbitrary<number>) =>
  fc
    .record({
      seed: fc.nat(),
      paperCount: fc.integer({ min: 1, max: paperCount }),
      slotCount: fc.integer({ min: 1, max: 9 }),
      studentCount: fc.integer({ min: 0, max: 80 }),
      pinShare: fc.constantFrom(0, 0.2, 0.9),
      spareSeats: fc.option(spareSeats, { freq: 3 }),
    })
    .map(planted);
