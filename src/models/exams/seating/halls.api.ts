import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { asOpened, byId, date, id, ids, instant, nothing, pageOf, paging } from '../../base/fields';
import { LIMITS } from '../../base/limits';
import { storedFile } from '../../files/files.api';
import { hall, HALL_STATUSES, PRINT_KINDS } from './seating';
import { officeList } from '../../sheets/office-list';

const status = z.nullable(z.enum(HALL_STATUSES));
const colleague = z.object({ id, name: z.string() });

const hallSeat = z.object({
  paperId: id,
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  seat: z.number(),
  end: instant,
  extraMinutes: z.number(),
  status,
  pass: z.string(),
});
export type HallSeat = z.output<typeof hallSeat>;

const hallDetail = z.extend(hall, {
  isPublished: z.boolean(),
  invigilators: z.array(colleague),
  papers: z.array(z.object({ id, code: z.string(), label: z.string() })),
  seats: z.array(hallSeat),
});
export type HallDetail = z.output<typeof hallDetail>;

const listedHall = z.extend(hall, { codes: z.array(z.string()), invigilators: z.array(colleague), wanted: z.number() });
export type ListedHall = z.output<typeof listedHall>;

const print = z.object({
  id,
  kind: z.enum(PRINT_KINDS),
  skipped: z.number(),
  total: z.number(),
  done: z.number(),
  failed: z.boolean(),
  file: z.nullable(storedFile),
});
export type Print = z.output<typeof print>;

const read = { method: 'GET', who: ['exams'], offline: 'cache', tags: ['seating'] } as const;
const write = { who: ['exams'], offline: 'online', tags: ['seating'] } as const;

export const hallsApi = {
  list: officeList(
    {
      ...read,
      path: '/exams/:id/halls',
      summary: "An exam's rooms at each time, with their invigilators and attendance",
      tags: ['seating', 'hall-attendance'],
      input: z.object({ id, ...paging }),
      reply: pageOf(listedHall),
    },
    'Halls',
    {
      room: 'Room',
      start: { heading: 'Starts', kind: 'instant' },
      codes: { heading: 'Papers', value: ({ codes }) => codes.join(', ') },
      invigilators: {
        heading: 'Invigilators',
        value: ({ invigilators }) => invigilators.map(({ name }) => name).join(', '),
      },
      candidates: 'Candidates',
      present: 'Present',
      absent: 'Absent',
    },
  ),
  own: {
    ...read,
    path: '/invigilation',
    summary: 'The halls that the caller invigilates, from ten weeks ago on',
    who: ['staff'],
    input: nothing,
    reply: pageOf(hall),
  },
  between: {
    ...read,
    path: '/halls',
    summary: 'The halls of all exams on some days, or those that one person invigilates',
    who: ['records', 'exams'],
    input: z.object({ from: date, to: date, personId: z.optional(id) }),
    reply: pageOf(hall),
  },
  read: {
    ...read,
    path: '/halls/:id',
    summary: 'A hall with its candidates, by seat',
    who: ['staff', 'exams'],
    tags: ['seating', 'hall-attendance'],
    input: byId,
    reply: hallDetail,
  },
  sheets: {
    ...read,
    path: '/halls/:id/sheets',
    summary: "One hall's door list and signature sheet",
    who: ['staff', 'exams'],
    offline: 'online',
    download: 'application/pdf',
    input: byId,
    reply: nothing,
  },
  freeStaff: {
    ...read,
    path: '/halls/:id/free-staff',
    summary: "A hall's invigilators, and the staff who are free then, those with the fewest duties first",
    offline: 'online',
    input: byId,
    reply: pageOf(z.extend(colleague, { duties: z.number() })),
  },
  setInvigilators: {
    ...write,
    method: 'PUT',
    path: '/halls/:id/invigilators',
    summary: "Choose a hall's invigilators, and tell those added or taken off",
    input: z.object({ id, userIds: ids(200), ...asOpened({ userIds: ids(200) }) }),
    reply: nothing,
  },
  mark: {
    method: 'POST',
    path: '/halls/:id/attendance',
    summary: "Save a hall's attendance. The latest mark wins, and absentees get AB in their paper's marks",
    who: ['staff', 'exams'],
    offline: 'queue',
    tags: ['hall-attendance'],
    input: z.object({
      id,
      sentAt: instant,
      records: z
        .array(
          z.object({ paperId: id, studentId: id, status, markedAt: instant, filled: z._default(z.boolean(), false) }),
        )
        .check(z.maxLength(LIMITS.batchRows)),
    }),
    reply: z.object({
      results: z.array(
        z.object({
          studentId: id,
          outcome: z.enum(['saved', 'superseded', 'refused']),
          message: z.optional(z.string()),
        }),
      ),
    }),
  },
} satisfies Api;

export const printsApi = {
  list: {
    ...read,
    path: '/exams/:id/prints',
    summary: "An exam's batches of door lists, signature sheets and tickets, with their progress and files",
    offline: 'online',
    tags: ['seating', 'prints'],
    input: byId,
    reply: pageOf(print),
  },
  start: {
    ...write,
    method: 'POST',
    path: '/exams/:id/prints',
    summary: 'Start making a batch, in place of the last of its kind',
    tags: ['prints'],
    status: 202,
    input: z.object({ id, kind: z.enum(PRINT_KINDS) }),
    reply: z.object({ total: z.number() }),
  },
} satisfies Api;
