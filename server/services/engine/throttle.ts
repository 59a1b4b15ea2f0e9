import { tooManyRequests } from '#models/base/refusal';
import { LIFETIMES, MINUTE } from '../../config/lifetimes';
import { lockName } from '../../data/query/locks';
import { clearFailures, findFailures, saveFailures } from '../../data/engine/throttles';
import { digest } from '../../providers/accounts/tokens';
import type { SystemContext } from './context';
import { secondsBetween } from './time';
import { transact } from './transaction';

const FREE_FAILURES = 5;
const LONGEST_DELAY = 15 * MINUTE;

/**
 * Runs a check of something guessable, with growing delays after failures and never a lasting lock. `check` gives a
 * falsy value for a wrong guess. Call it outside a transaction: the failure must be stored though the request fails.
 */
export async function throttled<Result>(
  context: SystemContext,
  name: string,
  check: () => Promise<Result>,
): Promise<Result> {
  const key = digest(name);
  await failuresSoFar(context, key);
  const result = await check();
  await transact(context, async (tx) => {
    await lockName(tx.db, key);
    // Judged again, so that guesses sent all at once learn no more than guesses sent in turn.
    const failures = await failuresSoFar(tx, key);
    if (!result) await saveFailures(tx.db, { key, failures: failures + 1, lastFailedAt: tx.runtime.clock() });
    else if (failures > 0) await clearFailures(tx.db, key);
  });
  return result;
}

async function failuresSoFar({ db, runtime }: SystemContext, key: string): Promise<number> {
  const now = runtime.clock();
  const row = await findFailures(db, key, now, LIFETIMES.failedAttempts);
  if (row) refuseDuringDelay(row.failures - FREE_FAILURES, row.lastFailedAt, now);
  return row?.failures ?? 0;
}

/** `excess` counts the failures beyond the free ones. The delay starts when it is 0. */
export function refuseDuringDelay(excess: number, lastFailedAt: string, now: string): void {
  if (excess < 0) return;
  const delay = Math.min(2 ** (excess + 1), LONGEST_DELAY);
  const wait = Math.min(Math.ceil(delay - secondsBetween(lastFailedAt, now)), delay);
  if (wait <= 0) return;
  const time = wait > 90 ? `${Math.ceil(wait / MINUTE)} minutes` : wait > 1 ? `${wait} seconds` : 'a second';
  throw tooManyRequests(`Too many wrong attempts. Try again in ${time}.`, wait);
}
