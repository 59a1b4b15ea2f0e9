import { overlaps, type Interval } from '../../base/intervals';

export const DEFAULT_CANDIDATES_EACH = 40;

export function invigilatorsWanted(candidates: number, candidatesEach: number): number {
  return candidatesEach === 0 ? 0 : Math.ceil(candidates / candidatesEach);
}

export interface Watch extends Interval {
  id: string;
  wanted: number;
  /** Those who have it already. They are never taken off it. */
  invigilatorIds: readonly string[];
}

export interface Colleague {
  id: string;
  /** Their leave, their classes and their duties in other exams. */
  busy: readonly Interval[];
}

export interface Duty {
  hallId: string;
  userId: string;
}

interface Rota extends Colleague {
  watches: Watch[];
}

/** The free person with the fewest duties, if they have fewer than `limit`. */
function leastLoaded(rotas: Rota[], watch: Watch, limit = Infinity): Rota | undefined {
  let chosen: Rota | undefined;
  for (const rota of rotas) {
    if (rota.watches.length >= (chosen?.watches.length ?? limit)) continue;
    const clashes = (other: Interval): boolean => overlaps(other, watch);
    if (!rota.watches.some(clashes) && !rota.busy.some(clashes)) chosen = rota;
  }
  return chosen;
}

/**
 * The duties to add. Every hall gets its first invigilator before any gets a second, and in the end no new duty could
 * pass to someone who has two fewer.
 */
export function assignInvigilators(watches: readonly Watch[], colleagues: readonly Colleague[]): Duty[] {
  // Whoever is seldom free wins a tie, since their turn may not come again.
  const rotas = [...colleagues]
    .sort((a, b) => b.busy.length - a.busy.length)
    .map((person): Rota => ({ ...person, watches: watches.filter((each) => each.invigilatorIds.includes(person.id)) }));
  const added: { watch: Watch; rota: Rota }[] = [];

  let short = [...watches];
  for (let round = 1; short.length > 0; round++) {
    short = short.filter((watch) => {
      if (watch.wanted < round) return false;
      if (watch.invigilatorIds.length >= round) return true;
      const rota = leastLoaded(rotas, watch);
      rota?.watches.push(watch);
      if (rota) added.push({ watch, rota });
      return rota !== undefined;
    });
  }

  for (let hasMoved = true; hasMoved;) {
    hasMoved = false;
    for (const duty of added) {
      const lighter = leastLoaded(rotas, duty.watch, duty.rota.watches.length - 1);
      if (!lighter) continue;
      duty.rota.watches = duty.rota.watches.filter((watch) => watch !== duty.watch);
      lighter.watches.push(duty.watch);
      duty.rota = lighter;
      hasMoved = true;
    }
  }
  return added.map(({ watch, rota }) => ({ hallId: watch.id, userId: rota.id }));
}
