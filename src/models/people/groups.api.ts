import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { asOpened, id, ids, nothing, pageOf, paging, text } from '../base/fields';
import { MOST_PEOPLE } from './user';
import { ACCOUNT_KEEPERS } from '../access/who';
import { officeList } from '../sheets/office-list';

/** Departments and cohorts are both a name with members, and a person is in at most one of each. */
export const GROUP_KINDS = ['departments', 'cohorts'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export const GROUP_NOUNS: Record<GroupKind, string> = { departments: 'department', cohorts: 'cohort' };

const kind = z.enum(GROUP_KINDS);
const name = text(120);
const group = z.object({ id, name });
const headed = z.extend(group, { headId: z.nullable(id), headName: z.nullable(z.string()) });
const write = { who: ACCOUNT_KEEPERS, offline: 'queue', tags: ['people'] } as const;

export const groupsApi = {
  list: officeList(
    {
      method: 'GET',
      path: '/groups/:kind',
      summary: 'Departments or cohorts, by name',
      who: ['staff'],
      offline: 'cache',
      tags: ['people'],
      input: z.object({ kind, ...paging }),
      reply: pageOf(z.extend(headed, { memberCount: z.number() })),
    },
    'Groups',
    { name: 'Name', memberCount: 'Active members', headName: 'Head' },
  ),
  read: {
    method: 'GET',
    path: '/groups/:kind/:id',
    summary: 'One department or cohort',
    who: ['office'],
    offline: 'cache',
    tags: ['people'],
    input: z.object({ kind, id }),
    reply: headed,
  },
  create: {
    ...write,
    method: 'POST',
    path: '/groups/:kind',
    summary: 'Add a department or cohort',
    status: 201,
    input: z.object({ kind, name }),
    reply: group,
  },
  rename: {
    ...write,
    method: 'PUT',
    path: '/groups/:kind/:id',
    summary: 'Rename it',
    input: z.object({ kind, id, name, ...asOpened({ name }) }),
    reply: group,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/groups/:kind/:id',
    summary: 'Delete one that is empty',
    input: z.object({ kind, id }),
    reply: nothing,
  },
  setHead: {
    method: 'PUT',
    path: '/departments/:id/head',
    summary:
      "Name a department's head, who decides its leave and reads its courses' attendance and results; null for none",
    who: ['hr', 'system'],
    offline: 'online',
    tags: ['people'],
    input: z.object({ id, userId: z.nullable(id) }),
    reply: headed,
  },
  addMembers: {
    ...write,
    method: 'POST',
    path: '/groups/:kind/:id/members',
    summary: 'Move people into it; a cohort takes only students',
    input: z.object({ kind, id, userIds: ids(MOST_PEOPLE).check(z.minLength(1, 'Choose at least one person.')) }),
    reply: z.object({ moved: z.number() }),
  },
  removeMembers: {
    ...write,
    method: 'POST',
    path: '/groups/:kind/:id/removals',
    summary: 'Take people out of it',
    input: z.object({ kind, id, userIds: ids(MOST_PEOPLE) }),
    reply: z.object({ removed: z.number() }),
  },
} satisfies Api;
