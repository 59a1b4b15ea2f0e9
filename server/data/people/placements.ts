import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../storage/database';

/** The programme of the student in `column`. */
export function programmeOf(column: string): RawBuilder<string | null> {
  return sql`(select version."programmeId" from "studentRecords" as record
    join "programmeVersions" as version on version.id = record."versionId" where record."studentId" = ${sql.ref(column)})`;
}

/** The cohort that the student in one column was in while they took the course in the other. */
export function cohortInCourse(courseColumn: string, studentColumn: string): RawBuilder<string | null> {
  const student = sql.ref(studentColumn);
  return sql`coalesce(
    (select past."cohortId" from "pastPlacements" as past where past."courseId" = ${sql.ref(courseColumn)} and past."studentId" = ${student}),
    (select member."cohortId" from users as member where member.id = ${student}))`;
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
        .where((eb) => eb.or([eb('terms.end', '<', today), hasSat])),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['courseId', 'studentId'])
        .doUpdateSet({
          cohortId: kept('cohortId'),
          departmentId: kept('departmentId'),
          programmeId: kept('programmeId'),
        }),
    )
    .execute();
}
