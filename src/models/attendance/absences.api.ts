import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { daysBetween } from '../base/days';
import { byId, date, id, ids, instant, pageOf, paging, paragraph } from '../base/fields';
import { officeList } from '../sheets/office-list';
import { ABSENCE_STATUS_LABELS, ABSENCE_STATUSES, absenceRequest, MOST_ABSENCE_DAYS, MOST_IN_A_TEAM } from './absence';

const details = { from: date, to: date, reason: paragraph(1000).check(z.minLength(1)), fileId: z.nullish(id) };
const datesInOrder = z.refine<{ from: string; to: string }>(
  ({ from, to }) => from <= to && daysBetween(from, to) < MOST_ABSENCE_DAYS,
  { path: ['to'], error: `The last day must be on or after the first, and within ${MOST_ABSENCE_DAYS} days of it.` },
);

const percent = z.nullable(z.number());
const consequences = z.object({
  studentId: id,
  name: z.string(),
  courses: z.array(
    z.object({
      courseId: id,
      code: z.string(),
      absences: z.number(),
      unmarked: z.number(),
      before: percent,
      after: percent,
      wasFlagged: z.boolean(),
      flagged: z.boolean(),
    }),
  ),
  deadlines: z.array(z.object({ assignmentId: id, title: z.string(), dueAt: instant, movedTo: instant })),
});
export type StudentConsequences = z.output<typeof consequences>;

const preview = z.object({ students: z.array(consequences), lecturers: z.array(z.string()) });
export type AbsencePreview = z.output<typeof preview>;

const DECIDERS = ['head', 'records'] as const;
const read = { method: 'GET', offline: 'cache', tags: ['absences'] } as const;
const request = { method: 'POST', who: ['student'], offline: 'queue', tags: ['absences'] } as const;
// What was previewed may no longer hold hours later.
const decision = {
  method: 'POST',
  who: DECIDERS,
  offline: 'online',
  tags: ['absences', 'attendance', 'assignments'],
} as const;

export const absencesApi = {
  list: officeList(
    {
      ...read,
      path: '/absences',
      summary: "Requests to excuse an absence, the latest first: a student's own, a head's department's, or all",
      who: ['student', ...DECIDERS],
      input: z.object({ ...paging, status: z.optional(z.enum(ABSENCE_STATUSES)), studentId: z.optional(id) }),
      reply: pageOf(absenceRequest),
    },
    'Absences',
    {
      name: 'Student',
      studentNo: 'Number',
      from: { heading: 'Dates', kind: 'date' },
      to: { heading: 'Last day', kind: 'date' },
      reason: 'Reason',
      status: { heading: 'Status', labels: ABSENCE_STATUS_LABELS },
    },
  ),
  preview: {
    ...read,
    path: '/absences/:id/preview',
    summary: 'What approving a pending request would do',
    who: DECIDERS,
    offline: 'online',
    tags: ['attendance', 'assignments'],
    input: byId,
    reply: preview,
  },
  create: {
    ...request,
    path: '/absences',
    summary: 'Ask for an absence to be excused',
    status: 201,
    input: z.object(details).check(datesInOrder),
    reply: absenceRequest,
  },
  cancel: {
    ...request,
    path: '/absences/:id/cancel',
    summary: 'Cancel your pending request',
    input: byId,
    reply: absenceRequest,
  },
  decide: {
    ...decision,
    path: '/absences/:id/decide',
    summary: 'Decide a request. An approval excuses its classes, moves its deadlines and tells the lecturers',
    input: z.object({ id, status: z.enum(['approved', 'rejected']), note: z._default(paragraph(1000), '') }),
    reply: absenceRequest,
  },
  withdraw: {
    ...decision,
    path: '/absences/:id/withdraw',
    summary: 'Withdraw an approval. The marks count again as they stand, and the deadlines go back',
    input: z.object({ id, reason: details.reason }),
    reply: absenceRequest,
  },
  grant: {
    ...decision,
    path: '/team-absences',
    summary: 'Excuse several students without a request. Without `apply`, a preview',
    input: z
      .object({
        ...details,
        studentIds: ids(MOST_IN_A_TEAM).check(z.minLength(1, 'Choose at least one student.')),
        apply: z._default(z.boolean(), false),
      })
      .check(datesInOrder),
    who: ['records'],
    reply: preview,
  },
} satisfies Api;
