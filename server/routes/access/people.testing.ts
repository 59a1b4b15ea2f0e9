import { coursesApi, enrolmentsApi } from '#models/courses/courses.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'PUT /institution': 'system',
    'GET /users': 'admins',
    'GET /users/:id': 'admins',
    'POST /users': 'records hr system',
    'PATCH /users/:id': 'records hr system',
    'DELETE /users/:id': 'records hr system',
    'POST /users/:id/temporary-password': 'records hr system',
    'POST /deactivations': 'records hr',
    'POST /reactivations': 'records hr',
    'POST /invitations': 'records hr system',
    'POST /invitations/slips': 'records hr system',
    'GET /enrolments': 'faculty head',
    'POST /enrolments': 'records',
    'GET /groups/:kind': 'staff',
    'GET /groups/:kind/:id': 'admins',
    'POST /groups/:kind/:id/removals': 'records hr system',
    'POST /groups/:kind': 'records hr system',
    'PUT /groups/:kind/:id': 'records hr system',
    'DELETE /groups/:kind/:id': 'records hr system',
    'PUT /departments/:id/head': 'hr system',
    'POST /groups/:kind/:id/members': 'records hr system',
    'GET /terms': 'student staff',
    'POST /terms': 'records',
    'PUT /terms/:id': 'records',
    'DELETE /terms/:id': 'records',
    'GET /subjects': 'admins',
    'GET /subjects/:id': 'admins',
    'POST /subjects': 'records',
    'PATCH /subjects/:id': 'records',
    'DELETE /subjects/:id': 'records',
    'GET /courses': 'student staff',
    'GET /courses/:id': 'student faculty head records',
    'GET /courses/:id/summary': 'student staff',
    'POST /courses': 'records',
    'PATCH /courses/:id': 'records',
    'DELETE /courses/:id': 'records',
    'GET /courses/:id/enrolments': 'faculty head records exams',
    'POST /courses/:id/enrolments': 'records',
    'POST /courses/:id/withdrawals': 'records',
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
      [student, coursesApi.summary, { id }],
      [lecturer, coursesApi.read, { id }],
      [lecturer, enrolmentsApi.list, { id }],
    ];
  },
};
