/** A cell as the file holds it. Only a workbook has numbers, and they need no guess at their decimal mark. */
export type Cell = string | number;

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED = '#FORMULA!';

/** Why a cell cannot be read. Not an Error: a file may have half a million, and stack traces are slow. */
export class Unreadable {
  constructor(readonly message: string) {}
}

export type Reading = string | Unreadable;

/** What a spreadsheet would run as a formula, with any apostrophes that already guard it. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

const PLAIN = /^[!-&(-<>-~](?: ?[!-~])*$/;
/** More than any field takes. Cleaning stops there, so that a runaway cell costs nothing. */
const LONGEST_CELL = 10_000;
const INVISIBLE = /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const ERROR_VALUE = /^(#(N\/A|NV|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR|WERT|BEZUG)!|NAME\?)|#{3,}|Err:\d{3})$/i;
const SPREADSHEET_DIGITS = 15;

/** The text that a person sees in the cell: on one line, without stray spaces or a formula guard. */
export function cellText(cell: Cell | undefined): string {
  // Spreadsheets show 15 digits. The rest is noise from binary fractions, as in 0.30000000000000004.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SPREADSHEET_DIGITS)));
  if (!cell) return '';
  if (cell.length > LONGEST_CELL) return cell.slice(0, LONGEST_CELL + 1);
  if (PLAIN.test(cell)) return cell;
  const text = cell.replace(INVISIBLE, '').trim();
  const unguarded = text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
  // ="00731" is how some systems keep Excel from dropping the zeros.
  return (/^="([^"]*)"$/.exec(text)?.[1] ?? unguarded).replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** For comparing headings and keywords: letters and digits only, in lower case, without accents. */
export function foldWord(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** A value as messages show it. */
export function quoted(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 57)}…` : text}”`;
}

/** What no column accepts. */
export function damageIn(text: string): Unreadable | undefined {
  if (text.length > LONGEST_CELL) return new Unreadable('The cell holds too much text.');
  if (text === UNCALCULATED)
    return new Unreadable(
      'The cell holds a formula that was saved without its result. Open the workbook in a spreadsheet, and save it again.',
    );
  if (ERROR_VALUE.test(text)) return new Unreadable(`The cell holds the spreadsheet error ${text}. Type its value.`);
  if (/[\p{Cc}\p{Cs}\ufffd]/u.test(text))
    return new Unreadable('The cell holds an unreadable character. Type it again.');
  return undefined;
}

/** 1.23E+11, 731.0 and 10,731. An ordinary space is not among the separators, since some colleges write one. */
const SHOWN_AS_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d+\.0|[1-9]\d{0,2}([.,\u00a0\u202f]\d{3})+)$/i;
const STANDS_FOR_BLANK = /^(n\/a|na|nan|null|none|[-–—]+)$/i;

export function readCode(text: string, cell: Cell): Reading {
  if (STANDS_FOR_BLANK.test(text)) return '';
  const rounded = typeof cell === 'number' && Math.abs(cell) >= 10 ** SPREADSHEET_DIGITS;
  if (!rounded && !SHOWN_AS_NUMBER.test(String(cell).trim())) return text.normalize('NFKC');
  return new Unreadable(
    `${quoted(text)} was changed into a number by a spreadsheet. Format the column as text and enter it again.`,
  );
}

/** A student number as a spreadsheet leaves it after taking it for a number. */
export function withoutLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}
