import { studentsApi } from '#models/people/students.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /students': 'records',
    'GET /students/:id/record': 'student records',
    'PATCH /students/:id/record': 'records',
    'PUT /contact': 'student',
    'PUT /students/:id/photo': 'records',
    'POST /student-photos': 'records',
    'POST /student-statuses/preview': 'records',
    'POST /student-statuses': 'records',
    'GET /student-fields': 'student records fees',
    'POST /student-fields': 'records',
    'PUT /student-fields/:id': 'records',
    'DELETE /student-fields/:id': 'records',
    'GET /student-numbering': 'records',
    'PUT /student-numbering': 'records',
  },
  async strangers(campus) {
    const [student, { id }] = await campus.people('student', 2);
    return [[student, studentsApi.read, { id }]];
  },
};
