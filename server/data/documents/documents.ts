import type { Insertable, Selectable } from 'kysely';
import type { DocumentKind } from '#models/documents/document';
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
export function findDocumentSaying(db: Db, subject: Subject, statement: string): Promise<DocumentRow | undefined> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ ...subject, statement, revokedAt: null }))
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
    .orderBy('documents.id', 'desc');
  return paged(documents, paging);
}

export function insertDocument(db: Db, document: Insertable<Tables['documents']>): Promise<DocumentRow> {
  return db.insertInto('documents').values(document).returningAll().executeTakeFirstOrThrow();
}

export async function revokeDocument(db: Db, id: string, revokedAt: string): Promise<void> {
  await db.updateTable('documents').set({ revokedAt }).where('id', '=', id).execute();
}
