import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

export type ExceptionRow = Selectable<Tables['studyExceptions']> & { substituteCode: string | null };

export const exceptionsOf = prepared((db, { studentIds }: { studentIds: string[] }) =>
  db
    .selectFrom('studyExceptions')
    .leftJoin('subjects', 'subjects.id', 'substituteId')
    .selectAll('studyExceptions')
    .select('code as substituteCode')
    .where('studentId', 'in', studentIds)
    .orderBy('studyExceptions.id'),
);

export function insertException(db: Db, exception: Insertable<Tables['studyExceptions']>): Promise<{ id: string }> {
  return db.insertInto('studyExceptions').values(exception).returning('id').executeTakeFirstOrThrow();
}

export async function deleteException(db: Db, id: string): Promise<void> {
  await db.deleteFrom('studyExceptions').where('id', '=', id).execute();
}
