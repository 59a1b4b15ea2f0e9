import { daysBetween } from '#models/base/days';
import type { Interval } from '#models/base/intervals';
import { wallClockAt } from '#models/base/wall-clock';
import type { Hall } from '#models/exams/seating/seating';
import { DAY_MINUTES, type Stretch } from '#models/timetable/grid';
import type { ShownClass } from '../../shared/timetable/unsent-classes';

/** A class, or an exam hall dressed as one, with its place in the day. */
export interface Entry extends ShownClass, Stretch {
  key: string;
  isHall: boolean;
}

export type StretchOn = (day: string, time: Interval) => Stretch;

/** Gives the part of an interval that falls on a day. A campus has few different times, and each is worked out once. */
export function stretchesIn(timeZone: string): StretchOn {
  const clocks = new Map<string, string>();
  const minutesOn = (day: string, instant: string): number => {
    const clock = clocks.get(instant) ?? wallClockAt(instant, timeZone);
    clocks.set(instant, clock);
    const minutes =
      daysBetween(day, clock.slice(0, 10)) * DAY_MINUTES + Number(clock.slice(11, 13)) * 60 + Number(clock.slice(14));
    return Math.min(DAY_MINUTES, Math.max(0, minutes));
  };
  return (day, { start, end }) => ({ from: minutesOn(day, start), to: minutesOn(day, end) });
}

export function hallAsClass({ id, examName, room, start, end }: Hall, day: string, code: string): ShownClass {
  return {
    id,
    courseId: '',
    code,
    title: examName,
    start,
    end,
    day,
    room,
    cancelled: false,
    note: null,
    patternId: null,
  };
}

/** Such as "CS201 · Hall A · Taken by Ada Lovelace". */
export function detailOf({ code, room, substituteName }: ShownClass): string {
  return [code, room, substituteName && `Taken by ${substituteName}`].filter(Boolean).join(' · ');
}
