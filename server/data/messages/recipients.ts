import { sql, type SelectQueryBuilder } from 'kysely';
import { idsOf } from '#models/base/ids';
import type { Recipients } from '#models/messages/recipients';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { stillEnrolled } from '../query/scopes';
import { holdsDuty } from '../people/duties';

/** The active people among the recipients, as a query that has yet to select its columns. */
export function peopleAmong(
  db: Db,
  recipients: Recipients,
  today: string,
): SelectQueryBuilder<Tables, 'users', object> {
  const people = db.selectFrom('users').where('users.active', '=', true);
  if ('roles' in recipients) return people.where('users.role', 'in', recipients.roles);
  if ('duty' in recipients) return people.where(holdsDuty(recipients.duty));
  if ('cohortId' in recipients) return people.where('users.cohortId', '=', recipients.cohortId);
  if ('departmentId' in recipients) return people.where('users.departmentId', '=', recipients.departmentId);
  if ('userIds' in recipients) return people.where('users.id', 'in', recipients.userIds);

  const { courseId, only, groupId } = recipients;
  // Someone whose role has changed keeps their old courses as history, and is no longer a member of them.
  const faculty = db
    .selectFrom('courseFaculty')
    .select('userId as id')
    .where('courseId', '=', courseId)
    .where(sql`(select role from users as member where member.id = "userId")`, '<>', 'student');
  const students = db
    .selectFrom('enrolments')
    .select('studentId as id')
    .where('courseId', '=', courseId)
    .where(stillEnrolled(today))
    .$if(!!groupId, (all) =>
      all.where(
        'studentId',
        'in',
        db
          .selectFrom('groupMembers')
          .select('studentId')
          .where('groupId', '=', groupId ?? null)
          .where('until', 'is', null),
      ),
    )
    .where(sql`(select role from users as member where member.id = "studentId")`, '=', 'student');
  if (only === 'faculty') return people.where('users.id', 'in', faculty);
  return people.where('users.id', 'in', only === 'student' ? students : students.unionAll(faculty));
}

export async function recipientIds(db: Db, recipients: Recipients, today: string): Promise<string[]> {
  return idsOf(await peopleAmong(db, recipients, today).select('users.id').execute());
}

export async function countRecipients(db: Db, recipients: Recipients, today: string): Promise<number> {
  const counting = peopleAmong(db, recipients, today).select((eb) => eb.fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}
