import type { ExamRoom, Seated } from './floor';

/** A room as it is while one group of candidates is being seated. */
export class Space {
  /** Others start here at the same time. */
  readonly isInUse: boolean;
  /** Others are here who start at another time, and would be disturbed. */
  readonly isMidSitting: boolean;
  free: number;
  /** How many of each paper are yet to be given their numbers. */
  readonly promised = new Map<string, number>();
  private readonly counts = new Map<string, number>();
  private readonly paperAt = new Map<number, string>();

  constructor(
    readonly room: ExamRoom,
    others: readonly Seated[],
    start: string,
  ) {
    this.isInUse = others.some((other) => other.start === start);
    this.isMidSitting = !this.isInUse && others.length > 0;
    for (const { seat, paperId } of others) {
      if (seat <= room.examSeats) this.paperAt.set(seat, paperId);
      this.counts.set(paperId, this.countOf(paperId) + 1);
    }
    this.free = room.examSeats - this.paperAt.size;
  }

  countOf(paperId: string): number {
    return this.counts.get(paperId) ?? 0;
  }

  /** How many more of a paper it takes before two of them must sit side by side. */
  roomApartFor(paperId: string): number {
    return Math.max(0, Math.min(this.free, Math.ceil(this.room.examSeats / 2) - this.countOf(paperId)));
  }

  promise(paperId: string, count: number): void {
    this.free -= count;
    this.counts.set(paperId, this.countOf(paperId) + count);
    this.promised.set(paperId, (this.promised.get(paperId) ?? 0) + count);
  }

  /** The numbers of each paper's promised seats, in order. Papers fill the odd seats and then the even, the largest first. */
  number(): Map<string, number[]> {
    const all = Array.from({ length: this.room.examSeats }, (_, index) => index + 1);
    const order = [...all.filter((seat) => seat % 2 === 1), ...all.filter((seat) => seat % 2 === 0)];
    const largestFirst = [...this.promised].sort(([, a], [, b]) => b - a);
    return new Map(largestFirst.map(([paperId, count]) => [paperId, this.take(paperId, count, order)]));
  }

  private take(paperId: string, count: number, order: number[]): number[] {
    const taken: number[] = [];
    for (let tolerated = 0; taken.length < count; tolerated++) {
      for (const seat of order) {
        if (taken.length === count) break;
        const alike = Number(this.paperAt.get(seat - 1) === paperId) + Number(this.paperAt.get(seat + 1) === paperId);
        if (this.paperAt.has(seat) || alike > tolerated) continue;
        this.paperAt.set(seat, paperId);
        taken.push(seat);
      }
    }
    return taken.sort((a, b) => a - b);
  }
}
