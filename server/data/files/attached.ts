import { sql } from 'kysely';
import { groupBy } from '#models/base/group-by';
import type { StoredFile } from '#models/files/files.api';
import type { Db } from '../../storage/database';

/** The tables that hold a record's files in order, each with the column that names the record. */
const LISTS = { assignmentFiles: 'assignmentId', submissionFiles: 'submissionId' } as const;
type List = keyof typeof LISTS;

export type AttachedFile = StoredFile & { storageKey: string };

/** By record. Callers check access to the records. */
export async function attachedFiles(db: Db, list: List, recordIds: string[]): Promise<Map<string, AttachedFile[]>> {
  if (recordIds.length === 0) return new Map();
  const record = sql.ref<string>(LISTS[list]);
  const rows = await db
    .selectFrom(list)
    .innerJoin('files', 'files.id', 'fileId')
    .select(['files.id', 'name', 'mimeType', 'sizeBytes', 'storageKey', record.as('recordId')])
    .where(record, 'in', recordIds)
    .orderBy('position')
    .execute();
  return groupBy(rows, ({ recordId }) => recordId);
}

export async function setAttachedFiles(db: Db, list: List, recordId: string, fileIds: string[]): Promise<void> {
  await db.deleteFrom(list).where(sql.ref(LISTS[list]), '=', recordId).execute();
  const rows = fileIds.map((fileId, position) => ({ [LISTS[list]]: recordId, position, fileId }));
  if (rows.length > 0) await db.insertInto(list).values(rows).execute();
}
