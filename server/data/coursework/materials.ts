import { sql, type Expression, type Insertable, type SqlBool, type Updateable } from 'kysely';
import type { CourseDetail } from '#models/courses/courses.api';
import type { AnyMaterial, Material, Reading } from '#models/coursework/materials.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fileUrlOf } from '../files/files';
import { inOwnCourse, type Viewer } from '../query/scopes';

export type Reader = Viewer & { now: string };

const END_OF_TIME = '9999';

/** What appears after this instant is hidden from the reader. */
export function horizonOf({ user, now }: Reader): string {
  return user.role === 'student' ? now : END_OF_TIME;
}

function hasAppeared(by: string): Expression<SqlBool> {
  return sql<SqlBool>`((materials."appearsAt" is null or materials."appearsAt" <= ${by})
    and not exists (select 1 from units where units.id = materials."unitId" and units."appearsAt" > ${by}))`;
}

/** For a query on `materials`. */
export function isOwnMaterial(reader: Reader): Expression<SqlBool> {
  return sql<SqlBool>`(${inOwnCourse(reader, 'materials.courseId')} and ${hasAppeared(horizonOf(reader))})`;
}

const COLUMNS = [
  'materials.id',
  'courseId',
  'title',
  'unitId',
  sql<number>`coalesce(position, materials.id)`.as('position'),
  'appearsAt',
  'materials.createdAt',
  'url',
  'fileId',
  'name',
  'mimeType',
  'sizeBytes',
  'uploadedBy',
] as const;

const selectOfCourse = prepared((db, { courseId, horizon }: { courseId: string; horizon: string }) =>
  db
    .selectFrom('materials')
    .leftJoin('files', 'files.id', 'materials.fileId')
    .select(COLUMNS)
    .where('courseId', '=', courseId)
    .where(hasAppeared(horizon))
    .orderBy('materials.id', 'desc'),
);

export async function materialsOf(
  reader: Reader,
  courseId: string,
): Promise<Pick<CourseDetail, 'materials' | 'readings'>> {
  const [materials, readings]: [Material[], Reading[]] = [[], []];
  for (const row of await selectOfCourse(reader.db, { courseId, horizon: horizonOf(reader) })) {
    if (row.fileId) materials.push(Object.assign(row, { fileUrl: fileUrlOf(row.fileId) }) as Material);
    else readings.push(row);
  }
  return { materials, readings };
}

export async function findMaterial(reader: Reader, id: string): Promise<AnyMaterial | undefined> {
  const row = await reader.db
    .selectFrom('materials')
    .leftJoin('files', 'files.id', 'materials.fileId')
    .select([...COLUMNS, 'body'])
    .where('materials.id', '=', id)
    .where(isOwnMaterial(reader))
    .executeTakeFirst();
  if (!row) return undefined;
  const { fileId, name, mimeType, sizeBytes, uploadedBy, ...rest } = row;
  return fileId ? ({ ...row, fileUrl: fileUrlOf(fileId) } as AnyMaterial) : rest;
}

export async function insertMaterial(db: Db, material: Insertable<Tables['materials']>): Promise<string> {
  return (await db.insertInto('materials').values(material).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateMaterial(db: Db, id: string, changes: Updateable<Tables['materials']>): Promise<void> {
  await db.updateTable('materials').set(changes).where('id', '=', id).execute();
}

export async function setPictures(db: Db, materialId: string, fileIds: string[]): Promise<void> {
  await db.deleteFrom('materialPictures').where('materialId', '=', materialId).execute();
  const rows = fileIds.map((fileId) => ({ materialId, fileId }));
  if (rows.length > 0) await db.insertInto('materialPictures').values(rows).execute();
}

export async function deleteMaterial(db: Db, id: string): Promise<void> {
  await db.deleteFrom('materials').where('id', '=', id).execute();
}
