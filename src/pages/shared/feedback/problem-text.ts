import { Refusal } from '#models/base/refusal';
import { Offline } from '../../../data/offline';

/** What to tell the person about a failure. */
export function problemText(error: unknown): string {
  if (error instanceof Refusal || error instanceof Offline) return error.message;
  console.error(error);
  return 'Something went wrong, and this was not finished. Try again.';
}
