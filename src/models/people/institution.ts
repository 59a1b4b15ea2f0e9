import * as z from 'zod/mini';
import { CURRENCIES } from '../base/currency';
import { text } from '../base/fields';

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer runtimes also take a bare offset, which knows nothing of summer time.
    return /^[A-Z]/i.test(name);
  } catch {
    return false;
  }
}

/** Named, not free colours, so that each one keeps its contrast in both themes. */
export const ACCENTS = ['forest', 'ocean', 'indigo', 'plum', 'oxblood', 'copper', 'slate'] as const;
export type Accent = (typeof ACCENTS)[number];

export const institution = z.object({
  name: text(120),
  timeZone: text(64).check(z.refine(isTimeZone, 'Choose a time zone, like Europe/Warsaw.')),
  currency: z.string().check(
    z.trim(),
    z.toUpperCase(),
    z.refine((code) => CURRENCIES.includes(code), 'Choose a currency, like USD.'),
  ),
  accent: z._default(z.enum(ACCENTS), 'forest'),
  /** A percentage. Null is the default: see `thresholdOf`. */
  attendanceThreshold: z.nullish(z.int().check(z.gte(1), z.lte(100))),
});
export type Institution = z.output<typeof institution>;
