import { roomKey, roomsByKey, type Room } from '#models/timetable/rooms';
import { highestComingSeats } from '../../../data/exams/seating/halls';
import { lockName } from '../../../data/query/locks';
import { allRooms, namesInUse } from '../../../data/timetable/rooms';
import type { SystemContext } from '../../engine/context';

/** One lock for rooms, seats and invigilators, since two exams may want the same. Take an exam's own lock first. */
export function lockRooms({ db }: SystemContext): Promise<void> {
  return lockName(db, 'rooms');
}

/** Tells why a room cannot have so few exam seats. */
export async function seatsInTheWay({ db, now }: SystemContext): Promise<(room: Room) => string | undefined> {
  const highest = await highestComingSeats(db, now);
  return ({ id, name, examSeats }) => {
    const seat = highest.get(id) ?? 0;
    if (seat <= (examSeats ?? 0)) return undefined;
    return `Seat ${seat} in ${name} has been given for a coming paper. Seat that exam without this room first.`;
  };
}

export async function unlistedNames({ db, today }: SystemContext): Promise<string[]> {
  const listed = roomsByKey(await allRooms(db));
  const names = (await namesInUse(db, today)).filter((name) => !listed.has(roomKey(name)));
  return [...roomsByKey(names.map((name) => ({ name }))).values()].map(({ name }) => name);
}
