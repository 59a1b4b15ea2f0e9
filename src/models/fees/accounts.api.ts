import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { date, id, ids, nothing, pageOf, paging } from '../base/fields';
import { statementLine } from './entry';
import { invoice } from './invoice';
import { feesPdf, feesRead, feesWrite } from './invoices.api';
import { MOST_CHOSEN } from './payments.api';

export const STATEMENT_PAGE = 25;

const payer = z.object({ id, name: z.string(), studentNo: z.nullable(z.string()), email: z.string() });
export type Payer = z.output<typeof payer>;

const account = z.object({
  student: payer,
  currency: z.string(),
  /** Unpaid invoices, less their credit notes. */
  owed: z.number(),
  credit: z.number(),
  /** Of the credit, what waits to be refunded and settles nothing. */
  toRefund: z.number(),
  /** What is owed, less the rest of the credit. */
  toPay: z.number(),
  overdue: z.number(),
  /** A card payment has been sent, and Stripe has not yet said how it ended. */
  confirming: z.boolean(),
  /** The earliest due first. */
  unpaid: z.array(invoice),
  /** The latest first. */
  entries: z.array(statementLine),
  hasEarlier: z.boolean(),
});
export type AccountView = z.output<typeof account>;

export const accountsApi = {
  find: {
    ...feesRead,
    who: ['desk'],
    tags: ['people'],
    path: '/fees/payers',
    summary: 'Students by name, number or e-mail, or by the whole number of an invoice or a receipt',
    input: z.object(paging),
    reply: pageOf(payer),
  },
  read: {
    ...feesRead,
    path: '/students/:id/account',
    summary: 'What a student owes, their credit, and their latest entries',
    input: z.object({ id, limit: z._default(paging.limit.def.innerType, STATEMENT_PAGE), offset: paging.offset }),
    reply: account,
  },
  statement: {
    ...feesPdf,
    path: '/students/:id/statement',
    summary: 'The statement of a student’s account as a PDF',
    input: z.object({ id, from: z.optional(date), to: z.optional(date) }),
  },
  useCredit: {
    ...feesWrite,
    who: ['student', 'desk'],
    path: '/students/:id/use-credit',
    summary: 'Settle these invoices from credit, ahead of an earlier one that it cannot cover',
    input: z.object({ id, invoiceIds: ids(MOST_CHOSEN).check(z.minLength(1)) }),
    reply: nothing,
  },
} satisfies Api;
