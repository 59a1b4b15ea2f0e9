import type { Term } from '#models/courses/course';
import { addDays, daysBetween, type DateSpan } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { invalid } from '#models/base/refusal';
import {
  describeWeekly,
  endingDay,
  LONGEST_SPAN_DAYS,
  meetingDays,
  type Pattern,
  type Weekly,
} from '#models/timetable/timetable';
import { inChunks } from '../../data/query/bulk';
import { listHolidays } from '../../data/timetable/holidays';
import { listPatterns, updatePatterns } from '../../data/timetable/patterns';
import {
  handOverPattern,
  insertPatternSessions,
  listComingSessions,
  listSingleSessions,
  listSessionsWithMarks,
  setSessionDay,
  updatePatternSessions,
} from '../../data/timetable/classes';
import type { Meeting } from './clashes';
import type { SystemContext, SystemTx } from '../engine/context';
import { notify } from '../engine/notify';
import { dateIn, instantAt } from '../engine/time';
import { lockCourses } from '../../data/query/locks';
import { checkNearTerm } from '../courses/term-dates';
import { isHandedOver, thoseAt } from './whose-class';
import { followPattern } from './follow-pattern';
import { followCover } from '../hr/leave/cover';

type TermDates = Pick<Term, 'start' | 'end'>;

const PATTERNS_AT_A_TIME = 100;
const LAST_DAY = '9999-12-31';

/** The given days, or else the term's. */
export function spanWithin(
  term: { termStart: string; termEnd: string },
  given: { from?: string | null; to?: string | null },
): DateSpan {
  const [from, to] = [given.from ?? term.termStart, given.to ?? term.termEnd];
  checkNearTerm(term, { from: given.from, to: given.to });
  if (from > to) throw invalid({ [given.from ? 'from' : 'to']: 'These dates leave no days in the term.' });
  if (daysBetween(from, to) > LONGEST_SPAN_DAYS)
    throw invalid({ to: `A weekly class can run for at most ${LONGEST_SPAN_DAYS} days.` });
  return { from, to };
}

/** Gives a function from a weekly class to its meeting on a day, which keeps its wall-clock time when the clocks change. */
function meetingTimer(timeZone: string): (weekly: Weekly, day: string) => Meeting {
  // A whole timetable has few distinct times, and converting one is slow.
  const instants = new Map<string, string>();
  const at = (day: string, time: string): string => {
    const instant = instants.get(day + time) ?? instantAt(timeZone, day, time);
    instants.set(day + time, instant);
    return instant;
  };
  return ({ startTime, endTime, room }, day) => ({
    day,
    start: at(day, startTime),
    end: at(endingDay(day, endTime), endTime),
    room,
  });
}

/** Gives a function from a weekly class to its meetings. */
export async function meetingPlanner(
  { db, institution }: SystemContext,
  { onHolidays = false } = {},
): Promise<(weekly: Weekly) => Meeting[]> {
  const holidays = onHolidays ? [] : await listHolidays(db);
  const meetingOn = meetingTimer(institution.timeZone);
  return (weekly) => meetingDays(weekly, holidays).map((day) => meetingOn(weekly, day));
}

/** Adds the classes that these patterns lack, among those that `wanted` accepts, and gives all that it accepted. */
export async function scheduleClasses(
  tx: SystemTx,
  patterns: Pattern[],
  wanted: (meeting: Meeting) => boolean = () => true,
): Promise<Meeting[]> {
  const meetingsOf = await meetingPlanner(tx);
  const sessions = patterns.flatMap((pattern) =>
    meetingsOf(pattern)
      .filter(wanted)
      .map((meeting) => ({
        ...meeting,
        courseId: pattern.courseId,
        groupId: pattern.groupId ?? null,
        teacherId: pattern.teacherId ?? null,
        cancelled: false,
        patternId: pattern.id,
        patternDay: meeting.day,
      })),
  );
  // Such as those that a stopped weekly class left behind, when it is added again. A cancelled one keeps no coming class out.
  const singles = await listSingleSessions(tx.db, [...new Set(patterns.map(({ courseId }) => courseId))]);
  const standing = singles.filter(({ cancelled, start }) => !cancelled || start <= tx.now);
  const taken = new Set(standing.map(({ courseId, groupId, start }) => `${courseId} ${groupId} ${start}`));
  await insertPatternSessions(
    tx.db,
    sessions.filter(({ courseId, groupId, start }) => !taken.has(`${courseId} ${groupId} ${start}`)),
  );
  return sessions;
}

export interface PatternChange {
  before: Pattern;
  after: Pattern;
}

/** Changes patterns from now on. `formerZone` is the one that their classes were timed in. */
export async function reschedule(
  tx: SystemTx,
  changes: PatternChange[],
  formerZone = tx.institution.timeZone,
): Promise<void> {
  const [formerly, henceforth] = [meetingTimer(formerZone), meetingTimer(tx.institution.timeZone)];
  const holidays = await listHolidays(tx.db);
  await inChunks(
    changes,
    async (chunk) => {
      await lockCourses(
        tx.db,
        chunk.map(({ after }) => after.courseId),
      );
      const patternIds = chunk.map(({ before }) => before.id);
      const stored = groupBy(await listSessionsWithMarks(tx.db, { patternIds }), ({ session }) => session.patternId);
      const changed = chunk.flatMap(({ before, after }) =>
        followPattern(stored.get(before.id) ?? [], {
          now: tx.now,
          holidays,
          formerlyOn: (day) => formerly(before, day),
          planned: meetingDays(after, []).map((day) => henceforth(after, day)),
        }),
      );
      await updatePatternSessions(tx.db, changed);
      for (const { before, after } of chunk) await handOverPattern(tx.db, before, after, tx.now);
      if (changed.length > 0) await followCover(tx, { courseIds: changed.map(({ courseId }) => courseId) });
    },
    PATTERNS_AT_A_TIME,
  );
  const patterns = changes.map(({ after }) => after);
  await updatePatterns(tx.db, patterns);
  await scheduleClasses(tx, patterns, ({ start }) => start > tx.now);
}

/** Tells a course that a weekly class has a new day, time, room, group or teacher. */
export async function announceNewSlot(tx: SystemTx, code: string, { before, after }: PatternChange): Promise<void> {
  const [was, is] = [describeWeekly(before), describeWeekly(after)];
  const isSameSlot = was === is && before.endTime === after.endTime;
  if ((isSameSlot && !isHandedOver(before, after)) || after.to < tx.today) return;
  await notify(tx, {
    to: thoseAt(after, before),
    topic: 'classes',
    title: isSameSlot ? `${code} on ${is} has another group or teacher` : `${code} now meets on ${is}`,
    body: isSameSlot ? '' : was === is ? `It now ends at ${after.endTime}.` : `It was ${was}.`,
    link: '/timetable',
  });
}

/** Weekly classes that began or ended with their term go on doing so when its dates change. */
export async function followTerm(tx: SystemTx, courseIds: string[], was: TermDates, is: TermDates): Promise<void> {
  const changes = (await listPatterns(tx.db, { courseIds })).flatMap((before) => {
    const from = before.from === was.start ? is.start : before.from;
    const to = before.to === was.end ? is.end : before.to;
    const fits = from <= to && daysBetween(from, to) <= LONGEST_SPAN_DAYS;
    return fits && (from !== before.from || to !== before.to) ? [{ before, after: { ...before, from, to } }] : [];
  });
  await reschedule(tx, changes);
}

/** Coming weekly classes keep their time on the clock. Any other coming class keeps its moment, and so may change its date. */
export async function followZone(tx: SystemTx, formerZone: string): Promise<void> {
  const patterns = await listPatterns(tx.db, { from: addDays(tx.today, -1), to: LAST_DAY });
  const unchanged = patterns.map((pattern) => ({ before: pattern, after: pattern }));
  await reschedule(tx, unchanged, formerZone);

  const dayOf = ({ start }: { start: string }): string => dateIn(tx.institution.timeZone, start);
  const misdated = (await listComingSessions(tx.db, tx.now)).filter((session) => session.day !== dayOf(session));
  for (const [day, sessions] of groupBy(misdated, dayOf)) await setSessionDay(tx.db, idsOf(sessions), day);
}
