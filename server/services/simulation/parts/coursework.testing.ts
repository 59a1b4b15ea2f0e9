import { expect } from 'vitest';
import { courseGroupsApi } from '#models/courses/groups.api';
import { assignmentsApi, submissionsApi } from '#models/coursework/assignments.api';
import type { Part } from '../college.testing';

interface Work {
  texts: string[];
  marks: number | null;
}

export const part: Part = async (college) => {
  const { campus } = college;
  const [lecturer, students] = [await campus.person('faculty'), await campus.people('student', 3)];
  const course = await campus.course({ faculty: [lecturer], students });
  const assignments: { id: string; isHeld: boolean; work: Map<string, Work> }[] = [];
  const anyAssignment = () => college.pick(assignments.slice(-2));

  async function set() {
    const details = {
      title: 'Essay',
      brief: '',
      dueAt: `${college.day(3)}T12:00:00Z`,
      maxMarks: 10,
      gradesHeld: college.chance(0.7),
    };
    const made = await college.attempt(lecturer, assignmentsApi.create, { id: course.id, ...details });
    const work = new Map(students.map(({ id }) => [id, { texts: [], marks: null }]));
    if (made) assignments.push({ id: made.id, isHeld: details.gradesHeld, work });
  }
  await set();

  return {
    commands: {
      set,
      async handIn() {
        const [{ id, work }, student, text] = [
          anyAssignment(),
          college.pick(students),
          `Draft ${college.between(1, 999)}`,
        ];
        college.queue(student, submissionsApi.submit, { id, text }, (reply) => {
          const own = work.get(student.id);
          expect(reply === undefined, 'refused just when graded').toBe(own.marks !== null);
          if (reply) own.texts.unshift(text);
        });
      },
      async grade() {
        const [{ id, work }, { id: studentId }, marks] = [
          anyAssignment(),
          college.pick(students),
          college.between(0, 10),
        ];
        college.queue(lecturer, submissionsApi.gradeStudent, { id, studentId, marks }, (reply) => {
          expect(reply).toMatchObject({ marks });
          work.get(studentId).marks = marks;
        });
      },
      async holdOrRelease() {
        const [assignment, gradesHeld] = [anyAssignment(), college.chance(0.3)];
        college.queue(
          lecturer,
          assignmentsApi.update,
          { id: assignment.id, gradesHeld },
          () => (assignment.isHeld = gradesHeld),
        );
      },
      async changeSection() {
        const groups = [{ name: college.pick(['A', 'B']), studentIds: [college.pick(students).id] }];
        college.queue(lecturer, courseGroupsApi.arrange, { id: course.id, kind: 'Section', groups });
      },
    },
    invariants: {
      async 'every version is kept, and a grade is seen just when it is not held'() {
        for (const { id, isHeld, work } of college.sample(assignments)) {
          for (const student of college.sample(students)) {
            const { texts, marks } = work.get(student.id);
            const { versions, submission } = await student.call(assignmentsApi.read, { id });
            expect(versions.flatMap(({ text }) => text ?? [])).toEqual(texts);
            expect([submission?.marks ?? null, versions[0]?.marks ?? null]).toEqual(
              isHeld ? [null, null] : [marks, marks],
            );
          }
        }
      },
      async 'nobody is in two sections'() {
        const { students: roll } = await lecturer.call(courseGroupsApi.list, { id: course.id });
        expect(roll.filter(({ groupIds }) => groupIds.length > 1)).toEqual([]);
      },
    },
  };
};
