import { sql, type SelectQueryBuilder } from 'kysely';
import type { Balance } from '#models/fees/invoice';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

const NOTHING_OWED: Balance = { balance: 0, unpaidCount: 0, overdue: 0, overdueCount: 0, nextDueDate: null };

function unpaid(db: Db, today: string): SelectQueryBuilder<Tables, 'invoices', Balance> {
  return db
    .selectFrom('invoices')
    .select([
      sql<number>`coalesce(sum(outstanding), 0)`.as('balance'),
      sql<number>`count(*)`.as('unpaidCount'),
      sql<number>`coalesce(sum(outstanding) filter (where "dueDate" < ${today}), 0)`.as('overdue'),
      sql<number>`count(*) filter (where "dueDate" < ${today})`.as('overdueCount'),
      sql<string | null>`min("dueDate") filter (where "dueDate" >= ${today})`.as('nextDueDate'),
    ])
    .where('state', '=', 'issued');
}

const selectBalance = prepared((db, { studentId, today }: { studentId: string; today: string }) =>
  unpaid(db, today).where('studentId', '=', studentId),
);

/** What is left to pay, after credit notes and credit. */
export async function balanceOf(db: Db, studentId: string, today: string): Promise<Balance> {
  return (await selectBalance(db, { studentId, today }))[0] ?? NOTHING_OWED;
}

export function collegeBalance(db: Db, today: string): Promise<Balance> {
  return unpaid(db, today).executeTakeFirstOrThrow();
}

const selectOverdue = prepared((db, { studentIds, today }: { studentIds: readonly string[]; today: string }) => {
  // Not in `where`, which would have SQLite read every overdue invoice of the college.
  const overdue = sql<number>`sum(outstanding) filter (where "dueDate" < ${today})`;
  return db
    .selectFrom('invoices')
    .select(['studentId', overdue.as('overdue')])
    .where('studentId', 'in', studentIds)
    .groupBy('studentId')
    .having(overdue, '>', 0);
});

/** In minor units, by student, after their credit. Those with nothing overdue are left out. */
export async function overdueFees(db: Db, studentIds: readonly string[], today: string): Promise<Map<string, number>> {
  return new Map((await selectOverdue(db, { studentIds, today })).map((row) => [row.studentId, row.overdue]));
}
