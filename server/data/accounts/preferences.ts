import type { ChosenPreferences } from '#models/accounts/preferences';
import type { Db } from '../../storage/database';

export async function findChosenPreferences(db: Db, userId: string): Promise<ChosenPreferences> {
  const row = await db.selectFrom('preferences').select('json').where('userId', '=', userId).executeTakeFirst();
  return row ? (JSON.parse(row.json) as ChosenPreferences) : {};
}

export async function saveChosenPreferences(db: Db, userId: string, chosen: ChosenPreferences): Promise<void> {
  const json = JSON.stringify(chosen);
  await db
    .insertInto('preferences')
    .values({ userId, json })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ json }))
    .execute();
}

/** For a new role, whose Home is another page. */
export async function forgetChosenTiles(db: Db, userId: string): Promise<void> {
  await saveChosenPreferences(db, userId, {
    ...(await findChosenPreferences(db, userId)),
    tiles: undefined,
    hiddenTiles: undefined,
  });
}
