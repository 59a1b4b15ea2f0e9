import { expect } from 'vitest';
import { ROOM_NEEDS } from '#models/exams/seating/floor';
import { arrangementsApi, seatingApi } from '#models/exams/seating/seating.api';
import { seatedExam } from '../../exams/seating/seating.testing';
import type { Part } from '../college.testing';

const ROOM_SIZES = [5, 3, 2];

export const part: Part = async (college) => {
  const { admin } = college.campus;
  const exam = await seatedExam(college.campus, { papers: [3, 3], rooms: ROOM_SIZES });
  const { id, roomIds } = exam;

  return {
    commands: {
      async seatAgain() {
        const chosen = roomIds.filter(() => college.chance(0.8));
        await college.attempt(admin, seatingApi.seat, { id, roomIds: chosen, afresh: college.chance(0.5) });
      },
      async moveCandidate() {
        const taken = college.pick(await exam.seats());
        if (!taken) return;
        const to = { roomId: college.pick(roomIds), seat: college.between(1, 6), swap: college.chance(0.5) };
        await college.attempt(admin, seatingApi.move, { id: taken.paperId, studentId: taken.studentId, ...to });
      },
      async changeArrangement() {
        const studentId = college.pick(exam.students.flat()).id;
        await college.attempt(admin, arrangementsApi.save, { studentId, need: college.pick(ROOM_NEEDS) });
      },
    },
    invariants: {
      async 'no seat is given twice, nobody has two, and each is in its room'() {
        const seats = await exam.seats();
        expect(new Set(seats.map(({ roomId, seat }) => `${roomId} ${seat}`)).size).toBe(seats.length);
        expect(new Set(seats.map(({ studentId }) => studentId)).size).toBe(seats.length);
        for (const { roomId, seat } of seats) expect(seat).toBeLessThanOrEqual(ROOM_SIZES[roomIds.indexOf(roomId)]);
      },
    },
  };
};
