import { sql } from 'kysely';
import { codeKey } from '#models/courses/course';
import type { Db } from '../../storage/database';
import { referrersTo } from '../../storage/referrers';

/** The other columns of each key that a subject is part of, by `table.column`. Rows that would then be equal become one. */
export const KEYS_WITH_A_SUBJECT: Record<string, string[]> = {
  'subjectPrerequisites.subjectId': ['prerequisiteId'],
  'subjectPrerequisites.prerequisiteId': ['subjectId'],
  'programmeSubjects.subjectId': ['versionId', 'basket'],
  'distinctSubjects.subjectId': ['otherId'],
  'distinctSubjects.otherId': ['subjectId'],
};

/** Whatever refers to one subject refers to the other, which also answers to its code from now on. */
export async function moveSubject(db: Db, from: { id: string; code: string }, intoId: string): Promise<void> {
  for (const { table, column } of await referrersTo(db, 'subjects')) {
    const [name, key] = [sql.table(table), sql.id(column)];
    const alike = KEYS_WITH_A_SUBJECT[`${table}.${column}`]?.map(
      (other) => sql`twin.${sql.id(other)} = ${name}.${sql.id(other)}`,
    );
    if (alike)
      await sql`delete from ${name} where ${key} = ${from.id}
        and exists (select 1 from ${name} as twin where twin.${key} = ${intoId} and ${sql.join(alike, sql` and `)})`.execute(
        db,
      );
    await sql`update ${name} set ${key} = ${intoId} where ${key} = ${from.id}`.execute(db);
  }
  await db.deleteFrom('subjectPrerequisites').whereRef('subjectId', '=', 'prerequisiteId').execute();
  await db.deleteFrom('subjects').where('id', '=', from.id).execute();
  await db
    .insertInto('formerSubjectCodes')
    .values({ codeKey: codeKey(from.code), subjectId: intoId })
    .execute();
}
