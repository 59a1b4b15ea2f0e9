/** Papers, students and slots are all numbered from 0, by their place in these lists. */
export interface TimetableProblem {
  paperCount: number;
  /** The papers that each student sits. */
  students: readonly (readonly number[])[];
  /**
   * One row and one column for each slot: the cost of a student having papers in both. Whole numbers, the same both
   * ways round; the diagonal is not read.
   */
  proximity: readonly (readonly number[])[];
  /** Seats in each slot. Left out, or null for a slot, there is no limit. */
  seats?: readonly (number | null)[];
  pins?: readonly Pin[];
}

export interface Pin {
  paper: number;
  slot: number;
}

export interface Timetable {
  /** Each paper's slot. */
  slots: number[];
  /** The proximity cost, summed over all students. */
  cost: number;
}

export const NO_SLOT = -1;

/** Keeps one paper's cost within 32 bits. */
const MOST_PROXIMITY = 1000;

const COST_BY_SLOTS_APART = [0, 16, 8, 4, 2, 1];

/** The Toronto benchmark's weights: 16, 8, 4, 2 and 1 for papers one to five slots apart. */
export function proximityByIndex(slotCount: number): number[][] {
  return Array.from({ length: slotCount }, (_, a) =>
    Array.from({ length: slotCount }, (_, b) => COST_BY_SLOTS_APART[Math.abs(a - b)] ?? 0),
  );
}

/** The search reads typed arrays unchecked, where a number out of range would give a wrong answer and no error. */
export function checkProblem({ paperCount, students, proximity, seats, pins = [] }: TimetableProblem): void {
  const slotCount = proximity.length;
  const isBelow = (value: number, limit: number): boolean => Number.isInteger(value) && value >= 0 && value < limit;
  const checks: [boolean, string][] = [
    [slotCount > 0, 'A timetable needs at least one slot.'],
    [isBelow(paperCount, Infinity), 'The number of papers must be a whole number.'],
    [
      students.every((papers) => papers.every((paper) => isBelow(paper, paperCount))),
      'A student sits an unknown paper.',
    ],
    [
      proximity.every(
        (row, a) =>
          row.length === slotCount &&
          row.every((cost, b) => isBelow(cost, MOST_PROXIMITY + 1) && cost === proximity[b]![a]),
      ),
      `Proximity must be a symmetric table of whole numbers from 0 to ${MOST_PROXIMITY}.`,
    ],
    [
      !seats || (seats.length === slotCount && seats.every((count) => count === null || isBelow(count, Infinity))),
      'Seats must be a whole number, or null, for every slot.',
    ],
    [
      pins.every(({ paper, slot }) => isBelow(paper, paperCount) && isBelow(slot, slotCount)),
      'A pin names an unknown paper or slot.',
    ],
    [new Set(pins.map(({ paper }) => paper)).size === pins.length, 'A paper is pinned twice.'],
  ];
  for (const [holds, message] of checks) if (!holds) throw new RangeError(message);
}
