import type { Status } from './attendance';
import { coversDay } from './attendance-book';

/** `closing` is an absence filled in when a check-in closed. */
export const SOURCES = ['register', 'check-in', 'closing'] as const;
export type Source = (typeof SOURCES)[number];

/** Times are milliseconds since 1970. */
export interface AttendanceMark {
  /** Null clears the row. */
  status: Status | null;
  source: Source;
  markedBy: string;
  /** By the server's clock. */
  markedMs: number;
  /** By the clock of the device that made it. With `markedBy` and `status`, this identifies a repeat. */
  deviceMs: number;
}

/** The longest that a request can be under way, and so the most that it can distort a corrected time. */
const LONGEST_TRANSIT_MS = 15_000;

/** A device's time by the server's clock, never later than its arrival. */
export function correctedMs(deviceMs: number, sentMs: number, receivedMs: number): number {
  return Math.min(deviceMs + receivedMs - sentMs, receivedMs);
}

export function isSameMark(a: AttendanceMark, b: AttendanceMark): boolean {
  return a.deviceMs === b.deviceMs && a.markedBy === b.markedBy && a.status === b.status && a.source === b.source;
}

/** Whether a mark from the register replaces the one that stands. */
export function replaces(arriving: AttendanceMark, standing: AttendanceMark): boolean {
  // These only fill gaps, and there was no gap if a lecturer's mark was still on its way. A clearing left one.
  if (standing.source !== 'register') return arriving.status !== null || arriving.markedMs >= standing.markedMs;
  // A slow request makes its marks look newer, which must not reorder two marks made on one device.
  const drift = arriving.markedMs - arriving.deviceMs - (standing.markedMs - standing.deviceMs);
  const sharesClock = arriving.markedBy === standing.markedBy && Math.abs(drift) < LONGEST_TRANSIT_MS;
  return sharesClock ? arriving.deviceMs >= standing.deviceMs : arriving.markedMs >= standing.markedMs;
}

/** Why a student cannot be marked in a class, if they cannot. A mark that they already have can always be corrected. */
export function barToMarking(
  session: { day: string; cancelled: boolean } | undefined,
  enrolment: { from: string | null; to: string | null } | undefined,
  standing: AttendanceMark | undefined,
): string | undefined {
  if (!session) return 'This class no longer exists, or is not one of yours.';
  if (session.cancelled) return 'This class was cancelled.';
  if (!enrolment) return 'Not enrolled in this course.';
  if (standing?.status || coversDay(enrolment, session.day)) return undefined;
  const hasLeft = enrolment.to !== null && enrolment.to < session.day;
  return hasLeft ? 'Withdrew from the course before this class.' : 'Joined the course after this class.';
}
