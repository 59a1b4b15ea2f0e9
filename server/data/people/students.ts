import type { Selectable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { DETAILS, type Numbering, type Student } from '#models/people/student';
import type { studentsApi } from '#models/people/students.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { fromNewRow, inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';
import { statusOn } from './statuses';
import { hasFieldValue, readValues } from './student-fields';

export type RecordRow = Selectable<Tables['studentRecords']>;
export type StudentFilter = Parsed<typeof studentsApi.list> & { ids?: string[] };

export async function listStudents(viewer: Viewer, filter: StudentFilter): Promise<Page<Student>> {
  const { ids, status, cohortId, departmentId, programmeId, having, q } = filter;
  let students = viewer.db
    .selectFrom('users')
    .leftJoin('studentRecords', 'studentRecords.studentId', 'users.id')
    .leftJoin('programmeVersions', 'programmeVersions.id', 'studentRecords.versionId')
    .leftJoin('programmes', 'programmes.id', 'programmeVersions.programmeId')
    .leftJoin('departments', 'departments.id', 'users.departmentId')
    .leftJoin('cohorts', 'cohorts.id', 'users.cohortId')
    .select([
      'users.id',
      'users.name',
      'email',
      'studentNo',
      'active',
      'programmeId',
      'photoFileId as photoId',
      'fields',
      'erasedAt',
      ...DETAILS,
    ])
    .select(['cohorts.name as cohortName', 'departments.name as departmentName', 'programmes.name as programmeName'])
    .select(statusOn('users.id', viewer.today).as('status'))
    .where((eb) => eb.and({ role: 'student', cohortId, departmentId, programmeId }))
    .where(ownedBy(viewer, 'users.id'))
    .where(matches(q, 'users.search'));
  if (ids) students = students.where('users.id', 'in', ids);
  if (status) students = students.where(statusOn('users.id', viewer.today), '=', status);
  for (const [, fieldId = '', value = ''] of (having ?? '').matchAll(/^(\d+)=(.+)$/gm))
    students = students.where(hasFieldValue('users.id', fieldId, value));
  const { items, total } = await paged(students.orderBy('users.search').orderBy('users.id'), filter);
  return { items: items.map((row) => ({ ...row, fields: readValues(row.fields) })), total };
}

export async function studentsWithIds(viewer: Viewer, ids: string[]): Promise<Student[]> {
  return (await listStudents(viewer, { ids, limit: ids.length + 1, offset: 0 })).items;
}

export async function findStudent(viewer: Viewer, id: string): Promise<Student | undefined> {
  return (await studentsWithIds(viewer, [id]))[0];
}

export function allRecords(db: Db): Promise<RecordRow[]> {
  return db.selectFrom('studentRecords').selectAll().execute();
}

/** Each row gives the same columns. The others stay as they are. */
export function saveRecords(db: Db, rows: (Partial<RecordRow> & { studentId: string })[]): Promise<void> {
  const given = fromNewRow(Object.keys(rows[0] ?? {}) as (keyof RecordRow)[]);
  return inChunks(rows, (chunk) =>
    db
      .insertInto('studentRecords')
      .values(chunk)
      .onConflict((conflict) => conflict.column('studentId').doUpdateSet(given))
      .execute(),
  );
}

export function findNumbering(db: Db): Promise<(Numbering & { last: string | null }) | undefined> {
  return db.selectFrom('studentNumbering').select(['prefix', 'digits', 'last']).executeTakeFirst();
}

export async function saveNumbering(db: Db, numbering: (Numbering & { last: string | null }) | null): Promise<void> {
  await db.deleteFrom('studentNumbering').execute();
  if (numbering)
    await db
      .insertInto('studentNumbering')
      .values({ id: '1', ...numbering })
      .execute();
}

export async function allStudentNumbers(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('users').select('studentNo').where('studentNo', 'is not', null).execute();
  return rows.map(({ studentNo }) => studentNo ?? '');
}

export function numberedStudents(
  db: Db,
): Promise<
  { id: string; name: string; studentNo: string | null; storageKey: string | null; sizeBytes: number | null }[]
> {
  return db
    .selectFrom('users')
    .leftJoin('studentRecords', 'studentRecords.studentId', 'users.id')
    .leftJoin('files', 'files.id', 'studentRecords.photoFileId')
    .select(['users.id', 'users.name', 'studentNo', 'storageKey', 'sizeBytes'])
    .where('role', '=', 'student')
    .where('studentNo', 'is not', null)
    .execute();
}

/** In the order in which they were added. */
export function unnumberedStudents(db: Db): Promise<{ id: string; name: string; email: string }[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where('role', '=', 'student')
    .where('studentNo', 'is', null)
    .orderBy('id')
    .execute();
}

/** The storage keys of the photos of those who have one. */
export async function photoKeysOf(db: Db, studentIds: string[]): Promise<Map<string, string>> {
  const photos = db
    .selectFrom('studentRecords')
    .innerJoin('files', 'files.id', 'photoFileId')
    .select(['studentId', 'storageKey']);
  return new Map(
    (await photos.where('studentId', 'in', studentIds).execute()).map((row) => [row.studentId, row.storageKey]),
  );
}

export function groupIdsOf(db: Db, id: string): Promise<{ cohortId: string | null; departmentId: string | null }> {
  return db.selectFrom('users').select(['cohortId', 'departmentId']).where('id', '=', id).executeTakeFirstOrThrow();
}

/** Every course that any of them was ever enrolled in. */
export async function courseIdsOf(db: Db, studentIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('enrolments')
    .select('courseId')
    .distinct()
    .where('studentId', 'in', studentIds)
    .execute();
  return rows.map(({ courseId }) => courseId);
}
