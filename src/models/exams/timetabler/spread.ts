import { Annealer, QUENCH_TURNS } from './annealer';
import { Cooling } from './cooling';
import type { ConflictGraph } from './graph';
import { fittest, type Replica, resample } from './population';
import type { Timetable } from './problem';
import type { Random } from './random';

export interface SearchControl {
  /** The share of the allowance that is used, by the clock or by any other measure. The search ends at 1. */
  progress(): number;
  /** Called with the first clash-free timetable, and with each better one. */
  onBetter?(timetable: Timetable): void;
  /** Offers this search's most promising replica to others that run beside it, and returns any that they have sent. */
  exchange?(offer: Replica): Replica[];
}

const ROUNDS = 500;
const MOST_REPLICAS = 400;
/** With the most replicas, more rounds than this add nothing, so a small problem finishes early. */
const MOST_ROUNDS_PER_PAPER = 25;
/** Searches keep apart at first, so that they do not all settle on the same early choices. */
const EXCHANGE_FROM = 0.4;
const ROUNDS_PER_EXCHANGE = 10;
/** Finishing a copy now and then keeps a good timetable at hand, for a twenty-fifth of the work. */
const TURNS_PER_QUENCH = 25 * QUENCH_TURNS;

/** Spreads each student's papers apart by population annealing, starting from a clash-free timetable. */
export class Spread {
  best: Timetable;
  private readonly cooling: Cooling;
  private readonly withEveryPaper: Annealer;

  constructor(
    private readonly graph: ConflictGraph,
    first: ArrayLike<number>,
    private readonly random: Random,
    private readonly control: SearchControl,
  ) {
    this.cooling = new Cooling(graph);
    this.withEveryPaper = new Annealer(graph, this.cooling, [], random);
    this.best = this.withEveryPaper.appraise(first);
    control.onBetter?.(this.best);
  }

  run(): void {
    const { graph, cooling, random, withEveryPaper } = this;
    this.consider(withEveryPaper.quench(this.best.slots, cooling.at(0.5)));
    const finished = this.anneal(new Annealer(graph, cooling, cooling.latecomers(), random));
    if (!finished) this.anneal(withEveryPaper);
  }

  /** False if every replica died because a latecomer found no seats. */
  private anneal(annealer: Annealer): boolean {
    const { graph, cooling, control, random } = this;
    const start = control.progress();
    if (start >= 1) return true;
    const used = (): number => (control.progress() - start) / (1 - start);
    let replicas: Replica[] = [{ slots: Int32Array.from(this.best.slots), meanCost: 0 }];
    let [stage, size, turns, temperature] = [0, 1, 0, cooling.hottest];
    for (let round = 1; stage < 1 && this.best.cost > 0; round++) {
      const pressure = 1 / cooling.at(stage) - 1 / temperature;
      temperature = cooling.at(stage);
      const before = used();
      const drawn = resample(replicas, Math.round(size), pressure, random);
      if (stage > EXCHANGE_FROM && round % ROUNDS_PER_EXCHANGE === 0) {
        drawn.push(...(control.exchange?.(fittest(replicas)) ?? []));
      }
      replicas = drawn.flatMap(({ slots }) => annealer.turn(slots, temperature) ?? []);
      if (replicas.length === 0) return false;

      // As many replicas as fit in a round. The change is damped, so that one slow moment does not wipe them out.
      const affordable = drawn.length / ROUNDS / Math.max(used() - before, Number.EPSILON);
      size = Math.min(Math.max(0.8 * size + 0.2 * affordable, 1), 2 * size, MOST_REPLICAS);
      turns += drawn.length;
      if (turns >= TURNS_PER_QUENCH) {
        this.consider(annealer.quench(fittest(replicas).slots, temperature));
        turns = 0;
      }
      stage = Math.max(used(), stage + (size === MOST_REPLICAS ? 1 / (MOST_ROUNDS_PER_PAPER * graph.paperCount) : 0));
    }
    this.consider(annealer.quench(fittest(replicas).slots, temperature));
    return true;
  }

  private consider(timetable: Timetable | null): void {
    if (!timetable || timetable.cost >= this.best.cost) return;
    this.best = timetable;
    this.control.onBetter?.(timetable);
  }
}
