import type { Insertable, Selectable } from 'kysely';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';

export type Degree = Selectable<Tables['degrees']>;

/** The earliest first. */
export function degreesOf(db: Db, studentIds: string[]): Promise<Degree[]> {
  return db.selectFrom('degrees').selectAll().where('studentId', 'in', studentIds).orderBy('conferredOn').execute();
}

export async function degreesFrom(db: Db, studentIds: string[], day: string): Promise<string[]> {
  return idsOf(
    await db
      .selectFrom('degrees')
      .select('id')
      .where('studentId', 'in', studentIds)
      .where('conferredOn', '>=', day)
      .execute(),
  );
}

export function insertDegrees(db: Db, degrees: Insertable<Tables['degrees']>[]): Promise<void> {
  return inChunks(degrees, (chunk) => db.insertInto('degrees').values(chunk).execute());
}

export async function deleteDegrees(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('degrees').where('id', 'in', ids).execute();
}
