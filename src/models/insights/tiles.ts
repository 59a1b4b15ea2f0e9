import type { Role } from '../access/roles';
import { THRESHOLD_PERCENT } from '../attendance/attendance';

export const TILE_LABELS = {
  classes: "Today's classes",
  assignments: 'Assignments due',
  attendance: 'Attendance',
  balance: 'Unpaid balance',
  nextExam: 'Next exam',
  grading: 'Awaiting grading',
  leave: 'Pending leave',
  collection: 'Fee collection',
  approvals: 'Pending approvals',
  lowAttendance: `Attendance below ${THRESHOLD_PERCENT}%`,
  announcements: 'Announcements',
} as const;
export type Tile = keyof typeof TILE_LABELS;

/** Each role's dashboard, in its default order. */
export const TILES_BY_ROLE: Record<Role, readonly Tile[]> = {
  student: ['classes', 'assignments', 'attendance', 'balance', 'nextExam', 'announcements'],
  faculty: ['classes', 'grading', 'leave', 'nextExam', 'announcements'],
  admin: ['collection', 'approvals', 'lowAttendance', 'nextExam', 'announcements'],
};
