import type { CourseMarks } from '#models/insights/track';
import { inOrderSat } from '#models/results/academic-record';
import type { CourseStanding } from '#models/results/gradebook.api';
import { workingOf } from '#models/results/rule/course-result';
import { forecastOf } from '#models/results/rule/forecast';
import type { SystemContext } from '../engine/context';
import type { Studies } from '../programmes/histories';
import { standingsOf } from '../results/gradebook/standing';

function outlookOf({ isForeseeable, scheme, entries }: CourseStanding): CourseMarks['outlook'] {
  const forecast = isForeseeable && forecastOf(scheme, entries);
  if (!forecast) return null;
  const [only, another] = forecast.remaining;
  return {
    piece: only && !another ? { name: only.title, maxMarks: only.maxMarks } : null,
    secured: forecast.secured,
    needs: forecast.needs.map(({ marks: [least = 0], ...need }) => ({ ...need, least })),
  };
}

/** For each course, its result; or until then, the marks that the student has been shown and what the rest would take. */
export async function marksInCourses(
  context: SystemContext,
  studentId: string,
  { attempts }: Studies,
): Promise<(courseId: string) => CourseMarks> {
  const standings = await standingsOf(context, studentId);
  return (courseId) => {
    const result = attempts.toSorted(inOrderSat).findLast((attempt) => attempt.courseId === courseId);
    const standing = standings.find((each) => each.courseId === courseId);
    if (result || !standing) return { percent: result?.percent ?? null, grade: result?.grade ?? null, outlook: null };
    return { percent: workingOf(standing.scheme, standing.entries).percent, grade: null, outlook: outlookOf(standing) };
  };
}
