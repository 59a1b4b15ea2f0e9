import type { Dashboard } from '#models/insights/dashboard.api';
import type { Db } from '../../storage/database';

export async function setupSteps(db: Db): Promise<NonNullable<Dashboard['setup']>> {
  const first = await db
    .selectNoFrom((eb) => [
      eb.selectFrom('terms').select('id').limit(1).as('term'),
      eb.selectFrom('users').select('id').where('role', '=', 'student').limit(1).as('people'),
      eb.selectFrom('enrolments').select('courseId').limit(1).as('courses'),
      eb.selectFrom('sessions').select('id').limit(1).as('timetable'),
      eb.selectFrom('passwordLinks').select('userId').limit(1).as('invited'),
      eb
        .selectFrom('users')
        .select('id')
        .where('role', '=', 'student')
        .where('passwordHash', 'is not', null)
        .limit(1)
        .as('admitted'),
      eb.selectFrom('signOnLinks').select('userId').limit(1).as('signedOn'),
    ])
    .executeTakeFirstOrThrow();
  return {
    term: !!first.term,
    people: !!first.people,
    courses: !!first.courses,
    timetable: !!first.timetable,
    invitations: !!(first.invited ?? first.admitted ?? first.signedOn),
  };
}
