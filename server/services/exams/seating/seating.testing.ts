import { examFormsApi } from '#models/exams/exam-forms.api';
import { hallsApi } from '#models/exams/seating/halls.api';
import { seatingApi } from '#models/exams/seating/seating.api';
import { roomsApi } from '#models/timetable/rooms.api';
import type { Campus } from '../../../campus.testing';
import { DAY } from '../../../config/lifetimes';
import { addSeconds } from '../../engine/time';
import { examWith } from '../exams.testing';

let roomCount = 0;

export async function addRooms({ admin }: Campus, sizes: number[]) {
  const rooms = [];
  for (const seats of sizes) rooms.push(await admin.call(roomsApi.create, { name: `Room ${++roomCount}`, seats }));
  return rooms;
}

/** Papers of these sizes, all in ten days' time, with everyone registered and seated in rooms of those sizes. */
export async function seatedExam(campus: Campus, { papers = [3, 3], rooms: sizes = [8], seat = true } = {}) {
  const { admin } = campus;
  const lecturer = await campus.person('faculty');
  const date = addSeconds(campus.clock.now(), 10 * DAY);
  const [students, courses] = [[], []];
  for (const size of papers) {
    students.push(await campus.people('student', size));
    courses.push(await campus.course({ faculty: [lecturer], students: students.at(-1) }));
  }
  const exam = await examWith(
    campus,
    courses.map(({ id }) => ({ courseId: id, date })),
  );
  const { id } = exam;
  await admin.call(examFormsApi.registerEnrolled, { id });
  const rooms = await addRooms(campus, sizes);
  const roomIds = rooms.map((room) => room.id);
  if (seat) await admin.call(seatingApi.seat, { id, roomIds });
  return {
    ...exam,
    date,
    lecturer,
    students,
    courses,
    rooms,
    roomIds,
    seats: async () => (await admin.call(seatingApi.list, { id, limit: 500 })).items,
    halls: async () => (await admin.call(hallsApi.list, { id })).items,
  };
}
