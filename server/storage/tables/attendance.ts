import type { Generated } from 'kysely';
import type { Tally } from '#models/attendance/attendance';
import type { AttendanceMark } from '#models/attendance/attendance-marks';
import type { AbsenceStatus } from '#models/attendance/absence';

type MarkRow = AttendanceMark & { sessionId: string; studentId: string };

export interface AttendanceTables {
  /** The marks that stand. */
  attendance: MarkRow;
  /** Marks that were replaced, or that lost on arrival. They give the history, and show up a repeat. */
  pastAttendance: MarkRow & { id: Generated<string> };
  /** Kept in step with `attendance` in each transaction, so that no percentage reads the marks. */
  attendanceTallies: Tally & {
    courseId: string;
    studentId: string;
    /** Absences on approved dates, which `absent` leaves out. */
    excused: number;
  };
  absences: {
    id: Generated<string>;
    studentId: string;
    from: string;
    to: string;
    reason: string;
    fileId: string | null;
    byOffice: boolean;
    status: AbsenceStatus;
    note: string;
    decidedBy: string | null;
    createdAt: string;
  };
  /** An extension that an absence gave, with the one that it replaced. */
  movedDeadlines: { absenceId: string; assignmentId: string; formerDueAt: string | null; dueAt: string };
  checkIns: { sessionId: string; secret: string; marksAs: 'present' | 'late'; expiresAt: string };
}
