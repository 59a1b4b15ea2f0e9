import { sql } from 'kysely';
import { prepared } from '../../storage/prepared';
import { inChunks } from '../query/bulk';
import { integerAt, jsonRows } from '../query/json-rows';
import type { Viewer } from '../query/scopes';

const acceptForms = prepared(
  (db, { json, examId, now, adminId }: { json: string; examId: string; now: string; adminId: string }) => {
    const decision = { status: 'accepted' as const, reason: '', decidedAt: now, decidedBy: adminId };
    const row = [
      integerAt(0),
      sql`cast(${examId} as bigint)`,
      sql`'accepted'`,
      sql`''`,
      sql`${now}`,
      sql`${now}`,
      sql`cast(${adminId} as bigint)`,
    ];
    return db
      .insertInto('examForms')
      .columns(['studentId', 'examId', 'status', 'reason', 'submittedAt', 'decidedAt', 'decidedBy'])
      .expression(sql`select ${sql.join(row)} from ${jsonRows(db, json)} where true`)
      .onConflict((conflict) =>
        conflict.columns(['examId', 'studentId']).doUpdateSet(decision).where('examForms.status', '=', 'submitted'),
      )
      .returning('id');
  },
);

const addPapers = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('formPapers')
    .columns(['formId', 'paperId'])
    .expression(sql`select ${integerAt(0)}, ${integerAt(1)} from ${jsonRows(db, json)} where true`)
    .onConflict((conflict) => conflict.doNothing())
    .returning('formId'),
);

/** Gives each of these students an accepted form that has these papers. Answers whose form changed. */
export async function registerStudents(
  { db, user, now }: Pick<Viewer, 'db' | 'user'> & { now: string },
  examId: string,
  papersOf: Map<string, { id: string }[]>,
): Promise<string[]> {
  const changed = new Set<string>();
  await inChunks([...papersOf.keys()], async (chunk) => {
    const json = JSON.stringify(chunk.map((id) => [id]));
    for (const { id } of await acceptForms(db, { json, examId, now, adminId: user.id })) changed.add(id);
  });
  const forms = await db.selectFrom('examForms').select(['id', 'studentId']).where('examId', '=', examId).execute();
  await inChunks(forms, async (chunk) => {
    const entries = chunk.flatMap((form) => (papersOf.get(form.studentId) ?? []).map((paper) => [form.id, paper.id]));
    for (const { formId } of await addPapers(db, { json: JSON.stringify(entries) })) changed.add(formId);
  });
  return forms.filter(({ id }) => changed.has(id)).map(({ studentId }) => studentId);
}
