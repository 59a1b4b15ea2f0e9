import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, nothing, pageOf, paging, wallClockTime } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { examSeatsProblem, listedRoom, seatCount } from './rooms';
import { officeList } from '../sheets/office-list';

const details = { name: listedRoom.shape.name, seats: z.nullable(seatCount), examSeats: z.nullish(seatCount) };
const seatsAgree = z.refine<{ seats: number | null; examSeats?: number | null }>((room) => !examSeatsProblem(room), {
  path: ['examSeats'],
  error: examSeatsProblem({ seats: 0, examSeats: 1 }),
});

const read = { method: 'GET', who: ['teacher', 'records', 'exams'], offline: 'cache', tags: ['rooms'] } as const;
const write = { who: ['records'], offline: 'queue', tags: ['rooms', 'timetable', 'exams', 'papers'] } as const;

export const roomsApi = {
  list: officeList(
    {
      ...read,
      path: '/rooms',
      summary: 'Rooms by name',
      input: z.object({ ...paging, unmeasured: z.optional(z.boolean()) }),
      reply: pageOf(listedRoom),
    },
    'Rooms',
    { name: 'Room', seats: 'Seats', examSeats: 'Exam seats' },
  ),
  all: {
    ...read,
    path: '/room-choices',
    summary: 'Every room at once, for a choice or a grid',
    input: nothing,
    reply: pageOf(listedRoom),
  },
  free: {
    ...read,
    path: '/free-rooms',
    summary: 'The rooms that no class or paper has at that time, the smallest that will do first',
    offline: 'online',
    tags: ['rooms', 'timetable', 'papers', 'seating'],
    input: z
      .object({
        ...paging,
        day: date,
        startTime: wallClockTime,
        endTime: wallClockTime,
        seats: z.optional(seatCount),
        /** A class that is being moved, whose own room is therefore free. */
        sessionId: z.optional(id),
      })
      .check(
        z.refine(({ startTime, endTime }) => startTime < endTime, { path: ['endTime'], error: 'End after the start.' }),
      ),
    reply: pageOf(listedRoom),
  },
  unlisted: {
    ...read,
    path: '/unlisted-rooms',
    summary: 'Names that coming classes and papers give as their room, and that no room has',
    who: ['records'],
    tags: ['rooms', 'timetable', 'papers'],
    input: nothing,
    reply: z.object({ names: z.array(z.string()) }),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/rooms',
    summary: 'Add a room. Its exam seats are its seats unless given',
    status: 201,
    input: z.object({ ...details, seats: seatCount }).check(seatsAgree),
    reply: listedRoom,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/rooms/:id',
    summary: 'Edit a room. Its classes and papers follow a new name',
    input: z.object({ id, ...details, ...asOpened(details) }).check(seatsAgree),
    reply: listedRoom,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/rooms/:id',
    summary: 'Delete a room in which nobody was ever seated. Classes and papers keep its name',
    input: byId,
    reply: nothing,
  },
  import: {
    ...write,
    method: 'POST',
    path: '/rooms/import',
    summary: 'Import rooms from a sheet',
    offline: 'online',
    upload: true,
    input: z.object(applying),
    reply: importReport,
  },
  template: {
    ...read,
    path: '/rooms/template',
    summary: 'The rooms and the unlisted names, as a sheet to fill in and import',
    who: ['records'],
    offline: 'online',
    download: 'text/csv',
    input: nothing,
    reply: nothing,
  },
} satisfies Api;
