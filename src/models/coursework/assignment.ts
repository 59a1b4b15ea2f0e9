import * as z from 'zod/mini';
import { id, instant } from '../base/fields';
import { storedFile } from '../files/files.api';
import { criterion, scoredCriterion } from './rubric';

/** On a brief, and in a submission. */
export const MOST_FILES = 10;

/** What a list shows of a submission. */
const submissionSummary = z.object({
  id,
  version: z.number(),
  submittedAt: instant,
  late: z.boolean(),
  status: z.enum(['submitted', 'graded']),
  marks: z.nullable(z.number()),
  /** A grade for which nothing was handed in. */
  direct: z.boolean(),
});
export type SubmissionSummary = z.output<typeof submissionSummary>;

export const submission = z.extend(submissionSummary, {
  assignmentId: id,
  studentId: id,
  text: z.nullable(z.string()),
  fileIds: z.array(id),
  files: z.array(storedFile),
  /** The first of its files. */
  fileId: z.nullable(id),
  fileUrl: z.nullable(z.string()),
  file: z.optional(storedFile),
  /** When Submit was pressed, by the device's clock. It counts only once a lecturer accepts it. */
  deviceTime: z.nullable(instant),
  /** When the server received it. `submittedAt` differs from it while the device's time is accepted. */
  receivedAt: instant,
  feedback: z.nullable(z.string()),
  feedbackFileId: z.nullable(id),
  feedbackFile: z.optional(storedFile),
  rubric: z.array(scoredCriterion),
});
export type Submission = z.output<typeof submission>;

export const assignmentSummary = z.object({
  id,
  courseId: id,
  courseCode: z.string(),
  courseTitle: z.string(),
  title: z.string(),
  groupId: z.nullable(id),
  groupName: z.nullable(z.string()),
  isQuiz: z.boolean(),
  practice: z.boolean(),
  /** No grade reaches a student until this is turned off. */
  gradesHeld: z.boolean(),
  /** For a student, their own. */
  dueAt: instant,
  maxMarks: z.number(),
  /** For a student. */
  extended: z.optional(z.boolean()),
  excused: z.optional(z.boolean()),
  /** For a student: their newest, if any. */
  submission: z.optional(submissionSummary),
  /** For staff. `missing` counts current students who owe it. */
  counts: z.optional(z.object({ submitted: z.number(), toGrade: z.number(), missing: z.number() })),
});
export type AssignmentSummary = z.output<typeof assignmentSummary>;

/** A student has their `versions`, the newest first. */
export const assignment = z.extend(assignmentSummary, {
  unitId: z.nullable(id),
  brief: z.string(),
  formatted: z.boolean(),
  fileIds: z.array(id),
  files: z.array(storedFile),
  rubric: z.array(criterion),
  /** For staff. */
  groupDueTimes: z.optional(z.array(z.object({ groupId: id, dueAt: instant }))),
  versions: z.optional(z.array(submission)),
});
export type Assignment = z.output<typeof assignment>;

/** One student's line in an assignment's class list. */
export const studentWork = z.object({
  studentId: id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  /** They have left the course, and are listed for what they submitted. */
  withdrawn: z.boolean(),
  dueAt: instant,
  extended: z.boolean(),
  excused: z.boolean(),
  /** The groups that they are in now. */
  groupIds: z.array(id),
  submission: z.optional(submissionSummary),
});
export type StudentWork = z.output<typeof studentWork>;

/** An extension never brings a deadline forward, even if the assignment's own is later moved past it. */
export function deadlineOf(dueAt: string, extendedTo: string | null): { dueAt: string; extended: boolean } {
  return extendedTo !== null && extendedTo > dueAt ? { dueAt: extendedTo, extended: true } : { dueAt, extended: false };
}

export function screenOf({ id, isQuiz }: Pick<AssignmentSummary, 'id' | 'isQuiz'>): string {
  return `/${isQuiz ? 'quizzes' : 'assignments'}/${id}`;
}

/** Exactly the due time is on time. */
export function isLate(receivedAt: string, dueAt: string): boolean {
  return receivedAt > dueAt;
}

export function marksProblem(marks: number, maxMarks: number): string | undefined {
  return marks > maxMarks ? `Enter ${maxMarks} or less.` : undefined;
}

export type WorkState = 'due' | 'missing' | 'submitted' | 'graded' | 'excused';

export const WORK_STATE_LABELS: Record<WorkState, string> = {
  due: 'Not submitted',
  missing: 'Overdue',
  submitted: 'Submitted',
  graded: 'Graded',
  excused: 'Excused',
};

export type Standing = Pick<AssignmentSummary, 'dueAt' | 'submission' | 'excused'>;

export function stateOf({ dueAt, submission, excused }: Standing, now: string): WorkState {
  if (excused) return 'excused';
  return submission?.status ?? (isLate(now, dueAt) ? 'missing' : 'due');
}

/** What is still ahead comes first, the soonest at the top; then what is past, the latest at the top. */
export function byUrgency(now: string): (a: { dueAt: string }, b: { dueAt: string }) => number {
  return (a, b) => {
    const [aIsPast, bIsPast] = [isLate(now, a.dueAt), isLate(now, b.dueAt)];
    if (aIsPast !== bIsPast) return aIsPast ? 1 : -1;
    return (Date.parse(a.dueAt) - Date.parse(b.dueAt)) * (aIsPast ? -1 : 1);
  };
}

/** What a student may know of their work while its grades are held: that they handed it in, if they did. */
export function withoutGrade<Work extends SubmissionSummary>(work: Work | undefined): Work | undefined {
  if (!work || work.direct) return undefined;
  const hidden = { feedback: null, feedbackFileId: null, feedbackFile: undefined, rubric: [] };
  return { ...work, ...('feedback' in work && hidden), status: 'submitted', marks: null };
}
