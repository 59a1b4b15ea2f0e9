import type { Generated } from 'kysely';
import type { LeaveStatus, LeaveType } from '#models/hr/leave-request';
import type { Stage } from '#models/hr/recruitment';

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
  payslips: {
    id: Generated<string>;
    userId: string;
    month: string;
    currency: string;
    gross: number;
    deductions: number;
    net: number;
    /** JSON lists of `{label, amount}`. */
    earningLines: string;
    deductionLines: string;
    releasedAt: string | null;
    revision: number;
    revisionReason: string;
  };
  openings: {
    id: Generated<string>;
    title: string;
    search: string;
    description: string;
    departmentId: string | null;
    closesAt: string;
    /** Closed by an administrator, whatever its date. */
    closed: boolean;
  };
  applicants: {
    id: Generated<string>;
    openingId: string;
    userId: string | null;
    name: string;
    email: string;
    statement: string;
    fileId: string | null;
    stage: Stage;
    notes: string;
    createdAt: string;
  };
  developmentEntries: {
    id: Generated<string>;
    userId: string;
    title: string;
    search: string;
    /** Hundredths of an hour. */
    hundredths: number;
    date: string;
    fileId: string | null;
  };
}
