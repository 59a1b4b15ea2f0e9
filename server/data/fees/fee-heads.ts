import { sql } from 'kysely';
import { fold } from '#models/base/search';
import type { FeeHead } from '#models/fees/heads';
import type { Db } from '../../storage/database';

/** The oldest first, so that a column keeps its place in the day book. */
export function listHeads(db: Db): Promise<FeeHead[]> {
  return db.selectFrom('feeHeads').select(['id', 'name', 'code']).orderBy('id').execute();
}

export function saveHead(db: Db, { id, name, code }: Omit<FeeHead, 'id'> & { id?: string }): Promise<FeeHead> {
  const row = { name, code: code || null, search: fold(name) };
  const columns = ['id', 'name', 'code'] as const;
  const saved = id
    ? db.updateTable('feeHeads').set(row).where('id', '=', id).returning(columns)
    : db.insertInto('feeHeads').values(row).returning(columns);
  return saved.executeTakeFirstOrThrow();
}

/** Heads are named inside JSON, where no foreign key can guard them. */
export async function isHeadInUse(db: Db, id: string): Promise<boolean> {
  const line = `%"headId":"${id}"%`;
  const uses = [
    db.selectFrom('standingItems').select('id').where('headIds', 'like', `%"${id}"%`),
    db.selectFrom('feeRuns').select('id').where('terms', 'like', line),
    db.selectFrom('invoices').select('id').where('items', 'like', line),
    db.selectFrom('accountEntries').select('id').where('heads', 'like', `%"${id}":%`),
  ];
  for (const use of uses) if ((await sql`select 1 where exists ${use}`.execute(db)).rows.length > 0) return true;
  return false;
}

export async function deleteHead(db: Db, id: string): Promise<void> {
  await db.deleteFrom('feeHeads').where('id', '=', id).execute();
}
