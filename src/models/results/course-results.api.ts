import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, ids, nothing, pageOf, paging, paragraph } from '../base/fields';
import { credits } from '../courses/course';
import { exam } from '../exams/exam';
import { exportable } from '../sheets/export';
import { attempt } from './academic-record';
import { studentFields } from './result';
import { reason } from './results.api';
import { verdict } from './rule/outcome';
import { entries, scheme } from './rule/scheme';
import { percentage } from './scale';
import { officeList } from '../sheets/office-list';

const courseName = { courseId: id, courseCode: z.string(), courseTitle: z.string() };

export const signOffState = z.enum(['none', 'signed', 'changed']);
export type SignOffState = z.output<typeof signOffState>;

/** What publishing would do in one course. */
const courseOutlook = z.object({
  ...courseName,
  /** `waits` for another exam, named in `waitsFor`. `marks` shows marks and gives no result. */
  effect: z.enum(['results', 'revises', 'resit', 'waits', 'marks']),
  waitsFor: z.nullable(z.string()),
  credits: z.nullable(z.number()),
  weights: z.array(z.object({ name: z.string(), weight: z.number() })),
  resultCount: z.number(),
  passCount: z.number(),
  signOff: signOffState,
  /** Each stops publication. */
  obstacles: z.array(z.string()),
  remarks: z.array(z.string()),
  /** Why the office must say whether its papers here are a further part or a resit. */
  question: z.nullable(z.string()),
});
export type CourseOutlook = z.output<typeof courseOutlook>;

/** A student who would get no grade, or a zero for something that they did not hand in or sit. */
const namedCase = z.object({ ...studentFields, ...courseName, ...verdict.shape, zeros: z.array(z.string()) });
export type NamedCase = z.output<typeof namedCase>;

const namesakeSubject = z.object({ id, code: z.string() });
const namesakes = z.object({ title: z.string(), one: namesakeSubject, other: namesakeSubject });
export type Namesakes = z.output<typeof namesakes>;

const outlook = z.extend(pageOf(courseOutlook), {
  resultCount: z.number(),
  studentCount: z.number(),
  obstacleCount: z.number(),
  questionCount: z.number(),
  unsignedCount: z.number(),
  noGradeCount: z.number(),
  zeroCount: z.number(),
  /** Two subjects of one title in which one student would hold results. */
  namesakes: z.array(namesakes),
  /** The first of those that `cases` lists. */
  firstCases: z.array(namedCase),
});
export type Outlook = z.output<typeof outlook>;

const shownResult = z.extend(verdict, { credits: z.number(), subject: z.string() });

const revisionPreview = z.object({
  obstacles: z.array(z.string()),
  total: z.number(),
  /** The first 500. */
  items: z.array(
    z.object({
      ...studentFields,
      courseCode: z.string(),
      examName: z.nullable(z.string()),
      before: z.nullable(shownResult),
      after: z.nullable(shownResult),
    }),
  ),
  /** Sent back with the revision, it refuses one that has come to differ from this preview. */
  seen: z.string(),
});
export type RevisionPreview = z.output<typeof revisionPreview>;

const courseRevision = {
  id,
  /** For one student alone. */
  studentId: z.optional(id),
  /** Work it out again from today's plan, coursework and marks. Otherwise only the subject and credits are renewed. */
  recalculate: z._default(z.boolean(), true),
  credits: z.nullish(credits),
  /** Ordinary papers that were really resits. */
  resitPaperIds: z._default(ids(20), []),
};
const kindRevision = { id, kind: exam.shape.kind };
const decided = { reason, seen: z.optional(paragraph(64)) };
const revised = z.object({ revised: z.number() });

const preview = {
  method: 'GET',
  who: ['exams'],
  offline: 'online',
  tags: ['marks', 'exams', 'results', 'assignments', 'courses'],
} as const;
const decide = {
  method: 'POST',
  who: ['exams'],
  offline: 'online',
  tags: ['results', 'marks', 'exams'],
  reply: nothing,
} as const;
const cases = {
  input: z.object({ id, ...paging, only: z.optional(z.enum(['no-grade', 'zeros'])) }),
  reply: pageOf(namedCase),
};

export const outlookApi = {
  ofExam: {
    ...preview,
    path: '/exams/:id/outlook',
    summary: 'What publishing an exam would do in each of its courses, those with something in the way first',
    input: z.object({ id, ...paging }),
    reply: outlook,
  },
  examCases: {
    ...preview,
    ...cases,
    path: '/exams/:id/cases',
    summary: 'Who would get no grade from publishing an exam, or a zero for something missed',
  },
  ofCourse: {
    ...preview,
    path: '/courses/:id/outlook',
    summary: 'The same for publishing a course that has no final',
    input: z.object({ id, ...paging }),
    reply: outlook,
  },
  courseCases: { ...preview, ...cases, path: '/courses/:id/cases', summary: 'The same for a course that has no final' },
  publishCourse: {
    ...decide,
    path: '/courses/:id/publish',
    summary: "Publish a course's results, where no exam is left to do so",
    input: byId,
    reply: z.object({ published: z.number() }),
  },
  sayRole: {
    ...decide,
    path: '/exams/:id/paper-roles',
    summary: "Say whether these courses' papers in an exam are a further part or a resit",
    tags: ['exams', 'papers', 'marks'],
    input: z.object({ id, courseIds: ids(5000), role: z.enum(['part', 'resit']) }),
  },
  sayDistinct: {
    ...decide,
    path: '/subjects/:id/distinct',
    summary: 'Say that two subjects of one title are not the same',
    tags: ['courses'],
    input: z.object({ id, otherId: id }),
  },
  moderate: {
    ...decide,
    method: 'PUT',
    path: '/papers/:id/moderation',
    summary: 'Add marks to an unpublished paper, or lift results that are just short of a pass',
    input: z.object({
      id,
      addedMarks: z._default(z.number().check(z.gte(0), z.multipleOf(0.01, 'Use at most two decimals.')), 0),
      liftWithin: z._default(percentage.check(z.lte(10)), 0),
      reason,
    }),
  },
  excuse: {
    ...decide,
    method: 'PUT',
    path: '/papers/:id/excusals/:studentId',
    summary: 'Excuse a student from an unpublished paper, or take that back',
    input: z.object({ id, studentId: id, excused: z._default(z.boolean(), true), reason }),
  },
  board: {
    ...preview,
    path: '/exams/:id/board',
    summary: "Students by courses, for the exam board: the term's results, with those that this exam would make",
    who: ['head', 'exams'],
    download: 'text/csv',
    input: z.object({ id, ...paging, cohortId: z.optional(id), ...exportable }),
    reply: z.extend(
      pageOf(
        z.object({
          ...studentFields,
          /** One for each of `courses`. */
          cells: z.array(z.nullable(verdict)),
          gpa: z.nullable(z.number()),
          creditsEarned: z.number(),
          failCount: z.number(),
        }),
      ),
      { courses: z.array(z.object({ ...courseName, resit: z.boolean() })), exam },
    ),
  },
} satisfies Api;

export const courseResultsApi = {
  working: {
    method: 'GET',
    path: '/courses/:id/working',
    summary:
      "A student's published attempts at a course, each with what it was worked out from. Staff name the student",
    who: ['student', 'teacher', 'head', 'exams'],
    offline: 'cache',
    tags: ['results'],
    input: z.object({ id, studentId: z.optional(id) }),
    reply: z.extend(pageOf(z.extend(attempt, { scheme, entries })), { studentName: z.nullable(z.string()) }),
  },
  reviews: officeList(
    {
      ...preview,
      path: '/result-reviews',
      summary: "Courses whose results from 1.0.0 today's rules would give otherwise",
      input: z.object(paging),
      reply: pageOf(z.object({ ...courseName, termName: z.string(), changeCount: z.number() })),
    },
    'Results to review',
    { courseCode: 'Course', courseTitle: 'Title', termName: 'Term', changeCount: 'Would change' },
  ),
  keep: {
    ...decide,
    path: '/result-reviews/keep',
    summary: 'Take courses off that list, and keep their results as they were published',
    input: z.object({ courseIds: ids(5000), reason }),
  },
  previewMark: {
    ...preview,
    path: '/papers/:id/revision',
    summary: "What revising a published mark would do to the student's result",
    input: z.object({ id, studentId: id, mark: paragraph(12) }),
    reply: revisionPreview,
  },
  previewCourse: {
    ...preview,
    path: '/courses/:id/revision',
    summary: "What revising a course's results would change",
    input: z.object(courseRevision),
    reply: revisionPreview,
  },
  reviseCourse: {
    ...decide,
    path: '/courses/:id/revisions',
    summary: "Revise a course's results, or one student's",
    tags: ['results', 'marks', 'exams', 'courses'],
    input: z.object({ ...courseRevision, ...decided }),
    reply: revised,
  },
  previewKind: {
    ...preview,
    path: '/exams/:id/kind',
    summary: 'What correcting the kind of a published exam would change',
    input: z.object(kindRevision),
    reply: revisionPreview,
  },
  reviseKind: {
    ...decide,
    path: '/exams/:id/kind',
    summary: "Correct the kind of a published exam, which revises its courses' results",
    input: z.object({ ...kindRevision, ...decided }),
    reply: revised,
  },
  failIncomplete: {
    ...decide,
    path: '/courses/:id/students/:studentId/fail',
    summary: 'Make an incomplete result F, or take that back',
    input: z.object({ id, studentId: id, failed: z._default(z.boolean(), true), reason }),
  },
} satisfies Api;
