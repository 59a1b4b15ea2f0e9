import { sumOf } from '../base/sum';

export interface Owing {
  id: string;
  dueDate: string;
  total: number;
  credited: number;
}

/** An invoice's total, less its credit notes. */
export function dueOf({ total, credited }: Pick<Owing, 'total' | 'credited'>): number {
  return total - credited;
}

export function earliestFirst(a: Owing, b: Owing): number {
  return a.dueDate.localeCompare(b.dueDate) || Number(a.id) - Number(b.id);
}

/**
 * The unpaid invoices that this much money settles. Each is paid whole: first those chosen and then the rest, the
 * earliest due first, stopping in each at the first that the money cannot cover.
 */
export function settledBy<Debt extends Owing>(
  money: number,
  unpaid: readonly Debt[],
  chosenIds: readonly string[] = [],
): Debt[] {
  const inTurn = unpaid.toSorted(earliestFirst);
  const settled = new Set(inTurn.filter((debt) => dueOf(debt) === 0));
  let left = money;
  for (const queue of [inTurn.filter(({ id }) => chosenIds.includes(id)), inTurn]) {
    for (const debt of queue.filter((each) => !settled.has(each))) {
      if (dueOf(debt) > left) break;
      left -= dueOf(debt);
      settled.add(debt);
    }
  }
  return [...settled];
}

/** What Pay asks for these invoices, which is what every list and document shows for them. */
export function toPayFor(invoices: readonly { outstanding: number }[]): number {
  return sumOf(invoices, ({ outstanding }) => outstanding);
}

/** Whether the credit could pay these invoices, if it were taken from the earlier one that it waits for. */
export function isCoveredBy(credit: number, invoices: readonly Pick<Owing, 'total' | 'credited'>[]): boolean {
  return invoices.length > 0 && sumOf(invoices, dueOf) <= credit;
}
