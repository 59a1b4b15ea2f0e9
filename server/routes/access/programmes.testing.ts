import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /programmes': 'admins',
    'GET /programmes/:id': 'admins',
    'POST /programmes': 'records',
    'PUT /programmes/:id': 'records',
    'DELETE /programmes/:id': 'records',
    'POST /programmes/:id/students': 'records',
  },
};
