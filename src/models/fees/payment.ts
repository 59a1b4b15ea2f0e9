import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';

export const DESK_METHODS = ['cash', 'cheque', 'transfer'] as const;
export type DeskMethod = (typeof DESK_METHODS)[number];
export const METHODS = ['card', ...DESK_METHODS] as const;
export type Method = (typeof METHODS)[number];

export const METHOD_LABELS: Record<Method, string> = {
  card: 'Card',
  cash: 'Cash',
  cheque: 'Cheque',
  transfer: 'Bank transfer',
};

export const payment = z.object({
  id,
  invoiceId: id,
  method: z.enum(METHODS),
  amount: z.number(),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  processorRef: z.nullable(z.string()),
  reference: z.nullable(z.string()),
  /** Why it failed, or was reversed. */
  failure: z.nullable(z.string()),
  /** Given when the money arrives, and kept whatever happens to it later. */
  receiptNumber: z.nullable(z.string()),
  receivedAt: z.nullable(instant),
  /** It pays no invoice, so whatever is still held of it is owed back. */
  surplus: z.boolean(),
  /** Refunds that are made or on their way. */
  refunded: z.number(),
  /** Taken back by a bounced cheque, a lost dispute or a correction. */
  reversed: z.number(),
  reversedOn: z.nullable(date),
  /** Card refunds that failed, and that nobody has yet made again or withdrawn. */
  stillOwed: z.number(),
  dispute: z.nullable(z.enum(['open', 'won', 'lost'])),
  createdAt: instant,
});
export type Payment = z.output<typeof payment>;

export const listedPayment = z.extend(payment, {
  invoiceNumber: z.nullable(z.string()),
  title: z.string(),
  studentId: id,
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  cashierName: z.nullable(z.string()),
});
export type ListedPayment = z.output<typeof listedPayment>;

/** What the institution still has of a payment, and so the most that it can refund. */
export function heldOf({ receiptNumber, amount, refunded, reversed }: Payment): number {
  return receiptNumber ? Math.max(0, amount - refunded - reversed) : 0;
}

/** What keeps a payment on the "To refund" list. */
export function owedBackOf(payment: Payment): number {
  return payment.surplus ? heldOf(payment) : Math.min(payment.stillOwed, heldOf(payment));
}

/** The payment that its invoice is paid by. */
export function settles({ receiptNumber, surplus }: Payment): boolean {
  return receiptNumber !== null && !surplus;
}

export const refund = z.object({
  id,
  paymentId: id,
  amount: z.number(),
  method: z.enum(METHODS),
  status: z.enum(['pending', 'succeeded', 'failed']),
  reason: z.string(),
  /** Why it failed, or was reversed. */
  failure: z.nullable(z.string()),
  refundedOn: date,
  /** The day on which it failed, or was reversed. */
  reversedOn: z.nullable(date),
});
export type Refund = z.output<typeof refund>;

export const listedRefund = z.extend(refund, {
  invoiceId: id,
  invoiceNumber: z.nullable(z.string()),
  studentName: z.string(),
});
export type ListedRefund = z.output<typeof listedRefund>;

/** One method and cashier on one day. Nothing that happens on a later day changes `collected` or `refunded`. */
export const dayTotal = z.object({
  method: z.enum(METHODS),
  cashierName: z.nullable(z.string()),
  count: z.number(),
  collected: z.number(),
  refunded: z.number(),
  /** Of `collected`, what bounced or was otherwise taken back on a later day. */
  reversedSince: z.number(),
  /** Of `refunded`, what failed or was reversed on a later day. */
  unrefundedSince: z.number(),
});
export type DayTotal = z.output<typeof dayTotal>;
