import { attendancePercent } from '../attendance/attendance';
import { groupBy } from '../base/group-by';
import { counted } from '../base/plural';
import { sum } from '../base/sum';

/** One piece of coursework, as it stands for one student. Times are in any one unit, such as epoch milliseconds. */
export interface CourseworkRecord {
  taskId: string;
  /** This student's own due time, after any extension. */
  dueAt: number;
  submittedAt: number | null;
  /** Marks over the most possible, from 0 to 1. Null until it is graded. */
  markShare: number | null;
}

export interface StudentRecord {
  studentId: string;
  /** Work that was due before they joined is not held against them. */
  joinedAt?: number;
  coursework: readonly CourseworkRecord[];
  /** `flagged` is below the college's threshold, and `lapsed` is absent from the last `LAPSE_CLASSES` in a row. */
  attendance?: { attended: number; held: number; flagged?: boolean; lapsed?: boolean };
}

export const LAPSE_CLASSES = 3;

export const RISK_LEVELS = ['high', 'medium', 'low', 'too_early'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export interface EarlyWarning {
  studentId: string;
  /** From 0 to 1, for ranking. Where it is too early to say, this is the risk of a student of whom nothing is known. */
  risk: number;
  level: RiskLevel;
  /** What counts against them, the weightiest first, such as "missed 2 of 3 assignments". */
  reasons: string[];
}

/** Points are log-odds. Each sign adds its points in proportion to how fully the student shows it. */
const POINTS = { start: -0.8, missed: 9, belowUsual: 4, belowClass: 0.9, late: 1.5, absent: 7 };
const USUAL_MARK = 0.75;
const USUAL_ATTENDANCE = 0.85;
/** Each task counts this much of the one after it, so that a recovery or a slide shows soon. */
const FADE = 0.7;
/** Everyone starts with this much ordinary record, so that one task or one class cannot say everything. */
const DOUBT = { tasks: 0.5, sessions: 4 };
/** A class is blended with this many ordinary students, so that a tiny one is no yardstick of its own. */
const ORDINARY = { students: 3, spread: 0.15 };
const MOST_SPREADS = 2.5;
const FEWEST_SESSIONS = 4;
const LEVEL_FROM = { high: 0.75, medium: 0.5 };

interface ClassNorm {
  handedIn: number;
  onTime: number;
  meanMark: number;
  spread: number;
}

interface Task extends CourseworkRecord {
  norm: ClassNorm;
}

interface Sign {
  points: number;
  reason: string;
}

/** Who in one course is likely to fail or drop out, from coursework and attendance alone. The highest risk is first. */
export function earlyWarnings(students: readonly StudentRecord[], now: number): EarlyWarning[] {
  const known = students.map((student) => ({ student, records: knownAt(student, now) }));
  const everyRecord = known.flatMap(({ records }) => records);
  const byTask = groupBy(everyRecord, ({ taskId }) => taskId);
  const norms = new Map([...byTask].map(([taskId, records]) => [taskId, normOf(records)]));
  const warnings = known.map(({ student, records }) => {
    // In this order V8 copies the record six times faster.
    const tasks = records.map((record) => ({ norm: norms.get(record.taskId) ?? normOf([]), ...record }));
    // Work that nobody has handed in was called off or collected on paper, and says nothing of any one student.
    return judge(
      student,
      tasks.filter(({ norm }) => norm.handedIn > 0),
    );
  });
  return warnings.sort((a, b) => RISK_LEVELS.indexOf(a.level) - RISK_LEVELS.indexOf(b.level) || b.risk - a.risk);
}

/**
 * The tasks that are due or already marked, the latest first, without anything that happened after `now`. Work caught
 * up from before joining counts for its mark, and is never late.
 */
function knownAt({ coursework, joinedAt = -Infinity }: StudentRecord, now: number): CourseworkRecord[] {
  return coursework
    .map((record) => ((record.submittedAt ?? now) > now ? { ...record, submittedAt: null, markShare: null } : record))
    .filter((record) => record.markShare !== null || (record.dueAt < now && record.dueAt >= joinedAt))
    .map((record) => (record.dueAt < joinedAt ? { ...record, submittedAt: record.dueAt } : record))
    .sort((a, b) => b.dueAt - a.dueAt || a.taskId.localeCompare(b.taskId));
}

function normOf(records: CourseworkRecord[]): ClassNorm {
  const handedIn = records.filter((record) => !isMissed(record));
  const marks = records.flatMap(({ markShare }) => markShare ?? []);
  const blend = (total: number, count: number, usual: number): number =>
    (total + ORDINARY.students * usual) / (count + ORDINARY.students);
  const meanMark = blend(sum(marks), marks.length, USUAL_MARK);
  return {
    handedIn:
      handedIn.length === 0 && records.length > ORDINARY.students ? 0 : blend(handedIn.length, records.length, 1),
    onTime: blend(handedIn.filter((record) => !isLate(record)).length, handedIn.length, 1),
    meanMark,
    spread: Math.sqrt(blend(sum(marks.map((mark) => (mark - meanMark) ** 2)), marks.length, ORDINARY.spread ** 2)),
  };
}

function judge({ studentId, attendance }: StudentRecord, tasks: Task[]): EarlyWarning {
  const signs = [missedWork(tasks), lowMarks(tasks), lateWork(tasks), absence(attendance)].filter(
    (sign) => sign !== null,
  );
  const scored = 1 / (1 + Math.exp(-POINTS.start - sum(signs.map(({ points }) => points))));
  const alarms = alarmsIn(attendance);
  if (signs.length + alarms.length === 0) return { studentId, risk: scored, level: 'too_early', reasons: [] };
  const risk = alarms.length > 0 ? Math.max(scored, LEVEL_FROM.medium) : scored;
  const reasons = signs.filter(({ points }) => points > 0).sort((a, b) => b.points - a.points);
  const level = risk >= LEVEL_FROM.high ? 'high' : risk >= LEVEL_FROM.medium ? 'medium' : 'low';
  return { studentId, risk, level, reasons: [...new Set([...reasons.map(({ reason }) => reason), ...alarms])] };
}

/** What puts a student on the list however good their marks are. */
function alarmsIn(attendance: StudentRecord['attendance']): string[] {
  return [
    attendance?.flagged ? describeAttendance(attendance) : [],
    attendance?.lapsed ? `absent from the last ${LAPSE_CLASSES} classes` : [],
  ].flat();
}

function describeAttendance({ attended, held }: { attended: number; held: number }): string {
  return `attendance ${attendancePercent(attended, held)}%`;
}

/** Missing what nearly everyone else handed in says far more than missing what many skipped. */
function missedWork(tasks: Task[]): Sign | null {
  const missed = tasks.filter(isMissed).length;
  if (missed === 0) return null;
  return {
    points: POINTS.missed * recentMean(tasks.map((task) => (isMissed(task) ? task.norm.handedIn ** 2 : 0))),
    reason: `missed ${outOf(missed, tasks.length)}`,
  };
}

function lowMarks(tasks: Task[]): Sign | null {
  const marked = tasks.flatMap(({ markShare, norm }) => (markShare === null ? [] : [{ mark: markShare, ...norm }]));
  if (marked.length === 0) return null;
  const points = marked.map(({ mark, meanMark, spread }) => {
    const spreadsBelow = Math.max(-MOST_SPREADS, Math.min((meanMark - mark) / spread, MOST_SPREADS));
    return POINTS.belowUsual * (USUAL_MARK - mark) + POINTS.belowClass * spreadsBelow;
  });
  const marks = marked.map(({ mark }) => mark);
  const average = percent(sum(marks) / marks.length);
  const latest = percent(marks[0] ?? 0);
  return {
    points: recentMean(points),
    reason: latest < average - 10 ? `latest mark ${latest}% (average ${average}%)` : `average mark ${average}%`,
  };
}

function lateWork(tasks: Task[]): Sign | null {
  const late = tasks.filter(isLate).length;
  if (late === 0) return null;
  return {
    points: POINTS.late * recentMean(tasks.map((task) => (isLate(task) ? task.norm.onTime : 0))),
    reason: `late with ${outOf(late, tasks.length)}`,
  };
}

function absence(attendance: StudentRecord['attendance']): Sign | null {
  if (!attendance || attendance.held < FEWEST_SESSIONS) return null;
  const { attended, held } = attendance;
  return {
    points: (POINTS.absent * (USUAL_ATTENDANCE * held - attended)) / (held + DOUBT.sessions),
    reason: describeAttendance(attendance),
  };
}

function isMissed({ submittedAt, markShare }: CourseworkRecord): boolean {
  return submittedAt === null && markShare === null;
}

function isLate({ submittedAt, dueAt }: CourseworkRecord): boolean {
  return submittedAt !== null && submittedAt > dueAt;
}

function recentMean(latestFirst: number[]): number {
  const weights = latestFirst.map((_, age) => FADE ** age);
  return sum(latestFirst.map((value, age) => value * FADE ** age)) / (sum(weights) + DOUBT.tasks);
}

function outOf(count: number, total: number): string {
  return `${count} of ${counted(total, 'assignment')}`;
}

function percent(share: number): number {
  return Math.round(100 * share);
}
