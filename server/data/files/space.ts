import { sql } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { SpaceUser } from '#models/operations/storage.api';
import type { Db } from '../../storage/database';
import type { Referrer } from '../../storage/referrers';
import { matches, paged } from '../query/paging';
import { heldByNone } from './files';

export async function spaceOf(db: Db, userId: string): Promise<{ usedBytes: number; megabytes: number | null }> {
  const { used, megabytes } = await db
    .selectFrom('files')
    .select((eb) => [
      eb.fn.sum<number | null>('sizeBytes').as('used'),
      eb.selectFrom('storageAllowances').select('megabytes').where('userId', '=', userId).as('megabytes'),
    ])
    .where('uploadedBy', '=', userId)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { usedBytes: used ?? 0, megabytes };
}

export function listSpaceUsers(
  db: Db,
  { q, ...paging }: Paging & { q?: string },
): Promise<Page<Omit<SpaceUser, 'allowedBytes'> & { megabytes: number | null }>> {
  const totals = db
    .selectFrom('files')
    .select(({ fn }) => ['uploadedBy', fn.countAll<number>().as('files'), fn.sum<number>('sizeBytes').as('usedBytes')])
    .where('removedAt', 'is', null)
    .groupBy('uploadedBy');
  const users = db
    .selectFrom(totals.as('totals'))
    .innerJoin('users', 'users.id', 'totals.uploadedBy')
    .leftJoin('storageAllowances', 'storageAllowances.userId', 'users.id')
    .select(['users.id', 'name', 'studentNo', 'role', 'totals.files', 'usedBytes', 'megabytes'])
    .where(matches(q, 'users.search'));
  return paged(users.orderBy('usedBytes', 'desc').orderBy('users.id'), paging);
}

export async function saveAllowance(db: Db, userId: string, megabytes: number | null): Promise<void> {
  await db.deleteFrom('storageAllowances').where('userId', '=', userId).execute();
  if (megabytes !== null) await db.insertInto('storageAllowances').values({ userId, megabytes }).execute();
}

/**
 * Files that only replaced submissions hold or, with a term, only that term's submissions. For one student, also those
 * that were never attached: across a campus, some of them would be on their way from a phone.
 */
export function freeableFiles(
  db: Db,
  holders: Referrer[],
  { studentId, termId }: { studentId?: string; termId?: string },
): Promise<{ id: string; sizeBytes: number; storageKey: string }[]> {
  const handedIn = db
    .selectFrom('submissionFiles')
    .innerJoin('submissions', 'submissions.id', 'submissionFiles.submissionId')
    .innerJoin('assignments', 'assignments.id', 'submissions.assignmentId')
    .innerJoin('courses', 'courses.id', 'assignments.courseId')
    .select('submissions.id')
    .where('submissionFiles.fileId', '=', sql.ref<string>('files.id'));
  const stillWanted = termId ? handedIn.where('courses.termId', '!=', termId) : handedIn.where('newest', '=', true);
  return db
    .selectFrom('files')
    .select(['id', 'sizeBytes', 'storageKey'])
    .where('removedAt', 'is', null)
    .where((eb) => eb.and({ uploadedBy: studentId }))
    .$if(!studentId || !!termId, (files) => files.where((eb) => eb.exists(handedIn)))
    .where((eb) => eb.not(eb.exists(stillWanted)))
    .where(heldByNone(holders.filter(({ table }) => table !== 'submissionFiles')))
    .execute();
}

/** Without its checksum, sending the same content again uploads it afresh. */
export async function markRemoved(db: Db, ids: string[], removedAt: string): Promise<void> {
  await db.updateTable('files').set({ removedAt, sha256: null }).where('id', 'in', ids).execute();
}
