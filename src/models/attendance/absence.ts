import * as z from 'zod/mini';
import { addDays, covers, daysBetween, type DateSpan } from '../base/days';
import { date, id, instant } from '../base/fields';
import { storedFile } from '../files/files.api';
import { standingOf, type Status, type Tally } from './attendance';

export const ABSENCE_STATUSES = ['pending', 'approved', 'rejected', 'cancelled', 'withdrawn'] as const;
export type AbsenceStatus = (typeof ABSENCE_STATUSES)[number];
export const ABSENCE_STATUS_LABELS: Record<AbsenceStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  withdrawn: 'Approval withdrawn',
};

/** Any longer is leave from study, which is a status. */
export const MOST_ABSENCE_DAYS = 180;
export const MOST_IN_A_TEAM = 500;

export const absenceRequest = z.object({
  id,
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  from: date,
  to: date,
  reason: z.string(),
  file: z.nullable(storedFile),
  /** Granted without a request, as for a team. */
  byOffice: z.boolean(),
  status: z.enum(ABSENCE_STATUSES),
  note: z.string(),
  deciderName: z.nullable(z.string()),
  createdAt: instant,
});
export type AbsenceRequest = z.output<typeof absenceRequest>;

/** An approval is kept apart from the marks: it only changes how an absent or unmarked class is read. */
export function readsAsExcused(status: Status | null, isInApproval: boolean): boolean {
  return isInApproval && (status === null || status === 'absent');
}

/** `due` is the wall-clock time that holds for the student. */
interface DueWork {
  courseId: string;
  due: string;
}

/** What an approval would act on, for one student. */
export interface StudentTerm<Work extends DueWork = DueWork> {
  /** The dates that have been approved already. */
  approved: readonly DateSpan[];
  courses: readonly (Tally & { courseId: string; code: string })[];
  /** Their classes that are not cancelled. */
  classes: readonly { courseId: string; day: string; status: Status | null }[];
  /** Work that they still owe, or handed in late. */
  work: readonly Work[];
}

export interface CourseConsequence {
  courseId: string;
  code: string;
  /** Classes that are excused: those marked absent, and those not marked, such as coming ones. */
  absences: number;
  unmarked: number;
  before: number | null;
  after: number | null;
  wasFlagged: boolean;
  flagged: boolean;
}

export interface Consequences<Work = DueWork> {
  courses: CourseConsequence[];
  deadlines: (Work & { movedTo: string })[];
}

/** Later by the length of the absence, which gives back the days lost before it, and past any other absence too. */
function deadlineAfter(due: string, spans: readonly DateSpan[]): string {
  const span = spans.find((each) => covers(each, due.slice(0, 10)));
  if (!span) return due;
  return deadlineAfter(addDays(due.slice(0, 10), daysBetween(span.from, span.to) + 1) + due.slice(10), spans);
}

/** All that approving these dates does. The preview shows it, and the approval carries it out. */
export function consequencesOf<Work extends DueWork>(
  span: DateSpan,
  term: StudentTerm<Work>,
  threshold: number,
): Consequences<Work> {
  const excused = term.classes.filter(
    ({ day, status }) =>
      readsAsExcused(status, covers(span, day)) && !term.approved.some((other) => covers(other, day)),
  );
  const deadlines = term.work
    .filter(({ due }) => covers(span, due.slice(0, 10)))
    .map((work) => ({ ...work, movedTo: deadlineAfter(work.due, [span, ...term.approved]) }));

  const courses = term.courses.flatMap(({ courseId, code, ...tally }) => {
    const own = excused.filter((each) => each.courseId === courseId);
    if (own.length === 0 && !deadlines.some((work) => work.courseId === courseId)) return [];
    const absences = own.filter(({ status }) => status === 'absent').length;
    const before = standingOf(tally, threshold);
    const after = standingOf({ ...tally, absent: tally.absent - absences }, threshold);
    return {
      courseId,
      code,
      absences,
      unmarked: own.length - absences,
      before: before.percent,
      after: after.percent,
      wasFlagged: before.flagged,
      flagged: after.flagged,
    };
  });
  return { courses, deadlines };
}
