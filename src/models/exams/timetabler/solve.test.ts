import fc from 'fast-check';
import { assert, describe, expect, test } from 'vitest';
import { proximityByIndex, type Timetable, type TimetableProblem } from './problem';
import { planted, plantedProblems, readings } from './problems.testing';
import { review } from './review';
import { solve } from './solve';

const problemOf = (students: number[][], slotCount: number, rest: Partial<TimetableProblem> = {}) => ({
  paperCount: Math.max(-1, ...students.flat()) + 1,
  students,
  proximity: proximityByIndex(slotCount),
  ...rest,
});

function obstaclesOf(problem: TimetableProblem) {
  const solution = solve(problem, 1, readings(100));
  assert(solution.kind === 'blocked');
  return solution.obstacles;
}

function* everyTimetable(paperCount: number, slotCount: number) {
  for (let code = 0; code < slotCount ** paperCount; code++) {
    yield Array.from({ length: paperCount }, (_, paper) => Math.floor(code / slotCount ** paper) % slotCount);
  }
}

describe('where there is a timetable', () => {
  test('every one reported keeps the pins and seats, has no clash and improves on the last', () => {
    fc.assert(
      fc.property(plantedProblems(40, fc.integer({ min: 3, max: 20 })), ({ problem, seed }) => {
        const reported: Timetable[] = [];
        const solution = solve(problem, seed, { ...readings(40), onBetter: (timetable) => reported.push(timetable) });
        expect(solution).toEqual({ kind: 'found', timetable: reported.at(-1) });
        reported.forEach(({ slots, cost }, index) => {
          expect(slots.filter((slot) => slot in problem.proximity)).toHaveLength(problem.paperCount);
          expect(review(problem, slots)).toMatchObject({ cost, clashes: [], overfull: [] });
          expect(problem.pins!.filter(({ paper, slot }) => slots[paper] !== slot)).toEqual([]);
          expect(cost).toBeLessThan(reported[index - 1]?.cost ?? Infinity);
        });
      }),
      { seed: 2, numRuns: 80 },
    );
  });

  test.each([1, 2, 3, 4])('a small problem (%i) gets the best of all possible timetables', (seed) => {
    const { problem } = planted({ seed, paperCount: 6, slotCount: 4, studentCount: 9, pinShare: 0, spareSeats: null });
    const valid = [...everyTimetable(6, 4)].map((slots) => review(problem, slots)).filter((it) => !it.clashes.length);
    const cost = Math.min(...valid.map((it) => it.cost));
    expect(solve(problem, seed, readings(60))).toMatchObject({ timetable: { cost } });
  });

  test('a seed repeats its search', () => {
    const { problem } = planted({
      seed: 4,
      paperCount: 60,
      slotCount: 9,
      studentCount: 90,
      pinShare: 0,
      spareSeats: 9,
    });
    expect(solve(problem, 7, readings(30))).toEqual(solve(problem, 7, readings(30)));
  });

  test('there is one even with no time, no papers, or a paper listed twice', () => {
    const noTime = { progress: () => 1 };
    expect(solve(problemOf([[0, 1, 1]], 2), 1, noTime)).toMatchObject({ timetable: { cost: 16 } });
    expect(solve(problemOf([], 3), 1, noTime)).toEqual({ kind: 'found', timetable: { slots: [], cost: 0 } });
  });
});

describe('where there is none', () => {
  test('it names a student with more papers than slots', () => {
    expect(obstaclesOf(problemOf([[0], [0, 1, 2, 3, 4]], 3))).toMatchObject({
      isImpossible: true,
      overloadedStudents: [1],
      clashes: [{ students: [1] }, { students: [1] }],
      slotsNeeded: 5,
    });
  });

  test('it names papers that all share students', () => {
    const students = [0, 1, 2].map((paper) => [paper, (paper + 1) % 3]);
    const expected = { isImpossible: true, overloadedStudents: [], rivalPapers: [0, 1, 2], slotsNeeded: 3 };
    expect(obstaclesOf(problemOf([...students, [3]], 2))).toMatchObject(expected);
  });

  test('it claims no proof that it lacks', () => {
    const ring = [0, 1, 2, 3, 4].map((paper) => [paper, (paper + 1) % 5]);
    const obstacles = obstaclesOf(problemOf(ring, 2));
    expect(obstacles).toMatchObject({ isImpossible: false, slotsNeeded: 3 });
    expect(obstacles.unplacedPapers).toHaveLength(1);
    expect(obstacles.clashes).toHaveLength(1);
  });

  test('more slots are no cure for pins that clash, or for a paper too large for any slot', () => {
    const pins = [0, 1].map((paper) => ({ paper, slot: 2 }));
    expect(obstaclesOf(problemOf([[0], [0, 1]], 4, { pins }))).toMatchObject({
      isImpossible: true,
      clashes: [{ slot: 2, papers: [0, 1], students: [1] }],
      slotsNeeded: null,
    });
    expect(obstaclesOf(problemOf([[0], [0], [1]], 3, { seats: [1, 1, 1] }))).toMatchObject({
      oversizedPapers: [0],
      slotsNeeded: null,
    });
  });

  test('it counts the seats that are short', () => {
    expect(obstaclesOf(problemOf([[0], [1], [2], [3], [4]], 2, { seats: [2, 2] }))).toMatchObject({
      seatsShort: 1,
      overfull: [0],
      slotsNeeded: 3,
    });
  });

  test('the number of slots that it names does do', () => {
    let blocked = 0;
    fc.assert(
      fc.property(plantedProblems(25, fc.constant(0)), ({ problem: { students, paperCount }, seed }) => {
        const solution = solve(problemOf(students as number[][], 2, { paperCount }), seed, readings(10));
        if (solution.kind === 'found') return;
        blocked++;
        const roomier = problemOf(students as number[][], solution.obstacles.slotsNeeded!, { paperCount });
        expect(solve(roomier, seed, readings(10)).kind).toBe('found');
      }),
      { seed: 3, numRuns: 60 },
    );
    expect(blocked).toBeGreaterThan(10);
  });
});

test.each([
  [{ proximity: [] }, 'at least one slot'],
  [{ paperCount: 1 }, 'unknown paper'],
  [
    {
      proximity: [
        [0, 1],
        [2, 0],
      ],
    },
    'symmetric',
  ],
  [{ seats: [5] }, 'every slot'],
  [{ pins: [{ paper: 0, slot: 2 }] }, 'unknown paper or slot'],
  [{ pins: [0, 1].map((slot) => ({ paper: 0, slot })) }, 'pinned twice'],
])('a malformed problem is refused: %j', (fault, message) => {
  expect(() => solve(problemOf([[0, 1]], 2, fault), 1, readings(1))).toThrow(message);
});
