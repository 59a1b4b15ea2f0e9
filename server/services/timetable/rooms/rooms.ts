import { ROLES } from '#models/access/roles';
import { counted } from '#models/base/plural';
import { conflict, found, invalid } from '#models/base/refusal';
import { searchFor } from '#models/base/search';
import { examSeatsProblem, MOST_ROOMS, roomKey } from '#models/timetable/rooms';
import { roomsApi } from '#models/timetable/rooms.api';
import { pageFrom, wholeList } from '../../../data/query/paging';
import { classBookings, examBookings } from '../../../data/timetable/bookings';
import {
  allRooms,
  deleteRoom,
  findRoom,
  findRoomNamed,
  listRooms,
  renameInUse,
  updateRoom,
  upsertRooms,
} from '../../../data/timetable/rooms';
import { forgetPrints } from '../../../data/exams/seating/prints';
import { examsSeatedIn } from '../../../data/exams/seating/halls';
import { audit, changedFields } from '../../engine/audit';
import type { Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { mergeEdit } from '../../engine/merge-edit';
import { instantAt } from '../../engine/time';
import { tell } from '../../engine/transaction';
import { importRooms, roomsTemplate } from './room-sheet';
import { lockRooms, seatsInTheWay, unlistedNames } from './room-rules';

async function checkNameIsFree({ db }: Tx, name: string, id?: string): Promise<void> {
  const twin = await findRoomNamed(db, name);
  if (twin && twin.id !== id) throw invalid({ name: `There is a room named ${twin.name} already.` }, 'duplicate');
}

export const roomsHandlers: Handlers<typeof roomsApi> = {
  list: ({ db }, filter) => listRooms(db, filter),
  all: async ({ db }) => wholeList(await allRooms(db)),
  unlisted: async (context) => ({ names: await unlistedNames(context) }),
  import: importRooms,
  template: roomsTemplate,

  async free({ db, institution: { timeZone } }, { day, startTime, endTime, seats, sessionId, ...paging }) {
    const time = { start: instantAt(timeZone, day, startTime), end: instantAt(timeZone, day, endTime) };
    const classes = (await classBookings(db, time)).filter((booking) => booking.sessionId !== sessionId);
    const taken = new Set([...classes, ...(await examBookings(db, time))].map(({ room }) => roomKey(room)));
    const fits = searchFor(paging.q);
    const free = (await allRooms(db)).filter(
      (room) => !taken.has(roomKey(room.name)) && (room.seats ?? 0) >= (seats ?? 0) && fits(room.name),
    );
    const sizeOf = (room: { seats: number | null }): number => room.seats ?? Number.MAX_SAFE_INTEGER;
    return pageFrom(
      free.sort((a, b) => sizeOf(a) - sizeOf(b)),
      paging,
    );
  },

  async create(tx, { name, seats, examSeats }) {
    await lockRooms(tx);
    await checkNameIsFree(tx, name);
    if ((await allRooms(tx.db)).length >= MOST_ROOMS)
      throw invalid({ name: `A campus has at most ${counted(MOST_ROOMS, 'room')}.` });
    await upsertRooms(tx.db, [{ name, seats, examSeats: examSeats ?? seats }]);
    const room = found(await findRoomNamed(tx.db, name), 'room');
    await audit(tx, { action: 'room.create', recordId: room.id, summary: `Added the room ${name}` });
    tell(tx, { roles: ['faculty'] }, ['rooms']);
    return room;
  },

  async update(tx, edit) {
    await lockRooms(tx);
    const before = found(await findRoom(tx.db, edit.id), 'room');
    const { id, name, seats, examSeats } = mergeEdit(tx, roomsApi.update, edit, before);
    const room = { id, name, seats, examSeats: examSeats ?? seats };
    await checkNameIsFree(tx, name, id);
    const problem = examSeatsProblem(room) ?? (await seatsInTheWay(tx))(room);
    if (problem) throw invalid({ examSeats: problem });
    await updateRoom(tx.db, room);
    if (name !== before.name) {
      await renameInUse(tx.db, before.name, name);
      await forgetPrints(tx.db, await examsSeatedIn(tx.db, id));
      tell(tx, { roles: ROLES }, [...tx.tags, 'seating']);
    }
    const details = changedFields(before, room);
    await audit(tx, { action: 'room.update', recordId: id, summary: `Edited the room ${name}`, details });
    tell(tx, { roles: ['faculty'] }, ['rooms']);
    return room;
  },

  async remove(tx, { id }) {
    await lockRooms(tx);
    const { name } = found(await findRoom(tx.db, id), 'room');
    if ((await examsSeatedIn(tx.db, id)).length > 0)
      throw conflict('in_use', `Candidates have been seated in ${name}, so it stays. Give it 0 exam seats instead.`);
    await deleteRoom(tx.db, id);
    await audit(tx, { action: 'room.delete', recordId: id, summary: `Deleted the room ${name}` });
    tell(tx, { roles: ['faculty'] }, ['rooms']);
    return {};
  },
};
