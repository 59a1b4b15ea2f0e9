import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';

export const DESK_METHODS = ['cash', 'cheque', 'transfer'] as const;
export type DeskMethod = (typeof DESK_METHODS)[number];
export const METHODS = ['card', ...DESK_METHODS] as const;
export type Method = (typeof METHODS)[number];
/** `opening` is credit brought from an earlier system. No money moves, and it has no receipt. */
export const PAYMENT_METHODS = [...METHODS, 'opening'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const METHOD_LABELS: Record<Method, string> = {
  card: 'Card',
  cash: 'Cash',
  cheque: 'Cheque',
  transfer: 'Bank transfer',
};

/** `unknown` until Stripe has been asked about a card payment that was stored without it. */
export const CARD_MODES = ['live', 'test', 'unknown'] as const;
export type CardMode = (typeof CARD_MODES)[number];

export function methodLabel({ method, mode }: { method: PaymentMethod; mode?: CardMode | null }): string {
  if (method === 'opening') return 'Brought forward';
  return mode === 'test' && method === 'card' ? 'Test card' : METHOD_LABELS[method];
}

/** In the order in which one dispute can pass through them. An inquiry takes no money, and may be `closed` with none. */
export const DISPUTE_STATES = ['inquiry', 'closed', 'open', 'lost', 'won'] as const;
export type DisputeState = (typeof DISPUTE_STATES)[number];

export const REVERSALS = ['mistaken', 'bounced', 'dispute', 'test'] as const;
export type Reversal = (typeof REVERSALS)[number];

export const payment = z.object({
  id,
  studentId: id,
  /** The first invoice that it was meant for. Null for a sum on account. */
  invoiceId: z.nullable(id),
  method: z.enum(PAYMENT_METHODS),
  mode: z.nullable(z.enum(CARD_MODES)),
  amount: z.number(),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  processorRef: z.nullable(z.string()),
  reference: z.nullable(z.string()),
  /** Why it failed, or was reversed. */
  failure: z.nullable(z.string()),
  /** Given when the money arrives, and kept whatever happens to it later. */
  receiptNumber: z.nullable(z.string()),
  /** When it was recorded. `receivedOn` may be earlier. */
  receivedAt: z.nullable(instant),
  receivedOn: z.nullable(date),
  /** What pays no invoice, and so is credit. */
  unspent: z.number(),
  /** Of that, what is on the "To refund" list. */
  held: z.number(),
  /** Refunds that are made or on their way. */
  refunded: z.number(),
  reversed: z.number(),
  reversedOn: z.nullable(date),
  reversal: z.nullable(z.enum(REVERSALS)),
  dispute: z.nullable(z.enum(DISPUTE_STATES)),
  createdAt: instant,
});
export type Payment = z.output<typeof payment>;

export const listedPayment = z.extend(payment, {
  studentName: z.string(),
  studentNo: z.nullable(z.string()),
  cashierName: z.nullable(z.string()),
});
export type ListedPayment = z.output<typeof listedPayment>;

export const receipt = z.extend(listedPayment, {
  /** What it pays of each invoice now. */
  settles: z.array(z.object({ invoiceId: id, number: z.nullable(z.string()), title: z.string(), amount: z.number() })),
  /** What the student still has to pay. */
  balance: z.number(),
});
export type Receipt = z.output<typeof receipt>;

type Amounts = Pick<Payment, 'amount' | 'refunded' | 'reversed'>;

/** What the institution still has of a payment, and so the most that it can refund. */
export function refundableOf({ receivedAt, amount, refunded, reversed }: Payment): number {
  return receivedAt ? Math.max(0, amount - refunded - reversed) : 0;
}

export function statusOfReceived({ amount, refunded, reversed }: Amounts): Payment['status'] {
  if (reversed > 0) return 'failed';
  return refunded >= amount ? 'refunded' : 'succeeded';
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
  receiptNumber: z.nullable(z.string()),
  mode: payment.shape.mode,
  studentId: id,
  studentName: z.string(),
});
export type ListedRefund = z.output<typeof listedRefund>;

/** One method and cashier, by what was recorded on one day. Nothing that happens later changes it. */
export const dayTotal = z.object({
  method: z.enum(METHODS),
  mode: payment.shape.mode,
  cashierName: z.nullable(z.string()),
  count: z.number(),
  collected: z.number(),
  refunded: z.number(),
  reversed: z.number(),
});
export type DayTotal = z.output<typeof dayTotal>;

export function netOf({
  collected,
  refunded,
  reversed,
}: Pick<DayTotal, 'collected' | 'refunded' | 'reversed'>): number {
  return collected - refunded - reversed;
}
