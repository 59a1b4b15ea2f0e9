import { idsOf } from '#models/base/ids';
import type { CourseStanding } from '#models/results/gradebook.api';
import { needsPlacing } from '#models/results/rule/plan';
import type { Entry, Piece } from '#models/results/rule/scheme';
import { readCourseMarks, type CourseMarks } from '../../../data/results/course-marks';
import { openCourses } from '../../../data/results/gradebooks';
import type { SystemContext } from '../../engine/context';
import { layoutOf } from '../course/layout';

/** The course as if nothing unreleased had been entered, so that no figure drawn from it can betray a mark. */
function asReleased(course: CourseMarks): CourseMarks {
  return {
    ...course,
    work: course.work.map((work) => {
      if (!work.gradesHeld) return work;
      const records = new Map(
        Array.from(work.records, ([id, record]) => [id, { ...record, marks: null, isHandedIn: true }]),
      );
      return { ...work, records };
    }),
    papers: course.papers
      .filter(({ retake }) => !retake)
      .map((paper) =>
        paper.status === 'published'
          ? paper
          : { ...paper, status: 'scheduled', marks: new Map(), addedMarks: 0, liftWithin: 0 },
      ),
  };
}

/** Each of the student's courses that has no result yet. `forecastOf` says what they need in the rest. */
export async function standingsOf(context: SystemContext, studentId: string): Promise<CourseStanding[]> {
  const ids = idsOf(await openCourses(context.db, { studentId, today: context.today }));
  const courses = ids.length > 0 ? await readCourseMarks(context, ids, { studentId, withoutBlanks: true }) : [];
  return courses.map(asReleased).flatMap((course) => {
    const [student] = course.students;
    if (!student) return [];
    const { scheme, entriesOf } = layoutOf(course, course.papers, context);
    const entries = entriesOf(student);
    const own = scheme.pieces
      .map((piece, index): [Piece, Entry] => [piece, entries[index] ?? null])
      .filter(([piece, entry]) => piece.component !== null && entry !== null);
    // A component that has nothing in it yet is still to come, whole.
    for (const [component, { name, source }] of course.plan ? scheme.components.entries() : [])
      if (!scheme.pieces.some((piece) => piece.component === component))
        own.push([{ key: `c${component}`, title: name, source, component, maxMarks: 100, weight: 100 }, 'open']);
    return {
      ...{ courseId: course.id, courseCode: course.code, courseTitle: course.title, subjectId: course.subjectId },
      isForeseeable: course.plan
        ? !scheme.pieces.some((piece) => needsPlacing(scheme, piece))
        : course.papers.some(({ kind }) => kind === 'final'),
      scheme: { ...scheme, pieces: own.map(([piece]) => piece) },
      entries: own.map(([, entry]) => entry),
    };
  });
}
