import { idsOf } from '#models/base/ids';
import { extentOf, type Interval } from '#models/base/intervals';
import { sumOf } from '#models/base/sum';
import { Floor } from '#models/exams/seating/floor';
import { findSeating } from '../../../data/exams/seating/seatings';
import { seatsDuring } from '../../../data/exams/seating/seats';
import { allRooms } from '../../../data/timetable/rooms';
import type { SystemContext } from '../../engine/context';
import { asExamRoom, closuresOf } from '../seating/place';

/** The rooms in which the exam has been seated, or else all that have exam seats. */
export async function usualRoomIds({ db }: SystemContext, examId: string): Promise<string[]> {
  return (await findSeating(db, examId))?.roomIds ?? idsOf((await allRooms(db)).filter(({ examSeats }) => examSeats));
}

/** For each time, the exam seats of these rooms that classes and other exams leave free throughout. */
export async function freeSeatsAt(
  context: SystemContext,
  examId: string,
  roomIds: string[],
  times: Interval[],
): Promise<number[]> {
  const whole = extentOf(times);
  if (!whole) return [];
  const rooms = (await allRooms(context.db)).filter(({ id }) => roomIds.includes(id)).map(asExamRoom);
  const floor = new Floor(
    await seatsDuring(context.db, roomIds, whole, examId),
    await closuresOf(context, examId, rooms, whole),
  );
  return times.map((time) =>
    sumOf(rooms, ({ id, examSeats }) => {
      const others = floor.companyFor(id, { ...time, studentId: '', need: 'any' });
      return others ? Math.max(0, examSeats - new Set(others.map(({ seat }) => seat)).size) : 0;
    }),
  );
}
