import { STATUS_LABELS } from '#models/attendance/attendance';
import { barToMarking, correctedMs, isSameMark, replaces } from '#models/attendance/attendance-marks';
import type { attendanceBookApi } from '#models/attendance/attendance.api';
import type { Parsed, Reply } from '#models/base/contract';
import { groupBy } from '#models/base/group-by';
import { idsOf, mapById } from '#models/base/ids';
import {
  enrolmentsAmong,
  findTaughtClasses,
  insertPastMarks,
  lockCoursesOf,
  pastMarksMadeAt,
  standingMarks,
  type ClassRow,
  type MarkRow,
} from '../../data/attendance/attendance-marks';
import { registerRows } from '../../data/attendance/attendance-book';
import { applyChanges, keyOf, type AttendanceChange } from './attendance-changes';
import type { Tx } from '../engine/context';

type Batch = Parsed<typeof attendanceBookApi.sync>;
type Result = Reply<typeof attendanceBookApi.sync>['results'][number];

/** What the database holds about the rows of a batch. */
interface Known {
  classes: Map<string, ClassRow>;
  enrolments: Map<string, { from: string | null; to: string | null }>;
  standing: Map<string, MarkRow>;
  past: Map<string, MarkRow[]>;
  /** Who is on the register now, for the classes that have a mark which `needsRegister`. */
  registers: Map<string, Set<string>>;
}

/** What a batch comes to: the rows that it changes, and the marks that go straight into the history. */
interface Merged {
  changes: Map<string, AttendanceChange>;
  losers: MarkRow[];
}

const rowOf = ({ sessionId, studentId }: Pick<MarkRow, 'sessionId' | 'studentId'>): string =>
  keyOf(sessionId, studentId);

export async function syncAttendance(tx: Tx, { sentAt, records }: Batch): Promise<{ results: Result[] }> {
  const known = await readKnown(tx, records);
  const [sentMs, receivedMs] = [Date.parse(sentAt), Date.parse(tx.now)];
  const merged: Merged = { changes: new Map(), losers: [] };
  const refusals = records.map((record) => refusalOf(tx, known, record));

  for (const [index, { sessionId, studentId, status, markedAt, rest }] of records.entries()) {
    const session = known.classes.get(sessionId);
    if (!session || refusals[index]) continue;
    const deviceMs = Date.parse(markedAt);
    const markedMs = correctedMs(deviceMs, sentMs, receivedMs);
    const mark: MarkRow = {
      sessionId,
      studentId,
      status,
      source: 'register',
      markedBy: tx.user.id,
      markedMs,
      deviceMs,
    };
    mergeInto(merged, known, session, mark, { rest, receivedMs });
  }
  await insertPastMarks(tx.db, merged.losers);
  await applyChanges(tx, [...merged.changes.values()]);

  const results = records.map(({ sessionId, studentId, status }, index): Result => {
    if (refusals[index]) return { sessionId, studentId, outcome: 'refused', message: refusals[index] };
    const key = keyOf(sessionId, studentId);
    const kept = merged.changes.get(key)?.after ?? known.standing.get(key);
    // Losing to a mark that says the same is nothing to tell the lecturer of.
    if (kept?.status === status) return { sessionId, studentId, outcome: 'saved' };
    return { sessionId, studentId, outcome: 'superseded', message: whyItLost(kept) };
  });
  return { results };
}

function whyItLost(kept: MarkRow | undefined): string {
  if (!kept?.status) return 'The mark was cleared later.';
  const label = STATUS_LABELS[kept.status];
  return kept.source === 'check-in'
    ? `They had checked in, so ${label} was kept.`
    : `A later mark, ${label}, was kept.`;
}

/**
 * A lecturer may mark a visitor from another group. But "the rest", on a phone with an old register, must not make an
 * absentee of someone who has changed group or gone on leave, and a substitute has that register and no more.
 */
function needsRegister({ user }: Tx, session: ClassRow, { rest, status }: Batch['records'][number]): boolean {
  return (!!rest && status === 'absent') || session.substituteId === user.id;
}

function refusalOf(tx: Tx, known: Known, record: Batch['records'][number]): string | undefined {
  const { sessionId, studentId } = record;
  const session = known.classes.get(sessionId);
  const enrolment = session && known.enrolments.get(keyOf(session.courseId, studentId));
  const bar = barToMarking(session, enrolment, known.standing.get(keyOf(sessionId, studentId)));
  if (bar || !session || !needsRegister(tx, session, record)) return bar;
  return known.registers.get(sessionId)?.has(studentId) ? undefined : 'Not on the register of this class.';
}

function mergeInto(
  { changes, losers }: Merged,
  known: Known,
  session: ClassRow,
  mark: MarkRow,
  arrival: Parameters<typeof replaces>[2],
): void {
  const key = rowOf(mark);
  const stored = known.standing.get(key);
  const standing = changes.get(key)?.after ?? stored;
  // A repeat keeps the time that it was first given, so it changes nothing.
  if (standing && [standing, ...(known.past.get(key) ?? [])].some((seen) => isSameMark(seen, mark))) return;

  if (standing && !replaces(mark, standing, arrival)) losers.push(mark);
  else {
    if (standing && standing !== stored) losers.push(standing);
    changes.set(key, { session, before: stored, after: mark });
  }
}

async function readKnown(tx: Tx, records: Batch['records']): Promise<Known> {
  const asked = [...new Set(records.map(({ sessionId }) => sessionId))];
  const studentIds = [...new Set(records.map(({ studentId }) => studentId))];
  await lockCoursesOf(tx.db, asked);
  const classes = await findTaughtClasses(tx, asked);
  const sessionIds = idsOf(classes);
  const enrolments = await enrolmentsAmong(tx.db, { courseIds: classes.map(({ courseId }) => courseId), studentIds });
  const standing = await standingMarks(tx.db, { sessionIds, studentIds });

  const times = standing.length > 0 ? [...new Set(records.map(({ markedAt }) => Date.parse(markedAt)))] : [];
  const past = groupBy(times.length > 0 ? await pastMarksMadeAt(tx.db, { sessionIds, times }) : [], rowOf);
  const registers = new Map<string, Set<string>>();
  for (const session of classes) {
    if (records.some((record) => record.sessionId === session.id && needsRegister(tx, session, record)))
      registers.set(session.id, new Set((await registerRows(tx.db, session)).map(({ studentId }) => studentId)));
  }
  return {
    registers,
    classes: mapById(classes),
    enrolments: new Map(enrolments.map((row) => [keyOf(row.courseId, row.studentId), row])),
    standing: new Map(standing.map((mark) => [rowOf(mark), mark])),
    past,
  };
}
