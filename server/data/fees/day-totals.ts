import { sql, type RawBuilder } from 'kysely';
import type { EntryKind } from '#models/fees/entry';
import { type DayTotal, METHODS } from '#models/fees/payment';
import type { Db } from '../../storage/database';

const sumOfKinds = (...kinds: EntryKind[]): RawBuilder<number> =>
  sql`coalesce(sum(entries.amount) filter (where kind in (${sql.join(kinds)})), 0)`;

/** A payment that is reversed on its own day comes off its cashier's drawer, whoever reversed it. */
const CASHIER = sql<string>`case when kind = 'reversal' and "recordedOn" = entries.day then payments."recordedBy"
  else entries."recordedBy" end`;

export function dayTotals(db: Db, day: string, cashierId?: string): Promise<DayTotal[]> {
  return db
    .selectFrom('accountEntries as entries')
    .innerJoin('payments', 'payments.id', 'entries.paymentId')
    .leftJoin('users', (join) => join.on('users.id', '=', CASHIER))
    .select(['entries.method', 'mode', 'users.name as cashierName'])
    .select([
      sql<number>`count(*) filter (where kind = 'payment')`.as('count'),
      sql<number>`-${sumOfKinds('payment')}`.as('collected'),
      sumOfKinds('refund', 'refund-undone').as('refunded'),
      sumOfKinds('reversal', 'reversal-undone').as('reversed'),
    ])
    .where('entries.day', '=', day)
    .where('entries.method', 'in', METHODS)
    .$if(cashierId !== undefined, (query) => query.where('users.id', '=', cashierId ?? ''))
    .groupBy(['entries.method', 'mode', 'users.id', 'users.name'])
    .orderBy('entries.method')
    .orderBy(sql`coalesce(users.name, '')`)
    .orderBy(sql`coalesce(mode, '')`)
    .$narrowType<{ method: DayTotal['method'] }>()
    .execute();
}
