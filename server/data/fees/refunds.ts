import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { ListedRefund } from '#models/fees/payment';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

export type RefundRow = Selectable<Tables['refunds']>;
export type NewRefund = Insertable<Tables['refunds']>;

export function listRefunds(
  viewer: Viewer,
  { studentId, ...paging }: Paging & { studentId?: string },
): Promise<Page<ListedRefund>> {
  const refunds = viewer.db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('users', 'users.id', 'studentId')
    .selectAll('refunds')
    .select(['receiptNumber', 'mode', 'studentId', 'users.name as studentName'])
    .where(ownedBy(viewer, 'studentId'))
    .where(matches(paging.q, 'users.search', 'payments.search'))
    .orderBy('refunds.id', 'desc');
  return paged(studentId ? refunds.where('studentId', '=', studentId) : refunds, paging);
}

export function refundsOf(db: Db, paymentId: string): Promise<RefundRow[]> {
  return db.selectFrom('refunds').selectAll().where('paymentId', '=', paymentId).orderBy('id').execute();
}

export function findRefund(db: Db, id: string): Promise<RefundRow | undefined> {
  return db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertRefund(db: Db, refund: NewRefund): Promise<RefundRow> {
  return db.insertInto('refunds').values(refund).returningAll().executeTakeFirstOrThrow();
}

export async function updateRefund(db: Db, id: string, change: Updateable<Tables['refunds']>): Promise<void> {
  await db.updateTable('refunds').set(change).where('id', '=', id).execute();
}

/** The intents of the payments whose refunds Stripe has yet to finish. */
export async function intentsBeingRefunded(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select('payments.processorRef')
    .distinct()
    .where('refunds.status', '=', 'pending')
    .execute();
  return rows.flatMap(({ processorRef }) => processorRef ?? []);
}
