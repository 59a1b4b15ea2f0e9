import { CLOCK_SLACK_SECONDS } from '../../config/lifetimes';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export type Failures = Tables['throttles'];

/** Those of the last so many seconds. Any that are dated later than now were counted under a wrong clock. */
export function findFailures(db: Db, key: string, now: string, seconds: number): Promise<Failures | undefined> {
  const at = (offset: number): string => new Date(Date.parse(now) + offset * 1000).toISOString();
  return db
    .selectFrom('throttles')
    .selectAll()
    .where('key', '=', key)
    .where('lastFailedAt', '>', at(-seconds))
    .where('lastFailedAt', '<', at(CLOCK_SLACK_SECONDS))
    .executeTakeFirst();
}

export async function saveFailures(db: Db, row: Failures): Promise<void> {
  await db
    .insertInto('throttles')
    .values(row)
    .onConflict((conflict) => conflict.column('key').doUpdateSet(row))
    .execute();
}

export async function clearFailures(db: Db, key: string): Promise<void> {
  await db.deleteFrom('throttles').where('key', '=', key).execute();
}

export async function deleteFailuresBefore(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('throttles').where('lastFailedAt', '<', instant).execute();
}
