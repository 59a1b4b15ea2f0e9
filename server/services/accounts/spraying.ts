import { LRUCache } from 'lru-cache';
import { HOUR } from '../../config/lifetimes';
import { digest, randomToken } from '../../providers/accounts/tokens';
import { perRuntime, type Runtime } from '../engine/runtime';
import { refuseDuringDelay } from '../engine/throttle';
import { secondsBetween } from '../engine/time';

const FREE_ACCOUNTS = 10;
/** By then the delay is at its longest. */
const MOST_ACCOUNTS = 30;
const MOST_PASSWORDS = 20_000;

interface Tries {
  accounts: Set<string>;
  lastFailedAt: string;
}

// Only in memory, and under a key that dies with the process: a wrong password is often nearly a right one.
const triesOf = perRuntime(() => ({
  salt: randomToken(),
  byPassword: new LRUCache<string, Tries>({ maxSize: MOST_PASSWORDS, sizeCalculation: () => 1 }),
}));

/**
 * Delays a password that strangers have tried on many accounts, from whatever addresses. Counting by address instead
 * would let one person on campus shut out everyone else there. `check` gives a falsy value for a wrong guess.
 */
export async function slowingSprays<Result>(
  runtime: Runtime,
  { email, password }: { email: string; password: string },
  check: () => Promise<Result>,
): Promise<Result> {
  const { salt, byPassword } = triesOf(runtime);
  const key = digest(salt + password.normalize('NFKC'));
  const accountsSoFar = (): Set<string> => {
    const [tries, now] = [byPassword.get(key), runtime.clock()];
    if (!tries || Math.abs(secondsBetween(tries.lastFailedAt, now)) > HOUR) return new Set();
    refuseDuringDelay(tries.accounts.size - FREE_ACCOUNTS, tries.lastFailedAt, now);
    return tries.accounts;
  };
  accountsSoFar();
  const result = await check();
  // Judged again, so that guesses sent all at once learn no more than guesses sent in turn.
  const accounts = accountsSoFar();
  if (!result) {
    if (accounts.size < MOST_ACCOUNTS) accounts.add(email);
    byPassword.set(key, { accounts, lastFailedAt: runtime.clock() });
  }
  return result;
}
