import type { Page, Paging } from '#models/base/fields';
import { roomKey, type Room } from '#models/timetable/rooms';
import type { Db } from '../../storage/database';
import { fromNewRow, inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';

export type RoomDetails = Omit<Room, 'id'>;

const COLUMNS = ['id', 'name', 'seats', 'examSeats'] as const;
/** The tables that name a room. */
const USERS = ['sessions', 'patterns', 'papers'] as const;

export function listRooms(db: Db, { unmeasured, ...paging }: Paging & { unmeasured?: boolean }): Promise<Page<Room>> {
  const rooms = db
    .selectFrom('rooms')
    .select(COLUMNS)
    .where(matches(paging.q, 'search'))
    .$if(unmeasured !== undefined, (query) => query.where('seats', unmeasured ? 'is' : 'is not', null));
  return paged(rooms.orderBy('search'), paging);
}

export function allRooms(db: Db): Promise<Room[]> {
  return db.selectFrom('rooms').select(COLUMNS).orderBy('search').execute();
}

export function findRoomNamed(db: Db, name: string): Promise<Room | undefined> {
  return db.selectFrom('rooms').select(COLUMNS).where('search', '=', roomKey(name)).executeTakeFirst();
}

export function findRoom(db: Db, id: string): Promise<Room | undefined> {
  return db.selectFrom('rooms').select(COLUMNS).where('id', '=', id).executeTakeFirst();
}

/** A name that exists has its seats replaced. */
export function upsertRooms(db: Db, rooms: RoomDetails[]): Promise<void> {
  return inChunks(rooms, (chunk) =>
    db
      .insertInto('rooms')
      .values(chunk.map(({ name, seats, examSeats }) => ({ name, seats, examSeats, search: roomKey(name) })))
      .onConflict((conflict) => conflict.column('search').doUpdateSet(fromNewRow(['seats', 'examSeats'])))
      .execute(),
  );
}

export async function updateRoom(db: Db, { id, ...room }: Room): Promise<void> {
  const row = { ...room, search: roomKey(room.name) };
  await db.updateTable('rooms').set(row).where('id', '=', id).execute();
}

export async function deleteRoom(db: Db, id: string): Promise<void> {
  await db.deleteFrom('rooms').where('id', '=', id).execute();
}

/** Gives classes and papers the new name, however they spelled the old one. */
export async function renameInUse(db: Db, former: string, room: string): Promise<void> {
  for (const table of USERS) {
    const used = await db.selectFrom(table).select('room').distinct().execute();
    const spellings = used.flatMap((row) => (row.room && roomKey(row.room) === roomKey(former) ? row.room : []));
    await db.updateTable(table).set({ room }).where('room', 'in', spellings).execute();
  }
}

/** What the classes from that day on, and the papers of unpublished exams, give as their room. */
export async function namesInUse(db: Db, today: string): Promise<string[]> {
  const papers = db
    .selectFrom('papers')
    .select('room')
    .where('examId', 'in', db.selectFrom('exams').select('id').where('status', '<>', 'published'));
  const rows = await db
    .selectFrom('sessions')
    .select('room')
    .where('day', '>=', today)
    .union(papers)
    .orderBy('room')
    .execute();
  return rows.flatMap(({ room }) => room || []);
}
