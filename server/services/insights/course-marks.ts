import type { CourseMarks } from '#models/insights/track';
import { inOrderSat } from '#models/results/academic-record';
import type { SystemContext } from '../engine/context';
import type { Studies } from '../programmes/histories';

export async function marksInCourses(_: SystemContext, studentId: string, { attempts }: Studies): Promise<(courseId: string) => CourseMarks | undefined> {
  return (courseId) => {
    const result = attempts.toSorted(inOrderSat).findLast((attempt) => attempt.courseId === courseId);
    return result && { percent: result.percent, grade: result.grade, outlook: null };
  };
}
