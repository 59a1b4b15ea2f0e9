import { DAY_MS } from './days';

const clocks = new Map<string, Intl.DateTimeFormat>();

/** What the clocks of a zone show at an instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClockAt(instant: string | number, timeZone: string): string {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    clocks.set(timeZone, clock);
  }
  const parts = Object.fromEntries(clock.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]));
  return `${parts['year']?.padStart(4, '0')}-${parts['month']}-${parts['day']}T${parts['hour']}:${parts['minute']}`;
}

/**
 * The instant at which a zone's clocks show `YYYY-MM-DDTHH:mm`. When they show it twice, as summer time ends, this
 * is the first; when they skip it, there is none.
 */
export function instantOfWallClock(wallClock: string, timeZone: string): string | undefined {
  const asUtc = Date.parse(`${wallClock}Z`);
  if (Number.isNaN(asUtc)) return undefined;
  const match = [asUtc - DAY_MS, asUtc + DAY_MS]
    .map((nearby) => asUtc - (Date.parse(`${wallClockAt(nearby, timeZone)}Z`) - nearby))
    .find((candidate) => !Number.isNaN(candidate) && wallClockAt(candidate, timeZone) === wallClock);
  return match === undefined ? undefined : new Date(match).toISOString();
}
