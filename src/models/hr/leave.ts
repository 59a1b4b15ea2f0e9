// Kept apart from the shapes in leave-request.ts, so that only the leave screens load moment.
import moment from 'moment';
import { datesIn, yearSpan, type DateSpan } from '../base/days';
import type { FieldErrors } from '../base/refusal';
import { sumOf } from '../base/sum';
import { isWorkingDay, partWithin, sharesHours, type LeavePeriod, type WorkingWeek } from './leave-days';
import { LEAVE_TYPE_LABELS, type Allowances, type AllowanceUse, type HeldLeave, type LeaveType } from './leave-request';

/** Three years: room for a sabbatical, while a mistyped year is caught. */
const MOST_LEAVE_DAYS = 1096;

/** A request keeps the working week under which it was made. */
export type CountedPeriod = LeavePeriod & { workingWeek?: WorkingWeek };
export type LeaveSpan = CountedPeriod & { type: LeaveType };

function dayOf(date: string): moment.Moment {
  return moment.utc(date, 'YYYY-MM-DD', true);
}

/** Both ends included. Counted in UTC, where no day is 23 or 25 hours long. NaN for a bad date. */
export function calendarDays({ from, to }: DateSpan): number {
  return dayOf(to).diff(dayOf(from), 'days') + 1;
}

/** The days that are charged. Holidays are those of today, so one that is declared later is given back. */
export function leaveDays(period: CountedPeriod, holidays: readonly DateSpan[] = []): number {
  const { from, to, fromMidday, toMidday, workingWeek = null } = period;
  if (from > to) return 0;
  const isCharged = (day: string): boolean => isWorkingDay(day, workingWeek, holidays);
  const whole = workingWeek ? datesIn(period).filter(isCharged).length : calendarDays(period);
  return whole - (fromMidday && isCharged(from) ? 0.5 : 0) - (toMidday && isCharged(to) ? 0.5 : 0);
}

export function monthSpan(month: string): DateSpan {
  return { from: `${month}-01`, to: `${month}-${dayOf(`${month}-01`).daysInMonth()}` };
}

export function daysUsed(
  leave: readonly LeaveSpan[],
  type: LeaveType,
  year: number,
  holidays: readonly DateSpan[] = [],
): number {
  return sumOf(leave, (span) => (span.type === type ? leaveDays(partWithin(span, yearSpan(year)), holidays) : 0));
}

/** For each year that the request touches, the days used once it is added to the person's other leave. */
export function useOfAllowance(
  request: LeaveSpan,
  others: readonly LeaveSpan[],
  allowances: Allowances,
  holidays: readonly DateSpan[] = [],
): AllowanceUse[] {
  const [first, last] = [dayOf(request.from).year(), dayOf(request.to).year()];
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    year: first + index,
    used: daysUsed([request, ...others], request.type, first + index, holidays),
    allowed: allowances[request.type] ?? null,
  }));
}

/** The leave that has a claim on the allowance before this request does: approved before pending, and then the older. */
export function leaveAheadOf<Held extends Pick<HeldLeave, 'id' | 'status'>>(
  request: Pick<HeldLeave, 'id' | 'status'>,
  held: readonly Held[],
): Held[] {
  return held.filter(({ id, status }) =>
    status === request.status ? Number(id) < Number(request.id) : status === 'approved',
  );
}

export function daysOver({ used, allowed }: Omit<AllowanceUse, 'year'>): number {
  return allowed === null ? 0 : Math.max(0, used - allowed);
}

export function describeSpan({ from, to, fromMidday, toMidday }: LeavePeriod): string {
  const first = `${dayOf(from).format('D MMM YYYY')}${fromMidday ? ' (afternoon)' : ''}`;
  const last = `${dayOf(to).format('D MMM YYYY')}${toMidday ? ' (morning)' : ''}`;
  return from !== to ? `${first} to ${last}` : fromMidday ? first : last;
}

/** Why this period cannot be requested by someone who holds that leave. */
export function leaveErrors(
  period: CountedPeriod,
  held: readonly (LeavePeriod & Pick<HeldLeave, 'type' | 'status'>)[],
  holidays: readonly DateSpan[] = [],
): FieldErrors | undefined {
  if (period.from > period.to) return { to: 'The last day cannot be before the first.' };
  if (calendarDays(period) > MOST_LEAVE_DAYS) return { to: 'One request covers at most three years. Check the year.' };
  if (period.from === period.to && period.fromMidday && period.toMidday)
    return { to: 'For one day, choose the morning or the afternoon.' };
  if (leaveDays(period, holidays) === 0) return { to: 'None of these is a working day, so no leave is needed.' };
  const clash = held.find((other) => sharesHours(period, other));
  if (!clash) return undefined;
  const kind = `${clash.status} ${LEAVE_TYPE_LABELS[clash.type].toLowerCase()} leave`;
  return { from: `These dates overlap your ${kind} of ${describeSpan(clash)}.` };
}
