import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, instant, nothing, pageOf, paging } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { exportable } from '../sheets/export';
import { signOffState } from './course-results.api';
import { marksApi } from './marks.api';
import { studentFields } from './result';
import { verdict } from './rule/outcome';
import { entries, scheme } from './rule/scheme';
import { officeList } from '../sheets/office-list';

const courseName = { courseId: id, courseCode: z.string(), courseTitle: z.string() };

const gradebookRow = z.object({
  ...studentFields,
  hasLeft: z.boolean(),
  /** Marks are as the marker gave them, before any moderation that is still to come. */
  entries,
  /** Their latest published attempt that has a grade, or else their first. */
  result: z.nullable(verdict),
});
export type GradebookRow = z.output<typeof gradebookRow>;

const gradebook = z.extend(pageOf(gradebookRow), {
  ...courseName,
  scheme,
  /** One for each of the scheme's pieces. */
  columns: z.array(z.object({ isOpen: z.boolean(), isHeld: z.boolean(), addedMarks: z.number() })),
  hasPlan: z.boolean(),
  isPublished: z.boolean(),
  /** No exam is left to publish its results. */
  awaitsOffice: z.boolean(),
  maySign: z.boolean(),
  signOff: z.object({ state: signOffState, signerName: z.nullable(z.string()), signedAt: z.nullable(instant) }),
});
export type Gradebook = z.output<typeof gradebook>;

/** A course that has no result yet, with only the marks that its student has been shown. */
const standing = z.object({
  ...courseName,
  subjectId: id,
  /** Whether the weight of everything that counts is known. */
  isForeseeable: z.boolean(),
  scheme,
  entries,
});
export type CourseStanding = z.output<typeof standing>;

export const GRADEBOOK_STATES = ['no-plan', 'to-sign', 'to-publish', 'published'] as const;

const read = {
  method: 'GET',
  who: ['teacher', 'head', 'exams'],
  offline: 'cache',
  tags: ['marks', 'assignments', 'results', 'exams', 'courses'],
} as const;

export const gradebookApi = {
  list: officeList(
    {
      ...read,
      path: '/gradebooks',
      summary: "The caller's courses with their plans, sign-offs and publication, the latest term first",
      tags: ['results', 'exams', 'courses'],
      input: z.object({ ...paging, termId: z.optional(id), state: z.optional(z.enum(GRADEBOOK_STATES)) }),
      reply: pageOf(
        z.object({
          ...courseName,
          termName: z.string(),
          termEnd: z.string(),
          weights: z.array(z.object({ name: z.string(), weight: z.number() })),
          signedAt: z.nullable(instant),
          isPublished: z.boolean(),
        }),
      ),
    },
    'Gradebooks',
    {
      courseCode: 'Course',
      courseTitle: 'Title',
      termName: 'Term',
      signedAt: { heading: 'Signed off', kind: 'instant' },
      isPublished: 'Published',
    },
  ),
  read: {
    ...read,
    path: '/courses/:id/gradebook',
    summary: "A course's students by its pieces of work and papers, whole",
    input: byId,
    reply: gradebook,
  },
  export: {
    ...read,
    path: '/courses/:id/gradebook/sheet',
    summary: 'The gradebook as a sheet that can be imported again',
    offline: 'online',
    download: 'text/csv',
    input: z.object({ id, ...exportable }),
    reply: nothing,
  },
  import: {
    method: 'POST',
    path: '/courses/:id/gradebook/sheet',
    summary: 'Preview or import marks for any of its pieces',
    who: ['teacher', 'exams'],
    offline: 'online',
    tags: ['marks', 'assignments'],
    upload: true,
    input: z.object({ id, ...applying }),
    reply: importReport,
  },
  saveWork: {
    ...marksApi.save,
    path: '/assignments/:id/marks',
    summary: 'Grade many students, with or without a submission. A mark whose `was` is out of date is not saved',
    who: ['teacher', 'records'],
    tags: ['assignments'],
  },
  signOff: {
    method: 'POST',
    path: '/courses/:id/sign-off',
    summary: 'Tell the exam office that the gradebook is complete and checked',
    who: ['teacher'],
    offline: 'online',
    tags: ['results'],
    input: byId,
    reply: nothing,
  },
  standings: {
    ...read,
    path: '/standings',
    summary: "The caller's courses that have no result yet, with their released marks",
    who: ['student'],
    tags: ['assignments', 'results', 'exams', 'courses'],
    input: nothing,
    reply: pageOf(standing),
  },
} satisfies Api;
