import { setImmediate as pause } from 'node:timers/promises';
import { cellText } from '#models/sheets/cells';
import { MOST_CELLS, rowsWithHeadings, tooManyCells, tooManyRows } from '#models/sheets/sheet';

// read-excel-file turns error cells into blanks, ignores number formats, and fills a rectangle out to the farthest cell
// however large. So each worksheet is measured first, and cells that it would misread are rewritten as the text shown.

export type Display = (value: string) => string;

const PIECE_BYTES = 1_048_576;
const LAST_SPREADSHEET_ROW = 1_048_576;
const BUILT_IN_FORMATS: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
];
const ROW = /<(?:\w+:)?row\s[^<>]*?\br=["']([^"']*)/g;
const FILLED_CELL =
  /<((?:\w+:)?c)\s([^<>]*)(?<!\/)>((?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?(?:<(?:\w+:)?v>([^<]*))?)/g;

export function attribute(tag: string, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

/** For each cell style, how it shows a number, if that changes the meaning: 731 as 00731, or 0.75 as 75%. */
export function displaysOf(stylesXml: string): (Display | undefined)[] {
  const formats = new Map<string | undefined, string | undefined>(BUILT_IN_FORMATS);
  for (const [tag] of stylesXml.matchAll(/<(?:\w+:)?numFmt\s[^<>]*>/g)) {
    formats.set(attribute(tag, 'numFmtId'), attribute(tag, 'formatCode'));
  }
  const cellStyles = stylesXml.split(/<\/?(?:\w+:)?cellXfs\b/)[1] ?? '';
  return Array.from(cellStyles.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g), ([tag]): Display | undefined => {
    const format = formats.get(attribute(tag, 'numFmtId')) ?? '';
    if (/^0{2,40}$/.test(format)) return (value) => (/^\d+$/.test(value) ? value.padStart(format.length, '0') : value);
    return /^[0#.]+%$/.test(format) ? (value) => `${cellText(Number(value) * 100)}%` : undefined;
  });
}

/** Prepares the worksheets of one workbook, whose limits they share. */
export class WorksheetRewriter {
  private rows = 0;
  private cells = 0;

  constructor(
    private readonly displays: (Display | undefined)[],
    private readonly mostRows: number,
  ) {}

  async rewrite(xml: Buffer): Promise<Buffer> {
    // A look at the last value refuses most overlong worksheets without a pass over all of them.
    const lastValue = Math.max(...['</v>', '</is>'].map((tag) => xml.subarray(-PIECE_BYTES).lastIndexOf(tag)));
    const lastRow = [...xml.subarray(-PIECE_BYTES).toString('latin1', 0, lastValue).matchAll(ROW)].at(-1)?.[1];
    if (Number(lastRow) > rowsWithHeadings(this.mostRows)) throw tooManyRows(this.mostRows);

    const pieces: Buffer[] = [];
    let [height, width] = [0, 0];
    const rewriteCell = (cell: string, tag: string, attributes: string, content: string, value?: string): string => {
      const [, letters = '', row = 0] = /\br=["']([^"'\d]*)([^"']*)/.exec(attributes) ?? [];
      let column = 0;
      for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
      width = Math.max(width, column);
      height = Math.max(height, Number(row) || 0);
      if (attributes.includes('t="e"')) return cell.replace('t="e"', 't="str"');
      const display =
        value && !/\bt="(?!n")/.test(attributes) && this.displays[Number(/\bs="(\d+)/.exec(attributes)?.[1])];
      return display
        ? `<${tag} r="${letters}${row}" t="str">${content.slice(0, -value.length)}${display(value)}`
        : cell;
    };

    for (let start = 0; start < xml.length; await pause()) {
      const rowEnd = xml.indexOf('row>', start + PIECE_BYTES);
      const end = rowEnd < 0 ? xml.length : rowEnd + 'row>'.length;
      const piece = xml.toString('utf8', start, end);
      for (const [, row] of piece.matchAll(ROW))
        if (Number(row) > LAST_SPREADSHEET_ROW) throw tooManyRows(this.mostRows);
      // One letter beyond Latin-1 would double the memory that the whole worksheet takes as a string.
      const narrow = piece.replace(/[^\0-\xff]/gu, (letter) => escapeLetter(letter));
      pieces.push(Buffer.from(narrow.replace(FILLED_CELL, rewriteCell)));
      if (this.rows + height > rowsWithHeadings(this.mostRows)) throw tooManyRows(this.mostRows);
      if (this.cells + height * width > MOST_CELLS) throw tooManyCells();
      start = end;
    }
    this.rows += height;
    this.cells += height * width;
    return Buffer.concat(pieces);
  }
}

/** One reference for each UTF-16 unit, which is how the library's parser reads them. */
function escapeLetter(letter: string): string {
  return letter === '\ufeff' ? '' : letter.replace(/[^]/g, (unit) => `&#${unit.charCodeAt(0)};`);
}
