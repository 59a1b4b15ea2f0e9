import type { Insertable } from 'kysely';
import type { SignedInUser } from '#models/people/user';
import { isAdministrator } from '#models/access/who';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import type { Campus } from '../people/institution';
import { USER_COLUMNS } from '../people/users';
import { readDuties, teachesACourse } from '../people/duties';

export interface SignIn extends Campus {
  id: string;
  generation: number;
  startedAt: string;
  refreshedAt: string;
  shared: boolean;
  mustChangePassword: boolean;
  mustSetUpTwoStep: boolean;
  user: SignedInUser;
}

const selectSignIn = prepared((db, { proofHash }: { proofHash: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .leftJoin('twoStepRoles', 'twoStepRoles.requiredRole', 'users.role')
    .leftJoin('twoSteps', 'twoSteps.userId', 'users.id')
    .leftJoin('departmentHeads', 'departmentHeads.userId', 'users.id')
    .crossJoin('institution')
    .select(USER_COLUMNS)
    .select(['signIns.id as signInId', 'generation', 'signIns.createdAt as startedAt', 'refreshedAt', 'temporaryUntil'])
    .select([
      'campusId',
      'institution.name as institutionName',
      'timeZone',
      'currency',
      'accent',
      'attendanceThreshold',
    ])
    .select([
      'signIns.shared',
      'requiredRole',
      'twoSteps.since as twoStepSince',
      'duties',
      'departmentHeads.userId as headId',
    ])
    .where('proofHash', '=', proofHash),
);

/** Read afresh for every request, so that a sign-out, a deactivation or a change of duties counts at once. */
export async function findSignIn(db: Db, proofHash: string): Promise<SignIn | undefined> {
  const [row] = await selectSignIn(db, { proofHash });
  if (!row) return undefined;
  const { id, email, name, role, departmentId, studentNo, active, createdAt } = row;
  const teaches = isAdministrator(role) ? await teachesACourse(db, id) : role === 'faculty';
  const [duties, isHead] = [readDuties(row.duties), row.headId !== null];
  return {
    id: row.signInId,
    generation: row.generation,
    startedAt: row.startedAt,
    refreshedAt: row.refreshedAt,
    shared: row.shared,
    mustChangePassword: row.temporaryUntil !== null,
    mustSetUpTwoStep: row.requiredRole !== null && row.twoStepSince === null,
    user: { id, email, name, role, departmentId, studentNo, active, createdAt, duties, teaches, isHead },
    campusId: row.campusId,
    institution: {
      name: row.institutionName,
      timeZone: row.timeZone,
      currency: row.currency,
      accent: row.accent,
      attendanceThreshold: row.attendanceThreshold,
    },
  };
}

/** Undefined once it has ended. */
export async function signInStart(db: Db, id: string): Promise<string | undefined> {
  return (await db.selectFrom('signIns').select('createdAt').where('id', '=', id).executeTakeFirst())?.createdAt;
}

const MOST_LISTED = 100;

/** The most recently used first. */
export function listSignIns(
  db: Db,
  userId: string,
  { startedAfter, refreshedAfter }: { startedAfter: string; refreshedAfter: string },
): Promise<{ id: string; userAgent: string; createdAt: string; refreshedAt: string; shared: boolean }[]> {
  return db
    .selectFrom('signIns')
    .select(['id', 'userAgent', 'createdAt', 'refreshedAt', 'shared'])
    .where('userId', '=', userId)
    .where('createdAt', '>', startedAfter)
    .where('refreshedAt', '>', refreshedAfter)
    .orderBy('refreshedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_LISTED)
    .execute();
}

export async function insertSignIn(db: Db, signIn: Insertable<Tables['signIns']>): Promise<void> {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function advanceSignIn(
  db: Db,
  id: string,
  refresh: Pick<Tables['signIns'], 'generation' | 'attemptHash' | 'refreshedAt'>,
): Promise<void> {
  await db.updateTable('signIns').set(refresh).where('id', '=', id).execute();
}

export async function lastAttemptHash(db: Db, id: string): Promise<string | null | undefined> {
  return (await db.selectFrom('signIns').select('attemptHash').where('id', '=', id).executeTakeFirst())?.attemptHash;
}

export async function deleteSignIn(db: Db, id: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', id).execute();
}

/** False if that person has no such sign-in. */
export async function deleteOwnSignIn(db: Db, userId: string, id: string): Promise<boolean> {
  const own = db.deleteFrom('signIns').where('userId', '=', userId).where('id', '=', id);
  return (await own.returning('id').execute()).length > 0;
}

export async function deleteSignInsOf(db: Db, userIds: string[], exceptId?: string): Promise<void> {
  const all = db.deleteFrom('signIns').where('userId', 'in', userIds);
  await (exceptId ? all.where('id', '!=', exceptId) : all).execute();
}

export async function deleteSignInsIdleSince(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('signIns').where('refreshedAt', '<', instant).execute();
}
