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
    fromMidday: Generated<boolean>;
    toMidday: Generated<boolean>;
    /** The weekdays that it is charged for, such as `12345`. Null charges every day. */
    workingWeek: string | null;
    giveBackFrom: string | null;
    giveBackReason: string | null;
    reason: string;
    status: LeaveStatus;
    decidedBy: string | null;
    note: string;
    createdAt: string;
  };
  /** At most one row. */
  leaveRules: { id: Generated<string>; workingWeek: string | null; halfDays: boolean };
  /** What a leave made of a class. Without a substitute, it cancelled it. */
  covers: { id: Generated<string>; leaveId: string; sessionId: string; substituteId: string | null };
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
