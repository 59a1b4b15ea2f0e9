import { type ConflictGraph, neighboursOf } from './graph';
import { NO_SLOT } from './problem';
import type { Random } from './random';

/** Blurs the choice of a slot to force, so that near ties do not always fall the same way. */
const NOISE = 0.5;

/**
 * Looks for a first timetable. It never holds a clash: papers wait outside until there is room, the one with the
 * fewest open slots goes next, and one with none turns others out. A paper grows harder to turn out each time that it
 * has to force its way in, which steers the search away from going round in circles.
 */
export class Placement {
  readonly slots: Int32Array;
  /** Papers that found no open slot. */
  readonly stuck: number[] = [];
  /** Papers that the pins and seats alone keep out of every slot, so that no search can place them. */
  readonly shutOut: number[] = [];
  private readonly waiting: number[] = [];
  private readonly members: Set<number>[];
  private readonly seatsLeft: Int32Array;
  /** By `paper * slotCount + slot`: the summed priority of the paper's neighbours in that slot. */
  private readonly resistance: Float64Array;
  /** Indexed likewise: 1 where a pinned neighbour holds the slot. */
  private readonly closed: Uint8Array;
  private readonly seatsBesidePins: Int32Array;
  private readonly blockedSlots: Int32Array;
  private readonly priority: Float64Array;

  constructor(
    private readonly graph: ConflictGraph,
    private readonly random: Random,
  ) {
    const { paperCount, slotCount, pinnedTo } = graph;
    this.slots = new Int32Array(paperCount).fill(NO_SLOT);
    this.members = Array.from({ length: slotCount }, () => new Set());
    this.seatsLeft = graph.seats.slice();
    this.resistance = new Float64Array(paperCount * slotCount);
    this.blockedSlots = new Int32Array(paperCount);
    this.priority = new Float64Array(paperCount).fill(1);
    this.closed = new Uint8Array(paperCount * slotCount);
    pinnedTo.forEach((slot, paper) => {
      if (slot !== NO_SLOT) this.pin(paper, slot);
    });
    this.seatsBesidePins = this.seatsLeft.slice();
    pinnedTo.forEach((slot, paper) => {
      if (slot !== NO_SLOT) return;
      const hasHope = this.members.some((_, option) => this.mayEnter(paper, option));
      (hasHope ? this.waiting : this.shutOut).push(paper);
    });
    this.settle();
  }

  /** Forces one stuck paper in, and settles those that it turns out. */
  force(): void {
    const paper = this.stuck.splice(this.random.below(this.stuck.length), 1)[0]!;
    const slot = this.easiestSlot(paper);
    for (const other of this.displacement(paper, slot)) this.turnOut(other);
    this.priority[paper]!++;
    this.place(paper, slot);
    this.settle();
  }

  /** Places every waiting paper that has an open slot, and leaves the rest stuck. */
  private settle(): void {
    while (this.waiting.length > 0) {
      const paper = this.takeMostConstrained();
      const slot = this.firstOpenSlot(paper);
      if (slot === NO_SLOT) this.stuck.push(paper);
      else this.place(paper, slot);
    }
  }

  private takeMostConstrained(): number {
    const { firstEdge, paperCount, candidates } = this.graph;
    let [chosen, highest] = [0, -1];
    this.waiting.forEach((paper, index) => {
      const degree = firstEdge[paper + 1]! - firstEdge[paper]!;
      const urgency = this.blockedSlots[paper]! * paperCount + degree + 1 - 1 / (1 + candidates[paper]!);
      if (urgency > highest) [chosen, highest] = [index, urgency];
    });
    return this.waiting.splice(chosen, 1)[0]!;
  }

  /** Packing the early slots keeps the later ones free. */
  private firstOpenSlot(paper: number): number {
    const { slotCount, candidates } = this.graph;
    return this.seatsLeft.findIndex(
      (left, slot) => candidates[paper]! <= left && this.resistance[paper * slotCount + slot] === 0,
    );
  }

  private easiestSlot(paper: number): number {
    const { slotCount, candidates } = this.graph;
    let [chosen, lowest] = [NO_SLOT, Infinity];
    for (let slot = 0; slot < slotCount; slot++) {
      if (!this.mayEnter(paper, slot)) continue;
      const effort =
        candidates[paper]! <= this.seatsLeft[slot]!
          ? this.resistance[paper * slotCount + slot]!
          : this.displacement(paper, slot).reduce((sum, other) => sum + this.priority[other]!, 0);
      const blurred = effort * (1 + NOISE * this.random.fraction());
      if (blurred < lowest) [chosen, lowest] = [slot, blurred];
    }
    return chosen;
  }

  /** The paper's neighbours in the slot, and then as many others as it takes to free enough seats. */
  private displacement(paper: number, slot: number): number[] {
    const { candidates, pinnedTo } = this.graph;
    const displaced = [...neighboursOf(this.graph, paper).filter((other) => this.slots[other] === slot)];
    let short = displaced.reduce(
      (seats, other) => seats - candidates[other]!,
      candidates[paper]! - this.seatsLeft[slot]!,
    );
    while (short > 0) {
      let [chosen, bestValue] = [0, -1];
      for (const other of this.members[slot]!) {
        if (pinnedTo[other] !== NO_SLOT || displaced.includes(other)) continue;
        const value = Math.min(candidates[other]!, short) / this.priority[other]!;
        if (value > bestValue) [chosen, bestValue] = [other, value];
      }
      displaced.push(chosen);
      short -= candidates[chosen]!;
    }
    return displaced;
  }

  private mayEnter(paper: number, slot: number): boolean {
    const { slotCount, candidates } = this.graph;
    return !this.closed[paper * slotCount + slot] && candidates[paper]! <= this.seatsBesidePins[slot]!;
  }

  private pin(paper: number, slot: number): void {
    const { slotCount, candidates } = this.graph;
    if (this.closed[paper * slotCount + slot] || candidates[paper]! > this.seatsLeft[slot]!) {
      this.shutOut.push(paper);
      return;
    }
    this.place(paper, slot);
    for (const other of neighboursOf(this.graph, paper)) this.closed[other * slotCount + slot] = 1;
  }

  private place(paper: number, slot: number): void {
    this.slots[paper] = slot;
    this.members[slot]!.add(paper);
    this.account(paper, slot, 1);
  }

  private turnOut(paper: number): void {
    const slot = this.slots[paper]!;
    this.slots[paper] = NO_SLOT;
    this.members[slot]!.delete(paper);
    this.account(paper, slot, -1);
    this.waiting.push(paper);
  }

  private account(paper: number, slot: number, sign: 1 | -1): void {
    const { slotCount, candidates } = this.graph;
    this.seatsLeft[slot]! -= sign * candidates[paper]!;
    for (const other of neighboursOf(this.graph, paper)) {
      const cell = other * slotCount + slot;
      const wasOpen = this.resistance[cell] === 0;
      this.resistance[cell]! += sign * this.priority[paper]!;
      if (wasOpen || this.resistance[cell] === 0) this.blockedSlots[other]! += sign;
    }
  }
}
