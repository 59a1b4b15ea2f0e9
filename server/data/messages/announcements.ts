import {
  sql,
  type Expression,
  type SqlBool,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { ROLE_AUDIENCES, type Announcement } from '#models/messages/announcement';
import type { Page, Paging } from '#models/base/fields';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { inOwnCourse, type Viewer } from '../query/scopes';
import { filesById } from '../files/files';

type Row = Omit<Selectable<Tables['announcements']>, 'search' | 'withdrawnAt'> & {
  authorName: string;
  groupName: string | null;
};

/** For a query on `announcements`. */
export function announcedTo(viewer: Viewer): Expression<SqlBool> {
  const { db, user } = viewer;
  if (viewer.reach === 'campus') return sql<SqlBool>`"withdrawnAt" is null`;
  const self = db.selectFrom('users').where('users.id', '=', user.id);
  const ids = db.selectFrom('announcements').select('id');
  // A union, so that each part uses its index. One scan would pass every other course's announcements.
  const addressed = ids
    .where('audienceType', '=', 'all')
    .unionAll(ids.where('audienceRole', '=', user.role))
    .unionAll(ids.where('audienceCohortId', '=', self.select('cohortId')))
    .unionAll(ids.where('audienceDepartmentId', '=', self.select('departmentId')))
    .unionAll(ids.where('authorId', '=', user.id))
    .unionAll(ids.where(inOwnCourse(viewer, 'announcements.courseId')));
  return sql<SqlBool>`("withdrawnAt" is null and announcements.id in ${addressed})`;
}

function visibleTo(viewer: Viewer): SelectQueryBuilder<Tables, 'announcements', Row> {
  return viewer.db
    .selectFrom('announcements')
    .select([
      'announcements.id',
      'authorId',
      'announcements.title',
      'body',
      'audienceType',
      'audienceRole',
      'courseId',
      'audienceCohortId',
      'audienceDepartmentId',
      'fileId',
      'pinned',
      'announcements.createdAt',
      'editedAt',
    ])
    .select((eb) => [
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'authorId').$asScalar().as('authorName'),
      eb.fn
        .coalesce(
          eb.selectFrom('courses').select('code').whereRef('courses.id', '=', 'courseId'),
          eb.selectFrom('cohorts').select('name').whereRef('cohorts.id', '=', 'audienceCohortId'),
          eb.selectFrom('departments').select('name').whereRef('departments.id', '=', 'audienceDepartmentId'),
        )
        .as('groupName'),
    ])
    .where(announcedTo(viewer))
    .orderBy('pinned', 'desc')
    .orderBy('announcements.id', 'desc');
}

type Heading = Omit<Announcement, 'attachment'> & Pick<Row, 'fileId'>;

function asHeading({ audienceType: type, audienceRole, groupName, ...row }: Row): Heading {
  const audienceName = groupName ?? (audienceRole ? ROLE_AUDIENCES[audienceRole] : 'Everyone');
  const value = audienceRole ?? row.courseId ?? row.audienceCohortId ?? row.audienceDepartmentId;
  return { ...row, audience: { type, value }, audienceName };
}

async function withAttachments(db: Db, rows: Row[]): Promise<Announcement[]> {
  const files = await filesById(
    db,
    rows.map(({ fileId }) => fileId),
  );
  return rows.map((row) => ({ ...asHeading(row), attachment: files.get(row.fileId) ?? null }));
}

export async function listAnnouncements(viewer: Viewer, paging: Paging): Promise<Page<Announcement>> {
  const { items, total } = await paged(visibleTo(viewer).where(matches(paging.q, 'announcements.search')), paging);
  return { items: await withAttachments(viewer.db, items), total };
}

const selectFirst = preparedForViewer((viewer, { limit }: { limit: number }) => visibleTo(viewer).limit(limit));

/** Enough that the latest posts are nearly always among the rows of one query. */
const PINS_EXPECTED = 5;

/** For the dashboard: the latest pins and the latest posts, so that pins cannot hide the news. */
export async function firstAnnouncements(viewer: Viewer, limit: number): Promise<Heading[]> {
  const rows = await selectFirst(viewer, { limit: limit + PINS_EXPECTED });
  const pins = rows.filter(({ pinned }) => pinned);
  const news =
    pins.length > PINS_EXPECTED
      ? await visibleTo(viewer).where('pinned', '=', false).limit(limit).execute()
      : rows.filter(({ pinned }) => !pinned);
  const shownPins = pins.slice(0, limit);
  return [...shownPins, ...news.slice(0, Math.max(limit - shownPins.length, limit - 1))].map(asHeading);
}

export async function findAnnouncement(viewer: Viewer, id: string): Promise<Announcement | undefined> {
  const rows = await visibleTo(viewer).where('announcements.id', '=', id).execute();
  return (await withAttachments(viewer.db, rows))[0];
}

export async function insertAnnouncement(db: Db, announcement: Insertable<Tables['announcements']>): Promise<string> {
  return (await db.insertInto('announcements').values(announcement).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateAnnouncement(
  db: Db,
  id: string,
  changes: Updateable<Tables['announcements']>,
): Promise<void> {
  await db.updateTable('announcements').set(changes).where('id', '=', id).execute();
}
