import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';
import type { Tables } from '../../storage/tables';

export type ReceiptKey = Pick<Tables['receipts'], 'userId' | 'requestHash'>;

const selectReply = prepared((db, key: ReceiptKey) =>
  db.selectFrom('receipts').select('reply').where('userId', '=', key.userId).where('requestHash', '=', key.requestHash),
);

export async function findStoredReply(db: Db, key: ReceiptKey): Promise<string | undefined> {
  return (await selectReply(db, key))[0]?.reply;
}

export const insertReceipt = prepared((db, receipt: Tables['receipts']) => db.insertInto('receipts').values(receipt));

export async function deleteReceiptsBefore(db: Db, instant: string): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', instant).execute();
}
