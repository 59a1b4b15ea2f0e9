import { sql } from 'kysely';
import { documentNumber, SERIES, type Series } from '#models/fees/invoice';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { fromNewRow } from '../query/bulk';

const advanceCounter = prepared((db, { series, count }: { series: Series; count: number }) =>
  db
    .insertInto('feeCounters')
    .values({ series, last: count })
    .onConflict((conflict) => conflict.column('series').doUpdateSet({ last: sql`"feeCounters".last + excluded.last` }))
    .returning(['last', 'prefix']),
);

/**
 * Reserves the next `count` numbers, and gives the one at each index. The counter's row stays locked until the
 * transaction ends, which is what leaves no gap.
 */
export async function takeNumbers(db: Db, series: Series, count = 1): Promise<(index: number) => string> {
  const [{ last, prefix } = { last: 0, prefix: '' }] = count > 0 ? await advanceCounter(db, { series, count }) : [];
  return (index) => documentNumber(series, last - count + 1 + index, prefix);
}

export async function takeNumber(db: Db, series: Series): Promise<string> {
  return (await takeNumbers(db, series))(0);
}

/** People copy these onto bank transfers, so there are no letters that pass for digits. */
const PLAIN_SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PREFIX_SYMBOLS = 6;

/**
 * For a restore: numbers issued after the backup was taken are not in it, and must not be issued again. The new series
 * is named by the second at which it begins, so restoring one backup twice gives two. Gives its prefix, such as `R5K2M9Q`.
 */
export async function startNewSeries(db: Db, now: string): Promise<string> {
  const digits = Math.floor(Date.parse(now) / 1000)
    .toString(32)
    .slice(-PREFIX_SYMBOLS);
  const prefix = `R${Array.from(digits, (digit) => PLAIN_SYMBOLS[parseInt(digit, 32)]).join('')}`;
  await db
    .insertInto('feeCounters')
    .values(SERIES.map((series) => ({ series, last: 0, prefix })))
    .onConflict((conflict) =>
      conflict
        .column('series')
        .doUpdateSet(fromNewRow(['last', 'prefix']))
        .where('feeCounters.prefix', '<>', prefix),
    )
    .execute();
  return prefix;
}
