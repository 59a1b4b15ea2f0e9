import type { Dashboard } from '#models/insights/dashboard.api';
import { examsBeingMarked, listGradebooks } from '../../data/results/gradebooks';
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
