import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, nothing, pageOf, paging, paragraph, text, token } from '../base/fields';
import { invoice } from './invoice';
import { feesPdf, feesRead, feesWrite } from './invoices.api';
import { positiveAmount } from '../base/money';
import { dayTotal, DESK_METHODS, listedPayment, listedRefund, METHODS, refund } from './payment';

export const paymentsApi = {
  list: {
    ...feesRead,
    path: '/payments',
    summary: 'Money received, the latest first',
    input: z.object({
      ...paging,
      day: z.optional(date),
      method: z.optional(z.enum(METHODS)),
      only: z.optional(z.enum(['to-refund', 'disputed'])),
    }),
    reply: pageOf(listedPayment),
  },
  record: {
    ...feesWrite,
    path: '/invoices/:id/payments',
    summary: 'Record a full payment by cash, cheque or bank transfer',
    who: ['desk'],
    status: 201,
    input: z.object({ id, method: z.enum(DESK_METHODS), reference: z.nullish(paragraph(100)) }),
    reply: listedPayment,
  },
  reverse: {
    ...feesWrite,
    path: '/payments/:id/reverse',
    summary: 'Take back a desk payment that bounced or was recorded by mistake, and reopen its invoice',
    input: z.object({ id, reason: text(500) }),
    reply: nothing,
  },
  receipt: { ...feesPdf, path: '/payments/:id/receipt', summary: "One payment's receipt" },
  dayTotals: {
    ...feesRead,
    who: ['desk'],
    path: '/fees/day-totals',
    summary: "One day's takings and refunds, by method and cashier",
    input: z.object({ day: date }),
    reply: z.object({ items: z.array(dayTotal) }),
  },
} satisfies Api;

export const refundsApi = {
  list: {
    ...feesRead,
    path: '/refunds',
    summary: 'Refunds, the latest first',
    input: z.object({ ...paging, invoiceId: z.optional(id) }),
    reply: pageOf(listedRefund),
  },
  create: {
    ...feesWrite,
    path: '/payments/:id/refunds',
    summary: 'Refund all or part of a payment: to its card through Stripe, or by hand',
    status: 201,
    input: z.object({ id, amount: positiveAmount, method: z.enum(METHODS), reason: text(500) }),
    reply: refund,
  },
  reverse: {
    ...feesWrite,
    path: '/refunds/:id/reverse',
    summary: 'Take back a refund by hand that was recorded by mistake',
    input: z.object({ id, reason: text(500) }),
    reply: nothing,
  },
  withdraw: {
    ...feesWrite,
    path: '/payments/:id/withdraw-refund',
    summary: "Record that a payment's failed card refunds are no longer owed",
    input: z.object({ id, reason: text(500) }),
    reply: nothing,
  },
} satisfies Api;

const cardSetup = z.object({
  publishableKey: z.string(),
  /** The address of the card sheet that stands in for Stripe's. Only the demo has one. */
  standInSheet: z.optional(z.string()),
});
export type CardSetup = z.output<typeof cardSetup>;

const instructions = z.object({ instructions: paragraph(2000) });

export const waysToPayApi = {
  read: {
    ...feesRead,
    path: '/fees/ways-to-pay',
    summary: "The institution's payment instructions, and the card settings if cards are taken",
    input: nothing,
    reply: z.extend(instructions, { card: z.nullable(cardSetup) }),
  },
  update: {
    ...feesWrite,
    method: 'PUT',
    offline: 'queue',
    path: '/fees/ways-to-pay',
    summary: 'Change the payment instructions',
    input: z.extend(instructions, asOpened(instructions.shape)),
    reply: instructions,
  },
} satisfies Api;

const cardProgress = z.extend(z.pick(invoice, { status: true, confirming: true }), { failure: z.nullable(z.string()) });
export type CardProgress = z.output<typeof cardProgress>;

/** True just before the card is sent, so that the server keeps asking Stripe even if the app is closed. */
const confirming = z.optional(z.boolean());
const intent = { reply: z.object({ client_secret: z.optional(z.string()) }), secrets: ['client_secret'] } as const;
const byStudent = { ...feesWrite, who: ['student'] } as const;
const byLink = { ...feesWrite, who: 'public' } as const;

export const cardsApi = {
  intent: {
    ...byStudent,
    ...intent,
    path: '/invoices/:id/payment-intent',
    summary: "The secret of the invoice's one live PaymentIntent",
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
    ...byStudent,
    tags: [],
    path: '/invoices/:id/pay-link',
    summary: 'A short-lived link that pays this invoice in a browser, and does nothing else',
    secrets: ['url'],
    input: byId,
    reply: z.object({ url: z.optional(z.string()) }),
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
