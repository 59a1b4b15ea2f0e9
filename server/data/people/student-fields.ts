import { sql, type Expression, type SqlBool } from 'kysely';
import { fold } from '#models/base/search';
import type { FieldValues, StudentField } from '#models/people/student-fields';
import type { Db } from '../../storage/database';

export async function listFields(db: Db): Promise<StudentField[]> {
  const rows = await db.selectFrom('studentFields').select(['id', 'name', 'kind', 'choices']).orderBy('id').execute();
  return rows.map((row) => ({ ...row, choices: JSON.parse(row.choices) as string[] }));
}

/** Gives its id. */
export async function saveField(
  db: Db,
  { id, name, kind, choices }: Omit<StudentField, 'id'> & { id?: string },
): Promise<string> {
  const row = { name, kind, search: fold(name), choices: JSON.stringify(choices) };
  const saved = id
    ? db.updateTable('studentFields').set(row).where('id', '=', id).returning('id')
    : db.insertInto('studentFields').values(row).returning('id');
  return (await saved.executeTakeFirstOrThrow()).id;
}

export async function deleteField(db: Db, id: string): Promise<void> {
  await db.deleteFrom('studentFields').where('id', '=', id).execute();
}

export function readValues(stored: string | null): FieldValues {
  return stored ? (JSON.parse(stored) as FieldValues) : {};
}

/** The columns of `studentRecords` that hold these values. Empty ones are dropped. */
export function storedValues(values: FieldValues): { fields: string | null; search: string | null } {
  const entries = Object.entries(values).filter(([, value]) => value !== '');
  if (entries.length === 0) return { fields: null, search: null };
  const folded = entries.map(([id, value]): [string, string] => [id, fold(value)]);
  return { fields: JSON.stringify(Object.fromEntries(entries)), search: JSON.stringify(Object.fromEntries(folded)) };
}

/** The student in `column` has this value, in any letter case. JSON escapes quotes, so the pair cannot occur inside a value. */
export function hasFieldValue(column: string, fieldId: string, value: string): Expression<SqlBool> {
  const pair = JSON.stringify({ [fieldId]: fold(value) }).slice(1, -1);
  return sql<SqlBool>`exists (select 1 from "studentRecords" as record
    where record."studentId" = ${sql.ref(column)} and replace(record.search, ${pair}, '') <> record.search)`;
}

/** Everyone who has a value in this field, with all of their values. */
export async function holdersOf(db: Db, fieldId: string): Promise<{ studentId: string; values: FieldValues }[]> {
  const rows = await db
    .selectFrom('studentRecords')
    .select(['studentId', 'fields'])
    .where('fields', 'like', `%"${fieldId}":%`)
    .execute();
  return rows
    .map(({ studentId, fields }) => ({ studentId, values: readValues(fields) }))
    .filter(({ values }) => fieldId in values);
}
