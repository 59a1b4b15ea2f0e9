import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, id, month, nothing, pageOf, paging, paragraph } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { givenPay, payslip, payTotals } from './payslip';
import { officeList } from '../sheets/office-list';

const { earningLines, deductionLines } = givenPay.shape;
const byMonth = z.object({ month });
const count = z.object({ count: z.number() });

const runSummary = z.extend(payTotals, {
  count: z.number(),
  drafts: z.object({ count: z.number(), net: z.number() }),
  /** The latest earlier month that has payslips. */
  previous: z.nullable(z.object({ month, net: z.number() })),
  /** People paid in that month and not in this one. */
  missing: z.array(z.object({ userId: id, userName: z.string(), active: z.boolean() })),
});
export type RunSummary = z.output<typeof runSummary>;

// Pay is never saved on the device, so no route here is cached or queued.
const read = { method: 'GET', who: ['staff'], offline: 'online', tags: ['payroll'] } as const;
const write = { method: 'POST', who: ['hr'], offline: 'online', tags: ['payroll'] } as const;

export const payslipsApi = {
  list: {
    ...read,
    path: '/payslips',
    summary: "The caller's released payslips, the latest first; for an administrator all payslips, unless `mine`",
    who: ['staff', 'hr'],
    input: z.object({ ...paging, month: z.optional(month), userId: z.optional(id), mine: z.optional(z.boolean()) }),
    reply: pageOf(payslip),
  },
  read: {
    ...read,
    path: '/payslips/:id',
    summary: 'One payslip, with the totals of its calendar year up to its month',
    who: ['staff', 'hr'],
    input: byId,
    reply: z.extend(payslip, { yearToDate: payTotals }),
  },
  pdf: {
    ...read,
    path: '/payslips/:id/pdf',
    summary: 'A payslip as a PDF',
    who: ['staff', 'hr'],
    download: 'application/pdf',
    input: byId,
    reply: nothing,
  },
  create: {
    ...write,
    path: '/payslips',
    summary: 'Make a payslip, which stays hidden until its month is released',
    status: 201,
    input: z.extend(givenPay, { userId: id, month }),
    reply: payslip,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/payslips/:id',
    summary: "Replace a payslip's amounts. After release this is a revision, and needs a reason",
    input: z.extend(givenPay, {
      id,
      reason: z._default(paragraph(500), ''),
      ...asOpened({ earningLines, deductionLines }),
    }),
    reply: payslip,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/payslips/:id',
    summary: 'Delete an unreleased payslip',
    input: byId,
    reply: nothing,
  },
  release: {
    ...write,
    path: '/payslips/release',
    summary: "Release a month's payslips. With `reviewed`, it is refused if their count or net total has changed",
    input: z.object({ month, reviewed: z.optional(runSummary.shape.drafts) }),
    reply: count,
  },
} satisfies Api;

export const payrollApi = {
  summary: {
    ...read,
    who: ['hr'],
    path: '/payroll/:month',
    summary: "A month's totals",
    input: byMonth,
    reply: runSummary,
  },
  review: officeList(
    {
      ...read,
      who: ['hr'],
      path: '/payroll/:month/payslips',
      summary: "A month's payslips by name, each beside the net pay of the run before",
      input: z.object({
        ...paging,
        month,
        departmentId: z.optional(id),
        show: z.optional(z.enum(['changed', 'draft', 'released'])),
      }),
      reply: pageOf(z.extend(payslip, { previousNet: z.nullable(z.number()) })),
    },
    'Payslips',
    {
      userName: 'Name',
      email: 'E-mail',
      departmentName: 'Department',
      gross: { heading: 'Gross', kind: 'money' },
      deductions: { heading: 'Deductions', kind: 'money' },
      net: { heading: 'Net', kind: 'money' },
    },
  ),
  copy: {
    ...write,
    path: '/payroll/:month/copy',
    summary:
      'Copy a run, by default the one before, without its one-off lines, for active staff who have no payslip yet',
    input: z.object({ month, from: z.optional(month) }),
    /** `leftOut` names those who would have no pay, or less than their deductions, without those lines. */
    reply: z.extend(count, { leftOut: z.array(z.string()) }),
  },
  discard: {
    ...write,
    method: 'DELETE',
    path: '/payroll/:month/drafts',
    summary: "Delete a month's unreleased payslips",
    input: byMonth,
    reply: count,
  },
  import: {
    ...write,
    path: '/payroll/:month/import',
    summary: "Make or change a month's unreleased payslips from a sheet",
    upload: true,
    input: z.object({ month, ...applying }),
    reply: importReport,
  },
  export: {
    ...read,
    who: ['hr'],
    path: '/payroll/:month/export',
    summary: "A month's payslips as CSV",
    download: 'text/csv',
    input: byMonth,
    reply: nothing,
  },
  template: {
    ...read,
    who: ['hr'],
    path: '/payroll/:month/template',
    summary: 'A sheet to fill in: all active staff, with their pay of this month or of the run before',
    download: 'text/csv',
    input: byMonth,
    reply: nothing,
  },
} satisfies Api;
