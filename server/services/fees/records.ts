import { can } from '#models/access/who';
import { formatMoney } from '#models/base/money';
import { conflict, found } from '#models/base/refusal';
import { allows, INVOICE_LABELS, type Invoice, type InvoiceAction } from '#models/fees/invoice';
import { findPayer, lockAccount, type StoredPayer } from '../../data/fees/accounts';
import { findInvoice, type StoredInvoice } from '../../data/fees/invoices';
import { findPayment, type PaymentRow } from '../../data/fees/payments';
import type { Context, SystemContext, SystemTx } from '../engine/context';
import { notify } from '../engine/notify';

const REFUSALS: Record<InvoiceAction, string> = {
  edit: 'Only a draft can be edited.',
  issue: 'Only a draft can be issued.',
  void: 'It cannot be voided.',
  extend: 'Its due date cannot be extended.',
  pay: 'It cannot be paid.',
  credit: 'It cannot take a credit note.',
};

export function checkAllows({ status, number, kind }: Invoice, action: InvoiceAction): void {
  if (action === 'void' && kind === 'repayment')
    throw conflict(
      'invoice_repayment',
      'This asks back a refund, so it cannot be voided. Write it off with a credit note.',
    );
  if (allows(status, action)) return;
  const state = status === 'draft' ? 'a draft' : INVOICE_LABELS[status].toLowerCase();
  const advice =
    status === 'overdue' && action === 'void' ? ' Give it a credit note, or extend its due date first.' : '';
  throw conflict(`invoice_${status}`, `${number ?? 'This invoice'} is ${state}. ${REFUSALS[action]}${advice}`);
}

/** Locks the invoice's account, and gives the invoice as it then is. */
export async function lockInvoice(tx: SystemTx, id: string, action?: InvoiceAction): Promise<StoredInvoice> {
  const read = async (): Promise<StoredInvoice> => found(await findInvoice(tx, id), 'invoice');
  let [locked, invoice] = ['', await read()];
  // A draft can pass to another student meanwhile.
  while (invoice.studentId !== locked) {
    await lockAccount(tx.db, (locked = invoice.studentId));
    invoice = await read();
  }
  if (action) checkAllows(invoice, action);
  return invoice;
}

export async function lockPayment(tx: SystemTx, id: string): Promise<PaymentRow> {
  const read = async (): Promise<PaymentRow> => found(await findPayment(tx.db, 'id', id), 'payment');
  await lockAccount(tx.db, (await read()).studentId);
  return read();
}

/** Another student's account is a 404. */
export async function payerInReach({ db, user, reach }: Context, id: string): Promise<StoredPayer> {
  return found(reach === 'campus' || id === user.id ? await findPayer(db, id) : undefined, 'student');
}

/** The desk sees one student at a time, and its own takings. */
export function isDeskOnly({ user, reach }: Context): boolean {
  return reach === 'campus' && !can(user, ['fees']);
}

export function money({ institution }: SystemContext, amount: number): string {
  return formatMoney(amount, institution.currency);
}

interface Words {
  title: string;
  body: string;
  onceKey?: string;
}

export function notifyStudent(tx: SystemTx, studentId: string, words: Words, invoiceId?: string | null): Promise<void> {
  const link = invoiceId ? `/invoices/${invoiceId}` : '/fees?tab=statement';
  return notify(tx, { ...words, to: { userIds: [studentId] }, topic: 'fees', link });
}

export function notifyBursary(tx: SystemTx, studentId: string, words: Words): Promise<void> {
  return notify(tx, { ...words, to: { duty: 'fees' }, topic: 'fees', link: `/accounts/${studentId}?tab=payments` });
}
