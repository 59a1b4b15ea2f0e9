import { groupBy } from '#models/base/group-by';
import { standingOf } from '#models/results/academic-record';
import { inChunks } from '../../data/query/bulk';
import { attemptsAtSubjects } from '../../data/results/attempts';
import { subjectsOfCourses } from '../../data/results/results';
import type { Db } from '../../storage/database';

const SUBJECTS_AT_A_TIME = 10;

/** Who has the credits of each of these courses' subjects, by the attempt that counts in their record. */
export async function passedCourses(
  db: Db,
  courseIds: string[],
  onlyStudentId?: string,
): Promise<{ courseId: string; studentId: string }[]> {
  const courses = groupBy(await subjectsOfCourses(db, courseIds), ({ subjectId }) => subjectId);
  const passes: { courseId: string; studentId: string }[] = [];
  const collect = async (subjectIds: string[]): Promise<void> => {
    const attempts = await attemptsAtSubjects(db, subjectIds, onlyStudentId);
    for (const [studentId, own] of groupBy(attempts, (attempt) => attempt.studentId))
      for (const { subjectId } of standingOf(own).passed)
        passes.push(...(courses.get(subjectId) ?? []).map(({ id }) => ({ courseId: id, studentId })));
  };
  await inChunks([...courses.keys()], collect, onlyStudentId ? courses.size : SUBJECTS_AT_A_TIME);
  return passes;
}
