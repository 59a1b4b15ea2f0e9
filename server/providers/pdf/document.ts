import type { Institution } from '#models/people/institution';

/** All values are text, already formatted for the reader. */
export interface PdfDocument {
  institution: Pick<Institution, 'name' | 'accent'>;
  /** The crest is a JPEG. */
  letterhead?: { address: string; crest?: Buffer };
  /** Closer rows and smaller totals, to keep a record on one page. */
  compact?: boolean;
  title: string;
  /** Such as an invoice number. It stands beside the title and at the foot of every page. */
  reference?: string;
  /** Whom it is about. It stands at the foot of every page, so that a loose page can be placed. */
  person?: string;
  stamp?: { text: string; tone: Tone };
  blocks: Block[];
}

export type Tone = 'good' | 'warn' | 'bad' | 'info';

export type Block = Facts | Table | Totals | Note | Qr | Signatures;

export interface Labelled {
  label: string;
  value: string;
}

/** Set three to a row. */
export interface Facts {
  kind: 'facts';
  facts: Labelled[];
}

/** Columns take the width that their text needs, and line up across tables with the same column headings. */
export interface Table {
  kind: 'table';
  heading?: string;
  /** One that is `forWriting` is left wide, to be filled in with a pen. */
  columns: { heading: string; figures?: boolean; forWriting?: boolean }[];
  rows: string[][];
  /** Kept on the page of the last row. */
  totals?: Labelled[];
}

/** The last one is the total proper, and sits under a double rule. */
export interface Totals {
  kind: 'totals';
  totals: Labelled[];
}

export interface Note {
  kind: 'note';
  /** In large type with room around it, as a certificate's own sentence. */
  formal?: boolean;
  heading?: string;
  text: string;
}

export interface Qr {
  kind: 'qr';
  value: string;
  heading?: string;
  caption: string;
  /** Small print under the caption. */
  note?: string;
  /** Who signs on a line beside the code. */
  signatory?: string;
}

/** Lines to sign on. */
export interface Signatures {
  kind: 'signatures';
  labels: string[];
}
