import { isUtf8 } from 'node:buffer';
import { setImmediate as pause } from 'node:timers/promises';
import Papa from 'papaparse';
import { byFit, type Columns, findHeader, HEADER_SEARCH_ROWS } from '#models/sheets/columns';
import { type Grid, rowsWithHeadings, tooManyCells, tooManyRows, unusable } from '#models/sheets/sheet';
import { sheetLimits } from '../../config/sheet-limits';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 65_536;
const CHUNK_LENGTH = 262_144;
const [LINE_FEED, RETURN, QUOTE, DIGIT_ZERO, SEMICOLON, BAR] = [0x0a, 0x0d, 0x22, 0x30, 0x3b, 0x7c];

const BEYOND_ASCII = /[\x80-\xff]/;

/** The file is parsed a byte to a character, which takes a third of the memory, and only its cells are decoded. */
function decoded(cell: string): string {
  return BEYOND_ASCII.test(cell) ? Buffer.from(cell, 'latin1').toString() : cell;
}

/** Counting separators misleads where titles or decimal commas abound, so take the one that reveals the headings. */
function separatorOf(sample: string, columns: Columns): string {
  const fits = SEPARATORS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
    const header = findHeader(data, columns);
    return header ? [{ delimiter, header }] : [];
  });
  return (
    fits.sort((a, b) => byFit(a.header, b.header))[0]?.delimiter ??
    Papa.parse(sample, {
      delimitersToGuess: SEPARATORS,
      newline: '\n',
      preview: HEADER_SEARCH_ROWS,
      skipEmptyLines: true,
    }).meta.delimiter
  );
}

function occursMoreThan(most: number, character: string, bytes: Uint8Array): boolean {
  const code = character.charCodeAt(0);
  let count = 0;
  for (let index = 0; index < bytes.length && count <= most; index++) if (bytes[index] === code) count++;
  return count > most;
}

/** The rows that hold a letter or a digit, counted without parsing, so that an overlong file is refused at once. */
export function countRows(bytes: Uint8Array): number {
  let [rows, isQuoted, isFilled] = [0, false, false];
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index] ?? 0;
    if (byte >= DIGIT_ZERO) isFilled ||= byte !== SEMICOLON && byte !== BAR;
    else if (byte === QUOTE) isQuoted = !isQuoted;
    else if ((byte === LINE_FEED || byte === RETURN) && isFilled && !isQuoted) [rows, isFilled] = [rows + 1, false];
  }
  return rows + Number(isFilled);
}

/** In `a, "b, c"` the quotes are meant to open the field, though a space comes first. */
function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`("[^"]*")|([${separator}]) +(?=")`, 'g'), '$1$2');
}

/** A piece at a time, cut here: Papa's own chunks are copies, which their cells would keep on the heap. */
async function parse(text: string, delimiter: string, mostRows: number): Promise<string[][]> {
  const rows: string[][] = [];
  let filled = 0;
  for (let start = 0, length = CHUNK_LENGTH; ; await pause()) {
    const goesOn = start + length < text.length;
    const parser = new Papa.Parser({ delimiter, newline: '\n' });
    const { data, errors, meta } = parser.parse(text.slice(start, start + length), 0, goesOn) as Papa.ParseResult<
      string[]
    >;
    // An error beyond `data` is in a row that the piece cut short, and which the next piece reads again.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) {
      const row = rows.length + (broken.row ?? 0) + 1;
      throw unusable(`Row ${row} has a quotation mark that is not closed, so the rows after it cannot be told apart.`);
    }
    for (const cells of data) rows.push(cells.map(decoded));
    filled += data.filter((cells) => cells.some(Boolean)).length;
    if (filled > rowsWithHeadings(mostRows)) throw tooManyRows(mostRows);
    if (!goesOn) return rows;
    start += meta.cursor;
    length = data.length > 0 ? CHUNK_LENGTH : 2 * length;
  }
}

function tidied(bytes: Uint8Array, columns: Columns, mostCells: number): { separator: string; text: string } {
  if (!isUtf8(bytes))
    throw unusable('This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as an .xlsx workbook.');
  // Line ends, separators and quotes are ASCII, so they can be found without decoding.
  const whole = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
    .toString('latin1')
    .replace(/^\xef\xbb\xbf/, '')
    .replace(/\r\n?/g, '\n');
  // Excel obeys this line and does not show it, so it has no row number.
  const [sepLine = '', declared] = /^"?sep=([,;\t|:])"?[,;]*\n/i.exec(whole) ?? [];
  const text = whole.slice(sepLine.length);
  if (!text.trim()) throw unusable('This file is empty.');
  const separator = declared ?? separatorOf(Buffer.from(text.slice(0, SAMPLE_LENGTH), 'latin1').toString(), columns);
  if (occursMoreThan(mostCells, separator, bytes) || occursMoreThan(mostCells, '"', bytes))
    throw tooManyCells(mostCells);
  return { separator, text: withoutSpaceBeforeQuotes(text, separator) };
}

export async function readCsv(bytes: Uint8Array, columns: Columns, rowsOfKind: number): Promise<Grid> {
  const { rows: mostRows, cells } = sheetLimits(rowsOfKind);
  // Room for a blank line after every row.
  const mostLines = 2 * rowsWithHeadings(sheetLimits().rows);
  if (occursMoreThan(mostLines, '\n', bytes) || occursMoreThan(mostLines, '\r', bytes)) throw tooManyRows(mostRows);
  if (countRows(bytes) > rowsWithHeadings(mostRows)) throw tooManyRows(mostRows);
  const { separator, text } = tidied(bytes, columns, cells);
  return { separator, rows: await parse(text, separator, mostRows) };
}
