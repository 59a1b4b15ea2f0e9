import type { Db } from '../../storage/database';

/** The stored secret of that name. The first process to ask stores its `candidate`. */
export async function sharedSecret(db: Db, name: string, candidate: string): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: candidate })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}
