import type { Insertable, Selectable, Updateable } from 'kysely';
import { idsOf } from '#models/base/ids';
import type { PrintKind } from '#models/exams/seating/seating';
import type { Db } from '../../../storage/database';
import type { Tables } from '../../../storage/tables';

export type PrintRow = Selectable<Tables['examPrints']>;

export function printsOf(db: Db, examId: string): Promise<PrintRow[]> {
  return db.selectFrom('examPrints').selectAll().where('examId', '=', examId).orderBy('id').execute();
}

export function findPrint(db: Db, id: string): Promise<PrintRow | undefined> {
  return db.selectFrom('examPrints').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function insertPrints(db: Db, prints: Insertable<Tables['examPrints']>[]): Promise<string[]> {
  return idsOf(await db.insertInto('examPrints').values(prints).returning('id').execute());
}

/** False once the batch has been replaced or forgotten. */
export async function updatePrint(db: Db, id: string, change: Updateable<Tables['examPrints']>): Promise<boolean> {
  return (await db.updateTable('examPrints').set(change).where('id', '=', id).returning('id').execute()).length > 0;
}

/** Their files are then held by nothing, and are cleared with other such files. */
export async function forgetPrints(db: Db, examIds: string[], kind?: PrintKind): Promise<void> {
  await db
    .deleteFrom('examPrints')
    .where('examId', 'in', examIds)
    .where((eb) => eb.and({ kind }))
    .execute();
}
