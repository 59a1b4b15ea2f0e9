import { patternsApi, timetableApi } from '#models/timetable/timetable.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /timetable': 'student faculty admin',
    'GET /courses/:id/clashes': 'faculty admin',
    'POST /courses/:id/sessions': 'faculty admin',
    'PUT /sessions/:id': 'faculty admin',
    'POST /sessions/:id/cancel': 'faculty admin',
    'DELETE /sessions/:id': 'faculty admin',
    'GET /courses/:id/patterns': 'student faculty admin',
    'POST /courses/:id/patterns': 'faculty admin',
    'PUT /patterns/:id': 'faculty admin',
    'DELETE /patterns/:id': 'faculty admin',
    'POST /timetable/import': 'admin',
    'GET /timetable/template': 'admin',
    'GET /holidays': 'student faculty admin',
    'POST /holidays': 'admin',
    'DELETE /holidays/:id': 'admin',
    'GET /calendar-feed': 'student faculty admin',
    'POST /calendar-feed': 'student faculty admin',
    'DELETE /calendar-feed': 'student faculty admin',
    'GET /calendar/:token/campus.ics': 'anyone',
    'POST /terms/:id/copied-courses': 'admin',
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
      [lecturer, timetableApi.cancelSession, { id: session.id }],
      [lecturer, timetableApi.removeSession, { id: session.id }],
      [lecturer, patternsApi.create, { id, ...weekly }],
      [lecturer, patternsApi.update, { id: pattern.id, ...weekly }],
      [lecturer, patternsApi.remove, { id: pattern.id }],
    ];
  },
};
