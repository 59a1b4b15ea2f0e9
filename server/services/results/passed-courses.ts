import { attemptsOf, countingAttempts } from '#models/results/academic-record';
import { codeKey } from '#models/courses/course';
import { isPass } from '#models/results/grades';
import { groupBy } from '#models/base/group-by';
import { inChunks } from '../../data/query/bulk';
import { courseKeys, resultsInCourses } from '../../data/results/results';
import type { Db } from '../../storage/database';

const CODES_AT_A_TIME = 10;

/** Who has passed each of these courses, by the attempt that counts in their record. */
export async function passedCourses(
  db: Db,
  courseIds: string[],
  onlyStudentId?: string,
): Promise<{ courseId: string; studentId: string }[]> {
  const courses = groupBy(await courseKeys(db, courseIds), (course) => course.codeKey);
  const passes: { courseId: string; studentId: string }[] = [];
  const collect = async (codes: string[]): Promise<void> => {
    const results = await resultsInCourses(db, codes, onlyStudentId);
    for (const [studentId, own] of groupBy(results, (result) => result.studentId)) {
      for (const { courseCode } of countingAttempts(attemptsOf(own)).filter(isPass))
        passes.push(...(courses.get(codeKey(courseCode)) ?? []).map(({ id }) => ({ courseId: id, studentId })));
    }
  };
  await inChunks([...courses.keys()], collect, onlyStudentId ? courses.size : CODES_AT_A_TIME);
  return passes;
}
