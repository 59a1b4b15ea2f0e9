import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { idsOf, mapById } from '#models/base/ids';
import { extentOf, type Interval } from '#models/base/intervals';
import type { Paper } from '#models/exams/exam';
import { joinSteps, seatingSteps, type Seating, type SeatingProblem } from '#models/exams/seating/assign-seats';
import type { Candidate, Closure, ExamRoom } from '#models/exams/seating/floor';
import { candidateEnd } from '#models/exams/seating/seating';
import { roomKey, roomsByKey, type Room } from '#models/timetable/rooms';
import { papersOf } from '../../../data/exams/papers';
import { allArrangements } from '../../../data/exams/seating/seatings';
import {
  candidatesToSeat,
  seatKey,
  seatsDuring,
  seatsOfPapers,
  type StoredSeat,
} from '../../../data/exams/seating/seats';
import { classBookings, examBookings } from '../../../data/timetable/bookings';
import type { SystemContext } from '../../engine/context';

export interface SeatingPlan extends Seating {
  /** Stored seats that no longer hold. Their candidates, if they still are, are among the placed or the unplaced. */
  released: StoredSeat[];
}

export function asExamRoom<R extends Room>(room: R): R & ExamRoom {
  return { ...room, examSeats: room.examSeats ?? 0 };
}

/** When classes, and the unseated papers of other exams, have these rooms. */
export async function closuresOf(
  { db }: SystemContext,
  examId: string,
  rooms: Room[],
  time: Interval,
): Promise<Closure[]> {
  const byKey = roomsByKey(rooms);
  const papers = (await examBookings(db, time)).filter((booking) => booking.paperId && booking.examId !== examId);
  return [...(await classBookings(db, time)), ...papers].flatMap(({ room, start, end }) => {
    const roomId = byKey.get(roomKey(room))?.id;
    return roomId ? { roomId, start, end } : [];
  });
}

async function candidatesOf({ db, today }: SystemContext, papers: Paper[]): Promise<Candidate[]> {
  const dated = mapById(
    papers.flatMap(({ date, ...paper }) => (date ? { ...paper, date, end: candidateEnd({ ...paper, date }, 0) } : [])),
  );
  const arrangements = await allArrangements(db);
  return (await candidatesToSeat(db, today, [...dated.keys()])).flatMap(({ paperId, studentId }) => {
    const [paper, owed] = [dated.get(paperId), arrangements.get(studentId)];
    if (!paper) return [];
    const end = owed ? candidateEnd(paper, owed.extraPercent) : paper.end;
    return { paperId, studentId, start: paper.date, end, need: owed?.need ?? 'any' };
  });
}

async function solve(problem: SeatingProblem): Promise<Seating> {
  const steps: Seating[] = [];
  for (const step of seatingSteps(problem)) {
    steps.push(step);
    await yieldToOthers();
  }
  return joinSteps(steps);
}

/**
 * Compares an exam's seats with who sits what now, and finds seats for the difference. A paper that has begun keeps its
 * seats whatever has changed, since they record who was there, unless it has been put off to a later time.
 */
export async function planSeating(
  context: SystemContext,
  examId: string,
  rooms: Room[],
  afresh: boolean,
): Promise<SeatingPlan> {
  const { db, now } = context;
  const papers = await papersOf(db, examId);
  const begun = new Set(idsOf(papers.filter(({ date }) => date && date <= now)));
  const waiting = new Map<string, SeatingProblem['candidates'][number]>();
  for (const candidate of await candidatesOf(context, papers)) waiting.set(seatKey(candidate), candidate);
  const roomIds = new Set(idsOf(rooms));

  const [kept, released]: [StoredSeat[], StoredSeat[]] = [[], []];
  for (const seat of await seatsOfPapers(db, idsOf(papers))) {
    const candidate = waiting.get(seatKey(seat));
    const mayStay =
      !afresh && roomIds.has(seat.roomId) && candidate?.start === seat.start && candidate.need === seat.need;
    if ((begun.has(seat.paperId) && seat.start <= now) || (mayStay && candidate.end === seat.end)) {
      kept.push(seat);
      waiting.delete(seatKey(seat));
    } else {
      released.push(seat);
      if (mayStay) candidate.former = { roomId: seat.roomId, seat: seat.seat };
    }
  }

  const candidates = [...waiting.values()];
  const time = extentOf(candidates);
  if (!time) return { placed: [], unplaced: [], released };
  const named = roomsByKey(rooms);
  const seating = await solve({
    candidates,
    rooms: rooms.map(asExamRoom),
    seated: [...kept, ...(await seatsDuring(db, [...roomIds], time, examId))],
    closures: await closuresOf(context, examId, rooms, time),
    wishes: new Map(papers.map(({ id, room }) => [id, named.get(roomKey(room))?.id ?? ''])),
  });
  return { ...seating, released };
}
