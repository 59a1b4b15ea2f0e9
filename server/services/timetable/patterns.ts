import type { Reply } from '#models/base/contract';
import { idsOf } from '#models/base/ids';
import { found, invalid } from '#models/base/refusal';
import { describeWeekly, sameWeeklySlot, type Pattern } from '#models/timetable/timetable';
import { patternsApi } from '#models/timetable/timetable.api';
import { findCourse, findOwnCourse } from '../../data/courses/courses';
import { lockRow } from '../../data/query/locks';
import { wholeList } from '../../data/query/paging';
import { deletePattern, findOwnPattern, insertPatterns, listPatterns } from '../../data/timetable/patterns';
import { displaceSessions, listSessionsWithMarks } from '../../data/timetable/classes';
import { findClashes } from './clashes';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { importTimetable } from './timetable-import';
import { timetableTemplate } from './timetable-sheet';
import { tell } from '../engine/transaction';
import { announceNewSlot, meetingPlanner, reschedule, scheduleClasses, spanWithin } from './weekly-classes';
import { thoseAt, whoseClass } from './whose-class';
import { mergeEdit } from '../engine/merge-edit';
import { audit, changedFields } from '../engine/audit';

/** A course's weekly classes change one at a time: classes follow their pattern only from the times that it last had. */
async function lockPattern(tx: Tx, id: string): Promise<Pattern> {
  await lockRow(tx.db, 'courses', found(await findOwnPattern(tx, id), 'weekly class').courseId);
  return found(await findOwnPattern(tx, id), 'weekly class');
}

async function checkIsNew(tx: Tx, pattern: Omit<Pattern, 'id'>, ownId?: string): Promise<void> {
  const twin = (await listPatterns(tx.db, { courseIds: [pattern.courseId] })).find(
    (other) => other.id !== ownId && sameWeeklySlot(other, pattern),
  );
  if (twin) throw invalid({ startTime: `This course already meets on ${describeWeekly(twin)}.` }, 'duplicate');
}

async function withClashes(tx: Tx, pattern: Pattern): Promise<Reply<typeof patternsApi.create>> {
  const meetings = (await meetingPlanner(tx))(pattern);
  const clashes = await findClashes(tx, { ...pattern, patternId: pattern.id, meetings });
  return { ...pattern, sessionCount: meetings.length, clashes };
}

export const patternsHandlers: Handlers<typeof patternsApi> = {
  import: importTimetable,
  template: timetableTemplate,

  async list(context, { id }) {
    found(await findOwnCourse(context, id), 'course');
    const items = await listPatterns(context.db, { courseIds: [id] });
    return wholeList(items);
  },

  async create(tx, { id: courseId, room = null, ...weekly }) {
    await lockRow(tx.db, 'courses', courseId);
    const course = found(await findCourse(tx, courseId), 'course');
    const details = {
      ...weekly,
      ...(await whoseClass(tx, courseId, weekly)),
      ...spanWithin(course, weekly),
      room,
      courseId,
    };
    await checkIsNew(tx, details);
    const patterns = await insertPatterns(tx.db, [details]);
    const meetings = await scheduleClasses(tx, patterns);
    tell(tx, { courseId });
    // Before its term, a timetable is still being drawn up.
    if (course.termStart <= tx.today && meetings.some(({ start }) => start > tx.now)) {
      const title = `${course.code} has a new class on ${describeWeekly(details)}`;
      await notify(tx, { to: thoseAt(details), topic: 'classes', title, link: '/timetable' });
    }
    return withClashes(tx, found(patterns[0], 'weekly class'));
  },

  async update(tx, edit) {
    const before = await lockPattern(tx, edit.id);
    const { room = null, ...weekly } = mergeEdit(tx, patternsApi.update, edit, before);
    const { courseId } = before;
    const course = found(await findCourse(tx, courseId), 'course');
    const after = {
      ...weekly,
      ...(await whoseClass(tx, courseId, weekly, before)),
      ...spanWithin(course, weekly),
      room,
      courseId,
    };
    await checkIsNew(tx, after, before.id);
    await reschedule(tx, [{ before, after }]);
    tell(tx, { courseId });
    const summary = `Changed ${course.code} on ${describeWeekly(before)}`;
    await audit(tx, { action: 'timetable.change', summary, details: changedFields<Pattern>(before, after) });
    await announceNewSlot(tx, course.code, { before, after });
    return withClashes(tx, after);
  },

  async remove(tx, { id, withPast }) {
    const pattern = await lockPattern(tx, id);
    const { id: courseId, code } = found(await findOwnCourse(tx, pattern.courseId), 'course');
    const classes = await listSessionsWithMarks(tx.db, { patternIds: [id] });
    const unmarked = classes.filter(({ marked }) => marked === 0).map(({ session }) => session);
    const coming = unmarked.filter(({ start }) => start > tx.now);
    await displaceSessions(tx.db, idsOf(withPast ? unmarked : coming), 'change');
    await deletePattern(tx.db, id);
    const summary = `Stopped ${code} on ${describeWeekly(pattern)}`;
    await audit(tx, { action: 'timetable.stop', summary });
    tell(tx, { courseId });
    if (coming.length > 0) {
      const title = `${code} no longer meets on ${describeWeekly(pattern)}`;
      await notify(tx, { to: thoseAt(pattern), topic: 'classes', title, link: '/timetable' });
    }
    return {};
  },
};
