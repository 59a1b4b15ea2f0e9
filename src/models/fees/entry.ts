import * as z from 'zod/mini';
import { date, id } from '../base/fields';
import type { Heads } from './heads';
import { PAYMENT_METHODS, type PaymentMethod } from './payment';

export const ENTRY_LABELS = {
  charge: 'Invoice',
  void: 'Invoice voided',
  'credit-note': 'Credit note',
  'credit-note-undone': 'Credit note cancelled',
  payment: 'Payment',
  reversal: 'Payment reversed',
  'reversal-undone': 'Payment returned',
  refund: 'Refund',
  'refund-undone': 'Refund not made',
  /** Moves money between credit and invoices, so it changes no balance and is in the day book alone. */
  settlement: 'Credit applied or freed',
} as const;
export type EntryKind = keyof typeof ENTRY_LABELS;
export const ENTRY_KINDS = Object.keys(ENTRY_LABELS) as [EntryKind, ...EntryKind[]];

/** The entries of the day book. The others change what is charged. */
export const MONEY_KINDS = [
  'payment',
  'reversal',
  'reversal-undone',
  'refund',
  'refund-undone',
  'settlement',
] as const satisfies EntryKind[];

/** One line of a student's account. Once stored it is never edited: a mistake is put right by another. */
export interface NewEntry {
  kind: EntryKind;
  /** What it adds to the balance, so a payment is negative. */
  amount: number;
  /** For a charge, a void or a note, its size by head. For money, what it paid of each head, or took back. */
  heads: Heads;
  description: string;
  /** Of the invoice or receipt. A credit note gets its own when it is stored. */
  number?: string | null;
  method?: PaymentMethod;
  invoiceId?: string | null;
  paymentId?: string;
  refundId?: string;
  undoesId?: string;
}

export const entry = z.object({
  id,
  /** When it was recorded. */
  day: date,
  kind: z.enum(ENTRY_KINDS),
  amount: z.number(),
  number: z.nullable(z.string()),
  description: z.string(),
  method: z.nullable(z.enum(PAYMENT_METHODS)),
  /** Made with a test card, so it was never money. */
  test: z.boolean(),
  invoiceId: z.nullable(id),
  paymentId: z.nullable(id),
});
export type Entry = z.output<typeof entry>;

/** With the balance after it: what is owed, less credit. */
export const statementLine = z.extend(entry, { balance: z.number() });
export type StatementLine = z.output<typeof statementLine>;

export const creditNote = z.object({
  id,
  number: z.string(),
  studentId: id,
  invoiceId: z.nullable(id),
  /** The refund that made it. */
  refundId: z.nullable(id),
  amount: z.number(),
  reason: z.string(),
  issuedOn: date,
  cancelledOn: z.nullable(date),
});
export type CreditNote = z.output<typeof creditNote>;

const METHOD_WORDS: Record<PaymentMethod, string> = {
  card: 'card',
  cash: 'cash',
  cheque: 'cheque',
  transfer: 'bank transfer',
  opening: 'brought forward',
};

/** Such as "Payment (cheque)". */
export function entryLabel({ kind, method, test }: Pick<Entry, 'kind' | 'method' | 'test'>): string {
  if (kind === 'payment' && method === 'opening') return 'Credit brought forward';
  if (!method) return ENTRY_LABELS[kind];
  return `${ENTRY_LABELS[kind]} (${test && method === 'card' ? 'test card' : METHOD_WORDS[method]})`;
}
