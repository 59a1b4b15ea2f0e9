import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, instant, nothing, text } from '../base/fields';

export const material = z.object({
  id,
  courseId: id,
  title: text(),
  fileId: id,
  fileUrl: z.string(),
  /** The file's own name. */
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  uploadedBy: id,
  createdAt: instant,
});
export type Material = z.output<typeof material>;

const write = { who: ['teacher', 'records'], offline: 'queue', tags: ['materials'] } as const;

export const materialsApi = {
  add: {
    ...write,
    method: 'POST',
    path: '/courses/:id/materials',
    summary: "Add one of the caller's uploads to a course",
    status: 201,
    input: z.object({ id, title: text(), fileId: id }),
    reply: material,
  },
  rename: {
    ...write,
    method: 'PATCH',
    path: '/materials/:id',
    summary: 'Rename a material',
    input: z.object({ id, title: text() }),
    reply: material,
  },
  remove: {
    ...write,
    method: 'DELETE',
    path: '/materials/:id',
    summary: 'Remove a material',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
