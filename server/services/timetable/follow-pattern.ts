import { isDeepStrictEqual } from 'node:util';
import { covers, mondayOf, type DateSpan } from '#models/base/days';
import type { SessionWithMarks, StoredSession } from '../../data/timetable/classes';
import type { Meeting } from './clashes';

interface Change {
  now: string;
  holidays: DateSpan[];
  /** The meeting that the pattern used to give on a day. A class that differs from it was altered by hand. */
  formerlyOn(day: string): Meeting;
  /** Every meeting of the changed pattern, holidays too. */
  planned: Meeting[];
}

function followed(
  { session, marked }: SessionWithMarks,
  was: Meeting,
  next: Meeting | undefined,
  change: Change,
): StoredSession {
  const { displacement, cancelled } = session;
  // A hidden class has not followed the pattern's times, so a difference says nothing.
  const isMovedByHand = displacement !== 'change' && (session.start !== was.start || session.end !== was.end);
  // It stays as it is, and stands for its week's meeting so that the week does not get a second one.
  if (marked > 0 || isMovedByHand) return { ...session, patternDay: next?.day ?? session.patternDay };

  const isCancelledByHand = cancelled && !displacement;
  if (!next) return isCancelledByHand ? session : { ...session, cancelled: true, displacement: 'change' };

  const moved = {
    ...session,
    ...next,
    patternDay: next.day,
    room: session.room === was.room ? next.room : session.room,
  };
  // One that is on despite a holiday was put back by hand.
  if (isCancelledByHand || (!cancelled && next.day === session.day)) return moved;
  const isHoliday = change.holidays.some((holiday) => covers(holiday, next.day));
  return { ...moved, cancelled: isHoliday, displacement: isHoliday ? 'holiday' : null };
}

/**
 * Gives those of a pattern's classes that a change to it alters. Each follows within its own week and keeps its id, so
 * a register waiting on a phone still finds it. Whatever was set by hand stays: a time, a room or a cancellation.
 */
export function followPattern(classes: SessionWithMarks[], change: Change): StoredSession[] {
  const coming = change.planned.filter(({ start }) => start > change.now);
  const byWeek = new Map(coming.map((meeting) => [mondayOf(meeting.day), meeting]));
  const takenDays = new Set(classes.map(({ session }) => session.patternDay));

  return classes.flatMap((stored) => {
    const { session } = stored;
    const was = change.formerlyOn(session.patternDay ?? session.day);
    if (session.start <= change.now && was.start <= change.now) return [];
    const meeting = byWeek.get(mondayOf(was.day));
    // A week can hold two classes after an earlier change, and only one of them can have its meeting.
    const next = meeting && (meeting.day === was.day || !takenDays.has(meeting.day)) ? meeting : undefined;
    if (next) takenDays.add(next.day);
    const after = followed(stored, was, next, change);
    return isDeepStrictEqual(after, { ...session }) ? [] : [after];
  });
}
