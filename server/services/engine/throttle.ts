import { tooManyRequests } from '#models/base/refusal';
import { LIFETIMES, MINUTE } from '../../config/lifetimes';
import { lockName } from '../../data/query/locks';
import { clearFailures, findFailures, saveFailures } from '../../data/engine/throttles';
import { digest } from '../../providers/accounts/tokens';
import type { SystemContext } from './context';
import { addSeconds, secondsBetween } from './time';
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
  const row = await findFailures(db, key, addSeconds(now, -LIFETIMES.failedAttempts));
  if (!row || row.failures < FREE_FAILURES) return row?.failures ?? 0;
  const delay = Math.min(2 ** (row.failures - FREE_FAILURES + 1), LONGEST_DELAY);
  const wait = Math.ceil(delay - secondsBetween(row.lastFailedAt, now));
  if (wait <= 0) return row.failures;
  const time = wait > 90 ? `${Math.ceil(wait / MINUTE)} minutes` : wait > 1 ? `${wait} seconds` : 'a second';
  throw tooManyRequests(`Too many wrong attempts. Try again in ${time}.`, wait);
}
