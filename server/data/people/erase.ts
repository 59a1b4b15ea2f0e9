import { sql } from 'kysely';
import type { Db } from '../../storage/database';
import { STUDENT_PLACES } from './student-places';

/** Their own uploads, and what others attached to their records. */
export async function filesAbout(db: Db, studentId: string): Promise<string[]> {
  const { rows } = await sql<{ fileId: string | null }>`
    select id as "fileId" from files where "uploadedBy" = ${studentId}
    union select "photoFileId" from "studentRecords" where "studentId" = ${studentId}
    union select "fileId" from absences where "studentId" = ${studentId}
    union select "feedbackFileId" from submissions where "studentId" = ${studentId}`.execute(db);
  return rows.flatMap(({ fileId }) => fileId ?? []);
}

export async function eraseEverywhere(db: Db, studentId: string): Promise<void> {
  const submissions = db.selectFrom('submissions').select('id').where('studentId', '=', studentId);
  await db.deleteFrom('submissionFiles').where('submissionId', 'in', submissions).execute();
  for (const [name, { erase }] of Object.entries(STUDENT_PLACES)) {
    const [table = '', column = ''] = name.split('.');
    const own = sql`where ${sql.id(column)} = ${studentId}`;
    if (erase === 'delete') await sql`delete from ${sql.table(table)} ${own}`.execute(db);
    if (typeof erase !== 'object') continue;
    const blanks = Object.entries(erase).map(([each, value]) => sql`${sql.id(each)} = ${value}`);
    await sql`update ${sql.table(table)} set ${sql.join(blanks)} ${own}`.execute(db);
  }
}
