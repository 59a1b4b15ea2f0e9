import * as z from 'zod/mini';
import type { FieldErrors } from './refusal';

/** `POST /reads` answers many reads in one exchange, since a poor link pays far more for a request than for its bytes. */
export const READS_PATH = '/reads';
export const MOST_READS = 500;

/** 53 bits that tell two answers apart. Not Web Crypto, which has no quick form for hundreds of short texts. */
export function fingerprintOf(json: string): string {
  let [low, high] = [0x811c9dc5, json.length];
  for (let index = 0; index < json.length; index++) {
    low = Math.imul(low ^ json.charCodeAt(index), 0x01000193);
    high = Math.imul((high << 5) | (high >>> 27), 0x85ebca6b) ^ low;
  }
  return ((high >>> 11) * 2 ** 32 + (low >>> 0)).toString(36);
}

/** Each is an address below `/api`, then a space and the fingerprint of the answer that the caller holds, if any. */
export const manyReads = z.object({
  reads: z.array(z.string().check(z.maxLength(2000))).check(z.maxLength(MOST_READS)),
});

/** A read that is left out of the reply is as the caller holds it. `at` is its place in the request. */
export type ReadOutcome =
  { at: number; body: unknown } | { at: number; status: number; code: string; message: string; fields?: FieldErrors };
