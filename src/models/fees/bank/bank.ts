/** `recorded` was already on the books from the desk, and `ignored` is no fee. */
export const BANK_LINE_STATUSES = ['waiting', 'posted', 'recorded', 'ignored'] as const;
export type BankLineStatus = (typeof BANK_LINE_STATUSES)[number];

/** Why a line waits for a person. */
export const DOUBTS = {
  nobody: 'It quotes no invoice or student number.',
  several: 'It names more than one student.',
  amount: 'It names a student, but its amount is neither an open invoice nor their balance.',
  desk: 'The desk recorded the same amount for this student around that day.',
  repeat: 'Another statement had the same amount on that day, in other words.',
  reversed: 'Its payment was reversed as a mistake.',
} as const;
export type Doubt = keyof typeof DOUBTS;

/** One booked credit of a statement. */
export interface BankCredit {
  /** As a spreadsheet numbers it, or its place among a statement's lines. */
  row: number;
  date: string;
  amount: number;
  payer: string;
  text: string;
  bankRef: string | null;
}
