import { sum } from '../base/sum';
import { tradeUntilFull } from './basket-trading';

/** A passed subject, with the positions of the baskets that would take it. All credits here are whole hundredths. */
export interface Candidate {
  credits: number;
  baskets: readonly number[];
}

export interface Assignment {
  /** The basket of each candidate, or none. */
  places: (number | undefined)[];
  /** The search gave up, so a better assignment may exist. Never so when every basket is filled. */
  isUnsettled: boolean;
}

/** The most baskets that could be filled, and the least that could be left to earn. */
interface Score {
  filled: number;
  short: number;
}

/** The problem is NP-hard. Real programmes take a few dozen steps. */
const MOST_STEPS = 30_000;

function beats(one: Score, other: Score): boolean {
  return one.filled > other.filled || (one.filled === other.filled && one.short < other.short);
}

/** No assignment of the candidates still to be placed does better than this. */
function bestPossible(lacking: number[], within: number[], left: number): Score {
  const reachable = lacking.filter((credits, basket) => credits <= (within[basket] ?? 0)).sort((a, b) => a - b);
  let spare = left;
  const filled = reachable.filter((credits) => (spare -= credits) >= 0).length;
  const beyondReach = sum(lacking.map((credits, basket) => Math.max(0, credits - (within[basket] ?? 0))));
  return { filled, short: Math.max(beyondReach, sum(lacking) - left) };
}

/** Branch and bound over the candidates that several baskets want, the largest first. */
function placeContested(lacking: number[], contested: Candidate[]): Assignment {
  const after = contested.map((_, index) => contested.slice(index));
  const left = after.map((rest) => sum(rest.map(({ credits }) => credits)));
  const within = after.map((rest) =>
    lacking.map((_, basket) => sum(rest.map(({ credits, baskets }) => (baskets.includes(basket) ? credits : 0)))),
  );
  // Baskets that want the same of the remaining candidates can change places, so only one order of them is tried.
  const likeness = after.map((rest) => {
    const wants = lacking.map((_, basket) => rest.map(({ baskets }) => +baskets.includes(basket)).join(''));
    return wants.map((want) => wants.indexOf(want));
  });
  const seen = new Set<string>();
  const path: (number | undefined)[] = [];
  let best: Score & { path?: typeof path } = { filled: -1, short: Infinity };

  function visit(index: number): void {
    const [candidate, reach = []] = [contested[index], within[index]];
    const bound = bestPossible(lacking, reach, left[index] ?? 0);
    if (!beats(bound, best) || seen.size > MOST_STEPS) return;
    if (!candidate) return void (best = { ...bound, path: [...path] });
    const state = `${index} ${lacking
      .map((credits, basket) => `${likeness[index]?.[basket]}:${credits}`)
      .sort()
      .join()}`;
    if (seen.has(state)) return;
    seen.add(state);

    const urgency = (basket: number): number => {
      const slack = (reach[basket] ?? 0) - (lacking[basket] ?? 0);
      return slack < 0 ? Number.MAX_SAFE_INTEGER : slack;
    };
    const open = candidate.baskets.filter((basket) => lacking[basket]).sort((a, b) => urgency(a) - urgency(b));
    path[index] = undefined;
    if (open.length === 0) visit(index + 1);
    for (const basket of open) {
      const before = lacking[basket] ?? 0;
      lacking[basket] = Math.max(0, before - candidate.credits);
      path[index] = basket;
      visit(index + 1);
      lacking[basket] = before;
    }
  }

  const searchAbove = (score: Score): typeof path | undefined => {
    best = score;
    seen.clear();
    visit(0);
    return best.path;
  };
  // Asking first whether every basket can be filled cuts off far more, and is the question that decides a degree.
  const gaveUp = (): boolean => seen.size > MOST_STEPS;
  const full =
    searchAbove({ filled: lacking.length - 1, short: -1 }) ??
    (gaveUp() ? tradeUntilFull(lacking, contested) : undefined);
  if (full) return { places: full, isUnsettled: false };
  const places = searchAbove({ filled: -1, short: Infinity }) ?? [];
  return { places, isUnsettled: gaveUp() && best.short > 0 };
}

/**
 * Gives each candidate one basket or none, so that the most baskets are filled, and then the fewest credits are left to
 * earn. Filling them in order would spend a subject on one basket that only another could have used.
 */
export function fillBaskets(needs: readonly number[], candidates: readonly Candidate[]): Assignment {
  let isUnsettled = false;
  const lacking = [...needs];
  const places = new Map<Candidate, number | undefined>();
  const openTo = ({ baskets }: Candidate): number[] => baskets.filter((basket) => lacking[basket]);

  // A candidate with one basket left to go to is no question, and placing it may settle others.
  let undecided = [...candidates];
  for (let count = Infinity; undecided.length < count;) {
    count = undecided.length;
    undecided = undecided.filter((candidate) => {
      const [basket, other] = openTo(candidate);
      if (other !== undefined) return true;
      places.set(candidate, basket);
      if (basket !== undefined) lacking[basket] = Math.max(0, (lacking[basket] ?? 0) - candidate.credits);
      return false;
    });
  }

  // Baskets that share no candidate are searched apart, so that their choices add and do not multiply.
  for (let [first] = undecided; first; [first] = undecided) {
    const linked = new Set(openTo(first));
    for (const basket of linked)
      for (const candidate of undecided)
        if (candidate.baskets.includes(basket)) for (const other of openTo(candidate)) linked.add(other);
    const isLinked = ({ baskets }: Candidate): boolean => baskets.some((basket) => linked.has(basket));
    const group = undecided.filter(isLinked).sort((a, b) => b.credits - a.credits);
    undecided = undecided.filter((candidate) => !isLinked(candidate));
    const found = placeContested(
      lacking.map((credits, basket) => (linked.has(basket) ? credits : 0)),
      group.map((candidate) => ({ ...candidate, baskets: openTo(candidate) })),
    );
    group.forEach((candidate, index) => places.set(candidate, found.places[index]));
    isUnsettled ||= found.isUnsettled;
  }
  return { places: candidates.map((candidate) => places.get(candidate)), isUnsettled };
}
