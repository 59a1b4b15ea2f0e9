import { expect } from 'vitest';
import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import { registrationApi, registrationOfficeApi } from '#models/programmes/registration.api';
import { termOnOffer } from '../../programmes/programmes.testing';
import type { Part } from '../college.testing';

/** Two of the three courses fit within the credit limit. */
const MOST_EACH = 2;

export const part: Part = async (college) => {
  const { campus } = college;
  const students = await campus.people('student', 4);
  const { offer } = await termOnOffer(campus, { creditLimit: 3 * MOST_EACH, closes: '2199-01-01T00:00:00Z' });
  const courses: { id: string; seats: number; seated: string[]; waiting: string[] }[] = [];
  for (const seats of [1, 1, 2]) courses.push({ id: (await offer({ seats })).id, seats, seated: [], waiting: [] });
  type Course = (typeof courses)[number];

  const hasRoom = (id: string) => courses.filter(({ seated }) => seated.includes(id)).length < MOST_EACH;
  const without = (ids: string[], id: string) => ids.filter((other) => other !== id);
  function moveList(course: Course) {
    for (const id of course.waiting) {
      if (course.seated.length >= course.seats || !hasRoom(id)) continue;
      course.seated.push(id);
      course.waiting = without(course.waiting, id);
    }
  }
  /** A seat that is free while someone waits for it would go whenever the server's own job next ran, so it is settled now. */
  async function settle() {
    for (const course of courses.filter(
      ({ seats, seated, waiting }) => seated.length < seats && waiting.some(hasRoom),
    )) {
      await campus.admin.call(coursesApi.update, { id: course.id, seats: course.seats });
      moveList(course);
    }
  }

  return {
    commands: {
      async register() {
        const [student, course] = [college.pick(students), college.pick(courses)];
        const reply = await college.attempt(student, registrationApi.register, { id: course.id });
        if (course.seated.includes(student.id)) return expect(reply?.status).toBe('enrolled');
        const status = !hasRoom(student.id) ? undefined : course.seated.length < course.seats ? 'enrolled' : 'waiting';
        expect(reply?.status).toBe(status);
        if (status === 'enrolled') course.seated.push(student.id);
        if (status === 'waiting' && !course.waiting.includes(student.id)) course.waiting.push(student.id);
      },
      async drop() {
        const [student, course] = [college.pick(students), college.pick(courses)];
        if (college.chance(0.3))
          await college.attempt(campus.admin, enrolmentsApi.withdraw, { id: course.id, studentIds: [student.id] });
        else if (await college.attempt(student, registrationApi.drop, { id: course.id }))
          course.waiting = without(course.waiting, student.id);
        course.seated = without(course.seated, student.id);
        moveList(course);
        await settle();
      },
      async changeSeats() {
        const course = college.pick(courses);
        course.seats = college.between(Math.max(1, course.seated.length), 3);
        await college.attempt(campus.admin, coursesApi.update, { id: course.id, seats: course.seats });
        moveList(course);
      },
    },
    invariants: {
      async 'no seat is given twice, and each list keeps its order'() {
        for (const { id, seats, seated, waiting } of college.sample(courses)) {
          const idsIn = async (route) =>
            (await campus.admin.call(route, { id })).items.map(({ studentId }) => studentId);
          expect((await idsIn(enrolmentsApi.list)).sort()).toEqual(seated.toSorted());
          expect(await idsIn(registrationOfficeApi.waitingList)).toEqual(waiting);
          expect(seated.length).toBeLessThanOrEqual(seats);
        }
      },
    },
  };
};
