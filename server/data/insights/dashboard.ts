import type { Dashboard } from '#models/insights/dashboard.api';
import type { Db } from '../../storage/database';

export async function setupSteps(db: Db): Promise<NonNullable<Dashboard['setup']>> {
  const first = await db
    .selectNoFrom((eb) => [
      eb.selectFrom('terms').select('id').limit(1).as('termId'),
      eb.selectFrom('users').select('id').where('role', '=', 'student').limit(1).as('studentId'),
      eb.selectFrom('enrolments').select('courseId').limit(1).as('courseId'),
      eb.selectFrom('sessions').select('id').limit(1).as('sessionId'),
      eb.selectFrom('passwordLinks').select('userId').limit(1).as('invitedId'),
      eb
        .selectFrom('users')
        .select('id')
        .where('role', '=', 'student')
        .where('passwordHash', 'is not', null)
        .limit(1)
        .as('admittedId'),
      eb.selectFrom('signOnLinks').select('userId').limit(1).as('signedOnId'),
    ])
    .executeTakeFirstOrThrow();
  return {
    term: !!first.termId,
    people: !!first.studentId,
    courses: !!first.courseId,
    timetable: !!first.sessionId,
    invitations: !!(first.invitedId ?? first.admittedId ?? first.signedOnId),
  };
}
