import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, byId, id, ids, instant, nothing, pageOf, paging, text } from '../base/fields';
import { ROLES, ROLE_LABELS } from '../access/roles';
import { MOST_PEOPLE, user } from './user';
import { ACCOUNT_KEEPERS } from '../access/who';
import { duties } from '../access/duties';
import { officeList } from '../sheets/office-list';

/** Neither a browser nor a PDF should lay out thousands of QR codes at once. */
export const SLIPS_A_BATCH = 120;

export const PERSON_STATUSES = ['active', 'invited', 'uninvited', 'deactivated'] as const;
export type PersonStatus = (typeof PERSON_STATUSES)[number];

export const person = z.extend(user, {
  cohortId: z.nullable(id),
  cohortName: z.nullable(z.string()),
  programmeId: z.nullable(id),
  departmentName: z.nullable(z.string()),
  duties,
  /** Only for those who look after this person's sign-in. `none` until an invitation is accepted or a temporary password is issued. `sign-on` has none, and needs none. */
  passwordState: z.optional(z.enum(['none', 'temporary', 'chosen', 'sign-on'])),
  /** When their last invitation runs out, while they have one that they have yet to accept. */
  invitedUntil: z.optional(z.nullable(instant)),
});
export type Person = z.output<typeof person>;

const details = z.object({
  email: user.shape.email,
  name: user.shape.name,
  role: user.shape.role,
  studentNo: z.optional(user.shape.studentNo),
  departmentId: z.nullish(id),
  cohortId: z.nullish(id),
  programmeId: z.nullish(id),
  /** An administrator's. A new one holds none unless given some. */
  duties: z.optional(duties),
});

/** What narrows the list of people, and with it an invitation to many. */
const narrowing = z.object({
  q: paging.q,
  role: z.optional(z.enum(ROLES)),
  departmentId: z.optional(id),
  cohortId: z.optional(id),
  /** `active` can sign in; `invited` and `uninvited` cannot yet. An invitation that has run out counts as none. */
  status: z.optional(z.enum(PERSON_STATUSES)),
});
export type PeopleNarrowing = z.output<typeof narrowing>;

const read = { method: 'GET', who: ACCOUNT_KEEPERS, offline: 'cache', tags: ['people'] } as const;
const withCredentials = { method: 'POST', who: ACCOUNT_KEEPERS, offline: 'online', tags: ['people'] } as const;

export const peopleApi = {
  list: officeList(
    {
      ...read,
      path: '/users',
      summary: 'People, by name',
      who: ['office'],
      input: z.extend(narrowing, {
        limit: paging.limit,
        offset: paging.offset,
        staff: z.optional(z.boolean()),
        active: z.optional(z.boolean()),
        canSignIn: z.optional(z.boolean()),
      }),
      reply: pageOf(person),
    },
    'People',
    {
      name: 'Name',
      role: { heading: 'Role', labels: ROLE_LABELS },
      studentNo: 'Number',
      email: 'E-mail',
      departmentName: 'Department',
      cohortName: 'Cohort',
      active: 'Active',
    },
  ),
  read: { ...read, path: '/users/:id', summary: 'One person', who: ['office'], input: byId, reply: person },
  create: {
    ...withCredentials,
    path: '/users',
    summary: 'Add a person, with a temporary password that is shown once, or with none if they are to be invited',
    status: 201,
    secrets: ['temporaryPassword'],
    input: z.extend(details, { invite: z.optional(z.boolean()) }),
    reply: z.extend(person, { temporaryPassword: z.optional(z.string()) }),
  },
  update: {
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Edit, deactivate or reactivate a person',
    who: ACCOUNT_KEEPERS,
    offline: 'online',
    tags: ['people', 'courses'],
    input: z.extend(z.partial(details), {
      id,
      active: z.optional(z.boolean()),
      /** Needed to give up one's own role, last duty or `system`. */
      confirmed: z.optional(z.boolean()),
      ...asOpened(details.shape),
    }),
    reply: person,
  },
  deactivate: {
    method: 'POST',
    path: '/deactivations',
    summary: 'Deactivate many students or faculty at once, such as a class that has graduated',
    who: ['records', 'hr'],
    offline: 'online',
    tags: ['people', 'courses'],
    input: z.object({ userIds: ids(MOST_PEOPLE) }),
    reply: z.object({ deactivated: z.number() }),
  },
  reactivate: {
    method: 'POST',
    path: '/reactivations',
    summary: 'Reactivate many students or faculty at once',
    who: ['records', 'hr'],
    offline: 'online',
    tags: ['people', 'courses'],
    input: z.object({ userIds: ids(MOST_PEOPLE) }),
    reply: z.object({ reactivated: z.number() }),
  },
  remove: {
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Delete a person who was added by mistake and has no history',
    who: ACCOUNT_KEEPERS,
    offline: 'online',
    tags: ['people', 'courses'],
    input: byId,
    reply: nothing,
  },
  issueTemporaryPassword: {
    ...withCredentials,
    path: '/users/:id/temporary-password',
    summary: "Replace a person's password with a temporary one, and end their sign-ins",
    secrets: ['temporaryPassword'],
    input: byId,
    reply: z.object({ temporaryPassword: z.optional(z.string()) }),
  },
  invite: {
    ...withCredentials,
    path: '/invitations',
    summary: 'Mail invitations, or get their links to print, for everyone who matches and cannot sign in yet',
    secrets: ['link'],
    input: z.extend(narrowing, { by: z.enum(['mail', 'link']), userIds: z.optional(ids(MOST_PEOPLE)) }),
    reply: z.object({
      invited: z.number(),
      links: z.array(
        z.object({
          id,
          name: z.string(),
          email: z.string(),
          studentNo: z.nullable(z.string()),
          link: z.optional(z.string()),
        }),
      ),
    }),
  },
  slips: {
    ...withCredentials,
    path: '/invitations/slips',
    summary: 'Lay out invitation links as a PDF, for a device that cannot print a page',
    tags: [],
    download: 'application/pdf',
    input: z.object({
      slips: z
        .array(z.extend(z.pick(user, { name: true, email: true, studentNo: true }), { link: text(500) }))
        .check(z.minLength(1), z.maxLength(SLIPS_A_BATCH)),
    }),
    reply: nothing,
  },
} satisfies Api;
