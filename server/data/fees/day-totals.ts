import { sql, type RawBuilder } from 'kysely';
import type { DayTotal } from '#models/fees/payment';
import type { Db } from '../../storage/database';

/** A mistake that is put right on its own day never counts. After that the cash-up stands, and a reversal goes beside it. */
export function dayTotals(db: Db, day: string): Promise<DayTotal[]> {
  const none = sql<number>`0`;
  const ifReversed = (when: '<=' | '>', column: 'reversed' | 'amount'): RawBuilder<number> =>
    sql`case when "reversedOn" ${sql.raw(when)} ${day} then ${sql.ref(column)} else 0 end`;
  const taken = db
    .selectFrom('payments')
    .select(['method', 'recordedBy', sql<number>`amount - ${ifReversed('<=', 'reversed')}`.as('taken')])
    .select([ifReversed('>', 'reversed').as('lost'), none.as('given'), none.as('regained')])
    .where('receivedOn', '=', day);
  const given = db
    .selectFrom('refunds')
    .select(['method', 'recordedBy', none.as('taken'), none.as('lost')])
    .select(['amount as given', ifReversed('>', 'amount').as('regained')])
    .where('refundedOn', '=', day)
    .where((eb) => eb('reversedOn', 'is', null).or('reversedOn', '>', day));
  return db
    .selectFrom(taken.unionAll(given).as('moves'))
    .leftJoin('users', 'users.id', 'recordedBy')
    .select(['method', 'users.name as cashierName', sql<number>`count(*) filter (where taken > 0)`.as('count')])
    .select([sql<number>`sum(taken)`.as('collected'), sql<number>`sum(given)`.as('refunded')])
    .select([sql<number>`sum(lost)`.as('reversedSince'), sql<number>`sum(regained)`.as('unrefundedSince')])
    .groupBy(['method', 'users.id', 'users.name'])
    .orderBy('method')
    .orderBy(sql`coalesce(users.name, '')`)
    .execute();
}
