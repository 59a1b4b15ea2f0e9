import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page, Paging } from '#models/base/fields';
import type { MarkedPaper, marksApi } from '#models/results/marks.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { inChunks } from '../query/bulk';
import { SCALE_OF_COURSE, scaleFrom } from './scales';
import { matches, paged } from '../query/paging';
import { inOwnCourse, type Viewer } from '../query/scopes';

type Papers<Row> = SelectQueryBuilder<
  Omit<Tables, 'publishedPapers'> & { publishedPapers: Nullable<Tables['publishedPapers']> },
  'papers' | 'courses' | 'exams' | 'terms' | 'publishedPapers',
  Row
>;
type StoredPaper = Omit<MarkedPaper, 'scale' | 'addedMarks' | 'liftWithin'> & {
  scale: string;
  addedMarks: number | null;
  liftWithin: number | null;
};

/** Few enough that other requests wait only some milliseconds for each statement. */
export const PAPERS_AT_A_TIME = 50;

/** The columns of a `PaperHeading`. `maxMarks` is still in hundredths: see `withMaxMarks`. */
export const PAPER_HEADING = [
  'papers.id as paperId',
  'papers.examId',
  'exams.name as examName',
  'terms.name as termName',
  sql<string>`coalesce("publishedPapers"."courseCode", courses.code)`.as('courseCode'),
  sql<string>`coalesce("publishedPapers"."courseTitle", courses.title)`.as('courseTitle'),
  'papers.name',
  'papers.maxMarks',
] as const;

export const SCALE_OF_PAPER = sql<string>`coalesce("publishedPapers".scale, ${SCALE_OF_COURSE})`;

/** Papers with their course, their exam and its term. */
export function papersInFull(db: Db): Papers<object> {
  return db
    .selectFrom('papers')
    .innerJoin('courses', 'courses.id', 'papers.courseId')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .innerJoin('terms', 'terms.id', 'exams.termId')
    .leftJoin('publishedPapers', 'publishedPapers.paperId', 'papers.id') as unknown as Papers<object>;
}

function selectMarkedPapers(db: Db): Papers<StoredPaper> {
  return papersInFull(db)
    .select(PAPER_HEADING)
    .select(['exams.status', 'addedMarks', 'liftWithin', SCALE_OF_PAPER.as('scale')]);
}

function asMarkedPaper<Row extends StoredPaper>(row: Row): Omit<Row, keyof MarkedPaper> & MarkedPaper {
  const [addedMarks, liftWithin] = [(row.addedMarks ?? 0) / 100, (row.liftWithin ?? 0) / 100];
  return { ...row, maxMarks: row.maxMarks / 100, addedMarks, liftWithin, scale: scaleFrom(row.scale) };
}

export type TaughtPaper = MarkedPaper & { courseId: string };

const paperAndTeacher = prepared((db, { id, userId }: { id: string; userId: string }) =>
  selectMarkedPapers(db)
    .leftJoin('courseFaculty', (join) =>
      join.onRef('courseFaculty.courseId', '=', 'courses.id').on('courseFaculty.userId', '=', userId),
    )
    .select(['papers.courseId', 'courseFaculty.userId as teacherId'])
    .where('papers.id', '=', id),
);

/** A paper that the viewer teaches, once its exam has left draft, or administers. */
export async function findTaughtPaper({ db, user, reach }: Viewer, id: string): Promise<TaughtPaper | undefined> {
  const [paper] = await paperAndTeacher(db, { id, userId: user.id });
  const allowed = paper && (reach === 'campus' || (paper.teacherId !== null && paper.status !== 'draft'));
  return allowed ? asMarkedPaper(paper) : undefined;
}

export interface PaperFilter {
  paperId?: string;
  studentId?: string;
  termId?: string;
  examId?: string;
  status?: 'evaluating' | 'published';
  q?: string;
}

/** Among those within the viewer's reach. */
function papersMatching(
  viewer: Viewer,
  { paperId, studentId = '', termId, examId, status, q }: PaperFilter,
): Papers<StoredPaper> {
  const { db } = viewer;
  return selectMarkedPapers(db)
    .where(inOwnCourse(viewer, 'papers.courseId'))
    .where((eb) => eb.and({ 'exams.termId': termId, 'papers.examId': examId, 'exams.status': status }))
    .where((eb) => eb.and({ 'papers.id': paperId }))
    .$if(studentId !== '', (papers) =>
      papers.where('papers.id', 'in', db.selectFrom('marks').select('paperId').where('studentId', '=', studentId)),
    )
    .where(matches(q, 'courses.search', 'exams.search'))
    .orderBy('exams.status')
    .orderBy('terms.start', 'desc')
    .orderBy('exams.id', 'desc')
    .orderBy('codeKey')
    .orderBy('papers.id');
}

export async function allPapers(viewer: Viewer, filter: PaperFilter): Promise<MarkedPaper[]> {
  return (await papersMatching(viewer, filter).execute()).map(asMarkedPaper);
}

/** The exam of the viewer's newest published paper. */
export async function latestPublishedExamId(viewer: Viewer): Promise<string | undefined> {
  return (await papersMatching(viewer, { status: 'published' }).limit(1).executeTakeFirst())?.examId;
}

export async function listMarkedPapers(
  viewer: Viewer,
  filter: Parsed<typeof marksApi.papers>,
): Promise<Page<MarkedPaper>> {
  const papers = papersMatching(viewer, filter).where('exams.status', 'in', ['evaluating', 'published']);
  const { items, total } = await paged(papers, filter);
  return { items: items.map(asMarkedPaper), total };
}

/**
 * One page of rows that belong to the viewer's papers. `rowsIn` is given a few papers at a time, and orders fully within
 * them, so that counting a whole campus's marks holds up no other request.
 */
export async function pagedByPaper<Schema, Table extends keyof Schema, Row>(
  viewer: Viewer,
  filter: PaperFilter,
  { limit, offset }: Paging,
  rowsIn: (paperIds: string[]) => SelectQueryBuilder<Schema, Table, Row>,
): Promise<Page<Row>> {
  const papers = papersMatching(viewer, filter);
  const paperIds = (await papers.clearSelect().select('papers.id').execute()).map(({ id }) => id);
  const page: Page<Row> = { items: [], total: 0 };
  const add = async (chunk: string[]): Promise<void> => {
    const rest = { limit: limit - page.items.length, offset: Math.max(0, offset - page.total) };
    const { items, total } = await paged(rowsIn(chunk), rest);
    page.items.push(...items);
    page.total += total;
  };
  await inChunks(paperIds, add, PAPERS_AT_A_TIME);
  return page;
}
