import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import { ROLE_AUDIENCES, type Announcement } from '#models/messages/announcement';
import type { Page, Paging } from '#models/base/fields';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { inOwnCourse, type Viewer } from '../query/scopes';

type Row = Omit<Selectable<Tables['announcements']>, 'search' | 'withdrawnAt'> & {
  authorName: string;
  code: string | null;
};

function visibleTo(viewer: Viewer): SelectQueryBuilder<Tables, 'announcements', Row> {
  const { db, user } = viewer;
  const ids = db.selectFrom('announcements').select('id');
  // A union, so that each part uses its index. One scan would pass every other course's announcements.
  const addressed = ids
    .where('audienceType', '=', 'all')
    .unionAll(ids.where('audienceRole', '=', user.role))
    .unionAll(ids.where('authorId', '=', user.id))
    .unionAll(ids.where(inOwnCourse(viewer, 'announcements.courseId')));
  return db
    .selectFrom('announcements')
    .select([
      'announcements.id',
      'authorId',
      'announcements.title',
      'body',
      'audienceType',
      'audienceRole',
      'courseId',
      'pinned',
      'announcements.createdAt',
      'editedAt',
    ])
    .select((eb) => [
      eb.selectFrom('users').select('name').whereRef('users.id', '=', 'authorId').$asScalar().as('authorName'),
      eb.selectFrom('courses').select('code').whereRef('courses.id', '=', 'courseId').as('code'),
    ])
    .where('withdrawnAt', 'is', null)
    .$if(viewer.reach !== 'campus', (all) => all.where('announcements.id', 'in', addressed))
    .orderBy('pinned', 'desc')
    .orderBy('announcements.id', 'desc');
}

function asAnnouncement({ audienceType: type, audienceRole, courseId, code, ...row }: Row): Announcement {
  const audienceName = code ?? (audienceRole ? ROLE_AUDIENCES[audienceRole] : 'Everyone');
  return { ...row, audience: { type, value: audienceRole ?? courseId }, audienceName };
}

export async function listAnnouncements(viewer: Viewer, paging: Paging): Promise<Page<Announcement>> {
  const { items, total } = await paged(visibleTo(viewer).where(matches(paging.q, 'announcements.search')), paging);
  return { items: items.map(asAnnouncement), total };
}

const selectFirst = preparedForViewer((viewer, { limit }: { limit: number }) => visibleTo(viewer).limit(limit));

/** The head of the viewer's list, for the dashboard. */
export async function firstAnnouncements(viewer: Viewer, limit: number): Promise<Announcement[]> {
  return (await selectFirst(viewer, { limit })).map(asAnnouncement);
}

export async function findAnnouncement(viewer: Viewer, id: string): Promise<Announcement | undefined> {
  const row = await visibleTo(viewer).where('announcements.id', '=', id).executeTakeFirst();
  return row && asAnnouncement(row);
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
