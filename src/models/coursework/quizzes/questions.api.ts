import * as z from 'zod/mini';
import type { Api } from '../../base/contract';
import { asOpened, id, ids, nothing, pageOf, paging, paragraph } from '../../base/fields';
import { applying, importReport } from '../../imports/import-report';
import { kind, NAME_LENGTH, question } from './question';

export const questionSummary = z.object({ id, kind, name: z.string(), category: z.string(), marks: z.number() });
export type QuestionSummary = z.output<typeof questionSummary>;

/** The input of a route that edits a question. */
export const questionEdit = z.extend(question, {
  id,
  questionId: id,
  ...asOpened(z.omit(question, { pictures: true }).shape),
});

const read = { method: 'GET', who: ['teacher', 'records'], offline: 'cache', tags: ['quizzes'] } as const;
const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['quizzes'] } as const;

/** The bank belongs to a subject, and is reached through any of its courses. */
export const questionsApi = {
  list: {
    ...read,
    path: '/courses/:id/questions',
    summary: "The question bank of the course's subject",
    input: z.object({ id, ...paging, category: z.optional(paragraph(NAME_LENGTH)), kind: z.optional(kind) }),
    reply: z.extend(pageOf(questionSummary), { categories: z.array(z.string()) }),
  },
  read: {
    ...read,
    path: '/courses/:id/questions/:questionId',
    summary: 'A question with its answers',
    input: z.object({ id, questionId: id }),
    reply: z.extend(question, { id }),
  },
  create: {
    ...write,
    method: 'POST',
    path: '/courses/:id/questions',
    summary: 'Add a question to the bank',
    status: 201,
    input: z.extend(question, { id }),
    reply: questionSummary,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/courses/:id/questions/:questionId',
    summary: "Edit a question, in the bank and in this course's quizzes that nobody has started",
    input: questionEdit,
    reply: questionSummary,
  },
  remove: {
    ...write,
    method: 'POST',
    path: '/courses/:id/questions/removal',
    summary: 'Delete questions from the bank; quizzes keep their copies',
    input: z.object({ id, questionIds: ids() }),
    reply: nothing,
  },
  import: {
    ...write,
    method: 'POST',
    path: '/courses/:id/questions/import',
    summary: 'Preview or apply an import of Moodle XML, GIFT or Aiken',
    offline: 'online',
    upload: true,
    input: z.object({ id, apply: applying.apply }),
    reply: importReport,
  },
} satisfies Api;
