import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, date, email, id, nothing, pageOf, paging, paragraph, text } from '../base/fields';
import { peopleApi } from '../people/people.api';
import { applicant, application, opening, OPENING_STATUSES, STAGES } from './recruitment';
import { STAFF } from '../access/roles';
import { officeList } from '../sheets/office-list';

const post = z.object({
  title: text(),
  description: z._default(paragraph(10_000), ''),
  departmentId: z.nullish(id),
  closesAt: date,
});
const notes = paragraph(10_000);
const card = { name: text(), email, fileId: z.nullable(id), notes };
/** That an address which belongs to a member of staff is meant, so that they may see the application. */
const confirmed = z.optional(z.boolean());

const read = { method: 'GET', who: ['staff'], offline: 'cache', tags: ['recruitment'] } as const;
const write = { method: 'POST', who: ['hr'], offline: 'queue', tags: ['recruitment'] } as const;

export const openingsApi = {
  list: officeList(
    {
      ...read,
      path: '/openings',
      summary: 'Openings: the open ones first, by closing date',
      who: ['staff', 'hr'],
      input: z.object({ ...paging, status: z.optional(z.enum(OPENING_STATUSES)), departmentId: z.optional(id) }),
      reply: pageOf(opening),
    },
    'Openings',
    {
      title: 'Title',
      departmentName: 'Department',
      closesAt: { heading: 'Closing date', kind: 'date' },
      status: 'Status',
      applicantCount: 'Applicants',
    },
  ),
  read: {
    ...read,
    path: '/openings/:id',
    summary: "One opening, with the caller's own application",
    who: ['staff', 'hr'],
    input: byId,
    reply: z.extend(opening, { application: z.nullable(application) }),
  },
  create: { ...write, path: '/openings', summary: 'Post an opening', status: 201, input: post, reply: opening },
  update: {
    ...write,
    method: 'PATCH',
    path: '/openings/:id',
    summary: 'Edit, close or reopen an opening',
    input: z.extend(z.partial(post), {
      id,
      description: z.optional(paragraph(10_000)),
      status: z.optional(z.enum(OPENING_STATUSES)),
      ...asOpened(post.shape),
    }),
    reply: opening,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/openings/:id',
    summary: 'Delete an opening that has no applicants',
    input: byId,
    reply: nothing,
  },
  apply: {
    ...write,
    who: ['staff'],
    path: '/openings/:id/apply',
    summary: 'Apply for an opening, with a CV',
    status: 201,
    input: z.object({ id, fileId: id, statement: z._default(paragraph(5000), '') }),
    reply: application,
  },
} satisfies Api;

export const applicantsApi = {
  list: {
    ...read,
    who: ['hr'],
    path: '/openings/:id/applicants',
    summary: "All of an opening's applicants, other than the caller",
    input: byId,
    reply: pageOf(applicant),
  },
  create: {
    ...write,
    path: '/openings/:id/applicants',
    summary: 'Add an outside applicant',
    status: 201,
    input: z.object({ id, name: text(), email, fileId: z.nullish(id), notes: z._default(notes, ''), confirmed }),
    reply: applicant,
  },
  update: {
    ...write,
    method: 'PATCH',
    path: '/applicants/:id',
    summary: 'Edit an applicant. With `notesWere`, new notes are refused if someone else has changed them',
    input: z.extend(z.partial(z.object({ ...card, notesWere: notes })), { id, confirmed, ...asOpened(card) }),
    reply: applicant,
  },
  move: {
    ...write,
    method: 'PUT',
    path: '/applicants/:id/stage',
    summary: 'Move an applicant to a stage',
    input: z.object({ id, stage: z.enum(STAGES) }),
    reply: applicant,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/applicants/:id',
    summary: 'Delete an outside applicant',
    input: byId,
    reply: nothing,
  },
  createAccount: {
    ...write,
    offline: 'online',
    tags: ['recruitment', 'people'],
    path: '/applicants/:id/account',
    summary: 'Give a hired applicant an account, with a temporary password that is shown once',
    status: 201,
    secrets: ['temporaryPassword'],
    input: z.object({ id, email, role: z.enum(STAFF), departmentId: z.nullish(id) }),
    reply: peopleApi.create.reply,
  },
} satisfies Api;
