import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, instant, nothing, pageOf, paging, paragraph, text } from '../base/fields';

/** `lecturers` is a student's question to them alone, and `student` a message from staff to one student. */
export const AUDIENCES = ['class', 'lecturers', 'student'] as const;

const threadSummary = z.object({
  id,
  courseId: id,
  courseCode: z.string(),
  assignmentId: z.nullable(id),
  assignmentTitle: z.nullable(z.string()),
  title: z.string(),
  audience: z.enum(AUDIENCES),
  authorId: id,
  authorName: z.string(),
  /** The student of a private thread. */
  studentName: z.nullable(z.string()),
  lastPostAt: instant,
  replies: z.number(),
  /** `waiting`: a student asked, and no lecturer has replied. */
  status: z.enum(['waiting', 'open', 'answered']),
});
export type ThreadSummary = z.output<typeof threadSummary>;

const post = z.object({
  id,
  authorId: id,
  authorName: z.string(),
  byStaff: z.boolean(),
  isAnswer: z.boolean(),
  createdAt: instant,
  body: z.string(),
});
export type Post = z.output<typeof post>;

/** The first post is the question. `mayModerate`: the caller can mark the answer and remove any post. */
const thread = z.extend(threadSummary, { posts: z.array(post), mayModerate: z.boolean() });
export type Thread = z.output<typeof thread>;

const body = paragraph(10_000).check(z.minLength(1));
const who = ['student', 'teacher', 'records'] as const;
const read = { who, method: 'GET', offline: 'cache', tags: ['threads', 'courses'] } as const;
const write = { who, offline: 'queue', tags: ['threads'] } as const;

export const threadsApi = {
  list: {
    ...read,
    path: '/courses/:id/threads',
    summary: 'The questions that the caller may read in a course, or on one of its assignments, the latest first',
    input: z.object({
      id,
      ...paging,
      assignmentId: z.optional(id),
      status: z.optional(z.enum(['waiting', 'answered'])),
    }),
    reply: pageOf(threadSummary),
  },
  read: { ...read, path: '/threads/:id', summary: 'A question with its replies', input: byId, reply: thread },
  ask: {
    ...write,
    method: 'POST',
    path: '/courses/:id/threads',
    summary: 'Ask a question on the course or one of its assignments. A student may ask only the lecturers',
    status: 201,
    input: z.object({ id, title: text(), body, assignmentId: z.nullish(id), onlyLecturers: z.optional(z.boolean()) }),
    reply: thread,
  },
  reply: {
    ...write,
    method: 'POST',
    path: '/threads/:id/posts',
    summary: 'Reply in a thread',
    status: 201,
    input: z.object({ id, body }),
    reply: post,
  },
  markAnswer: {
    ...write,
    method: 'PUT',
    path: '/posts/:id/answer',
    summary: "Mark a reply as its thread's answer; `isAnswer: false` takes the mark off",
    who: ['teacher', 'records'],
    input: z.object({ id, isAnswer: z._default(z.boolean(), true) }),
    reply: nothing,
  },
  removePost: {
    ...write,
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Remove one's own post, or as a lecturer anyone's. Removing the question removes its thread",
    input: byId,
    reply: nothing,
  },
} satisfies Api;
