import { DAY_MS, MINUTE_MS, WEEKDAYS } from '../base/days';
import { quoted, type Reading, Unreadable } from './cells';

export type DateOrder = 'day first' | 'month first';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d\d[\d:.]* ?(?:[ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
// Not 27-03-04, where any of the three could be the year.
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|(?<!-)\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[ /-]?(?<month>[a-z]{3,9})\.?,?[ /-]?(?<year>\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^(?<month>[a-z]{3,9})\.?[ /-](?<day>\d\d?)(?:st|nd|rd|th)?(?:, ?|[ /-])(?<year>\d{4})$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function datePart(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
}

function calendarDate(year: number, month: number, day: number): string | undefined {
  const fullYear = year < 100 ? 2000 + year : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && fullYear >= 1900 && fullYear < 2200 ? date.toISOString().slice(0, 10) : undefined;
}

/** The order that this one date proves, as 31/01/2027 does. */
export function dateOrderOf(text: string): DateOrder | undefined {
  const [, first, , second] = (YEAR_LAST.exec(datePart(text)) ?? []).map(Number);
  if (!first || !second || first > 12 === second > 12) return undefined;
  return first > 12 ? 'day first' : 'month first';
}

function unambiguousDate(text: string): string | undefined {
  const yearFirst = YEAR_FIRST.exec(text) ?? /^(\d{4})()(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return calendarDate(Number(yearFirst[1]), Number(yearFirst[3]), Number(yearFirst[4]));
  // A spreadsheet's count of days, between 1982 and 2091.
  if (/^[3-6]\d{4}(\.\d+)?$/.test(text))
    return new Date(SERIAL_EPOCH + parseInt(text) * DAY_MS).toISOString().slice(0, 10);
  const { day, month, year } = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups ?? {};
  if (!month) return undefined;
  return calendarDate(Number(year), MONTHS.findIndex((name) => name.startsWith(month)) + 1, Number(day));
}

/** `proven` holds every order that the sheet's other dates prove. */
export function readDate(text: string, proven: ReadonlySet<DateOrder>): Reading {
  const notADate = new Unreadable(`${quoted(text)} is not a date. Write it like 2027-01-31.`);
  const part = datePart(text);
  const match = YEAR_LAST.exec(part);
  if (!match) return unambiguousDate(part) ?? notADate;

  const [first, second, year] = [Number(match[1]), Number(match[3]), Number(match[4])];
  const dayFirst = calendarDate(year, second, first);
  const monthFirst = calendarDate(year, first, second);
  if (!dayFirst || !monthFirst || first === second) return dayFirst ?? monthFirst ?? notADate;
  if (proven.size === 1) return proven.has('day first') ? dayFirst : monthFirst;
  // Those who write dates with dots put the day first.
  if (proven.size === 0 && match[2] === '.') return dayFirst;
  return new Unreadable(
    `${quoted(text)} is ambiguous: it could be ${first} ${monthName(second)} or ${second} ${monthName(first)}. ` +
      `Write it as ${dayFirst} or ${monthFirst}.`,
  );
}

function monthName(month: number): string {
  return (MONTHS[month - 1] ?? '').replace(/^./, (initial) => initial.toUpperCase());
}

/** Reads `Tuesday`, `Tues.`, `Mondays` and lists such as `Mon/Wed`, with Monday as 1. `Mon-Fri` could be two days or five. */
export function readWeekdays(text: string): number[] | Unreadable {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/(?:[\s,;/&+.]|\band\b)+/)
    .filter(Boolean);
  const days = words.map((word) => {
    const stem = word.length > 3 ? word.replace(/s$/, '') : word;
    return WEEKDAYS.findIndex((name) => stem.length > 1 && name.toLowerCase().startsWith(stem)) + 1;
  });
  if (days.length > 0 && !days.includes(0)) return [...new Set(days)];
  return new Unreadable(`${quoted(text)} is not a day of the week. Write it like Monday, or Mon/Wed for two.`);
}

const isBeforeDawn = (hour: number): boolean => hour >= 1 && hour <= 5;

const CLOCK = /^(?:\d{4}-\d\d-\d\d[t ])?(\d\d?)(?:[:.h]?(\d\d)(?::00(?:\.0+)?)?|h)? ?(?:([ap])\.?m\.?)?$/;

/** Reads 09:30, 9.30, 0930, 9h30, 9:30 am, and a spreadsheet's fraction of a day. */
export function readTime(text: string, isNumber: boolean): Reading {
  const notATime = new Unreadable(`${quoted(text)} is not a time of day. Write it like 09:30 or 14:00.`);
  if (/^0\.\d+$/.test(text) && (isNumber || text.length !== 4)) {
    return readTime(new Date(Math.round(Number(text) * 1440) * MINUTE_MS).toISOString().slice(11, 16), false);
  }
  // A workbook stores a typed 9.30 as 9.3, which cannot be told from 9.3 hours.
  if (isNumber && text.includes('.')) return notATime;
  const [, hours, minutes = '00', half] = CLOCK.exec(text.normalize('NFKC').toLowerCase()) ?? [];
  if (!hours || Number(minutes) > 59 || Number(hours) > (half ? 12 : 23)) return notATime;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  // Whoever types 2:00 nearly always means the afternoon, and a workbook stores it as 02:00.
  if (/^[1-7]$/.test(text) || (!half && isBeforeDawn(hour))) {
    const spellings = `${hour + 12}:${minutes} or ${hour}:${minutes} am`;
    return new Unreadable(`${quoted(text)} could be morning or afternoon. Write it as ${spellings}.`);
  }
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** An `HH:mm` time as `readTime` takes it back. */
export function writeTime(time: string): string {
  return isBeforeDawn(Number(time.slice(0, 2))) ? `${time} am` : time;
}
