import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

/** The table `receipts` holds the reply to each write that had an `Idempotency-Key`. It has nothing to do with fees. */
export type RepeatKey = Pick<Tables['receipts'], 'userId' | 'requestHash'>;

const selectReply = prepared((db, key: RepeatKey) =>
  db.selectFrom('receipts').select('reply').where('userId', '=', key.userId).where('requestHash', '=', key.requestHash),
);

export async function findStoredReply(db: Db, key: RepeatKey): Promise<string | undefined> {
  return (await selectReply(db, key))[0]?.reply;
}

export const storeReply = prepared((db, stored: Tables['receipts']) => db.insertInto('receipts').values(stored));

export async function deleteStoredRepliesBefore(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', instant).execute();
}
