import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { term } from './course';
import { asOpened, byId, id, nothing, pageOf, paging } from '../base/fields';
import { EVERYONE } from '../access/who';
import { officeList } from '../sheets/office-list';

const details = { name: term.shape.name, start: term.shape.start, end: term.shape.end };
const inOrder = z.refine<{ start: string; end: string }>(({ start, end }) => start <= end, {
  path: ['end'],
  error: 'The term cannot end before it starts.',
});
const write = { who: ['records'], offline: 'queue', tags: ['terms', 'courses', 'timetable'] } as const;

export const termsApi = {
  list: officeList(
    {
      method: 'GET',
      path: '/terms',
      summary: 'Terms, the latest first',
      who: EVERYONE,
      offline: 'cache',
      tags: ['terms', 'courses'],
      input: z.object(paging),
      reply: pageOf(z.extend(term, { courseCount: z.number() })),
    },
    'Terms',
    {
      name: 'Term',
      start: { heading: 'First day', kind: 'date' },
      end: { heading: 'Last day', kind: 'date' },
      courseCount: 'Courses',
    },
  ),
  create: {
    ...write,
    method: 'POST',
    path: '/terms',
    summary: 'Add a term',
    status: 201,
    input: z.object(details).check(inOrder),
    reply: term,
  },
  update: {
    ...write,
    method: 'PUT',
    path: '/terms/:id',
    summary: 'Edit a term',
    input: z.object({ id, ...details, ...asOpened(details) }).check(inOrder),
    reply: term,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/terms/:id',
    summary: 'Delete a term that has no courses',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
