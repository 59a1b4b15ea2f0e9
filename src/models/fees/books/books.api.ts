import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { date, id, pageOf, paging } from '../../base/fields';
import { exportable } from '../../sheets/export';
import { officeList } from '../../sheets/office-list';
import { collectionScope } from './collection';
import { entry } from '../entry';
import { feesRead } from '../invoices.api';

const read = { ...feesRead, who: ['fees'] } as const;
/** Days of recording, both included. */
const period = { from: date, to: date, ...exportable };
const named = z.object({ name: z.string(), amount: z.number() });
const student = { studentId: id, studentName: z.string(), studentNo: z.nullable(z.string()) };

const dayBookLine = z.extend(entry, {
  ...student,
  cashierName: z.nullable(z.string()),
  receivedOn: z.nullable(date),
  /** Money in, or with a minus out. */
  cash: z.number(),
  /** By the id of each fee head. What is left of `cash` went to, or came from, the student's credit. */
  heads: z.record(z.string(), z.number()),
});
export type DayBookLine = z.output<typeof dayBookLine>;

const defaulter = z.object({
  ...student,
  email: z.string(),
  cohortName: z.nullable(z.string()),
  overdue: z.number(),
  invoices: z.number(),
  since: date,
});
export type Defaulter = z.output<typeof defaulter>;

export const booksApi = {
  dayBook: {
    ...read,
    path: '/fees/day-book',
    summary: 'Every receipt, refund and reversal of a period, by fee head',
    download: 'text/csv',
    input: z.object({ ...paging, ...period, cohortId: collectionScope.shape.cohortId }),
    reply: z.extend(pageOf(dayBookLine), { net: z.number(), byMethod: z.array(named), byHead: z.array(named) }),
  },
  defaulters: officeList(
    {
      ...read,
      path: '/fees/defaulters',
      summary: 'The students with overdue fees, after their credit, the largest debt first',
      input: z.object({ ...paging, cohortId: collectionScope.shape.cohortId }),
      reply: pageOf(defaulter),
    },
    'Defaulters',
    {
      studentName: 'Student',
      studentNo: 'Number',
      email: 'E-mail',
      cohortName: 'Cohort',
      since: { heading: 'Overdue since', kind: 'date' },
      invoices: 'Invoices',
      overdue: { heading: 'Overdue', kind: 'money' },
    },
  ),
  journal: {
    ...read,
    path: '/fees/journal',
    summary:
      'A period’s debits and credits by account. An export has a balanced voucher for each day and kind of entry',
    download: 'text/csv',
    input: z.object(period),
    reply: z.object({
      accounts: z.array(
        z.object({ account: z.string(), code: z.nullable(z.string()), debit: z.number(), credit: z.number() }),
      ),
      debit: z.number(),
      credit: z.number(),
    }),
  },
} satisfies Api;
