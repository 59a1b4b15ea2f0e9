import { sum } from '../../base/sum';
import { type Attempt, placePapers } from './first-timetable';
import { type ConflictGraph, neighboursOf } from './graph';
import { NO_SLOT, type TimetableProblem } from './problem';
import type { Random } from './random';
import { type Clash, review } from './review';

/** Causes that rule out every timetable, however long the search. */
export interface Proofs {
  /** Students with more papers than there are slots. */
  overloadedStudents: number[];
  /** More papers than there are slots, every two of which share a student; or else empty. */
  rivalPapers: number[];
  /** Papers with more candidates than any slot has seats. */
  oversizedPapers: number[];
  /** How many more sittings there are than seats in all slots together. */
  seatsShort: number;
}

/** Why there is no timetable. */
export interface Obstacles extends Proofs {
  /** False if the search only failed to find one, and a longer search still might. */
  isImpossible: boolean;
  /** The papers left over in the fullest clash-free timetable found. */
  unplacedPapers: number[];
  /** Each paper's slot, once those are forced in where they do least harm. For showing, never for applying. */
  closest: number[];
  clashes: Clash[];
  overfull: number[];
  /**
   * A number of slots for which a timetable was found, the new ones being as large as the largest. Null when more
   * slots cannot help: pinned papers clash or overfill their slot, or a paper is oversized.
   */
  slotsNeeded: number | null;
}

const STEPS_PER_PAPER = 50;
const RIVAL_SEEDS = 50;

export function proofsOf(problem: TimetableProblem, graph: ConflictGraph): Proofs {
  const { slotCount, candidates, seats } = graph;
  const rivals = largeClique(graph);
  const largest = Math.max(...seats);
  return {
    overloadedStudents: [...problem.students.keys()].filter(
      (student) => new Set(problem.students[student]).size > slotCount,
    ),
    rivalPapers: rivals.length > slotCount ? rivals : [],
    oversizedPapers: [...candidates.keys()].filter((paper) => candidates[paper]! > largest),
    seatsShort: Math.max(0, sum(candidates) - sum(seats)),
  };
}

export function isProven({ overloadedStudents, rivalPapers, oversizedPapers, seatsShort }: Proofs): boolean {
  return overloadedStudents.length + rivalPapers.length + oversizedPapers.length + seatsShort > 0;
}

export function explain(
  problem: TimetableProblem,
  graph: ConflictGraph,
  { attempt, proofs }: { attempt: Attempt; proofs: Proofs },
  random: Random,
  giveUp: () => boolean,
): Obstacles {
  const closest = forceIn(graph, attempt);
  const { clashes, overfull } = review(problem, closest);
  const isBeyondSlots =
    proofs.oversizedPapers.length > 0 || attempt.shutOut.some((paper) => graph.pinnedTo[paper] !== NO_SLOT);
  return {
    ...proofs,
    isImpossible: isProven(proofs) || attempt.shutOut.length > 0,
    unplacedPapers: attempt.unplaced.toSorted((a, b) => a - b),
    closest,
    clashes,
    overfull,
    slotsNeeded: isBeyondSlots ? null : slotsNeeded(graph, attempt.unplaced.length, random, giveUp),
  };
}

/** A new slot for each paper left over is sure to do; halving finds how few will. */
function slotsNeeded(graph: ConflictGraph, leftOver: number, random: Random, giveUp: () => boolean): number {
  const largest = Math.max(...graph.seats);
  let [tooFew, enough] = [graph.slotCount, graph.slotCount + leftOver];
  while (enough - tooFew > 1) {
    const slotCount = Math.min((tooFew + enough) >> 1, 2 * tooFew);
    const seats = Int32Array.from({ length: slotCount }, (_, slot) => graph.seats[slot] ?? largest);
    // Placing reads no proximities, so that table need not grow.
    const { unplaced } = placePapers({ ...graph, slotCount, seats }, random, STEPS_PER_PAPER, giveUp);
    if (unplaced.length === 0) enough = slotCount;
    else tooFew = slotCount;
  }
  return enough;
}

function forceIn(graph: ConflictGraph, { slots, unplaced }: Attempt): number[] {
  const { firstEdge, neighbour, shared, candidates, pinnedTo } = graph;
  const closest = Array.from(slots, (slot, paper) => (slot === NO_SLOT ? pinnedTo[paper]! : slot));
  const seatsLeft = [...graph.seats];
  closest.forEach((slot, paper) => {
    if (slot !== NO_SLOT) seatsLeft[slot]! -= candidates[paper]!;
  });
  for (const paper of unplaced.filter((waiting) => closest[waiting] === NO_SLOT)) {
    const harm = seatsLeft.map((left) => Math.max(0, candidates[paper]! - Math.max(0, left)));
    for (let edge = firstEdge[paper]!; edge < firstEdge[paper + 1]!; edge++) {
      const slot = closest[neighbour[edge]!]!;
      if (slot !== NO_SLOT) harm[slot]! += shared[edge]!;
    }
    const slot = harm.indexOf(Math.min(...harm));
    closest[paper] = slot;
    seatsLeft[slot]! -= candidates[paper]!;
  }
  return closest;
}

/** Grown greedily from each of the best connected papers, so there may be a larger one. */
function largeClique(graph: ConflictGraph): number[] {
  const degree = (paper: number): number => graph.firstEdge[paper + 1]! - graph.firstEdge[paper]!;
  const busiestFirst = [...graph.candidates.keys()].sort((a, b) => degree(b) - degree(a));
  const cliques = busiestFirst.slice(0, RIVAL_SEEDS).map((seed) => {
    const clique: number[] = [];
    const links = new Int32Array(graph.paperCount);
    for (const paper of [seed, ...busiestFirst]) {
      if (links[paper] !== clique.length) continue;
      clique.push(paper);
      for (const other of neighboursOf(graph, paper)) links[other]!++;
    }
    return clique;
  });
  return cliques
    .reduce((largest, clique) => (clique.length > largest.length ? clique : largest), [])
    .sort((a, b) => a - b);
}
