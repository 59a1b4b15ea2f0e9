import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'POST /imports/:kind': 'records hr',
    'GET /imports/:kind/template': 'records hr',
  },
};
