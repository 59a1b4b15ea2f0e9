import * as z from 'zod/mini';
import { date, id, ids, text } from '../base/fields';
import { positiveAmount } from '../base/money';
import type { FieldErrors } from '../base/refusal';
import { fold } from '../base/search';
import { sum } from '../base/sum';
import { type FeeLine, type Heads, headsOf, percentage, percentOf, shareOf } from './heads';

export const STANDING_LABELS = { charge: 'Charge', concession: 'Concession' } as const;

/** What every run adds for a student, such as a hostel, or takes off, such as a scholarship. */
export const standingTerms = z.object({
  kind: z.enum(['charge', 'concession']),
  label: text(80),
  /** For each term. */
  amount: z.nullish(positiveAmount),
  percent: z.nullish(percentage),
  /** A charge's one head, or those that a concession lowers. With none, a concession lowers all. */
  headIds: z._default(ids(20), []),
  /** Runs that first fall due after this day leave it out. */
  until: z.nullish(date),
});
export type StandingTerms = z.output<typeof standingTerms>;

export function standingErrors({ kind, amount, percent, headIds }: StandingTerms): FieldErrors | undefined {
  if (kind === 'charge' && percent) return { percent: 'A charge is an amount, not a percentage.' };
  if (kind === 'charge' && headIds.length > 1) return { headIds: 'A charge has one fee head.' };
  if (amount && percent) return { percent: 'Give an amount or a percentage, not both.' };
  if (amount ?? percent) return undefined;
  return { amount: kind === 'charge' ? 'Enter an amount.' : 'Enter an amount or a percentage.' };
}

/** Items of one kind and name are the same item, whether a student has it by name or through a field. */
export function standingKey({ kind, label }: Pick<StandingTerms, 'kind' | 'label'>): string {
  return `${kind} ${fold(label)}`;
}

export interface Standing {
  lines: FeeLine[];
  /** What these lines use up of the items that apply once a term, by `standingKey`. */
  uses: Map<string, number>;
}

function within(heads: Heads, headIds: readonly string[]): Heads {
  return Object.fromEntries(Object.entries(heads).filter(([head]) => headIds.length === 0 || headIds.includes(head)));
}

/**
 * A run's lines with a student's own. Percentages are of the charges before any concession, and nothing takes a head
 * below zero. A fixed concession that this run is too small for is finished by the term's later ones.
 */
export function withStanding(
  usual: readonly FeeLine[],
  items: readonly StandingTerms[],
  used: ReadonlyMap<string, number>,
  headName: (id: string) => string,
): Standing {
  const lines = [...usual];
  const uses = new Map<string, number>();
  for (const item of items) {
    if (item.kind !== 'charge' || !item.amount || used.has(standingKey(item))) continue;
    lines.push({ label: item.label, amount: item.amount, headId: item.headIds[0] });
    uses.set(standingKey(item), item.amount);
  }

  const gross = headsOf(lines.filter(({ amount }) => amount > 0));
  const concessions = items.filter(({ kind }) => kind === 'concession');
  for (const item of concessions.sort((a, b) => Number(!a.percent) - Number(!b.percent))) {
    const left = within(headsOf(lines), item.headIds);
    const wanted = item.percent
      ? percentOf(sum(Object.values(within(gross, item.headIds))), item.percent)
      : (item.amount ?? 0) - (used.get(standingKey(item)) ?? 0);
    const amount = Math.min(wanted, sum(Object.values(left)));
    if (amount <= 0) continue;
    if (!item.percent) uses.set(standingKey(item), amount);
    const label = item.percent ? `${item.label}, ${item.percent}%` : item.label;
    if (item.headIds.length === 0) lines.push({ label, amount: -amount });
    else
      for (const [headId, share] of Object.entries(shareOf(left, amount)))
        lines.push({ label: `${label} (${headName(headId)})`, amount: -share, headId });
  }
  return { lines, uses };
}

export const standingItem = z.extend(standingTerms, {
  id,
  /** Either one student, or all whose own field has this value. */
  studentId: z.nullable(id),
  fieldId: z.nullable(id),
  fieldValue: z.nullable(z.string()),
});
export type StandingItem = z.output<typeof standingItem>;

/** The student that an item is for, or the value of a field that it aims at. */
export function whomOf(item: Record<'studentName' | 'fieldName' | 'fieldValue', string | null>): string {
  return item.studentName ?? `${item.fieldName ?? 'A deleted field'}: ${item.fieldValue}`;
}
