import type { Parsed } from '#models/base/contract';
import { totalOf } from '#models/base/money';
import { conflict, found, invalid, notFound } from '#models/base/refusal';
import { type Heads, headsOf } from '#models/fees/heads';
import { type Invoice, titleFrom, type InvoiceDetail } from '#models/fees/invoice';
import { invoicesApi } from '#models/fees/invoices.api';
import { dueOf } from '#models/fees/settlement';
import { findPayer } from '../../../data/fees/accounts';
import { balanceOf, collegeBalance } from '../../../data/fees/balances';
import { enterCharges, notesOfInvoice } from '../../../data/fees/entries';
import { takeNumber } from '../../../data/fees/fee-numbers';
import {
  findInvoice,
  insertInvoice,
  invoiceSearch,
  listInvoices,
  scheduleOf,
  updateInvoice,
} from '../../../data/fees/invoices';
import { paymentsOf } from '../../../data/fees/payments';
import { asMember } from '../../../data/query/scopes';
import { audit, type AuditEntry, changedFields } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { reporting } from '../../engine/reporting';
import { describeDate } from '../../engine/time';
import { commit } from '../../engine/transaction';
import { cancelBeforeVoiding } from '../cards/checks';
import { invoicePdf, receiptPdf } from '../documents';
import { changeAccount, settleAccounts, tellAccounts } from '../ledger';
import { receiptOf } from '../payments';
import { checkAllows, isDeskOnly, lockInvoice, money, notifyStudent } from '../records';
import { checkHeads } from './fee-heads';

type Draft = Parsed<typeof invoicesApi.create>;
type DraftRow = Omit<Draft, 'items'> &
  Record<'title' | 'search' | 'items', string> & { cohortId: string | null; total: number };

async function readInvoice(context: Context, id: string): Promise<InvoiceDetail> {
  const { db, today } = context;
  const invoice = found(await findInvoice(context, id), 'invoice');
  if (!invoice.issuedOn && isDeskOnly(context)) throw notFound('invoice');
  return {
    ...invoice,
    heads: JSON.parse(invoice.heads) as Heads,
    payments: await paymentsOf(db, id),
    creditNotes: await notesOfInvoice(db, id),
    schedule: await scheduleOf(db, id, today),
  };
}

async function draftRow({ db }: Tx, { studentId, items, dueDate }: Draft): Promise<DraftRow> {
  const payer = await findPayer(db, studentId);
  if (!payer) throw invalid({ studentId: 'Choose a student.' });
  await checkHeads(db, items);
  const title = titleFrom(items);
  const lines = { title, search: invoiceSearch(title), items: JSON.stringify(items), total: totalOf(items) };
  return { studentId, cohortId: payer.cohortId, dueDate, ...lines };
}

function auditInvoice(
  tx: Tx,
  { id, studentId }: Invoice,
  entry: Omit<AuditEntry, 'recordId' | 'personId'>,
): Promise<void> {
  tellAccounts(tx, [studentId]);
  return audit(tx, { ...entry, recordId: id, personId: studentId });
}

function checkNamesStudent(context: Context, studentId: string | undefined): void {
  if (isDeskOnly(context) && !studentId) throw invalid({ studentId: 'The desk sees one student at a time. Name one.' });
}

export const invoicesHandlers: Handlers<typeof invoicesApi> = {
  async list(context, filters) {
    checkNamesStudent(context, filters.studentId);
    // The desk sees what the student sees, so no drafts.
    if (isDeskOnly(context))
      return listInvoices(asMember(context, { id: filters.studentId ?? '', role: 'student' }), filters);
    return listInvoices(await reporting(context), filters);
  },
  read: (context, { id }) => readInvoice(context, id),
  pdf: async (context, { id }) => invoicePdf(context, await readInvoice(context, id)),

  /** An invoice that one payment did not pay by itself is its own proof. */
  async receipt(context, { id }) {
    const invoice = await readInvoice(context, id);
    if (invoice.status !== 'paid') throw conflict('no_receipt', 'This invoice is not paid, so it has no receipt.');
    for (const payment of invoice.payments.filter(({ receiptNumber }) => receiptNumber)) {
      const receipt = await receiptOf(context, payment.id);
      const paysItAll = receipt.settles.some(({ invoiceId, amount }) => invoiceId === id && amount === dueOf(invoice));
      if (paysItAll) return receiptPdf(context, receipt);
    }
    return invoicePdf(context, invoice);
  },

  balance(context, { studentId }) {
    const { db, user, reach, today } = context;
    checkNamesStudent(context, studentId);
    const owner = reach === 'campus' ? studentId : user.id;
    return owner ? balanceOf(db, owner, today) : collegeBalance(db, today);
  },

  async create(tx, draft) {
    const row = await draftRow(tx, draft);
    const { currency } = tx.institution;
    const id = await insertInvoice(tx.db, { ...row, currency, state: 'draft', createdAt: tx.now });
    const invoice = await readInvoice(tx, id);
    await auditInvoice(tx, invoice, { action: 'invoice.draft', summary: 'Drafted an invoice', details: { to: draft } });
    return invoice;
  },

  async update(tx, edit) {
    const before = await lockInvoice(tx, edit.id, 'edit');
    const { id, ...draft } = mergeEdit(tx, invoicesApi.update, edit, before);
    await updateInvoice(tx.db, id, await draftRow(tx, draft));
    const details = changedFields(before, draft);
    await auditInvoice(tx, before, { action: 'invoice.edit', summary: 'Edited a draft invoice', details });
    return readInvoice(tx, id);
  },

  async issue(tx, { id }) {
    const invoice = await lockInvoice(tx, id, 'issue');
    const { studentId, title, items, total, dueDate } = invoice;
    const number = await takeNumber(tx.db, 'invoice');
    await updateInvoice(tx.db, id, {
      number,
      search: invoiceSearch(title, number),
      cohortId: (await findPayer(tx.db, studentId))?.cohortId,
      issuedOn: tx.today,
      heads: JSON.stringify(headsOf(items)),
      outstanding: total,
      ...(total === 0 ? { state: 'paid', paidAt: tx.now } : { state: 'issued' }),
    });
    await enterCharges(tx.db, [number], tx.user.id);
    await settleAccounts(tx, [studentId]);
    await auditInvoice(tx, invoice, { action: 'invoice.issue', summary: `Issued ${number} for ${money(tx, total)}` });
    const issued = await readInvoice(tx, id);
    const body =
      issued.status === 'paid'
        ? `${title}: there is nothing to pay.`
        : `${title}: ${money(tx, issued.outstanding)} is due on ${describeDate(dueDate)}.`;
    await notifyStudent(tx, studentId, { title: 'You have a new invoice', body }, id);
    return issued;
  },

  void: {
    async staged(context, { id, reason }) {
      const unlocked = found(await findInvoice(context, id), 'invoice');
      checkAllows(unlocked, 'void');
      await cancelBeforeVoiding(context, unlocked);
      return commit(context, async (tx) => {
        const invoice = await lockInvoice(tx, id, 'void');
        const { studentId, number, title } = invoice;
        const summary = `Voided ${number ?? 'a draft invoice'}`;
        await auditInvoice(tx, invoice, { action: 'invoice.void', summary, details: { reason } });
        if (!number) await updateInvoice(tx.db, id, { state: 'void' });
        else {
          await changeAccount(tx, studentId, {}, (account) => account.cancel([id], tx.today, title));
          const body = `You no longer need to pay ${number}, ${title}.`;
          await notifyStudent(tx, studentId, { title: 'An invoice was cancelled', body }, id);
        }
        return readInvoice(tx, id);
      });
    },
  },

  async extend(tx, { id, dueDate, reason }) {
    const invoice = await lockInvoice(tx, id, 'extend');
    if (dueDate <= invoice.dueDate) throw invalid({ dueDate: `Choose a date after ${describeDate(invoice.dueDate)}.` });
    if (dueDate < tx.today) throw invalid({ dueDate: 'Choose today or a later date.' });
    await updateInvoice(tx.db, id, { dueDate, reminded: null });
    await settleAccounts(tx, [invoice.studentId]);
    await auditInvoice(tx, invoice, {
      action: 'invoice.extend',
      summary: `Extended ${invoice.number} to ${describeDate(dueDate)}`,
      details: { from: invoice.dueDate, to: dueDate, reason },
    });
    const body = `${invoice.title} is now due ${describeDate(dueDate)}.`;
    await notifyStudent(tx, invoice.studentId, { title: 'You have longer to pay', body }, id);
    return readInvoice(tx, id);
  },
};
