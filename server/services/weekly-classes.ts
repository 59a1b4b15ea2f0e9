import { daysBetween, type DateSpan } from '#models/days';
import { invalid } from '#models/refusal';
import { LONGEST_SPAN_DAYS, meetingDays, type Pattern } from '#models/timetable';
import { listHolidays } from '../data/holidays';
import { updatePattern } from '../data/patterns';
import { deleteSessions, insertPatternSessions, listUnmarkedPatternSessions, updateSession } from '../data/sessions';
import type { Meeting } from './clashes';
import type { SystemContext, SystemTx } from './context';
import { instantAt } from './time';

export type Weekly = Omit<Pattern, 'id' | 'courseId'>;

/** The given days, or else the term's. */
export function spanWithin(
  term: { termStart: string; termEnd: string },
  given: { from?: string | null; to?: string | null },
): DateSpan {
  const [from, to] = [given.from ?? term.termStart, given.to ?? term.termEnd];
  if (from > to) throw invalid({ [given.from ? 'from' : 'to']: 'These dates leave no days in the term.' });
  if (daysBetween(from, to) > LONGEST_SPAN_DAYS)
    throw invalid({ to: `A weekly class can run for at most ${LONGEST_SPAN_DAYS} days.` });
  return { from, to };
}

/** Gives a function from a weekly class to its meetings, which keep their wall-clock time when the clocks change. */
export async function meetingPlanner({ db, institution }: SystemContext): Promise<(weekly: Weekly) => Meeting[]> {
  const holidays = await listHolidays(db);
  // A whole timetable has few distinct times, and converting one is slow.
  const instants = new Map<string, string>();
  const at = (day: string, time: string): string => {
    const instant = instants.get(day + time) ?? instantAt(institution.timeZone, day, time);
    instants.set(day + time, instant);
    return instant;
  };
  return (weekly) =>
    meetingDays(weekly, holidays).map((day) => ({
      day,
      start: at(day, weekly.startTime),
      end: at(day, weekly.endTime),
      room: weekly.room,
    }));
}

/** Adds the classes that these patterns lack, among those that `wanted` accepts. */
export async function scheduleClasses(
  tx: SystemTx,
  patterns: Pattern[],
  wanted: (meeting: Meeting) => boolean = () => true,
): Promise<void> {
  const meetingsOf = await meetingPlanner(tx);
  const sessions = patterns.flatMap((pattern) =>
    meetingsOf(pattern)
      .filter(wanted)
      .map((meeting) => ({
        ...meeting,
        courseId: pattern.courseId,
        cancelled: false,
        patternId: pattern.id,
        patternDay: meeting.day,
      })),
  );
  await insertPatternSessions(tx.db, sessions);
}

/**
 * Changes a pattern from now on. A class that stays on its day keeps its id, so a register waiting on a phone still
 * finds it, and one that was moved by hand stays where it was put.
 */
export async function reschedule(tx: SystemTx, before: Pattern, after: Pattern): Promise<void> {
  const meetingsOf = await meetingPlanner(tx);
  const byDay = (pattern: Pattern): Map<string | null, Meeting> =>
    new Map(meetingsOf(pattern).map((meeting) => [meeting.day, meeting]));
  const [old, planned] = [byDay(before), byDay(after)];
  const dropped: string[] = [];
  for (const session of await listUnmarkedPatternSessions(tx.db, { patternId: before.id })) {
    const [was, next] = [old.get(session.patternDay), planned.get(session.patternDay)];
    if (session.start <= tx.now) continue;
    if (!next) dropped.push(session.id);
    else if (was?.start === session.start && was.room === session.room) await updateSession(tx.db, session.id, next);
  }
  await deleteSessions(tx.db, dropped);
  await updatePattern(tx.db, after);
  await scheduleClasses(tx, [after], ({ start }) => start > tx.now);
}
