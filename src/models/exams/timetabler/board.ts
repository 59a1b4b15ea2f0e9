import type { ConflictGraph } from './graph';
import { NO_SLOT } from './problem';

/**
 * A timetable with the tables that make a move cheap to judge. Each paper holds a numbered place in its slot, so a set
 * of one slot's papers is a bit set of a word or two, however many papers there are in all.
 */
export class Board {
  readonly slots: Int32Array;
  readonly seatsLeft: Int32Array;
  /** By `paper * slotCount + slot`: the students that the paper shares with that slot's papers. */
  readonly sharedWith: Int32Array;
  /** By `word * slotCount + slot`: the places that are taken. */
  taken = new Int32Array(0);
  /** By `(word * slotCount + slot) * 32 + bit`: the paper in that place. */
  paperAt = new Int32Array(0);
  /** By `(word * slotCount + slot) * paperCount + paper`: the places in that slot that the paper's neighbours hold. */
  neighbourPlaces = new Int32Array(0);
  /** Words in each bit set: enough for the fullest slot so far. */
  words = 0;
  cost = 0;
  private readonly placeOf: Int32Array;

  constructor(readonly graph: ConflictGraph) {
    this.slots = new Int32Array(graph.paperCount).fill(NO_SLOT);
    this.placeOf = new Int32Array(graph.paperCount);
    this.seatsLeft = graph.seats.slice();
    this.sharedWith = new Int32Array(graph.paperCount * graph.slotCount);
  }

  /** Papers with no slot are left off, and neither cost nor block anything. */
  load(slots: ArrayLike<number>): void {
    this.words = 0;
    this.cost = 0;
    this.taken.fill(0);
    this.neighbourPlaces.fill(0);
    this.sharedWith.fill(0);
    this.seatsLeft.set(this.graph.seats);
    this.slots.fill(NO_SLOT);
    for (let paper = 0; paper < slots.length; paper++) if (slots[paper] !== NO_SLOT) this.add(paper, slots[paper]!);
  }

  add(paper: number, slot: number): void {
    const { paperCount, slotCount, firstEdge, neighbour, shared, candidates } = this.graph;
    const place = this.takePlace(paper, slot);
    const { sharedWith, neighbourPlaces } = this;
    const row = (place >> 5) * paperCount;
    this.cost += this.costAt(paper, slot);
    this.slots[paper] = slot;
    this.seatsLeft[slot]! -= candidates[paper]!;
    for (let edge = firstEdge[paper]!, end = firstEdge[paper + 1]!; edge < end; edge++) {
      const other = neighbour[edge]!;
      sharedWith[other * slotCount + slot]! += shared[edge]!;
      neighbourPlaces[row + other]! |= 1 << place;
    }
  }

  /** For a paper that is off the board: the best slot with seats and no clash, if there is one. */
  cheapestOpenSlot(paper: number): number {
    const { slotCount, candidates } = this.graph;
    let [chosen, lowest] = [NO_SLOT, Infinity];
    for (let slot = 0; slot < slotCount; slot++) {
      if (this.sharedWith[paper * slotCount + slot]! > 0 || candidates[paper]! > this.seatsLeft[slot]!) continue;
      const cost = this.costAt(paper, slot);
      if (cost < lowest) [chosen, lowest] = [slot, cost];
    }
    return chosen;
  }

  /** The caller keeps `cost` up to date, since it has already worked out the change. */
  move(paper: number, to: number): void {
    const { paperCount, slotCount, firstEdge, neighbour, shared, candidates } = this.graph;
    const from = this.slots[paper]!;
    const oldPlace = this.placeOf[paper]!;
    const newPlace = this.takePlace(paper, to);
    const { sharedWith, neighbourPlaces } = this;
    const oldRow = (oldPlace >> 5) * paperCount;
    const newRow = (newPlace >> 5) * paperCount;
    const oldBit = 1 << oldPlace;
    const newBit = 1 << newPlace;
    this.taken[oldPlace >> 5]! ^= oldBit;
    this.slots[paper] = to;
    this.seatsLeft[from]! += candidates[paper]!;
    this.seatsLeft[to]! -= candidates[paper]!;
    for (let edge = firstEdge[paper]!, end = firstEdge[paper + 1]!; edge < end; edge++) {
      const other = neighbour[edge]!;
      const students = shared[edge]!;
      // The `imul` and `| 0` spare the engine its overflow checks.
      const row = Math.imul(other, slotCount);
      sharedWith[(row + from) | 0]! -= students;
      sharedWith[(row + to) | 0]! += students;
      neighbourPlaces[(oldRow + other) | 0]! ^= oldBit;
      neighbourPlaces[(newRow + other) | 0]! ^= newBit;
    }
  }

  private costAt(paper: number, slot: number): number {
    const { slotCount, proximity } = this.graph;
    let cost = 0;
    for (let other = 0; other < slotCount; other++) {
      cost += proximity[slot * slotCount + other]! * this.sharedWith[paper * slotCount + other]!;
    }
    return cost;
  }

  private takePlace(paper: number, slot: number): number {
    const { slotCount } = this.graph;
    let word = 0;
    while (word < this.words && this.taken[word * slotCount + slot] === -1) word++;
    if (word === this.words) this.addWord();
    const cell = word * slotCount + slot;
    const bit = lowestBit(~this.taken[cell]!);
    this.taken[cell]! |= 1 << bit;
    this.paperAt[cell * 32 + bit] = paper;
    return (this.placeOf[paper] = cell * 32 + bit);
  }

  private addWord(): void {
    const cells = ++this.words * this.graph.slotCount;
    if (cells <= this.taken.length) return;
    this.taken = grown(this.taken, cells);
    this.paperAt = grown(this.paperAt, cells * 32);
    this.neighbourPlaces = grown(this.neighbourPlaces, cells * this.graph.paperCount);
  }
}

export function lowestBit(bits: number): number {
  return 31 - Math.clz32(bits & -bits);
}

function grown(table: Int32Array, length: number): Int32Array<ArrayBuffer> {
  const larger = new Int32Array(length);
  larger.set(table);
  return larger;
}
