import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, nothing } from '../base/fields';

const entry = z.object({ name: z.string(), email: z.string(), studentNo: z.nullable(z.string()) });

const mergePreview = z.object({
  kept: entry,
  other: entry,
  moving: z.array(z.object({ what: z.string(), count: z.number() })),
  notes: z.array(z.string()),
  /** While there is any, the merge is refused. */
  obstacles: z.array(z.string()),
});
export type StudentMergePreview = z.output<typeof mergePreview>;

const merging = {
  path: '/students/:id/merge',
  who: ['records'],
  offline: 'online',
  input: z.object({ id, otherId: id }),
} as const;
const EVERYTHING = [
  'people',
  'programmes',
  'registration',
  'courses',
  'attendance',
  'absences',
  'assignments',
  'discussions',
  'exams',
  'marks',
  'results',
  'documents',
  'fees',
] as const;

export const studentRemovalApi = {
  previewMerge: {
    ...merging,
    method: 'GET',
    summary: 'What merging a second entry for the same student into this one would do',
    tags: ['people'],
    reply: mergePreview,
  },
  merge: {
    ...merging,
    method: 'POST',
    summary: 'Move everything from the other entry to this one, and delete the other',
    tags: EVERYTHING,
    reply: nothing,
  },
  erase: {
    method: 'POST',
    path: '/students/:id/erase',
    summary:
      "Erase a leaver's contact details, photo, own fields, files and free text. Their name, results and money stay",
    who: ['records'],
    offline: 'online',
    tags: EVERYTHING,
    input: byId,
    reply: nothing,
  },
} satisfies Api;
