import { Board } from './board';
import { Chains } from './chains';
import type { Cooling, Latecomer } from './cooling';
import type { ConflictGraph } from './graph';
import type { Replica } from './population';
import { NO_SLOT, type Timetable } from './problem';
import type { Random } from './random';

/** A turn is one sweep for this many of the problem's (paper, slot) choices. */
const CHOICES_PER_SWEEP = 8;
const FEWEST_SWEEPS = 20;
const TRIES_TO_JOIN = 30;
const QUENCH_STEPS = 16;
/** The work in a quench, counted in turns. */
export const QUENCH_TURNS = 4;

/** Works on one timetable at a time, bringing in the latecomers as they fall due. */
export class Annealer {
  private readonly board: Board;
  private readonly chains: Chains;
  private readonly sweepsPerTurn: number;

  constructor(
    graph: ConflictGraph,
    private readonly cooling: Cooling,
    private readonly latecomers: readonly Latecomer[],
    random: Random,
  ) {
    this.board = new Board(graph);
    this.chains = new Chains(this.board, random);
    this.sweepsPerTurn = Math.max(FEWEST_SWEEPS, Math.round((graph.paperCount * graph.slotCount) / CHOICES_PER_SWEEP));
  }

  /** One turn at a steady temperature. Null if a paper that is due finds no seats. */
  turn(slots: ArrayLike<number>, temperature: number): Replica | null {
    const present = new Int32Array(slots);
    for (const late of this.latecomers) if (late.temperature < temperature) present[late.paper] = NO_SLOT;
    this.board.load(present);
    if (!this.admit(temperature, temperature)) return null;
    const meanCost = this.chains.stir(this.sweepsPerTurn, temperature);
    present.set(this.board.slots);
    return { slots: present, meanCost };
  }

  /** Cools quickly from the given temperature to a finished timetable. Null if a paper finds no seats. */
  quench(slots: ArrayLike<number>, from: number): Timetable | null {
    const { board, chains } = this;
    const sweeps = Math.ceil((this.sweepsPerTurn * QUENCH_TURNS) / QUENCH_STEPS);
    const frozen = this.cooling.coldest / 8;
    board.load(slots);
    for (let step = 1; step <= QUENCH_STEPS; step++) {
      const temperature = from * (frozen / from) ** (step / QUENCH_STEPS);
      if (!this.admit(step > QUENCH_STEPS / 2 ? 0 : temperature, temperature)) return null;
      chains.stir(sweeps, temperature);
    }
    chains.stir(sweeps, 0);
    return { slots: [...board.slots], cost: board.cost };
  }

  /** The timetable as it stands, with its cost. */
  appraise(slots: ArrayLike<number>): Timetable {
    this.board.load(slots);
    return { slots: [...this.board.slots], cost: this.board.cost };
  }

  private admit(dueAbove: number, temperature: number): boolean {
    const { board, chains } = this;
    for (const { paper, temperature: joinsAt } of this.latecomers) {
      if (joinsAt < dueAbove) break;
      for (let tries = 0; board.slots[paper] === NO_SLOT; tries++) {
        const slot = board.cheapestOpenSlot(paper);
        if (slot !== NO_SLOT) board.add(paper, slot);
        else if (tries === TRIES_TO_JOIN) return false;
        else chains.stir(4 * board.graph.slotCount, temperature);
      }
    }
    return true;
  }
}
