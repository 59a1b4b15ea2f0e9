/** An exact share of full marks. No floating-point sum may decide a grade. */
export interface Share {
  earned: bigint;
  outOf: bigint;
}

export interface Weighted {
  share: Share;
  weight: bigint;
}

/** Undefined when nothing has any weight. */
export function meanOf(items: readonly Weighted[]): Share | undefined {
  let [earned, outOf, weights] = [0n, 1n, 0n];
  for (const { share, weight } of items) {
    // The usual piece weighs what it is out of, and so keeps the denominator small.
    if (weight === share.outOf) earned += share.earned * outOf;
    else [earned, outOf] = [earned * share.outOf + share.earned * weight * outOf, outOf * share.outOf];
    weights += weight;
  }
  return weights === 0n ? undefined : { earned, outOf: outOf * weights };
}

/** Cut to two decimals and never rounded up, so that it earns the same grade as the exact figure. */
export function percentIn({ earned, outOf }: Share): number {
  return Number((earned * 10_000n) / outOf) / 100;
}

function compare(a: Share, b: Share): number {
  return Math.sign(Number(a.earned * b.outOf - b.earned * a.outOf));
}

/**
 * So many of the items as have the highest mean. Those of lowest percentage are not always the ones to drop, since a
 * large piece pulls harder. Keeping those that lift the present mean most, until it stops rising, finds the best set
 * (Dinkelbach's method).
 */
export function bestOf<Item extends Weighted>(items: readonly Item[], count: number): Item[] {
  let kept = items.slice(0, count);
  let mean = count < items.length ? meanOf(kept) : undefined;
  while (mean) {
    const { earned, outOf } = mean;
    const lift = ({ share, weight }: Item): Share => ({
      earned: weight * (share.earned * outOf - earned * share.outOf),
      outOf: share.outOf,
    });
    const better = items.toSorted((a, b) => compare(lift(b), lift(a))).slice(0, count);
    const next = meanOf(better);
    if (!next || compare(next, mean) <= 0) break;
    [kept, mean] = [better, next];
  }
  return kept;
}
