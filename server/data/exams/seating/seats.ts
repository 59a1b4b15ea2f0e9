import { sql, type SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { groupBy } from '#models/base/group-by';
import type { Interval } from '#models/base/intervals';
import type { Seated } from '#models/exams/seating/floor';
import type { HallMark } from '#models/exams/seating/seating';
import type { ListedSeat, seatingApi } from '#models/exams/seating/seating.api';
import type { Db } from '../../../storage/database';
import { prepared } from '../../../storage/prepared';
import type { Tables } from '../../../storage/tables';
import { inChunks } from '../../query/bulk';
import { integerAt, jsonRows, textAt } from '../../query/json-rows';
import { matches, paged } from '../../query/paging';
import { earliestStart } from '../../timetable/bookings';
import { candidates } from '../candidates';

export type StoredSeat = Seated & { hallId: string };
type SeatKey = Pick<Seated, 'paperId' | 'studentId'>;

const PAPERS_AT_A_TIME = 50;

function selectSeats(db: Db): SelectQueryBuilder<Tables, 'seats' | 'halls', StoredSeat> {
  return db
    .selectFrom('halls')
    .innerJoin('seats', 'seats.hallId', 'halls.id')
    .select(['paperId', 'studentId', 'hallId', 'roomId', 'seat', 'start', 'seats.end', 'need']);
}

async function byPapers<Row>(paperIds: string[], read: (chunk: string[]) => Promise<Row[]>): Promise<Row[]> {
  const parts: Row[][] = [];
  await inChunks(paperIds, async (chunk) => parts.push(await read(chunk)), PAPERS_AT_A_TIME);
  return parts.flat();
}

export function seatsOfPapers(db: Db, paperIds: string[]): Promise<StoredSeat[]> {
  return byPapers(paperIds, (chunk) => selectSeats(db).where('paperId', 'in', chunk).execute());
}

/** In any exam but the one given. */
export function seatsDuring(db: Db, roomIds: string[], time: Interval, exceptExamId?: string): Promise<StoredSeat[]> {
  return selectSeats(db)
    .where('roomId', 'in', roomIds)
    .where('start', '>=', earliestStart(time))
    .where('start', '<', time.end)
    .$if(exceptExamId !== undefined, (query) => query.where('examId', '<>', exceptExamId ?? ''))
    .execute();
}

/** Each paper's candidates by student number, as scripts are bundled. */
export function candidatesToSeat(db: Db, today: string, paperIds: string[]): Promise<SeatKey[]> {
  const rows = candidates(db, today)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['papers.id as paperId', 'enrolments.studentId'])
    .where('users.active', '=', true)
    .orderBy('users.studentNo', (order) => order.asc().nullsLast())
    .orderBy('users.id');
  return byPapers(paperIds, (chunk) => rows.where('papers.id', 'in', chunk).execute());
}

export async function countUnseated(db: Db, today: string, examId: string): Promise<number> {
  const { count } = await candidates(db, today)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(sql<number>`count(*)`.as('count'))
    .where('papers.examId', '=', examId)
    .where('papers.date', 'is not', null)
    .where('users.active', '=', true)
    .where(
      sql<boolean>`not exists (select 1 from seats where seats."paperId" = papers.id and seats."studentId" = users.id)`,
    )
    .executeTakeFirstOrThrow();
  return count;
}

export async function countNeighbours(
  db: Db,
  examId: string,
): Promise<{ neighbours: number; alikeNeighbours: number }> {
  return db
    .selectFrom('halls')
    .innerJoin('seats', 'seats.hallId', 'halls.id')
    .innerJoin('seats as next', (join) =>
      join.onRef('next.hallId', '=', 'seats.hallId').on('next.seat', '=', sql<number>`seats.seat + 1`),
    )
    .select(sql<number>`count(*)`.as('neighbours'))
    .select(sql<number>`count(case when next."paperId" = seats."paperId" then 1 end)`.as('alikeNeighbours'))
    .where('examId', '=', examId)
    .executeTakeFirstOrThrow();
}

const insertRows = prepared((db, { json }: { json: string }) =>
  db
    .insertInto('seats')
    .columns(['paperId', 'studentId', 'hallId', 'seat', 'end', 'need', 'filled'])
    .expression(
      db
        .selectFrom(jsonRows(db, json))
        .select([integerAt(0).as('a'), integerAt(1).as('b'), integerAt(2).as('c'), integerAt(3).as('d')])
        .select([textAt(4).as('e'), textAt(5).as('f'), sql.lit(false).as('g')]),
    ),
);

export function insertSeats(db: Db, seats: StoredSeat[]): Promise<void> {
  const rows = seats.map(({ paperId, studentId, hallId, seat, end, need }) => [
    paperId,
    studentId,
    hallId,
    seat,
    end,
    need,
  ]);
  return inChunks(rows, (chunk) => insertRows(db, { json: JSON.stringify(chunk) }), 2000);
}

export function deleteSeats(db: Db, seats: SeatKey[]): Promise<void> {
  const remove = async (papers: [string, SeatKey[]][]): Promise<void> => {
    for (const [paperId, own] of papers) {
      const studentIds = own.map(({ studentId }) => studentId);
      await db.deleteFrom('seats').where('paperId', '=', paperId).where('studentId', 'in', studentIds).execute();
    }
  };
  return inChunks([...groupBy(seats, ({ paperId }) => paperId)], remove, PAPERS_AT_A_TIME);
}

export async function updateSeat(
  db: Db,
  { paperId, studentId }: SeatKey,
  change: HallMark | { hallId: string; seat: number },
): Promise<void> {
  await db.updateTable('seats').set(change).where('paperId', '=', paperId).where('studentId', '=', studentId).execute();
}

export function listSeats(
  db: Db,
  { id, paperId, roomId, ...paging }: Parsed<typeof seatingApi.list>,
): Promise<Page<ListedSeat>> {
  const seats = selectSeats(db)
    .innerJoin('rooms', 'rooms.id', 'halls.roomId')
    .innerJoin('users', 'users.id', 'seats.studentId')
    .innerJoin('papers', 'papers.id', 'seats.paperId')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['users.name', 'studentNo', 'rooms.name as room', 'code as courseCode'])
    .where((eb) => eb.and({ 'halls.examId': id, paperId, roomId }))
    .where(matches(paging.q, 'users.search', 'courses.search', 'rooms.search'));
  return paged(seats.orderBy('start').orderBy('roomId').orderBy('seat'), paging);
}

export type RosterRow = Tables['seats'] & { name: string; studentNo: string | null; isCandidate: boolean };

/** By seat. A student who has since left the course or lost their form is there too, but is no candidate. */
export async function rosterOf(db: Db, today: string, hallId: string): Promise<RosterRow[]> {
  const rows = await db
    .selectFrom('seats')
    .innerJoin('users', 'users.id', 'seats.studentId')
    .selectAll('seats')
    .select(['name', 'studentNo', 'active'])
    .where('hallId', '=', hallId)
    .orderBy('seat')
    .execute();
  const current = await candidates(db, today)
    .select(['papers.id as paperId', 'enrolments.studentId'])
    .where('papers.id', 'in', [...new Set(rows.map(({ paperId }) => paperId))])
    .execute();
  const sitting = new Set(current.map(seatKey));
  return rows.map(({ active, ...row }) => ({ ...row, isCandidate: active && sitting.has(seatKey(row)) }));
}

export function seatKey({ paperId, studentId }: SeatKey): string {
  return `${paperId} ${studentId}`;
}

export function absenteesOf(db: Db, examId: string): Promise<SeatKey[]> {
  return selectSeats(db).where('examId', '=', examId).where('status', '=', 'absent').execute();
}

export const seatsOfStudent = prepared((db, { studentId }: { studentId: string }) =>
  selectSeats(db).where('studentId', '=', studentId),
);

/** The active students whose form has been accepted, by number. */
export async function ticketHolderIds(db: Db, examId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('examForms')
    .innerJoin('users', 'users.id', 'examForms.studentId')
    .select('users.id')
    .where((eb) => eb.and({ examId, 'examForms.status': 'accepted', active: true }))
    .orderBy('studentNo', (order) => order.asc().nullsLast())
    .orderBy('users.id')
    .execute();
  return rows.map(({ id }) => id);
}
