/** In minutes from midnight. */
export interface Stretch {
  from: number;
  to: number;
}

export const DAY_MINUTES = 1440;
const USUAL_DAY: Stretch = { from: 8 * 60, to: 17 * 60 };

/** The usual teaching day, widened to the whole hours that hold everything. */
export function hoursAround(stretches: readonly Stretch[]): Stretch {
  let { from, to } = USUAL_DAY;
  for (const each of stretches) [from, to] = [Math.min(from, each.from), Math.max(to, each.to)];
  return { from: Math.floor(from / 60) * 60, to: Math.ceil(to / 60) * 60 };
}

/** Things that overlap stand side by side: each gets a lane, out of as many as its run of overlaps needs. */
export function inLanes<Item extends Stretch>(items: readonly Item[]): (Item & { lane: number; lanes: number })[] {
  const placed = [...items]
    .sort((a, b) => a.from - b.from || b.to - a.to)
    .map((item) => ({ ...item, lane: 0, lanes: 1 }));
  let [ends, first] = [[] as number[], 0];
  const closeRun = (next: number): void => {
    for (const item of placed.slice(first, next)) item.lanes = ends.length;
    [ends, first] = [[], next];
  };
  for (const [index, item] of placed.entries()) {
    if (ends.every((end) => end <= item.from)) closeRun(index);
    const free = ends.findIndex((end) => end <= item.from);
    item.lane = free < 0 ? ends.length : free;
    ends[item.lane] = item.to;
  }
  closeRun(placed.length);
  return placed;
}

/** The gaps within some hours that are long enough for `minutes`. */
export function gapsIn(hours: Stretch, busy: readonly Stretch[], minutes: number): Stretch[] {
  const gaps: Stretch[] = [];
  let from = hours.from;
  for (const next of [...[...busy].sort((a, b) => a.from - b.from), { from: hours.to, to: hours.to }]) {
    const to = Math.min(next.from, hours.to);
    if (to - from >= minutes) gaps.push({ from, to });
    from = Math.max(from, next.to);
  }
  return gaps;
}

/** `HH:mm`. The end of the day is 00:00. */
export function clockAt(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
