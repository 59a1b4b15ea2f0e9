import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { StudyStatus } from '#models/people/student';
import type { StudentRecord } from '#models/people/students.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { prepared } from '../../storage/prepared';
import { HAS_RESULT } from './placements';

type Day = string | Expression<string>;

/** The status of the student in `column` on that day, given as a date or a column. */
export function statusOn(column: string, day: Day): RawBuilder<StudyStatus> {
  return sql`coalesce((select spell.status from "studentStatuses" as spell
    where spell."studentId" = ${sql.ref(column)} and spell."from" <= ${day} order by spell."from" desc limit 1), 'studying')`;
}

/** Only those who are studying are billed, registered and put on new registers. */
export function isStudying(column: string, day: Day): Expression<SqlBool> {
  return sql<SqlBool>`${statusOn(column, day)} = 'studying'`;
}

/** What `isStudyingOn` reads. It does not tell leave from leaving, so a lecturer's phone may hold it. */
export function studyChanges(column: string): RawBuilder<string | null> {
  return sql`(select string_agg(spell."from" || case when spell.status = 'studying' then '+' else '-' end, ',')
    from "studentStatuses" as spell where spell."studentId" = ${sql.ref(column)})`;
}

const selectStatus = prepared((db, { id, day }: { id: string; day: string }) =>
  db.selectFrom('users').select(statusOn('users.id', day).as('status')).where('id', '=', id),
);

export async function statusOf(db: Db, id: string, day: string): Promise<StudyStatus | undefined> {
  return (await selectStatus(db, { id, day }))[0]?.status;
}

export function statusesOf(db: Db, studentId: string): Promise<StudentRecord['statuses']> {
  return db
    .selectFrom('studentStatuses')
    .select(['status', 'from', 'reason'])
    .where('studentId', '=', studentId)
    .orderBy('from', 'desc')
    .execute();
}

/** Those of `ids` who are students, with their status on that day and whether a later one is recorded. */
export async function studentsOn(
  db: Db,
  ids: readonly string[],
  day: string,
): Promise<{ id: string; name: string; status: StudyStatus; lastFrom: string | null }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', statusOn('users.id', day).as('status')])
    .select(sql<string | null>`(select max("from") from "studentStatuses" where "studentId" = users.id)`.as('lastFrom'))
    .where('id', 'in', ids)
    .where('role', '=', 'student')
    .orderBy('search')
    .execute();
}

/** It takes the place of whatever was recorded for that day or later. */
export async function recordStatus(
  db: Db,
  studentIds: string[],
  spell: Omit<Tables['studentStatuses'], 'studentId'>,
): Promise<void> {
  await db.deleteFrom('studentStatuses').where('studentId', 'in', studentIds).where('from', '>=', spell.from).execute();
  await inChunks(studentIds, (chunk) =>
    db
      .insertInto('studentStatuses')
      .values(chunk.map((studentId) => ({ ...spell, studentId })))
      .execute(),
  );
}

export interface Place {
  courseId: string;
  studentId: string;
  code: string;
  title: string;
}

/** The enrolments of these students that run to that day or beyond, and have no result yet. */
export function placesRunningOn(db: Db, studentIds: string[], day: string): Promise<Place[]> {
  return db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courseId', 'studentId', 'code', 'title'])
    .where('studentId', 'in', studentIds)
    .where('terms.end', '>=', day)
    .where((eb) => eb.or([eb('to', 'is', null), eb('to', '>=', day)]))
    .where(sql<SqlBool>`not ${HAS_RESULT}`)
    .orderBy('codeKey')
    .execute();
}

export async function endPlaces(db: Db, courseId: string, studentIds: string[], to: string): Promise<void> {
  await db
    .updateTable('enrolments')
    .set({ to })
    .where('courseId', '=', courseId)
    .where('studentId', 'in', studentIds)
    .execute();
}
