import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'PUT /institution': 'admin',
    'GET /users': 'admin',
    'GET /users/:id': 'admin',
    'POST /users': 'admin',
    'PATCH /users/:id': 'admin',
    'DELETE /users/:id': 'admin',
    'POST /users/:id/temporary-password': 'admin',
    'POST /deactivations': 'admin',
    'POST /reactivations': 'admin',
    'POST /invitations': 'admin',
    'POST /invitations/slips': 'admin',
    'GET /enrolments': 'faculty',
    'POST /enrolments': 'admin',
    'GET /groups/:kind': 'faculty admin',
    'GET /groups/:kind/:id': 'admin',
    'POST /groups/:kind/:id/removals': 'admin',
    'POST /groups/:kind': 'admin',
    'PUT /groups/:kind/:id': 'admin',
    'DELETE /groups/:kind/:id': 'admin',
    'POST /groups/:kind/:id/members': 'admin',
    'GET /terms': 'student faculty admin',
    'POST /terms': 'admin',
    'PUT /terms/:id': 'admin',
    'DELETE /terms/:id': 'admin',
    'GET /courses': 'student faculty admin',
    'GET /courses/:id': 'student faculty admin',
    'POST /courses': 'admin',
    'PATCH /courses/:id': 'admin',
    'DELETE /courses/:id': 'admin',
    'GET /courses/:id/enrolments': 'faculty admin',
    'POST /courses/:id/enrolments': 'admin',
    'POST /courses/:id/withdrawals': 'admin',
  },
  unowned: ['GET /groups/:kind'],
  async strangers(campus) {
    const [student, lecturer] = [await campus.person('student'), await campus.person('faculty')];
    const { id } = await campus.course({
      faculty: [await campus.person('faculty')],
      students: await campus.people('student', 1),
    });
    return [
      [student, coursesApi.read, { id }],
      [lecturer, coursesApi.read, { id }],
      [lecturer, enrolmentsApi.list, { id }],
    ];
  },
};
