import { type ConflictGraph, neighboursOf, weightOf } from './graph';
import { NO_SLOT } from './problem';

// Each is a multiple of the dearest proximity cost, so that the unit of cost makes no difference.
const HOTTEST_PER_WEIGHT = 1 / 40;
const COLDEST_PER_STUDENT = 1 / 10;
const JOINING_PER_WEIGHT = 1 / 32;

export interface Latecomer {
  paper: number;
  /** It joins once the search is this cold. */
  temperature: number;
}

/** The temperatures that suit a problem, judged from how many students its papers share. */
export class Cooling {
  readonly hottest: number;
  readonly coldest: number;
  private readonly weights: number[];
  private readonly dearest: number;

  constructor(private readonly graph: ConflictGraph) {
    this.weights = Array.from(graph.candidates, (_, paper) => weightOf(graph, paper));
    this.dearest = graph.proximity.reduce((most, cost) => Math.max(most, cost), 1);
    const total = this.weights.reduce((sum, weight) => sum + weight, 1);
    // Heavy papers settle first, so they count for more in where to begin.
    const typicalWeight = this.weights.reduce((sum, weight) => sum + weight * weight, 1) / total;
    const smallOverlap = graph.shared.slice().sort()[Math.floor(graph.shared.length / 20)] ?? 1;
    this.coldest = COLDEST_PER_STUDENT * this.dearest * smallOverlap;
    this.hottest = Math.max(HOTTEST_PER_WEIGHT * this.dearest * typicalWeight, 10 * this.coldest);
  }

  at(progress: number): number {
    return this.hottest * (this.coldest / this.hottest) ** progress;
  }

  /**
   * The papers to leave out at first, in the order in which they join. While the search is hot a light paper only
   * wanders about, which wastes time and blocks the heavy ones. It can wait if it will have fewer neighbours
   * than there are slots when it joins, for then it is sure of a slot without a clash, though not of seats.
   */
  latecomers(): Latecomer[] {
    const { graph, weights } = this;
    const degrees = weights.map((_, paper) => neighboursOf(graph, paper).length);
    const staying = [...weights.keys()]
      .filter((paper) => graph.pinnedTo[paper] === NO_SLOT)
      .sort((a, b) => weights[a]! - weights[b]!);
    const late: Latecomer[] = [];
    let temperature = 0;
    for (;;) {
      const index = staying.findIndex((paper) => degrees[paper]! < graph.slotCount);
      if (index < 0) break;
      const paper = staying.splice(index, 1)[0]!;
      temperature = Math.max(temperature, JOINING_PER_WEIGHT * this.dearest * weights[paper]!);
      if (temperature >= this.hottest) break;
      late.push({ paper, temperature });
      for (const other of neighboursOf(graph, paper)) degrees[other]!--;
    }
    return late.reverse();
  }
}
