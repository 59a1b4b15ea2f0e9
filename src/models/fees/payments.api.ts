import * as z from 'zod/mini';
import { officeList } from '../sheets/office-list';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, ids, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { feesPdf, feesRead, feesWrite } from './invoices.api';
import { positiveAmount } from '../base/money';
import { dayTotal, DESK_METHODS, listedPayment, listedRefund, methodLabel, METHODS, receipt, refund } from './payment';
import { PAYMENT_STANDINGS, REFUND_STANDINGS, standingOfPayment, standingOfRefund } from './payment-standing';

export const MOST_CHOSEN = 50;

const atTheDesk = { ...feesWrite, who: ['desk'], status: 201, reply: receipt } as const;
const byHand = { id, method: z.enum(DESK_METHODS), reference: z.nullish(paragraph(100)) };

export const paymentsApi = {
  list: officeList(
    {
      ...feesRead,
      path: '/payments',
      summary: 'Money received, the latest first. The desk gets one student’s, or else what it took itself',
      input: z.object({
        ...paging,
        studentId: z.optional(id),
        day: z.optional(date),
        method: z.optional(z.enum(METHODS)),
        only: z.optional(z.enum(['to-refund', 'disputed'])),
      }),
      reply: pageOf(listedPayment),
    },
    'Payments',
    {
      studentName: 'Student',
      studentNo: 'Student number',
      receiptNumber: 'Receipt',
      receivedOn: { heading: 'Received', kind: 'date' },
      method: { heading: 'Method', value: methodLabel },
      reference: 'Reference',
      amount: { heading: 'Amount', kind: 'money' },
      refunded: { heading: 'Refunded', kind: 'money' },
      reversed: { heading: 'Reversed', kind: 'money' },
      held: { heading: 'Owed back', kind: 'money' },
      status: { heading: 'Status', value: (payment) => PAYMENT_STANDINGS[standingOfPayment(payment)] },
    },
  ),
  take: {
    ...atTheDesk,
    path: '/students/:id/payments',
    summary: 'Receive any sum into a student’s account. It settles the chosen invoices, or else the earliest due',
    input: z.object({
      ...byHand,
      amount: positiveAmount,
      receivedOn: z.nullish(date),
      invoiceIds: z.optional(ids(MOST_CHOSEN)),
    }),
  },
  record: {
    ...atTheDesk,
    path: '/invoices/:id/payments',
    summary: 'Receive what remains of one invoice after credit, by cash, cheque or bank transfer',
    input: z.object(byHand),
  },
  reverse: {
    ...feesWrite,
    path: '/payments/:id/reverse',
    summary: 'Take back a desk payment that bounced or was recorded by mistake, and reopen what it settled',
    input: z.object({ id, reason: text(500), kind: z._default(z.enum(['mistaken', 'bounced']), 'mistaken') }),
    reply: nothing,
  },
  release: {
    ...feesWrite,
    path: '/payments/:id/release',
    summary: 'Keep as credit what was waiting to be refunded',
    input: byId,
    reply: nothing,
  },
  receipt: { ...feesPdf, path: '/payments/:id/receipt', summary: "One payment's receipt" },
  dayTotals: {
    ...feesRead,
    who: ['desk'],
    path: '/fees/day-totals',
    summary: "One day's money by method and cashier. The desk gets only its own",
    input: z.object({ day: date }),
    reply: z.object({ items: z.array(dayTotal) }),
  },
} satisfies Api;

export const refundsApi = {
  list: officeList(
    {
      ...feesRead,
      who: ['student', 'fees'],
      path: '/refunds',
      summary: 'Refunds, the latest first',
      input: z.object({ ...paging, studentId: z.optional(id) }),
      reply: pageOf(listedRefund),
    },
    'Refunds',
    {
      studentName: 'Student',
      receiptNumber: 'Receipt',
      refundedOn: { heading: 'Date', kind: 'date' },
      method: { heading: 'Method', value: methodLabel },
      reason: 'Reason',
      amount: { heading: 'Amount', kind: 'money' },
      status: { heading: 'Status', value: (refund) => REFUND_STANDINGS[standingOfRefund(refund)] },
    },
  ),
  create: {
    ...feesWrite,
    path: '/payments/:id/refunds',
    summary:
      'Refund part or all of a payment, to its card or by hand. Beyond the student’s credit it makes a credit note',
    status: 201,
    input: z.object({ id, amount: positiveAmount, method: z.enum(METHODS), reason: text(500) }),
    reply: refund,
  },
  reverse: {
    ...feesWrite,
    path: '/refunds/:id/reverse',
    summary: 'Take back a refund by hand that was recorded by mistake, with its credit note',
    input: z.object({ id, reason: text(500) }),
    reply: nothing,
  },
} satisfies Api;

export const cardSetup = z.object({
  publishableKey: z.string(),
  /** False while the keys are for Stripe's test mode, in which no money moves. */
  live: z.boolean(),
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
