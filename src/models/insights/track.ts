import * as z from 'zod/mini';
import { date, id, instant } from '../base/fields';
import { hold } from '../fees/holds/holds';
import { studyStatus } from '../people/student';

const figure = z.nullable(z.number());

const courseMarks = z.object({
  /** Of the work that has been marked and shown. */
  percent: figure,
  /** Once the result is published. */
  grade: z.nullable(z.string()),
  outlook: z.nullable(
    z.object({
      /** The one piece that is still to come. Null when there are several, and each need is a percentage of them all. */
      piece: z.nullable(z.object({ name: z.string(), maxMarks: z.number() })),
      /** The grade with 0 in all that remains. */
      secured: z.string(),
      /** The better grades within reach, the lowest first. */
      needs: z.array(z.object({ grade: z.string(), least: z.number(), percent: z.number(), isPass: z.boolean() })),
    }),
  ),
});
export type CourseMarks = z.output<typeof courseMarks>;

const trackedCourse = z.object({
  id,
  code: z.string(),
  title: z.string(),
  attendance: z.optional(
    z.object({ attended: z.number(), held: z.number(), percent: figure, flagged: z.boolean(), remaining: z.number() }),
  ),
  marks: z.optional(courseMarks),
});
export type TrackedCourse = z.output<typeof trackedCourse>;

/** How one student is doing. A part that the reader may not see is absent. */
export const track = z.object({
  name: z.string(),
  status: studyStatus,
  courses: z.array(trackedCourse),
  attendance: z.optional(z.object({ percent: figure, flagged: z.boolean(), threshold: z.number() })),
  results: z.optional(
    z.object({
      gpa: figure,
      creditsEarned: z.number(),
      failedCodes: z.array(z.string()),
      /** Those of the latest term that has any. */
      latest: z.array(z.object({ code: z.string(), title: z.string(), grade: z.nullable(z.string()) })),
    }),
  ),
  fees: z.optional(
    z.object({
      toPay: z.number(),
      overdue: z.number(),
      credit: z.number(),
      next: z.nullable(z.object({ amount: z.number(), dueDate: date })),
    }),
  ),
  holds: z.array(hold),
  degree: z.optional(
    z.object({
      name: z.string(),
      eligible: z.boolean(),
      creditsEarned: z.number(),
      creditsUnderWay: z.number(),
      creditsRemaining: z.number(),
      /** The audit gave up its search, so fewer credits may remain than it says. */
      isUnsettled: z.optional(z.boolean()),
      /** Once the courses under way are passed. */
      remainingThen: z.number(),
      /** The lowest that the degree allows, while the student's is below it. */
      gpaNeeded: figure,
    }),
  ),
  /** Terms that the student can register for just now, and has no course in. */
  toRegister: z.array(z.object({ id, name: z.string(), closes: instant })),
});
export type Track = z.output<typeof track>;

export const GUARDIAN_PARTS = ['attendance', 'results', 'fees'] as const;
export type GuardianPart = (typeof GUARDIAN_PARTS)[number];
export const GUARDIAN_PART_LABELS: Record<GuardianPart, string> = {
  attendance: 'Attendance',
  results: 'Marks and results',
  fees: 'Fees, with Pay',
};
