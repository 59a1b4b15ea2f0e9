import * as z from 'zod/mini';
import { addDays, covers, sharesADay, weekdayOf, type DateSpan } from './days';
import { date, id, instant, text, wallClockTime } from './fields';

export const room = z.nullable(text(60));

export const classSession = z.object({
  id,
  courseId: id,
  start: instant,
  end: instant,
  day: date,
  room,
  cancelled: z.boolean(),
  note: z.nullable(z.string()),
  patternId: z.nullable(id),
});
export type ClassSession = z.output<typeof classSession>;

export const scheduledClass = z.extend(classSession, { code: z.string(), title: z.string() });
export type ScheduledClass = z.output<typeof scheduledClass>;

export const weekday = z.int().check(z.gte(1), z.lte(7));

export const pattern = z.object({
  id,
  courseId: id,
  weekday,
  startTime: wallClockTime,
  endTime: wallClockTime,
  room,
  from: date,
  to: date,
});
export type Pattern = z.output<typeof pattern>;

export const holiday = z.object({ id, name: text(120), from: date, to: date });
export type Holiday = z.output<typeof holiday>;

export const clash = z.object({ kind: z.enum(['room', 'lecturer', 'students']), message: z.string() });
export type Clash = z.output<typeof clash>;

/** The longest that a pattern or a holiday may run, and the widest view of a timetable. */
export const LONGEST_SPAN_DAYS = 400;

/** How far back a person's timetable reaches when no dates are asked for. */
export const RECENT_DAYS = 70;

/** The dates on which a weekly class meets. */
export function meetingDays(weekly: DateSpan & { weekday: number }, holidays: readonly DateSpan[]): string[] {
  const days: string[] = [];
  const first = addDays(weekly.from, (weekly.weekday - weekdayOf(weekly.from) + 7) % 7);
  for (let day = first; day <= weekly.to; day = addDays(day, 7)) {
    if (!holidays.some((holiday) => covers(holiday, day))) days.push(day);
  }
  return days;
}

/** Two patterns of one course that would put it in the same slot of some week. */
export function sameWeeklySlot(a: Omit<Pattern, 'id'>, b: Omit<Pattern, 'id'>): boolean {
  return a.weekday === b.weekday && a.startTime === b.startTime && sharesADay(a, b);
}
