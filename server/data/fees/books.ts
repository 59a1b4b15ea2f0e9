import { sql } from 'kysely';
import type { DateSpan } from '#models/base/days';
import type { Page, Paging } from '#models/base/fields';
import type { DayBookLine, Defaulter } from '#models/fees/books/books.api';
import { ENTRY_KINDS, type EntryKind, MONEY_KINDS } from '#models/fees/entry';
import { addHeads, type Heads } from '#models/fees/heads';
import { cashOf, type Movement } from '#models/fees/books/journal';
import type { Db } from '../../storage/database';
import { matches, paged } from '../query/paging';
import { inCohort } from './collection';
import { withTestFlag } from './entries';

type Scope = DateSpan & { cohortId?: string };

/** In order of day and kind. Most entries of a day share their heads, so few rows leave the database. */
export async function movementsIn(
  db: Db,
  { from, to, cohortId }: Scope,
  kinds: readonly EntryKind[] = ENTRY_KINDS,
): Promise<Movement[]> {
  const rows = await db
    .selectFrom('accountEntries as entries')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .select(['day', 'kind', 'entries.method', 'mode', 'heads'])
    .select([sql<number>`sum(entries.amount)`.as('amount'), sql<number>`count(*)`.as('count')])
    .where((eb) => eb.between('day', from, to))
    .where('kind', 'in', kinds)
    .where(inCohort(cohortId, 'entries'))
    .groupBy(['day', 'kind', 'entries.method', 'mode', 'heads'])
    .execute();
  const movements = new Map<string, Movement>();
  for (const { day, kind, method, test, amount, heads, count } of rows.map(withTestFlag)) {
    const key = [day, ENTRY_KINDS.indexOf(kind), method, test].join();
    const before = movements.get(key) ?? { day, kind, method, test, amount: 0, heads: {} };
    movements.set(key, {
      ...before,
      amount: before.amount + amount,
      heads: addHeads(before.heads, JSON.parse(heads) as Heads, count),
    });
  }
  return [...movements].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, movement]) => movement);
}

export async function dayBookLines(
  db: Db,
  { from, to, cohortId, ...paging }: Scope & Paging,
): Promise<Page<DayBookLine>> {
  const query = db
    .selectFrom('accountEntries as entries')
    .innerJoin('users', 'users.id', 'entries.studentId')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .leftJoin('users as cashier', 'cashier.id', 'entries.recordedBy')
    .selectAll('entries')
    .select(['mode', 'receivedOn', 'users.name as studentName', 'users.studentNo', 'cashier.name as cashierName'])
    .where((eb) => eb.between('day', from, to))
    .where('kind', 'in', MONEY_KINDS)
    .where(inCohort(cohortId, 'entries'))
    .where(matches(paging.q, 'users.search', 'payments.search'))
    .orderBy('day')
    .orderBy('entries.id');
  const { items, total } = await paged(query, paging);
  return {
    total,
    items: items.map((row) => ({ ...withTestFlag(row), cash: cashOf(row), heads: JSON.parse(row.heads) as Heads })),
  };
}

export function listDefaulters(
  db: Db,
  today: string,
  { cohortId, ...paging }: Paging & { cohortId?: string },
): Promise<Page<Defaulter>> {
  const overdue = sql<number>`sum(outstanding)`;
  const query = db
    .selectFrom('invoices')
    .innerJoin('users', 'users.id', 'studentId')
    .leftJoin('cohorts', 'cohorts.id', 'users.cohortId')
    .select(['users.id as studentId', 'users.name as studentName', 'studentNo', 'email', 'cohorts.name as cohortName'])
    .select([overdue.as('overdue'), sql<number>`count(*)`.as('invoices'), sql<string>`min("dueDate")`.as('since')])
    .where('state', '=', 'issued')
    .where('dueDate', '<', today)
    .where(inCohort(cohortId, 'users'))
    .where(matches(paging.q, 'users.search'))
    .groupBy(['users.id', 'cohorts.id'])
    .orderBy(overdue, 'desc')
    .orderBy('users.id');
  return paged(query, paging);
}
