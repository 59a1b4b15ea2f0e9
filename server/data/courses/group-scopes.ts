import { sql, type Expression, type SqlBool } from 'kysely';
import { EVERY_ROW, type Viewer } from '../query/scopes';

/** An id, or a column given as `sql.ref('enrolments.studentId')`. */
type Value = string | Expression<unknown>;

/**
 * The student is in the group that `column` names, or it names none and so means the whole course. `at` is an instant;
 * without it, now. Enrolment is a separate test.
 */
export function inGroup(column: string, studentId: Value, at?: Value): Expression<SqlBool> {
  const then = at
    ? sql`spell.since <= ${at} and (spell.until is null or spell.until > ${at})`
    : sql`spell.until is null`;
  return sql<SqlBool>`(${sql.ref(column)} is null or exists (select 1 from "groupMembers" as spell
    where spell."groupId" = ${sql.ref(column)} and spell."studentId" = ${studentId} and ${then}))`;
}

/** For a query on `sessions`: the class is the student's. Its end decides, so a move made in the room counts. */
export function classIsFor(studentId: Value): Expression<SqlBool> {
  return inGroup('sessions.groupId', studentId, sql.ref('sessions.end'));
}

/** For a query on `sessions`: leaves out, for a student, the classes of other groups. */
export function isOwnClass({ user }: Pick<Viewer, 'user'>): Expression<SqlBool> {
  return user.role === 'student' ? classIsFor(user.id) : EVERY_ROW;
}

/** For a query on `sessions` that gives someone's own timetable: leaves out the classes that name another teacher. */
export function isNotAColleagues({ user, reach }: Pick<Viewer, 'user' | 'reach'>): Expression<SqlBool> {
  if (user.role === 'student' || reach !== 'own') return EVERY_ROW;
  return sql<SqlBool>`(sessions."teacherId" is null or sessions."teacherId" = ${user.id} or sessions."substituteId" = ${user.id})`;
}

/** A column for a query on `sessions`. */
export const GROUP_NAME = sql<string | null>`(select "courseGroups".name from "courseGroups"
  where "courseGroups".id = sessions."groupId")`.as('groupName');

/** For a query on `assignments`: it was set for the student's group when it fell due, or they have work or marks in it. */
export function assignmentIsFor(studentId: Value): Expression<SqlBool> {
  return sql<SqlBool>`(${inGroup('assignments.groupId', studentId, sql.ref('assignments.dueAt'))}
    or exists (select 1 from submissions as handed
      where handed."assignmentId" = assignments.id and handed."studentId" = ${studentId}))`;
}

/** For a query on `assignments`. */
export function excusedFrom(studentId: Value): Expression<SqlBool> {
  return sql<SqlBool>`exists (select 1 from "excusedWork"
    where "excusedWork"."assignmentId" = assignments.id and "excusedWork"."studentId" = ${studentId})`;
}
