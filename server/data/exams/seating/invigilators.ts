import type { Interval } from '#models/base/intervals';
import type { Duty } from '#models/exams/seating/invigilation';
import type { Db } from '../../../storage/database';
import { inChunks } from '../../query/bulk';
import { earliestStart } from '../../timetable/bookings';

export type NamedDuty = Duty & { name: string; start: string };

/** By name. */
export function dutiesIn(db: Db, of: { examId: string } | { hallIds: string[] }): Promise<NamedDuty[]> {
  const duties = db
    .selectFrom('halls')
    .innerJoin('invigilators', 'invigilators.hallId', 'halls.id')
    .innerJoin('users', 'users.id', 'invigilators.userId')
    .select(['hallId', 'userId', 'name', 'start'])
    .orderBy('users.search');
  return ('examId' in of ? duties.where('examId', '=', of.examId) : duties.where('hallId', 'in', of.hallIds)).execute();
}

/** `id` is the hall's. */
export function dutiesDuring(
  db: Db,
  time: Interval,
  userIds?: readonly string[],
): Promise<(Interval & { id: string; examId: string; userId: string })[]> {
  return db
    .selectFrom('halls')
    .innerJoin('invigilators', 'invigilators.hallId', 'halls.id')
    .select(['id', 'examId', 'userId', 'start', 'end'])
    .where('start', '>=', earliestStart(time))
    .where('start', '<', time.end)
    .where('end', '>', time.start)
    .$if(userIds !== undefined, (query) => query.where('userId', 'in', userIds ?? []))
    .execute();
}

export function insertDuties(db: Db, duties: readonly Duty[]): Promise<void> {
  return inChunks(duties, (chunk) => db.insertInto('invigilators').values(chunk).execute());
}

export async function deleteDuties(db: Db, duties: readonly Duty[]): Promise<void> {
  for (const { hallId, userId } of duties)
    await db.deleteFrom('invigilators').where('hallId', '=', hallId).where('userId', '=', userId).execute();
}
