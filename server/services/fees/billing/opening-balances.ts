import { exponentOf } from '#models/base/currency';
import { addDays } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { MOST_AMOUNT } from '#models/base/money';
import { sumOf } from '#models/base/sum';
import { BUILT_IN_HEADS } from '#models/fees/heads';
import type { feeRulesApi } from '#models/fees/setup.api';
import { type ImportReport, reportOf } from '#models/imports/import-report';
import { quoted } from '#models/sheets/cells';
import type { Columns } from '#models/sheets/columns';
import { scaled } from '#models/sheets/decimals';
import type { Sheet } from '#models/sheets/sheet';
import { lockAllAccounts, openingBalances } from '../../../data/fees/accounts';
import { readSheet } from '../../../providers/sheets/read-sheet';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handler } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { commit } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { DAYS_TO_PAY, issueInvoices } from '../ledger';
import { receiveMoney } from '../receiving';
import { money } from '../records';
import { askAboutStrayAmounts, STUDENT_COLUMN, studentFinder } from './student-sheets';

const TITLE = 'Balance brought forward';
const MOST_ROWS = 100_000;

type Key = 'student' | 'balance' | 'credit' | 'dueDate';

interface Opening {
  studentId: string;
  cohortId: string | null;
  /** Negative for credit. */
  balance: number;
  dueDate: string;
}

function columnsFor(currency: string): Columns<Key> {
  const amount = { type: 'decimal', places: exponentOf(currency), currency } as const;
  return {
    student: STUDENT_COLUMN,
    balance: {
      ...amount,
      required: 'heading',
      synonyms: [
        'opening balance',
        'closing balance',
        'outstanding',
        'amount due',
        'arrears',
        'dues',
        'owed',
        'debit',
        'amount',
      ],
    },
    credit: { ...amount, synonyms: ['advance', 'in credit', 'overpaid'] },
    dueDate: { type: 'date', synonyms: ['due on'] },
  };
}

async function plan(
  context: Context,
  sheet: Sheet<Key>,
  usualDue: string,
  applied: boolean,
): Promise<{ fresh: Opening[]; report: ImportReport }> {
  const places = exponentOf(context.institution.currency);
  const studentOf = await studentFinder(context.db, sheet);
  const stored = await openingBalances(context.db);
  const rows = sheet.rows.flatMap((row) => {
    const student = studentOf(row);
    return student ? [{ row, student }] : [];
  });
  const fresh: Opening[] = [];
  let unchanged = 0;
  for (const [studentId, [{ row, student }, repeat]] of groupBy(rows, (each) => each.student.id)) {
    const [owed, credit] = [scaled(row.cells.balance || '0', places), scaled(row.cells.credit || '0', places)];
    const [balance, before] = [owed - credit, stored.get(studentId) ?? 0];
    if (repeat)
      sheet.reject(row, 'student', `${student.name} is also in row ${repeat.row.row}. Keep one row for each student.`);
    else if (credit < 0) sheet.reject(row, 'credit', 'Write credit in this column without a minus sign.');
    else if (Math.abs(balance) > MOST_AMOUNT) sheet.reject(row, 'balance', 'That amount is too large.');
    else if (balance === before) unchanged++;
    else if (before === 0)
      fresh.push({ studentId, cohortId: student.cohortId, balance, dueDate: row.cells.dueDate || usualDue });
    else
      sheet.reject(
        row,
        'balance',
        `${student.name} already has ${money(context, before)} brought forward. Correct it on their account.`,
      );
  }
  const total = (sign: number): string =>
    money(
      context,
      sumOf(fresh, ({ balance }) => Math.max(0, sign * balance)),
    );
  if (fresh.length > 0) sheet.notes.push(`Debts brought forward: ${total(1)}. Credit brought forward: ${total(-1)}.`);
  return { fresh, report: reportOf(applied, { created: fresh.length, updated: 0, unchanged }, sheet) };
}

async function store(tx: Tx, fresh: Opening[]): Promise<void> {
  const headId = BUILT_IN_HEADS.broughtForward;
  const debts = fresh.filter(({ balance }) => balance > 0);
  await issueInvoices(
    tx,
    debts.map(({ balance: total, ...debt }) => {
      const items = [{ label: TITLE, amount: total, headId }];
      return { ...debt, kind: 'opening', title: TITLE, total, items, heads: { [headId]: total } };
    }),
  );
  const carried = { method: 'opening', reference: null, receivedOn: tx.today, invoiceIds: [] } as const;
  await receiveMoney(
    tx,
    fresh.flatMap(({ studentId, balance }) => (balance < 0 ? [{ ...carried, studentId, amount: -balance }] : [])),
  );
  const to = { userIds: fresh.map(({ studentId }) => studentId) };
  await notify(tx, {
    to,
    topic: 'fees',
    title: 'Your earlier balance is on your account',
    link: '/fees?tab=statement',
  });
}

export const importOpening: Handler<typeof feeRulesApi.importOpening> = {
  staged: (context, { apply, columns: matching, dueDate = addDays(context.today, DAYS_TO_PAY) }) =>
    importInTurn(context, async (bytes, name) => {
      const sheet = await readSheet(bytes, columnsFor(context.institution.currency), { matching, mostRows: MOST_ROWS });
      askAboutStrayAmounts(sheet, matching);
      if (!apply) return (await plan(context, sheet, dueDate, false)).report;
      return commit(context, async (tx) => {
        await lockAllAccounts(tx.db);
        const { fresh, report } = await plan(tx, sheet, dueDate, true);
        if (fresh.length === 0) return report;
        await store(tx, fresh);
        await audit(tx, {
          action: 'fees.opening',
          summary: `Imported ${fresh.length} opening balances from ${quoted(name)}`,
        });
        return report;
      });
    }),
};
