import type { Role } from '#models/access/roles';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

export type TwoStep = Tables['twoSteps'];

const selectTwoStep = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('twoSteps').selectAll().where('userId', '=', userId),
);

export async function findTwoStep(db: Db, userId: string): Promise<TwoStep | undefined> {
  return (await selectTwoStep(db, { userId }))[0];
}

export async function saveTwoStep(db: Db, row: TwoStep): Promise<void> {
  await db
    .insertInto('twoSteps')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** False if it was not on. */
export async function deleteTwoStep(db: Db, userId: string): Promise<boolean> {
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  return (await db.deleteFrom('twoSteps').where('userId', '=', userId).returning('userId').execute()).length > 0;
}

export async function recoveryCodeHashes(db: Db, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('recoveryCodes').select('codeHash').where('userId', '=', userId).execute();
  return rows.map(({ codeHash }) => codeHash);
}

export async function replaceRecoveryCodes(db: Db, userId: string, hashes: string[]): Promise<void> {
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(hashes.map((codeHash) => ({ userId, codeHash })))
    .execute();
}

export async function deleteRecoveryCode(db: Db, userId: string, codeHash: string): Promise<void> {
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).where('codeHash', '=', codeHash).execute();
}

export async function requiredRoles(db: Db): Promise<Role[]> {
  const rows = await db.selectFrom('twoStepRoles').select('requiredRole').orderBy('requiredRole').execute();
  return rows.map(({ requiredRole }) => requiredRole);
}

export async function saveRequiredRoles(db: Db, roles: Role[]): Promise<void> {
  await db.deleteFrom('twoStepRoles').execute();
  if (roles.length === 0) return;
  await db
    .insertInto('twoStepRoles')
    .values(roles.map((requiredRole) => ({ requiredRole })))
    .execute();
}

export function countTwoStepUse(db: Db): Promise<{ role: Role; people: number; using: number }[]> {
  return db
    .selectFrom('users')
    .leftJoin('twoSteps', 'twoSteps.userId', 'users.id')
    .select(({ fn }) => ['role', fn.countAll<number>().as('people'), fn.count<number>('twoSteps.userId').as('using')])
    .where('active', '=', true)
    .groupBy('role')
    .execute();
}
