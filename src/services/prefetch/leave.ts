import { monthOf } from '#models/base/days';
import { leaveApi } from '#models/hr/leave.api';
import type { Prefetch } from './step';

export const leavePrefetch: Prefetch[] = [
  { who: ['staff'], run: (save) => Promise.all([save(leaveApi.list, { mine: true }), save(leaveApi.balance, {})]) },
  { who: ['staff'], run: (save, _, { today }) => save(leaveApi.calendar, { month: monthOf(today) }) },
  { who: ['teacher'], run: (save) => save(leaveApi.list, { mine: true, status: 'pending' }) },
  { who: ['head', 'hr'], run: (save) => save(leaveApi.approvals, {}) },
];
