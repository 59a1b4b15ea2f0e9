import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { groupBy } from '#models/base/group-by';
import { idsOf } from '#models/base/ids';
import { codeKey } from '#models/courses/course';
import type { Subject, subjectsApi } from '#models/courses/subjects.api';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { withCourseKeys } from './courses';

export type SubjectRow = Omit<Selectable<Tables['subjects']>, 'codeKey' | 'search'>;
type WithoutPrerequisites = Omit<Subject, 'prerequisiteIds' | 'prerequisiteCodes'>;

function selectSubjects(db: Db): SelectQueryBuilder<Tables, 'subjects', WithoutPrerequisites> {
  return db
    .selectFrom('subjects')
    .select(['subjects.id', 'code', 'title', 'credits', 'departmentId'])
    .select(({ selectFrom, fn }) => [
      selectFrom('departments').select('name').whereRef('id', '=', 'subjects.departmentId').as('departmentName'),
      selectFrom('courses')
        .select(fn.countAll<number>().as('count'))
        .whereRef('subjectId', '=', 'subjects.id')
        .$asScalar()
        .as('courseCount'),
    ]);
}

export interface Prerequisite {
  subjectId: string;
  prerequisiteId: string;
  code: string;
  title: string;
}

/** Of these subjects, or of all. The code and title are the prerequisite's. */
export function prerequisitesOf(db: Db, subjectIds?: string[]): Promise<Prerequisite[]> {
  return db
    .selectFrom('subjectPrerequisites')
    .innerJoin('subjects', 'subjects.id', 'prerequisiteId')
    .select(['subjectId', 'prerequisiteId', 'code', 'title'])
    .$if(subjectIds !== undefined, (all) => all.where('subjectId', 'in', subjectIds ?? []))
    .orderBy('codeKey')
    .execute();
}

async function withPrerequisites(db: Db, subjects: WithoutPrerequisites[]): Promise<Subject[]> {
  const needed = groupBy(await prerequisitesOf(db, idsOf(subjects)), ({ subjectId }) => subjectId);
  return subjects.map((subject) => {
    const own = needed.get(subject.id) ?? [];
    const prerequisiteIds = own.map(({ prerequisiteId }) => prerequisiteId);
    return { ...subject, prerequisiteIds, prerequisiteCodes: own.map(({ code }) => code) };
  });
}

export async function listSubjects(db: Db, filter: Parsed<typeof subjectsApi.list>): Promise<Page<Subject>> {
  const subjects = selectSubjects(db)
    .where((eb) => eb.and({ departmentId: filter.departmentId, credits: filter.withoutCredits ? null : undefined }))
    .where(matches(filter.q, 'subjects.search'))
    .orderBy('codeKey');
  const { items, total } = await paged(subjects, filter);
  return { items: await withPrerequisites(db, items), total };
}

export async function subjectsWithIds(db: Db, ids: string[]): Promise<Subject[]> {
  return withPrerequisites(db, await selectSubjects(db).where('subjects.id', 'in', ids).orderBy('codeKey').execute());
}

export async function findSubject(db: Db, id: string): Promise<Subject | undefined> {
  return (await subjectsWithIds(db, [id]))[0];
}

/** The subject that has this code, or took it over in a merge. */
export function findSubjectCoded(db: Db, code: string): Promise<SubjectRow | undefined> {
  const key = codeKey(code);
  const former = db.selectFrom('formerSubjectCodes').select('subjectId').where('codeKey', '=', key);
  return db
    .selectFrom('subjects')
    .select(['id', 'code', 'title', 'credits', 'departmentId'])
    .where((eb) => eb.or([eb('codeKey', '=', key), eb('id', 'in', former)]))
    .executeTakeFirst();
}

export async function insertSubject(db: Db, subject: Omit<SubjectRow, 'id'>): Promise<string> {
  return (await db.insertInto('subjects').values(withCourseKeys(subject)).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateSubject(db: Db, { id, code, title, credits, departmentId }: SubjectRow): Promise<void> {
  await db.deleteFrom('formerSubjectCodes').where('codeKey', '=', codeKey(code)).execute();
  await db
    .updateTable('subjects')
    .set(withCourseKeys({ code, title, credits, departmentId }))
    .where('id', '=', id)
    .execute();
}

export async function deleteSubject(db: Db, id: string): Promise<void> {
  await db.deleteFrom('subjects').where('id', '=', id).execute();
}

export async function setPrerequisites(db: Db, subjectId: string, prerequisiteIds: string[]): Promise<void> {
  await db.deleteFrom('subjectPrerequisites').where('subjectId', '=', subjectId).execute();
  const rows = prerequisiteIds.map((prerequisiteId) => ({ subjectId, prerequisiteId }));
  if (rows.length > 0) await db.insertInto('subjectPrerequisites').values(rows).execute();
}

/** Credits need entering only once: a subject without any takes those of its latest course, and its courses take its. */
export async function fillUnknownCredits(db: Db): Promise<void> {
  await db
    .updateTable('subjects')
    .set(({ selectFrom }) => ({
      credits: selectFrom('courses')
        .select('courses.credits')
        .whereRef('subjectId', '=', 'subjects.id')
        .where('courses.credits', 'is not', null)
        .orderBy('courses.id', 'desc')
        .limit(1),
    }))
    .where('credits', 'is', null)
    .execute();
  await db
    .updateTable('courses')
    .set(({ selectFrom }) => ({
      credits: selectFrom('subjects').select('subjects.credits').whereRef('subjects.id', '=', 'courses.subjectId'),
    }))
    .where('credits', 'is', null)
    .execute();
}

/** Call it before courses are retitled in bulk: a subject that only mirrors its one course takes the new title too. */
export async function followTitles(db: Db, courses: { id: string; title: string }[]): Promise<void> {
  const titles = new Map(courses.map(({ id, title }) => [id, title]));
  const mirrors = await db
    .selectFrom('courses')
    .innerJoin('subjects', 'subjects.id', 'courses.subjectId')
    .select(['courses.id', 'subjectId', 'subjects.code', 'subjects.title'])
    .where('courses.id', 'in', [...titles.keys()])
    .whereRef('subjects.codeKey', '=', 'courses.codeKey')
    .whereRef('subjects.title', '=', 'courses.title')
    .where(
      sql<boolean>`not exists (select 1 from courses as other where other."subjectId" = subjects.id and other.id <> courses.id)`,
    )
    .execute();
  for (const { id, subjectId, code, title: before } of mirrors) {
    const title = titles.get(id) ?? before;
    if (title !== before)
      await db.updateTable('subjects').set(withCourseKeys({ code, title })).where('id', '=', subjectId).execute();
  }
}
