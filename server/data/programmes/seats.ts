import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';
import { isStudying } from '../people/statuses';
import { lockCourses } from '../query/locks';
import { stillEnrolled } from '../query/scopes';

/** For a query on `courses`. */
export function seatsTaken(today: string): RawBuilder<number> {
  return sql`(select count(*) from enrolments where enrolments."courseId" = courses.id and ${stillEnrolled(today)})`;
}

export function lockCoursesWithSeats(db: Db): Promise<void> {
  return lockCourses(db, db.selectFrom('courses').select('id').where('seats', 'is not', null));
}

export function overfullAmong(
  db: Db,
  courseIds: string[],
  today: string,
): Promise<{ code: string; seats: number | null; taken: number }[]> {
  return db
    .selectFrom('courses')
    .select(['code', 'seats', seatsTaken(today).as('taken')])
    .where('id', 'in', courseIds)
    .where('seats', 'is not', null)
    .where('seats', '<', seatsTaken(today))
    .execute();
}

/** For a query on `terms`: the day whose status decides who may join its courses. It is today, or else the term's first. */
export function joiningDay(today: string): RawBuilder<string> {
  return sql`case when terms.start <= ${today} and terms."end" >= ${today} then ${today} else terms.start end`;
}

/** One of these students who cannot join one of these courses, as they are not studying then. */
export function firstNotStudying(
  db: Db,
  studentIds: string[],
  courseIds: string[],
  today: string,
): Promise<{ name: string } | undefined> {
  return db
    .selectFrom(['users', 'terms'])
    .select('users.name')
    .where('users.id', 'in', studentIds)
    .where('terms.id', 'in', db.selectFrom('courses').select('termId').where('id', 'in', courseIds))
    .where((eb) => eb.not(isStudying('users.id', joiningDay(today))))
    .limit(1)
    .executeTakeFirst();
}

/** Whoever has got into one of these courses, by any way, no longer waits for it. */
export async function clearSeatedFromLists(db: Db, courseIds: string[], today: string): Promise<void> {
  await db
    .deleteFrom('waitingPlaces')
    .where('courseId', 'in', courseIds)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('enrolments')
          .select('studentId')
          .whereRef('enrolments.courseId', '=', 'waitingPlaces.courseId')
          .whereRef('enrolments.studentId', '=', 'waitingPlaces.studentId')
          .where(stillEnrolled(today)),
      ),
    )
    .execute();
}
