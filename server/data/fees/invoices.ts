import { sql, type Insertable, type SelectQueryBuilder, type SqlBool, type Updateable } from 'kysely';
import { AGE_BANDS } from '#models/fees/books/collection';
import type { Parsed } from '#models/base/contract';
import { addDays, type DateSpan } from '#models/base/days';
import type { Page } from '#models/base/fields';
import { statusOn, type Invoice, type InvoiceDetail, type InvoiceKind, type InvoiceState } from '#models/fees/invoice';
import type { invoicesApi } from '#models/fees/invoices.api';
import type { FeeLine, Heads } from '#models/fees/heads';
import { earliestFirst } from '#models/fees/settlement';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { behindFigure, inCohort } from './collection';
import { insertMany } from '../query/many-rows';
import { matches, paged } from '../query/paging';
import type { Viewer } from '../query/scopes';

type Filters = Parsed<typeof invoicesApi.list>;
type Row = Omit<Invoice, 'items' | 'status' | 'confirming'> & {
  items: string;
  heads: string;
  state: InvoiceState;
  pending: number;
};
export type StoredInvoice = Invoice & { heads: string };
type Invoices = SelectQueryBuilder<Tables, 'invoices' | 'users', Row>;

function invoices(db: Db): Invoices {
  return db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'invoices.studentId')
    .select(['invoices.id', 'number', 'title', 'studentId', 'users.name as studentName', 'studentNo'])
    .select([
      'kind',
      'items',
      'heads',
      'total',
      'credited',
      'outstanding',
      'currency',
      'dueDate',
      'state',
      'issuedOn',
      'paidAt',
    ])
    .select(
      sql<number>`(select count(*) from "cardIntentInvoices" as links join "cardIntents" as intents on intents.id = links."intentId"
        where links."invoiceId" = invoices.id and intents.status in ('sent', 'processing'))`.as('pending'),
    );
}

function toInvoice({ pending, ...row }: Row, today: string): StoredInvoice {
  const confirming = pending > 0 && row.state === 'issued';
  return { ...row, items: JSON.parse(row.items) as FeeLine[], status: statusOn(today, row), confirming };
}

/** What is to be paid next comes first, and then the latest. */
function ofStudent(query: Invoices, studentId: string): Invoices {
  return query
    .where('studentId', '=', studentId)
    .orderBy(sql`case when state = 'issued' then "dueDate" else 'later' end`)
    .orderBy('invoices.id', 'desc');
}

function withStatus(query: Invoices, status: Filters['status'], today: string): Invoices {
  if (status === 'issued' || status === 'overdue') {
    return query.where('state', '=', 'issued').where('dueDate', status === 'issued' ? '>=' : '<', today);
  }
  return status ? query.where('state', '=', status === 'unpaid' ? 'issued' : status) : query;
}

function filtered({ db, user, reach, today }: Viewer, filters: Filters): Invoices {
  const { q, status, runId, cohortId, figure, from, to, age } = filters;
  let query = withStatus(invoices(db), status, today).where(matches(q, 'users.search', 'invoices.search'));
  if (reach !== 'campus') query = query.where('issuedOn', 'is not', null);
  if (runId) query = query.where('runId', '=', runId);
  if (cohortId) query = query.where(inCohort(cohortId));
  if (figure ?? from ?? to) query = query.where(behindFigure(figure ?? 'billed', filters));
  if (age) {
    const { least, most } = AGE_BANDS[age];
    query = query.where('state', '=', 'issued');
    if (least !== undefined) query = query.where('dueDate', '<=', addDays(today, -least));
    if (most !== undefined) query = query.where('dueDate', '>=', addDays(today, -most));
  }
  const studentId = reach === 'campus' ? filters.studentId : user.id;
  if (studentId) return ofStudent(query, studentId);
  // The oldest debts first, in the order of their index, so that a page needs no sort.
  const isUnpaid = status === 'unpaid' || status === 'issued' || status === 'overdue';
  return isUnpaid
    ? query.orderBy('dueDate').orderBy('outstanding').orderBy('invoices.id')
    : query.orderBy('invoices.id', 'desc');
}

const selectOwn = prepared((db, { studentId, limit }: { studentId: string; limit: number }) =>
  ofStudent(invoices(db), studentId).where('issuedOn', 'is not', null).limit(limit),
);

async function rowsFor(viewer: Viewer, filters: Filters): Promise<Page<Row>> {
  const { limit, offset, ...narrowing } = filters;
  if (viewer.user.role === 'student' && offset === 0 && !Object.values(narrowing).some(Boolean)) {
    const items = await selectOwn(viewer.db, { studentId: viewer.user.id, limit });
    if (items.length < limit) return { items, total: items.length };
  }
  return paged(filtered(viewer, filters), filters);
}

export async function listInvoices(viewer: Viewer, filters: Filters): Promise<Page<Invoice>> {
  const { items, total } = await rowsFor(viewer, filters);
  return { items: items.map((row) => toInvoice(row, viewer.today)), total };
}

const selectInvoice = prepared((db, { id }: { id: string }) => invoices(db).where('invoices.id', '=', id));

/** Without a user, the server is acting by itself and reaches every invoice. */
export async function findInvoice(
  { db, user, reach, today }: Omit<Viewer, 'user'> & { user: Viewer['user'] | null },
  id: string,
): Promise<StoredInvoice | undefined> {
  const [row] = await selectInvoice(db, { id });
  const isHidden = user && reach !== 'campus' && (row?.studentId !== user.id || !row.issuedOn);
  return row && !isHidden ? toInvoice(row, today) : undefined;
}

export function invoiceSearch(title: string, number: string | null = null): string {
  return fold(`${title} ${number ?? ''}`);
}

export async function insertInvoice(db: Db, invoice: Insertable<Tables['invoices']>): Promise<string> {
  return (await db.insertInto('invoices').values(invoice).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateInvoice(db: Db, id: string, change: Updateable<Tables['invoices']>): Promise<void> {
  await db.updateTable('invoices').set(change).where('id', '=', id).execute();
}

export interface NewInvoice {
  kind: InvoiceKind;
  studentId: string;
  cohortId: string | null;
  title: string;
  items: FeeLine[];
  heads: Heads;
  total: number;
  dueDate: string;
  runId?: string;
  instalment?: number;
  lateForId?: string;
  graceEnd?: string;
}

/** A total of zero is paid on issue. */
export async function insertIssued(
  db: Db,
  invoices: readonly (NewInvoice & { number: string })[],
  { currency, today, now }: { currency: string; today: string; now: string },
): Promise<void> {
  await insertMany(
    db,
    'invoices',
    {
      ...{ kind: 'text', studentId: 'integer', cohortId: 'integer', title: 'text', items: 'text', heads: 'text' },
      ...{ total: 'integer', outstanding: 'integer', dueDate: 'text', runId: 'integer', instalment: 'integer' },
      ...{ lateForId: 'integer', graceEnd: 'text', number: 'text', search: 'text', currency: 'text' },
      ...{ issuedOn: 'text', createdAt: 'text', state: 'text', paidAt: 'text' },
    },
    invoices.map((invoice) => ({
      ...invoice,
      items: JSON.stringify(invoice.items),
      heads: JSON.stringify(invoice.heads),
      search: invoiceSearch(invoice.title, invoice.number),
      outstanding: invoice.total,
      currency,
      issuedOn: today,
      createdAt: now,
      state: invoice.total === 0 ? 'paid' : 'issued',
      paidAt: invoice.total === 0 ? now : null,
    })),
  );
}

const selectUnpaid = prepared((db, { studentId }: { studentId: string }) =>
  invoices(db).where('studentId', '=', studentId).where('state', '=', 'issued'),
);

/** The earliest due first. */
export async function unpaidInvoices(db: Db, studentId: string, today: string): Promise<Invoice[]> {
  return (await selectUnpaid(db, { studentId })).map((row) => toInvoice(row, today)).sort(earliestFirst);
}

const selectSiblings = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('invoices as own')
    .innerJoin('invoices', (join) =>
      join.onRef('invoices.runId', '=', 'own.runId').onRef('invoices.studentId', '=', 'own.studentId'),
    )
    .select(['invoices.id', 'invoices.total', 'invoices.dueDate', 'invoices.state'])
    .where('own.id', '=', id)
    .orderBy('invoices.instalment'),
);

export async function scheduleOf(db: Db, id: string, today: string): Promise<InvoiceDetail['schedule']> {
  const siblings = await selectSiblings(db, { id });
  return siblings.length > 1 ? siblings.map((row) => ({ ...row, status: statusOn(today, row) })) : [];
}

/** Unpaid invoices that fell due, or were issued if that was later, between these days, and have had no late fee. */
export function invoicesWithoutLateFee(
  db: Db,
  { from, to }: DateSpan,
): Promise<(Row & { cohortId: string | null; startsOn: string })[]> {
  const startsOn = sql<string>`case when "issuedOn" > "dueDate" then "issuedOn" else "dueDate" end`;
  return invoices(db)
    .select(['users.cohortId', startsOn.as('startsOn')])
    .where('state', '=', 'issued')
    .where('dueDate', '<=', to)
    .where('kind', '=', 'fee')
    .where((eb) => eb.between(startsOn, from, to))
    .where(sql<SqlBool>`not exists (select 1 from invoices as fee where fee."lateForId" = invoices.id)`)
    .orderBy('invoices.id')
    .execute();
}

export async function hasFeeAmounts(db: Db): Promise<boolean> {
  // Money can be received before anything is billed.
  for (const table of ['invoices', 'payments', 'standingItems'] as const)
    if (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) return true;
  return false;
}

/** Marks the unpaid invoices that are due a reminder, and gives them. One issued today has just been announced. */
export function claimReminders(
  db: Db,
  today: string,
  reminder: 'before' | 'after',
  latestDueDate: string,
): Promise<{ studentId: string; dueDate: string }[]> {
  const due = db
    .updateTable('invoices')
    .set({ reminded: reminder })
    .where('state', '=', 'issued')
    .where('dueDate', '<=', latestDueDate)
    .where('issuedOn', '<', today)
    .where('reminded', 'is distinct from', reminder)
    .returning(['studentId', 'dueDate']);
  return (reminder === 'before' ? due.where('dueDate', '>=', today) : due).execute();
}
