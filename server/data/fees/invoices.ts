import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { AGE_BANDS } from '#models/fees/collection';
import type { Parsed } from '#models/base/contract';
import { addDays } from '#models/base/days';
import type { Page } from '#models/base/fields';
import { statusOn, type Invoice, type InvoiceState } from '#models/fees/invoice';
import type { invoicesApi } from '#models/fees/invoices.api';
import type { AmountLine } from '#models/base/money';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { behindFigure, inCohort } from './collection';
import { matches, paged } from '../query/paging';
import type { Viewer } from '../query/scopes';

type Filters = Parsed<typeof invoicesApi.list>;
type Row = Omit<Invoice, 'items' | 'status' | 'confirming'> & { items: string; state: InvoiceState; pending: number };
type Invoices = SelectQueryBuilder<Tables, 'invoices' | 'users', Row>;

function invoices(db: Db): Invoices {
  return db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'invoices.studentId')
    .select(['invoices.id', 'number', 'title', 'studentId', 'users.name as studentName', 'studentNo'])
    .select(['items', 'total', 'currency', 'dueDate', 'state', 'issuedOn', 'paidAt'])
    .select(
      sql<number>`(select count(*) from payments where "invoiceId" = invoices.id and status = 'pending')`.as('pending'),
    );
}

function toInvoice({ pending, ...row }: Row, today: string): Invoice {
  const confirming = pending > 0 && row.state === 'issued';
  return { ...row, items: JSON.parse(row.items) as AmountLine[], status: statusOn(today, row), confirming };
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
    ? query.orderBy('dueDate').orderBy('total').orderBy('invoices.id')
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
): Promise<Invoice | undefined> {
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

export function findPayer(db: Db, id: string): Promise<{ active: boolean; cohortId: string | null } | undefined> {
  return db
    .selectFrom('users')
    .select(['active', 'cohortId'])
    .where('id', '=', id)
    .where('role', '=', 'student')
    .executeTakeFirst();
}

export async function hasInvoices(db: Db): Promise<boolean> {
  return (await db.selectFrom('invoices').select('id').limit(1).execute()).length > 0;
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
