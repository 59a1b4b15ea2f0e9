import { sql } from 'kysely';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';

/** Nothing is noted while the exam has no forms, since every later form could choose these papers. */
export async function noteLatePapers(db: Db, examId: string, paperIds: string[], addedAt: string): Promise<void> {
  if (!(await db.selectFrom('examForms').select('id').where('examId', '=', examId).limit(1).executeTakeFirst())) return;
  const rows = paperIds.map((paperId) => ({ paperId, addedAt }));
  await inChunks(rows, (chunk) => db.insertInto('latePapers').values(chunk).execute());
}

/** For those of the papers that came late: the students of its course whose form was sent before, and so lacks it. */
export async function formsBeforePapers(
  db: Db,
  paperIds: string[],
  statuses: readonly string[],
): Promise<Map<string, Set<string>>> {
  const rows = await db
    .selectFrom('latePapers')
    .innerJoin('papers', 'papers.id', 'latePapers.paperId')
    .innerJoin('enrolments', 'enrolments.courseId', 'papers.courseId')
    .innerJoin('examForms', (join) =>
      join.onRef('examForms.examId', '=', 'papers.examId').onRef('examForms.studentId', '=', 'enrolments.studentId'),
    )
    .select(['papers.id', sql<string>`string_agg(cast(enrolments."studentId" as text), ',')`.as('students')])
    .where('latePapers.paperId', 'in', paperIds)
    .where(sql.ref('examForms.status'), 'in', statuses)
    .whereRef('submittedAt', '<=', 'addedAt')
    .where(
      sql<boolean>`not exists (select 1 from "formPapers" where "formId" = "examForms".id and "formPapers"."paperId" = papers.id)`,
    )
    .groupBy('papers.id')
    .execute();
  return new Map(rows.map(({ id, students }) => [id, new Set(students.split(','))]));
}
