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
  const anyOf = (choices: readonly number[]): number => choices[random.below(choices.length)]!;
  const places = candidates.map(({ baskets }) => anyOf(baskets));
  const lacking = [...needs];
  for (const [index, { credits }] of candidates.entries()) lacking[places[index]!]! -= credits;
  const takers = needs.map((_, basket) =>
    candidates.flatMap(({ baskets }, at) => (baskets.includes(basket) ? at : [])),
  );
  const growth = (basket: number, given: number): number =>
    Math.max(0, lacking[basket]! - given) - Math.max(0, lacking[basket]!);

  for (let trade = 0; trade < MOST_TRADES; trade++) {
    const one = random.below(candidates.length);
    const [from, to] = [places[one]!, anyOf(candidates[one]!.baskets)];
    if (from === to) continue;
    const other = anyOf(takers[from]!);
    const isSwap = places[other] === to;
    const moved = candidates[one]!.credits - (isSwap ? candidates[other]!.credits : 0);
    if (growth(to, moved) + growth(from, -moved) > 0 && random.fraction() > SETBACK_CHANCE) continue;
    places[one] = to;
    if (isSwap) places[other] = from;
    lacking[to]! -= moved;
    lacking[from]! += moved;
    if (lacking.every((credits) => credits <= 0)) return places;
  }
  return undefined;
}
