import { allows } from '#models/fees/invoice';
import { formatMoney } from '#models/base/money';
import { heldOf, METHOD_LABELS, owedBackOf, type Method, type Payment } from '#models/fees/payment';
import type { refundsApi } from '#models/fees/payments.api';
import { barToRefunding, barToReversingRefund, barToWithdrawingRefund } from '#models/fees/taking-back';
import { found, invalid, Refusal, throwIf } from '#models/base/refusal';
import { MINUTE } from '../../config/lifetimes';
import { findPayment, updatePayment } from '../../data/fees/payments';
import { findRefund, listRefunds, refundsOf, type RefundRow } from '../../data/fees/refunds';
import { toStripeAmount } from '../../providers/fees/stripe/amounts';
import { randomToken } from '../../providers/accounts/tokens';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { enqueue } from '../engine/jobs';
import { commit } from '../engine/transaction';
import { copyRefundsAndDisputes, sendRefund } from './card-refunds-and-disputes';
import { copyRefundsAndDisputesJob } from './card-events';
import { auditInvoice, lockPayment, markPaid, notifyAbout } from './invoice-states';
import { enterRefund, strikeRefund } from './refund-ledger';

interface Request {
  id: string;
  amount: number;
  method: Method;
  reason: string;
}

function checkRefund(payment: Payment, { amount, method }: Request, currency: string): void {
  throwIf(barToRefunding(payment));
  const held = heldOf(payment);
  if (amount > held) throw invalid({ amount: `Refund at most ${formatMoney(held, currency)}.` });
  if (method !== 'card') return;
  if (payment.method !== 'card') throw invalid({ method: 'Only a card payment can be refunded to a card.' });
  if (!toStripeAmount(amount, currency)) throw invalid({ amount: `A card takes only whole ${currency}.` });
}

async function recordRefund(tx: Tx, request: Request): Promise<RefundRow> {
  const { id: paymentId, amount, method, reason } = request;
  const { invoice, payment } = await lockPayment(tx, paymentId);
  checkRefund(payment, request, invoice.currency);
  const intentRef = method === 'card' ? payment.processorRef : null;
  const progress = intentRef
    ? ({ status: 'pending', requestKey: randomToken() } as const)
    : ({ status: 'succeeded' } as const);
  const refund = await enterRefund(tx, {
    paymentId,
    amount,
    method,
    reason,
    recordedBy: tx.user.id,
    ...progress,
  });
  if (intentRef) await enqueue(tx, copyRefundsAndDisputesJob, [intentRef], { delaySeconds: MINUTE });

  const what = `${formatMoney(amount, invoice.currency)} by ${METHOD_LABELS[method].toLowerCase()}`;
  await auditInvoice(tx, invoice, {
    action: 'refund.create',
    summary: `Refunded ${what} of receipt ${payment.receiptNumber}`,
    details: { reason },
  });
  await notifyAbout(tx, invoice, 'student', { title: 'A refund was made', body: `${what}, for ${invoice.title}.` });
  return refund;
}

export const refundsHandlers: Handlers<typeof refundsApi> = {
  list: listRefunds,

  create: {
    async staged(context, request) {
      const { processorRef } = found(await findPayment(context.db, 'id', request.id), 'payment');
      const intentRef = request.method === 'card' ? processorRef : null;
      // Refunds made in Stripe's dashboard count towards the cap. If Stripe is away, this fails with nothing stored.
      if (intentRef) await copyRefundsAndDisputes(context, intentRef);
      const refund = await commit(context, (tx) => recordRefund(tx, request));
      if (!intentRef) return refund;

      // From here it is on the books. A failure would invite a second refund, so the job finishes it instead.
      await sendRefund(context, intentRef, refund).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      return (await refundsOf(context.db, request.id)).find(({ id }) => id === refund.id) ?? refund;
    },
  },

  async reverse(tx, { id, reason }) {
    const read = async (): Promise<RefundRow> => found(await findRefund(tx.db, id), 'refund');
    const { invoice } = await lockPayment(tx, (await read()).paymentId);
    const refund = await read();
    throwIf(barToReversingRefund(refund));
    const payment = await strikeRefund(tx, refund, reason);
    // But for the mistake, this second payment would have taken the place of the one that bounced.
    if (allows(invoice.status, 'pay') && heldOf(payment) === invoice.total) {
      await updatePayment(tx.db, payment.id, { surplus: false, stillOwed: 0 });
      await markPaid(tx, invoice);
    }
    const what = `refund of ${formatMoney(refund.amount, invoice.currency)} of receipt ${payment.receiptNumber}`;
    await auditInvoice(tx, invoice, { action: 'refund.reverse', summary: `Reversed the ${what}`, details: { reason } });
    const body = `The ${what} was recorded by mistake: ${reason}`;
    await notifyAbout(tx, invoice, 'student', { title: 'A refund was reversed', body });
    return {};
  },

  async withdraw(tx, { id, reason }) {
    const { invoice, payment } = await lockPayment(tx, id);
    throwIf(barToWithdrawingRefund(payment));
    await updatePayment(tx.db, id, { stillOwed: 0 });
    const what = `failed refund of ${formatMoney(owedBackOf(payment), invoice.currency)} of receipt ${payment.receiptNumber}`;
    await auditInvoice(tx, invoice, {
      action: 'refund.withdraw',
      summary: `Withdrew the ${what}`,
      details: { reason },
    });
    const body = `The ${what} will not be sent again: ${reason}`;
    await notifyAbout(tx, invoice, 'student', { title: 'A refund is no longer owed', body });
    return {};
  },
};
