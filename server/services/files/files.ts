import { randomUUID } from 'node:crypto';
import type { filesApi, StoredFile } from '#models/files/files.api';
import { found, invalid, Refusal } from '#models/base/refusal';
import { HOUR } from '../../config/lifetimes';
import { UPLOADS } from '../../config/uploads';
import { deleteUnattachedFiles, findUpload, insertFile } from '../../data/files/files';
import { contentTypeOf, SAMPLE_BYTES } from '../../providers/files/content-type';
import { storageFailure } from '../../storage/engines/failures';
import { openFileStore } from '../../storage/files/open-file-store';
import { referrersTo } from '../../storage/referrers';
import type { Context, Tx, Upload } from '../engine/context';
import { Download, type Handlers } from '../engine/handlers';
import { enqueue, type Job } from '../engine/jobs';
import { perRuntime } from '../engine/runtime';
import { addSeconds } from '../engine/time';
import { commit, transact } from '../engine/transaction';
import { findReadableFile } from '../../data/files/readers';
import { checkAllowance, keepWithinAllowance } from './allowance';

export const fileStoreOf = perRuntime(({ settings }) => openFileStore(settings));

/**
 * Checks that the caller may attach this file: only its uploader can. Then store its id in an indexed column that
 * `references: 'files'`. That foreign key is what keeps the file, however many records hold it.
 */
export async function ownUpload({ db, user }: Tx, fileId: string, field = 'fileId'): Promise<StoredFile> {
  const file = await findUpload(db, fileId, user.id);
  if (!file) throw invalid({ [field]: 'That file is not among your uploads. Attach it again.' });
  return file;
}

/** The same for a list. Files that the record already holds may stay, whoever uploaded them. */
export async function ownUploads(tx: Tx, fileIds: string[], field: string, held: string[] = []): Promise<void> {
  for (const fileId of fileIds) if (!held.includes(fileId)) await ownUpload(tx, fileId, field);
}

/** One printable line, shortened before its extension. Characters that reverse text could disguise the extension. */
function presentableName(name: string): string {
  const characters = [...name.replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}/\\]/gu, '_').trim()];
  characters.splice(UPLOADS.nameLength - 20, Math.max(0, characters.length - UPLOADS.nameLength));
  return characters.join('').replace(/^\.*$/, 'file');
}

export type NewFile = Omit<StoredFile, 'id'> & { storageKey: string; uploadedBy: string; createdAt: string };

/** Stores the bytes, then commits `save`, which makes their row. */
export async function storeFile<Reply>(
  context: Context,
  { name, stream }: Pick<Upload, 'name' | 'stream'>,
  save: (tx: Tx, file: NewFile) => Promise<Reply>,
): Promise<Reply> {
  const storageKey = randomUUID();
  const sample: Buffer[] = [];
  let sizeBytes = 0;
  async function* measured(): AsyncGenerator<Buffer> {
    for await (const chunk of stream) {
      if (sizeBytes < SAMPLE_BYTES) sample.push(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
    if (sizeBytes === 0) throw invalid({ file: 'That file is empty. Check it and choose it again.' });
  }
  await fileStoreOf(context.runtime).put(storageKey, measured());
  const mimeType = await contentTypeOf(Buffer.concat(sample, Math.min(sizeBytes, SAMPLE_BYTES)));
  const file = { name: presentableName(name), mimeType, sizeBytes, storageKey, uploadedBy: context.user.id };
  try {
    return await commit(context, async (tx) => {
      const reply = await save(tx, { ...file, createdAt: tx.now });
      await keepWithinAllowance(tx);
      return reply;
    });
  } catch (error) {
    // A connection that was lost may have committed first, and then the row needs its bytes.
    if (storageFailure(error) !== 'unavailable') await fileStoreOf(context.runtime).remove(storageKey);
    throw error;
  }
}

export const filesHandlers: Handlers<typeof filesApi> = {
  upload: {
    async staged(context) {
      await checkAllowance(context);
      return storeFile(context, await context.http.upload(), ({ db }, file) => insertFile(db, file));
    },
  },

  async download(context, { id }) {
    const { name, mimeType, sizeBytes, storageKey, removedAt } = found(await findReadableFile(context, id), 'file');
    if (removedAt) throw new Refusal(410, 'file_removed', 'The office has removed this file to free space.');
    const bytes = await fileStoreOf(context.runtime).open(storageKey);
    if (bytes) return new Download(name, mimeType, bytes, sizeBytes);
    context.runtime.log.error({ fileId: id, storageKey }, 'An upload is missing from the file store');
    throw new Refusal(410, 'file_missing', "This file is missing from the server's storage. Tell an administrator.");
  },
};

export const removeFileBytes: Job<string> = {
  kind: 'files.remove',
  run: ({ runtime }, storageKey) => fileStoreOf(runtime).remove(storageKey),
};

export const forgetUnattachedFiles: Job = {
  kind: 'files.unattached',
  everySeconds: 6 * HOUR,
  async run(context) {
    await transact(context, async (tx) => {
      const before = addSeconds(tx.settledNow, -UPLOADS.unattachedSeconds);
      const keys = await deleteUnattachedFiles(tx.db, await referrersTo(tx.db, 'files'), before);
      await enqueue(tx, removeFileBytes, keys, { delaySeconds: UPLOADS.deletedBytesSeconds });
    });
    await fileStoreOf(context.runtime).removeUnfinished(UPLOADS.unfinishedSeconds);
  },
};
