import { CURRENCIES, exponentOf } from '#models/base/currency';
import { foldWord, quoted } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import type { Sheet } from '#models/sheets/sheet';
import { UnmatchedColumns } from '#models/sheets/unmatched-columns';
import { readSheet } from '../../sheets/read-sheet';
import { MOST_LINES, type Statement } from './statement';

type Key =
  | 'date'
  | 'amount'
  | 'credit'
  | 'debit'
  | 'direction'
  | 'type'
  | 'text'
  | 'reference'
  | 'payer'
  | 'currency'
  | 'status'
  | 'bankRef'
  | 'balance';

// These match words folded by `foldWord`.
const OUTGOING = /^(d|dr|db|dbit|debit|s|soll|af|out|withdrawal)$/;
const INCOMING = /^(c|cr|crdt|credit|h|haben|bij|in|deposit)$/;
const NOT_BOOKED = /^(pending|pdng|vorgemerkt|processing|declined|failed|cancelled|canceled|rejected)$/;
const REVERSAL = /^(reversal|reversed|reverted|storno|stornierung|ruckbuchung|rucklastschrift)$/;

function columnsFor(currency: string): Columns<Key> {
  const money = { type: 'decimal', places: exponentOf(currency), currency } as const;
  return {
    date: {
      type: 'date',
      required: 'heading',
      synonyms: [
        'booking date',
        'posting date',
        'posted date',
        'post date',
        'transaction date',
        'txn date',
        'completed date',
        'buchungstag',
        'buchungsdatum',
        'datum',
        'value date',
      ],
    },
    amount: {
      ...money,
      label: 'amount, in or out',
      required: 'heading',
      unless: 'credit',
      synonyms: ['transaction amount', 'betrag', 'umsatz', 'montant', 'importe', 'bedrag'],
    },
    credit: {
      ...money,
      label: 'money in',
      synonyms: [
        'credits',
        'credit amount',
        'paid in',
        'money in',
        'deposit',
        'deposits',
        'deposit amt',
        'deposit amount',
        'haben',
      ],
    },
    debit: {
      ...money,
      label: 'money out',
      synonyms: [
        'debits',
        'debit amount',
        'paid out',
        'money out',
        'withdrawal',
        'withdrawals',
        'withdrawal amt',
        'withdrawal amount',
        'soll',
      ],
    },
    direction: {
      label: 'credit or debit',
      synonyms: ['cr/dr', 'dr/cr', 'c/d', 'd/c', 'credit/debit', 'debit/credit', 'soll/haben', 'af bij'],
    },
    type: { synonyms: ['transaction type', 'buchungstext'] },
    text: {
      label: 'description',
      required: 'heading',
      unless: 'reference',
      synonyms: [
        'description',
        'details',
        'narration',
        'narrative',
        'particulars',
        'transaction description',
        'transaction details',
        'remittance information',
        'memo',
        'remarks',
        'verwendungszweck',
        'libellé',
        'concepto',
      ],
    },
    reference: {
      synonyms: ['payment reference', 'ref', 'ref no', 'chq/ref no', 'customer reference', 'kundenreferenz'],
    },
    payer: {
      synonyms: [
        'name',
        'payer name',
        'counterparty',
        'counter party',
        'remitter',
        'auftraggeber',
        'auftraggeber / begünstigter',
      ],
    },
    currency: { synonyms: ['ccy', 'währung'] },
    status: { synonyms: ['state'] },
    bankRef: { label: 'the bank’s own id', synonyms: ['transaction id', 'bank reference', 'utr'] },
    balance: { synonyms: ['running balance', 'closing balance', 'saldo'] },
  };
}

/** Amounts without signs, beside a column that says which way each went, would all be taken for money received. */
function askAboutDirection({ outline, headings }: Sheet<Key>, matching: string): void {
  if (!outline || matching || headings.credit || headings.direction) return;
  const used = Object.values(headings);
  const stray = outline.columns.find(
    ({ heading, example }) =>
      !used.includes(heading) && (OUTGOING.test(foldWord(example)) || INCOMING.test(foldWord(example))),
  );
  if (stray)
    throw new UnmatchedColumns(
      `The column ${quoted(stray.heading)} may say whether a line is a credit or a debit. Match it, or confirm the columns.`,
      outline,
    );
}

export async function readStatementSheet(
  bytes: Uint8Array,
  currency: string,
  matching: string,
  statement: Statement,
): Promise<void> {
  const sheet = await readSheet(bytes, columnsFor(currency), { matching, mostRows: MOST_LINES });
  askAboutDirection(sheet, matching);
  const inHeading = (sheet.headings.credit ?? sheet.headings.amount ?? '')
    .match(/\b[A-Z]{3}\b/g)
    ?.find((code) => CURRENCIES.some((known) => known === code));
  for (const row of sheet.rows) {
    const { date, credit, debit, direction, type, text, reference, payer, status, bankRef } = row.cells;
    const amount = sheet.headings.credit ? credit : row.cells.amount;
    const isOutgoing =
      [direction, type].some((word) => OUTGOING.test(foldWord(word))) ||
      amount.startsWith('-') ||
      (!Number(amount) && !!Number(debit));
    if (NOT_BOOKED.test(foldWord(status))) statement.skip('pending');
    else if (isOutgoing) statement.skip('debit');
    else if (`${type} ${status} ${text}`.split(/[^\p{L}]+/u).some((word) => REVERSAL.test(foldWord(word))))
      statement.skip('reversal');
    else if (direction && !INCOMING.test(foldWord(direction)))
      sheet.reject(row, 'direction', `${quoted(direction)} is neither credit nor debit.`);
    else if (!amount) sheet.remark(row, 'Rows without an amount are left out');
    else
      statement.add({
        row: row.row,
        date,
        amount,
        currency: row.cells.currency || inHeading,
        payer,
        texts: [text, reference],
        bankRef,
      });
  }
  for (const problem of sheet.problems) statement.problems.push(problem);
  statement.remarks.push(...sheet.notes);
  statement.outline = sheet.outline;
}
