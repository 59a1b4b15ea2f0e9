import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { tooManyRequests } from '#models/base/refusal';

/** Argon2id, as OWASP ASVS 5 asks. */
const COST = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };
const MOST_WAITING = 400;
/** Without the characters that look like others on paper. */
const CLEAR_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

// More at once would fill the thread pool, and stall file reads for everyone.
const hashing = pLimit(2);

function queued<Result>(work: () => Promise<Result>): Promise<Result> {
  if (hashing.pendingCount >= MOST_WAITING) {
    throw tooManyRequests('Many people are signing in just now. Try again in a few seconds.', 5);
  }
  return hashing(work);
}

// Keyboards differ in how they encode an accented letter.
const canonical = (password: string): string => password.normalize('NFKC');

export async function hashPassword(password: string): Promise<string> {
  return queued(() => hash(canonical(password), COST));
}

/** With no hash to check it takes as long, so that timing does not tell which accounts exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return queued(() => verify(passwordHash, canonical(password)));
  await hashPassword(password);
  return false;
}

/** Groups of four characters that are easy to read out, about 20 bits each. */
export function readableSecret(groups: number): string {
  const character = (): string => CLEAR_CHARACTERS.charAt(randomInt(CLEAR_CHARACTERS.length));
  return Array.from({ length: groups }, () => Array.from({ length: 4 }, character).join('')).join('-');
}

let commonPasswords: Promise<Set<string>> | undefined;

export async function commonPasswordList(): Promise<Set<string>> {
  commonPasswords ??= import('@zxcvbn-ts/language-common').then(
    ({ dictionary }) => new Set(dictionary['passwords-common']),
  );
  return commonPasswords;
}
