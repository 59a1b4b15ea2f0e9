import { sql } from 'kysely';
import type { Interval } from '#models/base/intervals';
import type { Db } from '../../storage/database';
import { daysAround } from './bookings';

export interface TakenClass extends Interval {
  id: string;
  userId: string;
  courseId: string;
  groupId: string | null;
  code: string;
  title: string;
  day: string;
  room: string | null;
  substituteId: string | null;
}

/**
 * The classes during an interval, once for each person who is to take them: the substitute, or else the teacher whom the
 * class names, or else each lecturer of its course.
 */
export function classesTakenDuring(db: Db, time: Interval, userIds?: readonly string[]): Promise<TakenClass[]> {
  const { from, to } = daysAround(time);
  const named = sql<string | null>`coalesce(sessions."substituteId", sessions."teacherId")`;
  const taker = sql<string>`coalesce(${named}, "courseFaculty"."userId")`;
  const taught = db.selectFrom('courseFaculty').select('courseId');
  return db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .leftJoin('courseFaculty', (join) => join.onRef('courseFaculty.courseId', '=', 'courses.id').on(named, 'is', null))
    .select(['sessions.id', 'sessions.courseId', 'groupId', 'code', 'title', 'start', 'end', 'day', 'room'])
    .select(['substituteId', taker.as('userId')])
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('start', '<', time.end)
    .where('end', '>', time.start)
    .where('cancelled', '=', false)
    .where('archived', '=', false)
    .where((eb) => {
      if (!userIds) return eb(taker, 'is not', null);
      // Says no more than the test of the taker, but can use the indexes.
      const theirs = eb('sessions.courseId', 'in', taught.where('userId', 'in', userIds)).or(
        'substituteId',
        'in',
        userIds,
      );
      return eb.and([theirs, eb(sql`cast(${taker} as text)`, 'in', userIds)]);
    })
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();
}
