import { attendanceBookApi } from '#models/attendance/attendance.api';
import { timetableApi } from '#models/timetable/timetable.api';
import type { Campus } from '../../campus.testing';
import { DAY, HOUR } from '../../config/lifetimes';
import { addSeconds } from '../engine/time';

/** A course with a lecturer and students, and ways to add its classes and mark them. */
export async function teaching(campus: Campus, howMany = 3) {
  const lecturer = await campus.person('faculty');
  const students = await campus.people('student', howMany);
  const course = await campus.course({ faculty: [lecturer], students });
  return {
    lecturer,
    students,
    course,
    async addClass(daysAhead = 0) {
      const start = addSeconds(campus.clock.now(), daysAhead * DAY);
      const { id } = await campus.admin.call(timetableApi.createSession, {
        id: course.id,
        start,
        end: addSeconds(start, HOUR),
      });
      return id;
    },
    /** Gives the students these statuses in order; undefined skips one. */
    async mark(sessionId, statuses, { by = lecturer, markedAt = campus.clock.now(), sentAt = markedAt } = {}) {
      const records = statuses
        .map((status, index) => ({ sessionId, studentId: students[index].id, status, markedAt }))
        .filter(({ status }) => status !== undefined);
      return (await by.call(attendanceBookApi.sync, { sentAt, records })).results;
    },
    async statuses(id) {
      return (await lecturer.call(attendanceBookApi.read, { id })).items.map(({ status }) => status);
    },
  };
}
