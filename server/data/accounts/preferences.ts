import type { Preferences } from '#models/accounts/preferences';
import type { Db } from '../../storage/database';

/** Only what the person has chosen, so that a changed default reaches everyone else. */
export async function findChosenPreferences(db: Db, userId: string): Promise<Partial<Preferences>> {
  const row = await db.selectFrom('preferences').select('json').where('userId', '=', userId).executeTakeFirst();
  return row ? (JSON.parse(row.json) as Partial<Preferences>) : {};
}

export async function saveChosenPreferences(db: Db, userId: string, chosen: Partial<Preferences>): Promise<void> {
  const json = JSON.stringify(chosen);
  await db
    .insertInto('preferences')
    .values({ userId, json })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ json }))
    .execute();
}

/** Tiles that are left out of a choice are hidden, so one made for another role would hide this one's. */
export async function forgetChosenTiles(db: Db, userId: string): Promise<void> {
  await saveChosenPreferences(db, userId, { ...(await findChosenPreferences(db, userId)), tiles: undefined });
}
