import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { DEFAULT_THRESHOLD } from '#models/attendance/attendance';

function roundsBelow(threshold: number): RawBuilder<SqlBool> {
  return sql`2000 * (present + late) < ${sql.lit(threshold * 20 - 1)} * (present + late + absent)`;
}

/**
 * `isFlagged` for a row of `attendanceTallies`, in integers. A partial index holds the rows below the default, and serves
 * only a query that has that very expression. Under a higher threshold, all the tallies in question are read.
 */
export function isBelow(threshold: number): RawBuilder<SqlBool> {
  if (threshold >= DEFAULT_THRESHOLD) return roundsBelow(threshold);
  return sql`${roundsBelow(DEFAULT_THRESHOLD)} and ${roundsBelow(threshold)}`;
}
