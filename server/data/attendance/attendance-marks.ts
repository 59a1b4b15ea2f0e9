import { sql, type Selectable } from 'kysely';
import { engineOf, type Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { fromNewRow } from '../query/bulk';
import { integerAt, jsonRows, textAt } from '../query/json-rows';
import type { Viewer } from '../query/scopes';
import { lockCourses } from '../query/locks';

export type MarkRow = Tables['attendance'];
export type ClassRow = Pick<
  Selectable<Tables['sessions']>,
  'id' | 'courseId' | 'start' | 'end' | 'day' | 'cancelled' | 'groupId'
> & {
  code: string;
  title: string;
  substituteId?: string | null;
};

const MARK_COLUMNS = ['sessionId', 'studentId', 'status', 'source', 'markedBy', 'markedMs', 'deviceMs'] as const;

const selectClasses = prepared((db, { ids, userId }: { ids: string[]; userId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .leftJoin('courseFaculty', (join) =>
      join.onRef('courseFaculty.courseId', '=', 'courses.id').on('userId', '=', userId),
    )
    .select(['sessions.id', 'sessions.courseId', 'start', 'day', 'cancelled', 'code', 'title', 'userId as teacherId'])
    .select(['substituteId', 'end', 'groupId'])
    .where('sessions.id', 'in', ids),
);

/** Those of the classes that the viewer teaches, covers or administers. */
export async function findTaughtClasses({ db, user, reach }: Viewer, ids: string[]): Promise<ClassRow[]> {
  const classes = await selectClasses(db, { ids, userId: user.id });
  return classes.filter(
    ({ teacherId, substituteId }) => teacherId !== null || substituteId === user.id || reach === 'campus',
  );
}

/** Call it before reading marks or classes in order to change them. */
export async function lockCoursesOf(db: Db, sessionIds: string[]): Promise<void> {
  if (engineOf(db) === 'sqlite') return;
  await lockCourses(db, db.selectFrom('sessions').select('courseId').where('id', 'in', sessionIds));
}

export const enrolmentsAmong = prepared(
  (db, { courseIds, studentIds }: { courseIds: string[]; studentIds: string[] }) =>
    db
      .selectFrom('enrolments')
      .select(['courseId', 'studentId', 'from', 'to'])
      .where('courseId', 'in', courseIds)
      .where('studentId', 'in', studentIds),
);

export const standingMarks = prepared(
  (db, { sessionIds, studentIds }: { sessionIds: string[]; studentIds: string[] }) =>
    db
      .selectFrom('attendance')
      .select(MARK_COLUMNS)
      .where('sessionId', 'in', sessionIds)
      .where('studentId', 'in', studentIds),
);

/** Found by the device's time, so that a long history costs nothing. */
export const pastMarksMadeAt = prepared((db, { sessionIds, times }: { sessionIds: string[]; times: number[] }) =>
  db
    .selectFrom('pastAttendance')
    .select(MARK_COLUMNS)
    .where('sessionId', 'in', sessionIds)
    .where('deviceMs', 'in', times),
);

function insertMarks(table: 'attendance' | 'pastAttendance'): (db: Db, marks: MarkRow[]) => Promise<void> {
  const insert = prepared((db, { json }: { json: string }) =>
    db
      .insertInto(table)
      .columns(MARK_COLUMNS)
      .expression(
        db
          .selectFrom(jsonRows(db, json))
          .select(
            MARK_COLUMNS.map((name, index) =>
              name === 'status' || name === 'source' ? textAt(index).as(name) : integerAt(index).as(name),
            ),
          )
          .where(sql.lit(true)),
      )
      .$if(table === 'attendance', (query) =>
        query.onConflict((conflict) =>
          conflict.columns(['sessionId', 'studentId']).doUpdateSet(fromNewRow(MARK_COLUMNS.slice(2))),
        ),
      ),
  );
  return async (db, marks) => {
    if (marks.length === 0) return;
    await insert(db, { json: JSON.stringify(marks.map((mark) => MARK_COLUMNS.map((name) => mark[name]))) });
  };
}

export const upsertStandingMarks = insertMarks('attendance');
export const insertPastMarks = insertMarks('pastAttendance');

/** The mark that stands, then the others from the latest back. */
export async function markHistory(
  db: Db,
  sessionId: string,
  studentId: string,
): Promise<(MarkRow & { markerName: string })[]> {
  const past = await db
    .selectFrom('pastAttendance')
    .select(MARK_COLUMNS)
    .where((eb) => eb.and({ sessionId, studentId }))
    .orderBy('markedMs', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const marks = [...(await standingMarks(db, { sessionIds: [sessionId], studentIds: [studentId] })), ...past];
  const markerIds = marks.map(({ markedBy }) => markedBy);
  const markers = await db.selectFrom('users').select(['id', 'name']).where('id', 'in', markerIds).execute();
  const names = new Map(markers.map(({ id, name }) => [id, name]));
  return marks.map((mark) => ({ ...mark, markerName: names.get(mark.markedBy) ?? 'A former member of staff' }));
}
