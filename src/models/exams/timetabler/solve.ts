import { placePapers } from './first-timetable';
import { buildGraph } from './graph';
import { explain, isProven, type Obstacles, proofsOf } from './obstacles';
import { checkProblem, type Timetable, type TimetableProblem } from './problem';
import { Random } from './random';
import { type SearchControl, Spread } from './spread';

export type Solution = { kind: 'found'; timetable: Timetable } | { kind: 'blocked'; obstacles: Obstacles };

/** Most problems need hardly any. Where none can succeed, a few still find who is in the way. */
const STEPS_PER_PAPER = { quick: 3, thorough: 5000 };
/** The rest is kept for working out how many slots would do. */
const MOST_PROGRESS_PLACING = 0.6;

/** The same problem, seed and readings of progress always give the same solution. */
export function solve(problem: TimetableProblem, seed: number, control: SearchControl): Solution {
  checkProblem(problem);
  const graph = buildGraph(problem);
  const random = new Random(seed);
  let attempt = placePapers(graph, random, STEPS_PER_PAPER.quick, () => false);
  if (attempt.unplaced.length > 0) {
    const proofs = proofsOf(problem, graph);
    if (!isProven(proofs) && attempt.shutOut.length === 0) {
      const again = placePapers(
        graph,
        random,
        STEPS_PER_PAPER.thorough,
        () => control.progress() > MOST_PROGRESS_PLACING,
      );
      if (again.unplaced.length < attempt.unplaced.length) attempt = again;
    }
    if (attempt.unplaced.length > 0) {
      const obstacles = explain(problem, graph, { attempt, proofs }, random, () => control.progress() >= 1);
      return { kind: 'blocked', obstacles };
    }
  }
  const spread = new Spread(graph, attempt.slots, random, control);
  spread.run();
  return { kind: 'found', timetable: spread.best };
}
