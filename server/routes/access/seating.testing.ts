import { hallsApi } from '#models/exams/seating/halls.api';
import { seatedExam } from '../../services/exams/seating/seating.testing';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /rooms': 'faculty head records exams',
    'GET /room-choices': 'faculty head records exams',
    'GET /free-rooms': 'faculty head records exams',
    'GET /unlisted-rooms': 'records',
    'POST /rooms': 'records',
    'PUT /rooms/:id': 'records',
    'DELETE /rooms/:id': 'records',
    'POST /rooms/import': 'records',
    'GET /rooms/template': 'records',
    'GET /exams/:id/seating': 'exams',
    'POST /exams/:id/seating': 'exams',
    'GET /exams/:id/seating-summary': 'exams',
    'PUT /papers/:id/seats/:studentId': 'exams',
    'GET /exam-arrangements': 'exams',
    'PUT /exam-arrangements/:studentId': 'exams',
    'GET /exams/:id/halls': 'exams',
    'GET /exams/:id/prints': 'exams',
    'POST /exams/:id/prints': 'exams',
    'GET /invigilation': 'staff',
    'GET /halls': 'records exams',
    'GET /halls/:id': 'staff',
    'GET /halls/:id/sheets': 'staff',
    'POST /halls/:id/attendance': 'staff',
    'GET /halls/:id/free-staff': 'exams',
    'PUT /halls/:id/invigilators': 'exams',
  },
  async strangers(campus) {
    const [{ id }] = await (await seatedExam(campus)).halls();
    return [await campus.person('faculty'), await campus.clerk('records')].flatMap((stranger) => [
      [stranger, hallsApi.read, { id }],
      [stranger, hallsApi.sheets, { id }],
      [stranger, hallsApi.mark, { id, sentAt: campus.clock.now(), records: [] }],
    ]);
  },
};
