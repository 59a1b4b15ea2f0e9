import { sql, type Expression, type Nullable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { gradedMark, gradeSpan, type Band } from '#models/results/grades';
import type { Result } from '#models/results/result';
import type { resultsApi } from '#models/results/results.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { pagedByPaper, PAPER_HEADING, papersInFull } from './marked-papers';
import { MARK } from './marks';
import { matches } from '../query/paging';
import { EVERY_ROW, type Viewer } from '../query/scopes';

type Optional = 'publishedPapers' | 'reEvaluations';
type Results = SelectQueryBuilder<
  Omit<Tables, Optional> & { [Name in Optional]: Nullable<Tables[Name]> },
  'papers' | 'courses' | 'exams' | 'terms' | 'marks' | Optional,
  Result
>;

/** The only scope through which a mark reaches a student. */
const PUBLISHED = sql<SqlBool>`exams.status = 'published'`;

/** Marks whether published or not, still as they are stored: see `asResult`. */
function selectResults(db: Db): Results {
  return papersInFull(db)
    .innerJoin('marks', 'marks.paperId', 'papers.id')
    .leftJoin('publishedPapers', 'publishedPapers.paperId', 'papers.id')
    .leftJoin('reEvaluations', (join) =>
      join.onRef('reEvaluations.studentId', '=', 'marks.studentId').onRef('reEvaluations.paperId', '=', 'papers.id'),
    )
    .select([
      ...PAPER_HEADING,
      ...MARK,
      'marks.studentId',
      'papers.courseId',
      'papers.date',
      'papers.retake',
      'papers.weight',
    ])
    .select(['exams.publishedAt', 'classAverage', 'revisedFrom', 'revisionReason'])
    .select(['reEvaluations.status as reEvaluation', 'reEvaluations.answer as reEvaluationAnswer'])
    .select(({ fn }) => fn.coalesce('publishedPapers.credits', 'courses.credits').as('credits')) as unknown as Results;
}

/** Changes the row in place, which on result day is measurably cheaper than copying it. */
function asResult(row: Result): Result {
  row.maxMarks /= 100;
  row.marks &&= row.marks / 100;
  row.weight &&= row.weight / 100;
  row.classAverage &&= row.classAverage / 100;
  return Object.assign(row, gradedMark(row, row.maxMarks));
}

function ofStudent(db: Db, studentId: string): Results {
  return selectResults(db).where('marks.studentId', '=', studentId).orderBy('codeKey').orderBy('papers.id');
}

const everyExam = prepared((db, { studentId }: { studentId: string }) => ofStudent(db, studentId).where(PUBLISHED));

const oneExam = prepared((db, { studentId, examId }: { studentId: string; examId: string }) =>
  // The addition keeps the planner from starting at the exam's papers, which may be thousands.
  ofStudent(db, studentId)
    .where(PUBLISHED)
    .where(sql`papers."examId" + 0`, '=', sql`cast(${examId} as bigint)`),
);

/** One statement. */
export async function publishedResults(db: Db, studentId: string, examId?: string): Promise<Result[]> {
  return (await (examId ? oneExam(db, { studentId, examId }) : everyExam(db, { studentId }))).map(asResult);
}

/** For staff only: it does not wait for publication. */
export async function provisionalResults(db: Db, studentId: string, examId: string): Promise<Result[]> {
  return (await ofStudent(db, studentId).where('papers.examId', '=', examId).execute()).map(asResult);
}

export async function findPublishedResult(db: Db, paperId: string, studentId: string): Promise<Result | undefined> {
  const row = await ofStudent(db, studentId).where(PUBLISHED).where('marks.paperId', '=', paperId).executeTakeFirst();
  return row && asResult(row);
}

/** Published results in courses of these codes, whatever their term. */
export async function resultsInCourses(db: Db, codeKeys: string[], onlyStudentId?: string): Promise<Result[]> {
  const rows = onlyStudentId ? ofStudent(db, onlyStudentId) : selectResults(db);
  return (await rows.where(PUBLISHED).where('codeKey', 'in', codeKeys).execute()).map(asResult);
}

export function courseKeys(db: Db, courseIds: string[]): Promise<{ id: string; codeKey: string }[]> {
  return db.selectFrom('courses').select(['id', 'codeKey']).where('id', 'in', courseIds).execute();
}

function inBand(band: Band | undefined): Expression<SqlBool> {
  if (!band) return EVERY_ROW;
  if (band === 'AB' || band === 'WH') return sql<SqlBool>`marks.code = ${band}`;
  const { from, below } = gradeSpan(band);
  const reaches = (percent: number): Expression<SqlBool> =>
    sql<SqlBool>`marks.hundredths * 100 >= papers."maxMarks" * ${sql.lit(percent)}`;
  return below === undefined ? reaches(from) : sql<SqlBool>`(${reaches(from)} and not ${reaches(below)})`;
}

/** For staff: the marks in their courses, paper by paper. */
export async function listResults(viewer: Viewer, filter: Parsed<typeof resultsApi.list>): Promise<Page<Result>> {
  const { termId, examId, cohortId, paperId, studentId, published } = filter;
  const rows = selectResults(viewer.db)
    .innerJoin('users', 'users.id', 'marks.studentId')
    .select(['users.name as studentName', 'users.studentNo'])
    .where((eb) => eb.and({ 'users.cohortId': cohortId, 'marks.studentId': studentId }))
    .where(inBand(filter.band))
    .where(matches(filter.q, 'users.search', 'courses.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('exams.id', 'desc')
    .orderBy('codeKey')
    .orderBy('papers.id')
    .orderBy('users.search');
  const status = published ? ('published' as const) : undefined;
  const papers = { termId, examId, paperId, studentId, status, q: filter.papers };
  const { items, total } = await pagedByPaper(viewer, papers, filter, (ids) => rows.where('marks.paperId', 'in', ids));
  return { items: items.map(asResult), total };
}
