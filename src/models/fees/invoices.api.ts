import * as z from 'zod/mini';
import { AGES, collectionReport, collectionScope, INVOICE_FIGURES } from './books/collection';
import { officeList } from '../sheets/office-list';
import type { Api } from '../base/contract';
import { positiveAmount } from '../base/money';
import { TABLE_FORMATS } from '../sheets/export';
import { creditNote } from './entry';
import { feePlan } from './fee-run';
import { asOpened, byId, date, id, instant, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { balance, invoice, invoiceDetail, invoiceLines, INVOICE_LABELS, INVOICE_STATUSES } from './invoice';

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
  list: officeList(
    {
      ...feesRead,
      path: '/invoices',
      summary:
        'Invoices. `unpaid` is issued and overdue together; `figure`, `from`, `to` and `age` follow the report. The desk must name a student',
      input: z.extend(collectionScope, {
        ...paging,
        status: z.optional(z.enum([...INVOICE_STATUSES, 'unpaid'])),
        studentId: z.optional(id),
        runId: z.optional(id),
        figure: z.optional(z.enum(INVOICE_FIGURES)),
        age: z.optional(z.enum(AGES)),
      }),
      reply: pageOf(invoice),
    },
    'Invoices',
    {
      studentName: 'Student',
      studentNo: 'Student number',
      title: 'For',
      number: 'Number',
      issuedOn: { heading: 'Issued', kind: 'date' },
      dueDate: { heading: 'Due', kind: 'date' },
      total: { heading: 'Total', kind: 'money' },
      credited: { heading: 'Credit notes', kind: 'money' },
      outstanding: { heading: 'To pay', kind: 'money' },
      status: { heading: 'Status', labels: INVOICE_LABELS },
    },
  ),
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
    summary: 'What a student owes; for a bursar who names nobody, what everyone owes',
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

export const creditNotesApi = {
  create: {
    ...feesWrite,
    path: '/invoices/:id/credit-notes',
    summary: 'Lower an issued invoice. On a paid one, this gives the student credit',
    status: 201,
    /** Without a head, it comes off all of them in proportion. */
    input: z.object({ id, amount: positiveAmount, reason: text(500), headId: z.nullish(id) }),
    reply: creditNote,
  },
  cancel: {
    ...feesWrite,
    path: '/credit-notes/:id/cancel',
    summary: 'Cancel a credit note that was made by mistake',
    input: z.object({ id, reason: text(500) }),
    reply: creditNote,
  },
  pdf: { ...feesPdf, path: '/credit-notes/:id/pdf', summary: 'A credit note as a PDF' },
} satisfies Api;

const billing = z.object({
  /** Those who are billed by this run now. */
  students: z.number(),
  /** By a run of this name in this term, in whatever cohort. */
  alreadyBilled: z.number(),
  termName: z.nullable(z.string()),
  /** What standing charges add, and concessions take off. */
  standingCharges: z.number(),
  concessions: z.number(),
  invoices: z.number(),
  total: z.number(),
  /** For a student without a discount. */
  instalments: z.array(z.object({ dueDate: date, total: z.number() })),
  /** The first few, those with lines of their own first. */
  sample: z.array(z.object({ id, name: z.string(), studentNo: z.nullable(z.string()), total: z.number() })),
});
export type Billing = z.output<typeof billing>;

export const feeRunsApi = {
  list: officeList(
    {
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
          termName: z.nullable(z.string()),
          createdAt: instant,
          voidedAt: z.nullable(instant),
          invoices: z.number(),
          /** What voiding the run would void, and would credit because it is paid or overdue. */
          voidable: z.number(),
          creditable: z.number(),
          /** As in the collection report: before credit notes, and without void invoices. */
          billed: z.number(),
          outstanding: z.number(),
          newcomers: z.number(),
        }),
      ),
    },
    'Fee runs',
    {
      name: 'Name',
      billedTo: 'Billed to',
      termName: 'Term',
      createdAt: { heading: 'Date', kind: 'instant' },
      invoices: 'Invoices',
      billed: { heading: 'Billed', kind: 'money' },
      outstanding: { heading: 'Outstanding', kind: 'money' },
    },
  ),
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
    summary: "Void a run's issued invoices, credit its paid and overdue ones in full, and stop it billing newcomers",
    input: z.object({ id, reason: text(500) }),
    reply: z.object({ voided: z.number(), credited: z.number() }),
  },
} satisfies Api;

export const collectionApi = {
  report: {
    ...feesRead,
    who: ['fees'],
    path: '/reports/fees',
    summary:
      'Billed, credited, collected, refunded, reversed and outstanding, by month and cohort, and the age of debts',
    download: 'text/csv',
    input: z.extend(collectionScope, {
      format: z.optional(z.enum(['json', ...TABLE_FORMATS])),
      /** Which table an export holds. */
      by: z._default(z.enum(['month', 'cohort', 'age']), 'month'),
    }),
    reply: collectionReport,
  },
} satisfies Api;
