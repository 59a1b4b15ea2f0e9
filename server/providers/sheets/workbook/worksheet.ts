import { type Cell, UNCALCULATED } from '#models/sheets/cells';
import { rowsWithHeadings, tooManyCells, tooManyRows } from '#models/sheets/sheet';
import type { SheetLimits } from '../../../config/sheet-limits';
import { type Display, isoCell } from './number-formats';
import { type Attributes, StringReader, type XmlReader } from './xml';

/** What the worksheets of one workbook share. */
export interface Workbook {
  strings: string[];
  displays: (Display | undefined)[];
  limits: SheetLimits;
  /** Of the worksheets that have been read. */
  used: { rows: number; cells: number; characters: number };
}

/** A merged cell that covers several rows. All are counted from 0. */
export type Merge = [column: number, firstRow: number, lastRow: number];

export interface WorksheetSink {
  row(index: number, cells: Cell[]): void;
  merge(merge: Merge): void;
}

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= 65; at++) column = column * 26 + (address.charCodeAt(at) & 31);
  return column - 1;
}

/** Hands over each row that holds something, as its cells are shown. Rows and cells need not give their addresses. */
export class WorksheetReader implements XmlReader {
  private readonly inline = new StringReader();
  private cells: Cell[] = [];
  private cell: Attributes | undefined;
  private value = '';
  private isInValue = false;
  private hasFormula = false;
  private hasValue = false;
  private row = -1;
  private column = -1;
  private height = 0;
  private width = 0;
  private merged = 0;

  constructor(
    private readonly book: Workbook,
    private readonly sink: WorksheetSink,
  ) {}

  open(name: string, attributes: Attributes): void {
    if (name === 'c') {
      this.cell = attributes;
      this.column = attributes['r'] ? columnOf(attributes['r']) : this.column + 1;
      this.value = '';
      this.hasFormula = this.hasValue = false;
    } else if (name === 'v') this.isInValue = this.hasValue = true;
    else if (name === 'f') this.hasFormula = true;
    else if (name === 'row') {
      const row = attributes['r'] ? Number(attributes['r']) - 1 : this.row + 1;
      if (!Number.isInteger(row) || row < 0) throw new Error('A row has no proper number.');
      [this.row, this.column, this.cells] = [row, -1, []];
    } else if (name === 'mergeCell') this.merge(attributes['ref'] ?? '');
    else this.inline.open(name);
  }

  text(text: string): void {
    if (this.isInValue) this.value += text;
    else this.inline.text(text);
  }

  close(name: string): void {
    if (name === 'v') this.isInValue = false;
    else if (name === 'c') this.place(this.shown(this.cell ?? {}));
    else if (name === 'row' && this.cells.length > 0) this.sink.row(this.row, this.cells);
    else if (name === 'sheetData') {
      this.book.used.rows += this.height;
      this.book.used.cells += this.height * this.width;
    } else this.inline.close(name);
  }

  private shown({ t: type = 'n', s: style = '0' }: Attributes): Cell {
    const { value } = this;
    const inline = this.inline.take();
    if (inline) return inline;
    // A formula may well give an empty text, but never an empty number.
    if (value === '') return this.hasFormula && !(type === 'str' && this.hasValue) ? UNCALCULATED : '';
    if (type === 's') return this.book.strings[Number(value)] ?? '#REF!';
    if (type === 'b') return String(value === '1' || value === 'true');
    if (type === 'd') return isoCell(value);
    if (type !== 'n') return value;
    const number = Number(value);
    return Number.isFinite(number) ? (this.book.displays[Number(style)]?.(number) ?? number) : '#NUM!';
  }

  private place(cell: Cell): void {
    if (cell === '') return;
    if (this.row < 0 || this.column < 0) throw new Error('A cell has no proper address.');
    const { used, limits } = this.book;
    this.height = Math.max(this.height, this.row + 1);
    this.width = Math.max(this.width, this.column + 1);
    if (used.rows + this.height > rowsWithHeadings(limits.rows)) throw tooManyRows(limits.rows);
    // One stored string can be shown in every cell, and is copied for each.
    used.characters += typeof cell === 'string' ? cell.length : 0;
    if (used.cells + this.height * this.width > limits.cells || used.characters > limits.unpackedBytes / 2)
      throw tooManyCells(limits.cells);
    while (this.cells.length < this.column) this.cells.push('');
    this.cells[this.column] = cell;
  }

  private merge(range: string): void {
    const [, first = '0', last = '0'] = /^[A-Z]+(\d+):[A-Z]+(\d+)$/i.exec(range) ?? [];
    const [column, from, to] = [columnOf(range), Number(first) - 1, Math.min(Number(last), this.height) - 1];
    if (from < 0 || to <= from || column >= this.width) return;
    // Merges cannot overlap, so together they cover no more than the worksheet. One that claims to is damaged.
    if ((this.merged += to - from) > this.height * this.width) throw new Error('Merged cells overlap.');
    this.sink.merge([column, from, to]);
  }
}
