import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { byId, id, ids, instant, nothing, pageOf, paragraph } from '../../base/fields';
import { review, shownQuestion } from './paper';
import { questionMarks } from './question';
import { MOST_ASKED } from './quiz';
import { response } from './scoring';

export const attemptSummary = z.object({
  id,
  studentId: id,
  number: z.number(),
  startedAt: instant,
  /** By the server's clock. */
  endsAt: instant,
  finishedAt: z.nullable(instant),
  /** Null until it is finished and its essays are marked, and for a student while grades are held. */
  marks: z.nullable(z.number()),
});
export type AttemptSummary = z.output<typeof attemptSummary>;

/** `givenAt` is by the device's reckoning of the server's clock. Of two answers to one question, the later stands. */
const givenAnswer = z.extend(response, { givenAt: instant });
export type GivenAnswer = z.output<typeof givenAnswer>;

const attemptQuestion = z.extend(shownQuestion, {
  answer: z.optional(givenAnswer),
  /** It arrived after the end, and does not count. */
  lateAnswer: z.optional(z.extend(givenAnswer, { receivedAt: instant, declined: z.boolean() })),
  /** For a student, only once the quiz shows its answers. */
  review: z.optional(review),
  comment: z.optional(z.string()),
  /** For staff. */
  guide: z.optional(z.string()),
  markedByHand: z.optional(z.boolean()),
});
export type AttemptQuestion = z.output<typeof attemptQuestion>;

const attempt = z.extend(attemptSummary, {
  quizId: id,
  title: z.string(),
  studentName: z.string(),
  outOf: z.number(),
  questions: z.array(attemptQuestion),
  /** For staff: from when its student could have seen the right answers. */
  answersShownAt: z.optional(instant),
});
export type Attempt = z.output<typeof attempt>;

const ofQuestion = { id, position: z.int().check(z.gte(0), z.lt(MOST_ASKED)) };
const read = { method: 'GET', offline: 'cache', tags: ['quizzes', 'assignments'] } as const;
const write = { offline: 'queue', tags: ['quizzes', 'assignments'] } as const;

export const attemptsApi = {
  start: {
    method: 'POST',
    path: '/quizzes/:id/attempts',
    summary: 'Start an attempt, or give the one that is under way',
    who: ['student'],
    offline: 'online',
    tags: ['quizzes'],
    status: 201,
    input: byId,
    reply: byId,
  },
  list: {
    ...read,
    path: '/quizzes/:id/attempts',
    summary: "The class's attempts, with the late answers that wait for a decision",
    who: ['teacher', 'records'],
    input: byId,
    reply: pageOf(z.extend(attemptSummary, { lateAnswers: z.number(), lastLateAt: z.nullable(instant) })),
  },
  read: {
    ...read,
    path: '/quiz-attempts/:id',
    summary: "An attempt's questions and answers",
    who: ['student', 'teacher', 'records'],
    input: byId,
    reply: attempt,
  },
  answer: {
    method: 'PUT',
    path: '/quiz-attempts/:id/answers/:position',
    summary: 'Answer one question. After the end it is kept as late',
    who: ['student'],
    offline: 'queue',
    // With a tag, every tap in a full hall would fetch the whole paper again.
    tags: [],
    input: z.extend(givenAnswer, ofQuestion),
    reply: z.object({ late: z.boolean(), receivedAt: instant }),
  },
  finish: {
    ...write,
    method: 'POST',
    path: '/quiz-attempts/:id/finish',
    summary: 'Hand an attempt in, which marks it',
    who: ['student'],
    input: byId,
    reply: nothing,
  },
  mark: {
    ...write,
    method: 'PUT',
    path: '/quiz-attempts/:id/marks/:position',
    summary: "Mark an essay, or overrule the key on one answer; null marks go back to the key's",
    who: ['teacher', 'records'],
    input: z.object({ ...ofQuestion, marks: z.nullable(questionMarks), comment: z._default(paragraph(10_000), '') }),
    reply: nothing,
  },
  decideLate: {
    ...write,
    method: 'PUT',
    path: '/quizzes/:id/late-answers',
    summary: 'Accept or decline the late answers of these attempts',
    who: ['teacher', 'records'],
    input: z.object({
      id,
      attemptIds: ids(),
      accepted: z.boolean(),
      /** When the last one that the lecturer has seen arrived. Any later one still waits. */
      upTo: instant,
    }),
    reply: nothing,
  },
} satisfies Api;
