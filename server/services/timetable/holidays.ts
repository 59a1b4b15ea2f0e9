import { covers } from '#models/days';
import { idsOf } from '#models/ids';
import { found } from '#models/refusal';
import { ROLES } from '#models/roles';
import { searchFor } from '#models/search';
import type { holidaysApi } from '#models/timetable.api';
import { deleteHoliday, insertHoliday, listHolidays } from '../../data/holidays';
import { pageFrom } from '../../data/paging';
import { listPatterns } from '../../data/patterns';
import { deleteSessions, listUnmarkedPatternSessions } from '../../data/sessions';
import type { Handlers } from '../handlers';
import { notify } from '../notify';
import { describeDate } from '../time';
import { tell } from '../transaction';
import { scheduleClasses } from './weekly-classes';

export const holidaysHandlers: Handlers<typeof holidaysApi> = {
  async list({ db }, { q, limit, offset }) {
    const fits = searchFor(q);
    const holidays = (await listHolidays(db)).filter(({ name }) => fits(name));
    return pageFrom(holidays, { limit, offset });
  },

  async create(tx, details) {
    const holiday = await insertHoliday(tx.db, details);
    // A class that someone moved onto the holiday is there on purpose.
    const displaced = (await listUnmarkedPatternSessions(tx.db, holiday)).filter(
      ({ day, patternDay }) => day === patternDay,
    );
    await deleteSessions(tx.db, idsOf(displaced));
    tell(tx, { roles: ROLES });
    if (displaced.some(({ start }) => start > tx.now)) {
      const days =
        holiday.from === holiday.to
          ? `on ${describeDate(holiday.from)}`
          : `from ${describeDate(holiday.from)} to ${describeDate(holiday.to)}`;
      const title = `No weekly classes ${days}: ${holiday.name}`;
      await notify(tx, {
        to: { roles: ['student', 'faculty'] },
        topic: 'classes',
        title,
        link: `/timetable?day=${holiday.from}`,
      });
    }
    return { ...holiday, removedSessions: displaced.length };
  },

  async remove(tx, { id }) {
    const holiday = found(await deleteHoliday(tx.db, id), 'holiday');
    await scheduleClasses(tx, await listPatterns(tx.db, holiday), ({ day }) => covers(holiday, day));
    tell(tx, { roles: ROLES });
    return {};
  },
};
