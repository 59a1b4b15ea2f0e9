import * as z from 'zod/mini';
import { academicRecord, attempt } from './academic-record';
import type { Api } from '../base/contract';
import { officeList } from '../sheets/office-list';
import { distribution, paperDistribution } from './distribution';
import { exam, paperLabel } from '../exams/exam';
import { byId, id, instant, nothing, pageOf, paging, paragraph } from '../base/fields';
import { givenMark, MARK_CODES, markFields, markOf } from './mark';
import { examResult, paperHeading, RE_EVALUATION_STATUSES, result, studentFields } from './result';

const resultList = z.extend(pageOf(result), {
  /** A student's GPA: of the results that the exam asked for has made, or else cumulative. */
  gpa: z.optional(z.nullable(z.number())),
  exams: z.optional(z.array(examResult)),
});
export type ResultList = z.output<typeof resultList>;

const scope = { termId: z.optional(id), examId: z.optional(id), cohortId: z.optional(id) };
const paperFigures = z.extend(paperDistribution, { ...paperHeading, addedMarks: z.number(), liftWithin: z.number() });
export type PaperFigures = z.output<typeof paperFigures>;

export const reason = paragraph(1000).check(z.minLength(1));
const ofStudent = z.object({ studentId: z.optional(id) });

const reEvaluation = z.object({
  id,
  ...paperHeading,
  ...studentFields,
  ...markFields,
  reason: z.string(),
  requestedAt: instant,
  status: z.enum(RE_EVALUATION_STATUSES),
  answer: z.nullable(z.string()),
});
export type ReEvaluation = z.output<typeof reEvaluation>;

const read = { method: 'GET', offline: 'cache', tags: ['results'] } as const;
const write = { method: 'POST', offline: 'queue', tags: ['results'], reply: nothing } as const;

export const resultsApi = {
  list: officeList(
    {
      ...read,
      path: '/results',
      summary: "A student's published results, whole; or a page of the marks in the courses that the caller teaches",
      who: ['student', 'teacher', 'head', 'exams'],
      tags: ['results', 'marks'],
      input: z.object({
        ...paging,
        ...scope,
        paperId: z.optional(id),
        studentId: z.optional(id),
        /** Searches as the report does, where `q` also searches students. */
        papers: paging.q,
        /** A grade, or AB, WH or EX. */
        band: z.optional(paragraph(4)),
        /** Leaves out marks that are not yet published. */
        published: z.optional(z.boolean()),
      }),
      reply: resultList,
    },
    'Marks',
    {
      studentName: 'Student',
      studentNo: 'Number',
      paper: { heading: 'Paper', value: paperLabel },
      examName: 'Exam',
      termName: 'Term',
      marks: { heading: 'Mark', value: markOf },
      maxMarks: 'Out of',
      grade: 'Grade',
    },
  ),
  report: {
    ...read,
    path: '/reports/results',
    summary: 'The distribution of grades in each published paper, and over all that match',
    who: ['head', 'exams'],
    download: 'text/csv',
    input: z.object({ ...paging, ...scope, format: z.optional(z.enum(['json', 'csv'])) }),
    reply: z.extend(pageOf(paperFigures), { overall: distribution }),
  },
  transcript: {
    ...read,
    path: '/transcript',
    summary: "A student's academic record. An administrator names the student",
    who: ['student', 'exams'],
    input: ofStudent,
    reply: z.extend(academicRecord, { ...studentFields, highestPoint: z.number() }),
  },
  transcriptPdf: {
    ...read,
    path: '/transcript/pdf',
    summary: 'The record as a PDF, with a QR code that confirms it',
    who: ['student', 'exams'],
    offline: 'online',
    download: 'application/pdf',
    input: ofStudent,
    reply: nothing,
  },
} satisfies Api;

const beforePublishing = { ...read, who: ['exams'], tags: ['marks', 'exams'] } as const;

export const publishingApi = {
  readiness: {
    ...beforePublishing,
    path: '/exams/:id/readiness',
    summary: "An exam's blanks, absentees and distributions, the papers with blanks first",
    input: z.object({ id, ...paging }),
    reply: z.extend(pageOf(paperFigures), {
      exam,
      overall: distribution,
      studentCount: z.number(),
      formsWaiting: z.number(),
      /** Those with no candidates. */
      emptyPapers: z.array(z.string()),
    }),
  },
  candidates: officeList(
    {
      ...beforePublishing,
      path: '/exams/:id/candidates',
      summary: "Each candidate's mark in each paper, or only the blank, absent or withheld",
      input: z.object({ id, ...paging, only: z.optional(z.enum(['blank', ...MARK_CODES])) }),
      reply: pageOf(z.object({ ...paperHeading, ...studentFields, ...markFields })),
    },
    'Candidates',
    {
      studentName: 'Student',
      studentNo: 'Number',
      paper: { heading: 'Paper', value: paperLabel },
      examName: 'Exam',
      termName: 'Term',
      marks: { heading: 'Mark', value: markOf },
      maxMarks: 'Out of',
    },
  ),
  preview: {
    ...beforePublishing,
    path: '/exams/:id/preview/:studentId',
    summary: 'What one student will see of this exam once it is published',
    offline: 'online',
    input: z.object({ id, studentId: id }),
    reply: z.extend(resultList, { courses: z.array(attempt) }),
  },
} satisfies Api;

export const revisionsApi = {
  requests: officeList(
    {
      ...read,
      path: '/re-evaluations',
      summary: 'Requests for re-evaluation, the longest waiting first',
      who: ['exams'],
      input: z.object({ ...paging, status: z.optional(reEvaluation.shape.status) }),
      reply: pageOf(reEvaluation),
    },
    'Re-evaluations',
    {
      studentName: 'Student',
      studentNo: 'Number',
      paper: { heading: 'Paper', value: paperLabel },
      examName: 'Exam',
      termName: 'Term',
      marks: { heading: 'Mark', value: markOf },
      maxMarks: 'Out of',
      reason: 'Request',
      requestedAt: { heading: 'Asked', kind: 'instant' },
      status: 'Status',
      answer: 'Answer',
    },
  ),
  request: {
    ...write,
    path: '/papers/:id/re-evaluation',
    summary: 'Ask for a published mark to be looked at again',
    who: ['student'],
    status: 201,
    input: z.object({ id, reason }),
    reply: reEvaluation,
  },
  withdraw: {
    ...write,
    method: 'DELETE',
    path: '/papers/:id/re-evaluation',
    summary: 'Withdraw a request for re-evaluation that is still waiting',
    who: ['student'],
    input: byId,
  },
  uphold: {
    ...write,
    path: '/re-evaluations/:id/uphold',
    summary: 'Answer a request by keeping the mark',
    who: ['exams'],
    input: z.object({ id, reason }),
  },
  revise: {
    ...write,
    path: '/papers/:id/revisions',
    summary: 'Change or add a published mark, which revises the result and answers a waiting request',
    who: ['exams'],
    tags: ['results', 'marks'],
    input: z.object({ id, studentId: id, marks: givenMark, was: z.nullable(givenMark), reason }),
  },
} satisfies Api;
