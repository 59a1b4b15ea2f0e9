import { createHash } from 'node:crypto';
import { LIMITS } from '#models/base/limits';
import { conflict, invalid, Refusal, tooLarge } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { uploadsApi } from '#models/files/files.api';
import { UPLOADS } from '../../config/uploads';
import { insertFile } from '../../data/files/files';
import { deleteParts, piecesOf, type Piece } from '../../data/files/uploads';
import { lockName } from '../../data/query/locks';
import type { Context, Tx } from '../engine/context';
import type { Handlers } from '../engine/handlers';
import { enqueue } from '../engine/jobs';
import { addSeconds } from '../engine/time';
import { commit, transact } from '../engine/transaction';
import { checkAllowance } from './allowance';
import { fileStoreOf, removeFileBytes, storeFile } from './files';

const MOST_PARTS = 400;

function sentSoFar({ db, user, now }: Context, sha256: string): Promise<Piece[]> {
  return piecesOf(db, user.id, sha256, addSeconds(now, -UPLOADS.resumableSeconds));
}

function sizeOf(pieces: Piece[]): number {
  return sumOf(pieces, ({ sizeBytes }) => sizeBytes);
}

async function dropParts(tx: Tx, sha256: string, delaySeconds: number = UPLOADS.deletedBytesSeconds): Promise<void> {
  const keys = await deleteParts(tx.db, tx.user.id, sha256);
  await enqueue(tx, removeFileBytes, keys, { delaySeconds });
}

async function* joined({ runtime }: Context, pieces: Piece[], sha256: string): AsyncGenerator<Buffer> {
  const hash = createHash('sha256');
  for (const { storageKey } of pieces) {
    for await (const chunk of ((await fileStoreOf(runtime).open(storageKey)) ?? []) as AsyncIterable<Buffer>) {
      hash.update(chunk);
      yield chunk;
    }
  }
  if (hash.digest('hex') !== sha256) throw conflict('damaged_upload', 'The file did not arrive whole. Send it again.');
}

/** A part is a file of its own, so the allowance, backups and the clearing of what is never attached all cover it. */
export const uploadsHandlers: Handlers<typeof uploadsApi> = {
  progress: async (context, { sha256 }) => ({ receivedBytes: sizeOf(await sentSoFar(context, sha256)) }),

  addPart: {
    async staged(context, { sha256, offset }) {
      await checkAllowance(context);
      return storeFile(context, await context.http.upload(), async (tx, part) => {
        await lockName(tx.db, `upload ${tx.user.id} ${sha256}`);
        const earlier = await sentSoFar(tx, sha256);
        if (offset !== sizeOf(earlier) || earlier[0]?.partOffset === null) {
          await enqueue(tx, removeFileBytes, [part.storageKey]);
          return { receivedBytes: sizeOf(earlier) };
        }
        if (offset + part.sizeBytes > LIMITS.fileBytes) throw tooLarge('That file is larger than 25 MB.');
        if (earlier.length >= MOST_PARTS) throw invalid({ file: `Send a file in at most ${MOST_PARTS} parts.` });
        await insertFile(tx.db, { ...part, sha256, partOffset: offset });
        return { receivedBytes: offset + part.sizeBytes };
      });
    },
  },

  finish: {
    async staged(context, { sha256, name }) {
      const pieces = await sentSoFar(context, sha256);
      const [first] = pieces;
      if (first?.partOffset === null) {
        // Its reply was lost, or the form and the outbox both sent it.
        if (first.name === name) return commit(context, async () => first);
        await checkAllowance(context);
      }
      try {
        return await storeFile(context, { name, stream: joined(context, pieces, sha256) }, async (tx, file) => {
          await dropParts(tx, sha256);
          return insertFile(tx.db, { ...file, sha256 });
        });
      } catch (error) {
        // At once, or bytes that no allowance counts could be piled up this way.
        if (error instanceof Refusal && error.code === 'damaged_upload')
          await transact(context, (tx) => dropParts(tx, sha256, 0));
        throw error;
      }
    },
  },
};
