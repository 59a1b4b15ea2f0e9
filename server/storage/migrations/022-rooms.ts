import type { Db } from '../database';
import { addAbsences } from './022-rooms/absences';
import { addCover } from './022-rooms/cover';
import { addRoomList } from './022-rooms/room-list';
import { addSeating } from './022-rooms/seating';

export async function addRooms(db: Db): Promise<void> {
  await addRoomList(db);
  await addSeating(db);
  await addCover(db);
  await addAbsences(db);
}
