import { addDays } from '#models/base/days';
import { conflict, found, invalid } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import { type BankCredit, type BankLineStatus, DOUBTS } from '#models/fees/bank/bank';
import { invoiceNumbersIn } from '#models/fees/bank/bank-matching';
import type { bankApi, BankLine, StatementReport } from '#models/fees/bank/bank.api';
import { reportOf } from '#models/imports/import-report';
import { quoted } from '#models/sheets/cells';
import { findPayer, lockAllAccounts, payersWithIds } from '../../../data/fees/accounts';
import { balanceOf } from '../../../data/fees/balances';
import {
  type DeskPayment,
  findLine,
  insertLines,
  invoicesNumbered,
  type LineRow,
  listLines,
  setLineStatus,
  type StoredLine,
  unmatchedDeskPayments,
} from '../../../data/fees/bank-lines';
import { readStatement } from '../../../providers/fees/bank/read-statement';
import type { Statement } from '../../../providers/fees/bank/statement';
import { audit } from '../../engine/audit';
import type { Context, Tx } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { notify } from '../../engine/notify';
import { commit } from '../../engine/transaction';
import { importInTurn } from '../../imports/in-turn';
import { receiveMoney, type Taken } from '../receiving';
import { money } from '../records';
import { CLEARING_DAYS, type PlannedLine, planLines } from './matching';

const LONGEST_REFERENCE = 100;
const MOST_SHOWN = 200;

type Posting = Omit<BankCredit, 'row'> & { studentId: string; invoiceIds: string[] };

async function post(tx: Tx, lines: Posting[]): Promise<Taken[]> {
  const taken = await receiveMoney(
    tx,
    lines.map(({ studentId, amount, date, text, payer, invoiceIds }) => ({
      ...{ studentId, amount, invoiceIds, method: 'transfer' },
      reference: [...(text || payer)].slice(0, LONGEST_REFERENCE).join('') || null,
      receivedOn: date < tx.today ? date : tx.today,
    })),
  );
  const to = { userIds: [...new Set(lines.map(({ studentId }) => studentId))] };
  const body = 'Your bank transfer has arrived, and its receipt is ready.';
  await notify(tx, { to, topic: 'fees', title: 'Payment received', body, link: '/fees?tab=statement' });
  return taken;
}

async function reportOn(
  context: Context,
  statement: Statement,
  lines: PlannedLine[],
  applied: boolean,
): Promise<StatementReport> {
  const posted = lines.filter(({ status }) => status === 'posted');
  const [matched, waiting] = [posted.length, lines.filter(({ status }) => status === 'waiting').length];
  const known = statement.credits.length - matched - waiting;
  const shown = posted.slice(0, MOST_SHOWN);
  const names = new Map(
    (
      await payersWithIds(
        context.db,
        shown.flatMap(({ studentId }) => studentId ?? []),
      )
    ).map(({ id, name }) => [id, name]),
  );
  const changes = shown.map(({ row, amount, studentId, text }) => ({
    row,
    message: `${names.get(studentId ?? '')}: ${money(context, amount)}, ${quoted(text)}`,
  }));
  const counts = { created: lines.length, updated: 0, unchanged: statement.credits.length - lines.length };
  return {
    ...reportOf(applied, counts, statement),
    changes,
    total: sumOf(statement.credits, ({ amount }) => amount),
    matched,
    waiting,
    known,
  };
}

async function deskPaymentsLike({ db }: Context, { date, amount }: LineRow, studentId: string): Promise<DeskPayment[]> {
  const around = { from: addDays(date, -CLEARING_DAYS), to: addDays(date, CLEARING_DAYS) };
  return (await unmatchedDeskPayments(db, around, studentId)).filter(
    (payment) => payment.amount === amount && !payment.reversed,
  );
}

async function withSuggestions(context: Context, line: StoredLine): Promise<BankLine> {
  const suggestions: BankLine['suggestions'] = [];
  for (const id of line.status === 'waiting' ? (JSON.parse(line.suggested) as string[]) : []) {
    const student = await findPayer(context.db, id);
    if (!student) continue;
    const [deskPayment = null] = await deskPaymentsLike(context, line, id);
    suggestions.push({ ...student, deskPayment, toPay: (await balanceOf(context.db, id, context.today)).balance });
  }
  return { ...line, suggestions, why: line.status === 'waiting' && line.doubt ? DOUBTS[line.doubt] : null };
}

async function lockLine(tx: Tx, id: string, ...allowed: BankLineStatus[]): Promise<LineRow> {
  await lockAllAccounts(tx.db);
  const line = found(await findLine(tx.db, id), 'line');
  if (allowed.includes(line.status)) return line;
  const advice =
    line.status === 'posted'
      ? 'This line has been posted. To move it, reverse its payment as a mistake.'
      : 'Someone has dealt with this line meanwhile.';
  throw conflict('line_settled', advice);
}

function auditLine(tx: Tx, { id, date, amount }: LineRow, what: string): Promise<void> {
  return audit(tx, { action: 'payment.bank-line', recordId: id, summary: `${what}: ${money(tx, amount)} of ${date}` });
}

export const bankHandlers: Handlers<typeof bankApi> = {
  import: {
    staged: (context, { apply, columns }) =>
      importInTurn(context, async (bytes, name) => {
        const statement = await readStatement(bytes, context.institution.currency, columns);
        if (!apply) return reportOn(context, statement, await planLines(context.db, statement.credits), false);
        return commit(context, async (tx) => {
          await lockAllAccounts(tx.db);
          const lines = await planLines(tx.db, statement.credits);
          const posted = lines.filter((line): line is PlannedLine & Posting => line.status === 'posted');
          const taken = await post(tx, posted);
          posted.forEach((line, index) => (line.paymentId = taken[index]?.id));
          await insertLines(tx.db, lines, name);
          const report = await reportOn(tx, statement, lines, true);
          const summary = `Imported the bank statement ${quoted(name)}: ${report.matched} posted, ${report.waiting} waiting`;
          if (lines.length > 0) await audit(tx, { action: 'payment.bank-statement', summary });
          return report;
        });
      }),
  },

  async lines(context, filters) {
    const { items, total } = await listLines(context.db, filters);
    const lines: BankLine[] = [];
    for (const line of items) lines.push(await withSuggestions(context, line));
    return { items: lines, total };
  },

  async post(tx, { id, studentId, paymentId }) {
    const line = await lockLine(tx, id, 'waiting');
    if (!(await findPayer(tx.db, studentId))) throw invalid({ studentId: 'Choose a student.' });
    if (paymentId) {
      if (!(await deskPaymentsLike(tx, line, studentId)).some((payment) => payment.id === paymentId))
        throw invalid({ paymentId: 'That payment is not of this amount and time, or has a line already.' });
      await setLineStatus(tx.db, id, 'recorded', paymentId);
      await auditLine(tx, line, 'Matched a bank line with a desk payment');
      return {};
    }
    const invoices = (await invoicesNumbered(tx.db, invoiceNumbersIn(line))).filter(
      (invoice) => invoice.studentId === studentId,
    );
    const [taken] = await post(tx, [{ ...line, studentId, invoiceIds: invoices.map((invoice) => invoice.id) }]);
    await setLineStatus(tx.db, id, 'posted', taken?.id ?? null);
    return {};
  },

  async ignore(tx, { id }) {
    await auditLine(tx, await lockLine(tx, id, 'waiting'), 'Set a bank line aside as no fee');
    await setLineStatus(tx.db, id, 'ignored', null);
    return {};
  },

  async reopen(tx, { id }) {
    await auditLine(tx, await lockLine(tx, id, 'ignored', 'recorded'), 'Put a bank line back in the queue');
    await setLineStatus(tx.db, id, 'waiting', null);
    return {};
  },
};
