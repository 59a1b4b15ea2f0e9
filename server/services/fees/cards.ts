import type { Invoice } from '#models/fees/invoice';
import type { CardProgress, cardsApi, payLinkApi } from '#models/fees/payments.api';
import { conflict, found, Refusal } from '#models/base/refusal';
import {
  deleteUnansweredIntent,
  findIntent,
  findLiveIntent,
  insertIntent,
  updateIntent,
  type IntentRow,
} from '../../data/fees/card-intents';
import { findInvoice } from '../../data/fees/invoices';
import { paymentsOf } from '../../data/fees/payments';
import { toStripeAmount } from '../../providers/fees/stripe/amounts';
import type { Intent } from '../../providers/fees/stripe/shapes';
import { randomToken } from '../../providers/accounts/tokens';
import type { SystemContext } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { addSeconds } from '../engine/time';
import { transact } from '../engine/transaction';
import { askStripe, CHECK_SECONDS, recordAnswer } from './card-checks';
import { PENDING, setCardPayment } from './card-outcomes';
import { checkAllows, lockInvoice } from './invoice-states';
import { invoiceOfLink, payLinkFor } from './pay-links';
import { cardSetup, stripeOf } from './stripe';

const justUsed = ({ now }: SystemContext): { usedAt: string; checkAt: string } => ({
  usedAt: now,
  checkAt: addSeconds(now, CHECK_SECONDS),
});

/** The live intent, if there is one and it can still be paid. */
async function reusableIntent(
  context: SystemContext,
  invoiceId: string,
): Promise<{ row: IntentRow; intent: Intent } | undefined> {
  const row = await findLiveIntent(context.db, invoiceId);
  const intent = row && (await askStripe(context, row, 'intent'));
  if (!row || !intent) return undefined;
  if (intent.status !== 'waiting') await recordAnswer(context, row, intent);
  if (intent.status === 'processing') throw conflict('confirming', 'A payment for this invoice is being confirmed.');
  return intent.status === 'waiting' ? { row, intent } : undefined;
}

/** Its key is stored before Stripe is called, so two tabs that ask at once are given the same intent. */
async function newIntent(
  context: SystemContext,
  invoice: Invoice,
  amount: number,
): Promise<{ row: IntentRow; intent: Intent }> {
  const stripe = stripeOf(context.runtime);
  const row = await transact(context, async (tx) => {
    await lockInvoice(tx, invoice.id, 'pay');
    const fresh = { invoiceId: invoice.id, live: 1, requestKey: randomToken(), ...justUsed(tx) } as const;
    return (await findLiveIntent(tx.db, invoice.id)) ?? insertIntent(tx.db, fresh);
  });
  try {
    const charge = { amount, currency: invoice.currency, invoiceNumber: invoice.number ?? '' };
    const intent = await stripe.createIntent(row.requestKey, charge);
    await updateIntent(context.db, row.id, { processorRef: intent.ref });
    return { row, intent };
  } catch (error) {
    // Stripe would answer this key with the same failure for a day.
    await deleteUnansweredIntent(context.db, row.id);
    throw error;
  }
}

async function openIntent(
  context: SystemContext,
  invoice: Invoice,
  confirming = false,
): Promise<{ client_secret: string }> {
  checkAllows(invoice, 'pay');
  const amount = toStripeAmount(invoice.total, invoice.currency);
  if (amount === undefined) {
    throw new Refusal(
      422,
      'not_by_card',
      `This amount in ${invoice.currency} cannot be paid by card. Pay it another way.`,
    );
  }
  const { row, intent } = (await reusableIntent(context, invoice.id)) ?? (await newIntent(context, invoice, amount));
  await transact(context, async (tx) => {
    const current = await lockInvoice(tx, invoice.id, 'pay');
    if (!(await findIntent(tx.db, 'id', row.id))?.live)
      throw conflict('intent_ended', 'The payment was interrupted. Try again.');
    await updateIntent(tx.db, row.id, justUsed(tx));
    if (confirming) await setCardPayment(tx, current, intent.ref, PENDING);
  });
  return { client_secret: intent.clientSecret };
}

async function progressOf(context: SystemContext, id: string): Promise<CardProgress> {
  const invoice = found(await findInvoice(context, id), 'invoice');
  const last = (await paymentsOf(context.db, id)).at(-1);
  return { ...invoice, failure: last && !last.receiptNumber ? last.failure : null };
}

async function checkNow(context: SystemContext, { id }: Invoice): Promise<CardProgress> {
  const row = await findLiveIntent(context.db, id);
  const intent = row && (await askStripe(context, row, 'intent'));
  if (intent) await recordAnswer(context, row, intent);
  return progressOf(context, id);
}

const ownInvoice = async (context: SystemContext, id: string): Promise<Invoice> =>
  found(await findInvoice(context, id), 'invoice');

// Repeating any of these is harmless, so none keeps an idempotency receipt.
export const cardsHandlers: Handlers<typeof cardsApi> = {
  intent: {
    staged: async (context, { id, confirming }) => openIntent(context, await ownInvoice(context, id), confirming),
  },
  check: { staged: async (context, { id }) => checkNow(context, await ownInvoice(context, id)) },
  link: {
    async staged(context, { id }) {
      checkAllows(await ownInvoice(context, id), 'pay');
      return { url: payLinkFor(context, id) };
    },
  },
};

export const payLinkHandlers: Handlers<typeof payLinkApi> = {
  async read(context, { token }) {
    const invoice = await invoiceOfLink(context, token);
    return { ...invoice, ...(await progressOf(context, invoice.id)), card: cardSetup(context) };
  },
  intent: {
    staged: async (context, { token, confirming }) =>
      openIntent(context, await invoiceOfLink(context, token), confirming),
  },
  check: { staged: async (context, { token }) => checkNow(context, await invoiceOfLink(context, token)) },
};
