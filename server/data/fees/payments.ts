import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { fold } from '#models/base/search';
import { DISPUTE_STATES, type ListedPayment, type Payment, type Receipt } from '#models/fees/payment';
import type { paymentsApi } from '#models/fees/payments.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { insertMany } from '../query/many-rows';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

export type PaymentRow = Selectable<Tables['payments']>;
type Untouched = 'refunded' | 'reversed' | 'unspent' | 'held';

const UNTOUCHED = { refunded: 0, reversed: 0, unspent: 0, held: 0 };

function listed(db: Db): SelectQueryBuilder<Tables, 'payments' | 'users', ListedPayment> {
  return db
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'studentId')
    .selectAll('payments')
    .select(['users.name as studentName', 'studentNo'])
    .select(sql<string | null>`(select name from users as cashier where cashier.id = "recordedBy")`.as('cashierName'));
}

export function listPayments(
  viewer: Viewer,
  filters: Parsed<typeof paymentsApi.list> & { cashierId?: string },
): Promise<Page<ListedPayment>> {
  const { q, day, method, only, studentId, cashierId } = filters;
  let query = listed(viewer.db)
    .where(ownedBy(viewer, 'studentId'))
    .where('recordedOn', 'is not', null)
    .where(matches(q, 'users.search', 'payments.search'))
    .orderBy('receivedAt', 'desc')
    .orderBy('payments.id', 'desc');
  if (studentId) query = query.where('studentId', '=', studentId);
  if (cashierId) query = query.where('recordedBy', '=', cashierId);
  if (day) query = query.where('recordedOn', '=', day);
  if (method) query = query.where('method', '=', method);
  if (only === 'disputed') query = query.where('dispute', 'in', DISPUTE_STATES);
  if (only === 'to-refund') query = query.where('held', '>', 0);
  return paged(query, filters);
}

const selectListed = prepared((db, { id }: { id: string }) => listed(db).where('payments.id', '=', id));

export async function findListedPayment({ db, user, reach }: Viewer, id: string): Promise<ListedPayment | undefined> {
  const [payment] = await selectListed(db, { id });
  return reach === 'campus' || payment?.studentId === user.id ? payment : undefined;
}

const selectSettled = prepared((db, { paymentId }: { paymentId: string }) =>
  db
    .selectFrom('settlements')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .select(['invoiceId', 'number', 'title', 'amount'])
    .where('paymentId', '=', paymentId)
    .where('amount', '>', 0)
    .orderBy('dueDate')
    .orderBy('invoiceId'),
);

export function settledByPayment(db: Db, paymentId: string): Promise<Receipt['settles']> {
  return selectSettled(db, { paymentId });
}

/** Every invoice that it has ever paid. */
export async function invoicesEverSettledBy(db: Db, paymentId: string): Promise<string[]> {
  const rows = await db.selectFrom('settlements').select('invoiceId').where('paymentId', '=', paymentId).execute();
  return rows.map(({ invoiceId }) => invoiceId);
}

export function findPayment(db: Db, by: 'id' | 'processorRef', value: string): Promise<PaymentRow | undefined> {
  return db.selectFrom('payments').selectAll().where(by, '=', value).executeTakeFirst();
}

const selectPayments = prepared((db, { invoiceId }: { invoiceId: string }) => {
  const cards = db
    .selectFrom('cardIntentInvoices as links')
    .innerJoin('cardIntents', 'cardIntents.id', 'links.intentId')
    .innerJoin('payments', 'payments.processorRef', 'cardIntents.processorRef')
    .select('payments.id')
    .where('links.invoiceId', '=', invoiceId);
  const wanted = cards
    .union(db.selectFrom('payments').select('id').where('invoiceId', '=', invoiceId))
    .union(db.selectFrom('settlements').select('paymentId as id').where('invoiceId', '=', invoiceId));
  return db.selectFrom('payments').selectAll().where('id', 'in', wanted).orderBy('id');
});

/** Those that were meant for it, failed ones too, and those that have paid it. */
export function paymentsOf(db: Db, invoiceId: string): Promise<Payment[]> {
  return selectPayments(db, { invoiceId });
}

export function insertPayment(db: Db, payment: Omit<Insertable<Tables['payments']>, Untouched>): Promise<PaymentRow> {
  return db
    .insertInto('payments')
    .values({ ...payment, ...UNTOUCHED })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export type Received = Pick<Payment, 'studentId' | 'invoiceId' | 'method' | 'amount' | 'reference' | 'receivedOn'>;

/** Gives their ids, in order. */
export async function insertReceived(
  db: Db,
  payments: (Received & { receiptNumber: string | null })[],
  { now, today, recordedBy }: { now: string; today: string; recordedBy: string | null },
): Promise<string[]> {
  const when = { status: 'succeeded', receivedAt: now, createdAt: now, recordedOn: today, recordedBy };
  const rows = await insertMany(
    db,
    'payments',
    {
      ...{ studentId: 'integer', invoiceId: 'integer', method: 'text', amount: 'integer', reference: 'text' },
      ...{ receivedOn: 'text', receiptNumber: 'text', search: 'text', status: 'text', receivedAt: 'text' },
      ...{ createdAt: 'text', recordedOn: 'text', recordedBy: 'integer' },
      ...{ refunded: 'integer', reversed: 'integer', unspent: 'integer', held: 'integer' },
    },
    payments.map((each) => ({ ...each, ...when, ...UNTOUCHED, search: fold(each.receiptNumber, each.reference) })),
    sql`returning id`,
  );
  return rows.map(({ id }) => id).sort((a, b) => +a - +b);
}

export async function updatePayment(db: Db, id: string, change: Updateable<Tables['payments']>): Promise<void> {
  await db.updateTable('payments').set(change).where('id', '=', id).execute();
}

export async function hasCardPayments(db: Db): Promise<boolean> {
  return (await db.selectFrom('payments').select('id').where('processorRef', '>', '').limit(1).execute()).length > 0;
}

export function paymentsOfUnknownMode(db: Db, most: number): Promise<PaymentRow[]> {
  return db.selectFrom('payments').selectAll().where('mode', '=', 'unknown').orderBy('id').limit(most).execute();
}

/** Those that have not been reversed for going live. */
export function standingTestPayments(db: Db): Promise<PaymentRow[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('mode', '=', 'test')
    .where('reversal', 'is distinct from', 'test')
    .orderBy('id')
    .execute();
}

export async function countInvoicesSettledBy(db: Db, paymentIds: string[]): Promise<number> {
  const { count } = await db
    .selectFrom('settlements')
    .select(sql<number>`count(distinct "invoiceId")`.as('count'))
    .where('paymentId', 'in', paymentIds)
    .where('amount', '>', 0)
    .executeTakeFirstOrThrow();
  return count;
}
