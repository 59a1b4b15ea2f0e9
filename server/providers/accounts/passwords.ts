import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { type Asker, HashQueue } from './hash-queue';

/** Argon2id, as OWASP ASVS 5 asks. */
const COST = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };
/** For a secret that the server made: 79 random bits cannot be guessed, however quick each guess is. */
const LIGHT_COST = { ...COST, memoryCost: 64 };
const SERVER_ITSELF: Asker = { known: true, party: '', isAbandoned: () => false };
/** Without the characters that look like others on paper. */
const CLEAR_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

// More at once would fill the thread pool, and stall file reads for everyone.
const hashing = new HashQueue(2);

// Keyboards differ in how they encode an accented letter.
const canonical = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string, asker = SERVER_ITSELF): Promise<string> {
  return hashing.run(asker, () => hash(canonical(password), COST));
}

export function hashRandomSecret(secret: string): Promise<string> {
  return hash(secret, LIGHT_COST);
}

/** A failure takes as long whatever there was to check, so that timing does not tell which accounts exist. */
export async function verifyPassword(stored: string | null | undefined, typed: string, asker: Asker): Promise<boolean> {
  const isLight = stored?.includes(`$m=${LIGHT_COST.memoryCost},`);
  if (stored && !isLight) return hashing.run(asker, () => verify(stored, canonical(typed)));
  if (stored && (await verify(stored, canonical(typed)))) return true;
  await hashPassword(typed, asker);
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
