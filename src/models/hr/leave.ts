// Kept apart from the shapes in leave-request.ts, so that only the leave screens load moment.
import moment from 'moment';
import { sharesADay, yearSpan, type DateSpan } from '../base/days';
import { LEAVE_TYPE_LABELS, type Allowances, type AllowanceUse, type HeldLeave, type LeaveType } from './leave-request';
import type { FieldErrors } from '../base/refusal';
import { sumOf } from '../base/sum';

/** Three years: room for a sabbatical, while a mistyped year is caught. */
const MOST_LEAVE_DAYS = 1096;

export type LeaveSpan = DateSpan & { type: LeaveType };

function dayOf(date: string): moment.Moment {
  return moment.utc(date, 'YYYY-MM-DD', true);
}

/** Calendar days, both ends included. Counted in UTC, where no day is 23 or 25 hours long. NaN for a bad date. */
export function leaveDays({ from, to }: DateSpan): number {
  return dayOf(to).diff(dayOf(from), 'days') + 1;
}

export function monthSpan(month: string): DateSpan {
  return { from: `${month}-01`, to: `${month}-${dayOf(`${month}-01`).daysInMonth()}` };
}

function daysWithin(span: DateSpan, period: DateSpan): number {
  if (!sharesADay(span, period)) return 0;
  return leaveDays({
    from: span.from > period.from ? span.from : period.from,
    to: span.to < period.to ? span.to : period.to,
  });
}

export function daysUsed(leave: readonly LeaveSpan[], type: LeaveType, year: number): number {
  return sumOf(leave, (span) => (span.type === type ? daysWithin(span, yearSpan(year)) : 0));
}

/** For each year that the request touches, the days used once it is added to the person's other leave. */
export function useOfAllowance(
  request: LeaveSpan,
  others: readonly LeaveSpan[],
  allowances: Allowances,
): AllowanceUse[] {
  const [first, last] = [dayOf(request.from).year(), dayOf(request.to).year()];
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    year: first + index,
    used: daysUsed([request, ...others], request.type, first + index),
    allowed: allowances[request.type] ?? null,
  }));
}

export function daysOver({ used, allowed }: Omit<AllowanceUse, 'year'>): number {
  return allowed === null ? 0 : Math.max(0, used - allowed);
}

export function describeSpan({ from, to }: DateSpan): string {
  const [first, last] = [dayOf(from).format('D MMM YYYY'), dayOf(to).format('D MMM YYYY')];
  return from === to ? first : `${first} to ${last}`;
}

/** Why these dates cannot be requested by someone who holds that leave. */
export function leaveErrors(span: DateSpan, held: readonly Omit<HeldLeave, 'id'>[]): FieldErrors | undefined {
  if (span.from > span.to) return { to: 'The last day cannot be before the first.' };
  if (leaveDays(span) > MOST_LEAVE_DAYS) return { to: 'One request covers at most three years. Check the year.' };
  const clash = held.find((other) => sharesADay(span, other));
  if (!clash) return undefined;
  const kind = `${clash.status} ${LEAVE_TYPE_LABELS[clash.type].toLowerCase()} leave`;
  return { from: `These dates overlap your ${kind} of ${describeSpan(clash)}.` };
}
