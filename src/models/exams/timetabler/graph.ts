import { sum } from '../../base/sum';
import { NO_SLOT, type TimetableProblem } from './problem';

/** A problem in the form that the search reads: papers are neighbours when a student sits both. */
export interface ConflictGraph {
  paperCount: number;
  slotCount: number;
  /** Paper p's edges run from `firstEdge[p]` up to `firstEdge[p + 1]`. */
  firstEdge: Int32Array;
  neighbour: Int32Array;
  /** How many students sit both papers of each edge. */
  shared: Int32Array;
  candidates: Int32Array;
  pinnedTo: Int32Array;
  seats: Int32Array;
  /** Indexed by `a * slotCount + b`. */
  proximity: Int32Array;
  /** Whether there are any pins or seat limits to check. */
  isRestricted: boolean;
}

const UNLIMITED_SEATS = 2 ** 30;

export function buildGraph(problem: TimetableProblem): ConflictGraph {
  const { paperCount, proximity } = problem;
  const sittings = Array.from({ length: paperCount }, (): number[][] => []);
  for (const listed of problem.students) {
    const papers = [...new Set(listed)];
    for (const paper of papers) sittings[paper]!.push(papers);
  }
  const pinnedTo = new Int32Array(paperCount).fill(NO_SLOT);
  for (const { paper, slot } of problem.pins ?? []) pinnedTo[paper] = slot;
  return {
    paperCount,
    slotCount: proximity.length,
    ...edgesOf(sittings),
    candidates: Int32Array.from(sittings, (students) => students.length),
    pinnedTo,
    isRestricted: Boolean(problem.pins?.length || problem.seats?.some((count) => count !== null)),
    seats: Int32Array.from(proximity, (_, slot) => Math.min(problem.seats?.[slot] ?? Infinity, UNLIMITED_SEATS)),
    proximity: Int32Array.from(proximity.flatMap((row, a) => row.map((weight, b) => (a === b ? 0 : weight)))),
  };
}

function edgesOf(sittings: number[][][]): Pick<ConflictGraph, 'firstEdge' | 'neighbour' | 'shared'> {
  const firstEdge = new Int32Array(sittings.length + 1);
  const neighbour: number[] = [];
  const shared: number[] = [];
  const together = new Int32Array(sittings.length);
  sittings.forEach((students, paper) => {
    together.fill(0);
    for (const papers of students) for (const other of papers) together[other]!++;
    for (let other = 0; other < together.length; other++) {
      if (other === paper || together[other] === 0) continue;
      neighbour.push(other);
      shared.push(together[other]!);
    }
    firstEdge[paper + 1] = neighbour.length;
  });
  return { firstEdge, neighbour: Int32Array.from(neighbour), shared: Int32Array.from(shared) };
}

export function neighboursOf(graph: ConflictGraph, paper: number): Int32Array {
  return graph.neighbour.subarray(graph.firstEdge[paper], graph.firstEdge[paper + 1]);
}

/** How much a paper's slot matters: its students' other papers, counted once for each student. */
export function weightOf(graph: ConflictGraph, paper: number): number {
  return sum(graph.shared.subarray(graph.firstEdge[paper], graph.firstEdge[paper + 1]));
}
