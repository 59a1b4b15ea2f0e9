import { sql, type Expression, type SqlBool } from 'kysely';
import { DUTIES, dutiesCovering, type Duty } from '#models/access/duties';
import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';

export function storedDuties(duties: readonly Duty[]): string {
  return duties.join(' ');
}

export function readDuties(stored: string): Duty[] {
  return stored ? DUTIES.filter((duty) => stored.includes(duty)) : [];
}

/** For a query on `users`. */
export function holdsDuty(duty: Duty): Expression<SqlBool> {
  const tests = dutiesCovering(duty).map((held) => sql`users.duties like ${`%${held}%`}`);
  return sql<SqlBool>`(users.role = 'admin' and (${sql.join(tests, sql` or `)}))`;
}

const selectTaught = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('courseFaculty').select('courseId').where('userId', '=', userId).limit(1),
);

export async function teachesACourse(db: Db, userId: string): Promise<boolean> {
  return (await selectTaught(db, { userId })).length > 0;
}

export async function setDepartmentHead(db: Db, departmentId: string, userId: string | null): Promise<void> {
  await db.deleteFrom('departmentHeads').where('departmentId', '=', departmentId).execute();
  if (userId) await db.insertInto('departmentHeads').values({ departmentId, userId }).execute();
}

export async function endHeadships(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('departmentHeads').where('userId', '=', userId).execute();
}

/** The active head of this person's department, if there is one. It may be the person. */
export async function headIdsOver(db: Db, personId: string): Promise<string[]> {
  const heads = db
    .selectFrom('users as member')
    .innerJoin('departmentHeads', 'departmentHeads.departmentId', 'member.departmentId')
    .innerJoin('users as head', 'head.id', 'departmentHeads.userId')
    .select('head.id')
    .where('member.id', '=', personId)
    .where('head.active', '=', true);
  return idsOf(await heads.execute());
}
