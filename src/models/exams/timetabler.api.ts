import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { crowding, examPlan } from './exam-plan';
import { clash } from './exams.api';
import { byId, id, instant, nothing, pageOf } from '../base/fields';

/** Why a search ended with no clash-free timetable. */
export const blockage = z.object({
  /** False if a longer search might still find one. */
  isImpossible: z.boolean(),
  /** Sentences that name the papers and students in the way. */
  causes: z.array(z.string()),
  /** Null when more slots would not help. */
  slotsNeeded: z.nullable(z.number()),
});
export type Blockage = z.output<typeof blockage>;

const run = z.object({
  id,
  plan: examPlan,
  /** `stopped` means before there was any timetable. */
  state: z.enum(['searching', 'found', 'blocked', 'stopped', 'failed', 'applied']),
  /** The share of its time that has passed, from 0 to 1. */
  progress: z.number(),
  /** Of the best timetable so far. */
  crowding: z.nullable(crowding),
  blockage: z.nullable(blockage),
});
export type Run = z.output<typeof run>;

const preview = z.object({
  runId: id,
  /** Null for a paper that was added after the search. */
  papers: z.array(
    z.object({ id, slot: z.nullable(z.number()), candidates: z.number(), clashes: z.boolean(), moves: z.boolean() }),
  ),
  slots: z.array(z.object({ start: instant, seats: z.nullable(z.number()), used: z.number() })),
  studentCount: z.number(),
  proposed: crowding,
  /** Null while no paper has a time. */
  current: z.nullable(crowding),
  clashes: z.extend(pageOf(clash), { studentCount: z.number() }),
});
export type Preview = z.output<typeof preview>;

const ofRun = { id, runId: id };
// The search reports under its own tag alone, so that the costly preview is not read again every second.
const read = { method: 'GET', who: ['exams'], offline: 'online', tags: ['papers', 'courses'] } as const;
const write = { method: 'POST', who: ['exams'], offline: 'online', tags: ['timetabler', 'papers'] } as const;

export const timetablerApi = {
  progress: {
    ...read,
    path: '/exams/:id/timetabler',
    summary: "The exam's latest search, if any",
    tags: ['timetabler'],
    input: byId,
    reply: z.object({ run: z.nullable(run) }),
  },
  preview: {
    ...read,
    path: '/exams/:id/timetabler/:runId',
    summary: 'The proposed timetable beside the current dates, judged by who sits what now',
    input: z.object(ofRun),
    reply: preview,
  },
  options: {
    ...read,
    path: '/exams/:id/timetabler/:runId/papers/:paperId',
    summary: "For each slot, how many of a paper's students have another paper then",
    input: z.object({ ...ofRun, paperId: id }),
    reply: z.object({ clashing: z.array(z.number()) }),
  },
  start: {
    ...write,
    path: '/exams/:id/timetabler',
    summary: 'Search for a timetable, in place of any earlier search. No date changes until it is applied',
    // Not `papers`, or the preview of the search that this replaces would be asked for again.
    tags: ['timetabler'],
    status: 202,
    input: z.extend(examPlan, { id }),
    reply: run,
  },
  stop: {
    ...write,
    path: '/exams/:id/timetabler/:runId/stop',
    summary: 'Stop the search, and keep the best timetable so far',
    input: z.object(ofRun),
    reply: nothing,
  },
  move: {
    ...write,
    method: 'PUT',
    path: '/exams/:id/timetabler/:runId/papers/:paperId',
    summary: 'Move a paper within the proposed timetable',
    input: z.object({ ...ofRun, paperId: id, slot: z.int().check(z.gte(0)) }),
    reply: nothing,
  },
  apply: {
    ...write,
    path: '/exams/:id/timetabler/:runId/apply',
    tags: [...write.tags, 'exams'],
    summary:
      'Give the papers their proposed times. Clashes and overfull slots are refused unless their numbers are given',
    input: z.object({ ...ofRun, clashingStudents: z._default(z.int(), 0), overfullSlots: z._default(z.int(), 0) }),
    reply: z.object({ moved: z.number() }),
  },
} satisfies Api;
