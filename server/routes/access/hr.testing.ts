import { leaveApi } from '#models/leave.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /leave': 'faculty admin',
    'POST /leave': 'faculty admin',
    'GET /leave-balance': 'faculty admin',
    'GET /leave-calendar': 'faculty admin',
    'POST /leave/:id/cancel': 'faculty admin',
    'GET /leave-approvals': 'admin',
    'POST /leave/:id/decide': 'admin',
    'POST /leave/:id/reverse': 'admin',
    'POST /leave-decisions': 'admin',
    'PUT /leave-allowances': 'admin',
  },
  async strangers(campus) {
    const [owner, stranger] = [await campus.person('faculty'), await campus.person('faculty')];
    const leave = await owner.call(leaveApi.create, { type: 'sick', from: '2027-06-03', to: '2027-06-05' });
    return [[stranger, leaveApi.cancel, { id: leave.id }]];
  },
};
