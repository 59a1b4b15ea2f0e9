import * as z from 'zod/mini';
import { LIMITS } from '../base/limits';
import type { Api } from '../base/contract';
import { byId, id, nothing, paragraph } from '../base/fields';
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

const sha256 = z.string().check(z.regex(/^[0-9a-f]{64}$/, "Give the file's SHA-256, in lower-case hexadecimal."));
const byteCount = z.int().check(z.gte(0), z.lte(LIMITS.fileBytes));
const progress = z.object({ receivedBytes: z.number() });
const inParts = { who: EVERYONE, offline: 'online', tags: [] } as const;

/** An upload in parts. It is named by its content, so it goes on from where it was cut, even after a restart. */
export const uploadsApi = {
  progress: {
    ...inParts,
    method: 'GET',
    path: '/uploads/:sha256',
    summary: 'How much of a file the caller has sent in parts',
    input: z.object({ sha256 }),
    reply: progress,
  },
  addPart: {
    ...inParts,
    method: 'POST',
    path: '/uploads/:sha256/parts',
    summary: 'Add the part that begins at `offset`. One that does not follow on is ignored',
    upload: true,
    input: z.object({ sha256, offset: byteCount }),
    reply: progress,
  },
  finish: {
    ...inParts,
    method: 'POST',
    path: '/uploads/:sha256',
    summary: 'Join the parts into a file, as `POST /files` gives',
    status: 201,
    input: z.object({ sha256, name: paragraph(1000) }),
    reply: storedFile,
  },
} satisfies Api;
