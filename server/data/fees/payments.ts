import { sql, type Insertable, type SelectQueryBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import type { ListedPayment, Payment } from '#models/fees/payment';
import type { paymentsApi } from '#models/fees/payments.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

type NewPayment = Omit<Insertable<Tables['payments']>, 'surplus' | 'refunded' | 'reversed' | 'stillOwed'>;

/** As `owedBackOf`. The union lets each half use its index. */
const OWED_BACK = sql<SqlBool>`(amount > refunded + reversed and payments.id in
  (select id from payments where surplus = ${true} union select id from payments where "stillOwed" > 0))`;

function listed(db: Db): SelectQueryBuilder<Tables, 'payments' | 'invoices' | 'users', ListedPayment> {
  return db
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .innerJoin('users', 'users.id', 'studentId')
    .selectAll('payments')
    .select(['number as invoiceNumber', 'title', 'studentId', 'users.name as studentName', 'studentNo'])
    .select(sql<string | null>`(select name from users as cashier where cashier.id = "recordedBy")`.as('cashierName'));
}

export function listPayments(viewer: Viewer, filters: Parsed<typeof paymentsApi.list>): Promise<Page<ListedPayment>> {
  const { q, day, method, only } = filters;
  let query = listed(viewer.db)
    .where(ownedBy(viewer, 'studentId'))
    .where('receiptNumber', 'is not', null)
    .where(matches(q, 'users.search', 'invoices.search', 'payments.search'))
    .orderBy('receivedAt', 'desc')
    .orderBy('payments.id', 'desc');
  if (day) query = query.where('receivedOn', '=', day);
  if (method) query = query.where('method', '=', method);
  if (only === 'disputed') query = query.where('dispute', 'in', ['open', 'won', 'lost']);
  if (only === 'to-refund') query = query.where(OWED_BACK);
  return paged(query, filters);
}

export function findListedPayment(viewer: Viewer, id: string): Promise<ListedPayment | undefined> {
  return listed(viewer.db).where('payments.id', '=', id).where(ownedBy(viewer, 'studentId')).executeTakeFirst();
}

export function findPayment(db: Db, by: 'id' | 'processorRef', value: string): Promise<Payment | undefined> {
  return db.selectFrom('payments').selectAll().where(by, '=', value).executeTakeFirst();
}

const selectPayments = prepared((db, { invoiceId }: { invoiceId: string }) =>
  db.selectFrom('payments').selectAll().where('invoiceId', '=', invoiceId).orderBy('id'),
);

export function paymentsOf(db: Db, invoiceId: string): Promise<Payment[]> {
  return selectPayments(db, { invoiceId });
}

export function insertPayment(db: Db, payment: NewPayment): Promise<Payment> {
  const untouched = { surplus: false, refunded: 0, reversed: 0, stillOwed: 0 };
  return db
    .insertInto('payments')
    .values({ ...payment, ...untouched })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updatePayment(db: Db, id: string, change: Updateable<Tables['payments']>): Promise<void> {
  await db.updateTable('payments').set(change).where('id', '=', id).execute();
}

export async function hasCardPayments(db: Db): Promise<boolean> {
  return (await db.selectFrom('payments').select('id').where('processorRef', '>', '').limit(1).execute()).length > 0;
}
