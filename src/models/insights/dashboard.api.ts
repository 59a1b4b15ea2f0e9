import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { date, id, instant, month, nothing } from '../base/fields';
import { scheduledClass } from '../timetable/timetable';
import { EVERYONE } from '../access/who';

const count = z.number();
const percent = z.nullable(z.number());

/** Each field is one tile, and is present for the roles that have it. */
export const dashboard = z.partial(
  z.object({
    classes: z.array(scheduledClass),
    assignments: z.object({
      total: count,
      first: z.array(z.object({ id, isQuiz: z.boolean(), title: z.string(), courseCode: z.string(), dueAt: instant })),
    }),
    attendance: z.object({
      percent,
      held: count,
      flagged: z.boolean(),
      /** The current course with the lowest percentage, which the forecast is about. */
      weakest: z.optional(z.object({ code: z.string(), percent, attended: count, held: count, remaining: count })),
    }),
    balance: z.object({ balance: count, unpaidCount: count, overdue: count, nextDueDate: z.nullable(date) }),
    nextExam: z.nullable(
      z.object({ examId: id, examName: z.string(), paper: z.string(), date: instant, room: z.nullable(z.string()) }),
    ),
    grading: z.object({ waiting: count }),
    leave: z.object({ pending: count }),
    /** What a cashier has taken today, after reversals. */
    takings: z.object({ payments: count, net: count }),
    collection: z.object({ month, collected: count, outstanding: count, overdue: count }),
    approvals: z.object({
      leave: count,
      absences: count,
      reEvaluations: count,
      forms: z.array(z.object({ examId: id, examName: z.string(), count })),
    }),
    results: z.object({
      exams: z.array(z.object({ examId: id, examName: z.string(), papersToMark: count })),
      toSign: count,
      toPublish: count,
      toReview: count,
    }),
    departmentResults: z.object({
      latest: z.nullable(z.object({ examId: id, examName: z.string(), termName: z.string(), passRate: percent })),
      toSign: count,
    }),
    lowAttendance: z.object({ students: count }),
    announcements: z.array(
      z.object({ id, title: z.string(), audienceName: z.string(), pinned: z.boolean(), createdAt: instant }),
    ),
    /** Not a tile: which first steps an administrator has taken. */
    setup: z.object({
      term: z.boolean(),
      people: z.boolean(),
      courses: z.boolean(),
      timetable: z.boolean(),
      invitations: z.boolean(),
    }),
  }),
);
export type Dashboard = z.output<typeof dashboard>;

export const dashboardApi = {
  read: {
    method: 'GET',
    path: '/dashboard',
    summary: "All of the caller's tiles",
    who: EVERYONE,
    offline: 'cache',
    tags: [
      'timetable',
      'attendance',
      'assignments',
      'exams',
      'papers',
      'results',
      'fees',
      'leave',
      'announcements',
      'courses',
      'terms',
      'people',
    ],
    input: nothing,
    reply: z.extend(dashboard, { today: date }),
  },
} satisfies Api;
