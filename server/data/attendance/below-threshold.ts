import { sql, type SqlBool } from 'kysely';
import { THRESHOLD_PERCENT } from '#models/attendance/attendance';

/**
 * `isFlagged` for a row of `attendanceTallies`, in integers: the percentage rounds to less than the threshold.
 * A partial index holds these rows, and serves only a query that uses this very expression, so a new
 * threshold needs a migration that makes the index again.
 */
export const IS_BELOW = sql<SqlBool>`2000 * (present + late) < ${sql.lit(THRESHOLD_PERCENT * 20 - 1)} * (present + late + absent)`;
