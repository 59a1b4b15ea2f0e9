import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { CONFIRMING, LIVE } from '#models/fees/card-intent';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

type Stored = Selectable<Tables['cardIntents']> & { invoices: string | null };
export type IntentRow = Selectable<Tables['cardIntents']> & { invoiceIds: string[] };

function intents(db: Db): SelectQueryBuilder<Tables, 'cardIntents', Stored> {
  const invoices = sql<string | null>`(select string_agg(cast("invoiceId" as text), ',') from "cardIntentInvoices"
    where "intentId" = "cardIntents".id)`;
  return db.selectFrom('cardIntents').selectAll().select(invoices.as('invoices'));
}

async function read(query: SelectQueryBuilder<Tables, 'cardIntents', Stored>): Promise<IntentRow[]> {
  const rows = await query.execute();
  return rows.map(({ invoices, ...row }) => ({
    ...row,
    invoiceIds: invoices?.split(',').sort((a, b) => +a - +b) ?? [],
  }));
}

export async function findIntent(db: Db, by: 'id' | 'processorRef', value: string): Promise<IntentRow | undefined> {
  return (await read(intents(db).where(by, '=', value)))[0];
}

export function liveIntentsOf(db: Db, studentId: string): Promise<IntentRow[]> {
  return read(intents(db).where('studentId', '=', studentId).where('status', 'in', LIVE));
}

/** The latest first. */
export function intentsUsedSince(db: Db, studentId: string, since: string): Promise<IntentRow[]> {
  return read(intents(db).where('studentId', '=', studentId).where('usedAt', '>=', since).orderBy('id', 'desc'));
}

const selectConfirming = prepared((db, { studentId }: { studentId: string }) =>
  db.selectFrom('cardIntents').select('id').where('studentId', '=', studentId).where('status', 'in', CONFIRMING),
);

export async function isConfirming(db: Db, studentId: string): Promise<boolean> {
  return (await selectConfirming(db, { studentId })).length > 0;
}

export function intentsDue(db: Db, now: string, most: number): Promise<IntentRow[]> {
  return read(intents(db).where('checkAt', '<=', now).orderBy('checkAt').limit(most));
}

export async function insertIntent(
  db: Db,
  intent: Insertable<Tables['cardIntents']>,
  invoiceIds: string[],
): Promise<IntentRow> {
  const row = await db.insertInto('cardIntents').values(intent).returningAll().executeTakeFirstOrThrow();
  const links = invoiceIds.map((invoiceId) => ({ invoiceId, intentId: row.id }));
  if (links.length > 0) await db.insertInto('cardIntentInvoices').values(links).execute();
  return { ...row, invoiceIds };
}

export async function updateIntent(db: Db, id: string, change: Updateable<Tables['cardIntents']>): Promise<void> {
  await db.updateTable('cardIntents').set(change).where('id', '=', id).execute();
}

const withdraw = prepared((db, { invoiceIds, now }: { invoiceIds: readonly string[]; now: string }) =>
  db
    .updateTable('cardIntents')
    .set({ status: 'withdrawn', checkAt: now })
    .where('id', 'in', db.selectFrom('cardIntentInvoices').select('intentId').where('invoiceId', 'in', invoiceIds))
    .where('status', 'in', LIVE)
    .returning('id'),
);

/** The card check finds them at its next turn, and cancels them at Stripe. Says whether there were any. */
export async function withdrawIntents(db: Db, invoiceIds: readonly string[], now: string): Promise<boolean> {
  return invoiceIds.length > 0 && (await withdraw(db, { invoiceIds, now })).length > 0;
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
