import { developmentApi } from '#models/hr/development.api';
import { leaveApi } from '#models/hr/leave.api';
import { payslipsApi } from '#models/hr/payroll.api';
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
    'GET /payslips': 'faculty admin',
    'GET /payslips/:id': 'faculty admin',
    'GET /payslips/:id/pdf': 'faculty admin',
    'GET /openings': 'faculty admin',
    'GET /openings/:id': 'faculty admin',
    'POST /openings/:id/apply': 'faculty admin',
    'GET /development': 'faculty admin',
    'GET /development-years': 'faculty admin',
    'POST /development': 'faculty admin',
    'PUT /development/:id': 'faculty admin',
    'DELETE /development/:id': 'faculty admin',
    'POST /payslips': 'admin',
    'PUT /payslips/:id': 'admin',
    'DELETE /payslips/:id': 'admin',
    'POST /payslips/release': 'admin',
    'GET /payroll/:month': 'admin',
    'GET /payroll/:month/payslips': 'admin',
    'POST /payroll/:month/copy': 'admin',
    'DELETE /payroll/:month/drafts': 'admin',
    'POST /payroll/:month/import': 'admin',
    'GET /payroll/:month/export': 'admin',
    'GET /payroll/:month/template': 'admin',
    'POST /openings': 'admin',
    'PATCH /openings/:id': 'admin',
    'DELETE /openings/:id': 'admin',
    'GET /openings/:id/applicants': 'admin',
    'POST /openings/:id/applicants': 'admin',
    'PATCH /applicants/:id': 'admin',
    'PUT /applicants/:id/stage': 'admin',
    'DELETE /applicants/:id': 'admin',
    'POST /applicants/:id/account': 'admin',
    'GET /development-summary': 'admin',
  },
  unowned: ['GET /openings/:id', 'POST /openings/:id/apply'],
  async strangers(campus) {
    const [owner, stranger] = [await campus.person('faculty'), await campus.person('faculty')];
    const leave = await owner.call(leaveApi.create, { type: 'sick', from: '2027-06-03', to: '2027-06-05' });
    const slip = await campus.admin.call(payslipsApi.create, { userId: owner.id, month: '2026-01', gross: 100 });
    await campus.admin.call(payslipsApi.release, { month: '2026-01' });
    const entry = { title: 'First aid', hours: 2, date: '2025-01-10' };
    const { id } = await owner.call(developmentApi.create, entry);
    return [
      [stranger, leaveApi.cancel, { id: leave.id }],
      [stranger, payslipsApi.read, { id: slip.id }],
      [stranger, payslipsApi.pdf, { id: slip.id }],
      [stranger, developmentApi.update, { id, ...entry }],
      [stranger, developmentApi.remove, { id }],
    ];
  },
};
