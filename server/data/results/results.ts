import { sql, type Expression, type Nullable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { gradedMark } from '#models/results/grades';
import { hundredths, MARK_CODES } from '#models/results/mark';
import type { Result } from '#models/results/result';
import type { resultsApi } from '#models/results/results.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { cohortInCourse } from '../people/placements';
import { matches } from '../query/paging';
import { EVERY_ROW, type Viewer } from '../query/scopes';
import { pagedByPaper, PAPER_HEADING, papersInFull, SCALE_OF_PAPER } from './marked-papers';
import { MARK } from './marks';
import { scaleFrom, scaleTexts } from './scales';

type Optional = 'publishedPapers' | 'reEvaluations';
type StoredMark = Result & { scale: string };
type Results = SelectQueryBuilder<
  Omit<Tables, Optional> & { [Name in Optional]: Nullable<Tables[Name]> },
  'papers' | 'courses' | 'exams' | 'terms' | 'marks' | Optional,
  StoredMark
>;

const MARK_DETAILS = [
  ...MARK,
  'marks.studentId',
  'marks.rawHundredths as rawMarks',
  'revisedFrom',
  'revisionReason',
  'papers.courseId',
  'papers.date',
  'papers.retake',
  'papers.weight',
  'exams.publishedAt',
  'classAverage',
  'reEvaluations.status as reEvaluation',
  'reEvaluations.answer as reEvaluationAnswer',
] as const;

const OWN_REQUEST = sql<SqlBool>`"reEvaluations"."studentId" = marks."studentId" and "reEvaluations"."paperId" = papers.id`;

/** Marks whether published or not, still as they are stored: see `asResult`. */
function selectResults(db: Db): Results {
  return papersInFull(db)
    .innerJoin('marks', 'marks.paperId', 'papers.id')
    .leftJoin('reEvaluations', (join) => join.on(OWN_REQUEST))
    .select([...PAPER_HEADING, ...MARK_DETAILS, SCALE_OF_PAPER.as('scale')])
    .select(({ fn }) => fn.coalesce('publishedPapers.credits', 'courses.credits').as('credits')) as unknown as Results;
}

/** Changes the row in place, which on result day is measurably cheaper than copying it. */
function asResult(row: StoredMark): Result {
  row.maxMarks /= 100;
  row.marks &&= row.marks / 100;
  row.rawMarks &&= row.rawMarks / 100;
  row.weight &&= row.weight / 100;
  row.classAverage &&= row.classAverage / 100;
  return Object.assign(row, gradedMark(row, row.maxMarks, scaleFrom(row.scale)));
}

/** The only way by which a paper's mark reaches a student: a row of `publishedPapers` is made by publication alone. */
const published = prepared((db, { studentId }: { studentId: string }) =>
  db
    .selectFrom('marks')
    .innerJoin('publishedPapers', 'publishedPapers.paperId', 'marks.paperId')
    .innerJoin('papers', 'papers.id', 'marks.paperId')
    .innerJoin('exams', 'exams.id', 'papers.examId')
    .innerJoin('terms', 'terms.id', 'exams.termId')
    .leftJoin('reEvaluations', (join) => join.on(OWN_REQUEST))
    .select([
      'papers.id as paperId',
      'papers.examId',
      'exams.name as examName',
      'terms.name as termName',
      'papers.name',
    ])
    .select(['papers.maxMarks', 'courseCode', 'courseTitle', 'credits', 'scale', ...MARK_DETAILS])
    .where('marks.studentId', '=', studentId)
    .orderBy('courseKey')
    .orderBy('papers.id')
    .$castTo<StoredMark>(),
);

/** One statement. */
export async function publishedResults(db: Db, studentId: string, examId?: string): Promise<Result[]> {
  const rows = await published(db, { studentId });
  return (examId ? rows.filter((row) => row.examId === examId) : rows).map(asResult);
}

/** For staff only: it does not wait for publication. */
export async function provisionalResults(db: Db, studentId: string, examId: string): Promise<Result[]> {
  const rows = selectResults(db).where('marks.studentId', '=', studentId).where('papers.examId', '=', examId);
  return (await rows.orderBy('codeKey').orderBy('papers.id').execute()).map(asResult);
}

export async function findPublishedResult(db: Db, paperId: string, studentId: string): Promise<Result | undefined> {
  return (await publishedResults(db, studentId)).find((result) => result.paperId === paperId);
}

export function subjectsOfCourses(db: Db, courseIds: string[]): Promise<{ id: string; subjectId: string }[]> {
  return db.selectFrom('courses').select(['id', 'subjectId']).where('id', 'in', courseIds).execute();
}

async function inBand(db: Db, band: string | undefined): Promise<Expression<SqlBool>> {
  if (!band) return EVERY_ROW;
  if (MARK_CODES.some((code) => code === band)) return sql<SqlBool>`marks.code = ${band}`;
  const reaches = (percent: number): Expression<SqlBool> =>
    sql<SqlBool>`marks.hundredths * 10000 >= papers."maxMarks" * ${sql.lit(hundredths(percent))}`;
  const tests = (await scaleTexts(db)).flatMap((text) =>
    scaleFrom(text).flatMap(({ grade, from }, index, all) => {
      const better = all[index - 1];
      const below = better ? sql`not ${reaches(better.from)}` : EVERY_ROW;
      return grade === band ? sql`(${reaches(from)} and ${below} and ${SCALE_OF_PAPER} = ${text})` : [];
    }),
  );
  return sql<SqlBool>`(${sql.join([sql`false`, ...tests], sql` or `)})`;
}

/** For staff: the marks in their courses, paper by paper. */
export async function listResults(viewer: Viewer, filter: Parsed<typeof resultsApi.list>): Promise<Page<Result>> {
  const { termId, examId, cohortId, paperId, studentId } = filter;
  const rows = selectResults(viewer.db)
    .innerJoin('users', 'users.id', 'marks.studentId')
    .select(['users.name as studentName', 'users.studentNo'])
    .where((eb) => eb.and({ 'marks.studentId': studentId }))
    .where((eb) => (cohortId ? eb(cohortInCourse('papers.courseId', 'marks.studentId'), '=', cohortId) : EVERY_ROW))
    .where(await inBand(viewer.db, filter.band))
    .where(matches(filter.q, 'users.search', 'courses.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('exams.id', 'desc')
    .orderBy('codeKey')
    .orderBy('papers.id')
    .orderBy('users.search');
  const status = filter.published ? ('published' as const) : undefined;
  const papers = { termId, examId, paperId, studentId, status, q: filter.papers };
  const { items, total } = await pagedByPaper(viewer, papers, filter, (ids) => rows.where('marks.paperId', 'in', ids));
  return { items: items.map(asResult), total };
}
