import { setImmediate as pause } from 'node:timers/promises';
import Papa from 'papaparse';
import { byFit, type Columns, findHeader, HEADER_SEARCH_ROWS } from '#models/sheets/columns';
import { type Grid, MOST_CELLS, MOST_ROWS, tooManyCells, tooManyRows, unusable } from '#models/sheets/sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 65_536;
const CHUNK_LENGTH = 262_144;
/** Room for a blank line after every row. Rows themselves are counted once they are parsed. */
const MOST_LINES = 2 * MOST_ROWS;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unusable('This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as an .xlsx workbook.');
  }
}

/** Counting separators misleads where titles or decimal commas abound, so take the one that reveals the headings. */
function separatorOf(text: string, columns: Columns): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const fits = SEPARATORS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS });
    const header = findHeader(data, columns);
    return header ? [{ delimiter, header }] : [];
  });
  return fits.sort((a, b) => byFit(a.header, b.header))[0]?.delimiter ?? ',';
}

function occursMoreThan(most: number, character: string, bytes: Uint8Array): boolean {
  const code = character.charCodeAt(0);
  let count = 0;
  for (let index = 0; index < bytes.length && count <= most; index++) if (bytes[index] === code) count++;
  return count > most;
}

/** In `a, "b, c"` the quotes are meant to open the field, though a space comes first. */
function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`("[^"]*")|([${separator}]) +(?=")`, 'g'), '$1$2');
}

function parse(text: string, delimiter: string): Promise<string[][]> {
  const rows: string[][] = [];
  let filled = 0;
  return new Promise((resolve, reject) => {
    const onChunk = ({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
      // An error beyond `data` is in a row that the chunk cut short, and which the next chunk reads again.
      const broken = errors.find(({ row = 0 }) => row < data.length);
      if (broken) {
        const row = rows.length + (broken.row ?? 0) + 1;
        reject(
          unusable(`Row ${row} has a quotation mark that is not closed, so the rows after it cannot be told apart.`),
        );
        return parser.abort();
      }
      for (const cells of data) rows.push(cells);
      filled += data.filter((cells) => cells.some(Boolean)).length;
      if (filled > MOST_ROWS) {
        reject(tooManyRows());
        return parser.abort();
      }
      parser.pause();
      void pause().then(() => parser.resume());
    };
    const config = { delimiter, newline: '\n', chunkSize: CHUNK_LENGTH, chunk: onChunk, complete: () => resolve(rows) };
    Papa.parse<string[]>(text, config as Papa.ParseConfig<string[]>);
  });
}

export async function readCsv(bytes: Uint8Array, columns: Columns): Promise<Grid> {
  if (occursMoreThan(MOST_LINES, '\n', bytes) || occursMoreThan(MOST_LINES, '\r', bytes)) throw tooManyRows();
  const whole = decode(bytes).replace(/\r\n?/g, '\n');
  // Excel obeys this line and does not show it, so it has no row number.
  const [sepLine = '', declared] = /^"?sep=([,;\t|:])"?[,;]*\n/i.exec(whole) ?? [];
  const text = whole.slice(sepLine.length);
  if (!text.trim()) throw unusable('This file is empty.');
  const separator = declared ?? separatorOf(text, columns);
  if (occursMoreThan(MOST_CELLS, separator, bytes) || occursMoreThan(MOST_CELLS, '"', bytes)) throw tooManyCells();
  return { separator, rows: await parse(withoutSpaceBeforeQuotes(text, separator), separator) };
}
