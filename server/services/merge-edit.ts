import { isDeepStrictEqual } from 'node:util';
import type { Parsed, Route } from '#models/contract';
import { conflict, type Refusal } from '#models/refusal';

type Values = Record<string, unknown>;

const isSame = (one: unknown, other: unknown): boolean => isDeepStrictEqual(one ?? null, other ?? null);

const changedMeanwhile = (): Refusal =>
  conflict('changed', 'Someone else has changed this since you opened it. Note your changes, then open it again.');

/**
 * A form sends a whole record, with the values that it was `opened` with. This gives the fields that were not edited
 * their `current` values, so that saving cannot undo a colleague's change. Read `current` under the record's lock.
 */
export function mergeEdit<R extends Route>(route: R, input: Parsed<R>, current: object): Omit<Parsed<R>, 'opened'> {
  const { opened = {}, ...merged } = input as Values & { opened?: Values };
  for (const [field, was] of Object.entries(opened)) {
    const [mine, theirs] = [merged[field], (current as Values)[field]];
    if (isSame(mine, was)) merged[field] = theirs;
    // A list is replaced whole, which would drop lines that its editor never saw.
    else if (Array.isArray(mine) && !isSame(theirs, was) && !isSame(theirs, mine)) throw changedMeanwhile();
  }
  // Two edits can each be sound and yet not fit together, such as a later start and an earlier end.
  const { data } = route.input.safeParse(merged);
  if (!data) throw changedMeanwhile();
  return data as Parsed<R>;
}
