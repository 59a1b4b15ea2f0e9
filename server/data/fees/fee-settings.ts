import type { Db } from '../../storage/database';

export async function paymentInstructions(db: Db): Promise<string> {
  return (await db.selectFrom('feeSettings').select('instructions').executeTakeFirstOrThrow()).instructions;
}

export async function setPaymentInstructions(db: Db, instructions: string): Promise<void> {
  await db.updateTable('feeSettings').set({ instructions }).execute();
}
