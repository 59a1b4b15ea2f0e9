import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { id, nothing, pageOf } from '../base/fields';
import { scale } from './scale';

const scales = z.extend(pageOf(z.object({ termId: z.nullable(id), termName: z.nullable(z.string()), bands: scale })), {
  /** A new scale must start after it. */
  lastTermWithResults: z.nullable(z.object({ name: z.string(), start: z.string() })),
});

export const scalesApi = {
  list: {
    method: 'GET',
    path: '/grade-scales',
    summary: 'The grade scales, each with the term from which it holds, the earliest first',
    who: ['teacher', 'head', 'exams'],
    offline: 'cache',
    tags: ['results'],
    input: nothing,
    reply: scales,
  },
  set: {
    method: 'PUT',
    path: '/grade-scales',
    summary: 'Set the scale from a term on or, while nothing is published, for every term',
    who: ['exams'],
    offline: 'online',
    tags: ['results', 'marks'],
    input: z.object({ termId: z._default(z.nullable(id), null), bands: scale.check(z.maxLength(30)) }),
    reply: scales,
  },
} satisfies Api;
