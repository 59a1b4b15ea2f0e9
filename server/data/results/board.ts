import { idsOf } from '#models/base/ids';
import type { Db } from '../../storage/database';
import { matches } from '../query/paging';
import { inOwnCourse, type Viewer } from '../query/scopes';
import { STUDENT } from './marks';

export interface NamedRow {
  studentId: string;
  studentName: string;
  studentNo: string | null;
}

/** Those of the courses that are within the viewer's reach. */
export async function boardCourseIds(viewer: Viewer, ids: string[]): Promise<string[]> {
  return idsOf(
    await viewer.db
      .selectFrom('courses')
      .select('id')
      .where('id', 'in', ids)
      .where(inOwnCourse(viewer, 'courses.id'))
      .execute(),
  );
}

/** By student number, as scripts are bundled. */
export function boardStudents(db: Db, ids: string[], q?: string): Promise<(NamedRow & { email: string })[]> {
  return db
    .selectFrom('users')
    .select([...STUDENT, 'email'])
    .where('id', 'in', ids)
    .where(matches(q, 'search'))
    .orderBy('studentNo', (order) => order.asc().nullsLast())
    .orderBy('search')
    .execute();
}
