import * as z from 'zod/mini';
import type { Api } from '../base/contract';
import { byId, id, nothing } from '../base/fields';
import { EVERYONE } from '../access/who';

/** `mimeType` comes from the bytes, not from what the sender said. */
export const storedFile = z.object({ id, name: z.string(), mimeType: z.string(), sizeBytes: z.number() });
export type StoredFile = z.output<typeof storedFile>;

export const filesApi = {
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Upload a file of at most 25 MB, to attach to a record by its id',
    who: EVERYONE,
    offline: 'online',
    tags: [],
    upload: true,
    status: 201,
    input: nothing,
    reply: storedFile,
  },
  download: {
    method: 'GET',
    path: '/files/:id',
    summary: 'The bytes of a file, for its uploader and whoever may see a record that holds it',
    who: EVERYONE,
    offline: 'online',
    tags: [],
    download: 'application/octet-stream',
    input: byId,
    reply: nothing,
  },
} satisfies Api;
