import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { asOpened, byId, id, ids, instant, nothing, pageOf, paragraph, text } from '../../base/fields';
import { courseworkMarks } from '../rubric';
import { questionFigures } from './analysis';
import { attemptSummary } from './attempts.api';
import { quizQuestion } from './paper';
import { question, questionMarks } from './question';
import { questionEdit, questionSummary } from './questions.api';
import { MOST_ASKED, MOST_ATTEMPTS, MOST_HELD, MOST_MINUTES, quizSettings } from './quiz';

/** It asks `draw` questions at random: from those that the quiz has kept, and those now copied from the bank. */
const part = z.object({
  draw: z._default(z.int().check(z.gte(1)), 1),
  marks: questionMarks,
  keptIds: z._default(ids(MOST_HELD), () => []),
  bankIds: z._default(ids(MOST_HELD), () => []),
});
export type Part = z.output<typeof part>;

const details = z.extend(quizSettings, {
  title: text(),
  brief: z._default(paragraph(20_000), ''),
  /** When it closes. */
  dueAt: instant,
  unitId: z.nullish(id),
  groupId: z.nullish(id),
  groupDueTimes: z._default(z.array(z.object({ groupId: id, dueAt: instant })).check(z.maxLength(200)), () => []),
  gradesHeld: z._default(z.boolean(), false),
  parts: z.array(part).check(z.minLength(1, 'Add at least one question.'), z.maxLength(MOST_ASKED)),
});

const allowance = z.object({
  extraMinutes: z._default(z.int().check(z.gte(0), z.lte(MOST_MINUTES)), 0),
  extraAttempts: z._default(z.int().check(z.gte(0), z.lte(MOST_ATTEMPTS)), 0),
});
export type Allowance = z.output<typeof allowance>;

/** Its title, due time and marks are read as an assignment's, under the same id. */
const quiz = z.extend(quizSettings, {
  id,
  questionCount: z.number(),
  /** For a student. */
  own: z.optional(z.extend(allowance, { attempts: z.array(attemptSummary) })),
  /** For staff. `sharedWith` names the practice quizzes of the course that give away answers of a counted one. */
  design: z.optional(
    z.object({
      parts: z.array(part),
      questions: z.array(z.extend(questionSummary, { bankId: z.nullable(id) })),
      isStarted: z.boolean(),
      sharedWith: z.array(z.string()),
      allowances: z.array(z.extend(allowance, { studentId: id })),
    }),
  ),
});
export type Quiz = z.output<typeof quiz>;

const MEMBERS = ['student', 'teacher', 'records'] as const;
const read = {
  method: 'GET',
  who: ['teacher', 'records'],
  offline: 'cache',
  tags: ['quizzes', 'assignments'],
} as const;
const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['quizzes', 'assignments'] } as const;

/** Needed to let a practice quiz share a question with a counted one. */
const confirmed = z.optional(z.boolean());

export const quizzesApi = {
  read: {
    ...read,
    path: '/quizzes/:id',
    summary: "A quiz's settings, with a student's own attempts or, for staff, its questions",
    who: MEMBERS,
    input: byId,
    reply: quiz,
  },
  create: {
    ...write,
    method: 'POST',
    path: '/courses/:id/quizzes',
    summary: 'Set a quiz from questions in the bank, and tell its students',
    status: 201,
    input: z.extend(details, { id, confirmed, practice: z._default(z.boolean(), false) }),
    reply: quiz,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/quizzes/:id',
    summary: 'Edit a quiz. Once it is started, its parts can change only their marks',
    input: z.extend(details, { id, confirmed, ...asOpened(details.shape) }),
    reply: quiz,
  },
  question: {
    ...read,
    path: '/quizzes/:id/questions/:questionId',
    summary: "The quiz's copy of a question, with its answers",
    input: z.object({ id, questionId: id }),
    reply: z.extend(question, { id }),
  },
  mend: {
    ...write,
    method: 'PUT',
    path: '/quizzes/:id/questions/:questionId',
    summary: 'Mend a question or its key, and mark every attempt again',
    input: questionEdit,
    reply: z.object({ changedGrades: z.number() }),
  },
  analysis: {
    ...read,
    path: '/quizzes/:id/analysis',
    summary: "How each question did, over each student's first attempt",
    input: byId,
    reply: pageOf(questionFigures),
  },
  allow: {
    ...write,
    method: 'PUT',
    path: '/quizzes/:id/students/:studentId/allowance',
    summary: 'Give one student extra time or extra attempts',
    input: z.extend(allowance, { id, studentId: id }),
    reply: nothing,
  },
  practice: {
    ...read,
    path: '/quizzes/:id/practice',
    summary: 'The questions of a practice quiz with their answers, once it has opened',
    who: MEMBERS,
    input: byId,
    reply: z.object({ questions: z.array(quizQuestion) }),
  },
  practised: {
    ...write,
    method: 'POST',
    path: '/quizzes/:id/practice',
    summary: 'Record a round of practice, which the device marked; the best is kept',
    who: ['student'],
    input: z.object({ id, marks: courseworkMarks }),
    reply: nothing,
  },
} satisfies Api;
