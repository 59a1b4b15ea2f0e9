import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';
import { idsOf } from '#models/base/ids';

/** For a query on `enrolments`. */
export const HAS_RESULT = sql<boolean>`exists (select 1 from "courseResults" join "resultSheets" on "resultSheets".id = "sheetId"
  where "courseResults"."studentId" = enrolments."studentId" and "resultSheets"."courseId" = enrolments."courseId")`;

/** The programme of the student in `column`. */
export function programmeOf(column: string): RawBuilder<string | null> {
  return sql`(select version."programmeId" from "studentRecords" as record
    join "programmeVersions" as version on version.id = record."versionId" where record."studentId" = ${sql.ref(column)})`;
}

/** The cohort that the student in one column was in while they took the course in the other. */
export function cohortInCourse(courseColumn: string, studentColumn: string): RawBuilder<string | null> {
  const student = sql.ref(studentColumn);
  // Without the cast, SQLite would compare it with an id as a number with text.
  return sql`cast(coalesce(
    (select past."cohortId" from "pastPlacements" as past where past."courseId" = ${sql.ref(courseColumn)} and past."studentId" = ${student}),
    (select member."cohortId" from users as member where member.id = ${student})) as bigint)`;
}

/**
 * Call it before these students change cohort, department or programme. Their courses that are over, or in which they have
 * sat a paper, stay with where they are now. What was never set is not kept, so a first cohort reaches back.
 */
export async function keepPlacements(db: Db, studentIds: readonly string[], today: string): Promise<void> {
  const hasSat = sql<boolean>`exists (select 1 from papers join marks on marks."paperId" = papers.id
    where papers."courseId" = courses.id and marks."studentId" = users.id)`;
  const kept = (column: string): RawBuilder<string> =>
    sql`coalesce(${sql.ref(`pastPlacements.${column}`)}, ${sql.ref(`excluded.${column}`)})`;
  await db
    .insertInto('pastPlacements')
    .columns(['courseId', 'studentId', 'cohortId', 'departmentId', 'programmeId'])
    .expression(
      db
        .selectFrom('users')
        .innerJoin('enrolments', 'enrolments.studentId', 'users.id')
        .innerJoin('courses', 'courses.id', 'enrolments.courseId')
        .innerJoin('terms', 'terms.id', 'courses.termId')
        .select([
          'courseId',
          'studentId',
          'users.cohortId',
          'users.departmentId',
          programmeOf('users.id').as('programmeId'),
        ])
        .where('users.id', 'in', studentIds)
        .where((eb) => eb.or([eb('terms.end', '<', today), hasSat, HAS_RESULT])),
    )
    .onConflict((conflict) =>
      conflict.columns(['courseId', 'studentId']).doUpdateSet({
        cohortId: kept('cohortId'),
        departmentId: kept('departmentId'),
        programmeId: kept('programmeId'),
      }),
    )
    .execute();
}

/** Those who were in a cohort for their courses of that term; or who are in it now, and took none. */
export async function cohortInTerm(db: Db, cohortId: string, termId: string): Promise<Set<string>> {
  const then = db
    .selectFrom('pastPlacements')
    .innerJoin('courses', 'courses.id', 'courseId')
    .select('pastPlacements.cohortId')
    .where('termId', '=', termId)
    .where('studentId', '=', sql.ref<string>('users.id'))
    .limit(1);
  const members = db
    .selectFrom('users')
    .select('id')
    .where(sql`cast(coalesce(${then}, users."cohortId") as bigint)`, '=', cohortId);
  return new Set(idsOf(await members.execute()));
}
