import { type Board, lowestBit } from './board';
import type { ConflictGraph } from './graph';
import { NO_SLOT } from './problem';
import type { Random } from './random';

/** Long chains are dear to judge and seldom accepted, so only some sweeps try them. */
const SHORT_CHAIN = 6;
const LONG_CHAIN_SHARE = 0.5;
/** A rise of this many times the temperature has too small a chance to be worth drawing for. */
const HOPELESS_RISE = 12;

/**
 * Kempe-chain moves. The papers of two slots fall into chains, linked by shared students, and a chain can change
 * sides without making a clash. A lone paper and a swap of two whole slots are the smallest and largest cases. No
 * chain's cost depends on another, so one sweep of a pair of slots judges them all.
 */
export class Chains {
  private readonly papers: Int32Array;
  /** By `2 * word + side`: the places in the two slots that no chain has reached yet. */
  private readonly unvisited: Int32Array;
  private readonly shifts: Shifts;

  constructor(
    private readonly board: Board,
    private readonly random: Random,
  ) {
    this.papers = new Int32Array(board.graph.paperCount);
    this.unvisited = new Int32Array(2 * Math.ceil((board.graph.paperCount + 1) / 32));
    this.shifts = shiftsOf(board.graph);
  }

  /** Sweeps random pairs of slots, and returns the mean cost along the way. */
  stir(sweeps: number, temperature: number): number {
    const { slotCount } = this.board.graph;
    if (slotCount < 2) return this.board.cost;
    let total = 0;
    for (let done = 0; done < sweeps; done++) {
      const a = this.random.below(slotCount);
      const b = this.random.below(slotCount - 1);
      this.sweep(a, b < a ? b : b + 1, temperature);
      total += this.board.cost;
    }
    return total / sweeps;
  }

  private sweep(a: number, b: number, temperature: number): void {
    const { board, unvisited, papers } = this;
    const { words, taken } = board;
    const { slotCount, paperCount, isRestricted } = board.graph;
    for (let word = 0; word < words; word++) {
      unvisited[2 * word] = taken[word * slotCount + a]!;
      unvisited[2 * word + 1] = taken[word * slotCount + b]!;
    }
    const longest = this.random.fraction() < LONG_CHAIN_SHARE ? paperCount : SHORT_CHAIN;
    // A chain that is short of seats waits at the front of `papers` for one that goes the other way.
    let held = 0;
    for (let set = 0; set < 2 * words; set++) {
      while (unvisited[set] !== 0) {
        const bit = lowestBit(unvisited[set]!);
        unvisited[set]! ^= 1 << bit;
        papers[held] = board.paperAt[((set >> 1) * slotCount + (set & 1 ? b : a)) * 32 + bit]!;
        const end = this.follow(held, a, b, words);
        if (end - held > longest || (isRestricted && this.hasPin(held, end))) continue;
        if (!isRestricted || this.hasSeats(held, end, a, b)) {
          this.attempt(held, end, a, b, temperature);
        } else if (held > 0 && this.hasSeats(0, end, a, b)) {
          if (this.attempt(0, end, a, b, temperature)) held = 0;
        } else if (held === 0 || this.random.fraction() < 0.3) {
          papers.copyWithin(0, held, end);
          held = end - held;
        }
      }
    }
  }

  /** Extends `papers` from the one at `start` to its whole chain, and returns where that ends. */
  private follow(start: number, a: number, b: number, words: number): number {
    const { papers, unvisited } = this;
    const { slots, neighbourPlaces, paperAt } = this.board;
    const { slotCount, paperCount } = this.board.graph;
    let end = start + 1;
    for (let index = start; index < end; index++) {
      const paper = papers[index]!;
      const opposite = a + b - slots[paper]!;
      for (let cell = opposite, set = +(opposite === b); set < 2 * words; cell += slotCount, set += 2) {
        let reached = neighbourPlaces[(Math.imul(cell, paperCount) + paper) | 0]! & unvisited[set]!;
        unvisited[set]! ^= reached;
        for (; reached !== 0; reached &= reached - 1) papers[end++] = paperAt[(cell << 5) | lowestBit(reached)]!;
      }
    }
    return end;
  }

  private hasPin(start: number, end: number): boolean {
    const { pinnedTo } = this.board.graph;
    for (let index = start; index < end; index++) if (pinnedTo[this.papers[index]!] !== NO_SLOT) return true;
    return false;
  }

  private hasSeats(start: number, end: number, a: number, b: number): boolean {
    const { slots, seatsLeft, graph } = this.board;
    let towardsB = 0;
    for (let index = start; index < end; index++) {
      const paper = this.papers[index]!;
      towardsB += slots[paper] === a ? graph.candidates[paper]! : -graph.candidates[paper]!;
    }
    return towardsB <= seatsLeft[b]! && -towardsB <= seatsLeft[a]!;
  }

  private attempt(start: number, end: number, a: number, b: number, temperature: number): boolean {
    const { board, papers } = this;
    const rise = this.costChange(start, end, a, b);
    if (rise > HOPELESS_RISE * temperature) return false;
    if (rise > 0 && this.random.fraction() > Math.exp(-rise / temperature)) return false;
    for (let index = start; index < end; index++) board.move(papers[index]!, a + b - board.slots[papers[index]!]!);
    board.cost += rise;
    return true;
  }

  private costChange(start: number, end: number, a: number, b: number): number {
    const { slots, sharedWith } = this.board;
    const { slotCount } = this.board.graph;
    const { first, slot, change } = this.shifts;
    const from = first[a * slotCount + b]!;
    const to = first[a * slotCount + b + 1]!;
    let total = 0;
    for (let index = start; index < end; index++) {
      const paper = this.papers[index]!;
      const row = paper * slotCount;
      let towardsB = 0;
      for (let entry = from; entry < to; entry++) {
        towardsB = (towardsB + Math.imul(change[entry]!, sharedWith[(row + slot[entry]!) | 0]!)) | 0;
      }
      total += slots[paper] === a ? towardsB : 0 - towardsB;
    }
    return total;
  }
}

/**
 * For each pair of slots (a, b), from `first[a * slotCount + b]` on: the other slots that are nearer to one than to
 * the other, and the change in proximity on going from a to b. A chain keeps its own papers as far apart as they were.
 */
interface Shifts {
  first: Int32Array;
  slot: Int32Array;
  change: Int32Array;
}

function shiftsOf({ slotCount, proximity }: ConflictGraph): Shifts {
  const first = [0];
  const slots: number[] = [];
  const changes: number[] = [];
  for (let a = 0; a < slotCount; a++) {
    for (let b = 0; b < slotCount; b++) {
      for (let slot = 0; slot < slotCount; slot++) {
        const change = proximity[b * slotCount + slot]! - proximity[a * slotCount + slot]!;
        if (change === 0 || slot === a || slot === b) continue;
        slots.push(slot);
        changes.push(change);
      }
      first.push(slots.length);
    }
  }
  return { first: Int32Array.from(first), slot: Int32Array.from(slots), change: Int32Array.from(changes) };
}
