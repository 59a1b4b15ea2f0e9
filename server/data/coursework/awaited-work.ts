import { sql, type Expression, type SqlBool } from 'kysely';
import type { Assignment } from '#models/coursework/assignment';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';

export type AppearedWork = Pick<Assignment, 'id' | 'isQuiz' | 'title' | 'courseCode' | 'dueAt'>;

/** For a query on `assignments`: it is hidden with its unit. Work that is due sooner shows, or it would be overdue unseen. */
export function awaitsUnit(now: string): Expression<SqlBool> {
  return sql<SqlBool>`(assignments."unitId" is not null and exists (select 1 from units
    where units.id = assignments."unitId" and units."appearsAt" > ${now} and units."appearsAt" < assignments."dueAt"))`;
}

export async function awaitedWorkIds(
  db: Db,
  now: string,
  among: { id: string } | { unitId: string },
): Promise<string[]> {
  const work = db.selectFrom('assignments').select('id');
  return idsOf(
    await work
      .where((eb) => eb.and(among))
      .where(awaitsUnit(now))
      .execute(),
  );
}

export async function isAwaited(db: Db, now: string, id: string): Promise<boolean> {
  return (await awaitedWorkIds(db, now, { id })).length > 0;
}

/** Work that was set while its unit was hidden, and appeared with it between two instants. */
export function workAppearedBetween(db: Db, { from, to }: { from: string; to: string }): Promise<AppearedWork[]> {
  return db
    .selectFrom('units')
    .innerJoin('assignments', (join) =>
      join.onRef('assignments.courseId', '=', 'units.courseId').onRef('assignments.unitId', '=', 'units.id'),
    )
    .innerJoin('courses', 'courses.id', 'units.courseId')
    .select(['assignments.id', 'isQuiz', 'assignments.title', 'code as courseCode', 'dueAt'])
    .where('appearsAt', '>', from)
    .where('appearsAt', '<=', to)
    .whereRef('appearsAt', '>', 'assignments.createdAt')
    .whereRef('appearsAt', '<', 'dueAt')
    .execute();
}
