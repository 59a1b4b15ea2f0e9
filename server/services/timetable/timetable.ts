import type { Reply } from '#models/base/contract';
import { addDays, mondayOf, sharesADay } from '#models/base/days';
import { conflict, found } from '#models/base/refusal';
import { searchFor } from '#models/base/search';
import { LONGEST_SPAN_DAYS, RECENT_DAYS, type ScheduledClass } from '#models/timetable/timetable';
import { timetableApi } from '#models/timetable/timetable.api';
import { findCourse, findOwnCourse } from '../../data/courses/courses';
import { listHolidays } from '../../data/timetable/holidays';
import { lockCoursesOf } from '../../data/attendance/attendance-marks';
import { wholeList } from '../../data/query/paging';
import { asMember } from '../../data/query/scopes';
import {
  displaceSessions,
  findOwnSession,
  insertSession,
  listClasses,
  listSessionsWithMarks,
  updateSession,
} from '../../data/timetable/classes';
import { findUser } from '../../data/people/users';
import { audit } from '../engine/audit';
import { findClashes, isSameRoom } from './clashes';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { dateIn, describeInstant } from '../engine/time';
import { tell } from '../engine/transaction';
import { isHandedOver, thoseAt, whoseClass } from './whose-class';
import { meetingPlanner, spanWithin } from './weekly-classes';
import { mergeEdit } from '../engine/merge-edit';
import { recountCourse } from '../attendance/attendance-alerts';
import { counted } from '#models/base/plural';
import { checkNearTerm, outsideTerm } from '../courses/term-dates';
import { forgetCancellation } from '../../data/hr/covers';
import { recipientIds } from '../../data/messages/recipients';
import { followCover } from '../hr/leave/cover';
import { cohortClassIds } from '../../data/timetable/student-classes';
import { obstaclesToMoving } from './free-places';

async function withClashes(tx: Tx, id: string): Promise<Reply<typeof timetableApi.createSession>> {
  const session = found(await findOwnSession(tx, id), 'class');
  const clashes = await findClashes(tx, { ...session, patternId: undefined, sessionId: id, meetings: [session] });
  return { ...session, clashes };
}

async function lockClass(tx: Tx, id: string): Promise<ScheduledClass> {
  await lockCoursesOf(tx.db, [id]);
  return found(await findOwnSession(tx, id), 'class');
}

function whenAndWhere({ institution }: Tx, { start, room }: Pick<ScheduledClass, 'start' | 'room'>): string {
  return `${describeInstant(institution.timeZone, start)}${room ? ` in ${room}` : ''}`;
}

/** Nobody needs to hear of a correction to a class that is over. */
async function announceChange(tx: Tx, before: ScheduledClass, after: ScheduledClass, title: string): Promise<void> {
  const { id, courseId, note, day } = after;
  await audit(tx, { action: 'session.change', recordId: id, summary: title, details: { note } });
  const substitute = { userIds: before.substituteId ? [before.substituteId] : [] };
  tell(tx, { courseId });
  tell(tx, substitute);
  if (before.end <= tx.now && after.end <= tx.now) return;
  const notice = { topic: 'classes', title, body: note ?? '', link: `/timetable?day=${day}` } as const;
  await notify(tx, { ...notice, to: thoseAt(after, before) });
  if (
    before.substituteId &&
    !(await recipientIds(tx.db, { courseId, only: 'faculty' }, tx.today)).includes(before.substituteId)
  )
    await notify(tx, { ...notice, to: substitute });
}

export const timetableHandlers: Handlers<typeof timetableApi> = {
  obstacles: obstaclesToMoving,

  async list(context, { personId, courseId, cohortId, room, q, ...given }) {
    const { db, reach, today } = context;
    const person = personId && reach === 'campus' ? found(await findUser(db, 'id', personId), 'person') : undefined;
    if (courseId) found(await findOwnCourse(context, courseId), 'course');
    const wholeCampus = reach === 'campus' && !person && !courseId;
    const from = given.from ?? (wholeCampus ? mondayOf(today) : courseId ? '1900-01-01' : addDays(today, -RECENT_DAYS));
    const to = given.to ?? (wholeCampus ? addDays(from, 6) : addDays(today, LONGEST_SPAN_DAYS));

    const fits = searchFor(q);
    const classes = await listClasses(person ? asMember(context, person) : context, { from, to }, courseId);
    const ofCohort =
      cohortId && reach === 'campus' ? await cohortClassIds(db, today, cohortId, { from, to }) : undefined;
    const items = classes.filter(
      (each) =>
        fits(each.code, each.title, each.room, each.groupName) &&
        (!room || isSameRoom(room, each.room)) &&
        (ofCohort?.has(each.id) ?? true),
    );
    const holidays = (await listHolidays(db)).filter((holiday) => sharesADay(holiday, { from, to }));
    return { ...wholeList(items), holidays };
  },

  async clashes(context, { id: courseId, sessionId, patternId, room = null, ...weekly }) {
    const course = found(await findCourse(context, courseId), 'course');
    const span = spanWithin(course, weekly);
    // A single class may be put on a holiday, and can meet another there.
    const meetingsOf = await meetingPlanner(context, { onHolidays: span.from === span.to });
    const meetings = meetingsOf({ ...weekly, ...span, room });
    const clashes = await findClashes(context, {
      ...(await whoseClass(context, courseId, weekly)),
      courseId,
      sessionId,
      patternId,
      meetings,
    });
    const outside = outsideTerm(course, span.from) ?? outsideTerm(course, span.to);
    return { clashes: outside ? [{ kind: 'term', message: outside }, ...clashes] : clashes };
  },

  async createSession(tx, { id: courseId, start, end, room = null, ...given }) {
    const course = found(await findCourse(tx, courseId), 'course');
    const day = dateIn(tx.institution.timeZone, start);
    checkNearTerm(course, { start: day });
    const whose = await whoseClass(tx, courseId, given);
    const id = await insertSession(tx.db, { ...whose, courseId, start, end, day, room, cancelled: false });
    tell(tx, { courseId });
    if (start > tx.now) {
      const title = `${course.code} has an extra class on ${whenAndWhere(tx, { start, room })}`;
      await notify(tx, { to: thoseAt({ ...whose, courseId }), topic: 'classes', title, link: `/timetable?day=${day}` });
    }
    return withClashes(tx, id);
  },

  async moveSession(tx, edit) {
    const before = await lockClass(tx, edit.id);
    const {
      id,
      start,
      end,
      room = null,
      note = before.note,
      ...given
    } = mergeEdit(tx, timetableApi.moveSession, edit, before);
    if (before.cancelled) throw conflict('cancelled', 'This class is cancelled. Put it back before moving it.');
    const whose = await whoseClass(tx, before.courseId, given, before);
    const changes = { ...whose, start, end, room, note: note || null, day: dateIn(tx.institution.timeZone, start) };
    if (changes.day !== before.day)
      checkNearTerm(found(await findCourse(tx, before.courseId), 'course'), { start: changes.day });
    await updateSession(tx.db, id, changes);
    if (changes.day !== before.day) await recountCourse(tx, before);
    if (before.substituteId) await followCover(tx, { courseIds: [before.courseId] });
    if (start !== before.start || end !== before.end || room !== before.room) {
      const onlyRoom = room && start === before.start && end === before.end;
      const title = `${before.code} on ${whenAndWhere(tx, before)} has moved to ${onlyRoom ? room : whenAndWhere(tx, changes)}`;
      await announceChange(tx, before, { ...before, ...changes }, title);
    } else if (isHandedOver(before, whose)) {
      const title = `${before.code} on ${whenAndWhere(tx, before)} has another group or teacher`;
      await announceChange(tx, before, { ...before, ...changes }, title);
    } else if (changes.note && changes.note !== before.note) {
      const title = `${before.code} on ${whenAndWhere(tx, before)} has a new note`;
      await announceChange(tx, before, { ...before, ...changes }, title);
    }
    tell(tx, { courseId: before.courseId });
    return withClashes(tx, id);
  },

  async cancelSession(tx, { id, cancelled, note = null }) {
    const before = await lockClass(tx, id);
    // Once someone has decided, a holiday or a leave that is called off no longer puts it back.
    await updateSession(tx.db, id, { displacement: null });
    await forgetCancellation(tx.db, id);
    if (before.cancelled === cancelled) return before;
    const after = { ...before, cancelled, note };
    await updateSession(tx.db, id, { cancelled, note });
    await recountCourse(tx, before);
    await announceChange(
      tx,
      before,
      after,
      `${before.code} on ${whenAndWhere(tx, before)} is ${cancelled ? 'cancelled' : 'back on'}`,
    );
    return after;
  },

  async removeSession(tx, { id }) {
    const session = await lockClass(tx, id);
    if (session.patternId) throw conflict('weekly', 'This class is part of a weekly pattern. Cancel it instead.');
    const [{ marked = 0 } = {}] = await listSessionsWithMarks(tx.db, { ids: [id] });
    if (marked > 0) throw conflict('has_history', `This class has ${counted(marked, 'mark')}. Cancel it instead.`);
    await displaceSessions(tx.db, [id], 'change');
    await announceChange(tx, session, session, `${session.code} on ${whenAndWhere(tx, session)} is off the timetable`);
    return {};
  },
};
