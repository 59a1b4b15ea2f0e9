import type { Generated } from 'kysely';
import type { Tally } from '#models/attendance/attendance';
import type { AttendanceMark } from '#models/attendance/attendance-marks';

type MarkRow = AttendanceMark & { sessionId: string; studentId: string };

export interface AttendanceTables {
  /** The marks that stand. */
  attendance: MarkRow;
  /** Marks that were replaced, or that lost on arrival. They give the history, and show up a repeat. */
  pastAttendance: MarkRow & { id: Generated<string> };
  /** Kept in step with `attendance` in each transaction, so that no percentage reads the marks. */
  attendanceTallies: Tally & { courseId: string; studentId: string };
  checkIns: { sessionId: string; secret: string; marksAs: 'present' | 'late'; expiresAt: string };
}
