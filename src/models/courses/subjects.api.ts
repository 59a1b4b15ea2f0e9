import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { officeList } from '../sheets/office-list';
import { asOpened, byId, id, ids, nothing, pageOf, paging } from '../base/fields';
import { course } from './course';

const details = z.object({
  code: course.shape.code,
  title: course.shape.title,
  credits: course.shape.credits,
  departmentId: z.nullable(id),
  prerequisiteIds: ids(50),
});

/** A catalogue entry. Attempts, prerequisites and degrees go by subject, never by a course's code or title. */
export const subject = z.extend(details, {
  id,
  departmentName: z.nullable(z.string()),
  prerequisiteCodes: z.array(z.string()),
  courseCount: z.number(),
});
export type Subject = z.output<typeof subject>;

const mergePreview = z.object({
  courseCount: z.number(),
  resultCount: z.number(),
  /** Those who hold results in both. Only their latest attempt will count. */
  studentCount: z.number(),
  students: z.array(
    z.object({ id, name: z.string(), gpaBefore: z.nullable(z.number()), gpaAfter: z.nullable(z.number()) }),
  ),
});
export type MergePreview = z.output<typeof mergePreview>;

const read = { method: 'GET', who: ['office'], offline: 'cache', tags: ['courses'] } as const;
const write = { who: ['records'], offline: 'online', tags: ['courses'] } as const;
const merging = { who: ['records', 'exams'], offline: 'online', input: z.object({ id, intoId: id }) } as const;

export const subjectsApi = {
  list: officeList(
    {
      ...read,
      path: '/subjects',
      summary: 'The catalogue of subjects, by code',
      input: z.object({ ...paging, departmentId: z.optional(id), withoutCredits: z.optional(z.boolean()) }),
      reply: pageOf(subject),
    },
    'Subjects',
    {
      code: 'Code',
      title: 'Title',
      credits: 'Credits',
      departmentName: 'Department',
      prerequisites: { heading: 'Prerequisites', value: ({ prerequisiteCodes }) => prerequisiteCodes.join(', ') },
      courseCount: 'Courses',
    },
  ),
  read: { ...read, path: '/subjects/:id', summary: 'A subject', input: byId, reply: subject },
  create: {
    ...write,
    method: 'POST',
    path: '/subjects',
    summary: 'Add a subject',
    status: 201,
    input: z.partial(details, { departmentId: true, prerequisiteIds: true }),
    reply: subject,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/subjects/:id',
    summary: 'Edit a subject. Its courses that have no credits yet take the new ones',
    input: z.extend(z.partial(details), { id, ...asOpened(details.shape) }),
    reply: subject,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/subjects/:id',
    summary: 'Delete a subject that nothing refers to',
    input: byId,
    reply: nothing,
  },
} satisfies Api;

export const subjectMergeApi = {
  preview: {
    ...merging,
    method: 'GET',
    path: '/subjects/:id/merge',
    summary: 'What merging a subject into another would change',
    tags: ['courses', 'results'],
    reply: mergePreview,
  },
  merge: {
    ...merging,
    method: 'POST',
    path: '/subjects/:id/merge',
    summary: 'Merge a subject into another, which takes over its courses, results and code',
    tags: ['courses', 'results'],
    reply: subject,
  },
} satisfies Api;
