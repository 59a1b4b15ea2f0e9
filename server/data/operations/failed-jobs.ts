import { sql } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { FailedJob } from '#models/operations/operations.api';
import type { Db } from '../../storage/database';
import { paged } from '../query/paging';

/** Those that have given up, and those that will try again by themselves. */
export function listFailedJobs(db: Db, paging: Paging): Promise<Page<FailedJob>> {
  const failed = db
    .selectFrom('jobs')
    .select(['id', 'kind', 'attempts', 'createdAt', 'runAt as nextTryAt', 'lastError as error'])
    .where('lastError', 'is not', null)
    .$narrowType<{ error: string }>();
  return paged(failed.orderBy('id', 'desc'), paging);
}

/** A job that had given up gets all its tries again. Gives how many there were. */
export async function retryJobs(db: Db, ids: string[], now: string): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ runAt: now, lastError: null, attempts: sql`case when "runAt" is null then 0 else attempts end` })
    .where('id', 'in', ids)
    .where('lastError', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/** Only those that have given up: one that is due again may be running, or may recur. */
export async function discardJobs(db: Db, ids: string[]): Promise<number> {
  const discarding = db.deleteFrom('jobs').where('id', 'in', ids).where('runAt', 'is', null);
  return Number((await discarding.executeTakeFirstOrThrow()).numDeletedRows);
}

export async function countDueJobs(db: Db, now: string): Promise<number> {
  const due = db.selectFrom('jobs').where('runAt', '<=', now);
  return (await due.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}
