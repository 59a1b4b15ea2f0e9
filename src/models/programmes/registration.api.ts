import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, ids, instant, nothing, pageOf, paging } from '../base/fields';
import { manyCredits } from './programme';
import { plannedCourse, prerequisite, registrant, registrationWindow } from './registration-rules';
import { officeList } from '../sheets/office-list';

const places = { seats: z.number(), taken: z.number(), waiting: z.number() };

const offer = z.extend(plannedCourse, {
  ...places,
  prerequisites: z.array(prerequisite),
  /** "Required", the name of a basket that it would bring nearer, or null. */
  need: z.nullable(z.string()),
  /** The student's place on its waiting list, from 1. */
  position: z.nullable(z.number()),
});
export type Offer = z.output<typeof offer>;

const termOnOffer = z.object({
  id,
  name: z.string(),
  window: registrationWindow,
  student: registrant,
  offers: z.array(offer),
  /** Courses that are on offer outside the student's programme, and were left out. */
  others: z.number(),
});
export type TermOnOffer = z.output<typeof termOnOffer>;

const offeredCourse = z.object({ id, code: z.string(), title: z.string(), ...places });
export type OfferedCourse = z.output<typeof offeredCourse>;

const student = { studentId: id, name: z.string(), studentNo: z.nullable(z.string()) };

export const PREREQUISITE_STATE_LABELS = { failed: 'Failed', 'not-taken': 'Not taken', 'under-way': 'Under way' };

const CHANGES = ['registration', 'courses', 'timetable', 'attendance'] as const;
const own = {
  path: '/courses/:id/registration',
  who: ['student'],
  offline: 'online',
  tags: CHANGES,
  input: byId,
} as const;

export const registrationApi = {
  offers: {
    method: 'GET',
    path: '/registration',
    summary: "The terms whose registration has not closed, with the courses of the student's programme, or `all`",
    who: ['student'],
    offline: 'cache',
    tags: ['registration', 'courses', 'programmes', 'results', 'fees'],
    input: z.object({ all: z.optional(z.boolean()) }),
    reply: pageOf(termOnOffer),
  },
  register: {
    ...own,
    method: 'POST',
    summary: 'Take a seat, or a place on the waiting list of a full course',
    reply: z.object({
      status: z.enum(['enrolled', 'waiting']),
      position: z.nullable(z.number()),
      /** The codes of prerequisites that are still in progress. */
      provisionalOn: z.array(z.string()),
    }),
  },
  drop: {
    ...own,
    method: 'DELETE',
    summary: 'Give up a seat while registration is open, or leave a waiting list',
    reply: nothing,
  },
} satisfies Api;

const read = { method: 'GET', who: ['records'], offline: 'cache', tags: ['registration', 'courses'] } as const;
const write = { who: ['records'], offline: 'online', tags: ['registration'], reply: nothing } as const;

export const registrationOfficeApi = {
  term: officeList(
    {
      ...read,
      path: '/terms/:id/registration',
      summary: "A term's window, and how full its courses with seats are",
      input: z.object({ id, ...paging }),
      reply: z.extend(pageOf(offeredCourse), { window: z.nullable(registrationWindow) }),
    },
    'Seats',
    { code: 'Code', title: 'Course', seats: 'Seats', taken: 'Taken', waiting: 'Waiting' },
  ),
  setWindow: {
    ...write,
    method: 'PUT',
    path: '/terms/:id/registration',
    summary: "Set a term's window and credit limit. Its courses with seats are then on offer",
    input: z.object({ id, opens: instant, closes: instant, creditLimit: z.nullish(manyCredits) }).check(
      z.refine(({ opens, closes }) => opens < closes, {
        path: ['closes'],
        error: 'Registration must close after it opens.',
      }),
    ),
  },
  waitingList: {
    ...read,
    path: '/courses/:id/waiting-list',
    summary: 'Who waits for a seat, the first in line first',
    input: byId,
    reply: pageOf(z.object({ ...student, joinedAt: instant })),
  },
  check: {
    ...read,
    path: '/courses/:id/registration-check',
    summary: 'Which rules of registration a student would break by joining a course',
    offline: 'online',
    input: z.object({ id, studentId: id }),
    reply: z.object({ reasons: z.array(z.string()) }),
  },
  unmet: officeList(
    {
      ...read,
      path: '/terms/:id/unmet-prerequisites',
      summary: 'Students who are enrolled in a course without having passed what it requires, the failures first',
      tags: ['registration', 'courses', 'results'],
      input: z.object({ id, ...paging }),
      reply: pageOf(
        z.object({
          ...student,
          courseId: id,
          courseCode: z.string(),
          prerequisiteCode: z.string(),
          state: z.enum(['failed', 'not-taken', 'under-way']),
        }),
      ),
    },
    'Prerequisites not met',
    {
      name: 'Name',
      studentNo: 'Number',
      courseCode: 'Course',
      prerequisiteCode: 'Requires',
      state: { heading: 'State', labels: PREREQUISITE_STATE_LABELS },
    },
  ),
  previewRequired: {
    ...read,
    path: '/cohorts/:id/required-courses',
    summary:
      "A term's courses that students of a cohort still require, with how many can join and how many lack a prerequisite",
    offline: 'online',
    input: z.object({ id, termId: id }),
    reply: pageOf(
      z.object({ id, subjectId: id, code: z.string(), title: z.string(), joining: z.number(), unready: z.number() }),
    ),
  },
  enrolRequired: {
    ...write,
    method: 'POST',
    path: '/cohorts/:id/required-courses',
    summary: 'Enrol, in each of these courses, the students of a cohort who still require it and are ready for it',
    tags: CHANGES,
    input: z.object({ id, termId: id, courseIds: ids(100).check(z.minLength(1, 'Choose at least one course.')) }),
    reply: z.object({ enrolled: z.number() }),
  },
} satisfies Api;
