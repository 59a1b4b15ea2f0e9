import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type SqlBool, type Updateable } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { openingStatus, type Applicant, type Opening } from '#models/hr/recruitment';
import type { openingsApi } from '#models/hr/recruitment.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { filesById } from '../files/files';
import { matches, paged } from '../query/paging';
import type { Viewer } from '../query/scopes';
import { departmentName } from './staff';

type OpeningRow = Selectable<Tables['openings']> &
  Pick<Opening, 'departmentName' | 'ownStage'> & { applicants: number | null };

function openings({ db, user }: Viewer): SelectQueryBuilder<Tables, 'openings', OpeningRow> {
  return db
    .selectFrom('openings')
    .selectAll()
    .select((eb) => {
      const applicants = eb.selectFrom('applicants').whereRef('openingId', '=', 'openings.id');
      return [
        departmentName('openings.departmentId'),
        applicants.select('stage').where('userId', '=', user.id).as('ownStage'),
        applicants.select(eb.fn.countAll<number>().as('count')).as('applicants'),
      ];
    });
}

function openingOf({ reach, today }: Viewer, row: OpeningRow): Opening {
  return {
    ...row,
    status: openingStatus(row, today),
    applicantCount: reach === 'campus' && row.ownStage === null ? (row.applicants ?? 0) : undefined,
  };
}

export async function findOpening(viewer: Viewer, id: string): Promise<Opening | undefined> {
  const row = await openings(viewer).where('id', '=', id).executeTakeFirst();
  return row && openingOf(viewer, row);
}

export async function listOpenings(
  viewer: Viewer,
  { status, departmentId, ...paging }: Parsed<typeof openingsApi.list>,
): Promise<Page<Opening>> {
  const isClosed = sql<SqlBool>`(closed or "closesAt" < ${viewer.today})`;
  const query = openings(viewer)
    .where((eb) => eb.and({ departmentId }))
    .$if(status !== undefined, (all) => all.where((eb) => (status === 'closed' ? isClosed : eb.not(isClosed))))
    .where(matches(paging.q, 'search'))
    .orderBy(sql`case when ${isClosed} then '9999' else "closesAt" end`)
    .orderBy('closesAt', 'desc')
    .orderBy('id');
  const { items, total } = await paged(query, paging);
  return { items: items.map((row) => openingOf(viewer, row)), total };
}

export async function insertOpening(db: Db, opening: Insertable<Tables['openings']>): Promise<string> {
  return (await db.insertInto('openings').values(opening).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateOpening(db: Db, id: string, changes: Updateable<Tables['openings']>): Promise<void> {
  await db.updateTable('openings').set(changes).where('id', '=', id).execute();
}

export async function deleteOpening(db: Db, id: string): Promise<void> {
  await db.deleteFrom('openings').where('id', '=', id).execute();
}

/** With their notes, in the order in which they applied. */
export async function findApplicants(
  db: Db,
  where: { id: string } | { openingId: string; userId?: string; email?: string },
): Promise<Applicant[]> {
  const rows = await db
    .selectFrom('applicants')
    .selectAll()
    .select((eb) => eb.selectFrom('files').select('uploadedBy').whereRef('files.id', '=', 'fileId').as('cvBy'))
    .where((eb) => eb.and(where))
    .orderBy('id')
    .execute();
  const files = await filesById(
    db,
    rows.map(({ fileId }) => fileId),
  );
  return rows.map(({ cvBy, ...row }) => ({
    ...row,
    cv: files.get(row.fileId) ?? null,
    correctable: !row.userId || (cvBy !== row.userId && row.stage !== 'hired'),
  }));
}

export async function insertApplicant(db: Db, applicant: Insertable<Tables['applicants']>): Promise<string> {
  return (await db.insertInto('applicants').values(applicant).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateApplicant(db: Db, id: string, changes: Updateable<Tables['applicants']>): Promise<void> {
  await db.updateTable('applicants').set(changes).where('id', '=', id).execute();
}

export async function deleteApplicant(db: Db, id: string): Promise<void> {
  await db.deleteFrom('applicants').where('id', '=', id).execute();
}
