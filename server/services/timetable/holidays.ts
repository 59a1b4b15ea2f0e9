import { covers } from '#models/base/days';
import { idsOf } from '#models/base/ids';
import { found } from '#models/base/refusal';
import { ROLES } from '#models/access/roles';
import { searchFor } from '#models/base/search';
import type { Holiday } from '#models/timetable/timetable';
import type { holidaysApi } from '#models/timetable/timetable.api';
import { deleteHoliday, insertHoliday, listHolidays } from '../../data/timetable/holidays';
import { pageFrom } from '../../data/query/paging';
import { listPatterns } from '../../data/timetable/patterns';
import { displaceSessions, listSessionsWithMarks, type SessionWithMarks } from '../../data/timetable/classes';
import { findTaughtClasses } from '../../data/attendance/attendance-marks';
import { lockCourses } from '../../data/query/locks';
import { recountCourse } from '../attendance/attendance-alerts';
import { audit } from '../engine/audit';
import type { Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { notify } from '../engine/notify';
import { describeDate } from '../engine/time';
import { tell } from '../engine/transaction';
import { scheduleClasses } from './weekly-classes';

function announce(tx: Tx, news: string, { name, from, to }: Holiday): Promise<void> {
  const days = from === to ? `on ${describeDate(from)}` : `from ${describeDate(from)} to ${describeDate(to)}`;
  const title = `${news} ${days}: ${name}`;
  return notify(tx, { to: { roles: ['student', 'faculty'] }, topic: 'classes', title, link: `/timetable?day=${from}` });
}

/** So that no register arrives between reading a class's marks and cancelling or restoring it. */
async function lockClassesOn({ db }: Tx, holiday: Holiday): Promise<SessionWithMarks[]> {
  const patterns = await listPatterns(db, holiday);
  await lockCourses(db, [...new Set(patterns.map(({ courseId }) => courseId))]);
  return listSessionsWithMarks(db, holiday);
}

export const holidaysHandlers: Handlers<typeof holidaysApi> = {
  async list({ db }, { q, limit, offset }) {
    const fits = searchFor(q);
    const holidays = (await listHolidays(db)).filter(({ name }) => fits(name));
    return pageFrom(holidays, { limit, offset });
  },

  async create(tx, { name, from, to }) {
    const holiday = await insertHoliday(tx.db, { name, from, to: to ?? from });
    // A class that someone moved onto the holiday is there on purpose. One that is cancelled must stay so, should the holiday go.
    const displaced = (await lockClassesOn(tx, holiday))
      .filter(({ session, marked }) => marked === 0 && session.day === session.patternDay && !session.cancelled)
      .flatMap(({ session }) => (session.patternId ? [session] : []));
    await displaceSessions(tx.db, idsOf(displaced), 'holiday');
    await audit(tx, { action: 'timetable.holiday', summary: `Added the holiday ${name}`, details: { from, to } });
    tell(tx, { roles: ROLES });
    if (displaced.some(({ start }) => start > tx.now)) await announce(tx, 'No weekly classes', holiday);
    return { ...holiday, removedSessions: displaced.length };
  },

  async remove(tx, { id }) {
    const holiday = found(await deleteHoliday(tx.db, id), 'holiday');
    const others = await listHolidays(tx.db);
    const back = (await lockClassesOn(tx, holiday)).filter(
      ({ session }) => session.displacement === 'holiday' && !others.some((other) => covers(other, session.day)),
    );
    await displaceSessions(tx.db, idsOf(back.map(({ session }) => session)), null);
    const markedIds = back.filter(({ marked }) => marked > 0).map(({ session }) => session.id);
    for (const course of await findTaughtClasses(tx, markedIds)) await recountCourse(tx, course);

    const restored = await scheduleClasses(tx, await listPatterns(tx.db, holiday), ({ day }) => covers(holiday, day));
    await audit(tx, { action: 'timetable.holiday', summary: `Deleted the holiday ${holiday.name}` });
    tell(tx, { roles: ROLES });
    if (restored.some(({ start }) => start > tx.now))
      await announce(tx, 'Weekly classes are back', { ...holiday, name: `${holiday.name} is called off` });
    return {};
  },
};
