import * as z from 'zod/mini';
import { ROLES } from '../access/roles';
import type { Api } from '../base/contract';
import { id, nothing, pageOf, paging } from '../base/fields';
import { officeList } from '../sheets/office-list';

const MEGABYTES = 'Enter a whole number of megabytes, from 1 to 1,000,000.';

const spaceUser = z.object({
  id,
  name: z.string(),
  studentNo: z.nullable(z.string()),
  role: z.enum(ROLES),
  files: z.number(),
  usedBytes: z.number(),
  /** Null for staff, who have no limit. */
  allowedBytes: z.nullable(z.number()),
});
export type SpaceUser = z.output<typeof spaceUser>;

const common = { who: ['records'], offline: 'online', tags: ['operations'] } as const;

export const storageApi = {
  list: officeList(
    {
      ...common,
      method: 'GET',
      path: '/storage',
      summary: 'Who has uploaded how much, the most first',
      who: ['records', 'system'],
      input: z.object(paging),
      reply: z.extend(pageOf(spaceUser), { usedBytes: z.number(), usualBytes: z.number() }),
    },
    'Storage in bytes',
    { name: 'Name', studentNo: 'Number', files: 'Files', usedBytes: 'Used', allowedBytes: 'Allowed' },
  ),
  setAllowance: {
    ...common,
    method: 'PUT',
    path: '/students/:id/storage',
    summary: "Set a student's allowance for uploads; null puts back the usual one",
    input: z.object({
      id,
      megabytes: z.nullable(z.int(MEGABYTES).check(z.gte(1, MEGABYTES), z.lte(1_000_000, MEGABYTES))),
    }),
    reply: nothing,
  },
  free: {
    ...common,
    method: 'POST',
    path: '/storage/free',
    summary: "Remove the files of replaced submissions, or of all an ended term's; without apply, only count them",
    input: z.object({ studentId: z.optional(id), termId: z.optional(id), apply: z.optional(z.boolean()) }),
    reply: z.object({ files: z.number(), bytes: z.number() }),
  },
} satisfies Api;
