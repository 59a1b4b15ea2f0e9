import { sql, type Expression, type SqlBool } from 'kysely';
import { NO_COHORT, type CollectionFigure, type CollectionScope, type Figures } from '#models/fees/collection';
import type { Db } from '../../storage/database';
import { EVERY_ROW } from '../query/scopes';

type FiguresRow = Partial<Figures> & { day: string | null; cohortId: string | null };

/** Days compare as text, so these bounds take in whole months, and leave out a null. */
function within(column: string, { from, to }: CollectionScope): Expression<SqlBool> {
  // Bounds would send SQLite through an index to read the whole table, out of order.
  if (!from && !to) return sql<SqlBool>`${sql.ref(column)} is not null`;
  return sql<SqlBool>`${sql.ref(column)} between ${`${from ?? '1900-01'}-01`} and ${`${to ?? '2199-12'}-31`}`;
}

export function inCohort(cohortId: string | undefined): Expression<SqlBool> {
  if (!cohortId) return EVERY_ROW;
  return cohortId === NO_COHORT
    ? sql<SqlBool>`invoices."cohortId" is null`
    : sql<SqlBool>`invoices."cohortId" = ${cohortId}`;
}

/** For a query on `invoices`: the invoice adds to that figure of the report. */
export function behindFigure(figure: CollectionFigure, scope: CollectionScope): Expression<SqlBool> {
  switch (figure) {
    case 'billed':
      return sql<SqlBool>`(state <> 'void' and ${within('issuedOn', scope)})`;
    case 'outstanding':
      return sql<SqlBool>`(state = 'issued' and ${scope.from || scope.to ? within('issuedOn', scope) : EVERY_ROW})`;
    case 'collected':
      return sql<SqlBool>`invoices.id in (select "invoiceId" from payments
        where amount > reversed and ${within('receivedOn', scope)})`;
    case 'refunded':
      return sql<SqlBool>`invoices.id in (select "invoiceId" from refunds join payments on payments.id = "paymentId"
        where refunds.status <> 'failed' and ${within('refundedOn', scope)})`;
  }
}

/** Every figure by day and cohort. Each row holds only those of one table. */
export async function collectionRows(db: Db, scope: CollectionScope): Promise<FiguresRow[]> {
  const billed = db
    .selectFrom('invoices')
    .select(['issuedOn as day', 'cohortId', sql<number>`sum(total)`.as('billed')])
    .select(sql<number>`coalesce(sum(total) filter (where state = 'issued'), 0)`.as('outstanding'))
    .where(behindFigure('billed', scope))
    .where(inCohort(scope.cohortId))
    .groupBy(['issuedOn', 'cohortId']);
  const payments = db
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .where(inCohort(scope.cohortId));
  const collected = payments
    .select(['receivedOn as day', 'cohortId', sql<number>`sum(amount - reversed)`.as('collected')])
    .where(within('receivedOn', scope))
    .groupBy(['receivedOn', 'cohortId']);
  const refunded = payments
    .innerJoin('refunds', 'paymentId', 'payments.id')
    .select(['refundedOn as day', 'cohortId', sql<number>`sum(refunds.amount)`.as('refunded')])
    .where('refunds.status', '!=', 'failed')
    .where(within('refundedOn', scope))
    .groupBy(['refundedOn', 'cohortId']);
  return [...(await billed.execute()), ...(await collected.execute()), ...(await refunded.execute())];
}

export function debtsByDueDate(
  db: Db,
  scope: CollectionScope,
): Promise<{ dueDate: string; amount: number; count: number }[]> {
  return db
    .selectFrom('invoices')
    .select(['dueDate', sql<number>`sum(total)`.as('amount'), sql<number>`count(*)`.as('count')])
    .where(behindFigure('outstanding', scope))
    .where(inCohort(scope.cohortId))
    .groupBy('dueDate')
    .execute();
}

export function cohortNames(db: Db): Promise<{ id: string; name: string }[]> {
  return db.selectFrom('cohorts').select(['id', 'name']).orderBy('search').execute();
}
