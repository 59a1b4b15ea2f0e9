import type { Dashboard } from '#models/dashboard.api';
import type { Db } from '../storage/database';

export async function setupSteps(db: Db): Promise<NonNullable<Dashboard['setup']>> {
  const first = await db
    .selectNoFrom((eb) => [
      eb.selectFrom('terms').select('id').limit(1).as('term'),
      eb.selectFrom('users').select('id').where('role', '=', 'student').limit(1).as('people'),
      eb.selectFrom('courses').select('id').limit(1).as('courses'),
      eb.selectFrom('sessions').select('id').limit(1).as('timetable'),
    ])
    .executeTakeFirstOrThrow();
  return { term: !!first.term, people: !!first.people, courses: !!first.courses, timetable: !!first.timetable };
}
