import type { Insertable } from 'kysely';
import type { Db } from '../storage/database';
import type { Tables } from '../storage/tables';
import { inChunks } from './bulk';

export function appendToAuditLog(db: Db, entries: Insertable<Tables['auditLog']>[]): Promise<void> {
  return inChunks(entries, (chunk) => db.insertInto('auditLog').values(chunk).execute());
}
