import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { groupBy } from '#models/base/group-by';
import { compareNumbers, type CourseGroup } from '#models/courses/groups';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';
import { inGroup } from './group-scopes';

export type GroupRow = CourseGroup & { courseId: string };

function selectGroups(db: Db): SelectQueryBuilder<Tables, 'courseGroups', GroupRow> {
  const teacherName = sql<string | null>`(select users.name from users where users.id = "teacherId")`;
  return db
    .selectFrom('courseGroups')
    .select(['id', 'courseId', 'kind', 'name', 'teacherId', teacherName.as('teacherName')]);
}

const selectAll = prepared((db, { courseId }: { courseId: string }) =>
  selectGroups(db).where('courseId', '=', courseId),
);
const selectOwn = prepared((db, { courseId, studentId }: { courseId: string; studentId: string }) =>
  selectGroups(db).where('courseId', '=', courseId).where(inGroup('courseGroups.id', studentId)),
);

/** A course's groups, or those that one student is in now. */
export async function groupsOf(db: Db, courseId: string, studentId?: string): Promise<GroupRow[]> {
  const groups = await (studentId ? selectOwn(db, { courseId, studentId }) : selectAll(db, { courseId }));
  return groups.sort((a, b) => compareNumbers(a.kind, b.kind) || compareNumbers(a.name, b.name));
}

export function groupsOfCourses(db: Db, courseIds: string[]): Promise<GroupRow[]> {
  return selectGroups(db).where('courseId', 'in', courseIds).execute();
}

export function findOwnGroup(viewer: Viewer, id: string): Promise<GroupRow | undefined> {
  return selectGroups(viewer.db)
    .where('id', '=', id)
    .where(inOwnCourse(viewer, 'courseGroups.courseId'))
    .executeTakeFirst();
}

export function teachersOf(db: Db, courseIds: string[]): Promise<Tables['courseFaculty'][]> {
  return db.selectFrom('courseFaculty').select(['courseId', 'userId']).where('courseId', 'in', courseIds).execute();
}

/** The groups of this course that each student is in now. */
export async function groupIdsByStudent(db: Db, courseId: string): Promise<Map<string, string[]>> {
  const members = await db
    .selectFrom('courseGroups')
    .innerJoin('groupMembers', 'groupId', 'courseGroups.id')
    .select(['studentId', 'groupId'])
    .where('courseId', '=', courseId)
    .where('until', 'is', null)
    .execute();
  const byStudent = groupBy(members, ({ studentId }) => studentId);
  return new Map(Array.from(byStudent, ([studentId, rows]) => [studentId, rows.map(({ groupId }) => groupId)]));
}

export interface Classmate {
  studentId: string;
  name: string;
  email: string;
  studentNo: string | null;
}

export function studentsToGroup({ db, today }: Viewer, courseId: string): Promise<Classmate[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'studentId')
    .select(['studentId', 'name', 'email', 'studentNo'])
    .where('courseId', '=', courseId)
    .where(stillEnrolled(today))
    .orderBy('search')
    .orderBy('studentId')
    .execute();
}

export async function insertGroup(db: Db, group: Insertable<Tables['courseGroups']>): Promise<string> {
  return (await db.insertInto('courseGroups').values(group).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateGroup(db: Db, { id, name, teacherId }: CourseGroup): Promise<void> {
  await db.updateTable('courseGroups').set({ name, teacherId }).where('id', '=', id).execute();
}

/** The group's weekly and coming classes pass to its new teacher, unless they name someone else. */
export async function handOverClasses(
  db: Db,
  { id, teacherId }: CourseGroup,
  formerId: string | null,
  now: string,
): Promise<void> {
  const theirs = sql<boolean>`"groupId" = ${id} and ("teacherId" is null or "teacherId" = ${formerId})`;
  await db.updateTable('patterns').set({ teacherId }).where(theirs).execute();
  await db.updateTable('sessions').set({ teacherId }).where(theirs).where('start', '>', now).execute();
}

/** After a course's staff has changed: those who left it no longer have its groups or its coming classes. */
export async function dropFormerTeachers(db: Db, courseId: string, now: string): Promise<void> {
  const hasLeft = sql<boolean>`"courseId" = ${courseId}
    and "teacherId" not in (select "userId" from "courseFaculty" as staff where staff."courseId" = ${courseId})`;
  for (const table of ['courseGroups', 'patterns'] as const)
    await db.updateTable(table).set({ teacherId: null }).where(hasLeft).execute();
  await db.updateTable('sessions').set({ teacherId: null }).where(hasLeft).where('start', '>', now).execute();
}

export async function isGroupInUse(db: Db, id: string): Promise<boolean> {
  for (const table of ['patterns', 'sessions', 'assignments', 'groupDueTimes'] as const)
    if (await db.selectFrom(table).select('groupId').where('groupId', '=', id).limit(1).executeTakeFirst()) return true;
  return false;
}

export async function deleteGroup(db: Db, id: string): Promise<void> {
  await db.deleteFrom('courseGroups').where('id', '=', id).execute();
}

/** Those of the groups that have work of their own which is already due. */
export async function groupsWithPastWork(db: Db, groupIds: string[], now: string): Promise<Set<string | null>> {
  const past = db.selectFrom('assignments').select('groupId').where('groupId', 'in', groupIds).where('dueAt', '<', now);
  return new Set((await past.execute()).map(({ groupId }) => groupId));
}

export async function studentsEverIn(db: Db, groupIds: string[]): Promise<Set<string>> {
  const spells = await db.selectFrom('groupMembers').select('studentId').where('groupId', 'in', groupIds).execute();
  return new Set(spells.map(({ studentId }) => studentId));
}

/** Ends these students' spells in these groups. An empty `at` forgets that they were ever in them. */
export async function endSpells(db: Db, groupIds: string[], studentIds: string[], at: string): Promise<void> {
  await db
    .deleteFrom('groupMembers')
    .where('groupId', 'in', groupIds)
    .where('studentId', 'in', studentIds)
    .where('since', '>=', at)
    .execute();
  await db
    .updateTable('groupMembers')
    .set({ until: at })
    .where('groupId', 'in', groupIds)
    .where('studentId', 'in', studentIds)
    .where('until', 'is', null)
    .execute();
}

export function beginSpells(db: Db, spells: Insertable<Tables['groupMembers']>[]): Promise<void> {
  return inChunks(spells, (chunk) => db.insertInto('groupMembers').values(chunk).execute());
}
