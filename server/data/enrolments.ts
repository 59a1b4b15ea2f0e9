import type { Enrolment } from '#models/courses.api';
import type { Page, Paging } from '#models/fields';
import type { Db } from '../storage/database';
import { inChunks } from './bulk';
import { matches, paged } from './paging';
import { stillEnrolled, type Viewer } from './scopes';

export function listEnrolments(
  { db, today }: Viewer,
  courseId: string,
  filter: Paging & { withdrawn: boolean },
): Promise<Page<Enrolment>> {
  const enrolments = db
    .selectFrom('enrolments')
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .select(['studentId', 'name', 'email', 'studentNo', 'active', 'from', 'to'])
    .where('courseId', '=', courseId)
    .where((eb) => (filter.withdrawn ? eb.not(stillEnrolled(today)) : stillEnrolled(today)))
    .where(matches(filter.q, 'search'))
    .orderBy('search')
    .orderBy('studentId');
  return paged(enrolments, filter);
}

export async function enrolledStudentIds({ db, today }: Omit<Viewer, 'user'>, courseId: string): Promise<string[]> {
  const rows = db
    .selectFrom('enrolments')
    .select('studentId')
    .where('courseId', '=', courseId)
    .where(stillEnrolled(today));
  return (await rows.orderBy('studentId').execute()).map(({ studentId }) => studentId);
}

/** Gives those who were not enrolled before. One who had withdrawn comes back with their first starting day. */
export async function enrol(db: Db, courseId: string, studentIds: string[], from: string | null): Promise<string[]> {
  const added: string[] = [];
  await inChunks(studentIds, async (chunk) => {
    const rows = await db
      .insertInto('enrolments')
      .values(chunk.map((studentId) => ({ courseId, studentId, from, to: null })))
      .onConflict((conflict) =>
        conflict.columns(['courseId', 'studentId']).doUpdateSet({ to: null }).where('enrolments.to', 'is not', null),
      )
      .returning('studentId')
      .execute();
    added.push(...rows.map(({ studentId }) => studentId));
  });
  return added;
}

export async function withdraw(db: Db, courseId: string, studentIds: string[], to: string): Promise<string[]> {
  const rows = db
    .updateTable('enrolments')
    .set({ to })
    .where('courseId', '=', courseId)
    .where('studentId', 'in', studentIds);
  return (await rows.returning('studentId').execute()).map(({ studentId }) => studentId);
}
