import { sumOf } from '#models/base/sum';
import { DISPUTE_STATES, type DisputeState } from '#models/fees/payment';
import { findIntent } from '../../../data/fees/card-intents';
import { findPayment, invoicesEverSettledBy, type PaymentRow, updatePayment } from '../../../data/fees/payments';
import { refundsOf, updateRefund, type RefundRow } from '../../../data/fees/refunds';
import { fromStripeAmount, toStripeAmount } from '../../../providers/fees/stripe/amounts';
import { wasRefused } from '../../../providers/fees/stripe/client';
import type { CardRefund, Dispute } from '../../../providers/fees/stripe/shapes';
import { audit } from '../../engine/audit';
import type { SystemContext, SystemTx } from '../../engine/context';
import { transact } from '../../engine/transaction';
import { changeAccount, tellAccounts } from '../ledger';
import { takeBack } from '../receiving';
import { lockPayment, money, notifyBursary, notifyStudent } from '../records';
import { enterRefund, undoRefund } from '../refund-entries';
import { askStripe, recordAnswer } from './checks';
import { stripeOf } from './stripe';

type RefundNews = Omit<CardRefund, 'ref'> & { ref: string | null };

/** A refund moves only forward through these, so an older answer from Stripe changes nothing. */
const REFUND_ORDER = ['pending', 'succeeded', 'failed'];

/** Of several disputes, the first of these that any is in stands for the payment. */
const DISPUTE_NEWS: Record<DisputeState, { title: string; advice: string }> = {
  open: { title: 'A card payment is disputed', advice: 'Answer it in Stripe.' },
  lost: { title: 'A card dispute was lost', advice: 'The money has been taken back.' },
  inquiry: { title: 'A bank is asking about a card payment', advice: 'Answer it in Stripe, or refund the payment.' },
  won: { title: 'A card dispute was won', advice: 'The money is yours.' },
  closed: { title: 'A bank’s inquiry was closed', advice: 'No money was taken back.' },
};

async function applyRefund(tx: SystemTx, payment: PaymentRow, news: RefundNews, known?: RefundRow): Promise<void> {
  const { ref: processorRef, status, failure } = news;
  const { id: paymentId, studentId, receiptNumber } = payment;
  const amount = known?.amount ?? fromStripeAmount(news.amount, tx.institution.currency);
  const what = `${money(tx, amount)} of ${receiptNumber}`;
  const about = { recordId: paymentId, personId: studentId };
  const origin = { paymentId, amount, method: 'card', reason: 'Made in Stripe', status: 'pending' } as const;
  const refund = known ?? (await enterRefund(tx, studentId, origin));
  if (!known)
    await audit(tx, { ...about, action: 'refund.import', summary: `Recorded a refund made in Stripe: ${what}` });
  if (REFUND_ORDER.indexOf(status) < REFUND_ORDER.indexOf(refund.status)) return;
  await updateRefund(tx.db, refund.id, { processorRef, status });
  if (status === refund.status) return;
  tellAccounts(tx, [studentId]);
  if (status !== 'failed') return;
  await undoRefund(tx, studentId, refund, 'failed', failure);
  await audit(tx, { ...about, action: 'refund.fail', summary: `The refund of ${what} failed`, details: { failure } });
  const notice = { title: 'A card refund failed', body: `${what} did not reach the card, and is still owed.` };
  await notifyBursary(tx, studentId, notice);
  await notifyStudent(tx, studentId, notice);
}

async function applyRefunds(tx: SystemTx, paymentId: string, refunds: RefundNews[]): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (payment.reversal === 'test') return;
  const rows = await refundsOf(tx.db, paymentId);
  for (const news of refunds) {
    const known = rows.find((row) => row.requestKey === news.requestKey || (news.ref && row.processorRef === news.ref));
    await applyRefund(tx, payment, news, known);
  }
}

async function returnMoney(
  tx: SystemTx,
  { id, studentId, reversed, receiptNumber }: PaymentRow,
  amount: number,
): Promise<void> {
  if (amount === reversed) await updatePayment(tx.db, id, { failure: null, reversal: null, reversedOn: null });
  const paidBefore = await invoicesEverSettledBy(tx.db, id);
  const reason = 'The dispute was decided for the college after all.';
  await changeAccount(tx, studentId, { paymentIds: [id] }, (account) =>
    account.undoReversal(id, amount, reason, paidBefore),
  );
  const body = `${money(tx, amount)} of ${receiptNumber} counts again. ${reason}`;
  await notifyStudent(tx, studentId, { title: 'A payment counts again', body });
}

async function applyDisputes(tx: SystemTx, paymentId: string, news: Dispute[]): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (news.length === 0 || payment.reversal === 'test') return;
  const { studentId, receiptNumber } = payment;
  // Each dispute moves only forward too.
  const known = JSON.parse(payment.disputes ?? '{}') as Record<string, Dispute | undefined>;
  const rank = (dispute?: Dispute): number => (dispute ? DISPUTE_STATES.indexOf(dispute.state) : -1);
  for (const dispute of news) if (rank(dispute) > rank(known[dispute.ref])) known[dispute.ref] = dispute;
  const disputes = Object.values(known).flatMap((dispute) => dispute ?? []);
  const state = (Object.keys(DISPUTE_NEWS) as DisputeState[]).find((each) =>
    disputes.some((dispute) => dispute.state === each),
  );
  await updatePayment(tx.db, paymentId, { dispute: state, disputes: JSON.stringify(known) });

  if (state && state !== payment.dispute) {
    const { title, advice } = DISPUTE_NEWS[state];
    await audit(tx, {
      action: 'payment.dispute',
      recordId: paymentId,
      personId: studentId,
      summary: `${title}: ${receiptNumber}`,
    });
    await notifyBursary(tx, studentId, { title, body: `${receiptNumber}. ${advice}` });
    tellAccounts(tx, [studentId]);
  }
  const lost = sumOf(disputes, (dispute) => (dispute.state === 'lost' ? dispute.amount : 0));
  const amount = Math.min(payment.amount, fromStripeAmount(lost, tx.institution.currency)) - payment.reversed;
  const reason = 'The card’s bank took the payment back after a dispute.';
  if (amount > 0) await takeBack(tx, payment, { amount, reversal: 'dispute', reason });
  if (amount < 0) await returnMoney(tx, payment, -amount);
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
async function receivedPayment(context: SystemContext, intentRef: string): Promise<PaymentRow | undefined> {
  const row = await findIntent(context.db, 'processorRef', intentRef);
  const intent = row?.checkAt ? await askStripe(context, row, 'intent') : undefined;
  if (intent) await recordAnswer(context, intent);
  const payment = await findPayment(context.db, 'processorRef', intentRef);
  return payment?.receiptNumber && payment.reversal !== 'test' ? payment : undefined;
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
