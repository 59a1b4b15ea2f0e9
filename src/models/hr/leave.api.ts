import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, id, ids, instant, month, nothing, pageOf, paging, paragraph } from '../base/fields';
import {
  absence,
  allowances,
  allowanceUse,
  heldLeave,
  LEAVE_STATUSES,
  LEAVE_TYPES,
  leaveRequest,
} from './leave-request';

const awaitingLeave = z.extend(leaveRequest, {
  /** False for the caller's own request, while there is another administrator. */
  mayDecide: z.boolean(),
  allowance: z.array(allowanceUse),
  alsoAway: z.array(absence),
  classCount: z.number(),
  /** The first few of `classCount`. */
  classes: z.array(z.object({ id, code: z.string(), title: z.string(), start: instant })),
});
export type AwaitingLeave = z.output<typeof awaitingLeave>;

const decision = { status: z.enum(['approved', 'rejected']), note: z._default(paragraph(1000), '') };
const narrowing = { ...paging, type: z.optional(z.enum(LEAVE_TYPES)), departmentId: z.optional(id) };

const read = { method: 'GET', who: ['staff'], offline: 'cache', tags: ['leave'] } as const;
const write = { method: 'POST', offline: 'queue', tags: ['leave'] } as const;

export const leaveApi = {
  list: {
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
    reply: pageOf(leaveRequest),
  },
  balance: {
    ...read,
    path: '/leave-balance',
    summary: "The yearly allowances, and the caller's pending and approved leave",
    input: nothing,
    reply: z.object({ allowances, held: z.array(heldLeave) }),
  },
  calendar: {
    ...read,
    path: '/leave-calendar',
    who: ['staff', 'head', 'hr'],
    summary: 'Who is away in a month. Faculty see their own leave and the approved leave of their department',
    input: z.object({ month, departmentId: z.optional(id) }),
    reply: pageOf(absence),
  },
  approvals: {
    ...read,
    who: ['head', 'hr'],
    tags: ['leave', 'timetable'],
    path: '/leave-approvals',
    summary: 'Pending requests, the soonest first, with who else is away and the classes affected',
    input: z.object(narrowing),
    reply: pageOf(awaitingLeave),
  },
  create: {
    ...write,
    who: ['staff'],
    path: '/leave',
    summary: 'Request leave',
    status: 201,
    input: z.object({ type: z.enum(LEAVE_TYPES), from: date, to: date, reason: z._default(paragraph(1000), '') }),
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
    summary: 'Approve or reject a pending request',
    input: z.object({ id, ...decision }),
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
    summary: 'Reverse an approval, which rejects the request and frees its days',
    input: z.object({ id, reason: paragraph(1000).check(z.minLength(1)) }),
    reply: leaveRequest,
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
