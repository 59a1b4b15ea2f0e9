import { can } from '#models/access/who';
import { groupBy } from '#models/base/group-by';
import { found } from '#models/base/refusal';
import type { Gradebook } from '#models/results/gradebook.api';
import { findOwnCourse } from '../../../data/courses/courses';
import { wholeList } from '../../../data/query/paging';
import { boardStudents } from '../../../data/results/board';
import { readCourseMarks, type CourseMarks } from '../../../data/results/course-marks';
import { teaches } from '../../../data/results/gradebooks';
import { signOffsOf } from '../../../data/results/sign-offs';
import type { Context } from '../../engine/context';
import { heldPapers, layoutOf } from '../course/layout';
import { signOffState } from '../course/sign-off';

/** With all its coursework, whether that counts or not. */
export async function ownCourseMarks(context: Context, id: string): Promise<CourseMarks> {
  found(await findOwnCourse(context, id), 'course');
  return found((await readCourseMarks(context, [id], {}, () => true))[0], 'course');
}

export type GradebookInFull = Omit<Gradebook, 'items'> & { items: (Gradebook['items'][number] & { email: string })[] };

export async function readGradebook(context: Context, id: string): Promise<GradebookInFull> {
  const { db, user } = context;
  const course = await ownCourseMarks(context, id);
  const isTeacher = await teaches(db, id, user.id);
  const papers = heldPapers(course.papers.filter(({ retake }) => !retake));
  const { scheme, entriesOf } = layoutOf(
    course,
    papers.map((paper) => ({ ...paper, addedMarks: 0 })),
    context,
  );
  const students = new Map(course.students.map((student) => [student.studentId, student]));
  const results = groupBy(course.stored, ({ studentId }) => studentId);

  const items = (await boardStudents(db, [...students.keys()])).flatMap((named) => {
    const [student, own] = [found(students.get(named.studentId), 'student'), results.get(named.studentId)];
    const entries = entriesOf(student);
    if (
      student.hasLeft &&
      !own &&
      !entries.some((entry) => typeof entry === 'number' || entry === 'open' || entry === 'AB')
    )
      return [];
    return {
      ...named,
      hasLeft: student.hasLeft,
      entries,
      result: own?.findLast(({ outcome }) => outcome === 'graded') ?? own?.[0] ?? null,
    };
  });
  const [gradesWork, marksPapers] = [isTeacher || can(user, ['records']), isTeacher || can(user, ['exams'])];
  const signOff = (await signOffsOf(db, [id])).get(id);
  const isPublished = course.stored.some(({ sheet }) => !sheet.resit);
  return {
    ...wholeList(items),
    ...{ courseId: id, courseCode: course.code, courseTitle: course.title, scheme, isPublished },
    columns: [
      ...course.work.map(({ isQuiz, gradesHeld }) => ({
        isOpen: gradesWork && !isQuiz,
        isHeld: gradesHeld,
        addedMarks: 0,
      })),
      ...papers.map(({ status, addedMarks }) => ({
        isOpen: marksPapers && status === 'evaluating',
        isHeld: false,
        addedMarks: status === 'published' ? 0 : addedMarks,
      })),
    ],
    hasPlan: !!course.plan,
    awaitsOffice: !isPublished && papers.every(({ status }) => status === 'published'),
    maySign: isTeacher,
    signOff: {
      state: signOffState(course, signOff),
      signerName: signOff?.signerName ?? null,
      signedAt: signOff?.signedAt ?? null,
    },
  };
}
