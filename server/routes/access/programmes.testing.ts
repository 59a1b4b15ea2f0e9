import type { AccessTable } from '../access.testing';
import { progressApi } from '#models/programmes/progress.api';

export const access: AccessTable = {
  routes: {
    'GET /programmes': 'admins',
    'GET /programmes/:id': 'admins',
    'POST /programmes': 'records',
    'PUT /programmes/:id': 'records',
    'DELETE /programmes/:id': 'records',
    'POST /programmes/:id/students': 'records',
    'GET /students/:id/progress': 'student records exams',
    'POST /students/:id/exceptions': 'records',
    'DELETE /students/:id/exceptions/:exceptionId': 'records',
    'POST /students/:id/transfer-credits': 'exams',
    'DELETE /students/:id/transfer-credits/:creditId': 'exams',
    'GET /graduation': 'records',
    'POST /graduations': 'records',
    'GET /cohorts/:id/promotion': 'records',
    'POST /cohorts/:id/promotion': 'records',
    'GET /registration': 'student',
    'POST /courses/:id/registration': 'student',
    'DELETE /courses/:id/registration': 'student',
    'GET /terms/:id/registration': 'records',
    'PUT /terms/:id/registration': 'records',
    'GET /courses/:id/waiting-list': 'records',
    'GET /courses/:id/registration-check': 'records',
    'GET /terms/:id/unmet-prerequisites': 'records',
    'GET /cohorts/:id/required-courses': 'records',
    'POST /cohorts/:id/required-courses': 'records',
  },
  unowned: ['POST /courses/:id/registration', 'DELETE /courses/:id/registration'],
  async strangers(campus) {
    const [student, { id }] = await campus.people('student', 2);
    return [[student, progressApi.read, { id }]];
  },
};
