import { sql, type Insertable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { developmentApi, DevelopmentEntry } from '#models/hr/development.api';
import type { Page } from '#models/base/fields';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { filesById, fileUrlOf } from '../files/files';
import { matches, paged } from '../query/paging';
import { ownedBy, type Viewer } from '../query/scopes';

export interface HoursTally {
  entries: number;
  hundredths: number;
}

const YEAR = sql<string>`substr("date", 1, 4)`;
const TALLY = [
  sql<number>`count(*)`.as('entries'),
  sql<number>`cast(sum(hundredths) as bigint)`.as('hundredths'),
] as const;

export async function listEntries(
  viewer: Viewer,
  { id, year, departmentId, mine, ...paging }: Parsed<typeof developmentApi.list> & { id?: string },
): Promise<Page<DevelopmentEntry>> {
  const query = viewer.db
    .selectFrom('developmentEntries')
    .innerJoin('users', 'users.id', 'developmentEntries.userId')
    .select(['developmentEntries.id', 'userId', 'name as userName', 'title', 'hundredths', 'date', 'fileId'])
    .where(ownedBy(viewer, 'userId'))
    .where((eb) => eb.and({ 'developmentEntries.id': id, departmentId, userId: mine ? viewer.user.id : undefined }))
    .$if(year !== undefined, (all) => all.where((eb) => eb.between('date', `${year}-01-01`, `${year}-12-31`)))
    .where(matches(paging.q, 'developmentEntries.search', 'users.search'))
    .orderBy('date', 'desc')
    .orderBy('developmentEntries.id', 'desc');
  const { items, total } = await paged(query, paging);
  const files = await filesById(
    viewer.db,
    items.map(({ fileId }) => fileId),
  );
  return {
    total,
    items: items.map(({ hundredths, fileId, ...entry }) => ({
      ...entry,
      hours: hundredths / 100,
      certificate: files.get(fileId) ?? null,
      certificateUrl: fileId && fileUrlOf(fileId),
    })),
  };
}

export function tallyByYear(db: Db, userId: string): Promise<(HoursTally & { year: string })[]> {
  return db
    .selectFrom('developmentEntries')
    .select([YEAR.as('year'), ...TALLY])
    .where('userId', '=', userId)
    .groupBy(YEAR)
    .orderBy(YEAR, 'desc')
    .execute();
}

export function tallyByPerson(db: Db, year: number): Promise<(HoursTally & { userId: string })[]> {
  return db
    .selectFrom('developmentEntries')
    .select(['userId', ...TALLY])
    .where((eb) => eb.between('date', `${year}-01-01`, `${year}-12-31`))
    .groupBy('userId')
    .execute();
}

export type NewEntry = Insertable<Tables['developmentEntries']>;

export async function insertEntry(db: Db, entry: NewEntry): Promise<string> {
  return (await db.insertInto('developmentEntries').values(entry).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateEntry(db: Db, id: string, entry: NewEntry): Promise<void> {
  await db.updateTable('developmentEntries').set(entry).where('id', '=', id).execute();
}

export async function deleteEntry(db: Db, id: string): Promise<void> {
  await db.deleteFrom('developmentEntries').where('id', '=', id).execute();
}
