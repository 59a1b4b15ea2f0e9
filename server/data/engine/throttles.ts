import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export type Failures = Tables['throttles'];

export function findFailures(db: Db, key: string, since: string): Promise<Failures | undefined> {
  return db
    .selectFrom('throttles')
    .selectAll()
    .where('key', '=', key)
    .where('lastFailedAt', '>', since)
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
