import { sql, type Expression, type Insertable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Who } from '#models/access/who';
import type { StoredFile } from '#models/files/files.api';
import { mapById } from '#models/base/ids';
import type { Db } from '../../storage/database';
import type { Referrer } from '../../storage/referrers';
import type { Tables } from '../../storage/tables';
import type { Viewer } from '../query/scopes';

export const FILE_COLUMNS = ['id', 'name', 'mimeType', 'sizeBytes'] as const;

/** A kind of record that a file can be attached to. */
export interface Holder {
  who: Who;
  /** The records that hold this file, among those that the viewer may see. */
  records(viewer: Viewer & { now: string }, fileId: string): SelectQueryBuilder<Tables, never, object>;
}

export function fileUrlOf(id: string): string {
  return `/api/files/${id}`;
}

export function insertFile(db: Db, file: Insertable<Tables['files']>): Promise<StoredFile> {
  return db.insertInto('files').values(file).returning(FILE_COLUMNS).executeTakeFirstOrThrow();
}

export function findUpload(db: Db, id: string, uploadedBy: string): Promise<StoredFile | undefined> {
  return db
    .selectFrom('files')
    .select(FILE_COLUMNS)
    .where('id', '=', id)
    .where('uploadedBy', '=', uploadedBy)
    .where('partOffset', 'is', null)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}

/** For showing the files of records that the caller has already been allowed to see. */
export async function filesById(db: Db, ids: (string | null)[]): Promise<Map<string | null, StoredFile>> {
  const known = ids.filter((id) => id !== null);
  if (known.length === 0) return new Map();
  const files = await db.selectFrom('files').select(FILE_COLUMNS).where('id', 'in', known).execute();
  return mapById(files);
}

export function heldByNone(holders: Referrer[]): Expression<SqlBool> {
  const tests = holders.map(
    ({ table, column }) =>
      sql`not exists (select 1 from ${sql.table(table)} where ${sql.id(table, column)} = files.id)`,
  );
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

export async function unattachedBytes(db: Db, holders: Referrer[], uploadedBy: string, since: string): Promise<number> {
  const { bytes } = await db
    .selectFrom('files')
    .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('bytes'))
    .where('uploadedBy', '=', uploadedBy)
    .where('createdAt', '>=', since)
    .where(heldByNone(holders))
    .executeTakeFirstOrThrow();
  return bytes ?? 0;
}

/** Gives the storage keys of the deleted files. */
export async function deleteUnattachedFiles(db: Db, holders: Referrer[], before: string): Promise<string[]> {
  const stale = db.deleteFrom('files').where('createdAt', '<', before).where(heldByNone(holders));
  return (await stale.returning('storageKey').execute()).map(({ storageKey }) => storageKey);
}

/** Of these files, those that no record holds. Gives their storage keys. */
export async function deleteFilesHeldByNone(db: Db, holders: Referrer[], ids: string[]): Promise<string[]> {
  const loose = db.deleteFrom('files').where('id', 'in', ids).where(heldByNone(holders));
  return (await loose.returning('storageKey').execute()).map(({ storageKey }) => storageKey);
}
