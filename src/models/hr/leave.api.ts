import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, ids, instant, month, nothing, pageOf, paging, paragraph } from '../base/fields';
import {
  absence,
  allowances,
  allowanceUse,
  heldLeave,
  LEAVE_STATUS_LABELS,
  LEAVE_STATUSES,
  LEAVE_TYPE_LABELS,
  LEAVE_TYPES,
  leaveRequest,
  leaveRules,
} from './leave-request';
import { coverChoice, MOST_COVERED, TIES } from './cover';
import { officeList } from '../sheets/office-list';

const awaitingLeave = z.extend(leaveRequest, {
  /** False for the caller's own request, while someone else may decide it. */
  mayDecide: z.boolean(),
  allowance: z.array(allowanceUse),
  alsoAway: z.array(absence),
  classCount: z.number(),
  /** The first few of `classCount`. */
  classes: z.array(z.object({ id, code: z.string(), title: z.string(), start: instant })),
  /** The halls that they were to invigilate, which an approval passes to colleagues. */
  hallCount: z.number(),
});
export type AwaitingLeave = z.output<typeof awaitingLeave>;

const colleague = z.object({ id, name: z.string() });
const classToCover = z.object({
  id,
  code: z.string(),
  title: z.string(),
  start: instant,
  end: instant,
  room: z.nullable(z.string()),
  substitute: z.nullable(colleague),
  cancel: z.boolean(),
  /** Those who are free then, the best first. */
  colleagues: z.array(z.extend(colleague, { tie: z.enum(TIES) })),
});
export type ClassToCover = z.output<typeof classToCover>;

const cover = z.array(coverChoice).check(z.maxLength(MOST_COVERED));
const midday = z._default(z.boolean(), false);
const decision = { status: z.enum(['approved', 'rejected']), note: z._default(paragraph(1000), '') };
const narrowing = { ...paging, type: z.optional(z.enum(LEAVE_TYPES)), departmentId: z.optional(id) };

const read = { method: 'GET', who: ['staff'], offline: 'cache', tags: ['leave'] } as const;
const write = { method: 'POST', offline: 'queue', tags: ['leave'] } as const;

export const leaveApi = {
  list: officeList(
    {
      ...read,
      path: '/leave',
      who: ['staff', 'head', 'hr'],
      summary: "The caller's leave requests, the latest first; for an administrator everyone's, unless `mine`",
      input: z.object({
        ...narrowing,
        status: z.optional(z.enum(LEAVE_STATUSES)),
        userId: z.optional(id),
        mine: z.optional(z.boolean()),
      }),
      reply: pageOf(z.extend(leaveRequest, { overAllowance: z.boolean() })),
    },
    'Leave',
    {
      userName: 'Name',
      departmentName: 'Department',
      from: { heading: 'Dates', kind: 'date' },
      to: { heading: 'Last day', kind: 'date' },
      type: { heading: 'Leave', labels: LEAVE_TYPE_LABELS },
      days: 'Days',
      reason: 'Reason',
      status: { heading: 'Status', labels: LEAVE_STATUS_LABELS },
    },
  ),
  balance: {
    ...read,
    tags: ['leave', 'timetable'],
    path: '/leave-balance',
    summary: "How leave is counted, the yearly allowances, and the caller's pending and approved leave",
    input: nothing,
    reply: z.object({
      rules: leaveRules,
      allowances,
      held: z.array(heldLeave),
      holidays: z.array(z.object({ from: date, to: date })),
    }),
  },
  calendar: {
    ...read,
    path: '/leave-calendar',
    who: ['staff', 'head', 'hr'],
    summary: 'Who is away in a month. Faculty see their own leave and the approved leave of their department',
    input: z.object({ month, departmentId: z.optional(id) }),
    reply: pageOf(absence),
  },
  approvals: officeList(
    {
      ...read,
      who: ['head', 'hr'],
      tags: ['leave', 'timetable'],
      path: '/leave-approvals',
      summary:
        'Requests for leave and to give it back, the soonest first, with who else is away and the classes affected',
      input: z.object(narrowing),
      reply: pageOf(awaitingLeave),
    },
    'Leave to decide',
    {
      userName: 'Name',
      departmentName: 'Department',
      from: { heading: 'Dates', kind: 'date' },
      to: { heading: 'Last day', kind: 'date' },
      type: { heading: 'Leave', labels: LEAVE_TYPE_LABELS },
      days: 'Days',
      classCount: 'Classes affected',
    },
  ),
  cover: {
    ...read,
    who: ['head', 'hr'],
    offline: 'online',
    tags: ['leave', 'timetable'],
    path: '/leave/:id/cover',
    summary: 'The classes in a leave, each with what has been arranged and the colleagues who are free',
    input: byId,
    reply: pageOf(classToCover),
  },
  create: {
    ...write,
    who: ['staff'],
    path: '/leave',
    summary: 'Request leave',
    status: 201,
    input: z.object({
      type: z.enum(LEAVE_TYPES),
      from: date,
      to: date,
      fromMidday: midday,
      toMidday: midday,
      reason: z._default(paragraph(1000), ''),
    }),
    reply: leaveRequest,
  },
  cancel: {
    ...write,
    who: ['staff'],
    path: '/leave/:id/cancel',
    summary: 'Cancel your own pending request',
    input: byId,
    reply: leaveRequest,
  },
  decide: {
    ...write,
    who: ['head', 'hr'],
    path: '/leave/:id/decide',
    summary: 'Approve or reject a pending request. An approval can cover or cancel its classes',
    input: z.object({ id, ...decision, cover: z._default(cover, []) }),
    reply: leaveRequest,
  },
  decideMany: {
    ...write,
    who: ['head', 'hr'],
    offline: 'online',
    path: '/leave-decisions',
    summary: "Approve or reject many requests. Those that are no longer pending, or are the caller's own, are skipped",
    input: z.object({ ids: ids(), ...decision }),
    reply: z.object({ decided: z.number(), skipped: z.number() }),
  },
  reverse: {
    ...write,
    who: ['head', 'hr'],
    path: '/leave/:id/reverse',
    summary: 'Reverse an approval, which rejects the request, frees its days and undoes its cover',
    input: z.object({ id, reason: paragraph(1000).check(z.minLength(1)) }),
    reply: leaveRequest,
  },
  setCover: {
    ...write,
    method: 'PUT',
    who: ['head', 'hr'],
    offline: 'online',
    path: '/leave/:id/cover',
    summary: 'Change what becomes of classes in approved leave. Those left out stay as they are',
    input: z.object({ id, cover }),
    reply: nothing,
  },
  giveBack: {
    ...write,
    who: ['staff'],
    path: '/leave/:id/give-back',
    summary: 'Ask to give back your approved leave, whole or from a day on; or `withdraw` that',
    input: z.object({
      id,
      from: z.nullish(date),
      reason: z._default(paragraph(1000), ''),
      withdraw: z._default(z.boolean(), false),
    }),
    reply: leaveRequest,
  },
  decideGiveBack: {
    ...write,
    who: ['head', 'hr'],
    path: '/leave/:id/take-back',
    summary: 'Decide a request to give back leave, naming the day that it asks for',
    input: z.object({ id, from: date, ...decision }),
    reply: leaveRequest,
  },
  setRules: {
    ...write,
    method: 'PUT',
    who: ['hr'],
    path: '/leave-rules',
    summary: 'Count new requests in calendar days (a null `workingWeek`) or working days, and allow half days or not',
    input: z.extend(leaveRules, asOpened(leaveRules.shape)),
    reply: leaveRules,
  },
  setAllowances: {
    ...write,
    method: 'PUT',
    who: ['hr'],
    path: '/leave-allowances',
    summary: 'Set the yearly allowance of each type of leave',
    input: z.extend(allowances, asOpened(allowances.shape)),
    reply: allowances,
  },
} satisfies Api;
