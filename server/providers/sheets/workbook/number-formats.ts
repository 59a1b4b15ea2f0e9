import { type Cell, cellText } from '#models/sheets/cells';
import type { PackedFile } from '../zip';
import { elementsOf } from './xml';

export type Display = (value: number) => Cell;

const DAY_MS = 86_400_000;
const DAY_ZERO = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };
const LAST_DAY = 2_950_000;
/** A time without a date is stored on the spreadsheet's day zero. */
const FIRST_REAL_YEAR = 1905;

function builtInFormat(id: number): string {
  if (id === 9 || id === 10) return '0%';
  // The higher ones are the dates of Chinese, Japanese, Korean and Thai editions.
  const dates = [
    [14, 22],
    [27, 36],
    [45, 47],
    [50, 58],
    [71, 81],
  ] as const;
  return dates.some(([first, last]) => id >= first && id <= last) ? 'd' : '';
}

/** As the clock on the wall shows it: a spreadsheet's dates have no time zone, and the server's is none of their business. */
function wallClock(ms: number): string {
  const moment = new Date(Math.round(ms / 1000) * 1000);
  const [date = '', time = ''] = moment.toISOString().slice(0, 16).split('T');
  if (moment.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** A cell that holds its date as ISO 8601 text. */
export function isoCell(text: string): string {
  const [, date = '1899-12-30', time = '00:00'] = /^(\d{4}-\d\d-\d\d)?T?(\d\d:\d\d(?::[\d.]+)?)?/.exec(text) ?? [];
  const ms = Date.parse(`${date}T${time}Z`);
  return /^T?\d\d(:|\d\d-)/.test(text) && !Number.isNaN(ms) ? wallClock(ms) : text;
}

function displayOf(format: string, dayZero: number): Display | undefined {
  if (/^0{2,40}$/.test(format))
    return (value) => (Number.isSafeInteger(value) && value >= 0 ? String(value).padStart(format.length, '0') : value);
  const symbols = format.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|General/gi, '');
  if (symbols.includes('%')) return (value) => `${cellText(value * 100)}%`;
  if (!/[dmyhs]/i.test(symbols) || /#|[^.0]0|^0/.test(symbols)) return undefined;
  return (value) => (value >= 0 && value < LAST_DAY ? wallClock(dayZero + value * DAY_MS) : '#NUM!');
}

/** For each cell style, how it shows a number, if that changes the meaning: as a date, 731 as 00731, or 0.75 as 75%. */
export async function displaysOf(styles: PackedFile | undefined, from1904: boolean): Promise<(Display | undefined)[]> {
  const formats = new Map<string | undefined, string | undefined>();
  const displays: (Display | undefined)[] = [];
  let list = '';
  for (const [name, { numFmtId, formatCode }] of await elementsOf(styles, 'numFmt', 'xf', 'cellXfs', 'cellStyleXfs')) {
    if (name === 'numFmt') formats.set(numFmtId, formatCode?.slice(0, 255));
    else if (name !== 'xf') list = name;
    else if (list === 'cellXfs')
      displays.push(
        displayOf(formats.get(numFmtId) ?? builtInFormat(Number(numFmtId)), DAY_ZERO[from1904 ? 1904 : 1900]),
      );
  }
  return displays;
}
