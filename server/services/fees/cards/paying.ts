import { conflict, found, invalid, Refusal } from '#models/base/refusal';
import { CONFIRMING, LIVE } from '#models/fees/card-intent';
import type { accountCardsApi, CardProgress, cardsApi, payLinkApi } from '#models/fees/cards.api';
import { toPayFor } from '#models/fees/settlement';
import { lockAccount } from '../../../data/fees/accounts';
import {
  deleteUnansweredIntent,
  findIntent,
  insertIntent,
  type IntentRow,
  liveIntentsOf,
  updateIntent,
} from '../../../data/fees/card-intents';
import { findInvoice } from '../../../data/fees/invoices';
import { randomToken } from '../../../providers/accounts/tokens';
import { toStripeAmount } from '../../../providers/fees/stripe/amounts';
import { StripeBusy } from '../../../providers/fees/stripe/client';
import type { Intent } from '../../../providers/fees/stripe/shapes';
import type { Context, SystemContext } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { addSeconds } from '../../engine/time';
import { transact } from '../../engine/transaction';
import { chosenInvoices } from '../accounts';
import { payerInReach } from '../records';
import { askStripe, CHECK_SECONDS, recordAnswer } from './checks';
import { awaitCard } from './outcomes';
import { describePurpose, linkFor, type Purpose, purposeOfLink } from './pay-links';
import { cardSetup, stripeOf } from './stripe';

type Opened = { row: IntentRow; intent: Intent };
type Charge = Required<Purpose> & { description: string };

const justUsed = ({ now }: SystemContext): { usedAt: string; checkAt: string } => ({
  usedAt: now,
  checkAt: addSeconds(now, CHECK_SECONDS),
});
const beingConfirmed = (): Refusal => conflict('confirming', 'A card payment for this is being confirmed.');
const interrupted = (): Refusal => conflict('intent_ended', 'The payment was interrupted. Try again.');

async function chargeFor(context: SystemContext, purpose: Purpose): Promise<Charge> {
  const { studentId, invoiceIds, amount } = purpose;
  if (amount) return { studentId, invoiceIds, amount, description: 'Fees, on account' };
  const invoices = await chosenInvoices(context, studentId, invoiceIds);
  const description = invoices.map(({ number }) => number).join(', ');
  return { studentId, invoiceIds, amount: toPayFor(invoices), description };
}

/** The live intents that share an invoice with this one, or like it are for a sum on account. */
async function rivalsOf({ db }: SystemContext, { studentId, invoiceIds }: Purpose): Promise<IntentRow[]> {
  return (await liveIntentsOf(db, studentId)).filter((row) =>
    invoiceIds.length > 0 ? row.invoiceIds.some((id) => invoiceIds.includes(id)) : row.invoiceIds.length === 0,
  );
}

function isFor(row: IntentRow, { amount, invoiceIds }: Charge): boolean {
  return row.amount === amount && row.invoiceIds.join() === invoiceIds.join();
}

/** Gives the live intent for this very charge if it can still be paid, and cancels any other in its way. */
async function reusableIntent(context: SystemContext, charge: Charge): Promise<Opened | undefined> {
  for (const row of await rivalsOf(context, charge)) {
    const isSame = isFor(row, charge);
    if (!isSame && CONFIRMING.includes(row.status)) throw beingConfirmed();
    if (!isSame && !row.processorRef) await deleteUnansweredIntent(context.db, row.id);
    const intent = await askStripe(context, row, isSame ? 'intent' : 'cancelIntent');
    if (intent?.status === 'waiting' && isSame) return { row, intent };
    if (intent) await recordAnswer(context, intent);
    if (intent?.status === 'processing') throw beingConfirmed();
    if (intent?.status === 'succeeded') throw conflict('just_paid', 'An earlier card payment has just gone through.');
  }
  return undefined;
}

/** Its key is stored before Stripe is called, so two tabs that ask at once are given the same intent. */
async function newIntent(context: SystemContext, charge: Charge, stripeAmount: number): Promise<Opened> {
  const stripe = stripeOf(context.runtime);
  const { studentId, invoiceIds, amount, description } = charge;
  const row = await transact(context, async (tx) => {
    await lockAccount(tx.db, studentId);
    const [rival] = await rivalsOf(tx, charge);
    if ((await chargeFor(tx, invoiceIds.length > 0 ? { studentId, invoiceIds } : charge)).amount !== amount)
      throw interrupted();
    if (rival && !isFor(rival, charge)) throw interrupted();
    const fresh = { studentId, amount, status: 'creating', requestKey: randomToken(), ...justUsed(tx) } as const;
    return rival ?? insertIntent(tx.db, fresh, invoiceIds);
  });
  try {
    const { currency } = context.institution;
    const intent = await stripe.createIntent(row.requestKey, { amount: stripeAmount, currency, description });
    await updateIntent(context.db, row.id, { processorRef: intent.ref });
    return { row, intent };
  } catch (error) {
    // Stripe would answer this key with the same failure for a day. Busy, it has not answered it, and another tab may be asking.
    if (!(error instanceof StripeBusy)) await deleteUnansweredIntent(context.db, row.id);
    throw error;
  }
}

async function openIntent(
  context: SystemContext,
  purpose: Purpose,
  confirming = false,
): Promise<{ client_secret: string; amount: number }> {
  const charge = await chargeFor(context, purpose);
  const { currency } = context.institution;
  const stripeAmount = toStripeAmount(charge.amount, currency);
  if (stripeAmount === undefined)
    throw new Refusal(422, 'not_by_card', `This amount in ${currency} cannot be paid by card. Pay it another way.`);
  const { row, intent } = (await reusableIntent(context, charge)) ?? (await newIntent(context, charge, stripeAmount));
  await transact(context, async (tx) => {
    await lockAccount(tx.db, row.studentId);
    await chargeFor(tx, purpose);
    const { status } = (await findIntent(tx.db, 'id', row.id)) ?? {};
    if (!status || !LIVE.includes(status)) throw interrupted();
    await updateIntent(tx.db, row.id, { ...justUsed(tx), status: status === 'creating' ? 'open' : status });
    if (confirming) await awaitCard(tx, row, 'sent');
  });
  return { client_secret: intent.clientSecret, amount: charge.amount };
}

async function askAbout(context: SystemContext, rows: IntentRow[]): Promise<void> {
  for (const row of rows) {
    const intent = await askStripe(context, row, 'intent');
    if (intent) await recordAnswer(context, intent, true);
  }
}

async function checkNow(context: SystemContext, purpose: Purpose & { since?: string }): Promise<CardProgress> {
  await askAbout(context, await rivalsOf(context, purpose));
  return describePurpose(context, purpose);
}

async function purposeOfInvoice(context: Context, id: string): Promise<Purpose> {
  return { studentId: found(await findInvoice(context, id), 'invoice').studentId, invoiceIds: [id] };
}

async function purposeOfAccount(
  context: Context,
  { id, invoiceIds = [], amount }: { id: string; invoiceIds?: string[]; amount?: number },
): Promise<Purpose> {
  await payerInReach(context, id);
  if (invoiceIds.length > 0 === (amount !== undefined)) throw invalid({ amount: 'Choose invoices, or enter a sum.' });
  return { studentId: id, invoiceIds: invoiceIds.toSorted((a, b) => +a - +b), amount };
}

async function checkedLink(context: Context, purpose: Purpose): Promise<{ url: string }> {
  await chargeFor(context, purpose);
  return { url: linkFor(context, purpose) };
}

// Repeating any of these is harmless, so none keeps its reply.
export const cardsHandlers: Handlers<typeof cardsApi> = {
  intent: {
    staged: async (context, { id, confirming }) => openIntent(context, await purposeOfInvoice(context, id), confirming),
  },
  check: { staged: async (context, { id }) => checkNow(context, await purposeOfInvoice(context, id)) },
  link: { staged: async (context, { id }) => checkedLink(context, await purposeOfInvoice(context, id)) },
};

export const accountCardsHandlers: Handlers<typeof accountCardsApi> = {
  intent: {
    staged: async (context, input) => openIntent(context, await purposeOfAccount(context, input), input.confirming),
  },
  link: { staged: async (context, input) => checkedLink(context, await purposeOfAccount(context, input)) },
  check: {
    async staged(context, { id }) {
      await payerInReach(context, id);
      await askAbout(context, await liveIntentsOf(context.db, id));
      return {};
    },
  },
};

export const payLinkHandlers: Handlers<typeof payLinkApi> = {
  async read(context, { token }) {
    return { ...(await describePurpose(context, await purposeOfLink(context, token))), card: cardSetup(context) };
  },
  intent: {
    async staged(context, { token, confirming }) {
      const purpose = await purposeOfLink(context, token);
      if (purpose.amount && (await describePurpose(context, purpose)).status === 'paid')
        throw conflict('just_paid', 'This sum has been paid already.');
      return openIntent(context, purpose, confirming);
    },
  },
  check: { staged: async (context, { token }) => checkNow(context, await purposeOfLink(context, token)) },
};
