import type { StoredFile } from '#models/files/files.api';
import type { Db } from '../../storage/database';
import { FILE_COLUMNS } from './files';

export type Piece = StoredFile & { storageKey: string; partOffset: number | null };

/** What one person has sent of this content since an instant: the whole file if it was finished, or else its parts. */
export async function piecesOf(db: Db, uploadedBy: string, sha256: string, since: string): Promise<Piece[]> {
  const pieces = await db
    .selectFrom('files')
    .select([...FILE_COLUMNS, 'storageKey', 'partOffset'])
    .where('uploadedBy', '=', uploadedBy)
    .where('createdAt', '>=', since)
    .where('sha256', '=', sha256)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
  const whole = pieces.findLast(({ partOffset }) => partOffset === null);
  if (whole) return [whole];
  // Once its first parts have grown too old, the rest lead nowhere.
  let end = 0;
  return pieces.filter(({ partOffset, sizeBytes }) => partOffset === end && (end += sizeBytes));
}

/** Gives the storage keys of the deleted parts. */
export async function deleteParts(db: Db, uploadedBy: string, sha256: string): Promise<string[]> {
  const parts = db
    .deleteFrom('files')
    .where('uploadedBy', '=', uploadedBy)
    .where('sha256', '=', sha256)
    .where('partOffset', 'is not', null);
  return (await parts.returning('storageKey').execute()).map(({ storageKey }) => storageKey);
}
