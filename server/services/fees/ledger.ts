import { groupBy } from '#models/base/group-by';
import { addDays } from '#models/base/days';
import { Account } from '#models/fees/account';
import type { Settlement } from '#models/fees/allocation';
import { BUILT_IN_HEADS } from '#models/fees/heads';
import {
  openRecords,
  payersWithIds,
  type Reach,
  saveRecords,
  type StoredDebt,
  studentsWithFreeCredit,
} from '../../data/fees/accounts';
import { withdrawIntents } from '../../data/fees/card-intents';
import { enterCharges, type EntryRow, insertEntries } from '../../data/fees/entries';
import { takeNumbers } from '../../data/fees/fee-numbers';
import { insertIssued, type NewInvoice } from '../../data/fees/invoices';
import { inChunks } from '../../data/query/bulk';
import type { Db } from '../../storage/database';
import type { SystemTx } from '../engine/context';
import { enqueue } from '../engine/jobs';
import { tell } from '../engine/transaction';

/** How long a student gets for an invoice that the portal makes by itself. */
export const DAYS_TO_PAY = 14;

/** The job itself is in `cards/checks.ts`, which needs this file. */
export const CHECK_CARDS_NOW = 'fees.check-cards-now';

export type AccountOf = (studentId: string) => Account;

/** Accounts to work on in memory. Nothing that is done to them is stored. */
export async function loadAccounts(db: Db, reach: Reach): Promise<Map<string, Account>> {
  const { debts, funds, settlements } = await openRecords(db, reach);
  const debtsOf = groupBy(debts, ({ studentId }) => studentId);
  const fundsOf = groupBy(funds, ({ studentId }) => studentId);
  const settlementsOf = groupBy(settlements, ({ invoiceId }) => invoiceId);
  const accountOf = (id: string): Account => {
    const own = debtsOf.get(id) ?? [];
    return new Account(
      own,
      fundsOf.get(id) ?? [],
      own.flatMap((debt) => settlementsOf.get(debt.id) ?? []),
    );
  };
  return new Map(reach.studentIds.map((id) => [id, accountOf(id)]));
}

/** The one way in which money changes an account. The accounts must be locked. */
export async function changeAccounts<Result>(
  tx: SystemTx,
  reach: Reach,
  work: (accountOf: AccountOf) => Result,
): Promise<Result> {
  const accounts = await loadAccounts(tx.db, reach);
  const before = new Map<object, string>();
  for (const { debts, funds, settlements } of accounts.values())
    for (const record of [...debts, ...funds, ...settlements]) before.set(record, JSON.stringify(record));

  const result = work((studentId) => {
    const account = accounts.get(studentId);
    if (!account) throw new Error('This account was not opened');
    return account;
  });

  for (const account of accounts.values()) {
    for (const debt of account.debts as StoredDebt[]) {
      debt.outstanding = account.outstandingOf(debt);
      debt.paidAt = debt.state === 'paid' ? (debt.paidAt ?? tx.now) : null;
    }
  }
  const all = [...accounts.values()];
  const isChanged = (record: object): boolean => before.get(record) !== JSON.stringify(record);
  const debts = all.flatMap((account) => account.debts as StoredDebt[]).filter(isChanged);
  const settlements = all.flatMap((account): Settlement[] => account.settlements).filter(isChanged);
  await saveRecords(tx.db, { debts, settlements, funds: all.flatMap(({ funds }) => funds).filter(isChanged) });
  await storeEntries(tx, accounts);
  await withdrawCards(tx, debts);
  tellAccounts(tx, reach.studentIds);
  return result;
}

export function changeAccount<Result>(
  tx: SystemTx,
  studentId: string,
  about: Omit<Reach, 'studentIds'>,
  work: (account: Account) => Result,
): Promise<Result> {
  return changeAccounts(tx, { ...about, studentIds: [studentId] }, (accountOf) => work(accountOf(studentId)));
}

async function storeEntries(tx: SystemTx, accounts: Map<string, Account>): Promise<void> {
  const busy = [...accounts].filter(([, { entries }]) => entries.length > 0).map(([id]) => id);
  if (busy.length === 0) return;
  const entries: EntryRow[] = [];
  const repayments: NewInvoice[] = [];
  const payers = new Map((await payersWithIds(tx.db, busy)).map(({ id, cohortId }) => [id, cohortId]));
  for (const [studentId, account] of accounts) {
    const student = { studentId, cohortId: payers.get(studentId) ?? null };
    for (const entry of account.entries) {
      const { cohortId } = entry.invoiceId ? (account.debt(entry.invoiceId) as StoredDebt) : student;
      entries.push({ ...entry, studentId, cohortId });
    }
    if (account.shortfall > 0) repayments.push({ ...student, ...repaymentOf(tx, account.shortfall) });
  }
  const notes = entries.filter(({ kind }) => kind === 'credit-note');
  const numberAt = await takeNumbers(tx.db, 'credit-note', notes.length);
  notes.forEach((note, index) => (note.number = numberAt(index)));
  await insertEntries(tx.db, entries, tx.today, tx.user?.id ?? null);
  await issueInvoices(tx, repayments);
}

function repaymentOf({ today }: SystemTx, amount: number): Omit<NewInvoice, 'studentId' | 'cohortId'> {
  const [title, headId] = ['Refund to repay', BUILT_IN_HEADS.repayments];
  const items = [{ label: 'Refunded from a payment that was later taken back', amount, headId }];
  return {
    kind: 'repayment',
    title,
    items,
    heads: { [headId]: amount },
    total: amount,
    dueDate: addDays(today, DAYS_TO_PAY),
  };
}

/** An intent for one of these now asks for the wrong amount. Stripe is told in the background, so nobody waits for it. */
async function withdrawCards(tx: SystemTx, changed: readonly { id: string }[]): Promise<void> {
  const invoiceIds = changed.map(({ id }) => id);
  if (await withdrawIntents(tx.db, invoiceIds, tx.now)) await enqueue(tx, { kind: CHECK_CARDS_NOW }, [undefined]);
}

/** Refreshes the screens that show these accounts. */
export function tellAccounts(tx: SystemTx, studentIds: readonly string[]): void {
  tell(tx, { userIds: [...studentIds] }, ['fees']);
  tell(tx, 'overseers', ['fees']);
}

/** Has these students' credit settle what it can, and counts the rest against their first unpaid invoice. */
export async function settleAccounts(tx: SystemTx, studentIds: readonly string[]): Promise<void> {
  await inChunks(await studentsWithFreeCredit(tx.db, studentIds), (inCredit) =>
    changeAccounts(tx, { studentIds: inCredit }, (accountOf) => {
      for (const id of inCredit) accountOf(id).useCredit();
    }),
  );
}

/** Numbers, issues and charges new invoices, and gives their numbers. The accounts must be locked. */
export async function issueInvoices(tx: SystemTx, invoices: readonly NewInvoice[]): Promise<string[]> {
  if (invoices.length === 0) return [];
  const numberAt = await takeNumbers(tx.db, 'invoice', invoices.length);
  const numbers: string[] = [];
  await inChunks(invoices, async (chunk) => {
    const numbered = chunk.map((invoice, index) => ({ ...invoice, number: numberAt(numbers.length + index) }));
    const own = numbered.map(({ number }) => number);
    await insertIssued(tx.db, numbered, { ...tx, currency: tx.institution.currency });
    await enterCharges(tx.db, own, tx.user?.id ?? null);
    numbers.push(...own);
  });
  const studentIds = [...new Set(invoices.map(({ studentId }) => studentId))];
  await settleAccounts(tx, studentIds);
  tellAccounts(tx, studentIds);
  return numbers;
}
