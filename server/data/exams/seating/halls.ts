import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import type { Interval } from '#models/base/intervals';
import type { ExamStatus } from '#models/exams/exam';
import type { Hall } from '#models/exams/seating/seating';
import type { Db } from '../../../storage/database';
import { prepared } from '../../../storage/prepared';
import type { Tables } from '../../../storage/tables';
import { inChunks } from '../../query/bulk';
import { matches, paged } from '../../query/paging';
import type { Viewer } from '../../query/scopes';

export type HallRow = Hall & { examStatus: ExamStatus };
type Halls = SelectQueryBuilder<Tables, 'halls' | 'rooms' | 'exams', HallRow>;

function selectHalls(db: Db): Halls {
  const seats = sql`select count(*) from seats where "hallId" = halls.id`;
  return db
    .selectFrom('halls')
    .innerJoin('rooms', 'rooms.id', 'halls.roomId')
    .innerJoin('exams', 'exams.id', 'halls.examId')
    .select(['halls.id', 'examId', 'exams.name as examName', 'exams.status as examStatus'])
    .select(['roomId', 'rooms.name as room', 'start', 'end', sql<number>`(${seats})`.as('candidates')])
    .select(sql<number>`(${seats} and seats.status = 'present')`.as('present'))
    .select(sql<number>`(${seats} and seats.status = 'absent')`.as('absent'))
    .orderBy('start')
    .orderBy('rooms.search')
    .orderBy('halls.id');
}

/** A draft is the office's alone. */
function watchedBy(db: Db, userId: string): Halls {
  return selectHalls(db)
    .where('halls.id', 'in', db.selectFrom('invigilators').select('hallId').where('userId', '=', userId))
    .where('exams.status', '<>', 'draft');
}

export function findHall({ db, user, reach }: Viewer, id: string): Promise<HallRow | undefined> {
  return (reach === 'campus' ? selectHalls(db) : watchedBy(db, user.id)).where('halls.id', '=', id).executeTakeFirst();
}

export function hallsOf(db: Db, examId: string): Promise<HallRow[]> {
  return selectHalls(db).where('examId', '=', examId).execute();
}

export function listHalls(db: Db, examId: string, paging: Paging): Promise<Page<HallRow>> {
  return paged(selectHalls(db).where('examId', '=', examId).where(matches(paging.q, 'rooms.search')), paging);
}

export const hallsWatchedBy = prepared((db, { userId, from }: { userId: string; from: string }) =>
  watchedBy(db, userId).where('start', '>=', from),
);

export function hallsStarting(db: Db, { start, end }: Interval, userId?: string): Promise<HallRow[]> {
  const halls = userId ? watchedBy(db, userId) : selectHalls(db).where('exams.status', '<>', 'draft');
  return halls.where('start', '>=', start).where('start', '<', end).execute();
}

export function papersIn(db: Db, hallIds: string[]): Promise<{ hallId: string; code: string }[]> {
  return db
    .selectFrom('seats')
    .innerJoin('papers', 'papers.id', 'seats.paperId')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['hallId', 'code'])
    .distinct()
    .where('hallId', 'in', hallIds)
    .orderBy('code')
    .execute();
}

/** Makes the halls that these places lack, and tells the id of each place's. */
export async function openHalls(
  db: Db,
  examId: string,
  places: readonly (Interval & { roomId: string })[],
): Promise<(place: { roomId: string; start: string }) => string> {
  const keyOf = ({ roomId, start }: { roomId: string; start: string }): string => `${roomId} ${start}`;
  const wanted = [...new Map(places.map((place) => [keyOf(place), place])).values()];
  await inChunks(wanted, (chunk) =>
    db
      .insertInto('halls')
      .values(chunk.map(({ roomId, start, end }) => ({ examId, roomId, start, end })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  const halls = await db.selectFrom('halls').select(['id', 'roomId', 'start']).where('examId', '=', examId).execute();
  const ids = new Map(halls.map((hall) => [keyOf(hall), hall.id]));
  return (place) => ids.get(keyOf(place)) ?? '';
}

/** Deletes an exam's empty halls, and ends the others with their last candidate. */
export async function tidyHalls(db: Db, examId: string): Promise<void> {
  const lastEnd = sql<string>`(select max(seats."end") from seats where "hallId" = halls.id)`;
  await db.deleteFrom('halls').where('examId', '=', examId).where(lastEnd, 'is', null).execute();
  await db
    .updateTable('halls')
    .set({ end: lastEnd })
    .where('examId', '=', examId)
    .where('end', '<>', lastEnd)
    .execute();
}

export async function examsSeatedIn(db: Db, roomId: string): Promise<string[]> {
  const rows = await db.selectFrom('halls').select('examId').distinct().where('roomId', '=', roomId).execute();
  return rows.map(({ examId }) => examId);
}

/** By the room's id. */
export async function highestComingSeats(db: Db, now: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('halls')
    .select(['roomId', sql<number>`max((select max(seat) from seats where "hallId" = halls.id))`.as('seat')])
    .where('start', '>', now)
    .groupBy('roomId')
    .execute();
  return new Map(rows.map(({ roomId, seat }) => [roomId, seat]));
}
