import { addDays, covers, weekdayOf, type DateSpan } from '../base/days';

/** Dates, of which the first may start and the last may end at midday. */
export interface LeavePeriod extends DateSpan {
  fromMidday?: boolean;
  toMidday?: boolean;
}

/** The weekdays that are charged, 1 being Monday, with holidays free. Null charges every calendar day. */
export type WorkingWeek = readonly number[] | null;

const MIDDAY = '12:00';

interface WallClock {
  day: string;
  time: string;
}

export function hoursOf({ from, to, fromMidday, toMidday }: LeavePeriod): { start: WallClock; end: WallClock } {
  return {
    start: { day: from, time: fromMidday ? MIDDAY : '00:00' },
    end: toMidday ? { day: to, time: MIDDAY } : { day: addDays(to, 1), time: '00:00' },
  };
}

/** A morning and the afternoon of the same day do not. */
export function sharesHours(one: LeavePeriod, other: LeavePeriod): boolean {
  const [a, b] = [hoursOf(one), hoursOf(other)];
  const isBefore = (x: WallClock, y: WallClock): boolean => x.day + x.time < y.day + y.time;
  return isBefore(a.start, b.end) && isBefore(b.start, a.end);
}

export function isWorkingDay(day: string, week: WorkingWeek, holidays: readonly DateSpan[]): boolean {
  return !week || (week.includes(weekdayOf(day)) && !holidays.some((holiday) => covers(holiday, day)));
}

/** The part of a period that lies within some dates. Its `from` is after its `to` if there is none. */
export function partWithin<Period extends LeavePeriod>(period: Period, { from, to }: DateSpan): Period {
  return {
    ...period,
    ...(period.from < from && { from, fromMidday: false }),
    ...(period.to > to && { to, toMidday: false }),
  };
}
