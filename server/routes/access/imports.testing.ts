import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'POST /imports/:kind': 'admin',
    'GET /imports/:kind/template': 'admin',
  },
};
