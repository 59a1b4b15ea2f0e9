import { conflict, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { accountsApi } from '#models/fees/accounts.api';
import type { Invoice } from '#models/fees/invoice';
import { dueOf, isCoveredBy, toPayFor } from '#models/fees/settlement';
import { creditOf, lockAccount, searchPayers } from '../../data/fees/accounts';
import { isConfirming } from '../../data/fees/card-intents';
import { entriesUpTo, latestEntries } from '../../data/fees/entries';
import { findInvoice, unpaidInvoices } from '../../data/fees/invoices';
import { audit } from '../engine/audit';
import type { SystemContext } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { statementPdf } from './documents';
import { changeAccount } from './ledger';
import { checkAllows, money, payerInReach } from './records';

/** The student's own invoices with these ids, each of which must still be payable. */
export async function chosenInvoices(
  context: SystemContext,
  studentId: string,
  ids: readonly string[],
): Promise<Invoice[]> {
  const invoices: Invoice[] = [];
  for (const id of ids) {
    const invoice = await findInvoice(context, id);
    if (invoice?.studentId !== studentId) throw invalid({ invoiceIds: 'Choose only this student’s invoices.' });
    checkAllows(invoice, 'pay');
    invoices.push(invoice);
  }
  return invoices;
}

export const accountsHandlers: Handlers<typeof accountsApi> = {
  find: ({ db }, paging) => searchPayers(db, paging),

  async read(context, { id, limit, offset }) {
    const { db, today, institution } = context;
    const student = await payerInReach(context, id);
    const unpaid = await unpaidInvoices(db, id, today);
    const { credit, held } = await creditOf(db, id);
    const owed = sumOf(unpaid, dueOf);
    // Counted back from today's balance, so that the latest entries cost the same however many came before.
    let balance = owed - credit;
    const latest = (await latestEntries(db, id, offset + limit + 1)).map((entry) => {
      const line = { ...entry, balance };
      balance -= entry.amount;
      return line;
    });
    return {
      student,
      currency: institution.currency,
      owed,
      credit,
      toRefund: held,
      toPay: toPayFor(unpaid),
      overdue: sumOf(unpaid, ({ status, outstanding }) => (status === 'overdue' ? outstanding : 0)),
      confirming: await isConfirming(db, id),
      unpaid,
      entries: latest.slice(offset, offset + limit),
      hasEarlier: latest.length > offset + limit,
    };
  },

  async statement(context, { id, from, to = context.today }) {
    if (from && from > to) throw invalid({ to: 'The last day is before the first.' });
    const student = await payerInReach(context, id);
    return statementPdf(context, student, await entriesUpTo(context.db, id, to), { from, to });
  },

  async useCredit(tx, { id, invoiceIds }) {
    await payerInReach(tx, id);
    await lockAccount(tx.db, id);
    const invoices = await chosenInvoices(tx, id, invoiceIds);
    const { free } = await creditOf(tx.db, id);
    if (!isCoveredBy(free, invoices))
      throw conflict('not_covered', `The credit of ${money(tx, free)} does not cover this.`);
    await changeAccount(tx, id, {}, (account) => account.useCredit(invoiceIds));
    const summary = `Paid ${invoices.map(({ number }) => number).join(', ')} from credit`;
    await audit(tx, { action: 'payment.credit', personId: id, summary });
    return {};
  },
};
