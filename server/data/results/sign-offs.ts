import type { Db } from '../../storage/database';

export interface SignOff {
  signedAt: string;
  signerName: string;
  digest: string;
}

export async function signOffsOf(db: Db, courseIds: string[]): Promise<Map<string, SignOff>> {
  const rows = await db
    .selectFrom('signOffs')
    .innerJoin('users', 'users.id', 'signOffs.signedBy')
    .select(['courseId', 'signedAt', 'digest', 'name as signerName'])
    .where('courseId', 'in', courseIds)
    .execute();
  return new Map(rows.map((row) => [row.courseId, row]));
}

export async function saveSignOff(
  db: Db,
  signOff: { courseId: string; signedBy: string; signedAt: string; digest: string },
): Promise<void> {
  await db
    .insertInto('signOffs')
    .values(signOff)
    .onConflict((conflict) => conflict.column('courseId').doUpdateSet(signOff))
    .execute();
}
