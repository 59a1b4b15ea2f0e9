import type { Insertable, SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { describeMark, markOf, type Mark } from '#models/results/mark';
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
    .select(['reEvaluations.id', 'reason', 'requestedAt', 'reEvaluations.status', 'answer']) as Requests;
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

/** Does nothing unless a request is waiting. */
export async function answerRequest(
  db: Db,
  { paperId, studentId }: Whose,
  status: 'revised' | 'upheld',
  answer: string,
): Promise<void> {
  await db
    .updateTable('reEvaluations')
    .set({ status, answer })
    .where((eb) => eb.and({ paperId, studentId, status: 'pending' }))
    .execute();
}

export async function reviseMark(db: Db, before: Result, mark: Mark, revisionReason: string): Promise<void> {
  await db
    .updateTable('marks')
    .set({ ...storedMark(mark), revisedFrom: describeMark(markOf(before)), revisionReason })
    .where((eb) => eb.and({ paperId: before.paperId, studentId: before.studentId }))
    .execute();
}
