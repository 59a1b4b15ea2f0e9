import moment from 'moment-timezone';

export function addSeconds(instant: string, seconds: number): string {
  return new Date(Date.parse(instant) + seconds * 1000).toISOString();
}

export function secondsBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / 1000;
}

/** The calendar date at that instant in that zone. */
export function dateIn(timeZone: string, instant: string): string {
  const minutesBehindUtc = moment.tz.zone(timeZone)?.utcOffset(Date.parse(instant));
  if (minutesBehindUtc === undefined) throw new RangeError(`Unknown time zone ${timeZone}`);
  return addSeconds(instant, -minutesBehindUtc * 60).slice(0, 10);
}

/** The instant at which clocks in that zone show `time` (`HH:mm`) on `date`. */
export function instantAt(timeZone: string, date: string, time = '00:00'): string {
  return moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', true, timeZone).toISOString();
}

/** For the text of notices and documents, such as "Mon 8 Mar 2027, 09:00". */
export function describeInstant(timeZone: string, instant: string): string {
  return moment.tz(instant, timeZone).format('ddd D MMM YYYY, HH:mm');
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
