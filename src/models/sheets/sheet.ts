import { MOST_PROBLEMS, type Findings, type Problem } from '../imports/import-report';
import { invalid, type Refusal, tooLarge } from '../base/refusal';
import type { Cell } from './cells';
import type { SheetOutline } from './matching';

/** The cells of a CSV file or a worksheet. `rows[0]` is row 1. */
export interface Grid {
  /** A worksheet's name. */
  name?: string;
  /** A CSV file's field separator. */
  separator?: string;
  rows: Cell[][];
}

export interface Place {
  row: number;
  file?: string;
}

export interface SheetRow<Key extends string> extends Place {
  /** '' for a blank cell, and for a column that the file lacks. */
  cells: Record<Key, string>;
  /** With `otherColumns`: the remaining cells, by their headings. */
  others?: Map<string, string>;
}

/** The readable rows of a file. An import adds its own problems and notes, and replies with `reportOf`. */
export class Sheet<Key extends string> implements Findings {
  readonly rows: SheetRow<Key>[] = [];
  readonly problems: Problem[] = [];
  readonly changes: Problem[] = [];
  readonly additions: Problem[] = [];
  readonly notes: string[] = [];
  /** The columns that the file has, each as it spells the heading. */
  readonly headings: Partial<Record<Key, string>> = {};
  /** When the import lets people match its columns. */
  outline?: SheetOutline;
  private readonly remarks = new Map<string, { index: number; first: string; others: number }>();

  reject({ row, file }: Place, column: Key | undefined, message: string): void {
    this.problems.push({ row, message, file, column: column && (this.headings[column] ?? column) });
  }

  /** Shows in the preview what an update overwrites. */
  change({ row, file }: Place, message: string): void {
    this.changes.push({ row, message, file });
  }

  /** Names in the preview what a row creates. */
  add({ row, file }: Place, message: string): void {
    if (this.additions.length < MOST_PROBLEMS) this.additions.push({ row, message, file });
  }

  /** A note that is given once, however many rows it concerns. */
  remark({ row, file }: Place, note: string): void {
    const remark = this.remarks.get(note) ?? {
      index: this.notes.length,
      first: `${file ? `${file}, ` : ''}row ${row}`,
      others: -1,
    };
    this.remarks.set(note, remark);
    remark.others++;
    this.notes[remark.index] = `${note} (${remark.first}${remark.others > 0 ? ` and ${remark.others} more` : ''}).`;
  }
}

/** Nothing in the file can be imported. */
export function unusable(message: string): Refusal {
  return invalid({ file: message }, 'unusable_file');
}

/** A title above the headings counts as a row, so that a file can be measured before it is read. */
export function rowsWithHeadings(rows: number): number {
  return rows + 1;
}

export function tooManyRows(most: number): Refusal {
  return tooLarge(`This import takes at most ${most.toLocaleString('en')} rows. Split the file.`);
}

/** Blank cells count too, since they take memory all the same. */
export const MOST_CELLS = 12_000_000;

export function tooManyCells(most: number): Refusal {
  return tooLarge(
    `This import takes at most ${most.toLocaleString('en')} cells. Delete the columns that it does not need.`,
  );
}
