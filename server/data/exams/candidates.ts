import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { stillEnrolled } from '../query/scopes';

/** For a query on `enrolments`: the student is still on the course, or stayed until its term ended. */
export function notWithdrawn(today: string): Expression<SqlBool> {
  return sql<SqlBool>`(${stillEnrolled(today)} or enrolments."to" >= (select its."end" from terms as its
    join courses as taken on taken."termId" = its.id where taken.id = enrolments."courseId"))`;
}

type Entries = SelectQueryBuilder<Tables, 'formPapers' | 'examForms' | 'papers' | 'enrolments', object>;

/** Leaving after a paper neither loses its mark nor escapes it. */
const SAT_BEFORE_LEAVING = sql<SqlBool>`(enrolments."to" >= papers."satOn" or exists (select 1 from marks as given
  where given."paperId" = papers.id and given."studentId" = enrolments."studentId"))`;

/** The papers on forms of any status, less those of courses that the student left before sitting them. */
export function chosenPapers(db: Db, today: string): Entries {
  return db
    .selectFrom('formPapers')
    .innerJoin('examForms', 'examForms.id', 'formPapers.formId')
    .innerJoin('papers', 'papers.id', 'formPapers.paperId')
    .innerJoin('enrolments', (join) =>
      join
        .onRef('enrolments.courseId', '=', 'papers.courseId')
        .onRef('enrolments.studentId', '=', 'examForms.studentId'),
    )
    .where((eb) => eb.or([notWithdrawn(today), SAT_BEFORE_LEAVING]));
}

/** Who sits what: one row for each accepted student and paper. The caller filters it and selects its columns. */
export function candidates(db: Db, today: string): Entries {
  // Nearly every form is accepted. The empty string keeps SQLite from starting at the status index, and reading them all.
  return chosenPapers(db, today).where(sql`${sql.ref('examForms.status')} || ''`, '=', 'accepted');
}

export async function candidateCounts(db: Db, today: string, paperIds: string[]): Promise<Map<string, number>> {
  const rows = await candidates(db, today)
    .select((eb) => ['formPapers.paperId', eb.fn.countAll<number>().as('count')])
    .where('formPapers.paperId', 'in', paperIds)
    .groupBy('formPapers.paperId')
    .execute();
  return new Map(rows.map(({ paperId, count }) => [paperId, count]));
}
