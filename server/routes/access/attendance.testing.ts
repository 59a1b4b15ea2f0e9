import { attendanceApi, attendanceBookApi } from '#models/attendance/attendance.api';
import { checkInApi } from '#models/attendance/check-in.api';
import { teaching } from '../../services/attendance/attendance.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'POST /sync/attendance': 'faculty head records',
    'GET /sessions/:id/book': 'faculty head records',
    'GET /sessions/:id/attendance': 'faculty head records',
    'GET /sessions/:id/attendance/:studentId': 'faculty head records',
    'GET /courses/:id/attendance': 'faculty head records',
    'GET /courses/:id/attendance/export': 'faculty head records',
    'GET /attendance/classes': 'faculty head records',
    'GET /attendance/courses': 'faculty head records',
    'GET /attendance/below': 'faculty head records',
    'GET /attendance/summary': 'student',
    'GET /attendance/summary/:id': 'student',
    'GET /sessions/:id/check-in': 'faculty head records',
    'PUT /sessions/:id/check-in': 'faculty head records',
    'POST /sessions/:id/check-in/close': 'faculty head records',
    'POST /check-in': 'student',
  },
  async strangers(campus) {
    const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
    const { course, students, addClass } = await teaching(campus, 1);
    const id = await addClass();
    return [
      [lecturer, attendanceBookApi.read, { id }],
      [lecturer, attendanceBookApi.classBook, { id }],
      [lecturer, attendanceBookApi.history, { id, studentId: students[0].id }],
      [lecturer, attendanceBookApi.book, { id: course.id }],
      [lecturer, attendanceBookApi.export, { id: course.id }],
      [lecturer, checkInApi.show, { id }],
      [lecturer, checkInApi.open, { id }],
      [lecturer, checkInApi.close, { id }],
      [student, attendanceApi.own, { id: course.id }],
    ];
  },
};
