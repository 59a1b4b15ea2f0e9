import * as z from 'zod/mini';
import { id, text } from '../base/fields';
import { overlaps, type Interval } from '../base/intervals';
import { fold } from '../base/search';
import { sumOf } from '../base/sum';

export const MOST_ROOMS = 2_000;
export const MOST_SEATS = 10_000;

export const seatCount = z.int().check(z.gte(0), z.lte(MOST_SEATS));

/** Classes and papers name their room, so a name that is not listed, such as "Online", is still a place. */
export const listedRoom = z.object({
  id,
  name: text(80),
  /** Null, like `examSeats`, for a room that was made from a name and has not been measured. */
  seats: z.nullable(seatCount),
  examSeats: z.nullable(seatCount),
});
export type Room = z.output<typeof listedRoom>;

/** Two spellings of one room have the same key. */
export function roomKey(name: string): string {
  return fold(name);
}

export function roomsByKey<Named extends Pick<Room, 'name'>>(rooms: readonly Named[]): Map<string, Named> {
  return new Map(rooms.map((room) => [roomKey(room.name), room]));
}

export function examSeatsProblem({ seats, examSeats }: Partial<Pick<Room, 'seats' | 'examSeats'>>): string | undefined {
  return (examSeats ?? 0) > (seats ?? Infinity) ? 'A room cannot have more exam seats than seats.' : undefined;
}

/** A use of a room. */
export interface Booking extends Interval {
  kind: 'class' | 'paper';
  room: string;
  /** Such as a course's code. */
  label: string;
  people: number;
}

export type RoomProblem =
  | { kind: 'taken'; by: Booking }
  /** `seats` is null where papers share a room whose size is not known. */
  | { kind: 'small'; people: number; seats: number | null; sharedWith: Booking[] };

/**
 * The one check of a room, for classes and papers. A class needs the room to itself. Papers may share it, as far as its
 * exam seats go. `others` are the room's other bookings.
 */
export function roomProblems(room: Room | undefined, wanted: Booking, others: readonly Booking[]): RoomProblem[] {
  const during = others.filter((other) => overlaps(other, wanted));
  const mayShare = ({ kind }: Booking): boolean => kind === 'paper' && wanted.kind === 'paper';
  const sharing = during.filter(mayShare);
  const problems = during.filter((by) => !mayShare(by)).map((by): RoomProblem => ({ kind: 'taken', by }));

  // The room is fullest just as one of them starts.
  let fullest = { people: wanted.people, sharedWith: [] as Booking[] };
  for (const start of new Set(sharing.map((other) => other.start))) {
    const moment = start > wanted.start ? start : wanted.start;
    const sharedWith = sharing.filter((other) => other.start <= moment && moment < other.end);
    const people = wanted.people + sumOf(sharedWith, (other) => other.people);
    if (people > fullest.people) fullest = { people, sharedWith };
  }
  const seats = (wanted.kind === 'class' ? room?.seats : room?.examSeats) ?? null;
  if (seats === null ? fullest.sharedWith.length > 0 : fullest.people > seats)
    problems.push({ kind: 'small', seats, ...fullest });
  return problems;
}
