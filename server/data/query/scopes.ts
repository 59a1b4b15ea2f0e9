import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '#models/access/roles';
import type { Db } from '../../storage/database';

/** Who is asking, and when. A handler's context is one. */
export interface Viewer {
  db: Db;
  user: Caller;
  today: string;
}

export const EVERY_ROW = sql<SqlBool>`true`;

/** For a query on `enrolments`: the student has not left. One who starts later already sees the course. */
export function stillEnrolled(today: string): Expression<SqlBool> {
  return sql<SqlBool>`(enrolments."to" is null or enrolments."to" >= ${today})`;
}

/** For a query on `enrolments`: the enrolment covers that day, given as a date or a column. */
export function enrolledOn(day: string | Expression<string>): Expression<SqlBool> {
  return sql<SqlBool>`((enrolments."from" is null or enrolments."from" <= ${day})
    and (enrolments."to" is null or enrolments."to" >= ${day}))`;
}

/** The course in `column` is one that the viewer takes or teaches. Administrators reach all. */
export function inOwnCourse({ user, today }: Omit<Viewer, 'db'>, column: string): Expression<SqlBool> {
  if (user.role === 'admin') return EVERY_ROW;
  const own =
    user.role === 'faculty'
      ? sql`select "courseId" from "courseFaculty" where "courseFaculty"."userId" = ${user.id}`
      : sql`select "courseId" from enrolments where enrolments."studentId" = ${user.id} and ${stillEnrolled(today)}`;
  return sql<SqlBool>`${sql.ref(column)} in (${own})`;
}

/** The person in `column` is the viewer. Administrators reach all. */
export function ownedBy({ user }: Pick<Viewer, 'user'>, column: string): Expression<SqlBool> {
  return user.role === 'admin' ? EVERY_ROW : sql<SqlBool>`${sql.ref(column)} = ${user.id}`;
}

/** A person as a member of their own courses, which for an administrator are only those that they teach. */
export function asMember({ id, role }: Caller): Caller {
  return { id, role: role === 'admin' ? 'faculty' : role };
}
