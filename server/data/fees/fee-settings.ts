import { type HoldRules, NO_HOLDS } from '#models/fees/holds/holds';
import type { LateFeeRule } from '#models/fees/late-fee';
import type { Db } from '../../storage/database';
import { prepared } from '../../storage/prepared';

export async function paymentInstructions(db: Db): Promise<string> {
  return (await db.selectFrom('feeSettings').select('instructions').executeTakeFirstOrThrow()).instructions;
}

export async function setPaymentInstructions(db: Db, instructions: string): Promise<void> {
  await db.updateTable('feeSettings').set({ instructions }).execute();
}

/** `since` is the day on which late fees were turned on. */
export type LateFeeSetting = LateFeeRule & { since: string };

export async function lateFeeSetting(db: Db): Promise<LateFeeSetting | null> {
  const { lateFee } = await db.selectFrom('feeSettings').select('lateFee').executeTakeFirstOrThrow();
  return JSON.parse(lateFee ?? 'null') as LateFeeSetting | null;
}

export async function setLateFee(db: Db, setting: LateFeeSetting | null): Promise<void> {
  await db
    .updateTable('feeSettings')
    .set({ lateFee: setting && JSON.stringify(setting) })
    .execute();
}

const selectHolds = prepared((db) => db.selectFrom('feeSettings').select('holds'));

export async function holdRulesOf(db: Db): Promise<HoldRules> {
  const [settings] = await selectHolds(db, {});
  return settings?.holds ? (JSON.parse(settings.holds) as HoldRules) : NO_HOLDS;
}

export async function setHoldRules(db: Db, rules: HoldRules): Promise<void> {
  await db
    .updateTable('feeSettings')
    .set({ holds: JSON.stringify(rules) })
    .execute();
}
