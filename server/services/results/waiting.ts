import type { Dashboard } from '#models/insights/dashboard.api';
import { pooledDistribution } from '#models/results/distribution';
import { withDistributions } from '../../data/results/distributions';
import { examsBeingMarked, listGradebooks } from '../../data/results/gradebooks';
import { allPapers, latestPublishedExamId } from '../../data/results/marked-papers';
import { listReviews } from '../../data/results/revisions';
import type { Context } from '../engine/context';

const ONE = { limit: 1, offset: 0 };

/** What stands between the exam office and published results. */
export async function resultsWaiting(context: Context): Promise<Dashboard['results']> {
  return {
    exams: await examsBeingMarked(context.db, context.today),
    toSign: (await listGradebooks(context, { ...ONE, state: 'to-sign' })).total,
    toPublish: (await listGradebooks(context, { ...ONE, state: 'to-publish' })).total,
    toReview: (await listReviews(context.db, ONE)).total,
  };
}

/** For a head: how the department did in the last published exam, and what its lecturers have yet to sign off. */
export async function departmentResults(context: Context): Promise<Dashboard['departmentResults']> {
  const examId = await latestPublishedExamId(context);
  const papers = examId ? await withDistributions(context, await allPapers(context, { examId })) : [];
  return {
    latest: papers[0] ? { ...papers[0], passRate: pooledDistribution(papers).passRate } : null,
    toSign: (await listGradebooks(context, { ...ONE, state: 'to-sign' })).total,
  };
}
