import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { currentFrom, figuresOf, thresholdOf } from '#models/attendance/attendance';
import type { attendanceApi } from '#models/attendance/attendance.api';
import type { Reply } from '#models/base/contract';
import type { Paging } from '#models/base/fields';
import type { Institution } from '#models/people/institution';
import { COUNTS } from './attendance-tallies';
import { isBelow } from './below-threshold';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';

/** Without a term or a course, the current terms, less any that is yet to begin while another is running. */
export interface AttendanceScope {
  termId?: string;
  courseId?: string;
}

type Reader = Viewer & { institution: Institution };
type Tallies = SelectQueryBuilder<Tables, 'attendanceTallies' | 'enrolments' | 'users', object>;

const selectTermEnds = prepared((db) => db.selectFrom('terms').select('end'));

export async function currentTermsFrom({ db, today }: Omit<Viewer, 'user'>): Promise<string> {
  const termEnds = (await selectTermEnds(db, {})).map(({ end }) => end);
  return currentFrom(today, termEnds);
}

async function inScope(viewer: Viewer, column: string, scope: AttendanceScope): Promise<Expression<SqlBool>> {
  const from = scope.termId || scope.courseId ? undefined : await currentTermsFrom(viewer);
  const running = viewer.db
    .selectFrom('terms')
    .select('id')
    .where('start', '<=', viewer.today)
    .where('end', '>=', viewer.today);
  const courses = viewer.db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select('courses.id')
    .where(inOwnCourse(viewer, 'courses.id'))
    .where((eb) =>
      from === undefined
        ? eb.and({ termId: scope.termId, 'courses.id': scope.courseId })
        : eb('terms.end', '>=', from)
            .and('archived', '=', false)
            .and(eb('terms.start', '<=', viewer.today).or(eb.not(eb.exists(running)))),
    );
  return sql<SqlBool>`${sql.ref(column)} in ${courses}`;
}

/** Flagged students who are still on their course. Cross joins make SQLite start from the few flagged rows. */
function shortfalls({ db, today, institution }: Reader): Tallies {
  return db
    .selectFrom('attendanceTallies')
    .crossJoin('enrolments')
    .crossJoin('users')
    .where(isBelow(thresholdOf(institution)))
    .whereRef('enrolments.courseId', '=', 'attendanceTallies.courseId')
    .whereRef('enrolments.studentId', '=', 'attendanceTallies.studentId')
    .whereRef('users.id', '=', 'attendanceTallies.studentId')
    .where(stillEnrolled(today))
    .where('active', '=', true);
}

/** Each course's pooled percentage. Marks of students who have since left count in it, but they are not `below`. */
export async function attendanceByCourse(
  viewer: Reader,
  filter: AttendanceScope & Paging,
): Promise<Reply<typeof attendanceApi.courses>> {
  const { db, today } = viewer;
  const count = sql<number>`count(*)`.as('count');
  const below = shortfalls(viewer)
    .select(count)
    .where(sql<SqlBool>`"attendanceTallies"."courseId" = courses.id`);
  const students = db
    .selectFrom('enrolments')
    .select(count)
    .where(sql<SqlBool>`"courseId" = courses.id`);
  const courses = db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courses.id as courseId', 'code', 'title', 'terms.name as termName'])
    .select(
      COUNTS.map((status) =>
        sql<number>`(select coalesce(sum(${sql.ref(status)}), 0) from "attendanceTallies"
          where "courseId" = courses.id)`.as(status),
      ),
    )
    .select([students.where(stillEnrolled(today)).$asScalar().as('students'), below.$asScalar().as('below')])
    .where(await inScope(viewer, 'courses.id', filter))
    .where(matches(filter.q, 'courses.search'))
    .orderBy('codeKey')
    .orderBy('courses.id');
  const { items, total } = await paged(courses, filter);
  return {
    items: items.map((course) => ({ ...course, ...figuresOf(course, thresholdOf(viewer.institution)) })),
    total,
  };
}

/** `students` counts each once; `total` counts them in each course. */
export async function countBelowThreshold(
  viewer: Reader,
  filter: AttendanceScope & { q?: string } = {},
): Promise<{ students: number; total: number }> {
  return shortfalls(viewer)
    .select([sql<number>`count(distinct users.id)`.as('students'), sql<number>`count(*)`.as('total')])

    .where(await inScope(viewer, 'attendanceTallies.courseId', filter))
    .where(matches(filter.q, 'users.search'))
    .executeTakeFirstOrThrow();
}

export async function listBelowThreshold(
  viewer: Reader,
  filter: AttendanceScope & Paging,
): Promise<Reply<typeof attendanceApi.below>> {
  const rows = await shortfalls(viewer)
    .crossJoin('courses')
    .whereRef('courses.id', '=', 'attendanceTallies.courseId')
    .select(['users.id as studentId', 'name', 'studentNo', 'courses.id as courseId', 'code', 'title'])
    .select(COUNTS)

    .where(await inScope(viewer, 'attendanceTallies.courseId', filter))
    .where(matches(filter.q, 'users.search'))
    .orderBy(sql`10000 * (present + late) / (present + late + absent)`)
    .orderBy('users.search')
    .orderBy('courses.id')
    .limit(filter.limit)
    .offset(filter.offset)
    .execute();
  return {
    items: rows.map((row) => ({ ...row, ...figuresOf(row, thresholdOf(viewer.institution)) })),
    ...(await countBelowThreshold(viewer, filter)),
  };
}
