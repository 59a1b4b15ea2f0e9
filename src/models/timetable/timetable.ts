import * as z from 'zod/mini';
import { addDays, covers, daysBetween, mondayOf, WEEKDAYS, sharesADay, weekdayOf, type DateSpan } from '../base/days';
import { date, id, instant, text, wallClockTime } from '../base/fields';

export const room = z.nullable(text(80));

/** Without a group a class is for the whole course, and without a teacher any of its lecturers takes it. */
export const whose = { groupId: z.nullish(id), teacherId: z.nullish(id) };
export interface Whose {
  groupId?: string | null;
  teacherId?: string | null;
}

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
  ...whose,
  groupName: z.nullish(z.string()),
});
export type ClassSession = z.output<typeof classSession>;

export const scheduledClass = z.extend(classSession, {
  code: z.string(),
  title: z.string(),
  substituteId: z.nullish(id),
  substituteName: z.nullish(z.string()),
});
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
  ...whose,
});
export type Pattern = z.output<typeof pattern>;
export type Weekly = Omit<Pattern, 'id' | 'courseId'>;

export const holiday = z.object({ id, name: text(120), from: date, to: date });
export type Holiday = z.output<typeof holiday>;

export const clash = z.object({ kind: z.enum(['room', 'size', 'lecturer', 'students', 'term']), message: z.string() });
export type Clash = z.output<typeof clash>;

/** The longest that a pattern or a holiday may run, and the widest view of a timetable. */
export const LONGEST_SPAN_DAYS = 400;

/** How far back a person's timetable reaches when no dates are asked for. */
export const RECENT_DAYS = 70;

/** An end as it compares with other times of its day. A class that ends at 00:00 ends at the midnight after it began. */
export function endingTime(endTime: string): string {
  return endTime === '00:00' ? '24:00' : endTime;
}

export function endingDay(day: string, endTime: string): string {
  return endTime === '00:00' ? addDays(day, 1) : day;
}

/** The dates on which a weekly class meets. */
export function meetingDays(weekly: DateSpan & { weekday: number }, holidays: readonly DateSpan[]): string[] {
  const days: string[] = [];
  const first = addDays(weekly.from, (weekly.weekday - weekdayOf(weekly.from) + 7) % 7);
  for (let day = first; day <= weekly.to; day = addDays(day, 7)) {
    if (!holidays.some((holiday) => covers(holiday, day))) days.push(day);
  }
  return days;
}

/** Two patterns of one course that would put it, or one of its groups, in the same slot of some week. */
export function sameWeeklySlot(a: Omit<Pattern, 'id'>, b: Omit<Pattern, 'id'>): boolean {
  return (
    a.weekday === b.weekday &&
    a.startTime === b.startTime &&
    (a.groupId ?? null) === (b.groupId ?? null) &&
    sharesADay(a, b)
  );
}

/**
 * One course's weekly classes in another term. Together they fill it, and a class that began or ended part of the way
 * through does so in the same week of term.
 */
export function carriedOver(classes: readonly Weekly[], formerStart: string, term: DateSpan): Weekly[] {
  const shift = daysBetween(mondayOf(formerStart), mondayOf(term.from));
  return classes.flatMap(({ weekday, startTime, endTime, room, groupId, teacherId, ...span }) => {
    const [from, to] = [addDays(span.from, shift), addDays(span.to, shift)];
    const fromTheStart = from < term.from || classes.every((other) => span.from <= other.from);
    const toTheEnd = to > term.to || classes.every((other) => span.to >= other.to);
    const days = { from: fromTheStart ? term.from : from, to: toTheEnd ? term.to : to };
    return days.from <= days.to ? [{ weekday, startTime, endTime, room, groupId, teacherId, ...days }] : [];
  });
}

/** As in "Mondays at 09:00 in Hall A". */
export function describeWeekly({ weekday, startTime, room }: Pick<Weekly, 'weekday' | 'startTime' | 'room'>): string {
  return `${WEEKDAYS[weekday - 1] ?? ''}s at ${startTime}${room ? ` in ${room}` : ''}`;
}
