import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /audit': 'records exams fees hr system',
    'GET /audit/:id': 'records exams fees hr system',
    'GET /storage': 'records system',
    'POST /storage/free': 'records',
    'PUT /students/:id/storage': 'records',
    'GET /status': 'system',
    'POST /status/test-mail': 'system',
    'GET /failed-jobs': 'system',
    'POST /failed-jobs/retry': 'system',
    'POST /failed-jobs/discard': 'system',
    'GET /users/:id/export': 'records hr system',
  },
};
