import { addDays, daysBetween } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { sumOf } from '#models/base/sum';
import type { Account } from '#models/fees/account';
import type { BankCredit, Doubt } from '#models/fees/bank/bank';
import { contentOf, invoiceNumbersIn, quotes, StudentIndex } from '#models/fees/bank/bank-matching';
import { dueOf } from '#models/fees/settlement';
import {
  allStudents,
  type DeskPayment,
  invoicesNumbered,
  linesDated,
  type NewLine,
  unmatchedDeskPayments,
} from '../../../data/fees/bank-lines';
import { inChunks } from '../../../data/query/bulk';
import type { Db } from '../../../storage/database';
import { loadAccounts } from '../ledger';

/** How far apart the desk's date and the bank's may be for one payment. A cheque takes days to clear. */
export const CLEARING_DAYS = 10;
/** A shorter reference, such as a cheque numbered 12, turns up by chance. */
const LEAST_REFERENCE = 5;

export type PlannedLine = NewLine & { studentId?: string; invoiceIds: string[] };
type Stored = Awaited<ReturnType<typeof linesDated>>[number];

/** Pairs each credit with a stored line of its own, so that two equal lines stay two. Gives what is left of both. */
function withoutKnown(credits: BankCredit[], stored: Stored[]): { fresh: BankCredit[]; others: Stored[] } {
  const [fresh, others] = [new Set(credits), new Set(stored)];
  const pair = (
    keyOf: (line: BankCredit | Stored) => string,
    fits: (credit: BankCredit, line: Stored) => boolean,
  ): void => {
    const candidates = groupBy(others, keyOf);
    for (const credit of candidates.size > 0 ? fresh : []) {
      const alike: Stored[] = candidates.get(keyOf(credit)) ?? [];
      const index = alike.findIndex((line) => fits(credit, line));
      for (const twin of index < 0 ? [] : alike.splice(index, 1)) if (others.delete(twin)) fresh.delete(credit);
    }
  };
  pair(
    (line) => `${line.bankRef} ${contentOf(line)}`,
    () => true,
  );
  pair(contentOf, (credit, line) => !credit.bankRef || !line.bankRef);
  return { fresh: [...fresh], others: [...others] };
}

function fitsAccount(account: Account, amount: number): string[] | undefined {
  const { unpaid, freeCredit } = account;
  if (amount === sumOf(unpaid, dueOf) - freeCredit) return [];
  const invoice = unpaid.find((debt) => amount === dueOf(debt) || amount === account.outstandingOf(debt));
  return invoice && [invoice.id];
}

/** What is to become of each credit that no earlier statement had. */
export async function planLines(db: Db, credits: BankCredit[]): Promise<PlannedLine[]> {
  if (credits.length === 0) return [];
  const dates = credits.map(({ date }) => date).sort();
  const span = { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
  const { fresh, others } = withoutKnown(credits, await linesDated(db, span));
  if (fresh.length === 0) return [];

  const index = new StudentIndex(await allStudents(db));
  const invoices = new Map(
    (await invoicesNumbered(db, fresh.flatMap(invoiceNumbersIn))).map((each) => [each.number, each]),
  );
  const named = fresh.map((credit) => {
    const quoted = invoiceNumbersIn(credit).flatMap((number) => invoices.get(number) ?? []);
    const studentIds =
      quoted.length > 0 ? [...new Set(quoted.map(({ studentId }) => studentId))] : index.numbered(credit);
    return { credit, studentIds, invoiceIds: quoted.map(({ id }) => id) };
  });
  const accounts = await loadAccounts(db, { studentIds: [...new Set(named.flatMap(({ studentIds }) => studentIds))] });
  const around = { from: addDays(span.from, -CLEARING_DAYS), to: addDays(span.to, CLEARING_DAYS) };
  const atDesk = groupBy(await unmatchedDeskPayments(db, around), ({ amount }) => amount);
  const earlier = groupBy(others, ({ date, amount }) => `${date} ${amount}`);
  const claimed = new Set<DeskPayment>();

  function planLine({ credit, studentIds, invoiceIds }: (typeof named)[number]): PlannedLine {
    const { date, amount } = credit;
    const studentId = studentIds.length === 1 ? studentIds[0] : undefined;
    const account = accounts.get(studentId ?? '');
    const wait = (doubt: Doubt): PlannedLine => ({
      ...credit,
      status: 'waiting',
      doubt,
      suggested: invoiceIds.length > 0 ? studentIds : index.suggest(credit, studentIds),
      invoiceIds,
    });

    const near = (atDesk.get(amount) ?? []).filter(
      (payment) =>
        (studentIds.length === 0 || payment.studentId === studentId) &&
        !claimed.has(payment) &&
        Math.abs(daysBetween(payment.receivedOn, date)) <= CLEARING_DAYS,
    );
    // If the invoice that it quotes is still unpaid, the desk's money may have been for another.
    const isStillOwed = account?.unpaid.some(
      ({ id }) => invoiceIds.includes(id) && !near.some(({ invoiceId }) => invoiceId === id),
    );
    const isExplained = !isStillOwed || (account?.freeCredit ?? 0) >= amount;
    const same =
      near.find(({ reference }) => reference && reference.length >= LEAST_REFERENCE && quotes(credit, reference)) ??
      (studentId && isExplained ? near.find(({ method, reversed }) => method === 'transfer' && !reversed) : undefined);
    if (same) {
      claimed.add(same);
      return { ...credit, status: 'recorded', paymentId: same.id, suggested: [same.studentId], invoiceIds };
    }
    const isRepeat = (line: Stored): boolean =>
      contentOf(line) === contentOf(credit) ||
      (!!credit.bankRef && line.bankRef === credit.bankRef) ||
      (!!studentId && line.studentId === studentId);
    if (earlier.get(`${date} ${amount}`)?.some(isRepeat)) return wait('repeat');
    if (!studentId || !account) return wait(studentIds.length > 1 ? 'several' : 'nobody');
    // The transfer that makes good a bounced cheque is for the same amount, and is new money.
    if (near.some(({ method, reversed }) => method === 'transfer' || !reversed)) return wait('desk');
    const chosen = invoiceIds.length > 0 ? invoiceIds : fitsAccount(account, amount);
    if (!chosen) return wait('amount');

    // Played out in memory, since the next line for this student must meet the account as this one leaves it.
    const id = String(-1 - account.funds.length);
    account.funds.push({
      id,
      receiptNumber: null,
      method: 'transfer',
      receivedOn: date,
      amount,
      refunded: 0,
      reversed: 0,
      unspent: 0,
      held: 0,
    });
    account.receive(id, chosen, '');
    return { ...credit, status: 'posted', studentId, suggested: [studentId], invoiceIds: chosen };
  }

  const lines: PlannedLine[] = [];
  await inChunks(named, async (chunk) => lines.push(...chunk.map(planLine)));
  return lines;
}
