import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { nothing } from '../base/fields';
import { preferences } from './preferences';
import { EVERYONE } from '../access/who';

const shared = { path: '/preferences', who: EVERYONE, tags: ['preferences'], reply: preferences } as const;

export const preferencesApi = {
  read: { ...shared, method: 'GET', summary: "The caller's preferences", offline: 'cache', input: nothing },
  save: {
    ...shared,
    method: 'PUT',
    summary: 'Save preferences; a field that is left out keeps its value',
    offline: 'queue',
    input: z.partial(preferences),
  },
} satisfies Api;
