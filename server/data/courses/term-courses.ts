import { STAFF } from '#models/access/roles';
import type { Db } from '../../storage/database';
import { inChunks } from '../query/bulk';
import type { Copies } from './copy';
import { withCourseKeys, type CourseRow } from './courses';

export type TermCourse = CourseRow & { codeKey: string; termName: string; termStart: string; termEnd: string };

/** Courses with their terms, the earliest first, for work on many at once. */
export function listTermCourses(
  db: Db,
  { ids, termId }: { ids?: string[]; termId?: string } = {},
): Promise<TermCourse[]> {
  return db
    .selectFrom('courses')
    .innerJoin('terms', 'terms.id', 'courses.termId')
    .select(['courses.id', 'code', 'codeKey', 'title', 'termId', 'subjectId', 'credits', 'seats', 'archived'])
    .select(['terms.name as termName', 'terms.start as termStart', 'terms.end as termEnd'])
    .where((eb) => (ids ? eb('courses.id', 'in', ids) : eb.and({ termId })))
    .orderBy('terms.start')
    .orderBy('codeKey')
    .execute();
}

/** No two of the originals may share a code. */
export async function copyCourses(db: Db, originals: TermCourse[], termId: string): Promise<Copies> {
  const copies: Copies = new Map();
  await inChunks(originals, async (chunk) => {
    const rows = chunk.map(({ code, title, subjectId, credits, seats }) =>
      withCourseKeys({ code, title, subjectId, credits, seats, termId, archived: false }),
    );
    const made = await db.insertInto('courses').values(rows).returning(['id', 'codeKey']).execute();
    const originalIds = new Map(chunk.map(({ codeKey, id }) => [codeKey, id]));
    for (const { id, codeKey } of made) copies.set(originalIds.get(codeKey) ?? id, id);
  });
  return copies;
}

/** Leaves out those who are no longer active staff. */
export async function copyFaculty(db: Db, copies: Copies): Promise<void> {
  const posts = await db
    .selectFrom('courseFaculty')
    .innerJoin('users', 'users.id', 'courseFaculty.userId')
    .select(['courseId', 'userId'])
    .where('courseId', 'in', [...copies.keys()])
    .where('active', '=', true)
    .where('role', 'in', STAFF)
    .execute();
  const copied = posts.map(({ courseId, userId }) => ({ courseId: copies.get(courseId) ?? courseId, userId }));
  await inChunks(copied, (chunk) => db.insertInto('courseFaculty').values(chunk).execute());
}

export async function codesTaughtBy(db: Db, userId: string): Promise<string[]> {
  const posts = db.selectFrom('courseFaculty').innerJoin('courses', 'courses.id', 'courseId').select('code');
  return (await posts.where('userId', '=', userId).orderBy('codeKey').execute()).map(({ code }) => code);
}
