import { sql, type Expression, type SqlBool } from 'kysely';
import type { Parsed } from '#models/base/contract';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import type { GRADEBOOK_STATES, gradebookApi } from '#models/results/gradebook.api';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import { notWithdrawn } from '../exams/candidates';
import { matches, paged } from '../query/paging';
import { EVERY_ROW, inOwnCourse, type Viewer } from '../query/scopes';
import { candidateMarks } from './marks';

type State = (typeof GRADEBOOK_STATES)[number];

const HAS_RESULTS = sql<SqlBool>`exists (select 1 from "resultSheets" where "courseId" = courses.id and not resit)`;
const HAS_PLAN = sql<SqlBool>`exists (select 1 from "coursePlans" where "courseId" = courses.id)`;
const IS_SIGNED = sql<SqlBool>`exists (select 1 from "signOffs" where "courseId" = courses.id)`;

function hasPaper(test: Expression<SqlBool>): Expression<SqlBool> {
  return sql<SqlBool>`exists (select 1 from papers join exams on exams.id = papers."examId"
    where papers."courseId" = courses.id and not retake and ${test})`;
}

/** For a query on `courses` and their `terms`. */
function inState(state: State, today: string): Expression<SqlBool> {
  // Its term is over, it has something to be graded on, and no exam is left to publish it.
  const awaitsOffice = sql<SqlBool>`(terms."end" < ${today} and not archived and not ${HAS_RESULTS}
    and not ${hasPaper(sql`exams.status <> 'published'`)} and (${HAS_PLAN} or ${hasPaper(EVERY_ROW)})
    and exists (select 1 from enrolments where "courseId" = courses.id))`;
  const isBeingMarked = hasPaper(sql`exams.status = 'evaluating' and exams.kind = 'final'`);
  return {
    'no-plan': sql<SqlBool>`(not ${HAS_PLAN} and not ${HAS_RESULTS})`,
    'to-sign': sql<SqlBool>`(not ${IS_SIGNED} and (${isBeingMarked} or ${awaitsOffice}))`,
    'to-publish': awaitsOffice,
    published: HAS_RESULTS,
  }[state];
}

interface ListedCourse {
  courseId: string;
  courseCode: string;
  courseTitle: string;
  termName: string;
  termEnd: string;
  signedAt: string | null;
}

export function listGradebooks(
  viewer: Viewer,
  { termId, state, ...paging }: Parsed<typeof gradebookApi.list>,
): Promise<Page<ListedCourse>> {
  const courses = viewer.db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .leftJoin('signOffs as signed', 'signed.courseId', 'courses.id')
    .select([
      'courses.id as courseId',
      'code as courseCode',
      'title as courseTitle',
      'terms.name as termName',
      'terms.end as termEnd',
      'signedAt',
    ])
    .where(inOwnCourse(viewer, 'courses.id'))
    .where((eb) => eb.and({ termId }))
    .where(state ? inState(state, viewer.today) : EVERY_ROW)
    .where(matches(paging.q, 'courses.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('codeKey')
    .orderBy('courses.id');
  return paged(courses, paging);
}

/** Those of the courses that exist, and of them those whose results are published. */
export async function publicationOfCourses(
  db: Db,
  ids: string[],
): Promise<{ known: string[]; published: Set<string> }> {
  const courses = db.selectFrom('courses').select('id').where('id', 'in', ids);
  return {
    known: idsOf(await courses.execute()),
    published: new Set(idsOf(await courses.where(HAS_RESULTS).execute())),
  };
}

export async function teaches(db: Db, courseId: string, userId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('courseFaculty')
    .select('userId')
    .where((eb) => eb.and({ courseId, userId }))
    .executeTakeFirst());
}

/** The student's courses that are still to give them a result. */
export const openCourses = prepared((db, { studentId, today }: { studentId: string; today: string }) =>
  db
    .selectFrom('enrolments')
    .innerJoin('courses', 'courses.id', 'enrolments.courseId')
    .select('courses.id')
    .where('studentId', '=', studentId)
    .where(notWithdrawn(today))
    .where(
      sql<SqlBool>`not archived and not ${HAS_RESULTS} and (${HAS_PLAN} or ${hasPaper(sql`exams.status <> 'draft'`)})`,
    ),
);

/** The exams that are being marked, each with its number of papers that still have a blank. */
export async function examsBeingMarked(
  db: Db,
  today: string,
): Promise<{ examId: string; examName: string; papersToMark: number }[]> {
  const exams = await db
    .selectFrom('exams')
    .select(['id', 'name'])
    .where('status', '=', 'evaluating')
    .orderBy('id')
    .execute();
  if (exams.length === 0) return [];
  const blank = candidateMarks(db, today)
    .select('formPapers.paperId')
    .where(sql<SqlBool>`"formPapers"."paperId" = own.id`)
    .where('marks.paperId', 'is', null);
  const counts = await db
    .selectFrom('papers as own')
    .select(({ fn }) => ['own.examId', fn.countAll<number>().as('count')])
    .where('own.examId', 'in', idsOf(exams))
    .where(({ exists }) => exists(blank))
    .groupBy('own.examId')
    .execute();
  return exams.map(({ id, name }) => ({
    examId: id,
    examName: name,
    papersToMark: counts.find(({ examId }) => examId === id)?.count ?? 0,
  }));
}
