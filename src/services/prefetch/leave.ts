import { monthOf } from '#models/base/days';
import { leaveApi } from '#models/hr/leave.api';
import { ADMIN, STAFF } from '#models/access/roles';
import type { Prefetch } from './step';

export const leavePrefetch: Prefetch[] = [
  { roles: STAFF, run: (save) => Promise.all([save(leaveApi.list, { mine: true }), save(leaveApi.balance, {})]) },
  { roles: STAFF, run: (save) => save(leaveApi.calendar, { month: monthOf(new Date().toISOString()) }) },
  { roles: ['faculty'], run: (save) => save(leaveApi.list, { mine: true, status: 'pending' }) },
  { roles: ADMIN, run: (save) => save(leaveApi.approvals, {}) },
];
