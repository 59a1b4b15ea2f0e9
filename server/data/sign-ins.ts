import type { Insertable } from 'kysely';
import type { User } from '#models/user';
import type { Db } from '../storage/database';
import { prepared } from '../storage/prepared';
import type { Tables } from '../storage/tables';
import type { Campus } from './institution';
import { USER_COLUMNS } from './users';

export interface SignIn extends Campus {
  id: string;
  generation: number;
  startedAt: string;
  refreshedAt: string;
  mustChangePassword: boolean;
  user: User;
}

const selectSignIn = prepared((db, { proofHash }: { proofHash: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .crossJoin('institution')
    .select(USER_COLUMNS)
    .select(['signIns.id as signInId', 'generation', 'signIns.createdAt as startedAt', 'refreshedAt', 'temporaryUntil'])
    .select(['campusId', 'institution.name as institutionName', 'timeZone', 'currency', 'accent'])
    .where('proofHash', '=', proofHash),
);

/** Read afresh for every request, so that a sign-out, a deactivation or a change of role counts at once. */
export async function findSignIn(db: Db, proofHash: string): Promise<SignIn | undefined> {
  const [row] = await selectSignIn(db, { proofHash });
  if (!row) return undefined;
  const { id, email, name, role, departmentId, studentNo, active, createdAt } = row;
  return {
    id: row.signInId,
    generation: row.generation,
    startedAt: row.startedAt,
    refreshedAt: row.refreshedAt,
    mustChangePassword: row.temporaryUntil !== null,
    user: { id, email, name, role, departmentId, studentNo, active, createdAt },
    campusId: row.campusId,
    institution: { name: row.institutionName, timeZone: row.timeZone, currency: row.currency, accent: row.accent },
  };
}

export async function insertSignIn(db: Db, signIn: Insertable<Tables['signIns']>): Promise<void> {
  await db.insertInto('signIns').values(signIn).execute();
}

export async function advanceSignIn(db: Db, id: string, generation: number, now: string): Promise<void> {
  await db.updateTable('signIns').set({ generation, refreshedAt: now }).where('id', '=', id).execute();
}

export async function deleteSignIn(db: Db, id: string): Promise<void> {
  await db.deleteFrom('signIns').where('id', '=', id).execute();
}

export async function deleteSignInsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('signIns').where('userId', '=', userId).execute();
}

export async function deleteSignInsIdleSince(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('signIns').where('refreshedAt', '<', instant).execute();
}
