import type { Payment } from '#models/fees/payment';
import { found } from '#models/base/refusal';
import { findPayment, updatePayment } from '../../data/fees/payments';
import { insertRefund, updateRefund, type NewRefund, type RefundRow } from '../../data/fees/refunds';
import type { SystemTx } from '../engine/context';

async function paymentOf({ db }: SystemTx, { paymentId }: { paymentId: string }): Promise<Payment> {
  return found(await findPayment(db, 'id', paymentId), 'payment');
}

async function adjust(
  { db }: SystemTx,
  payment: Payment,
  by: Pick<Payment, 'refunded' | 'stillOwed'>,
): Promise<Payment> {
  const refunded = payment.refunded + by.refunded;
  const standing = refunded >= payment.amount ? 'refunded' : 'succeeded';
  const status = payment.reversed > 0 ? 'failed' : standing;
  const change = { refunded, stillOwed: payment.stillOwed + by.stillOwed, status } as const;
  await updatePayment(db, payment.id, change);
  return { ...payment, ...change };
}

/** Whatever its method, a refund goes first towards the card refunds that failed. The payment must be locked. */
export async function enterRefund(
  tx: SystemTx,
  refund: Omit<NewRefund, 'refundedOn' | 'madeGood'>,
): Promise<RefundRow> {
  const payment = await paymentOf(tx, refund);
  const madeGood = Math.min(refund.amount, payment.stillOwed);
  await adjust(tx, payment, { refunded: refund.amount, stillOwed: -madeGood });
  return insertRefund(tx.db, { ...refund, madeGood, refundedOn: tx.today });
}

/** The money never left. A card refund was meant, so it is still owed; one by hand was a mistake. Gives the payment. */
export async function strikeRefund(tx: SystemTx, refund: RefundRow, failure: string | null): Promise<Payment> {
  await updateRefund(tx.db, refund.id, { status: 'failed', failure, reversedOn: tx.today });
  const stillOwed = refund.method === 'card' ? refund.amount : refund.madeGood;
  return adjust(tx, await paymentOf(tx, refund), { refunded: -refund.amount, stillOwed });
}
