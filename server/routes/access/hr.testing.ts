import { developmentApi } from '#models/hr/development.api';
import { leaveApi } from '#models/hr/leave.api';
import { payslipsApi } from '#models/hr/payroll.api';
import type { AccessTable } from '../access.testing';

export const access: AccessTable = {
  routes: {
    'GET /leave': 'staff',
    'POST /leave': 'staff',
    'GET /leave-balance': 'staff',
    'GET /leave-calendar': 'staff',
    'POST /leave/:id/cancel': 'staff',
    'GET /leave-approvals': 'head hr',
    'POST /leave/:id/decide': 'head hr',
    'POST /leave/:id/reverse': 'head hr',
    'POST /leave-decisions': 'head hr',
    'GET /leave/:id/cover': 'head hr',
    'PUT /leave/:id/cover': 'head hr',
    'POST /leave/:id/give-back': 'staff',
    'POST /leave/:id/take-back': 'head hr',
    'PUT /leave-rules': 'hr',
    'PUT /leave-allowances': 'hr',
    'GET /payslips': 'staff',
    'GET /payslips/:id': 'staff',
    'GET /payslips/:id/pdf': 'staff',
    'GET /openings': 'staff',
    'GET /openings/:id': 'staff',
    'POST /openings/:id/apply': 'staff',
    'GET /development': 'staff',
    'GET /development-years': 'staff',
    'POST /development': 'staff',
    'PUT /development/:id': 'staff',
    'DELETE /development/:id': 'staff',
    'POST /payslips': 'hr',
    'PUT /payslips/:id': 'hr',
    'DELETE /payslips/:id': 'hr',
    'POST /payslips/release': 'hr',
    'GET /payroll/:month': 'hr',
    'GET /payroll/:month/payslips': 'hr',
    'POST /payroll/:month/copy': 'hr',
    'DELETE /payroll/:month/drafts': 'hr',
    'POST /payroll/:month/import': 'hr',
    'GET /payroll/:month/export': 'hr',
    'GET /payroll/:month/template': 'hr',
    'POST /openings': 'hr',
    'PATCH /openings/:id': 'hr',
    'DELETE /openings/:id': 'hr',
    'GET /openings/:id/applicants': 'hr',
    'POST /openings/:id/applicants': 'hr',
    'PATCH /applicants/:id': 'hr',
    'PUT /applicants/:id/stage': 'hr',
    'DELETE /applicants/:id': 'hr',
    'POST /applicants/:id/account': 'hr',
    'GET /development-summary': 'hr',
  },
  unowned: ['GET /openings/:id', 'POST /openings/:id/apply'],
  async strangers(campus) {
    const [owner, stranger] = [await campus.person('faculty'), await campus.person('faculty')];
    const leave = await owner.call(leaveApi.create, { type: 'sick', from: '2027-06-03', to: '2027-06-05' });
    const slip = await campus.admin.call(payslipsApi.create, { userId: owner.id, month: '2026-01', gross: 100 });
    await campus.admin.call(payslipsApi.release, { month: '2026-01' });
    const entry = { title: 'First aid', hours: 2, date: '2025-01-10' };
    const { id } = await owner.call(developmentApi.create, entry);
    const { head } = await campus.head();
    return [
      [head, leaveApi.decide, { id: leave.id, status: 'approved' }],
      [head, leaveApi.reverse, { id: leave.id, reason: 'Needed' }],
      [stranger, leaveApi.cancel, { id: leave.id }],
      [stranger, leaveApi.giveBack, { id: leave.id }],
      [head, leaveApi.cover, { id: leave.id }],
      [head, leaveApi.setCover, { id: leave.id, cover: [] }],
      [head, leaveApi.decideGiveBack, { id: leave.id, from: leave.from, status: 'approved' }],
      [stranger, payslipsApi.read, { id: slip.id }],
      [stranger, payslipsApi.pdf, { id: slip.id }],
      [stranger, developmentApi.update, { id, ...entry }],
      [stranger, developmentApi.remove, { id }],
    ];
  },
};
