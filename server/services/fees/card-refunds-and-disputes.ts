import type { Invoice } from '#models/fees/invoice';
import { formatMoney } from '#models/base/money';
import type { Payment } from '#models/fees/payment';
import { findIntent } from '../../data/fees/card-intents';
import { findPayment, updatePayment } from '../../data/fees/payments';
import { refundsOf, updateRefund, type RefundRow } from '../../data/fees/refunds';
import { fromStripeAmount, toStripeAmount } from '../../providers/fees/stripe/amounts';
import { wasRefused } from '../../providers/fees/stripe/client';
import type { CardRefund, Dispute } from '../../providers/fees/stripe/shapes';
import type { SystemContext, SystemTx } from '../engine/context';
import { transact } from '../engine/transaction';
import { askStripe, recordAnswer } from './card-checks';
import { auditInvoice, lockPayment, notifyAbout, reverse, tellOf } from './invoice-states';
import { enterRefund, strikeRefund } from './refund-ledger';
import { stripeOf } from './stripe';

type RefundNews = Omit<CardRefund, 'ref'> & { ref: string | null };

/** A refund moves only forward through these, so an older answer from Stripe changes nothing. */
const REFUND_ORDER = ['pending', 'succeeded', 'failed'];

async function applyRefund(
  tx: SystemTx,
  invoice: Invoice,
  payment: Payment,
  news: RefundNews,
  known?: RefundRow,
): Promise<void> {
  const { ref: processorRef, status, failure } = news;
  const amount = known?.amount ?? fromStripeAmount(news.amount, invoice.currency);
  const what = `${formatMoney(amount, invoice.currency)} of receipt ${payment.receiptNumber}`;
  const origin = { paymentId: payment.id, method: 'card', reason: 'Made in Stripe', status: 'pending' } as const;
  const refund = known ?? (await enterRefund(tx, { ...origin, amount }));
  if (!known)
    await auditInvoice(tx, invoice, { action: 'refund.import', summary: `Recorded a refund made in Stripe: ${what}` });
  if (REFUND_ORDER.indexOf(status) < REFUND_ORDER.indexOf(refund.status)) return;
  await updateRefund(tx.db, refund.id, { processorRef, status });
  if (status === refund.status) return;
  tellOf(tx, invoice);
  if (status !== 'failed') return;
  await strikeRefund(tx, refund, failure);
  await auditInvoice(tx, invoice, {
    action: 'refund.fail',
    summary: `The refund of ${what} failed`,
    details: { failure },
  });
  const notice = { title: 'A card refund failed', body: `${what} did not reach the card, and is still owed.` };
  await notifyAbout(tx, invoice, 'admins', notice);
  await notifyAbout(tx, invoice, 'student', notice);
}

async function applyRefunds(tx: SystemTx, paymentId: string, refunds: RefundNews[]): Promise<void> {
  const { invoice, payment } = await lockPayment(tx, paymentId);
  const rows = await refundsOf(tx.db, paymentId);
  for (const news of refunds) {
    const known = rows.find((row) => row.requestKey === news.requestKey || (news.ref && row.processorRef === news.ref));
    await applyRefund(tx, invoice, payment, news, known);
  }
}

async function applyDisputes(tx: SystemTx, paymentId: string, disputes: Dispute[]): Promise<void> {
  const { invoice, payment } = await lockPayment(tx, paymentId);
  const [dispute] = ['lost', 'open', 'won'].flatMap((worst) => disputes.filter(({ outcome }) => outcome === worst));
  if (!dispute || payment.dispute === dispute.outcome || payment.dispute === 'lost') return;
  await updatePayment(tx.db, paymentId, { dispute: dispute.outcome });
  const title = dispute.outcome === 'open' ? 'A card payment is disputed' : `A card dispute was ${dispute.outcome}`;
  const body = `Receipt ${payment.receiptNumber}, ${invoice.studentName}.${dispute.outcome === 'open' ? ' Answer it in Stripe.' : ''}`;
  await auditInvoice(tx, invoice, { action: 'payment.dispute', summary: `${title}: receipt ${payment.receiptNumber}` });
  await notifyAbout(tx, invoice, 'admins', { title, body });
  if (dispute.outcome !== 'lost') return;
  const lost = Math.min(payment.amount, fromStripeAmount(dispute.amount, invoice.currency));
  await reverse(tx, invoice, payment, lost, 'The card’s bank took the payment back after a dispute.');
}

/** Throws only when the outcome is unknown. The refund then stays pending, and is sent again under the same key. */
export async function sendRefund(context: SystemContext, intentRef: string, refund: RefundRow): Promise<void> {
  const requestKey = refund.requestKey ?? '';
  const amount = toStripeAmount(refund.amount, context.institution.currency) ?? 0;
  const news = await stripeOf(context.runtime)
    .createRefund(requestKey, intentRef, amount)
    .catch((error: unknown): RefundNews => {
      if (wasRefused(error)) return { ref: null, requestKey, amount, status: 'failed', failure: error.message };
      throw error;
    });
  await transact(context, (tx) => applyRefunds(tx, refund.paymentId, [news]));
}

/** Word of a refund can come before word of its payment. */
async function receivedPayment(context: SystemContext, intentRef: string): Promise<Payment | undefined> {
  const row = await findIntent(context.db, 'processorRef', intentRef);
  const intent = row?.checkAt ? await askStripe(context, row, 'intent') : undefined;
  if (row && intent) await recordAnswer(context, row, intent);
  const payment = await findPayment(context.db, 'processorRef', intentRef);
  return payment?.receiptNumber ? payment : undefined;
}

/** Copies a payment's refunds and disputes as they stand at Stripe, so the order of their events does not matter. */
export async function copyRefundsAndDisputes(context: SystemContext, intentRef: string): Promise<void> {
  const payment = await receivedPayment(context, intentRef);
  if (!payment) return;
  const { refunds, disputes } = await stripeOf(context.runtime).refundsAndDisputes(intentRef);
  await transact({ ...context, user: null }, async (tx) => {
    await applyRefunds(tx, payment.id, refunds);
    await applyDisputes(tx, payment.id, disputes);
  });
  const unsent = (await refundsOf(context.db, payment.id)).filter(
    (row) => row.status === 'pending' && !row.processorRef,
  );
  for (const refund of unsent) await sendRefund(context, intentRef, refund);
}
