import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /timetable': 'student faculty head records',
    'GET /courses/:id/clashes': 'faculty head records',
    'POST /courses/:id/sessions': 'faculty head records',
    'GET /sessions/:id/obstacles': 'faculty head records',
    'PUT /sessions/:id': 'faculty head records',
    'POST /sessions/:id/cancel': 'faculty head records',
    'DELETE /sessions/:id': 'faculty head records',
    'GET /courses/:id/patterns': 'student faculty head records',
    'POST /courses/:id/patterns': 'faculty head records',
    'PUT /patterns/:id': 'faculty head records',
    'DELETE /patterns/:id': 'faculty head records',
    'POST /timetable/import': 'records',
    'GET /timetable/template': 'records',
    'GET /holidays': 'student staff',
    'POST /holidays': 'records',
    'DELETE /holidays/:id': 'records',
    'GET /calendar-feed': 'student staff',
    'POST /calendar-feed': 'student staff',
    'DELETE /calendar-feed': 'student staff',
    'GET /calendar/:token/campus.ics': 'anyone',
    'POST /terms/:id/copied-courses': 'records',
  },
  async strangers(campus) {
    const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
    const { id } = await campus.course({ faculty: await campus.people('faculty', 1) });
    const when = { start: '2027-03-01T09:00:00Z', end: '2027-03-01T10:00:00Z' };
    const weekly = { weekday: 1, startTime: '09:00', endTime: '10:00' };
    const session = await campus.admin.call(timetableApi.createSession, { id, ...when });
    const pattern = await campus.admin.call(patternsApi.create, { id, ...weekly });
    return [
      [student, timetableApi.list, { courseId: id }],
      [student, patternsApi.list, { id }],
      [lecturer, timetableApi.clashes, { id, ...weekly }],
      [lecturer, timetableApi.createSession, { id, ...when }],
      [lecturer, timetableApi.moveSession, { id: session.id, ...when }],
      [lecturer, timetableApi.obstacles, { id: session.id, week: '2027-03-01' }],
      [lecturer, timetableApi.cancelSession, { id: session.id }],
      [lecturer, timetableApi.removeSession, { id: session.id }],
      [lecturer, patternsApi.create, { id, ...weekly }],
      [lecturer, patternsApi.update, { id: pattern.id, ...weekly }],
      [lecturer, patternsApi.remove, { id: pattern.id }],
    ];
  },
};
