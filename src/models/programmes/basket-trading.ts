import { Random } from '../exams/timetabler/random';
import type { Candidate } from './basket-search';

const MOST_TRADES = 200_000;
/** Now and then a trade for the worse is kept, to get out of a dead end. */
const SETBACK_CHANCE = 0.002;

/**
 * Moves and swaps candidates until every basket is full. It proves nothing when it fails, but it finds most of the
 * assignments that are too deep for the exhaustive search. It is seeded, so the phone and the server agree.
 */
export function tradeUntilFull(needs: readonly number[], candidates: readonly Candidate[]): number[] | undefined {
  const random = new Random(0);
  const anyOf = (choices: readonly number[] = []): number => choices[random.below(choices.length)] ?? 0;
  const creditsOf = (index: number): number => candidates[index]?.credits ?? 0;
  const lacking = [...needs];
  const lackAfter = (basket: number, given: number): number => (lacking[basket] ?? 0) - given;
  const growth = (basket: number, given: number): number =>
    Math.max(0, lackAfter(basket, given)) - Math.max(0, lackAfter(basket, 0));
  const places = candidates.map(({ baskets }) => anyOf(baskets));
  for (const [index, basket] of places.entries()) lacking[basket] = lackAfter(basket, creditsOf(index));
  const takers = needs.map((_, basket) =>
    candidates.flatMap(({ baskets }, at) => (baskets.includes(basket) ? at : [])),
  );

  for (let trade = 0; trade < MOST_TRADES; trade++) {
    const one = random.below(candidates.length);
    const [from, to] = [places[one] ?? 0, anyOf(candidates[one]?.baskets)];
    if (from === to) continue;
    const other = anyOf(takers[from]);
    const isSwap = places[other] === to;
    const moved = creditsOf(one) - (isSwap ? creditsOf(other) : 0);
    if (growth(to, moved) + growth(from, -moved) > 0 && random.fraction() > SETBACK_CHANCE) continue;
    places[one] = to;
    if (isSwap) places[other] = from;
    lacking[to] = lackAfter(to, moved);
    lacking[from] = lackAfter(from, -moved);
    if (lacking.every((credits) => credits <= 0)) return places;
  }
  return undefined;
}
