import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /audit': 'admin',
    'GET /audit/:id': 'admin',
    'GET /status': 'admin',
    'POST /status/test-mail': 'admin',
    'GET /failed-jobs': 'admin',
    'POST /failed-jobs/retry': 'admin',
    'POST /failed-jobs/discard': 'admin',
    'GET /users/:id/export': 'admin',
  },
};
