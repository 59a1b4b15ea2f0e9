import { expect } from 'vitest';
import { idsOf } from '#models/base/ids';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import type { Part } from '../college.testing';

/** The only part that changes who teaches and takes the shared courses. */
export const part: Part = async (college) => {
  const { admin } = college.campus;
  return {
    commands: {
      async enrol() {
        const [course, student] = [college.pick(college.courses), college.pick(college.students)];
        if (await college.attempt(admin, enrolmentsApi.add, { id: course.id, studentIds: [student.id] }))
          course.students.add(student);
      },
      async withdraw() {
        const course = college.pick(college.courses);
        const student = college.pick(course.students);
        if (course.students.size <= 3) return;
        college.queue(admin, enrolmentsApi.withdraw, { id: course.id, studentIds: [student.id] }, (reply) => {
          if (reply) course.students.delete(student);
        });
      },
      async changeLecturers() {
        const course = college.pick(college.courses);
        const leftOut = college.pick(college.lecturers);
        const lecturers = college.lecturers.filter((lecturer) => lecturer !== leftOut);
        if (await college.attempt(admin, coursesApi.update, { id: course.id, facultyIds: idsOf(lecturers) }))
          course.lecturers = new Set(lecturers);
      },
    },
    invariants: {
      async 'a course is seen by its own people alone'() {
        for (const { id, lecturers, students } of college.sample(college.courses)) {
          for (const person of college.sample([...college.students, ...college.lecturers])) {
            const { status } = await person.send(coursesApi.read, { id });
            expect(status, person.user.name).toBe(lecturers.has(person) || students.has(person) ? 200 : 404);
          }
        }
      },
    },
  };
};
