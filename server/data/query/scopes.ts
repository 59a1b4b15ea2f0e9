import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '#models/access/roles';
import { reachOf, type Reach, type Standing, type Who } from '#models/access/who';
import type { Db } from '../../storage/database';

/** Who is asking, and when. A handler's context is one. */
export interface Viewer {
  db: Db;
  user: Caller;
  /** Whose rows they see here. It follows from the `who` of the route being served. */
  reach: Reach;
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

/** The same person as `who` would let them in, for a part of a reply that has a rule of its own. */
export function viewing<V extends Viewer & { user: Standing }>(viewer: V, who: Who): V {
  return { ...viewer, reach: reachOf(viewer.user, who) ?? 'own' };
}

/** Someone as a member of their own courses, whatever else they may see. */
export function asMember({ db, today }: Pick<Viewer, 'db' | 'today'>, { id, role }: Caller): Viewer {
  return { db, today, user: { id, role }, reach: 'own' };
}

function departmentsHeadedBy({ id }: Caller): Expression<unknown> {
  return sql`select "departmentId" from "departmentHeads" where "departmentHeads"."userId" = ${id}`;
}

function membersLedBy(head: Caller): Expression<unknown> {
  return sql`select member.id from users as member where member."departmentId" in (${departmentsHeadedBy(head)})`;
}

function coursesOf({ user, reach, today }: Omit<Viewer, 'db'>): Expression<unknown> {
  if (user.role === 'student')
    return sql`select "courseId" from enrolments where enrolments."studentId" = ${user.id} and ${stillEnrolled(today)}`;
  const taught = sql`select "courseId" from "courseFaculty" where "courseFaculty"."userId" = ${user.id}`;
  if (reach === 'own') return taught;
  return sql`${taught} or "courseFaculty"."userId" in (${membersLedBy(user)})
    union select offered.id from courses as offered join subjects on subjects.id = offered."subjectId"
    where subjects."departmentId" in (${departmentsHeadedBy(user)})`;
}

/** The course in `column` is within the viewer's reach: one that they take or teach, their department's, or any. */
export function inOwnCourse(viewer: Omit<Viewer, 'db'>, column: string): Expression<SqlBool> {
  return viewer.reach === 'campus' ? EVERY_ROW : sql<SqlBool>`${sql.ref(column)} in (${coursesOf(viewer)})`;
}

/** The person in `column` is within the viewer's reach: themselves, someone in a department that they head, or anyone. */
export function ownedBy({ user, reach }: Pick<Viewer, 'user' | 'reach'>, column: string): Expression<SqlBool> {
  if (reach === 'campus') return EVERY_ROW;
  const own = sql<SqlBool>`${sql.ref(column)} = ${user.id}`;
  return reach === 'own' ? own : sql<SqlBool>`(${own} or ${sql.ref(column)} in (${membersLedBy(user)}))`;
}
