import type { Insertable, Selectable, Updateable } from 'kysely';
import { engineOf, type Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';

export type JobRow = Selectable<Tables['jobs']>;

export function insertJobs(db: Db, jobs: Insertable<Tables['jobs']>[]): Promise<void> {
  return inChunks(jobs, (chunk) =>
    db
      .insertInto('jobs')
      .values(chunk)
      .onConflict((conflict) => conflict.column('onceKey').doNothing())
      .execute(),
  );
}

/** Makes due those that were queued, leased or put off at a time that has not come yet. */
export async function pullBackJobs(
  db: Db,
  now: string,
  { queuedAfter, retriedAfter }: { queuedAfter: string; retriedAfter: string },
): Promise<void> {
  await db
    .updateTable('jobs')
    .set({ runAt: now, createdAt: now })
    .where('runAt', '>', now)
    .where((eb) =>
      eb.or([
        eb('createdAt', '>', queuedAfter),
        // A recurring job's key is its kind.
        eb('runAt', '>', retriedAfter).and(eb.or([eb('attempts', '>', 0), eb('onceKey', '=', eb.ref('kind'))])),
      ]),
    )
    .execute();
}

/** Takes the job that has been due longest. If its process dies, it falls due again when the lease ends. */
export function leaseJob(db: Db, kinds: string[], now: string, leaseUntil: string): Promise<JobRow | undefined> {
  const due = db
    .selectFrom('jobs')
    .select('id')
    .where('runAt', '<=', now)
    .where('kind', 'in', kinds)
    .orderBy('runAt')
    .orderBy('id')
    .limit(1);
  return db
    .updateTable('jobs')
    .set((eb) => ({ runAt: leaseUntil, attempts: eb('attempts', '+', 1) }))
    .where('id', '=', engineOf(db) === 'postgres' ? due.forUpdate().skipLocked() : due)
    .returningAll()
    .executeTakeFirst();
}

/** Matching on `attempts` keeps a process that has lost its lease from touching the job. */
export async function updateLeasedJob(db: Db, job: JobRow, changes: Updateable<Tables['jobs']>): Promise<void> {
  await db.updateTable('jobs').set(changes).where('id', '=', job.id).where('attempts', '=', job.attempts).execute();
}

export async function deleteJob(db: Db, id: string): Promise<void> {
  await db.deleteFrom('jobs').where('id', '=', id).execute();
}
