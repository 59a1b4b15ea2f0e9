import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export type IntentRow = Selectable<Tables['cardIntents']>;

export function findIntent(db: Db, by: 'id' | 'processorRef', value: string): Promise<IntentRow | undefined> {
  return db.selectFrom('cardIntents').selectAll().where(by, '=', value).executeTakeFirst();
}

export function findLiveIntent(db: Db, invoiceId: string): Promise<IntentRow | undefined> {
  return db
    .selectFrom('cardIntents')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('live', '=', 1)
    .executeTakeFirst();
}

export function intentsDue(db: Db, now: string, most: number): Promise<IntentRow[]> {
  return db.selectFrom('cardIntents').selectAll().where('checkAt', '<=', now).orderBy('checkAt').limit(most).execute();
}

export function insertIntent(db: Db, intent: Insertable<Tables['cardIntents']>): Promise<IntentRow> {
  return db.insertInto('cardIntents').values(intent).returningAll().executeTakeFirstOrThrow();
}

/** Changes nothing once the intent has ended. */
export async function updateIntent(db: Db, id: string, change: Updateable<Tables['cardIntents']>): Promise<void> {
  await db.updateTable('cardIntents').set(change).where('id', '=', id).where('checkAt', 'is not', null).execute();
}

/** The card check finds them at its next turn, and cancels them at Stripe. */
export async function retireLiveIntents(db: Db, invoiceIds: readonly string[], now: string): Promise<void> {
  await db
    .updateTable('cardIntents')
    .set({ live: null, checkAt: now })
    .where('invoiceId', 'in', invoiceIds)
    .where('live', '=', 1)
    .execute();
}

/** Unless something has happened to the intent since it was read, which will have set a sooner check. */
export async function postponeCheck(db: Db, { id, checkAt }: IntentRow, until: string): Promise<void> {
  await db
    .updateTable('cardIntents')
    .set({ checkAt: until })
    .where('id', '=', id)
    .where('checkAt', '=', checkAt)
    .execute();
}

/** Only one that Stripe never answered for: nobody has its secret, so nobody can pay it. */
export async function deleteUnansweredIntent(db: Db, id: string): Promise<void> {
  await db.deleteFrom('cardIntents').where('id', '=', id).where('processorRef', 'is', null).execute();
}

/** False for an event that has been seen before. */
export async function recordStripeEvent(db: Db, processorRef: string, receivedAt: string): Promise<boolean> {
  const inserted = await db
    .insertInto('stripeEvents')
    .values({ processorRef, receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('processorRef')
    .execute();
  return inserted.length > 0;
}
