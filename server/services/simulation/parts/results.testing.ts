import { expect } from 'vitest';
import { assignmentsApi } from '#models/coursework/assignments.api';
import { examsApi } from '#models/exams/exams.api';
import { courseResultsApi } from '#models/results/course-results.api';
import { gradebookApi } from '#models/results/gradebook.api';
import { marksApi } from '#models/results/marks.api';
import { plansApi } from '#models/results/plans.api';
import { resultsApi, revisionsApi } from '#models/results/results.api';
import { markedExam } from '../../results/results.testing';
import type { Part } from '../college.testing';

type Marks = (number | 'AB' | null)[];

const POINTS = [
  [90, 10],
  [80, 9],
  [70, 8],
  [60, 7],
  [50, 6],
  [40, 5],
  [0, 0],
];
const reason = 'Looked at again.';

/** The essay is 20 marks for 20%, and the final 80 for 80%, so that a result is their plain sum. */
export const part: Part = async (college) => {
  const { campus } = college;
  const { admin } = campus;
  const [students, lecturer] = [await campus.people('student', 2), await campus.person('faculty')];
  const courses: {
    id: string;
    code: string;
    credits: number;
    examId: string;
    ids: Record<string, string>;
    essay: Marks;
    final: Marks;
    frozen?: Marks;
  }[] = [];

  async function openCourse() {
    const credits = college.between(1, 5);
    const { id, code } = await campus.course({ students, faculty: [lecturer], credits });
    const components = [
      { name: 'Essay', weight: 20, source: 'coursework' },
      { name: 'Final', weight: 80, source: 'final' },
    ] as const;
    await admin.call(plansApi.set, { id, components: [...components] });
    const essay = await lecturer.call(assignmentsApi.create, {
      id,
      title: 'Essay',
      brief: '',
      dueAt: college.now(),
      maxMarks: 20,
    });
    const exam = await markedExam(campus, [], [{ courseId: id, maxMarks: 80 }]);
    courses.push({
      id,
      code,
      credits,
      examId: exam.id,
      ids: { essay: essay.id, final: exam.paperIds[0] },
      essay: [null, null],
      final: [null, null],
    });
  }
  await openCourse();

  return {
    commands: {
      async enterMarks() {
        const course = courses.at(-1);
        for (const [piece, route, most] of [
          ['essay', gradebookApi.saveWork, 20],
          ['final', marksApi.save, 80],
        ] as const) {
          const marks = students.map(({ id }, row) => ({
            studentId: id,
            marks: piece === 'final' && college.chance(0.1) ? ('AB' as const) : college.between(0, most),
            was: course[piece][row],
          }));
          college.queue(lecturer, route, { id: course.ids[piece], marks }, (reply) => {
            expect(reply === undefined, 'a paper takes marks until it is published').toBe(
              piece === 'final' && !!course.frozen,
            );
            for (const [row, { outcome }] of reply?.results.entries() ?? []) {
              expect(outcome).toBe(
                [marks[row].was, marks[row].marks].includes(course[piece][row]) ? 'saved' : 'conflict',
              );
              if (outcome === 'saved') course[piece][row] = marks[row].marks;
            }
          });
        }
      },
      async publishResults() {
        const course = courses.at(-1);
        const published = await college.attempt(admin, examsApi.setStatus, { id: course.examId, status: 'published' });
        expect(!!published).toBe(
          !course.frozen && !course.final.includes(null) && course.essay.some((mark) => mark !== null),
        );
        if (published) course.frozen = [...course.essay];
        if (course.frozen && courses.length < 4) await openCourse();
      },
      async reviseResult() {
        const [course, row] = [college.pick(courses.filter(({ frozen }) => frozen)), college.between(0, 1)];
        if (!course) return;
        const studentId = students[row].id;
        if (college.chance(0.5)) {
          if (await college.attempt(admin, courseResultsApi.reviseCourse, { id: course.id, studentId, reason }))
            course.frozen[row] = course.essay[row];
          return;
        }
        const marks = college.between(0, 80);
        college.queue(
          admin,
          revisionsApi.revise,
          { id: course.ids.final, studentId, marks, was: course.final[row], reason },
          (reply) => {
            if (reply) course.final[row] = marks;
          },
        );
      },
    },
    invariants: {
      async 'a record holds just the published results, and its GPA follows from them'() {
        for (const student of college.sample(students)) {
          const row = students.indexOf(student);
          const expected = courses
            .filter(({ frozen }) => frozen)
            .map(({ code, credits, frozen, final }) => {
              const percent = final[row] === 'AB' ? null : Number(frozen[row]) + Number(final[row]);
              return {
                subjectCode: code,
                credits,
                percent,
                gradePoint: POINTS.find(([from]) => (percent ?? 0) >= from)[1],
              };
            });
          const { results, cumulativeGpa } = await student.call(resultsApi.transcript, {});
          const byCode = (a, b) => a.subjectCode.localeCompare(b.subjectCode);
          expect(results.sort(byCode)).toMatchObject(expected.sort(byCode));
          const [points, credits] = expected.reduce(
            ([p, c], each) => [p + each.gradePoint * each.credits, c + each.credits],
            [0, 0],
          );
          expect(cumulativeGpa).toBe(credits ? Math.floor((200 * points + credits) / (2 * credits)) / 100 : null);
          expect((await student.call(resultsApi.list, {})).total).toBe(expected.length);
        }
      },
      async 'no acknowledged mark is lost'() {
        for (const { id, essay, final } of college.sample(courses)) {
          const { items } = await lecturer.call(gradebookApi.read, { id });
          const marks = items.map(({ entries }) =>
            entries.map((entry) => (typeof entry === 'number' || entry === 'AB' ? entry : null)),
          );
          expect(marks).toEqual(students.map((_, row) => [essay[row], final[row]]));
        }
      },
    },
  };
};
