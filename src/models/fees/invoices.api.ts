import * as z from 'zod/mini';
import { AGES, collectionReport, collectionScope, FIGURES } from './collection';
import type { Api } from '../base/contract';
import { feePlan } from './fee-run';
import { asOpened, byId, date, id, instant, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { balance, invoice, invoiceDetail, invoiceLines, INVOICE_STATUSES } from './invoice';

export const feesRead = { method: 'GET', who: ['student', 'desk'], offline: 'cache', tags: ['fees'] } as const;
export const feesWrite = { method: 'POST', who: ['fees'], offline: 'online', tags: ['fees'] } as const;
export const feesPdf = {
  ...feesRead,
  offline: 'online',
  download: 'application/pdf',
  input: byId,
  reply: nothing,
} as const;

const draft = z.object({ studentId: id, items: invoiceLines, dueDate: date });

export const invoicesApi = {
  list: {
    ...feesRead,
    path: '/invoices',
    summary: 'Invoices. `unpaid` is issued and overdue together; `figure`, `from`, `to` and `age` follow the report',
    input: z.extend(collectionScope, {
      ...paging,
      status: z.optional(z.enum([...INVOICE_STATUSES, 'unpaid'])),
      studentId: z.optional(id),
      runId: z.optional(id),
      figure: z.optional(z.enum(FIGURES)),
      age: z.optional(z.enum(AGES)),
    }),
    reply: pageOf(invoice),
  },
  read: {
    ...feesRead,
    path: '/invoices/:id',
    summary: 'One invoice, with its payments',
    input: byId,
    reply: invoiceDetail,
  },
  balance: {
    ...feesRead,
    path: '/fees/balance',
    summary: 'What a student owes; for an administrator who names nobody, what everyone owes',
    input: z.object({ studentId: z.optional(id) }),
    reply: balance,
  },
  create: {
    ...feesWrite,
    offline: 'queue',
    path: '/invoices',
    summary: 'Draft an invoice',
    status: 201,
    input: draft,
    reply: invoiceDetail,
  },
  update: {
    ...feesWrite,
    method: 'PUT',
    offline: 'queue',
    path: '/invoices/:id',
    summary: 'Edit a draft',
    input: z.extend(draft, { id, ...asOpened(draft.shape) }),
    reply: invoiceDetail,
  },
  issue: {
    ...feesWrite,
    path: '/invoices/:id/issue',
    summary: 'Number a draft and send it',
    input: byId,
    reply: invoiceDetail,
  },
  void: {
    ...feesWrite,
    path: '/invoices/:id/void',
    summary: 'Void a draft or issued invoice',
    input: z.object({ id, reason: z.optional(paragraph(500)) }),
    reply: invoiceDetail,
  },
  extend: {
    ...feesWrite,
    path: '/invoices/:id/extend',
    summary: 'Move the due date later',
    input: z.object({ id, dueDate: date, reason: text(500) }),
    reply: invoiceDetail,
  },
  pdf: { ...feesPdf, path: '/invoices/:id/pdf', summary: 'The invoice as a PDF' },
  receipt: { ...feesPdf, path: '/invoices/:id/receipt', summary: "A paid invoice's receipt" },
} satisfies Api;

const billing = z.object({
  /** Those who are billed by this run now. */
  students: z.number(),
  alreadyBilled: z.number(),
  invoices: z.number(),
  total: z.number(),
  /** For a student without a discount. */
  instalments: z.array(z.object({ dueDate: date, total: z.number() })),
  /** The first few, those with a discount first. */
  sample: z.array(z.object({ name: z.string(), studentNo: z.nullable(z.string()), total: z.number() })),
});
export type Billing = z.output<typeof billing>;

export const feeRunsApi = {
  list: {
    ...feesRead,
    who: ['fees'],
    tags: ['fees', 'people'],
    path: '/fee-runs',
    summary: 'Fee runs, the latest first',
    input: z.object(paging),
    reply: pageOf(
      z.extend(feePlan, {
        id,
        discounts: z.array(z.object({ label: z.string(), amount: z.number(), studentIds: z.array(id) })),
        /** The name of its cohort or department, or "All students". */
        billedTo: z.string(),
        createdAt: instant,
        voidedAt: z.nullable(instant),
        invoices: z.number(),
        /** Those that are neither paid, overdue nor void. */
        voidable: z.number(),
        billed: z.number(),
        outstanding: z.number(),
        newcomers: z.number(),
      }),
    ),
  },
  preview: {
    ...feesWrite,
    tags: [],
    path: '/fee-runs/preview',
    summary: 'Whom a run would bill, and for how much. Changes nothing',
    input: feePlan,
    reply: billing,
  },
  run: {
    ...feesWrite,
    path: '/fee-runs',
    summary: "Bill a cohort, a department or every student. Repeating a run's name for them bills only its newcomers",
    status: 201,
    input: feePlan,
    reply: z.extend(billing, { id }),
  },
  void: {
    ...feesWrite,
    path: '/fee-runs/:id/void',
    summary: "Void a run's issued invoices, and stop it billing newcomers. Paid and overdue ones stay",
    input: z.object({ id, reason: text(500) }),
    reply: z.object({ voided: z.number() }),
  },
} satisfies Api;

export const collectionApi = {
  report: {
    ...feesRead,
    who: ['fees'],
    path: '/reports/fees',
    summary: 'Billed, collected, refunded and outstanding, by month and cohort, and the age of debts',
    download: 'text/csv',
    input: z.extend(collectionScope, {
      format: z.optional(z.enum(['json', 'csv'])),
      /** Which table the CSV holds. */
      by: z._default(z.enum(['month', 'cohort', 'age']), 'month'),
    }),
    reply: collectionReport,
  },
} satisfies Api;
