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
import { deleteSessions, listUnmarkedPatternSessions } from '../../data/timetable/classes';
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

export const holidaysHandlers: Handlers<typeof holidaysApi> = {
  async list({ db }, { q, limit, offset }) {
    const fits = searchFor(q);
    const holidays = (await listHolidays(db)).filter(({ name }) => fits(name));
    return pageFrom(holidays, { limit, offset });
  },

  async create(tx, { name, from, to }) {
    const holiday = await insertHoliday(tx.db, { name, from, to: to ?? from });
    // A class that someone moved onto the holiday is there on purpose. One that is cancelled must stay so, should the holiday go.
    const displaced = (await listUnmarkedPatternSessions(tx.db, holiday)).filter(
      ({ day, patternDay, cancelled }) => day === patternDay && !cancelled,
    );
    await deleteSessions(tx.db, idsOf(displaced));
    tell(tx, { roles: ROLES });
    if (displaced.some(({ start }) => start > tx.now)) await announce(tx, 'No weekly classes', holiday);
    return { ...holiday, removedSessions: displaced.length };
  },

  async remove(tx, { id }) {
    const holiday = found(await deleteHoliday(tx.db, id), 'holiday');
    const restored = await scheduleClasses(tx, await listPatterns(tx.db, holiday), ({ day }) => covers(holiday, day));
    tell(tx, { roles: ROLES });
    if (restored.some(({ start }) => start > tx.now))
      await announce(tx, 'Weekly classes are back', { ...holiday, name: `${holiday.name} is called off` });
    return {};
  },
};
