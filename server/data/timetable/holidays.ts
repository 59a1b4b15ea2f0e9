import type { Holiday } from '#models/timetable/timetable';
import type { Db } from '../../storage/database';

/** All of them, the latest first: a college has a handful a year. */
export function listHolidays(db: Db): Promise<Holiday[]> {
  return db.selectFrom('holidays').selectAll().orderBy('from', 'desc').orderBy('id').execute();
}

export function insertHoliday(db: Db, holiday: Omit<Holiday, 'id'>): Promise<Holiday> {
  return db.insertInto('holidays').values(holiday).returningAll().executeTakeFirstOrThrow();
}

export function deleteHoliday(db: Db, id: string): Promise<Holiday | undefined> {
  return db.deleteFrom('holidays').where('id', '=', id).returningAll().executeTakeFirst();
}
