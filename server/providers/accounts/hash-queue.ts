import { busy, type Refusal } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';

/** Who is waiting for a hash. */
export interface Asker {
  /** Has shown a sign-in, a link or a device token, so that no crowd of strangers can keep them out. */
  known: boolean;
  /** Parties take turns: an account if it is known, and otherwise a network address. */
  party: string;
  isAbandoned(): boolean;
}

interface Waiter {
  asker: Asker;
  since: number;
  begin(): void;
  refuse(refusal: Refusal): void;
}

/** Waiters by party, in the order of their turns. */
type Lane = Map<string, Waiter[]>;

/** The app gives up after 15 seconds, and a change of password takes two hashes. */
const PROMISED_MS = 5000;
const LONGEST_WAIT_MS = 6500;
const LONGEST_RETRY_MS = 30_000;

/** Shares a few slow workers fairly. Nobody waits for long: they are told when to come back instead. */
export class HashQueue {
  private readonly lanes: [known: Lane, strangers: Lane] = [new Map(), new Map()];
  /** For each lane, when those who were turned away will all have had their turn. */
  private readonly bookedUntil = new Map<Lane, number>();
  private running = 0;
  private turns = 0;
  private usualMs = 30;

  constructor(private readonly atOnce: number) {}

  async run<Result>(asker: Asker, work: () => Promise<Result>): Promise<Result> {
    if (this.running < this.atOnce) this.running++;
    else await this.waitForTurn(asker);
    const start = performance.now();
    try {
      return await work();
    } finally {
      this.usualMs += (performance.now() - start - this.usualMs) / 20;
      this.passOn();
    }
  }

  private waitForTurn(asker: Asker): Promise<void> {
    const lane = this.lanes[asker.known ? 0 : 1];
    const own = lane.get(asker.party) ?? [];
    const ahead = sumOf([...lane.values()], ({ length }) => Math.min(length, own.length + 1));
    if (ahead * this.msPerTurn(lane) > PROMISED_MS) throw this.comeBack(lane);
    lane.set(asker.party, own);
    return new Promise((begin, refuse) => own.push({ asker, since: performance.now(), begin, refuse }));
  }

  private msPerTurn(lane: Lane): number {
    const isShared = this.lanes.some((other) => other !== lane && other.size > 0);
    return (this.usualMs / this.atOnce) * (isShared ? 2 : 1);
  }

  private comeBack(lane: Lane): Refusal {
    const now = performance.now();
    const booked = Math.max(this.bookedUntil.get(lane) ?? 0, now + 1000) + this.msPerTurn(lane);
    this.bookedUntil.set(lane, Math.min(booked, now + LONGEST_RETRY_MS));
    const seconds = Math.ceil(Math.min(booked - now, LONGEST_RETRY_MS) / 1000);
    return busy(`Many people are signing in just now. Try again in ${seconds} seconds.`, seconds);
  }

  private passOn(): void {
    for (;;) {
      const waiting = this.lanes.filter(({ size }) => size > 0);
      const lane = waiting[this.turns++ % waiting.length];
      const [party = '', own = []] = lane?.entries().next().value ?? [];
      const waiter = own.shift();
      if (!lane || !waiter) return void this.running--;
      lane.delete(party);
      if (own.length > 0) lane.set(party, own);
      if (!waiter.asker.isAbandoned() && performance.now() - waiter.since < LONGEST_WAIT_MS) return waiter.begin();
      waiter.refuse(this.comeBack(lane));
    }
  }
}
