import { earlyWarningApi } from '#models/insights/early-warning.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /dashboard': 'student staff',
    'GET /reports/attendance': 'head records',
    'GET /early-warning': 'faculty head records',
    'POST /courses/:id/messages': 'faculty head records',
  },
  async strangers(campus) {
    const [teacher, stranger] = await campus.people('faculty', 2);
    const [student, outsider] = await campus.people('student', 2);
    const { id } = await campus.course({ faculty: [teacher], students: [student] });
    return [
      [stranger, earlyWarningApi.list, { courseId: id }],
      [stranger, earlyWarningApi.message, { id, studentId: student.id, body: 'Hello' }],
      [teacher, earlyWarningApi.message, { id, studentId: outsider.id, body: 'Hello' }],
    ];
  },
};
