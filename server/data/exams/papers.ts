import {
  sql,
  type AliasedRawBuilder,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Paper } from '#models/exams/exam';
import type { Page, Paging } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { hundredths } from '#models/results/mark';
import { STAFF } from '#models/access/roles';
import type { Db } from '../../storage/database';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { notWithdrawn } from './candidates';
import { matches, paged } from '../query/paging';
import { inOwnCourse, type Viewer } from '../query/scopes';

export type PaperDetails = Omit<Paper, 'id' | 'examId' | 'courseId' | 'courseCode' | 'courseTitle'>;
export type StoredPaper = Omit<Paper, 'replacesIds'> & { replaces: string | null };
export type NewPaper = PaperDetails & Pick<Paper, 'examId' | 'courseId'>;

/** For a query on `papers`: the viewer teaches or takes its course. Administrators reach all. */
export function concerns(viewer: Omit<Viewer, 'db'>): Expression<SqlBool> {
  if (viewer.user.role !== 'student') return inOwnCourse(viewer, 'papers.courseId');
  return sql<SqlBool>`papers."courseId" in (select "courseId" from enrolments
    where enrolments."studentId" = ${viewer.user.id} and ${notWithdrawn(viewer.today)})`;
}

/** In the order in which they are sat, and those without a time last. Marks are still in hundredths: see `asPaper`. */
export function selectPapers(db: Db): SelectQueryBuilder<Tables, 'papers' | 'courses', StoredPaper> {
  return db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .select(['papers.id', 'papers.examId', 'papers.courseId', 'code as courseCode', 'title as courseTitle'])
    .select(['papers.name', 'date', 'durationMinutes', 'room', 'maxMarks', 'weight', 'retake', 'replaces'])
    .orderBy('date', (order) => order.asc().nullsLast())
    .orderBy('codeKey')
    .orderBy('papers.id');
}

export function idsFrom(replaces: string | null): string[] {
  return replaces?.split(' ') ?? [];
}

export function asPaper<Row extends StoredPaper>({
  replaces,
  ...row
}: Row): Omit<Row, 'replaces'> & Pick<Paper, 'replacesIds'> {
  return {
    ...row,
    maxMarks: row.maxMarks / 100,
    weight: row.weight && row.weight / 100,
    replacesIds: idsFrom(replaces),
  };
}

function asRow<Details extends PaperDetails>({
  replacesIds,
  ...paper
}: Details): Omit<Details, 'replacesIds'> & { replaces: string | null } {
  return {
    ...paper,
    replaces: replacesIds.join(' ') || null,
    maxMarks: hundredths(paper.maxMarks),
    weight: paper.weight && hundredths(paper.weight),
  };
}

export async function findPaper(db: Db, id: string): Promise<Paper | undefined> {
  const row = await selectPapers(db).where('papers.id', '=', id).executeTakeFirst();
  return row && asPaper(row);
}

export async function papersOf(db: Db, examId: string): Promise<Paper[]> {
  return (await selectPapers(db).where('examId', '=', examId).execute()).map(asPaper);
}

export async function listPapers(db: Db, examId: string, paging: Paging): Promise<Page<Paper>> {
  const papers = selectPapers(db).where('examId', '=', examId).where(matches(paging.q, 'courses.search'));
  const { items, total } = await paged(papers, paging);
  return { items: items.map(asPaper), total };
}

/** Once a paper has been seated, the room that it names no longer says where anyone sits. Null for the office, which edits it. */
export function seatedRoom({
  user,
  reach,
}: Pick<Viewer, 'user' | 'reach'>): AliasedRawBuilder<string | null, 'seatedRoom'> {
  const room = sql<string | null>`coalesce(
    (select rooms.name from seats join halls on halls.id = "hallId" join rooms on rooms.id = "roomId"
      where seats."paperId" = papers.id and seats."studentId" = ${user.id}),
    (select '' from seats where seats."paperId" = papers.id limit 1))`;
  return (reach === 'campus' ? sql<null>`null` : room).as('seatedRoom');
}

export function inSeatedRoom<Row extends { room: string; seatedRoom: string | null }>(row: Row): Row {
  return { ...row, room: row.seatedRoom ?? row.room };
}

export async function ownPapersOf(viewer: Viewer, examId: string): Promise<Paper[]> {
  return (
    await selectPapers(viewer.db)
      .select(seatedRoom(viewer))
      .where('examId', '=', examId)
      .where(concerns(viewer))
      .execute()
  )
    .map(inSeatedRoom)
    .map(asPaper);
}

export async function insertPapers(db: Db, papers: NewPaper[]): Promise<string[]> {
  const added: string[] = [];
  await inChunks(papers, async (chunk) => {
    const rows = await db.insertInto('papers').values(chunk.map(asRow)).returning('id').execute();
    added.push(...rows.map(({ id }) => id));
  });
  return added;
}

export async function updatePaper(db: Db, id: string, details: PaperDetails): Promise<void> {
  await db.updateTable('papers').set(asRow(details)).where('id', '=', id).execute();
}

export async function setPaperDates(db: Db, ids: string[], date: string): Promise<void> {
  await db.updateTable('papers').set({ date }).where('id', 'in', ids).execute();
}

/** Details that no form edits. Moderation is in hundredths. */
export async function setPaperFacts(
  db: Db,
  ids: string[],
  facts: Pick<Updateable<Tables['papers']>, 'satOn' | 'retake' | 'furtherPart' | 'addedMarks' | 'liftWithin'>,
): Promise<void> {
  await db.updateTable('papers').set(facts).where('id', 'in', ids).execute();
}

export async function deletePaper(db: Db, id: string): Promise<void> {
  await db.deleteFrom('papers').where('id', '=', id).execute();
}

export async function liveCourseIds(db: Db, termId: string): Promise<string[]> {
  const courses = db.selectFrom('courses').select('id').where('termId', '=', termId).where('archived', '=', false);
  return idsOf(await courses.orderBy('codeKey').execute());
}

export async function teacherIds(db: Db, papers: readonly Pick<Paper, 'courseId'>[]): Promise<string[]> {
  const courseIds = papers.map(({ courseId }) => courseId);
  const rows = db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .distinct()
    .where('courseId', 'in', courseIds)
    .where('role', 'in', STAFF);
  return (await rows.execute()).map(({ userId }) => userId);
}
