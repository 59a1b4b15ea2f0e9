import { sql, type Expression, type SqlBool } from 'kysely';
import {
  figuresOf,
  type INVOICE_FIGURES,
  NO_COHORT,
  type CollectionScope,
  type Figures,
} from '#models/fees/books/collection';
import type { Db } from '../../storage/database';
import { EVERY_ROW } from '../query/scopes';

type FiguresRow = Partial<Figures> & { day: string | null; cohortId: string | null };

/** Days compare as text, so these bounds take in whole months. */
function within(column: string, { from, to }: CollectionScope): Expression<SqlBool> {
  if (!from && !to) return EVERY_ROW;
  return sql<SqlBool>`${sql.ref(column)} between ${`${from ?? '1900-01'}-01`} and ${`${to ?? '2199-12'}-31`}`;
}

export function inCohort(cohortId: string | undefined, table = 'invoices'): Expression<SqlBool> {
  if (!cohortId) return EVERY_ROW;
  const column = sql.ref(`${table}.cohortId`);
  return cohortId === NO_COHORT ? sql<SqlBool>`${column} is null` : sql<SqlBool>`${column} = ${cohortId}`;
}

/** For a query on `invoices`: the invoice adds to that figure of the report. */
export function behindFigure(figure: (typeof INVOICE_FIGURES)[number], scope: CollectionScope): Expression<SqlBool> {
  if (figure === 'outstanding') return sql<SqlBool>`(state = 'issued' and ${within('issuedOn', scope)})`;
  const kinds = figure === 'billed' ? ['charge', 'void'] : ['credit-note', 'credit-note-undone'];
  return sql<SqlBool>`invoices.id in (select "invoiceId" from "accountEntries" as entries
    where entries.kind in (${sql.join(kinds)}) and ${within('day', scope)})`;
}

/** Every figure by day and cohort. A row holds one. */
export async function collectionRows(db: Db, scope: CollectionScope): Promise<FiguresRow[]> {
  const moved = await db
    .selectFrom('accountEntries')
    .select(['day', 'kind', 'method', 'cohortId', sql<number>`sum(amount)`.as('amount')])
    .where(within('day', scope))
    .where(inCohort(scope.cohortId, 'accountEntries'))
    .groupBy(['day', 'kind', 'method', 'cohortId'])
    .execute();
  const outstanding = await db
    .selectFrom('invoices')
    .select(['issuedOn as day', 'cohortId', sql<number>`sum(outstanding)`.as('outstanding')])
    .where(behindFigure('outstanding', scope))
    .where(inCohort(scope.cohortId))
    .groupBy(['issuedOn', 'cohortId'])
    .execute();
  return [...moved.map((row) => ({ day: row.day, cohortId: row.cohortId, ...figuresOf(row) })), ...outstanding];
}

export function debtsByDueDate(
  db: Db,
  scope: CollectionScope,
): Promise<{ dueDate: string; amount: number; count: number }[]> {
  return db
    .selectFrom('invoices')
    .select(['dueDate', sql<number>`sum(outstanding)`.as('amount'), sql<number>`count(*)`.as('count')])
    .where(behindFigure('outstanding', scope))
    .where(inCohort(scope.cohortId))
    .groupBy('dueDate')
    .execute();
}

export function cohortNames(db: Db): Promise<{ id: string; name: string }[]> {
  return db.selectFrom('cohorts').select(['id', 'name']).orderBy('search').execute();
}
