import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, ids, nothing, token } from '../base/fields';
import { positiveAmount } from '../base/money';
import { invoice } from './invoice';
import { feesRead, feesWrite } from './invoices.api';
import { cardSetup, MOST_CHOSEN } from './payments.api';

const cardProgress = z.extend(z.pick(invoice, { status: true, confirming: true }), { failure: z.nullable(z.string()) });
export type CardProgress = z.output<typeof cardProgress>;

/** True just before the card is sent, so that the server keeps asking Stripe even if the app is closed. */
const confirming = z.optional(z.boolean());
const intent = {
  reply: z.object({ client_secret: z.optional(z.string()), amount: z.number() }),
  secrets: ['client_secret'],
} as const;
const byStudent = { ...feesWrite, who: ['student'] } as const;
const byLink = { ...feesWrite, who: 'public' } as const;
const link = { ...byStudent, tags: [], secrets: ['url'], reply: z.object({ url: z.optional(z.string()) }) } as const;

export const cardsApi = {
  intent: {
    ...byStudent,
    ...intent,
    path: '/invoices/:id/payment-intent',
    summary: "The secret of the invoice's one live PaymentIntent, for what remains after credit",
    input: z.object({ id, confirming }),
  },
  check: {
    ...byStudent,
    path: '/invoices/:id/payment-check',
    summary: 'Have the server ask Stripe how the card payment ended',
    input: byId,
    reply: cardProgress,
  },
  link: {
    ...link,
    path: '/invoices/:id/pay-link',
    summary: 'A short-lived link that pays this invoice in a browser, and does nothing else',
    input: byId,
  },
} satisfies Api;

/** Either some invoices, for what remains of them after credit, or a sum on account. */
const purpose = { id, invoiceIds: z.optional(ids(MOST_CHOSEN)), amount: z.optional(positiveAmount) };

export const accountCardsApi = {
  intent: {
    ...byStudent,
    ...intent,
    path: '/students/:id/payment-intent',
    summary: 'The secret of one PaymentIntent for several invoices, or for a sum on account',
    input: z.object({ ...purpose, confirming }),
  },
  check: {
    ...byStudent,
    path: '/students/:id/payment-check',
    summary: 'Have the server ask Stripe how the student’s card payments ended',
    input: byId,
    reply: nothing,
  },
  link: {
    ...link,
    path: '/students/:id/pay-link',
    summary: 'A short-lived link that pays these invoices, or this sum, in a browser',
    input: z.object(purpose),
  },
} satisfies Api;

export const payLinkApi = {
  read: {
    ...byLink,
    method: 'GET',
    path: '/pay',
    summary: 'What a pay link is for',
    input: z.object({ token }),
    reply: z.extend(z.pick(invoice, { number: true, title: true, total: true, currency: true }), {
      ...cardProgress.shape,
      toPay: z.number(),
      card: z.nullable(cardSetup),
    }),
  },
  intent: {
    ...byLink,
    ...intent,
    path: '/pay/payment-intent',
    summary: "The secret of a pay link's PaymentIntent",
    input: z.object({ token, confirming }),
  },
  check: {
    ...byLink,
    path: '/pay/payment-check',
    summary: "Have the server ask Stripe how a pay link's payment ended",
    input: z.object({ token }),
    reply: cardProgress,
  },
} satisfies Api;

const testMoney = z.object({
  /** The keys are live, so this is waiting to be reversed. */
  live: z.boolean(),
  payments: z.number(),
  students: z.number(),
  amount: z.number(),
  /** Those that it pays, wholly or in part. */
  invoices: z.number(),
});
export type TestMoney = z.output<typeof testMoney>;

export const testMoneyApi = {
  read: {
    ...feesRead,
    who: ['fees'],
    path: '/fees/test-money',
    summary: 'The payments by test card that stand',
    input: nothing,
    reply: testMoney,
  },
  reverse: {
    ...feesWrite,
    path: '/fees/test-money/reverse',
    summary: 'Reverse every payment by test card, and reopen what it settled',
    input: nothing,
    reply: testMoney,
  },
} satisfies Api;
