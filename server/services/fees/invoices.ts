import type { Parsed } from '#models/base/contract';
import { titleFrom, type InvoiceDetail } from '#models/fees/invoice';
import { invoicesApi } from '#models/fees/invoices.api';
import { formatMoney, totalOf } from '#models/base/money';
import { found, invalid } from '#models/base/refusal';
import { retireLiveIntents } from '../../data/fees/card-intents';
import { balanceOf, collegeBalance } from '../../data/fees/balances';
import { takeNumber } from '../../data/fees/fee-numbers';
import {
  findInvoice,
  findPayer,
  insertInvoice,
  invoiceSearch,
  listInvoices,
  updateInvoice,
} from '../../data/fees/invoices';
import { paymentsOf } from '../../data/fees/payments';
import { changedFields } from '../engine/audit';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { describeDate } from '../engine/time';
import { commit } from '../engine/transaction';
import { cancelBeforeVoiding } from './card-checks';
import { invoicePdf, invoiceReceiptPdf } from './documents';
import { auditInvoice, checkAllows, lockInvoice, notifyAbout } from './invoice-states';
import { reporting } from '../engine/reporting';
import { mergeEdit } from '../engine/merge-edit';

type Draft = Parsed<typeof invoicesApi.create>;
type DraftRow = Omit<Draft, 'items'> & {
  cohortId: string | null;
  title: string;
  search: string;
  items: string;
  total: number;
};

async function readInvoice(context: Context, id: string): Promise<InvoiceDetail> {
  return { ...found(await findInvoice(context, id), 'invoice'), payments: await paymentsOf(context.db, id) };
}

async function draftRow({ db }: Tx, { studentId, items, dueDate }: Draft): Promise<DraftRow> {
  const payer = await findPayer(db, studentId);
  if (!payer) throw invalid({ studentId: 'Choose a student.' });
  const title = titleFrom(items);
  const lines = { title, search: invoiceSearch(title), items: JSON.stringify(items), total: totalOf(items) };
  return { studentId, cohortId: payer.cohortId, dueDate, ...lines };
}

export const invoicesHandlers: Handlers<typeof invoicesApi> = {
  list: async (context, filters) => listInvoices(await reporting(context), filters),
  read: (context, { id }) => readInvoice(context, id),
  pdf: async (context, { id }) => invoicePdf(context, await readInvoice(context, id)),
  receipt: async (context, { id }) => invoiceReceiptPdf(context, await readInvoice(context, id)),

  balance({ db, user, reach, today }, { studentId }) {
    const owner = reach === 'campus' ? studentId : user.id;
    return owner ? balanceOf(db, owner, today) : collegeBalance(db, today);
  },

  async create(tx, draft) {
    const row = await draftRow(tx, draft);
    const { currency } = tx.institution;
    const invoice = await readInvoice(
      tx,
      await insertInvoice(tx.db, { ...row, currency, state: 'draft', createdAt: tx.now }),
    );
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
    const number = await takeNumber(tx.db, 'invoice');
    await updateInvoice(tx.db, id, {
      number,
      search: invoiceSearch(invoice.title, number),
      cohortId: (await findPayer(tx.db, invoice.studentId))?.cohortId,
      issuedOn: tx.today,
      ...(invoice.total === 0 ? { state: 'paid', paidAt: tx.now } : { state: 'issued' }),
    });
    const amount = formatMoney(invoice.total, invoice.currency);
    await auditInvoice(tx, invoice, { action: 'invoice.issue', summary: `Issued ${number} for ${amount}` });
    const owed = invoice.total === 0 ? 'nothing to pay' : `${amount}, due ${describeDate(invoice.dueDate)}`;
    await notifyAbout(tx, invoice, 'student', { title: 'You have a new invoice', body: `${invoice.title}: ${owed}.` });
    return readInvoice(tx, id);
  },

  void: {
    async staged(context, { id, reason }) {
      checkAllows(found(await findInvoice(context, id), 'invoice'), 'void');
      await cancelBeforeVoiding(context, id);
      return commit(context, async (tx) => {
        const invoice = await lockInvoice(tx, id, 'void');
        await updateInvoice(tx.db, id, { state: 'void' });
        await retireLiveIntents(tx.db, [id], tx.now);
        const summary = `Voided ${invoice.number ?? 'a draft invoice'}`;
        await auditInvoice(tx, invoice, { action: 'invoice.void', summary, details: { reason } });
        if (invoice.number) {
          const body = `You no longer need to pay ${invoice.number}, ${invoice.title}.`;
          await notifyAbout(tx, invoice, 'student', { title: 'An invoice was cancelled', body });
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
    await auditInvoice(tx, invoice, {
      action: 'invoice.extend',
      summary: `Extended ${invoice.number} to ${describeDate(dueDate)}`,
      details: { from: invoice.dueDate, to: dueDate, reason },
    });
    const body = `${invoice.title} is now due ${describeDate(dueDate)}.`;
    await notifyAbout(tx, invoice, 'student', { title: 'You have longer to pay', body });
    return readInvoice(tx, id);
  },
};
