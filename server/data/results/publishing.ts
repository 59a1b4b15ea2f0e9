import { sql } from 'kysely';
import type { Parsed, Reply } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { codeKey } from '#models/courses/course';
import { hundredths } from '#models/results/mark';
import type { MarkedPaper } from '#models/results/marks.api';
import type { publishingApi } from '#models/results/results.api';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';
import { candidates } from '../exams/candidates';
import { pagedByPaper, PAPER_HEADING } from './marked-papers';
import { candidateMarks, MARK, STUDENT, withMarks } from './marks';
import { withMaxMarks } from './max-marks';
import { matches } from '../query/paging';
import type { Viewer } from '../query/scopes';

export async function countCandidates(db: Db, today: string, examId: string): Promise<number> {
  const counted = candidates(db, today).select(({ fn }) =>
    fn.count<number>('examForms.studentId').distinct().as('count'),
  );
  return (await counted.where('examForms.examId', '=', examId).executeTakeFirstOrThrow()).count;
}

export async function listCandidates(
  viewer: Viewer,
  { id, only, ...paging }: Parsed<typeof publishingApi.candidates>,
): Promise<Reply<typeof publishingApi.candidates>> {
  const rows = candidateMarks(viewer.db, viewer.today)
    .innerJoin('users', 'users.id', 'examForms.studentId')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .innerJoin('terms', 'terms.id', 'exams.termId')
    .leftJoin('publishedPapers', 'publishedPapers.paperId', 'papers.id')
    .select([...PAPER_HEADING, ...STUDENT, ...MARK])
    .where((eb) => (only === 'blank' ? eb('marks.paperId', 'is', null) : eb.and({ 'marks.code': only })))
    .where(matches(paging.q, 'users.search', 'courses.search'))
    .orderBy('codeKey')
    .orderBy('papers.id')
    .orderBy('users.search');
  const { items, total } = await pagedByPaper(viewer, { examId: id }, paging, (ids) =>
    rows.where('formPapers.paperId', 'in', ids),
  );
  return { items: items.map((row) => withMarks(withMaxMarks(row))), total };
}

/** Fixes each paper's course as it is now, with its scale and class average, and puts moderation into its marks. */
export async function freezePapers(db: Db, papers: (MarkedPaper & { classAverage: number | null })[]): Promise<void> {
  await inChunks(papers, async (chunk) => {
    const courses = await db
      .selectFrom('papers')
      .innerJoin('courses', 'courses.id', 'papers.courseId')
      .select(['papers.id', 'credits'])
      .where(
        'papers.id',
        'in',
        chunk.map(({ paperId }) => paperId),
      )
      .execute();
    const credits = new Map(courses.map((course) => [course.id, course.credits]));
    const rows = chunk.map(({ paperId, courseCode, courseTitle, scale, classAverage }) => ({
      paperId,
      courseCode,
      courseKey: codeKey(courseCode),
      courseTitle,
      credits: credits.get(paperId) ?? null,
      scale: JSON.stringify(scale),
      classAverage: stored(classAverage),
    }));
    await db.insertInto('publishedPapers').values(rows).execute();
  });
  for (const { paperId, addedMarks, maxMarks } of papers.filter((paper) => paper.addedMarks > 0)) {
    const [raised, most] = [sql<number>`hundredths + ${hundredths(addedMarks)}`, hundredths(maxMarks)];
    await db
      .updateTable('marks')
      .set({
        rawHundredths: sql`hundredths`,
        hundredths: sql`case when ${raised} > ${most} then ${most} else ${raised} end`,
      })
      .where('paperId', '=', paperId)
      .where('hundredths', '<', most)
      .execute();
  }
}

/** For a revision of the whole course: its published papers take its present code, title and credits. */
export async function renewPapers(
  db: Db,
  course: { id: string; code: string; title: string; credits: number | null },
): Promise<void> {
  await db
    .updateTable('publishedPapers')
    .set({
      courseCode: course.code,
      courseKey: codeKey(course.code),
      courseTitle: course.title,
      credits: course.credits,
    })
    .where('paperId', 'in', db.selectFrom('papers').select('id').where('courseId', '=', course.id))
    .execute();
}

export async function coursesOfExam(db: Db, examId: string, studentId?: string): Promise<string[]> {
  const own = db
    .selectFrom('enrolments')
    .select('courseId')
    .where('studentId', '=', studentId ?? '');
  const courses = db.selectFrom('papers').select('courseId as id').distinct().where('examId', '=', examId);
  return idsOf(await courses.$if(!!studentId, (all) => all.where('courseId', 'in', own)).execute());
}

export async function setClassAverage(db: Db, paperId: string, average: number | null): Promise<void> {
  await db
    .updateTable('publishedPapers')
    .set({ classAverage: stored(average) })
    .where('paperId', '=', paperId)
    .execute();
}

function stored(average: number | null): number | null {
  return average && hundredths(average);
}

export async function candidatePaperIds(db: Db, today: string, examId: string, studentId: string): Promise<string[]> {
  const papers = candidates(db, today)
    .select('papers.id')
    .where((eb) => eb.and({ 'examForms.examId': examId, 'examForms.studentId': studentId }));
  return idsOf(await papers.execute());
}
