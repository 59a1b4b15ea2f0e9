import { absencesApi } from '#models/attendance/absences.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /absences': 'student head records',
    'POST /absences': 'student',
    'POST /absences/:id/cancel': 'student',
    'GET /absences/:id/preview': 'head records',
    'POST /absences/:id/decide': 'head records',
    'POST /absences/:id/withdraw': 'head records',
    'POST /team-absences': 'records',
  },
  async strangers(campus) {
    const [[owner, stranger], { head }] = [await campus.people('student', 2), await campus.head()];
    const { id } = await owner.call(absencesApi.create, { from: '2027-01-04', to: '2027-01-05', reason: 'Flu' });
    return [
      [stranger, absencesApi.cancel, { id }],
      [head, absencesApi.preview, { id }],
      [head, absencesApi.decide, { id, status: 'approved' }],
      [head, absencesApi.withdraw, { id, reason: 'Forged' }],
    ];
  },
};
