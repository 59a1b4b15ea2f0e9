import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';
import { partWithin, type LeavePeriod } from './leave-days';

export const LEAVE_TYPES = ['casual', 'sick', 'earned', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];
export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  casual: 'Casual',
  sick: 'Sick',
  earned: 'Earned',
  other: 'Other',
};

export const LEAVE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];
export const LEAVE_STATUS_LABELS: Record<LeaveStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
};

/** A request in one of these states holds its days: nothing may overlap it, and it uses the allowance. */
export const HOLDING = ['pending', 'approved'] as const;

const workingWeek = z.nullable(
  z.array(z.int().check(z.gte(1), z.lte(7))).check(
    z.minLength(1, 'Choose at least one working day.'),
    z.maxLength(7),
    z.overwrite((days) => [...new Set(days)].sort()),
  ),
);

/** How new requests are counted. By default, in whole calendar days. */
export const leaveRules = z.object({ workingWeek, halfDays: z.boolean() });
export type LeaveRules = z.output<typeof leaveRules>;

export const heldLeave = z.object({
  id,
  type: z.enum(LEAVE_TYPES),
  from: date,
  to: date,
  fromMidday: z.boolean(),
  toMidday: z.boolean(),
  workingWeek,
  status: z.enum(LEAVE_STATUSES),
});
export type HeldLeave = z.output<typeof heldLeave>;

export const leaveRequest = z.extend(heldLeave, {
  userId: id,
  userName: z.string(),
  departmentName: z.nullable(z.string()),
  days: z.number(),
  reason: z.string(),
  decidedBy: z.nullable(id),
  deciderName: z.nullable(z.string()),
  /** What the administrator said with the decision. */
  note: z.string(),
  createdAt: instant,
  /** Set while its owner asks to give approved leave back, from that day on. */
  giveBackFrom: z.nullable(date),
  giveBackReason: z.nullable(z.string()),
});
export type LeaveRequest = z.output<typeof leaveRequest>;

/** The part of a leave that its owner asks to give back. */
export function givenBack<Request extends LeavePeriod & { giveBackFrom: string | null }>(request: Request): Request {
  return partWithin(request, { from: request.giveBackFrom ?? request.from, to: request.to });
}

/** What colleagues may know of someone's leave: neither its type nor its reason. */
export const absence = z.pick(leaveRequest, {
  id: true,
  userName: true,
  from: true,
  to: true,
  fromMidday: true,
  toMidday: true,
  status: true,
});
export type Absence = z.output<typeof absence>;

const yearlyDays = z.nullish(z.int().check(z.gte(0), z.lte(366)));

/** Days in a calendar year. A type without a number has no allowance. */
export const allowances = z.object({ casual: yearlyDays, sick: yearlyDays, earned: yearlyDays, other: yearlyDays });
export type Allowances = z.output<typeof allowances>;

export const allowanceUse = z.object({ year: z.number(), used: z.number(), allowed: z.nullable(z.number()) });
export type AllowanceUse = z.output<typeof allowanceUse>;
