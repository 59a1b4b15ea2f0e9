import { sql } from 'kysely';
import { HOUR_MS } from '#models/base/days';
import type { Interval } from '#models/base/intervals';
import { paperEnd } from '#models/exams/exam';
import type { Booking } from '#models/timetable/rooms';
import type { Db } from '../../storage/database';
import { stillEnrolled } from '../query/scopes';

export type ClassBooking = Booking & { sessionId: string; patternId: string | null };
/** A hall, or a paper that names a room and has no seats. Who sits the latter is not known here, so its `people` is 0. */
export type ExamBooking = Booking & { examId: string; hallId?: string; paperId?: string };

/** Nothing that books a room lasts longer than a day, which lets a search use the index on its start. */
export function earliestStart({ start }: Interval): string {
  return new Date(Date.parse(start) - 24 * HOUR_MS).toISOString();
}

/** Dates, in any zone, that hold the start of whatever overlaps the interval. */
export function daysAround(time: Interval): { from: string; to: string } {
  const dayAt = (instant: string, hours: number): string =>
    new Date(Date.parse(instant) + hours * HOUR_MS).toISOString().slice(0, 10);
  return { from: dayAt(time.start, -36), to: dayAt(time.end, 14) };
}

export async function classBookings(db: Db, time: Interval): Promise<ClassBooking[]> {
  const { from, to } = daysAround(time);
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('courses', 'courses.id', 'sessions.courseId')
    .select(['sessions.id as sessionId', 'patternId', 'start', 'end', 'room', 'code as label'])
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('start', '<', time.end)
    .where('end', '>', time.start)
    .where('room', 'is not', null)
    .where('cancelled', '=', false)
    .where('archived', '=', false)
    .orderBy('start')
    .orderBy('sessions.id')
    .$narrowType<{ room: string }>()
    .execute();
  return rows.map((row) => ({ ...row, kind: 'class', people: 0 }));
}

export async function examBookings(db: Db, time: Interval): Promise<ExamBooking[]> {
  const halls = await db
    .selectFrom('halls')
    .innerJoin('rooms', 'rooms.id', 'halls.roomId')
    .innerJoin('exams', 'exams.id', 'halls.examId')
    .select(['halls.id as hallId', 'examId', 'start', 'end', 'rooms.name as room', 'exams.name as label', 'status'])
    .select(sql<number>`(select count(*) from seats where "hallId" = halls.id)`.as('people'))
    .where('start', '>=', earliestStart(time))
    .where('start', '<', time.end)
    .orderBy('start')
    .orderBy('halls.id')
    .execute();
  const papers = await db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .select(['papers.id as paperId', 'examId', 'date', 'durationMinutes', 'room', 'code', 'status'])
    .where('date', '>=', earliestStart(time))
    .where('date', '<', time.end)
    .where('room', '<>', '')
    .where(sql<boolean>`not exists (select 1 from seats where "paperId" = papers.id)`)
    .orderBy('date')
    .orderBy('papers.id')
    .$narrowType<{ date: string }>()
    .execute();
  const named = papers.map(({ code, ...paper }) => ({
    ...paper,
    start: paper.date,
    end: paperEnd(paper),
    label: `the ${code} paper`,
    people: 0,
  }));
  return [...halls, ...named]
    .filter(({ end }) => end > time.start)
    .map(({ status, label, ...row }) => ({ ...row, kind: 'paper', label: status === 'draft' ? 'an exam' : label }));
}

/** The students whom a class of the course, or of one of its groups, would have today. */
export async function classSize(
  db: Db,
  today: string,
  { courseId, groupId }: { courseId: string; groupId?: string | null },
): Promise<number> {
  const members = db.selectFrom('groupMembers').select('studentId').where('until', 'is', null);
  const { count } = await db
    .selectFrom('enrolments')
    .select(sql<number>`count(*)`.as('count'))
    .where('courseId', '=', courseId)
    .where(stillEnrolled(today))
    .$if(!!groupId, (query) => query.where('studentId', 'in', members.where('groupId', '=', groupId ?? '')))
    .executeTakeFirstOrThrow();
  return count;
}
