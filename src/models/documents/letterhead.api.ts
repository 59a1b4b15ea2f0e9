import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { nothing, paragraph } from '../base/fields';

const LONGEST_CREST = 400_000;

export const letterhead = z.object({
  address: paragraph(300),
  signatoryName: paragraph(80),
  signatoryTitle: paragraph(80),
  /** A JPEG in base64. */
  crest: z.nullable(
    z
      .string()
      .check(
        z.maxLength(LONGEST_CREST, 'Choose a smaller picture.'),
        z.regex(/^\/9j\/[A-Za-z\d+/]+={0,2}$/, 'Choose a JPEG picture.'),
      ),
  ),
});
export type Letterhead = z.output<typeof letterhead>;

const route = {
  path: '/letterhead',
  who: ['system', 'exams', 'records'],
  offline: 'online',
  tags: ['documents'],
  reply: letterhead,
} as const;

export const letterheadApi = {
  read: {
    ...route,
    method: 'GET',
    summary: "The crest, address and signatory on the college's documents",
    input: nothing,
  },
  update: { ...route, method: 'PUT', summary: 'Change them. Documents already issued stay genuine', input: letterhead },
} satisfies Api;
