import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Parsed } from '#models/base/contract';
import { codeKey, type Course } from '#models/courses/course';
import type { coursesApi } from '#models/courses/courses.api';
import type { Page } from '#models/base/fields';
import { idsOf } from '#models/base/ids';
import { fold } from '#models/base/search';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';
import { matches, paged } from '../query/paging';
import { preparedForViewer } from '../query/prepared-for-viewer';
import { inOwnCourse, stillEnrolled, type Viewer } from '../query/scopes';

export type CourseRow = Omit<Selectable<Tables['courses']>, 'codeKey' | 'search'>;

const COURSE_COLUMNS = ['courses.id', 'code', 'title', 'termId', 'subjectId', 'credits', 'seats', 'archived'] as const;

const selectOwnRow = preparedForViewer((viewer, { id }: { id: string }) =>
  viewer.db.selectFrom('courses').select(COURSE_COLUMNS).where('id', '=', id).where(inOwnCourse(viewer, 'courses.id')),
);

/** The row check behind every route on a course: undefined unless the viewer takes, teaches or administers it. */
export async function findOwnCourse(viewer: Viewer, id: string): Promise<CourseRow | undefined> {
  return (await selectOwnRow(viewer, { id }))[0];
}

type WithoutFaculty = Omit<Course, 'faculty' | 'facultyIds'>;

function ownCourses(viewer: Viewer): SelectQueryBuilder<Tables, 'courses' | 'terms', WithoutFaculty> {
  return viewer.db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select([...COURSE_COLUMNS, 'terms.name as termName', 'terms.start as termStart', 'terms.end as termEnd'])
    .select(({ selectFrom }) =>
      selectFrom('subjects')
        .select('subjects.code')
        .whereRef('subjects.id', '=', 'subjectId')
        .$asScalar()
        .as('subjectCode'),
    )
    .select((eb) =>
      eb
        .selectFrom('enrolments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('courseId', '=', 'courses.id')
        .where(stillEnrolled(viewer.today))
        .$asScalar()
        .as('studentCount'),
    )
    .where(inOwnCourse(viewer, 'courses.id'));
}

const selectTeachers = prepared((db, { courseIds }: { courseIds: string[] }) =>
  db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'courseFaculty.userId')
    .select(['courseId', 'id', 'name'])
    .where('courseId', 'in', courseIds)
    .orderBy('search'),
);

async function withFaculty(db: Db, courses: WithoutFaculty[]): Promise<Course[]> {
  const teachers = await selectTeachers(db, { courseIds: idsOf(courses) });
  return courses.map((course) => {
    const faculty = teachers.filter(({ courseId }) => courseId === course.id);
    return { ...course, faculty, facultyIds: idsOf(faculty) };
  });
}

export async function listCourses(
  viewer: Viewer,
  filter: Partial<Parsed<typeof coursesApi.list>> & { limit: number; offset: number },
): Promise<Page<Course>> {
  const courses = ownCourses(viewer)
    .where((eb) => eb.and({ termId: filter.termId, archived: filter.archived }))
    .where(matches(filter.q, 'courses.search'))
    .orderBy('terms.start', 'desc')
    .orderBy('codeKey')
    .orderBy('courses.id');
  const { items, total } = await paged(courses, filter);
  return { items: await withFaculty(viewer.db, items), total };
}

const selectCourse = preparedForViewer((viewer, { id }: { id: string }) =>
  ownCourses(viewer).where('courses.id', '=', id),
);

export async function findCourse(viewer: Viewer, id: string): Promise<Course | undefined> {
  return (await withFaculty(viewer.db, await selectCourse(viewer, { id })))[0];
}

export function findCourseCoded(db: Db, termId: string, code: string): Promise<CourseRow | undefined> {
  return db
    .selectFrom('courses')
    .select(COURSE_COLUMNS)
    .where('termId', '=', termId)
    .where('codeKey', '=', codeKey(code))
    .executeTakeFirst();
}

export function withCourseKeys<Row extends Pick<CourseRow, 'code' | 'title'>>(
  course: Row,
): Row & { codeKey: string; search: string } {
  return { ...course, codeKey: codeKey(course.code), search: fold(course.code, course.title) };
}

export async function insertCourse(db: Db, course: Omit<CourseRow, 'id'>): Promise<string> {
  return (await db.insertInto('courses').values(withCourseKeys(course)).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateCourse(db: Db, { id, ...course }: CourseRow): Promise<void> {
  await db.updateTable('courses').set(withCourseKeys(course)).where('id', '=', id).execute();
}

export async function deleteCourse(db: Db, id: string): Promise<void> {
  await db.deleteFrom('courses').where('id', '=', id).execute();
}

export async function setCourseFaculty(db: Db, courseId: string, userIds: string[]): Promise<void> {
  await db.deleteFrom('courseFaculty').where('courseId', '=', courseId).execute();
  if (userIds.length > 0)
    await db
      .insertInto('courseFaculty')
      .values(userIds.map((userId) => ({ courseId, userId })))
      .execute();
}

export async function setCourseCredits(db: Db, id: string, credits: number): Promise<void> {
  await db.updateTable('courses').set({ credits }).where('id', '=', id).execute();
}
