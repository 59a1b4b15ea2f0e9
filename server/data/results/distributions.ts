import { distributionOf, type MarkCount, type PaperDistribution } from '#models/results/distribution';
import { groupBy } from '#models/base/group-by';
import { moderated } from '#models/results/mark';
import type { MarkedPaper } from '#models/results/marks.api';
import type { Db } from '../../storage/database';
import { cohortInCourse } from '../people/placements';
import { inChunks } from '../query/bulk';
import { PAPERS_AT_A_TIME } from './marked-papers';
import { candidateMarks, MARK, withMarks } from './marks';

type Counts = (MarkCount & { paperId: string })[];

function countCandidates(db: Db, today: string, paperIds: string[]): Promise<Counts> {
  return candidateMarks(db, today)
    .select(({ fn }) => ['formPapers.paperId', ...MARK, fn.countAll<number>().as('count')])
    .where('formPapers.paperId', 'in', paperIds)
    .groupBy(['formPapers.paperId', 'marks.hundredths', 'marks.code'])
    .execute();
}

function countPublished(db: Db, paperIds: string[], cohortId: string | undefined): Promise<Counts> {
  const counts = db
    .selectFrom('marks')
    .select(({ fn }) => ['marks.paperId', ...MARK, fn.countAll<number>().as('count')])
    .where('marks.paperId', 'in', paperIds)
    .groupBy(['marks.paperId', 'marks.hundredths', 'marks.code']);
  if (!cohortId) return counts.execute();
  return counts
    .innerJoin('papers', 'papers.id', 'marks.paperId')
    .where(cohortInCourse('papers.courseId', 'marks.studentId'), '=', cohortId)
    .execute();
}

export function mapMarks(counts: readonly MarkCount[], to: (marks: number) => number): MarkCount[] {
  return counts.map((each) => (each.marks === null ? each : { ...each, marks: to(each.marks) }));
}

/** The marks that have been entered, before any moderation that is still to come. */
export async function enteredCounts(db: Db, paperId: string): Promise<MarkCount[]> {
  return (await countPublished(db, [paperId], undefined)).map(withMarks);
}

/** Each paper with the distribution of its marks, as moderated. A cohort narrows those that are published. */
export async function withDistributions<Paper extends MarkedPaper>(
  { db, today }: { db: Db; today: string },
  papers: readonly Paper[],
  cohortId?: string,
): Promise<(Paper & PaperDistribution)[]> {
  const figures: (Paper & PaperDistribution)[] = [];
  await inChunks(
    papers,
    async (chunk) => {
      const paperIdsWhere = (published: boolean): string[] =>
        chunk.filter(({ status }) => published === (status === 'published')).map(({ paperId }) => paperId);
      const [done, open] = [paperIdsWhere(true), paperIdsWhere(false)];
      const rows = [
        ...(done.length > 0 ? await countPublished(db, done, cohortId) : []),
        ...(open.length > 0 ? await countCandidates(db, today, open) : []),
      ];
      const counts = groupBy(rows.map(withMarks), ({ paperId }) => paperId);
      for (const paper of chunk) {
        const { maxMarks, scale, addedMarks, status } = paper;
        const raw: MarkCount[] = counts.get(paper.paperId) ?? [];
        const own = status === 'published' ? raw : mapMarks(raw, (marks) => moderated(marks, addedMarks, maxMarks));
        figures.push({ ...paper, ...distributionOf(own, maxMarks, scale) });
      }
    },
    PAPERS_AT_A_TIME,
  );
  return figures;
}
