/** From one instant until another. One may start as another ends. */
export interface Interval {
  start: string;
  end: string;
}

export function overlaps(one: Interval, other: Interval): boolean {
  return one.start < other.end && other.start < one.end;
}

/** From the first start to the last end. */
export function extentOf(intervals: readonly Interval[]): Interval | undefined {
  const [first] = intervals;
  if (!first) return undefined;
  let { start, end } = first;
  for (const each of intervals) {
    if (each.start < start) start = each.start;
    if (each.end > end) end = each.end;
  }
  return { start, end };
}

export function byStart(one: Interval, other: Interval): number {
  return one.start < other.start ? -1 : Number(one.start > other.start);
}
