import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { DAY_MS, daysBetween } from '../base/days';
import { asOpened, byId, date, id, instant, nothing, pageOf, paging, paragraph, wallClockTime } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import {
  clash,
  classSession,
  endingTime,
  holiday,
  LONGEST_SPAN_DAYS,
  pattern,
  room,
  scheduledClass,
  weekday,
  whose,
} from './timetable';
import { EVERYONE } from '../access/who';
import { officeList } from '../sheets/office-list';

const lastsUpToADay = z.refine<{ start: string; end: string }>(
  ({ start, end }) => start < end && Date.parse(end) - Date.parse(start) <= DAY_MS,
  { path: ['end'], error: 'A class must end after it starts, and within a day.' },
);
const timesInOrder = z.refine<{ startTime: string; endTime: string }>(
  ({ startTime, endTime }) => startTime < endingTime(endTime),
  {
    path: ['endTime'],
    error: 'A class must end after it starts.',
  },
);
const datesInOrder = z.refine<{ from?: string | null; to?: string | null }>(
  ({ from, to }) => !from || !to || (from <= to && daysBetween(from, to) <= LONGEST_SPAN_DAYS),
  { path: ['to'], error: `The last day must be on or after the first, and within ${LONGEST_SPAN_DAYS} days of it.` },
);

const when = { start: instant, end: instant, room: z.optional(room), ...whose };
const note = z.nullish(paragraph(300));
const weekly = {
  weekday,
  startTime: wallClockTime,
  endTime: wallClockTime,
  room: z.optional(room),
  from: z.nullish(date),
  to: z.nullish(date),
  ...whose,
};
const clashes = z.array(clash);
const placedSession = z.extend(classSession, { clashes });
const placedPattern = z.extend(pattern, { sessionCount: z.number(), clashes });

const read = { method: 'GET', offline: 'cache', tags: ['timetable'] } as const;
const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['timetable', 'attendance'] } as const;

export const timetableApi = {
  list: {
    ...read,
    path: '/timetable',
    summary:
      "Classes and holidays. Without dates: the caller's, from ten weeks ago on; for an administrator, this week's",
    who: ['student', 'teacher', 'records'],
    input: z
      .object({
        from: z.optional(date),
        to: z.optional(date),
        personId: z.optional(id),
        courseId: z.optional(id),
        cohortId: z.optional(id),
        room: z.optional(room),
        q: paging.q,
      })
      .check(datesInOrder),
    reply: z.extend(pageOf(scheduledClass), { holidays: z.array(holiday) }),
  },
  clashes: {
    ...read,
    path: '/courses/:id/clashes',
    summary: 'What a class at this time would clash with: weekly, or once if `from` and `to` are the same day',
    who: ['teacher', 'records'],
    offline: 'online',
    input: z
      .object({ id, ...weekly, sessionId: z.optional(id), patternId: z.optional(id) })
      .check(timesInOrder, datesInOrder),
    reply: z.object({ clashes }),
  },
  obstacles: {
    ...read,
    path: '/sessions/:id/obstacles',
    summary:
      'For moving a class within seven days from `week`: when its teacher or students are busy, and when each room is',
    who: ['teacher', 'records'],
    offline: 'online',
    input: z.object({ id, week: date }),
    reply: z.object({
      size: z.number(),
      people: z.array(z.object({ start: instant, end: instant })),
      rooms: z.array(z.object({ room: z.string(), start: instant, end: instant })),
    }),
  },
  createSession: {
    ...write,
    method: 'POST',
    path: '/courses/:id/sessions',
    summary: 'Add one class, and tell the course; clashes are warnings',
    status: 201,
    input: z.object({ id, ...when }).check(lastsUpToADay),
    reply: placedSession,
  },
  moveSession: {
    ...write,
    method: 'PUT',
    path: '/sessions/:id',
    summary: 'Move a class or change its note, and tell the course; a note that is left out stays',
    input: z.object({ id, ...when, note, ...asOpened({ ...when, note }) }).check(lastsUpToADay),
    reply: placedSession,
  },
  cancelSession: {
    ...write,
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a class, or put it back with `cancelled: false`, and tell the course',
    input: z.object({ id, cancelled: z._default(z.boolean(), true), note }),
    reply: classSession,
  },
  removeSession: {
    ...write,
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Take a one-off class that has no marks off the timetable',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

export const patternsApi = {
  list: {
    ...read,
    path: '/courses/:id/patterns',
    summary: "A course's weekly classes",
    who: ['student', 'teacher', 'records'],
    input: byId,
    reply: pageOf(pattern),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/courses/:id/patterns',
    summary: 'Add a weekly class, by default for the whole term',
    status: 201,
    input: z.object({ id, ...weekly }).check(timesInOrder, datesInOrder),
    reply: placedPattern,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/patterns/:id',
    summary: 'Change a weekly class from now on; classes that are past, marked or moved by hand stay',
    input: z.object({ id, ...weekly, ...asOpened(weekly) }).check(timesInOrder, datesInOrder),
    reply: placedPattern,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/patterns/:id',
    summary: 'Stop a weekly class; marked classes stay, and so do past ones unless `withPast` is set',
    input: z.object({ id, withPast: z.optional(z.boolean()) }),
    reply: nothing,
  },
  import: {
    ...write,
    method: 'POST',
    path: '/timetable/import',
    summary: 'Import weekly classes from a sheet',
    who: ['records'],
    offline: 'online',
    upload: true,
    input: z.object(applying),
    reply: importReport,
  },
  template: {
    ...read,
    path: '/timetable/template',
    summary: 'The weekly classes of unfinished terms, as a sheet to fill in and import',
    who: ['records'],
    offline: 'online',
    download: 'text/csv',
    input: nothing,
    reply: nothing,
  },
} satisfies Api;

export const holidaysApi = {
  list: officeList(
    {
      ...read,
      path: '/holidays',
      summary: 'Holidays, the latest first',
      who: EVERYONE,
      input: z.object(paging),
      reply: pageOf(holiday),
    },
    'Holidays',
    { name: 'Holiday', from: { heading: 'Days', kind: 'date' }, to: { heading: 'Last day', kind: 'date' } },
  ),
  create: {
    ...write,
    method: 'POST',
    path: '/holidays',
    summary: 'Add a holiday, which cancels the unmarked weekly classes on it',
    who: ['records'],
    status: 201,
    input: z.extend(z.omit(holiday, { id: true }), { to: z.nullish(date) }).check(datesInOrder),
    reply: z.extend(holiday, { removedSessions: z.number() }),
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/holidays/:id',
    summary: 'Delete a holiday, and put its weekly classes back',
    who: ['records'],
    input: byId,
    reply: nothing,
  },
} satisfies Api;
