import type { DateSpan } from '#models/base/days';
import type { Pattern } from '#models/timetable/timetable';
import type { Db } from '../../storage/database';
import { fromNewRow, inChunks } from '../query/bulk';
import { inOwnCourse, type Viewer } from '../query/scopes';

export function listPatterns(db: Db, of: { courseIds: string[] } | DateSpan): Promise<Pattern[]> {
  const patterns = db.selectFrom('patterns').selectAll().orderBy('weekday').orderBy('startTime').orderBy('id');
  if ('courseIds' in of) return patterns.where('courseId', 'in', of.courseIds).execute();
  return patterns.where('from', '<=', of.to).where('to', '>=', of.from).execute();
}

export function findOwnPattern(viewer: Viewer, id: string): Promise<Pattern | undefined> {
  return viewer.db
    .selectFrom('patterns')
    .selectAll()
    .where('id', '=', id)
    .where(inOwnCourse(viewer, 'patterns.courseId'))
    .executeTakeFirst();
}

export async function insertPatterns(db: Db, patterns: Omit<Pattern, 'id'>[]): Promise<Pattern[]> {
  const inserted: Pattern[] = [];
  await inChunks(patterns, async (chunk) =>
    inserted.push(...(await db.insertInto('patterns').values(chunk).returningAll().execute())),
  );
  return inserted;
}

/** Each exists, so the insert always becomes an update: one statement for many different values. */
export function updatePatterns(db: Db, patterns: Pattern[]): Promise<void> {
  const changes = fromNewRow(['weekday', 'startTime', 'endTime', 'room', 'from', 'to', 'groupId', 'teacherId']);
  return inChunks(patterns, (chunk) =>
    db
      .insertInto('patterns')
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute(),
  );
}

export async function deletePattern(db: Db, id: string): Promise<void> {
  await db.deleteFrom('patterns').where('id', '=', id).execute();
}
