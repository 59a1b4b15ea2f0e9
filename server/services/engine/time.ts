import moment from 'moment-timezone';
import { msOfWallClock, wallClockAt } from '#models/base/wall-clock';

export function addSeconds(instant: string, seconds: number): string {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}

export function secondsBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / 1000;
}

/** The server carries its own rules, since those inside an older Node.js miss recent changes in the law. */
function bundledRules(timeZone: string, ms: number): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`Unknown time zone ${timeZone}`);
  return Math.round(-zone.utcOffset(ms) * 60_000);
}

/** What clocks in that zone show at that instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClockIn(timeZone: string, instant: string | number): string {
  return wallClockAt(instant, timeZone, bundledRules);
}

/** The calendar date at that instant in that zone. */
export function dateIn(timeZone: string, instant: string): string {
  return wallClockIn(timeZone, instant).slice(0, 10);
}

/** The instant at which clocks in that zone show `time` (`HH:mm`) on `date`. */
export function instantAt(timeZone: string, date: string, time = '00:00'): string {
  return new Date(msOfWallClock(`${date}T${time}`, timeZone, bundledRules)).toISOString();
}

/** For the text of notices and documents, such as "Mon 8 Mar 2027, 09:00". */
export function describeInstant(timeZone: string, instant: string): string {
  return moment.utc(wallClockIn(timeZone, instant)).format('ddd D MMM YYYY, HH:mm');
}

export function describeDate(date: string): string {
  return moment.utc(date, 'YYYY-MM-DD', true).format('D MMM YYYY');
}

export function describeMonth(month: string): string {
  return moment.utc(month, 'YYYY-MM', true).format('MMMM YYYY');
}

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}
