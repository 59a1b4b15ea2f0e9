import {
  sql,
  type Expression,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { addDays, type DateSpan } from '#models/base/days';
import type { Pattern, ScheduledClass } from '#models/timetable/timetable';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { fromNewRow, inChunks } from '../query/bulk';
import { GROUP_NAME, isOwnClass, isNotAColleagues } from '../courses/group-scopes';
import { jsonRows, textAt } from '../query/json-rows';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { inOwnCourse, type Viewer } from '../query/scopes';

export type NewSession = Insertable<Tables['sessions']>;
export type StoredSession = Selectable<Tables['sessions']>;

/** For a query on `sessions` that also gives cancelled classes. */
export const ON_TIMETABLE = sql<SqlBool>`sessions."displacement" is distinct from 'change'`;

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
  'substituteId',
  'groupId',
  'teacherId',
  GROUP_NAME,
] as const;

type Classes = SelectQueryBuilder<Tables, 'sessions' | 'courses', ScheduledClass>;

function selectClasses(db: Db): Classes {
  return db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(CLASS_COLUMNS)
    .select(sql<string | null>`(select name from users where users.id = sessions."substituteId")`.as('substituteName'))
    .where(ON_TIMETABLE);
}

export function findOwnSession(viewer: Viewer, id: string): Promise<ScheduledClass | undefined> {
  return selectClasses(viewer.db)
    .where('sessions.id', '=', id)
    .where(inOwnCourse(viewer, 'sessions.courseId'))
    .executeTakeFirst();
}

/** For a query on `sessions`: the class is of a course within the viewer's reach, or they are its substitute. */
export function takesClass(viewer: Omit<Viewer, 'db'>): Expression<SqlBool> {
  const own = inOwnCourse(viewer, 'sessions.courseId');
  if (viewer.user.role === 'student' || viewer.reach === 'campus') return own;
  return sql<SqlBool>`(${own} or sessions."substituteId" = ${viewer.user.id})`;
}

function classesOn(viewer: Viewer, { from, to }: DateSpan): Classes {
  return selectClasses(viewer.db)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(takesClass(viewer))
    .where(isOwnClass(viewer))
    .orderBy('start')
    .orderBy('sessions.id');
}

const selectOwnClasses = preparedForViewer((viewer, span: DateSpan) =>
  classesOn(viewer, span).where('archived', '=', false).where(isNotAColleagues(viewer)),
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

/** Each exists, so the insert always becomes an update: one statement for many different values. */
export function updatePatternSessions(db: Db, sessions: StoredSession[]): Promise<void> {
  const changes = fromNewRow(['start', 'end', 'day', 'room', 'patternDay', 'cancelled', 'displacement']);
  return inChunks(sessions, (chunk) =>
    db
      .insertInto('sessions')
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
      .execute(),
  );
}

/** A weekly class's coming classes follow it to another group or teacher, unless they are marked or were set by hand. */
export async function handOverPattern(db: Db, before: Pattern, after: Pattern, now: string): Promise<void> {
  for (const column of ['groupId', 'teacherId'] as const) {
    if ((before[column] ?? null) === (after[column] ?? null)) continue;
    await db
      .updateTable('sessions')
      .set({ [column]: after[column] ?? null })
      .where('patternId', '=', before.id)
      .where('start', '>', now)
      .where(column, before[column] ? '=' : 'is', before[column] ?? null)
      .where(sql<SqlBool>`not exists (select 1 from attendance where "sessionId" = sessions.id and status is not null)`)
      .execute();
  }
}

/** The classes of these courses that belong to no pattern. */
export function listSingleSessions(
  db: Db,
  courseIds: string[],
): Promise<Pick<StoredSession, 'courseId' | 'groupId' | 'start' | 'cancelled'>[]> {
  const sessions = db.selectFrom('sessions').select(['courseId', 'groupId', 'start', 'cancelled']);
  return sessions.where('courseId', 'in', courseIds).where('patternId', 'is', null).where(ON_TIMETABLE).execute();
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

/** Cancels these classes on behalf of a holiday or a change, or with null puts them back. */
export async function displaceSessions(db: Db, ids: string[], by: StoredSession['displacement']): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ cancelled: by !== null, displacement: by })
    .where('id', 'in', ids)
    .execute();
}

/** Shows them as cancelled, so that their marks can be read and they can be put back. */
export async function revealSessions(db: Db, ids: string[]): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ displacement: null })
    .where('id', 'in', ids)
    .where('displacement', '=', 'change')
    .execute();
}

export interface SessionWithMarks {
  session: StoredSession;
  marked: number;
}

/** Classes as they are stored, with how many marks each has: given ones, those of patterns, or the weekly ones on some days. */
export async function listSessionsWithMarks(
  db: Db,
  of: { ids: string[] } | { patternIds: string[] } | DateSpan,
): Promise<SessionWithMarks[]> {
  const all = db
    .selectFrom('sessions')
    .selectAll()
    .select(sql<number>`(select count(status) from attendance where "sessionId" = sessions.id)`.as('marked'))
    .orderBy('id');
  const chosen =
    'ids' in of
      ? all.where('id', 'in', of.ids)
      : 'patternIds' in of
        ? all.where('patternId', 'in', of.patternIds)
        : all.where('patternDay', 'is not', null).where('day', '>=', of.from).where('day', '<=', of.to);
  return (await chosen.execute()).map(({ marked, ...session }) => ({ session, marked }));
}
