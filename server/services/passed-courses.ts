import type { Db } from '../storage/database';

/** Who has a published pass in each of these courses. No marks are stored yet, so nobody has. */
export function passedCourses(
  _db: Db,
  _courseIds: string[],
  _onlyStudentId?: string,
): Promise<{ courseId: string; studentId: string }[]> {
  return Promise.resolve([]);
}
