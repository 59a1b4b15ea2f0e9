import { type paymentsApi, waysToPayApi } from '#models/fees/payments.api';
import { barToReversingPayment } from '#models/fees/taking-back';
import { found, throwIf } from '#models/base/refusal';
import { STUDENT } from '#models/access/roles';
import { dayTotals } from '../../data/fees/day-totals';
import { paymentInstructions, setPaymentInstructions } from '../../data/fees/fee-settings';
import { findInvoice } from '../../data/fees/invoices';
import { lockName } from '../../data/query/locks';
import { findListedPayment, insertPayment, listPayments } from '../../data/fees/payments';
import { audit } from '../engine/audit';
import type { Handlers } from '../engine/handlers';
import { enqueue } from '../engine/jobs';
import { mergeEdit } from '../engine/merge-edit';
import { tell } from '../engine/transaction';
import { checkCardsNow } from './card-checks';
import { receiptPdf } from './documents';
import { lockInvoice, lockPayment, receive, reverse } from './invoice-states';
import { cardSetup } from './stripe';
import { reporting } from '../engine/reporting';

export const paymentsHandlers: Handlers<typeof paymentsApi> = {
  list: async (context, filters) => listPayments(await reporting(context), filters),
  dayTotals: async ({ db }, { day }) => ({ items: await dayTotals(db, day) }),

  async record(tx, { id, method, reference }) {
    const invoice = await lockInvoice(tx, id, 'pay');
    const payment = await insertPayment(tx.db, {
      invoiceId: id,
      method,
      reference: reference || null,
      amount: invoice.total,
      status: 'pending',
      recordedBy: tx.user.id,
      createdAt: tx.now,
    });
    await receive(tx, invoice, payment);
    // In the background, so that the desk never waits for Stripe.
    if (tx.runtime.settings.stripe) await enqueue(tx, checkCardsNow, [undefined]);
    return found(await findListedPayment(tx, payment.id), 'payment');
  },

  async reverse(tx, { id, reason }) {
    const { invoice, payment } = await lockPayment(tx, id);
    throwIf(barToReversingPayment(payment));
    await reverse(tx, invoice, payment, payment.amount, reason);
    return {};
  },

  async receipt(context, { id }) {
    const payment = found(await findListedPayment(context, id), 'payment');
    return receiptPdf(context, found(await findInvoice(context, payment.invoiceId), 'invoice'), payment);
  },
};

export const waysToPayHandlers: Handlers<typeof waysToPayApi> = {
  read: async (context) => ({ instructions: await paymentInstructions(context.db), card: cardSetup(context) }),

  async update(tx, edit) {
    await lockName(tx.db, 'payment instructions');
    const from = await paymentInstructions(tx.db);
    const { instructions } = mergeEdit(tx, waysToPayApi.update, edit, { instructions: from });
    const details = { from, to: instructions };
    await setPaymentInstructions(tx.db, instructions);
    await audit(tx, { action: 'fees.instructions', summary: 'Changed the payment instructions', details });
    tell(tx, { roles: STUDENT });
    return { instructions };
  },
};
