import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import { addDays, type DateSpan } from '#models/base/days';
import type { ScheduledClass } from '#models/timetable/timetable';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { jsonRows, textAt } from '../query/json-rows';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { inOwnCourse, type Viewer } from '../query/scopes';

export type NewSession = Insertable<Tables['sessions']>;

const CLASS_COLUMNS = [
  'sessions.id',
  'courseId',
  'start',
  'end',
  'day',
  'room',
  'cancelled',
  'note',
  'patternId',
  'code',
  'title',
] as const;

type Classes = SelectQueryBuilder<Tables, 'sessions' | 'courses', ScheduledClass>;

function selectClasses(db: Db): Classes {
  return db.selectFrom('sessions').innerJoin('courses', 'courses.id', 'sessions.courseId').select(CLASS_COLUMNS);
}

export function findOwnSession(viewer: Viewer, id: string): Promise<ScheduledClass | undefined> {
  return selectClasses(viewer.db)
    .where('sessions.id', '=', id)
    .where(inOwnCourse(viewer, 'sessions.courseId'))
    .executeTakeFirst();
}

function classesOn(viewer: Viewer, { from, to }: DateSpan): Classes {
  return selectClasses(viewer.db)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(inOwnCourse(viewer, 'sessions.courseId'))
    .orderBy('start')
    .orderBy('sessions.id');
}

const selectOwnClasses = preparedForViewer((viewer, span: DateSpan) =>
  classesOn(viewer, span).where('archived', '=', false),
);

/** The viewer's classes on those days, cancelled ones too, in order. */
export function listClasses(viewer: Viewer, { from, to }: DateSpan, courseId?: string): Promise<ScheduledClass[]> {
  if (!courseId) return selectOwnClasses(viewer, { from, to });
  return classesOn(viewer, { from, to }).where('courseId', '=', courseId).execute();
}

/** Everyone's classes that take place during any of the meetings. One that starts as a meeting ends does not. */
export function listClassesDuring(
  db: Db,
  meetings: Pick<ScheduledClass, 'day' | 'start' | 'end'>[],
): Promise<ScheduledClass[]> {
  // A class that began the evening before may still be running.
  const spans = meetings.flatMap(({ day, start, end }) => [-1, 0, 1].map((step) => [addDays(day, step), start, end]));
  const overlapping = db
    .selectFrom(jsonRows(db, JSON.stringify(spans)))
    .crossJoin('sessions')
    .select('sessions.id')
    .where('day', '=', textAt(0))
    .where('start', '<', textAt(2))
    .where('end', '>', textAt(1));
  return selectClasses(db)
    .where('sessions.id', 'in', overlapping)
    .where('cancelled', '=', false)
    .where('archived', '=', false)
    .orderBy('start')
    .orderBy('sessions.id')
    .execute();
}

export async function insertSession(db: Db, session: NewSession): Promise<string> {
  return (await db.insertInto('sessions').values(session).returning('id').executeTakeFirstOrThrow()).id;
}

/** A pattern's day that already has its class is left alone. */
export function insertPatternSessions(db: Db, sessions: NewSession[]): Promise<void> {
  return inChunks(sessions, (chunk) =>
    db
      .insertInto('sessions')
      .values(chunk)
      .onConflict((conflict) => conflict.columns(['patternId', 'patternDay']).doNothing())
      .execute(),
  );
}

/** Gives the classes of these patterns and days a new time and room, and changes nothing else of them. */
export function retimePatternSessions(db: Db, sessions: NewSession[]): Promise<void> {
  return inChunks(sessions, (chunk) =>
    db
      .insertInto('sessions')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['patternId', 'patternDay']).doUpdateSet(({ ref }) => ({
          start: ref('excluded.start'),
          end: ref('excluded.end'),
          room: ref('excluded.room'),
        })),
      )
      .execute(),
  );
}

/** The classes of these courses that belong to no pattern. */
export function listSingleSessions(db: Db, courseIds: string[]): Promise<{ courseId: string; start: string }[]> {
  const sessions = db.selectFrom('sessions').select(['courseId', 'start']);
  return sessions.where('courseId', 'in', courseIds).where('patternId', 'is', null).execute();
}

export function listComingSessions(db: Db, now: string): Promise<{ id: string; start: string; day: string }[]> {
  return db.selectFrom('sessions').select(['id', 'start', 'day']).where('start', '>', now).execute();
}

export async function setSessionDay(db: Db, ids: string[], day: string): Promise<void> {
  await db.updateTable('sessions').set({ day }).where('id', 'in', ids).execute();
}

export async function updateSession(db: Db, id: string, changes: Updateable<Tables['sessions']>): Promise<void> {
  await db.updateTable('sessions').set(changes).where('id', '=', id).execute();
}

/** Marks that were cleared go with their class. One that stands keeps it, and fails the transaction. */
export async function deleteSessions(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('attendance').where('sessionId', 'in', ids).where('status', 'is', null).execute();
  await db.deleteFrom('pastAttendance').where('sessionId', 'in', ids).execute();
  await db.deleteFrom('sessions').where('id', 'in', ids).execute();
}

export interface PatternSession {
  id: string;
  courseId: string;
  day: string;
  start: string;
  end: string;
  room: string | null;
  cancelled: boolean;
  patternId: string | null;
  patternDay: string | null;
}

/** Classes that came from a pattern and have no marks, so that changing the timetable may remove them. */
export function listUnmarkedPatternSessions(
  db: Db,
  of: { patternIds: string[] } | DateSpan,
): Promise<PatternSession[]> {
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'courseId', 'day', 'start', 'end', 'room', 'cancelled', 'patternId', 'patternDay'])
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('attendance')
            .select('sessionId')
            .whereRef('sessionId', '=', 'sessions.id')
            .where('status', 'is not', null),
        ),
      ),
    );
  if ('patternIds' in of) return sessions.where('patternId', 'in', of.patternIds).execute();
  return sessions.where('patternId', 'is not', null).where('day', '>=', of.from).where('day', '<=', of.to).execute();
}
