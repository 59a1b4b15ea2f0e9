import { sql } from 'kysely';
import type { Page, Paging } from '#models/base/fields';
import { groupBy } from '#models/base/group-by';
import { fold } from '#models/base/search';
import type { Curriculum, ListedSubject, ProgrammeRules } from '#models/programmes/programme';
import type { Programme } from '#models/programmes/programmes.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { inChunks } from '../query/bulk';
import { matches, paged } from '../query/paging';

const LATEST_VERSION = sql<string>`(select max(id) from "programmeVersions" where "programmeId" = programmes.id)`;

export function listProgrammes(
  db: Db,
  paging: Paging,
): Promise<Page<Pick<Programme, 'id' | 'name' | 'credits' | 'minimumGpa' | 'studentCount'>>> {
  const followers = sql<number>`(select count(*) from "studentRecords" where "versionId" in
    (select id from "programmeVersions" where "programmeId" = programmes.id))`;
  const programmes = db
    .selectFrom('programmes')
    .innerJoin('programmeVersions as version', (join) => join.on('version.id', '=', LATEST_VERSION))
    .select(['programmes.id', 'name', 'credits', 'minimumGpa', followers.as('studentCount')])
    .where(matches(paging.q, 'programmes.search'))
    .orderBy('programmes.search');
  return paged(programmes, paging);
}

/** Each with the version in force. */
export function allProgrammes(db: Db): Promise<{ id: string; name: string; versionId: string }[]> {
  return db
    .selectFrom('programmes')
    .select(['id', 'name', LATEST_VERSION.as('versionId')])
    .execute();
}

export function allVersions(db: Db): Promise<{ id: string; programmeId: string; name: string }[]> {
  return db
    .selectFrom('programmeVersions')
    .innerJoin('programmes', 'programmes.id', 'programmeId')
    .select(['programmeVersions.id', 'programmeId', 'name'])
    .execute();
}

/** The latest first. */
export function versionsOf(db: Db, programmeId: string): Promise<{ id: string; studentCount: number }[]> {
  return db
    .selectFrom('programmeVersions')
    .select([
      'id',
      sql<number>`(select count(*) from "studentRecords" where "versionId" = "programmeVersions".id)`.as(
        'studentCount',
      ),
    ])
    .where('programmeId', '=', programmeId)
    .orderBy('id', 'desc')
    .execute();
}

const selectVersions = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('programmeVersions')
    .innerJoin('programmes', 'programmes.id', 'programmeId')
    .select([
      'programmeVersions.id as versionId',
      'programmeId',
      'name',
      'inForceFrom',
      'credits',
      'minimumGpa',
      'baskets',
    ])
    .where('programmeVersions.id', 'in', ids),
);

const selectSubjects = prepared((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('programmeSubjects')
    .innerJoin('subjects', 'subjects.id', 'subjectId')
    .select(['versionId', 'basket', 'id', 'code', 'title', 'credits'])
    .where('versionId', 'in', ids)
    .orderBy('codeKey'),
);

/** By version id. */
export async function curriculaOf(db: Db, ids: string[]): Promise<Map<string, Curriculum>> {
  if (ids.length === 0) return new Map();
  const listed = groupBy(await selectSubjects(db, { ids }), ({ versionId, basket }) => `${versionId} ${basket}`);
  const curricula = (await selectVersions(db, { ids })).map((version): [string, Curriculum] => {
    const subjectsIn = (basket: number): ListedSubject[] =>
      listed
        .get(`${version.versionId} ${basket}`)
        ?.map(({ id, code, title, credits }) => ({ id, code, title, credits })) ?? [];
    const baskets = (JSON.parse(version.baskets) as { name: string; credits: number }[]).map((basket, index) => ({
      ...basket,
      subjects: subjectsIn(index + 1),
    }));
    return [version.versionId, { ...version, required: subjectsIn(0), baskets }];
  });
  return new Map(curricula);
}

export async function insertProgramme(db: Db, name: string): Promise<string> {
  return (
    await db
      .insertInto('programmes')
      .values({ name, search: fold(name) })
      .returning('id')
      .executeTakeFirstOrThrow()
  ).id;
}

export async function renameProgramme(db: Db, id: string, name: string): Promise<void> {
  await db
    .updateTable('programmes')
    .set({ name, search: fold(name) })
    .where('id', '=', id)
    .execute();
}

export async function deleteProgramme(db: Db, id: string): Promise<void> {
  await db.deleteFrom('programmes').where('id', '=', id).execute();
}

/** Replaces the rules of a version, or adds one. */
export async function saveVersion(
  db: Db,
  version: { id: string } | { programmeId: string; inForceFrom: string },
  { credits, minimumGpa, subjectIds, baskets }: ProgrammeRules,
): Promise<void> {
  const row = { credits, minimumGpa, baskets: JSON.stringify(baskets, ['name', 'credits']) };
  const saved =
    'id' in version
      ? db.updateTable('programmeVersions').set(row).where('id', '=', version.id).returning('id')
      : db
          .insertInto('programmeVersions')
          .values({ ...row, ...version })
          .returning('id');
  const { id: versionId } = await saved.executeTakeFirstOrThrow();
  await db.deleteFrom('programmeSubjects').where('versionId', '=', versionId).execute();
  const rows = [{ subjectIds }, ...baskets].flatMap((list, basket) =>
    list.subjectIds.map((subjectId) => ({ versionId, basket, subjectId })),
  );
  await inChunks(rows, (chunk) => db.insertInto('programmeSubjects').values(chunk).execute());
}

export function followersAmong(
  db: Db,
  studentIds: string[],
): Promise<{ id: string; name: string; versionId: string | null }[]> {
  return db
    .selectFrom('users')
    .leftJoin('studentRecords', 'studentRecords.studentId', 'users.id')
    .select(['id', 'name', 'versionId'])
    .where('id', 'in', studentIds)
    .where('role', '=', 'student')
    .execute();
}
