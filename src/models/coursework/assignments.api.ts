import * as z from 'zod/mini';
import { assignment, assignmentSummary, studentWork, submission } from './assignment';
import type { Api } from '../base/contract';
import { asOpened, byId, id, instant, nothing, pageOf, paging, paragraph, text } from '../base/fields';

const marks = z.number().check(z.gte(0), z.lte(10_000), z.multipleOf(0.01, 'Use at most two decimals.'));
const feedback = z.nullish(paragraph(10_000));
const details = z.object({ title: text(), brief: paragraph(20_000), dueAt: instant, maxMarks: marks.check(z.gt(0)) });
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
    summary: 'Edit an assignment; students are told of a new due time',
    input: z.extend(z.partial(details), { id, ...asOpened(details.shape) }),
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
    input: z.extend(ofStudent, { dueAt: instant }),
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
    summary: 'Submit text, a file or both as a new version, until it is graded',
    who: ['student'],
    status: 201,
    input: z
      .object({ id, text: z.nullish(paragraph(100_000)), fileId: z.nullish(id), deviceTime: z.nullish(instant) })
      .check(
        z.refine(({ text, fileId }) => !!text || !!fileId, {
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
    input: z.object({ id, marks, feedback, ...asOpened({ marks: z.nullable(marks), feedback }) }),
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
