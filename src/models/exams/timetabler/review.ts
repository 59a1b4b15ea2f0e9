import { NO_SLOT, type TimetableProblem } from './problem';

export interface Clash {
  slot: number;
  papers: [number, number];
  students: number[];
}

export interface Review {
  cost: number;
  /** The largest first. */
  clashes: Clash[];
  seatsUsed: number[];
  /** Slots with more candidates than seats. */
  overfull: number[];
}

/** Judges any timetable from scratch, such as one changed by hand. Papers with no slot are passed over. */
export function review(problem: TimetableProblem, slots: ArrayLike<number>): Review {
  const seatsUsed = problem.proximity.map(() => 0);
  const clashes = new Map<number, Clash>();
  let cost = 0;
  problem.students.forEach((listed, student) => {
    const papers = [...new Set(listed)].filter((paper) => slots[paper] !== NO_SLOT).sort((a, b) => a - b);
    papers.forEach((paper, index) => {
      const slot = slots[paper]!;
      seatsUsed[slot]!++;
      for (const other of papers.slice(index + 1)) {
        if (slots[other] !== slot) {
          cost += problem.proximity[slot]![slots[other]!]!;
          continue;
        }
        const pair = paper * problem.paperCount + other;
        if (!clashes.has(pair)) clashes.set(pair, { slot, papers: [paper, other], students: [] });
        clashes.get(pair)!.students.push(student);
      }
    });
  });
  return {
    cost,
    clashes: [...clashes.values()].sort((a, b) => b.students.length - a.students.length),
    seatsUsed,
    overfull: [...seatsUsed.keys()].filter((slot) => seatsUsed[slot]! > (problem.seats?.[slot] ?? Infinity)),
  };
}
