import { DAY_MS } from './days';

/** How many milliseconds a zone's clocks are ahead of UTC at an instant. */
export type ZoneRules = (timeZone: string, ms: number) => number;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** The rules that the browser or phone knows, which cost the app no download. */
function deviceRules(timeZone: string, ms: number): number {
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
  const parts = Object.fromEntries(clock.formatToParts(ms).map(({ type, value }) => [type, value]));
  const shown = `${parts['year']?.padStart(4, '0')}-${parts['month']}-${parts['day']}T${parts['hour']}:${parts['minute']}`;
  return Date.parse(`${shown}Z`) - Math.floor(ms / 60_000) * 60_000;
}

/** What the clocks of a zone show at an instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClockAt(instant: string | number, timeZone: string, rules: ZoneRules = deviceRules): string {
  const ms = new Date(instant).getTime();
  // A half-typed date can pass the year 9999, where there is no offset. `toJSON` then gives null, and does not throw.
  return (new Date(ms + rules(timeZone, ms)).toJSON() ?? '').slice(0, 16);
}

/**
 * The instant at which a zone's clocks reach `YYYY-MM-DDTHH:mm`. When they show it twice, as summer time ends, this
 * is the first; when they skip it, it moves forward with them. NaN for text that is no such time.
 */
export function msOfWallClock(wallClock: string, timeZone: string, rules: ZoneRules = deviceRules): number {
  const asUtc = Date.parse(`${wallClock}Z`);
  if (Number.isNaN(asUtc)) return NaN;
  const byOldOffset = asUtc - rules(timeZone, asUtc - DAY_MS);
  const byNewOffset = asUtc - rules(timeZone, asUtc + DAY_MS);
  const fits = (ms: number): boolean => !Number.isNaN(ms) && ms + rules(timeZone, ms) === asUtc;
  return !fits(byOldOffset) && fits(byNewOffset) ? byNewOffset : byOldOffset;
}

/** For a time that someone typed: one that the clocks skip has no instant. */
export function instantOfWallClock(wallClock: string, timeZone: string): string | undefined {
  const ms = msOfWallClock(wallClock, timeZone);
  return !Number.isNaN(ms) && wallClockAt(ms, timeZone) === wallClock ? new Date(ms).toISOString() : undefined;
}
