import type { Insertable } from 'kysely';
import type { Material } from '#models/coursework/materials.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fileUrlOf } from '../files/files';
import { inOwnCourse, type Viewer } from '../query/scopes';

const COLUMNS = [
  'materials.id',
  'courseId',
  'title',
  'fileId',
  'name',
  'mimeType',
  'sizeBytes',
  'uploadedBy',
  'materials.createdAt',
] as const;

const selectOfCourse = prepared((db, { courseId }: { courseId: string }) =>
  db
    .selectFrom('materials')
    .innerJoin('files', 'files.id', 'materials.fileId')
    .select(COLUMNS)
    .where('courseId', '=', courseId)
    .orderBy('materials.id', 'desc'),
);

export async function materialsOf(db: Db, courseId: string): Promise<Material[]> {
  return (await selectOfCourse(db, { courseId })).map((row) => ({ ...row, fileUrl: fileUrlOf(row.fileId) }));
}

export async function findMaterial(viewer: Viewer, id: string): Promise<Material | undefined> {
  const row = await viewer.db
    .selectFrom('materials')
    .innerJoin('files', 'files.id', 'materials.fileId')
    .select(COLUMNS)
    .where('materials.id', '=', id)
    .where(inOwnCourse(viewer, 'materials.courseId'))
    .executeTakeFirst();
  return row && { ...row, fileUrl: fileUrlOf(row.fileId) };
}

export async function insertMaterial(db: Db, material: Insertable<Tables['materials']>): Promise<string> {
  return (await db.insertInto('materials').values(material).returning('id').executeTakeFirstOrThrow()).id;
}

export async function renameMaterial(db: Db, id: string, title: string): Promise<void> {
  await db.updateTable('materials').set({ title }).where('id', '=', id).execute();
}

export async function deleteMaterial(db: Db, id: string): Promise<void> {
  await db.deleteFrom('materials').where('id', '=', id).execute();
}
