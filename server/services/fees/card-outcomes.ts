import type { Invoice } from '#models/fees/invoice';
import type { Payment } from '#models/fees/payment';
import { findIntent, updateIntent, type IntentRow } from '../../data/fees/card-intents';
import { findPayment, insertPayment, updatePayment } from '../../data/fees/payments';
import { toStripeAmount } from '../../providers/fees/stripe/amounts';
import type { Intent } from '../../providers/fees/stripe/shapes';
import type { SystemTx } from '../engine/context';
import { lockInvoice, notifyAbout, receive, tellOf } from './invoice-states';

const NOT_COMPLETED = 'The payment was not completed.';
const ENDED = { live: null, checkAt: null };

/** An intent has one payment, however often its card is tried. */
export async function setCardPayment(
  tx: SystemTx,
  invoice: Invoice,
  processorRef: string,
  state: { status: 'pending' | 'failed'; failure: string | null },
): Promise<Payment> {
  const payment = await findPayment(tx.db, 'processorRef', processorRef);
  if (payment?.receiptNumber || (payment?.status === state.status && payment.failure === state.failure)) return payment;
  tellOf(tx, invoice);
  if (payment) await updatePayment(tx.db, payment.id, state);
  const charge = {
    invoiceId: invoice.id,
    method: 'card',
    amount: invoice.total,
    processorRef,
    createdAt: tx.now,
  } as const;
  return payment ?? insertPayment(tx.db, { ...charge, ...state });
}

export const PENDING = { status: 'pending', failure: null } as const;

/** Stops waiting for a card that was said to be on its way. */
async function giveUp(tx: SystemTx, invoice: Invoice, ref: string): Promise<void> {
  const payment = await findPayment(tx.db, 'processorRef', ref);
  if (payment?.status === 'pending')
    await setCardPayment(tx, invoice, ref, { status: 'failed', failure: NOT_COMPLETED });
}

/** Ends an intent that brought no money for this invoice. */
export async function closeIntent(tx: SystemTx, { id, invoiceId, processorRef }: IntentRow): Promise<void> {
  const invoice = await lockInvoice(tx, invoiceId);
  await updateIntent(tx.db, id, ENDED);
  if (processorRef) await giveUp(tx, invoice, processorRef);
}

async function settle(tx: SystemTx, invoice: Invoice, row: IntentRow, intent: Intent): Promise<void> {
  const isExact =
    intent.currency === invoice.currency && intent.amountReceived === toStripeAmount(invoice.total, invoice.currency);
  if (!isExact) {
    return notifyAbout(tx, invoice, 'admins', {
      title: 'A card payment does not match its invoice',
      body: `Stripe reported another amount or currency for ${intent.ref}, so ${invoice.number} was left unpaid.`,
      onceKey: `mismatch:${intent.ref}`,
    });
  }
  await updateIntent(tx.db, row.id, ENDED);
  const payment = await setCardPayment(tx, invoice, intent.ref, PENDING);
  if (!payment.receiptNumber) await receive(tx, invoice, payment);
}

/** Brings the books into line with Stripe's word on an intent. That word may be old or repeated: success always stands. */
export async function applyIntent(tx: SystemTx, intent: Intent): Promise<void> {
  const known = await findIntent(tx.db, 'processorRef', intent.ref);
  if (!known) return;
  const invoice = await lockInvoice(tx, known.invoiceId);
  if (intent.status === 'succeeded') return settle(tx, invoice, known, intent);

  const hasEnded = !(await findIntent(tx.db, 'id', known.id))?.checkAt;
  if (hasEnded) return;
  if (intent.status === 'cancelled') return closeIntent(tx, known);
  if (intent.status === 'processing') await setCardPayment(tx, invoice, intent.ref, PENDING);
  else if (intent.failure) await setCardPayment(tx, invoice, intent.ref, { status: 'failed', failure: intent.failure });
  else await giveUp(tx, invoice, intent.ref);
}
