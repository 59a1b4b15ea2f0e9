import { distributionOf, type MarkCount, type PaperDistribution } from '#models/results/distribution';
import { groupBy } from '#models/base/group-by';
import type { MarkedPaper } from '#models/results/marks.api';
import type { Db } from '../../storage/database';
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
  return counts.innerJoin('users', 'users.id', 'marks.studentId').where('users.cohortId', '=', cohortId).execute();
}

/** Each paper with the distribution of its marks. A cohort narrows those that are published. */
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
      for (const paper of chunk)
        figures.push({ ...paper, ...distributionOf(counts.get(paper.paperId) ?? [], paper.maxMarks) });
    },
    PAPERS_AT_A_TIME,
  );
  return figures;
}
