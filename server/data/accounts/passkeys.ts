import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';

export type PasskeyRow = Selectable<Tables['passkeys']>;

export function listPasskeys(db: Db, userId: string): Promise<PasskeyRow[]> {
  return db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('id').execute();
}

export function findPasskey(db: Db, credentialKey: string): Promise<PasskeyRow | undefined> {
  return db.selectFrom('passkeys').selectAll().where('credentialKey', '=', credentialKey).executeTakeFirst();
}

export async function insertPasskey(db: Db, passkey: Insertable<Tables['passkeys']>): Promise<void> {
  await db.insertInto('passkeys').values(passkey).execute();
}

export async function notePasskeyUse(db: Db, id: string, use: Pick<PasskeyRow, 'counter' | 'usedAt'>): Promise<void> {
  await db.updateTable('passkeys').set(use).where('id', '=', id).execute();
}

/** All of them, or the one with that id. False if there was none. */
export async function deletePasskeysOf(db: Db, userId: string, id?: string): Promise<boolean> {
  const own = db.deleteFrom('passkeys').where((eb) => eb.and({ userId, id }));
  return (await own.returning('id').execute()).length > 0;
}
