import { startNewSeries } from '../../data/fees/fee-numbers';
import { SIGN_IN_TABLES } from '../../storage/backup/format';
import { lastIdOf, setLastId } from '../../storage/backup/table-rows';
import { tablesMadeBy } from '../../storage/blueprint';
import type { Db } from '../../storage/database';
import { peekMigrations } from '../../storage/migrate';
import { audit } from '../engine/audit';

const SKIPPED_IDS = 1_000_000;
const FIRST_RESTORE_MS = Date.UTC(2026, 0, 1);
/** Far more than a campus uses, and few enough to stay within 15 digits for centuries. */
const IDS_A_MILLISECOND = 10;

/** What no backup or copy can know, for whoever goes back to it. */
export function lostSince(takenAt: string): string {
  return `Everyone must sign in again. Ids and document numbers start a new series, so none is used twice.
Nothing is known of what happened after ${takenAt}. Check for:
  - card payments and refunds, in Stripe's dashboard; money taken at the desk, from its receipts
  - marks, results, registers and submissions, and documents whose QR code will now not be found
  - people who were deactivated, or lost a role or a duty: they have it back
  - passwords, two-step codes, passkeys and links that were changed or revoked: the old ones work again`;
}

/**
 * The campus went on after its backup: devices were signed out, and numbers and ids given out, which receipts and
 * queued writes still name. Ids jump to a place set by the present time, so they do not repeat even when one backup
 * is restored twice.
 */
export async function startAfresh(tx: Db, now: string, takenAt: string): Promise<void> {
  for (const table of SIGN_IN_TABLES) await tx.deleteFrom(table).execute();
  await startNewSeries(tx, now);
  const floor = (Date.parse(now) - FIRST_RESTORE_MS) * IDS_A_MILLISECOND;
  for (const { name, generatesIds } of await tablesMadeBy(await peekMigrations(tx))) {
    if (generatesIds) await setLastId(tx, name, Math.max(floor, (await lastIdOf(tx, name)) + SKIPPED_IDS));
  }
  const entry = { action: 'backup.restore', summary: 'Restored a backup', details: { takenAt } } as const;
  await audit({ db: tx, now, user: null }, entry);
}
