import { Refusal } from '#models/base/refusal';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

/** The table `receipts` holds the reply to each write that had an `Idempotency-Key`. It has nothing to do with fees. */
export type RepeatKey = Pick<Tables['receipts'], 'userId' | 'requestHash'> & { bodyHash: string };

const selectReply = prepared((db, key: RepeatKey) =>
  db
    .selectFrom('receipts')
    .select(['reply', 'bodyHash'])
    .where('userId', '=', key.userId)
    .where('requestHash', '=', key.requestHash),
);

export async function hasStoredReply(db: Db, key: RepeatKey): Promise<boolean> {
  return (await selectReply(db, key)).length > 0;
}

/** Refuses a key that was used with another body. */
export async function findStoredReply(db: Db, key: RepeatKey): Promise<string | undefined> {
  const [stored] = await selectReply(db, key);
  if (!stored || (stored.bodyHash ?? key.bodyHash) === key.bodyHash) return stored?.reply;
  throw new Refusal(422, 'key_reused', 'This Idempotency-Key was used for a different request. Send a new key.');
}

export const storeReply = prepared((db, stored: Tables['receipts']) => db.insertInto('receipts').values(stored));

export async function deleteStoredRepliesBefore(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', instant).execute();
}
