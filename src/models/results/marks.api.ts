import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { paperDistribution } from './distribution';
import { exam, paperLabel } from '../exams/exam';
import { byId, id, nothing, pageOf, paging } from '../base/fields';
import { applying, importReport } from '../imports/import-report';
import { LIMITS } from '../base/limits';
import { givenMark, markFields } from './mark';
import { scale } from './scale';
import { paperHeading, studentFields } from './result';
import { officeList } from '../sheets/office-list';

const markedPaper = z.object({
  ...paperHeading,
  status: exam.shape.status,
  /** Moderation, which publication adds to every mark. */
  addedMarks: z.number(),
  liftWithin: z.number(),
  scale,
});
export type MarkedPaper = z.output<typeof markedPaper>;

const gridRow = z.object({ ...studentFields, ...markFields });
export type GridRow = z.output<typeof gridRow>;

export const markChange = z.object({
  studentId: id,
  marks: z.nullable(givenMark),
  /** The mark last seen, null for a blank. */
  was: z._default(z.nullable(givenMark), null),
});
export type MarkChange = z.output<typeof markChange>;

export const markOutcome = z.object({
  studentId: id,
  outcome: z.enum(['saved', 'conflict', 'refused']),
  message: z.optional(z.string()),
  /** For a conflict: the mark that stands. */
  current: z.optional(z.object(markFields)),
});
export type MarkOutcome = z.output<typeof markOutcome>;

const read = {
  method: 'GET',
  who: ['teacher', 'exams'],
  offline: 'cache',
  tags: ['marks', 'exams', 'courses'],
} as const;

export const marksApi = {
  papers: officeList(
    {
      ...read,
      path: '/papers',
      summary: "The caller's papers that are being marked, then those that are published",
      input: z.object({ ...paging, examId: z.optional(id), status: z.optional(z.enum(['evaluating', 'published'])) }),
      reply: pageOf(z.extend(paperDistribution, { ...paperHeading, status: exam.shape.status })),
    },
    'Marking',
    {
      paper: { heading: 'Paper', value: paperLabel },
      examName: 'Exam',
      termName: 'Term',
      candidates: 'Candidates',
      marked: { heading: 'Marked', value: ({ candidates, blank }) => candidates - blank },
      status: 'Status',
    },
  ),
  grid: {
    ...read,
    path: '/papers/:id/marks',
    summary: "A paper's candidates and their marks, whole",
    input: byId,
    reply: z.extend(pageOf(gridRow), { paper: markedPaper }),
  },
  save: {
    method: 'PUT',
    path: '/papers/:id/marks',
    summary: 'Save marks: a number, AB, WH, or null to clear. One whose `was` is out of date is not saved',
    who: ['teacher', 'exams'],
    offline: 'queue',
    tags: ['marks'],
    input: z.object({ id, marks: z.array(markChange).check(z.maxLength(LIMITS.batchRows)) }),
    reply: z.object({ results: z.array(markOutcome) }),
  },
  sheet: {
    ...read,
    path: '/papers/:id/sheet',
    summary: "A paper's candidates and their marks, as a CSV file that can be imported again",
    offline: 'online',
    download: 'text/csv',
    input: byId,
    reply: nothing,
  },
  import: {
    method: 'POST',
    path: '/papers/:id/sheet',
    summary: 'Preview or import a sheet of marks',
    who: ['teacher', 'exams'],
    offline: 'online',
    tags: ['marks'],
    upload: true,
    input: z.object({ id, ...applying }),
    reply: importReport,
  },
} satisfies Api;
