import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { byId, date, id, nothing, pageOf, paging } from '../../base/fields';
import { applying, importReport } from '../../imports/import-report';
import { BANK_LINE_STATUSES } from './bank';
import { feesRead, feesWrite } from '../invoices.api';
import { officeList } from '../../sheets/office-list';

const statementReport = z.extend(importReport, {
  /** The sum of the booked credits that are not reversals. */
  total: z.number(),
  /** Counts of lines: posted to a student, left for a person, and on the books already. */
  matched: z.number(),
  waiting: z.number(),
  known: z.number(),
});
export type StatementReport = z.output<typeof statementReport>;

const suggestion = z.object({
  id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  toPay: z.number(),
  /** A payment of the same amount that the desk entered around that day. */
  deskPayment: z.nullable(z.object({ id, receivedOn: date })),
});

const bankLine = z.object({
  id,
  date,
  amount: z.number(),
  payer: z.string(),
  text: z.string(),
  status: z.enum(BANK_LINE_STATUSES),
  /** Why it waits. */
  why: z.nullable(z.string()),
  suggestions: z.array(suggestion),
  studentId: z.nullable(id),
  studentName: z.nullable(z.string()),
  receiptNumber: z.nullable(z.string()),
});
export type BankLine = z.output<typeof bankLine>;

export const bankApi = {
  import: {
    ...feesWrite,
    path: '/bank-statements',
    summary: 'Preview or apply a bank statement in camt.053, OFX, CSV or XLSX',
    upload: true,
    input: z.object(applying),
    reply: statementReport,
  },
  lines: officeList(
    {
      ...feesRead,
      who: ['fees'],
      path: '/bank-lines',
      summary: 'The credits of imported statements. Those that wait come with suggestions',
      input: z.object({ ...paging, status: z._default(z.enum(BANK_LINE_STATUSES), 'waiting') }),
      reply: pageOf(bankLine),
    },
    'Bank lines',
    {
      payer: 'Line',
      text: 'Reference',
      date: { heading: 'Date', kind: 'date' },
      studentName: 'Student',
      receiptNumber: 'Receipt',
      amount: { heading: 'Amount', kind: 'money' },
    },
  ),
  post: {
    ...feesWrite,
    path: '/bank-lines/:id/post',
    summary: 'Receive a waiting line into a student’s account, or with `paymentId` say that the desk had entered it',
    input: z.object({ id, studentId: id, paymentId: z.optional(id) }),
    reply: nothing,
  },
  ignore: {
    ...feesWrite,
    path: '/bank-lines/:id/ignore',
    summary: 'Say that a waiting line is no fee',
    input: byId,
    reply: nothing,
  },
  reopen: {
    ...feesWrite,
    path: '/bank-lines/:id/reopen',
    summary: 'Put a line that was ignored, or taken for a desk payment, back in the queue',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
