import * as z from 'zod/mini';
import { date, id, instant, text } from '../base/fields';
import { MOST_AMOUNT, signedAmount, type AmountLine } from '../base/money';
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
} satisfies Record<string, InvoiceStatus[]>;
export type InvoiceAction = keyof typeof ALLOWED_FROM;

export function allows(status: InvoiceStatus, action: InvoiceAction): boolean {
  return ALLOWED_FROM[action].some((allowed) => allowed === status);
}

const MOST_LINES = 50;

export const invoiceLines = z.array(z.object({ label: text(120), amount: signedAmount })).check(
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

const PREFIXES = { invoice: 'INV', receipt: 'RCT' } as const;
export type Series = keyof typeof PREFIXES;

export function documentNumber(series: Series, serial: number): string {
  return `${PREFIXES[series]}-${String(serial).padStart(6, '0')}`;
}

export const invoice = z.object({
  id,
  /** Given on issue. */
  number: z.nullable(z.string()),
  title: z.string(),
  studentId: id,
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  items: z.array(z.object({ label: z.string(), amount: z.number() })),
  total: z.number(),
  currency: z.string(),
  dueDate: date,
  status: z.enum(INVOICE_STATUSES),
  issuedOn: z.nullable(date),
  paidAt: z.nullable(instant),
  /** A card payment has been sent, and Stripe has not yet said how it ended. */
  confirming: z.boolean(),
});
export type Invoice = z.output<typeof invoice>;

export const invoiceDetail = z.extend(invoice, { payments: z.array(payment) });
export type InvoiceDetail = z.output<typeof invoiceDetail>;

export const balance = z.object({
  /** Issued plus overdue. */
  balance: z.number(),
  unpaidCount: z.number(),
  overdue: z.number(),
  overdueCount: z.number(),
  /** The nearest due date that has not passed. */
  nextDueDate: z.nullable(date),
});
export type Balance = z.output<typeof balance>;
