import { notesOfRefund } from '../../data/fees/entries';
import { insertRefund, type NewRefund, type RefundRow, updateRefund } from '../../data/fees/refunds';
import type { SystemTx } from '../engine/context';
import { changeAccount } from './ledger';

/** The account must be locked. */
export async function enterRefund(
  tx: SystemTx,
  studentId: string,
  given: Omit<NewRefund, 'refundedOn' | 'madeGood'>,
): Promise<RefundRow> {
  const refund = await insertRefund(tx.db, { ...given, madeGood: 0, refundedOn: tx.today });
  const madeGood = await changeAccount(tx, studentId, { paymentIds: [refund.paymentId] }, (account) =>
    account.refund(refund, refund.reason),
  );
  if (madeGood > 0) await updateRefund(tx.db, refund.id, { madeGood });
  return { ...refund, madeGood };
}

/**
 * The money never left. One that `failed` was meant, so all of it waits to be refunded again. One that was `mistaken`
 * leaves the account as it was before, without the credit notes that it made.
 */
export async function undoRefund(
  tx: SystemTx,
  studentId: string,
  refund: RefundRow,
  why: 'failed' | 'mistaken',
  failure: string | null,
): Promise<void> {
  await updateRefund(tx.db, refund.id, { status: 'failed', failure, reversedOn: tx.today });
  const made = await notesOfRefund(tx.db, studentId, refund.id);
  const notes = made.filter(({ invoiceId }) => why === 'mistaken' || !invoiceId);
  const about = { paymentIds: [refund.paymentId], invoiceIds: notes.flatMap(({ invoiceId }) => invoiceId ?? []) };
  const held = why === 'failed' ? refund.amount : refund.madeGood;
  await changeAccount(tx, studentId, about, (account) => account.undoRefund(refund, failure ?? '', held, notes));
}
