import { groupBy } from '../../base/group-by';
import { sumOf } from '../../base/sum';
import { type Entry, entryLabel, MONEY_KINDS } from '../entry';
import { BUILT_IN_HEADS, type FeeHead, type Heads } from '../heads';
import type { PaymentMethod } from '../payment';

/** Entries of one day and kind, added up. */
export type Movement = Pick<Entry, 'day' | 'kind' | 'method' | 'test' | 'amount'> & { heads: Heads };

export interface Posting {
  account: string;
  code: string | null;
  debit: number;
  credit: number;
}
export type JournalLine = Posting & { day: string; description: string };

export const STUDENTS_ACCOUNT = 'Students’ accounts';
const MONEY_ACCOUNTS: Record<Exclude<PaymentMethod, 'opening'>, string> = {
  cash: 'Cash',
  cheque: 'Cheques',
  transfer: 'Bank',
  card: 'Card service',
};

export function isMoney({ kind }: Pick<Entry, 'kind'>): boolean {
  return MONEY_KINDS.some((each) => each === kind);
}

/** What came into the college's hands, or with a minus left them. Credit brought forward moves nothing. */
export function cashOf({ amount, method }: Pick<Entry, 'amount' | 'method'>): number {
  return method === 'opening' ? 0 : 0 - amount;
}

const sided = (amount: number): Pick<Posting, 'debit' | 'credit'> => ({
  debit: Math.max(0, amount),
  credit: Math.max(0, -amount),
});

/** One side is the students' accounts. The other is the fee heads for a charge or a note, and for money where it is kept. */
function postingsOf({ kind, method, test, amount, heads }: Movement, known: ReadonlyMap<string, FeeHead>): Posting[] {
  const head = (id: string, size: number): Posting => ({
    account: known.get(id)?.name ?? id,
    code: known.get(id)?.code ?? null,
    ...sided(size),
  });
  const students = { account: STUDENTS_ACCOUNT, code: null, ...sided(amount) };
  if (!isMoney({ kind }))
    return [students, ...Object.entries(heads).map(([id, size]) => head(id, -Math.sign(amount) * size))];
  if (!method || method === 'opening') return [students, head(BUILT_IN_HEADS.broughtForward, -amount)];
  return [
    students,
    { account: test && method === 'card' ? 'Test cards' : MONEY_ACCOUNTS[method], code: null, ...sided(-amount) },
  ];
}

/** Each day's entries of each kind make one voucher, whose debits come first and equal its credits. */
export function journalOf(movements: readonly Movement[], heads: readonly FeeHead[]): JournalLine[] {
  const known = new Map(heads.map((head) => [head.id, head]));
  return movements.flatMap((movement) =>
    postingsOf(movement, known)
      .filter(({ debit, credit }) => debit + credit > 0)
      .sort((a, b) => Number(a.debit === 0) - Number(b.debit === 0))
      .map((posting) => ({ ...posting, day: movement.day, description: entryLabel(movement) })),
  );
}

export function totalsByAccount(lines: readonly Posting[]): Posting[] {
  return Array.from(groupBy(lines, ({ account }) => account).values(), (own) => ({
    ...own[0],
    debit: sumOf(own, ({ debit }) => debit),
    credit: sumOf(own, ({ credit }) => credit),
  }));
}
