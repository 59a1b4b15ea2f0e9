import { STATUS_LABELS, tallyOf, type Status } from '#models/attendance/attendance';
import { groupBy } from '#models/base/group-by';
import { counted } from '#models/base/plural';
import {
  insertPastMarks,
  upsertStandingMarks,
  type ClassRow,
  type MarkRow,
} from '../../data/attendance/attendance-marks';
import { addToTallies, type TallyRow } from '../../data/attendance/attendance-tallies';
import { audit, type AuditEntry } from '../engine/audit';
import type { Tx } from '../engine/context';
import { describeDate } from '../engine/time';
import { tell } from '../engine/transaction';
import { alertNewlyFlagged } from './attendance-alerts';
import { revealSessions } from '../../data/timetable/classes';
import { readsAsExcused } from '#models/attendance/absence';
import { covers, type DateSpan } from '#models/base/days';
import { approvedAbsencesOf } from '../../data/attendance/excused';

export interface AttendanceChange {
  session: ClassRow;
  before: MarkRow | undefined;
  after: MarkRow;
}

export function keyOf(ownerId: string, studentId: string): string {
  return `${ownerId} ${studentId}`;
}

/** The one way that marks are written. The courses must be locked, and each student and class may occur once. */
export async function applyChanges(tx: Tx, changes: AttendanceChange[]): Promise<void> {
  if (changes.length === 0) return;
  const differences = differencesOf(changes, await approvalsBearingOn(tx, changes));
  const [replaced, marks] = [changes.flatMap(({ before }) => before ?? []), changes.map(({ after }) => after)];
  await insertPastMarks(tx.db, replaced);
  await upsertStandingMarks(tx.db, marks);
  await addToTallies(tx.db, [...differences.values()]);
  await audit(tx, auditEntriesOf(changes));
  const cancelledIds = new Set(changes.filter(({ session }) => session.cancelled).map(({ session }) => session.id));
  if (cancelledIds.size > 0) await revealSessions(tx.db, [...cancelledIds]);

  const courses = new Map(changes.map(({ session }) => [session.courseId, session]));
  await alertNewlyFlagged(tx, [...courses.values()], ({ courseId, studentId }) =>
    differences.get(keyOf(courseId, studentId)),
  );
  for (const courseId of courses.keys()) tell(tx, { courseId, only: 'faculty' });
  const substituteIds = new Set(changes.flatMap(({ session }) => session.substituteId ?? []));
  tell(tx, { userIds: [...marks.map(({ studentId }) => studentId), ...substituteIds] });
}

/** Only an absence can be excused, so a register without one asks nothing. */
async function approvalsBearingOn(
  { db }: Tx,
  changes: AttendanceChange[],
): Promise<(DateSpan & { studentId: string })[]> {
  const studentIds = changes.flatMap(({ before, after }) =>
    before?.status === 'absent' || after.status === 'absent' ? after.studentId : [],
  );
  return studentIds.length > 0 ? approvedAbsencesOf(db, { studentIds }) : [];
}

function differencesOf(
  changes: AttendanceChange[],
  approvals: (DateSpan & { studentId: string })[],
): Map<string, TallyRow> {
  const differences = new Map<string, TallyRow>();
  for (const { session, before, after } of changes) {
    const key = keyOf(session.courseId, after.studentId);
    const row = differences.get(key) ?? {
      courseId: session.courseId,
      studentId: after.studentId,
      ...tallyOf([]),
      excused: 0,
    };
    const isApproved = approvals.some((span) => span.studentId === after.studentId && covers(span, session.day));
    const countOf = (status: Status): Status | 'excused' => (readsAsExcused(status, isApproved) ? 'excused' : status);
    // The marks of a cancelled class are kept, and are counted if it is put back.
    if (before?.status && !session.cancelled) row[countOf(before.status)]--;
    if (after.status && !session.cancelled) row[countOf(after.status)]++;
    differences.set(key, row);
  }
  return differences;
}

/** A line for each class's first marks, and one for each mark that was altered. */
function auditEntriesOf(changes: AttendanceChange[]): AuditEntry[] {
  const nameOf = ({ code, day }: ClassRow): string => `${code} on ${describeDate(day)}`;
  const labelOf = (status: Status | null): string => (status ? STATUS_LABELS[status] : 'Unmarked').toLowerCase();
  const entries: AuditEntry[] = [];
  for (const { session, before, after } of changes) {
    if (before && before.status !== after.status) {
      entries.push({
        action: 'attendance.change',
        recordId: session.id,
        personId: after.studentId,
        summary: `Changed ${labelOf(before.status)} to ${labelOf(after.status)} in ${nameOf(session)}`,
        details: { from: before.status, to: after.status },
      });
    }
  }
  const firstMarks = changes.filter(({ before }) => !before);
  for (const [session, inClass] of groupBy(firstMarks, (change) => change.session)) {
    const marks = inClass.map(({ after }) => after);
    const isCheckIn = marks[0]?.source === 'check-in';
    entries.push({
      action: isCheckIn ? 'attendance.check-in' : 'attendance.mark',
      recordId: session.id,
      personId: marks.length === 1 ? marks[0]?.studentId : undefined,
      summary: `${isCheckIn ? 'Checked in to' : `Marked ${counted(marks.length, 'student')} in`} ${nameOf(session)}`,
      details: tallyOf(marks.map(({ status }) => status)),
    });
  }
  return entries;
}
