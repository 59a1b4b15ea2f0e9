import { sql } from 'kysely';
import type { Unit } from '#models/coursework/materials.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { inOwnCourse, type Viewer } from '../query/scopes';
import { horizonOf, type Reader } from './materials';

const selectOfCourse = prepared((db, { courseId, horizon }: { courseId: string; horizon: string }) =>
  db
    .selectFrom('units')
    .select(['id', 'title', 'appearsAt'])
    .where('courseId', '=', courseId)
    .where((eb) => eb('appearsAt', 'is', null).or('appearsAt', '<=', horizon))
    .orderBy('position')
    .orderBy('id'),
);

export function unitsOf(reader: Reader, courseId: string): Promise<Unit[]> {
  return selectOfCourse(reader.db, { courseId, horizon: horizonOf(reader) });
}

export function findOwnUnit(viewer: Viewer, id: string): Promise<(Unit & { courseId: string }) | undefined> {
  return viewer.db
    .selectFrom('units')
    .select(['id', 'courseId', 'title', 'appearsAt'])
    .where('id', '=', id)
    .where(inOwnCourse(viewer, 'units.courseId'))
    .executeTakeFirst();
}

export async function insertUnit(db: Db, courseId: string, unit: Omit<Unit, 'id'>): Promise<string> {
  const position = sql<number>`(select coalesce(max(position), 0) + 1 from units where "courseId" = ${courseId})`;
  return (
    await db
      .insertInto('units')
      .values({ ...unit, courseId, position })
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export async function updateUnit(db: Db, { id, title, appearsAt }: Unit): Promise<void> {
  await db.updateTable('units').set({ title, appearsAt }).where('id', '=', id).execute();
}

/** Its materials take over its date, so that none appears early. */
export async function deleteUnit(db: Db, { id, appearsAt }: Unit): Promise<void> {
  const inside = db.updateTable('materials').where('unitId', '=', id);
  if (appearsAt)
    await inside
      .set({ appearsAt })
      .where((eb) => eb('appearsAt', 'is', null).or('appearsAt', '<', appearsAt))
      .execute();
  await inside.set({ position: null }).execute();
  await db.deleteFrom('units').where('id', '=', id).execute();
}

/** An id that is not of this course, as when it has been deleted meanwhile, changes nothing. */
export async function setOrder(db: Db, table: 'units' | 'materials', courseId: string, ids: string[]): Promise<void> {
  for (const [position, id] of ids.entries())
    await db.updateTable(table).set({ position }).where('id', '=', id).where('courseId', '=', courseId).execute();
}

export async function hasContent(db: Db, courseId: string): Promise<boolean> {
  const any = (table: 'units' | 'materials' | 'assignments'): Promise<unknown> =>
    db.selectFrom(table).select('id').where('courseId', '=', courseId).limit(1).executeTakeFirst();
  return !!((await any('units')) ?? (await any('materials')) ?? (await any('assignments')));
}
