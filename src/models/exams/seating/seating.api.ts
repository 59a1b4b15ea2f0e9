import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { asOpened, byId, id, ids, instant, nothing, pageOf, paging } from '../../base/fields';
import { MOST_ROOMS, MOST_SEATS } from '../../timetable/rooms';
import { ROOM_NEEDS } from './floor';
import { arrangement, ROOM_NEED_LABELS } from './seating';
import { officeList } from '../../sheets/office-list';

const student = { studentId: id, name: z.string(), studentNo: z.nullable(z.string()) };

const listedSeat = z.object({
  ...student,
  paperId: id,
  courseCode: z.string(),
  hallId: id,
  roomId: id,
  room: z.string(),
  start: instant,
  seat: z.number(),
});
export type ListedSeat = z.output<typeof listedSeat>;

const summary = z.object({
  /** Empty until the exam has been seated. */
  roomIds: z.array(id),
  candidatesEach: z.number(),
  exemptIds: z.array(id),
  seated: z.number(),
  /** Candidates of papers that have a time, for whom there is no seat. */
  unseated: z.number(),
  undatedPapers: z.number(),
  /** Pairs in consecutive seats, and those of them who sit the same paper. */
  neighbours: z.number(),
  alikeNeighbours: z.number(),
  /** Halls with fewer invigilators than their size asks for. */
  shortHalls: z.number(),
  fewestDuties: z.number(),
  mostDuties: z.number(),
});
export type SeatingSummary = z.output<typeof summary>;

const listedArrangement = z.object({ ...student, extraPercent: z.number(), need: z.enum(ROOM_NEEDS) });

const read = { method: 'GET', who: ['exams'], offline: 'cache', tags: ['seating'] } as const;
const write = { who: ['exams'], offline: 'online', tags: ['seating', 'exams', 'papers'] } as const;

export const seatingApi = {
  list: officeList(
    {
      ...read,
      path: '/exams/:id/seating',
      summary: "An exam's seats, by time, room and number",
      input: z.object({ id, ...paging, paperId: z.optional(id), roomId: z.optional(id) }),
      reply: pageOf(listedSeat),
    },
    'Seats',
    {
      name: 'Candidate',
      studentNo: 'Number',
      courseCode: 'Paper',
      start: { heading: 'Starts', kind: 'instant' },
      room: 'Room',
      seat: 'Seat',
    },
  ),
  summary: {
    ...read,
    path: '/exams/:id/seating-summary',
    summary: "An exam's rooms, and how well its candidates are seated and watched",
    tags: ['seating', 'papers'],
    input: byId,
    reply: summary,
  },
  seat: {
    ...write,
    method: 'POST',
    path: '/exams/:id/seating',
    summary:
      'Seat the accepted candidates in these rooms, and assign invigilators. Nobody with a seat in them moves, unless `afresh`',
    input: z.object({
      id,
      roomIds: ids(MOST_ROOMS).check(z.minLength(1, 'Choose at least one room.')),
      afresh: z._default(z.boolean(), false),
      /** 0 assigns nobody. Like `exemptIds`, it stays as it was unless given. */
      candidatesEach: z.optional(z.int().check(z.gte(0), z.lte(MOST_SEATS))),
      exemptIds: z.optional(ids()),
    }),
    reply: z.object({ placed: z.number() }),
  },
  move: {
    ...write,
    method: 'PUT',
    path: '/papers/:id/seats/:studentId',
    summary: 'Give a candidate another seat: by default the first free one in the room. With `swap`, change places',
    input: z.object({
      id,
      studentId: id,
      roomId: id,
      seat: z.nullish(z.int().check(z.gte(1), z.lte(MOST_SEATS))),
      swap: z._default(z.boolean(), false),
    }),
    reply: z.object({ seat: z.number() }),
  },
} satisfies Api;

export const arrangementsApi = {
  list: officeList(
    {
      ...read,
      path: '/exam-arrangements',
      summary: 'The students who have extra time or a separate room',
      input: z.object(paging),
      reply: pageOf(listedArrangement),
    },
    'Exam arrangements',
    {
      name: 'Student',
      studentNo: 'Number',
      extraPercent: 'Extra time',
      need: { heading: 'Sits', labels: ROOM_NEED_LABELS },
    },
  ),
  save: {
    ...write,
    method: 'PUT',
    path: '/exam-arrangements/:studentId',
    summary: "Set a student's extra time and room for every exam. Their coming seats follow",
    input: z.object({ studentId: id, ...arrangement.shape, ...asOpened(arrangement.shape) }),
    reply: nothing,
  },
} satisfies Api;
