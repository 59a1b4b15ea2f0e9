import * as z from 'zod/mini';
import { STATUSES } from './attendance';
import { book, classTime } from './attendance-book';
import { SOURCES } from './attendance-marks';
import type { Api } from '../base/contract';
import { byId, id, instant, nothing, pageOf, paging } from '../base/fields';
import { LIMITS } from '../base/limits';
import { officeList } from '../sheets/office-list';

const status = z.nullable(z.enum(STATUSES));
const courseName = { courseId: id, code: z.string(), title: z.string() };
const student = { studentId: id, name: z.string(), studentNo: z.nullable(z.string()) };
const standing = z.object({
  held: z.number(),
  attended: z.number(),
  percent: z.nullable(z.number()),
  flagged: z.boolean(),
});
/** `percent` leaves out the `excused` absences, and `rawPercent` counts them. */
const figures = z.extend(standing, { excused: z.number(), rawPercent: z.nullable(z.number()) });
/** Without a term or a course, the current terms. */
const scope = z.object({ ...paging, termId: z.optional(id), courseId: z.optional(id) });

const read = { method: 'GET', offline: 'cache', tags: ['attendance', 'timetable', 'courses'] } as const;

export const attendanceBookApi = {
  sync: {
    method: 'POST',
    path: '/sync/attendance',
    summary:
      'Save marks; the latest for each student wins, a null status clears one, and one with `rest` leaves a check-in',
    who: ['teacher', 'records'],
    offline: 'queue',
    tags: ['attendance'],
    input: z.object({
      sentAt: instant,
      records: z
        .array(z.object({ sessionId: id, studentId: id, status, markedAt: instant, rest: z.optional(z.boolean()) }))
        .check(z.maxLength(LIMITS.batchRows)),
    }),
    reply: z.object({
      results: z.array(
        z.object({
          sessionId: id,
          studentId: id,
          outcome: z.enum(['saved', 'superseded', 'refused']),
          message: z.optional(z.string()),
        }),
      ),
    }),
  },
  read: {
    ...read,
    path: '/sessions/:id/attendance',
    summary: "One class's roster and marks",
    who: ['teacher', 'records'],
    input: byId,
    reply: z.extend(
      pageOf(
        z.object({ ...student, status, excused: z.boolean(), markedBy: z.nullable(id), markedAt: z.nullable(instant) }),
      ),
      {
        courseId: id,
        substituteId: z.nullish(id),
      },
    ),
  },
  history: {
    ...read,
    path: '/sessions/:id/attendance/:studentId',
    summary: 'Every mark given to one student in one class, the one that stands first',
    who: ['teacher', 'records'],
    input: z.object({ id, studentId: id }),
    reply: pageOf(z.object({ status, source: z.enum(SOURCES), markedAt: instant, markerName: z.string() })),
  },
  book: {
    ...read,
    path: '/courses/:id/attendance',
    summary: "A course's students, classes and marks",
    who: ['teacher', 'head', 'records'],
    tags: [...read.tags, 'people'],
    input: byId,
    reply: book,
  },
  classBook: {
    ...read,
    path: '/sessions/:id/book',
    summary: 'The same for one class alone, which is all that its substitute may have',
    who: ['teacher', 'records'],
    tags: [...read.tags, 'people'],
    input: byId,
    reply: book,
  },
  export: {
    ...read,
    path: '/courses/:id/attendance/export',
    summary: "A course's students by classes, as CSV",
    who: ['teacher', 'head', 'records'],
    offline: 'online',
    download: 'text/csv',
    input: byId,
    reply: nothing,
  },
  classes: {
    ...read,
    path: '/attendance/classes',
    summary: 'The classes of the current courses that the caller teaches or covers, with how many students are marked',
    who: ['teacher', 'records'],
    input: nothing,
    reply: pageOf(z.extend(classTime, { ...courseName, marked: z.number(), substituteId: z.nullish(id) })),
  },
} satisfies Api;

export const attendanceApi = {
  summary: {
    ...read,
    path: '/attendance/summary',
    summary: "A student's attendance in each course, and over the current ones together",
    who: ['student'],
    input: nothing,
    reply: z.extend(
      pageOf(
        z.extend(figures, {
          ...courseName,
          termName: z.string(),
          current: z.boolean(),
          present: z.number(),
          late: z.number(),
          absent: z.number(),
          remaining: z.number(),
        }),
      ),
      { overall: standing },
    ),
  },
  own: {
    ...read,
    path: '/attendance/summary/:id',
    summary: "A student's mark in each class of one course",
    who: ['student'],
    input: byId,
    reply: pageOf(z.extend(classTime, { status, excused: z.boolean() })),
  },
  courses: officeList(
    {
      ...read,
      path: '/attendance/courses',
      summary: "Attendance in each of the caller's courses, and how many students are below the threshold",
      who: ['teacher', 'head', 'records'],
      input: scope,
      reply: pageOf(
        z.extend(figures, { ...courseName, termName: z.string(), students: z.number(), below: z.number() }),
      ),
    },
    'Attendance by course',
    {
      title: 'Course',
      code: 'Code',
      students: 'Students',
      below: 'Students below the threshold',
      percent: 'Attendance',
      excused: 'Excused absences',
      rawPercent: 'Raw attendance',
    },
  ),
  below: officeList(
    {
      ...read,
      path: '/attendance/below',
      summary: 'Each student and course below the threshold, the lowest first',
      who: ['teacher', 'head', 'records'],
      input: scope,
      reply: z.extend(pageOf(z.extend(figures, { ...student, ...courseName })), { students: z.number() }),
    },
    'Below the threshold',
    {
      name: 'Student',
      studentNo: 'Number',
      code: 'Course',
      attended: 'Attended',
      held: 'Held',
      percent: 'Attendance',
      excused: 'Excused absences',
      rawPercent: 'Raw attendance',
    },
  ),
} satisfies Api;
