import * as z from 'zod/mini';
import type { Api } from '../base/contract';

export const logoApi = {
  read: {
    method: 'GET',
    path: '/campus/logo',
    summary: "The letterhead's crest, as a JPEG in base64",
    who: 'public',
    offline: 'cache',
    tags: ['institution'],
    input: z.object({}),
    reply: z.object({ crest: z.nullable(z.string()) }),
  },
} satisfies Api;
