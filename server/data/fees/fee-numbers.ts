import { documentNumber, type Series } from '#models/fees/invoice';
import type { Db } from '../../storage/database';

/**
 * Reserves the next `count` numbers, and gives the one at each index. The counter's row stays locked until the
 * transaction ends, which is what leaves no gap.
 */
export async function takeNumbers(db: Db, series: Series, count = 1): Promise<(index: number) => string> {
  const { last } = await db
    .insertInto('feeCounters')
    .values({ series, last: count })
    .onConflict((conflict) =>
      conflict.column('series').doUpdateSet((eb) => ({ last: eb('feeCounters.last', '+', count) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return (index) => documentNumber(series, last - count + 1 + index);
}

export async function takeNumber(db: Db, series: Series): Promise<string> {
  return (await takeNumbers(db, series))(0);
}
