import type { Parsed, Reply } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { hundredths, type MarkFields } from '#models/results/mark';
import type { publishingApi } from '#models/results/results.api';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';
import { candidates } from '../exams/candidates';
import { pagedByPaper, PAPER_HEADING, PAPERS_AT_A_TIME } from './marked-papers';
import { candidateMarks, MARK, STUDENT, withMarks } from './marks';
import { withMaxMarks } from './max-marks';
import { matches } from '../query/paging';
import type { Viewer } from '../query/scopes';

export type StrayMark = MarkFields & { paperId: string; studentId: string };

/** Who is a candidate in these papers, and the marks of those who no longer are. */
export async function takeStock(
  db: Db,
  today: string,
  paperIds: string[],
): Promise<{ studentIds: string[]; strays: StrayMark[] }> {
  const studentIds = new Set<string>();
  const strays: StrayMark[] = [];
  const read = async (chunk: string[]): Promise<void> => {
    const sitting = await candidates(db, today)
      .select(['formPapers.paperId', 'examForms.studentId'])
      .where('formPapers.paperId', 'in', chunk)
      .execute();
    const marks = db
      .selectFrom('marks')
      .select(['paperId', 'studentId', ...MARK])
      .where('paperId', 'in', chunk);
    const entries = new Set(sitting.map(({ paperId, studentId }) => `${paperId} ${studentId}`));
    for (const { studentId } of sitting) studentIds.add(studentId);
    for (const mark of await marks.execute())
      if (!entries.has(`${mark.paperId} ${mark.studentId}`)) strays.push(withMarks(mark));
  };
  await inChunks(paperIds, read, PAPERS_AT_A_TIME);
  return { studentIds: [...studentIds], strays };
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

/** Fixes each paper's credits as its course has them now, with its class average. */
export async function freezePapers(db: Db, examId: string, averages: Map<string, number | null>): Promise<void> {
  const papers = await db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['papers.id as paperId', 'credits'])
    .where('examId', '=', examId)
    .execute();
  const rows = papers.map((paper) => ({
    ...paper,
    credits: paper.credits ?? 0,
    classAverage: stored(averages.get(paper.paperId) ?? null),
  }));
  await inChunks(rows, (chunk) => db.insertInto('publishedPapers').values(chunk).execute());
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
