import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page, Paging } from '#models/base/fields';
import { describeMark, type Mark } from '#models/results/mark';
import type { Result } from '#models/results/result';
import type { ReEvaluation, revisionsApi } from '#models/results/results.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { PAPER_HEADING, papersInFull } from './marked-papers';
import { MARK, storedMark, STUDENT, withMarks } from './marks';
import { withMaxMarks } from './max-marks';
import { matches, paged } from '../query/paging';

type Whose = Pick<Result, 'paperId' | 'studentId'>;
type Requests = SelectQueryBuilder<Tables, 'reEvaluations' | 'users' | 'courses', ReEvaluation>;

function selectRequests(db: Db): Requests {
  return papersInFull(db)
    .innerJoin('reEvaluations', 'reEvaluations.paperId', 'papers.id')
    .innerJoin('users', 'users.id', 'reEvaluations.studentId')
    .innerJoin('marks', (join) =>
      join.onRef('marks.paperId', '=', 'papers.id').onRef('marks.studentId', '=', 'users.id'),
    )
    .select([...PAPER_HEADING, ...STUDENT, ...MARK])
    .select(['reEvaluations.id', 'reason', 'requestedAt', 'reEvaluations.status', 'answer']) as unknown as Requests;
}

const asRequest = (row: ReEvaluation): ReEvaluation => withMarks(withMaxMarks(row));

export async function findRequest(db: Db, id: string): Promise<ReEvaluation | undefined> {
  const row = await selectRequests(db).where('reEvaluations.id', '=', id).executeTakeFirst();
  return row && asRequest(row);
}

export async function listRequests(db: Db, filter: Parsed<typeof revisionsApi.requests>): Promise<Page<ReEvaluation>> {
  const requests = selectRequests(db)
    .where((eb) => eb.and({ 'reEvaluations.status': filter.status }))
    .where(matches(filter.q, 'users.search', 'courses.search'))
    .orderBy('reEvaluations.id', filter.status === 'pending' ? 'asc' : 'desc');
  const { items, total } = await paged(requests, filter);
  return { items: items.map(asRequest), total };
}

export async function insertRequest(db: Db, request: Insertable<Tables['reEvaluations']>): Promise<string> {
  return (await db.insertInto('reEvaluations').values(request).returning('id').executeTakeFirstOrThrow()).id;
}

export async function deleteRequest(db: Db, { paperId, studentId }: Whose): Promise<void> {
  await db
    .deleteFrom('reEvaluations')
    .where((eb) => eb.and({ paperId, studentId }))
    .execute();
}

/** It replaces any earlier answer, so that a mark that was kept and later revised shows only that. */
export async function answerRequest(
  db: Db,
  { paperId, studentId }: Whose,
  status: 'revised' | 'upheld',
  answer: string,
): Promise<void> {
  await db
    .updateTable('reEvaluations')
    .set({ status, answer })
    .where((eb) => eb.and({ paperId, studentId }))
    .execute();
}

export async function reviseMark(
  db: Db,
  { paperId, studentId }: Whose,
  from: Mark,
  to: Mark,
  revisionReason: string,
): Promise<void> {
  const revised = { ...storedMark(to), rawHundredths: null, revisedFrom: describeMark(from), revisionReason };
  await db
    .insertInto('marks')
    .values({ paperId, studentId, ...revised })
    .onConflict((conflict) => conflict.columns(['paperId', 'studentId']).doUpdateSet(revised))
    .execute();
}

export function listReviews(
  db: Db,
  paging: Paging,
): Promise<Page<{ courseId: string; courseCode: string; courseTitle: string; termName: string }>> {
  const courses = db
    .selectFrom('resultReviews')
    .innerJoin('courses', 'courses.id', 'resultReviews.courseId')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courseId', 'code as courseCode', 'title as courseTitle', 'terms.name as termName'])
    .where(matches(paging.q, 'courses.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('codeKey')
    .orderBy('courseId');
  return paged(courses, paging);
}

/** Gives those that were on the list. */
export async function closeReviews(db: Db, courseIds: string[]): Promise<string[]> {
  const closed = await db
    .deleteFrom('resultReviews')
    .where('courseId', 'in', courseIds)
    .returning('courseId')
    .execute();
  return closed.map(({ courseId }) => courseId);
}
