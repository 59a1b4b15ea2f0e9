import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, date, id, nothing, text } from '../base/fields';
import { credits } from '../courses/course';
import { shortfall, studyException } from './degree-audit';
import { curriculum, listedSubject } from './programme';

const earned = z.extend(listedSubject, { credits: z.number() });

/** The audit's answer, and all that it was worked out from, so that "what if" needs no connection. */
export const progress = z.object({
  eligible: z.boolean(),
  missing: z.array(shortfall),
  creditsEarned: z.number(),
  creditsRemaining: z.number(),
  /** The audit gave up its search, so less may be missing than it says. */
  isUnsettled: z.optional(z.boolean()),
  name: z.string(),
  curriculum: z.nullable(curriculum),
  gpa: z.nullable(z.number()),
  passed: z.array(earned),
  /** Being taken, or waiting for a result. */
  underWay: z.array(earned),
  exceptions: z.array(z.extend(studyException, { id, reason: z.string(), substituteCode: z.nullable(z.string()) })),
  transfers: z.array(z.object({ id, subjectId: id, source: z.string() })),
  degrees: z.array(z.object({ programmeName: z.string(), conferredOn: date })),
});
export type Progress = z.output<typeof progress>;

const exception = { who: ['records'], offline: 'online', tags: ['programmes'], reply: nothing } as const;
const transfer = { who: ['exams'], offline: 'online', tags: ['programmes', 'results', 'documents'] } as const;

export const progressApi = {
  read: {
    method: 'GET',
    path: '/students/:id/progress',
    summary: "The audit of a student's degree: whether they can graduate, and what is missing",
    who: ['student', 'records', 'exams'],
    offline: 'cache',
    tags: ['programmes', 'results', 'courses'],
    input: byId,
    reply: progress,
  },
  addException: {
    ...exception,
    method: 'POST',
    path: '/students/:id/exceptions',
    summary: 'Waive a required subject or a basket, or let `substituteId` stand in for a subject',
    status: 201,
    input: z.object({
      id,
      subjectId: z.nullish(id),
      basket: z.nullish(text(80)),
      substituteId: z.nullish(id),
      reason: text(500),
    }),
    reply: byId,
  },
  removeException: {
    ...exception,
    method: 'DELETE',
    path: '/students/:id/exceptions/:exceptionId',
    summary: 'Take back a waiver or a substitution',
    input: z.object({ id, exceptionId: id }),
  },
  addTransfer: {
    ...transfer,
    method: 'POST',
    path: '/students/:id/transfer-credits',
    summary: "Give credit for a subject passed elsewhere, by default the subject's own. It stays out of the GPA",
    status: 201,
    input: z.object({ id, subjectId: id, credits: z.nullish(credits), source: text() }),
    reply: byId,
  },
  removeTransfer: {
    ...transfer,
    method: 'DELETE',
    path: '/students/:id/transfer-credits/:creditId',
    summary: 'Take back transfer credit',
    input: z.object({ id, creditId: id }),
    reply: nothing,
  },
} satisfies Api;
