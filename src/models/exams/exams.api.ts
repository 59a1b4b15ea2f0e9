import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { paperDistribution } from '../results/distribution';
import { exam, examForm, paper, paperLabel, scheduledPaper } from './exam';
import { asOpened, byId, date, id, instant, nothing, pageOf, paging } from '../base/fields';
import { officeList } from '../sheets/office-list';

/** An interim exam that is given no window takes no forms. */
const examDetails = {
  name: exam.shape.name,
  kind: z.optional(exam.shape.kind),
  formOpen: z.nullish(instant),
  formClose: z.nullish(instant),
};
const windowInOrder = z.refine<{ formOpen?: string | null; formClose?: string | null }>(
  ({ formOpen, formClose }) => !formOpen || !formClose || formOpen <= formClose,
  { path: ['formClose'], error: 'Forms cannot close before they open.' },
);

const sitting = { maxMarks: paper.shape.maxMarks, durationMinutes: z._default(paper.shape.durationMinutes, 120) };
const paperDetails = {
  ...sitting,
  name: z._default(paper.shape.name, ''),
  date: z._default(paper.shape.date, null),
  room: z._default(paper.shape.room, ''),
  weight: z._default(paper.shape.weight, null),
  /** Unless given, a new paper in a later term's final is a resit if its course has results. */
  retake: z.optional(z.boolean()),
  replacesIds: z.optional(paper.shape.replacesIds),
};

const examSummary = z.extend(exam, {
  /** Of the papers that concern the caller. */
  paperCount: z.number(),
  firstPaper: z.nullable(instant),
  lastPaper: z.nullable(instant),
  /** A student's own form. */
  formStatus: z.nullable(examForm.shape.status),
  /** For administrators. */
  formsWaiting: z.number(),
});
export type ExamSummary = z.output<typeof examSummary>;

const examDetail = z.extend(exam, {
  /** Those that a student may sit, those that a lecturer teaches, or all. Only a lecturer's have a count. */
  papers: z.array(z.extend(paper, { candidateCount: z.optional(z.number()) })),
  form: z.nullable(examForm),
  formCounts: z.optional(z.object({ submitted: z.number(), accepted: z.number(), rejected: z.number() })),
});
export type ExamDetail = z.output<typeof examDetail>;

const namedStudent = z.object({ id, name: z.string(), studentNo: z.nullable(z.string()) });
export type NamedStudent = z.output<typeof namedStudent>;

/** Two papers at once, and the first of the students who sit both. */
export const clash = z.object({
  papers: z.array(z.string()),
  studentCount: z.number(),
  students: z.array(namedStudent),
});
export type PaperClash = z.output<typeof clash>;

const read = {
  method: 'GET',
  who: ['student', 'teacher', 'exams'],
  offline: 'cache',
  tags: ['exams', 'courses'],
} as const;
const write = { who: ['exams'], offline: 'queue', tags: ['exams', 'papers'] } as const;

export const examsApi = {
  list: officeList(
    {
      ...read,
      path: '/exams',
      summary: "The caller's exams, the latest first. Only administrators see drafts",
      input: z.object({
        ...paging,
        termId: z.optional(id),
        status: z.optional(exam.shape.status),
        /** For a head, also those of their department, whose results they read. */
        withDepartment: z.optional(z.boolean()),
      }),
      reply: pageOf(examSummary),
    },
    'Exams',
    {
      name: 'Exam',
      termName: 'Term',
      firstPaper: { heading: 'Dates', kind: 'instant' },
      lastPaper: { heading: 'Last paper', kind: 'instant' },
      paperCount: 'Papers',
      formsWaiting: 'Forms',
      status: 'Status',
    },
  ),
  read: { ...read, path: '/exams/:id', summary: 'An exam with its papers', input: byId, reply: examDetail },
  schedule: {
    ...read,
    path: '/exam-schedule',
    summary: 'The papers that the caller sits or teaches, by default from today on',
    who: ['student', 'teacher'],
    input: z.object({ from: z.optional(date), to: z.optional(date) }),
    reply: pageOf(scheduledPaper),
  },
  clashes: {
    ...read,
    path: '/exams/:id/clashes',
    summary:
      'The students who have two papers at once, the largest clashes first, and the rooms that are taken or too small',
    who: ['exams'],
    // Costly, so it is not read again for each form that arrives.
    tags: ['papers', 'courses', 'timetable'],
    input: byId,
    reply: z.extend(pageOf(clash), { studentCount: z.number(), rooms: z.array(z.string()) }),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/exams',
    summary: 'Add an exam, as a draft. It is a final unless its kind is given',
    status: 201,
    input: z.object({ termId: id, ...examDetails }).check(windowInOrder),
    reply: exam,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/exams/:id',
    summary: 'Rename an exam, change its kind or move its form window',
    input: z.object({ id, ...examDetails, ...asOpened(examDetails) }).check(windowInOrder),
    reply: exam,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/exams/:id',
    summary: 'Delete an exam that has no forms',
    input: byId,
    reply: nothing,
  },
  setStatus: {
    ...write,
    method: 'POST',
    path: '/exams/:id/status',
    summary: 'Move an exam to its next status',
    offline: 'online',
    tags: ['exams', 'marks', 'results'],
    input: z.object({ id, status: exam.shape.status }),
    reply: exam,
  },
} satisfies Api;

const paperWrite = { ...write, tags: ['exams', 'papers', 'marks'] } as const;

export const papersApi = {
  list: officeList(
    {
      ...read,
      path: '/exams/:id/papers',
      summary: "An exam's papers in the order in which they are sat, with their numbers of candidates",
      who: ['exams'],
      input: z.object({ id, ...paging }),
      reply: pageOf(z.extend(paper, { candidateCount: z.number() })),
    },
    'Papers',
    {
      paper: { heading: 'Paper', value: paperLabel },
      retake: 'Resit',
      date: { heading: 'Starts', kind: 'instant' },
      durationMinutes: 'Length',
      room: 'Room',
      maxMarks: 'Out of',
      candidateCount: 'Candidates',
    },
  ),
  ofCourse: {
    ...read,
    path: '/courses/:id/papers',
    summary: "A course's ordinary papers in every exam, which a resit can name",
    who: ['exams'],
    tags: ['papers'],
    input: byId,
    reply: pageOf(z.object({ id, title: z.string(), kind: exam.shape.kind })),
  },
  rescaling: {
    ...read,
    path: '/papers/:id/rescaling',
    summary: "A marked paper's figures as they are, and under a new maximum with its marks rescaled or kept",
    who: ['exams'],
    offline: 'online',
    tags: ['marks'],
    input: z.object({ id, maxMarks: paper.shape.maxMarks }),
    reply: z.object({ now: paperDistribution, rescaled: paperDistribution, kept: z.nullable(paperDistribution) }),
  },
  create: {
    ...paperWrite,
    method: 'POST',
    path: '/exams/:id/papers',
    summary: 'Add a paper',
    status: 201,
    input: z.object({ id, courseId: id, ...paperDetails }),
    reply: paper,
  },
  createForTerm: {
    ...paperWrite,
    method: 'POST',
    path: '/exams/:id/term-papers',
    summary: "Add a paper for each of the term's courses that has none",
    offline: 'online',
    input: z.object({ id, ...sitting }),
    reply: z.object({ added: z.number() }),
  },
  update: {
    ...paperWrite,
    method: 'PUT',
    path: '/papers/:id',
    summary: 'Edit a paper',
    input: z.object({
      id,
      ...paperDetails,
      /** Needed to change the maximum of a paper that has marks. */
      existingMarks: z.nullish(z.enum(['rescale', 'keep'])),
      ...asOpened(paperDetails),
    }),
    reply: paper,
  },
  remove: {
    ...paperWrite,
    method: 'DELETE',
    path: '/papers/:id',
    summary: 'Delete a paper that has no marks',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
