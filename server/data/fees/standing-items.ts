import { sql, type Selectable } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import { fold } from '#models/base/search';
import type { StandingItem } from '#models/fees/standing';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { hasFieldValue } from '../people/student-fields';
import { inChunks } from '../query/bulk';
import { insertMany } from '../query/many-rows';
import { matches, paged } from '../query/paging';

type Row = Selectable<Tables['standingItems']>;
export type NewItem = Omit<StandingItem, 'id'>;
export type ListedItem = StandingItem & {
  studentName: string | null;
  studentNo: string | null;
  fieldName: string | null;
};

function toItem<More>(row: Row & More): StandingItem & Omit<More, 'headIds'> {
  return { ...row, headIds: JSON.parse(row.headIds) as string[] };
}

function rowOf({
  kind,
  label,
  studentId,
  fieldId,
  fieldValue,
  amount,
  percent,
  headIds,
  until,
}: NewItem): Omit<Row, 'id'> {
  const terms = { amount: amount ?? null, percent: percent ?? null, until: until ?? null };
  const search = fold(label, fieldValue);
  return { kind, label, studentId, fieldId, fieldValue, ...terms, search, headIds: JSON.stringify(headIds) };
}

export async function listItems(
  db: Db,
  { studentId, kind, ...paging }: Paging & { studentId?: string; kind?: StandingItem['kind'] },
): Promise<Page<ListedItem>> {
  const query = db
    .selectFrom('standingItems')
    .leftJoin('users', 'users.id', 'studentId')
    .leftJoin('studentFields', 'studentFields.id', 'fieldId')
    .selectAll('standingItems')
    .select(['users.name as studentName', 'studentNo', 'studentFields.name as fieldName'])
    .where((eb) => eb.and({ studentId, 'standingItems.kind': kind }))
    .where(matches(paging.q, 'standingItems.search', 'users.search'))
    .orderBy(sql`coalesce(users.search, '')`)
    .orderBy('standingItems.id');
  const { items, total } = await paged(query, paging);
  return { items: items.map(toItem), total };
}

export async function allItems(db: Db): Promise<StandingItem[]> {
  return (await db.selectFrom('standingItems').selectAll().orderBy('id').execute()).map(toItem);
}

export async function findItem(db: Db, id: string): Promise<StandingItem | undefined> {
  return (await db.selectFrom('standingItems').selectAll().where('id', '=', id).execute()).map(toItem)[0];
}

/** Those with the same aim: one student's, or one field's. */
export async function itemsAimedLike(db: Db, { studentId, fieldId }: NewItem): Promise<StandingItem[]> {
  const aim = studentId ? { studentId } : { fieldId };
  return (
    await db
      .selectFrom('standingItems')
      .selectAll()
      .where((eb) => eb.and(aim))
      .execute()
  ).map(toItem);
}

/** The values of this field at which items are aimed. */
export async function valuesAimedAt(db: Db, fieldId: string): Promise<string[]> {
  const rows = await db.selectFrom('standingItems').select('fieldValue').where('fieldId', '=', fieldId).execute();
  return rows.map(({ fieldValue }) => fieldValue ?? '');
}

export async function studentsWithValue(db: Db, fieldId: string, value: string): Promise<string[]> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where(hasFieldValue('users.id', fieldId, value))
    .execute();
  return rows.map(({ id }) => id);
}

export async function insertItem(db: Db, item: NewItem): Promise<StandingItem> {
  return toItem(await db.insertInto('standingItems').values(rowOf(item)).returningAll().executeTakeFirstOrThrow());
}

export function insertItems(db: Db, items: NewItem[]): Promise<void> {
  return inChunks(items, (chunk) => db.insertInto('standingItems').values(chunk.map(rowOf)).execute());
}

export async function updateItem(db: Db, item: StandingItem): Promise<void> {
  await db.updateTable('standingItems').set(rowOf(item)).where('id', '=', item.id).execute();
}

export async function deleteItems(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('standingItems').where('id', 'in', ids).execute();
}

export type Use = Omit<Tables['standingUses'], 'runId'>;

/** By the runs of that term that have not been voided. */
export function usesInTerm(db: Db, termId: string): Promise<Use[]> {
  const runs = db.selectFrom('feeRuns').select('id').where('termId', '=', termId).where('voidedAt', 'is', null);
  return db
    .selectFrom('standingUses')
    .select(['studentId', 'item', sql<number>`sum(amount)`.as('amount')])
    .where('runId', 'in', runs)
    .groupBy(['studentId', 'item'])
    .execute();
}

export async function insertUses(db: Db, runId: string, uses: Use[]): Promise<void> {
  const types = { runId: 'integer', studentId: 'integer', item: 'text', amount: 'integer' } as const;
  await insertMany(
    db,
    'standingUses',
    types,
    uses.map((use) => ({ ...use, runId })),
  );
}
