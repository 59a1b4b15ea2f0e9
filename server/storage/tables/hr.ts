import type { Generated } from 'kysely';
import type { LeaveStatus, LeaveType } from '#models/leave-request';

export interface HrTables {
  leaveRequests: {
    id: Generated<string>;
    userId: string;
    type: LeaveType;
    from: string;
    to: string;
    days: number;
    reason: string;
    status: LeaveStatus;
    decidedBy: string | null;
    note: string;
    createdAt: string;
  };
  leaveAllowances: { type: LeaveType; days: number | null };
}
