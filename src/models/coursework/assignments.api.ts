import * as z from 'zod/mini';
import { assignment, assignmentSummary, MOST_FILES, studentWork, submission } from './assignment';
import type { Api } from '../base/contract';
import { asOpened, byId, id, ids, instant, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { courseworkMarks as marks, criterion, MOST_CRITERIA } from './rubric';

const feedback = z.nullish(paragraph(10_000));
const details = z.object({
  title: text(),
  brief: paragraph(20_000),
  /** The brief is Markdown, with maths. */
  formatted: z.optional(z.boolean()),
  dueAt: instant,
  maxMarks: marks.check(z.gt(0)),
  fileIds: z.optional(ids(MOST_FILES)),
  unitId: z.nullish(id),
  groupId: z.nullish(id),
  /** Each later than `dueAt`. */
  groupDueTimes: z.optional(z.array(z.object({ groupId: id, dueAt: instant })).check(z.maxLength(200))),
  rubric: z.optional(z.array(criterion).check(z.maxLength(MOST_CRITERIA))),
  practice: z.optional(z.boolean()),
  gradesHeld: z.optional(z.boolean()),
});
const feedbackFileId = z.nullish(id);
const grade = {
  marks,
  feedback,
  feedbackFileId,
  /** One for each of the rubric's criteria, adding up to `marks`. */
  rubricMarks: z.optional(z.array(marks).check(z.maxLength(MOST_CRITERIA))),
  ...asOpened({ marks: z.nullable(marks), feedback, feedbackFileId }),
};
const ofStudent = z.object({ id, studentId: id });

const read = { method: 'GET', offline: 'cache', tags: ['assignments', 'courses'] } as const;
const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['assignments'] } as const;

export const assignmentsApi = {
  list: {
    ...read,
    path: '/assignments',
    summary: "The assignments of the caller's courses: those ahead, soonest first, then those past",
    who: ['student', 'teacher', 'records'],
    input: z.object({
      ...paging,
      courseId: z.optional(id),
      /**
       * For a student: still to do this term, awaiting marks, or marked. For staff: not yet due, with work to grade,
       * or past with none.
       */
      status: z.optional(z.enum(['due', 'submitted', 'graded'])),
    }),
    reply: pageOf(assignmentSummary),
  },
  read: {
    ...read,
    path: '/assignments/:id',
    summary: "An assignment with its brief, and a student's own versions",
    who: ['student', 'teacher', 'records'],
    input: byId,
    reply: assignment,
  },
  create: {
    ...write,
    method: 'POST',
    path: '/courses/:id/assignments',
    summary: "Set an assignment, and tell the course's students",
    status: 201,
    input: z.extend(details, { id }),
    reply: assignment,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/assignments/:id',
    summary: 'Edit an assignment, or release its held grades; students are told of those and of a new due time',
    input: z.extend(z.partial(details), {
      id,
      /** With a new `maxMarks`: whether the marks already given keep their share of it. */
      rescale: z.optional(z.boolean()),
      ...asOpened(details.shape),
    }),
    reply: assignment,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/assignments/:id',
    summary: 'Delete an assignment that has no submissions',
    input: byId,
    reply: nothing,
  },
  students: {
    ...read,
    path: '/assignments/:id/students',
    summary: 'The whole class, with who has and has not submitted',
    who: ['teacher', 'records'],
    input: byId,
    reply: pageOf(studentWork),
  },
  extend: {
    ...write,
    method: 'PUT',
    path: '/assignments/:id/students/:studentId/extension',
    summary: "Move one student's due time",
    input: z.extend(ofStudent, { dueAt: instant, ...asOpened({ dueAt: instant }) }),
    reply: nothing,
  },
  removeExtension: {
    ...write,
    method: 'DELETE',
    path: '/assignments/:id/students/:studentId/extension',
    summary: "Put a student back on the assignment's own due time",
    input: ofStudent,
    reply: nothing,
  },
  excuse: {
    ...write,
    method: 'PUT',
    path: '/assignments/:id/students/:studentId/excusal',
    summary: 'Excuse one student: it is not asked of them, and does not count',
    input: z.extend(ofStudent, { reason: z.nullish(paragraph(500)) }),
    reply: nothing,
  },
  removeExcusal: {
    ...write,
    method: 'DELETE',
    path: '/assignments/:id/students/:studentId/excusal',
    summary: 'Ask it of them again',
    input: ofStudent,
    reply: nothing,
  },
  exportWork: {
    ...read,
    path: '/assignments/:id/submissions.zip',
    summary: "Each student's newest work, or one group's, in a folder each",
    who: ['teacher', 'records'],
    offline: 'online',
    download: 'application/zip',
    input: z.object({ id, groupId: z.optional(id) }),
    reply: nothing,
  },
  exportMarks: {
    ...read,
    path: '/assignments/:id/marks',
    summary: "The class's marks as CSV",
    who: ['teacher', 'records'],
    offline: 'online',
    download: 'text/csv',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

export const submissionsApi = {
  submit: {
    ...write,
    method: 'POST',
    path: '/assignments/:id/submissions',
    summary: 'Submit text, up to 10 files or both as a new version, until it is graded',
    who: ['student'],
    status: 201,
    input: z
      .object({
        id,
        text: z.nullish(paragraph(100_000)),
        fileId: z.nullish(id),
        fileIds: z.optional(ids(MOST_FILES)),
        deviceTime: z.nullish(instant),
      })
      .check(
        z.refine(({ text, fileId, fileIds }) => !!text || !!fileId || !!fileIds?.length, {
          path: ['text'],
          error: 'Write your answer or attach a file.',
        }),
      ),
    reply: submission,
  },
  list: {
    ...read,
    path: '/assignments/:id/submissions',
    summary: "Each student's newest submission; a student gets their own",
    who: ['student', 'teacher', 'records'],
    input: z.object({ id, ...paging }),
    reply: pageOf(submission),
  },
  versions: {
    ...read,
    path: '/assignments/:id/students/:studentId/submissions',
    summary: "All of one student's versions, the newest first",
    who: ['teacher', 'records'],
    input: ofStudent,
    reply: pageOf(submission),
  },
  grade: {
    ...write,
    method: 'PUT',
    path: '/submissions/:id/grade',
    summary: "Give or change the marks of a student's newest version",
    input: z.object({ id, ...grade }),
    reply: submission,
  },
  gradeStudent: {
    ...write,
    method: 'PUT',
    path: '/assignments/:id/students/:studentId/grade',
    summary: "Grade a student's work, whether or not they handed anything in",
    input: z.extend(ofStudent, grade),
    reply: submission,
  },
  acceptDeviceTime: {
    ...write,
    method: 'PUT',
    path: '/submissions/:id/device-time',
    summary: "Judge lateness by the device's time, for work that waited offline; `accepted: false` undoes it",
    input: z.object({ id, accepted: z._default(z.boolean(), true) }),
    reply: submission,
  },
  removeGrade: {
    ...write,
    method: 'DELETE',
    path: '/submissions/:id/grade',
    summary: 'Take back the marks, which lets the student submit again',
    input: byId,
    reply: submission,
  },
} satisfies Api;
