import * as z from 'zod/mini';
import { date, id, instant, text } from '../base/fields';
import { MOST_AMOUNT, signedAmount, type AmountLine } from '../base/money';
import { creditNote } from './entry';
import { payment } from './payment';
import { sumOf } from '../base/sum';

export const INVOICE_STATUSES = ['draft', 'issued', 'overdue', 'paid', 'void'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
/** What is stored. Overdue is derived, so it needs no job and is right in every time zone. */
export type InvoiceState = Exclude<InvoiceStatus, 'overdue'>;

export const INVOICE_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  issued: 'Issued',
  overdue: 'Overdue',
  paid: 'Paid',
  void: 'Void',
};

export function statusOn(today: string, { state, dueDate }: { state: InvoiceState; dueDate: string }): InvoiceStatus {
  return state === 'issued' && dueDate < today ? 'overdue' : state;
}

const ALLOWED_FROM = {
  edit: ['draft'],
  issue: ['draft'],
  void: ['draft', 'issued'],
  extend: ['issued', 'overdue'],
  pay: ['issued', 'overdue'],
  credit: ['issued', 'overdue', 'paid'],
} satisfies Record<string, InvoiceStatus[]>;
export type InvoiceAction = keyof typeof ALLOWED_FROM;

export function allows(status: InvoiceStatus, action: InvoiceAction): boolean {
  return ALLOWED_FROM[action].some((allowed) => allowed === status);
}

const MOST_LINES = 50;

export const invoiceLines = z.array(z.object({ label: text(120), amount: signedAmount, headId: z.nullish(id) })).check(
  z.minLength(1, 'Add at least one line.'),
  z.maxLength(MOST_LINES),
  z.superRefine((lines, context) => {
    // A plain sum: the lines have not all passed their own checks yet.
    const total = sumOf(lines, ({ amount }) => amount);
    if (total < 0) context.addIssue('The discounts are more than the charges.');
    if (total > MOST_AMOUNT) context.addIssue('The total is too large.');
  }),
);

export function titleFrom([first, ...others]: readonly AmountLine[]): string {
  const charges = others.filter(({ amount }) => amount > 0).length;
  return `${first?.label}${charges > 0 ? ` and ${charges} more` : ''}`;
}

const PREFIXES = { invoice: 'INV', receipt: 'RCT', 'credit-note': 'CRN' } as const;
export const SERIES = Object.keys(PREFIXES) as Series[];
export type Series = keyof typeof PREFIXES;

/** `prefix` tells apart the series that each restore begins. */
export function documentNumber(series: Series, serial: number, prefix = ''): string {
  return [PREFIXES[series], prefix, String(serial).padStart(6, '0')].filter(Boolean).join('-');
}

/** `repayment` asks back a refund of money that then bounced, and is no new charge. */
export const INVOICE_KINDS = ['fee', 'late-fee', 'opening', 'repayment'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const invoice = z.object({
  id,
  /** Given on issue. */
  number: z.nullable(z.string()),
  kind: z.enum(INVOICE_KINDS),
  title: z.string(),
  studentId: id,
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  items: z.array(z.object({ label: z.string(), amount: z.number(), headId: z.nullish(id) })),
  total: z.number(),
  /** The sum of its credit notes. */
  credited: z.number(),
  /** What is left to pay, and what Pay asks for. A student's credit counts against their earliest unpaid invoice. */
  outstanding: z.number(),
  currency: z.string(),
  dueDate: date,
  status: z.enum(INVOICE_STATUSES),
  issuedOn: z.nullable(date),
  paidAt: z.nullable(instant),
  /** A card payment has been sent, and Stripe has not yet said how it ended. */
  confirming: z.boolean(),
});
export type Invoice = z.output<typeof invoice>;

export const invoiceDetail = z.extend(invoice, {
  payments: z.array(payment),
  creditNotes: z.array(creditNote),
  /** What is due, by the id of each fee head. */
  heads: z.record(z.string(), z.number()),
  /** All the instalments, if it is one. */
  schedule: z.array(z.pick(invoice, { id: true, total: true, dueDate: true, status: true })),
});
export type InvoiceDetail = z.output<typeof invoiceDetail>;

export const balance = z.object({
  /** Issued plus overdue, less credit notes and credit. */
  balance: z.number(),
  unpaidCount: z.number(),
  overdue: z.number(),
  overdueCount: z.number(),
  /** The nearest due date that has not passed. */
  nextDueDate: z.nullable(date),
});
export type Balance = z.output<typeof balance>;
