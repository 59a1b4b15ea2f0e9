import type { ConflictGraph } from './graph';
import { Placement } from './placement';
import type { Random } from './random';

export interface Attempt {
  /** The fullest clash-free timetable that was seen. */
  slots: Int32Array;
  unplaced: number[];
  /** Those of the unplaced papers that pins and seats alone keep out. */
  shutOut: number[];
}

/** Tries to place every paper, for at most `stepsPerPaper` each. Those that fit without force are always placed. */
export function placePapers(
  graph: ConflictGraph,
  random: Random,
  stepsPerPaper: number,
  giveUp: () => boolean,
): Attempt {
  const placement = new Placement(graph, random);
  const { stuck, shutOut } = placement;
  const snapshot = (): Attempt => ({ slots: placement.slots.slice(), unplaced: [...shutOut, ...stuck], shutOut });
  let best = snapshot();
  for (let pass = 0; pass < stepsPerPaper && stuck.length > 0 && !giveUp(); pass++) {
    for (let step = 0; step < graph.paperCount && stuck.length > 0; step++) {
      placement.force();
      if (shutOut.length + stuck.length < best.unplaced.length) best = snapshot();
    }
  }
  return best;
}
