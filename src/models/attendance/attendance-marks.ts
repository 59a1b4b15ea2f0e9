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

/** The longest that a request can be under way: twice the time after which the app gives up on it. */
const LONGEST_TRANSIT_MS = 30_000;

/**
 * A device's time by the server's clock, never later than its arrival. A gap that the journey can explain is not taken
 * for an error of the clock, or a slow request would make its marks look newer than a colleague's.
 */
export function correctedMs(deviceMs: number, sentMs: number, receivedMs: number): number {
  const gap = receivedMs - sentMs;
  return Math.min(deviceMs + (gap >= 0 && gap <= LONGEST_TRANSIT_MS ? 0 : gap), receivedMs);
}

export function isSameMark(a: AttendanceMark, b: AttendanceMark): boolean {
  return a.deviceMs === b.deviceMs && a.markedBy === b.markedBy && a.status === b.status && a.source === b.source;
}

/**
 * Whether a mark from the register replaces the one that stands. `rest` says that it was given to all the unmarked at
 * once, and so not to anyone who turns out to have checked in.
 */
export function replaces(
  arriving: AttendanceMark,
  standing: AttendanceMark,
  { rest = false, receivedMs = Infinity }: { rest?: boolean; receivedMs?: number } = {},
): boolean {
  if (rest && standing.source === 'check-in') return false;
  // It was stored while the server's own clock was ahead.
  if (standing.markedMs > receivedMs + LONGEST_TRANSIT_MS) return true;
  // These only fill gaps, and there was no gap if a lecturer's mark was still on its way. A clearing left one.
  if (standing.source !== 'register') return arriving.status !== null || arriving.markedMs >= standing.markedMs;
  // A wrong clock is corrected with the journey in it, which must not reorder two marks made on one device.
  const drift = arriving.markedMs - arriving.deviceMs - (standing.markedMs - standing.deviceMs);
  const sharesClock = arriving.markedBy === standing.markedBy && Math.abs(drift) < 2 * LONGEST_TRANSIT_MS;
  return sharesClock ? arriving.deviceMs >= standing.deviceMs : arriving.markedMs >= standing.markedMs;
}

/** Why a student cannot be marked in a class, if they cannot. A mark that they already have can always be corrected. */
export function barToMarking(
  session: { day: string } | undefined,
  enrolment: { from: string | null; to: string | null } | undefined,
  standing: AttendanceMark | undefined,
): string | undefined {
  if (!session) return 'This class no longer exists, or is not one of yours.';
  if (!enrolment) return 'Not enrolled in this course.';
  if (standing?.status || coversDay(enrolment, session.day)) return undefined;
  const hasLeft = enrolment.to !== null && enrolment.to < session.day;
  return hasLeft ? 'Withdrew from the course before this class.' : 'Joined the course after this class.';
}
