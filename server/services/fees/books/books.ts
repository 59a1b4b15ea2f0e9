import type { DateSpan } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import { invalid } from '#models/base/refusal';
import { sum, sumOf } from '#models/base/sum';
import type { booksApi, DayBookLine } from '#models/fees/books/books.api';
import { entryLabel, MONEY_KINDS } from '#models/fees/entry';
import { addHeads, type FeeHead, type Heads } from '#models/fees/heads';
import { cashOf, journalOf, totalsByAccount } from '#models/fees/books/journal';
import { methodLabel } from '#models/fees/payment';
import { dateCell, type ExportTable, moneyCell } from '#models/sheets/export';
import { dayBookLines, listDefaulters, movementsIn } from '../../../data/fees/books';
import { listHeads } from '../../../data/fees/fee-heads';
import type { Handlers } from '../../engine/handlers';
import { reporting } from '../../engine/reporting';
import { tableDownload } from '../../engine/table-download';

const ON_ACCOUNT = 'On account';
const EVERY_LINE = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };

function checkPeriod({ from, to }: DateSpan): void {
  if (from > to) throw invalid({ to: 'The last day is before the first.' });
}

const onAccount = (cash: number, heads: Heads): number => cash - sum(Object.values(heads));

/** Across each row, the heads and "On account" add up to the amount. */
function dayBookTable(lines: DayBookLine[], allHeads: FeeHead[], currency: string): ExportTable {
  const heads = allHeads.filter(({ id }) => lines.some((line) => line.heads[id]));
  const names = heads.map(({ name }) => name);
  return {
    headings: [
      'Recorded',
      'Received',
      'Receipt',
      'Entry',
      'Student number',
      'Student',
      'Reference',
      'Recorded by',
      'Amount',
      ...names,
      ON_ACCOUNT,
      'Currency',
    ],
    rows: lines.map((line) => [
      ...[dateCell(line.day), dateCell(line.receivedOn), line.number, entryLabel(line)],
      ...[line.studentNo, line.studentName, line.description, line.cashierName],
      ...[line.cash, ...heads.map(({ id }) => line.heads[id] ?? 0), onAccount(line.cash, line.heads)].map((amount) =>
        moneyCell(amount, currency),
      ),
      currency,
    ]),
  };
}

export const booksHandlers: Handlers<typeof booksApi> = {
  async dayBook(context, { format, ...scope }) {
    checkPeriod(scope);
    const { db } = await reporting(context);
    const heads = await listHeads(db);
    if (format) {
      const { items } = await dayBookLines(db, { ...scope, ...EVERY_LINE });
      return tableDownload(
        `Day book ${scope.from} to ${scope.to}`,
        format,
        dayBookTable(items, heads, context.institution.currency),
      );
    }
    const movements = await movementsIn(db, scope, MONEY_KINDS);
    const net = sumOf(movements, cashOf);
    const paid = movements.reduce((all: Heads, movement) => addHeads(all, movement.heads), {});
    const byHead = [
      ...heads.map(({ id, name }) => ({ name, amount: paid[id] ?? 0 })),
      { name: ON_ACCOUNT, amount: onAccount(net, paid) },
    ];
    const methods = groupBy(movements.filter(cashOf), ({ method, test }) =>
      methodLabel({ method: method ?? 'opening', mode: test ? 'test' : null }),
    );
    return {
      ...(await dayBookLines(db, scope)),
      net,
      byHead: byHead.filter(({ amount }) => amount !== 0),
      byMethod: Array.from(methods, ([name, own]) => ({ name, amount: sumOf(own, cashOf) })),
    };
  },

  defaulters: async (context, filters) => listDefaulters((await reporting(context)).db, context.today, filters),

  async journal(context, { format, ...period }) {
    checkPeriod(period);
    const { db } = await reporting(context);
    const { currency } = context.institution;
    const lines = journalOf(await movementsIn(db, period), await listHeads(db));
    if (!format)
      return {
        accounts: totalsByAccount(lines),
        debit: sumOf(lines, ({ debit }) => debit),
        credit: sumOf(lines, ({ credit }) => credit),
      };
    return tableDownload(`Journal ${period.from} to ${period.to}`, format, {
      headings: ['Date', 'Description', 'Account code', 'Account', 'Debit', 'Credit', 'Currency'],
      rows: lines.map(({ day, description, code, account, debit, credit }) => [
        dateCell(day),
        description,
        code,
        account,
        moneyCell(debit, currency),
        moneyCell(credit, currency),
        currency,
      ]),
    });
  },
};
