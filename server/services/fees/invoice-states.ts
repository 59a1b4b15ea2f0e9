import { allows, INVOICE_LABELS, type Invoice, type InvoiceAction } from '#models/fees/invoice';
import { formatMoney } from '#models/base/money';
import { heldOf, METHOD_LABELS, settles, type Payment } from '#models/fees/payment';
import { conflict, found } from '#models/base/refusal';
import { fold } from '#models/base/search';
import { retireLiveIntents } from '../../data/fees/card-intents';
import { takeNumber } from '../../data/fees/fee-numbers';
import { findInvoice, updateInvoice } from '../../data/fees/invoices';
import { lockRow } from '../../data/query/locks';
import { findPayment, paymentsOf, updatePayment } from '../../data/fees/payments';
import { audit, type AuditEntry } from '../engine/audit';
import type { SystemTx } from '../engine/context';
import { notify } from '../engine/notify';
import { tell } from '../engine/transaction';

const ONLY: Record<InvoiceAction, string> = {
  edit: 'only a draft can be edited',
  issue: 'only a draft can be issued',
  void: 'it cannot be voided',
  extend: 'its due date cannot be extended',
  pay: 'it cannot be paid',
};

export function checkAllows({ status }: Invoice, action: InvoiceAction): void {
  if (allows(status, action)) return;
  const state = status === 'draft' ? 'a draft' : INVOICE_LABELS[status].toLowerCase();
  const advice = status === 'overdue' && action === 'void' ? ' Extend its due date first.' : '';
  throw conflict(`invoice_${status}`, `This invoice is ${state}, so ${ONLY[action]}.${advice}`);
}

/** Every change to an invoice, its payments or their refunds starts here, so they happen one at a time. */
export async function lockInvoice(tx: SystemTx, id: string, action?: InvoiceAction): Promise<Invoice> {
  await lockRow(tx.db, 'invoices', id);
  const invoice = found(await findInvoice(tx, id), 'invoice');
  if (action) checkAllows(invoice, action);
  return invoice;
}

export async function lockPayment(tx: SystemTx, id: string): Promise<{ invoice: Invoice; payment: Payment }> {
  const read = async (): Promise<Payment> => found(await findPayment(tx.db, 'id', id), 'payment');
  const invoice = await lockInvoice(tx, (await read()).invoiceId);
  return { invoice, payment: await read() };
}

/** Refreshes the screens that show this invoice. */
export function tellOf(tx: SystemTx, { studentId }: Invoice): void {
  tell(tx, { userIds: [studentId] }, ['fees']);
  tell(tx, 'overseers', ['fees']);
}

export function auditInvoice(
  tx: SystemTx,
  invoice: Invoice,
  entry: Omit<AuditEntry, 'recordId' | 'personId'>,
): Promise<void> {
  tellOf(tx, invoice);
  return audit(tx, { ...entry, recordId: invoice.id, personId: invoice.studentId });
}

export function notifyAbout(
  tx: SystemTx,
  invoice: Invoice,
  who: 'student' | 'admins',
  notice: { title: string; body: string; onceKey?: string },
): Promise<void> {
  const to = who === 'student' ? { userIds: [invoice.studentId] } : ({ duty: 'fees' } as const);
  return notify(tx, { ...notice, to, topic: 'fees', link: `/invoices/${invoice.id}` });
}

export async function markPaid(tx: SystemTx, { id }: Invoice): Promise<void> {
  await updateInvoice(tx.db, id, { state: 'paid', paidAt: tx.now });
  await retireLiveIntents(tx.db, [id], tx.now);
}

/** Money has arrived. It pays the invoice, or, if that needs no paying, it is owed back. */
export async function receive(tx: SystemTx, invoice: Invoice, payment: Payment): Promise<void> {
  const surplus = !allows(invoice.status, 'pay');
  const receiptNumber = await takeNumber(tx.db, 'receipt');
  await updatePayment(tx.db, payment.id, {
    status: 'succeeded',
    failure: null,
    receiptNumber,
    receivedAt: tx.now,
    receivedOn: tx.today,
    surplus,
    search: fold(`${receiptNumber} ${payment.reference ?? payment.processorRef ?? ''}`),
  });
  const what = `${formatMoney(payment.amount, invoice.currency)} by ${METHOD_LABELS[payment.method].toLowerCase()}`;
  await auditInvoice(tx, invoice, {
    action: 'payment.receive',
    summary: `Received ${what} for ${invoice.number}, receipt ${receiptNumber}`,
  });
  if (surplus) {
    const body = `${what} arrived for ${invoice.number}, which was already ${invoice.status}.`;
    await notifyAbout(tx, invoice, 'admins', { title: 'A payment is to be refunded', body });
    await notifyAbout(tx, invoice, 'student', { title: 'You are owed a refund', body });
    return;
  }
  await markPaid(tx, invoice);
  await notifyAbout(tx, invoice, 'student', {
    title: 'Payment received',
    body: `${what} for ${invoice.title}. Your receipt is ready.`,
  });
}

/** The money has gone back by itself. Its invoice reopens, unless a second payment is there to take its place. */
export async function reverse(
  tx: SystemTx,
  invoice: Invoice,
  payment: Payment,
  amount: number,
  reason: string,
): Promise<void> {
  await updatePayment(tx.db, payment.id, {
    status: 'failed',
    failure: reason,
    reversed: amount,
    reversedOn: tx.today,
    surplus: true,
  });
  await auditInvoice(tx, invoice, {
    action: 'payment.reverse',
    summary: `Reversed ${formatMoney(amount, invoice.currency)} of receipt ${payment.receiptNumber}`,
    details: { reason },
  });
  if (!settles(payment)) return;
  const spare = (await paymentsOf(tx.db, invoice.id)).find((other) => heldOf(other) === invoice.total);
  if (spare) return updatePayment(tx.db, spare.id, { surplus: false, stillOwed: 0 });
  await updateInvoice(tx.db, invoice.id, { state: 'issued', paidAt: null });
  await notifyAbout(tx, invoice, 'student', {
    title: 'A payment was reversed',
    body: `${invoice.number} is unpaid again: ${reason}`,
  });
}
