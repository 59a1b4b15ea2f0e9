import type { Insertable, Selectable } from 'kysely';
import { EXAM_DOCUMENT_KINDS, SERIAL_PREFIXES, type DocumentKind } from '#models/documents/document';
import type { Page, Paging } from '#models/base/fields';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { paged } from '../query/paging';

export type DocumentRow = Selectable<Tables['documents']>;

/** What a document is about. */
export interface Subject {
  kind: DocumentKind;
  studentId: string;
  examId: string | null;
}

export function findDocument(db: Db, by: { id: string } | { token: string }): Promise<DocumentRow | undefined> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

/** One that says exactly this, and has not been revoked. */
export function findDocumentSaying(
  db: Db,
  subject: Subject,
  said: Pick<DocumentRow, 'statement' | 'facts'>,
): Promise<DocumentRow | undefined> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ ...subject, ...said, revokedAt: null }))
    .executeTakeFirst();
}

export function listDocuments(
  db: Db,
  studentId: string,
  paging: Paging,
): Promise<Page<DocumentRow & { examName: string | null }>> {
  const documents = db
    .selectFrom('documents')
    .leftJoin('exams', 'exams.id', 'documents.examId')
    .selectAll('documents')
    .select('exams.name as examName')
    .where('studentId', '=', studentId)
    .where('documents.kind', 'in', EXAM_DOCUMENT_KINDS)
    .orderBy('documents.id', 'desc');
  return paged(documents, paging);
}

/** Its serial number is made from its id, which is never used twice, even after a restore. */
export async function insertDocument(db: Db, document: Insertable<Tables['documents']>): Promise<DocumentRow> {
  const row = await db.insertInto('documents').values(document).returningAll().executeTakeFirstOrThrow();
  const serial = `${SERIAL_PREFIXES[row.kind]}-${row.id.padStart(6, '0')}`;
  await db.updateTable('documents').set({ serial }).where('id', '=', row.id).execute();
  return { ...row, serial };
}

export async function revokeDocument(db: Db, id: string, revokedAt: string): Promise<void> {
  await db.updateTable('documents').set({ revokedAt }).where('id', '=', id).execute();
}
