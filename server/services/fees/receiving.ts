import { methodLabel, type Reversal } from '#models/fees/payment';
import { takeNumbers } from '../../data/fees/fee-numbers';
import { insertReceived, type PaymentRow, type Received, updatePayment } from '../../data/fees/payments';
import { inChunks } from '../../data/query/bulk';
import { audit, type AuditEntry } from '../engine/audit';
import type { SystemTx } from '../engine/context';
import { changeAccount, changeAccounts } from './ledger';
import { money, notifyStudent } from './records';

export type Money = Omit<Received, 'invoiceId'> & { invoiceIds: readonly string[] };
export type Taken = Money & { id: string; receiptNumber: string | null };

export function auditOfReceipt(
  tx: SystemTx,
  payment: Pick<PaymentRow, 'id' | 'studentId' | 'method' | 'amount' | 'receiptNumber'>,
): AuditEntry {
  const { id, studentId, amount, receiptNumber } = payment;
  const summary = `Received ${money(tx, amount)} (${methodLabel(payment)}), receipt ${receiptNumber}`;
  return { action: 'payment.receive', recordId: id, personId: studentId, summary };
}

/** Takes money that came by hand or from an earlier system into accounts, which must be locked. */
export async function receiveMoney(tx: SystemTx, sums: readonly Money[]): Promise<Taken[]> {
  const taken: Taken[] = [];
  await inChunks(sums, async (chunk) => taken.push(...(await receiveChunk(tx, chunk))));
  return taken;
}

async function receiveChunk(tx: SystemTx, sums: readonly Money[]): Promise<Taken[]> {
  const receipted = sums.filter(({ method }) => method !== 'opening');
  const numberAt = await takeNumbers(tx.db, 'receipt', receipted.length);
  const numbers = new Map(receipted.map((sum, index) => [sum, numberAt(index)]));
  const rows = sums.map((sum) => ({
    ...sum,
    invoiceId: sum.invoiceIds[0] ?? null,
    receiptNumber: numbers.get(sum) ?? null,
  }));
  const paymentIds = await insertReceived(tx.db, rows, { ...tx, recordedBy: tx.user?.id ?? null });
  const taken = rows.map((row, index) => ({ ...row, id: paymentIds[index] ?? '' }));

  const studentIds = [...new Set(sums.map(({ studentId }) => studentId))];
  await changeAccounts(tx, { studentIds, paymentIds }, (accountOf) => {
    for (const { id, studentId, invoiceIds, reference } of taken)
      accountOf(studentId).receive(id, invoiceIds, reference ?? '');
  });
  await audit(
    tx,
    taken.filter(({ receiptNumber }) => receiptNumber).map((payment) => auditOfReceipt(tx, payment)),
  );
  return taken;
}

/** The money has gone back, or never came. The account must be locked. */
export async function takeBack(
  tx: SystemTx,
  { id, studentId, receiptNumber }: PaymentRow,
  { amount, reversal, reason }: { amount: number; reversal: Reversal; reason: string },
): Promise<void> {
  await updatePayment(tx.db, id, { failure: reason, reversal, reversedOn: tx.today });
  await changeAccount(tx, studentId, { paymentIds: [id] }, (account) => account.reverse(id, amount, reason));
  const what = receiptNumber ?? 'credit brought forward';
  await audit(tx, {
    action: 'payment.reverse',
    recordId: id,
    personId: studentId,
    summary: `Reversed ${money(tx, amount)} of ${what}`,
    details: { reversal, reason },
  });
  await notifyStudent(tx, studentId, {
    title: 'A payment was reversed',
    body: `${money(tx, amount)} of ${what} no longer counts: ${reason}`,
  });
}
