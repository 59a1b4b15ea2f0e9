import { idsOf } from '#models/ids';
import type { Db } from '../storage/database';
import type { CourseRow } from './courses';

export type TermCourse = CourseRow & { codeKey: string; termName: string; termStart: string; termEnd: string };

/** Every course with its term, for work on many at once. */
export function listTermCourses(db: Db): Promise<TermCourse[]> {
  return db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courses.id', 'code', 'codeKey', 'title', 'termId', 'credits', 'archived'])
    .select(['terms.name as termName', 'terms.start as termStart', 'terms.end as termEnd'])
    .orderBy('terms.start')
    .orderBy('codeKey')
    .execute();
}

/** The files themselves are shared, not copied. */
export async function copyMaterials(db: Db, fromCourseId: string, courseId: string, now: string): Promise<void> {
  const materials = await db
    .selectFrom('materials')
    .select(['title', 'fileId'])
    .where('courseId', '=', fromCourseId)
    .orderBy('id')
    .execute();
  if (materials.length > 0)
    await db
      .insertInto('materials')
      .values(materials.map((material) => ({ ...material, courseId, createdAt: now })))
      .execute();
}

export async function activeFacultyIds(db: Db, courseId: string): Promise<string[]> {
  const faculty = db.selectFrom('courseFaculty').innerJoin('users', 'users.id', 'courseFaculty.userId').select('id');
  return idsOf(
    await faculty.where('courseId', '=', courseId).where('active', '=', true).where('role', '<>', 'student').execute(),
  );
}
