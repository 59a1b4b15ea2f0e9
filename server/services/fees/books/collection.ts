import { AGE_BANDS, ageOf, AGES, FIGURE_LABELS, NO_COHORT, sumFigures } from '#models/fees/books/collection';
import type { CollectionFigure, CollectionReport, CollectionScope } from '#models/fees/books/collection';
import { addMonths, daysBetween, monthOf } from '#models/base/days';
import { groupBy } from '#models/base/group-by';
import type { collectionApi } from '#models/fees/invoices.api';
import { sumAmounts } from '#models/base/money';
import { invalid } from '#models/base/refusal';
import { type ExportTable, moneyCell, type TableCell } from '#models/sheets/export';
import { cohortNames, collectionRows, debtsByDueDate } from '../../../data/fees/collection';
import { tableDownload } from '../../engine/table-download';
import type { SystemContext } from '../../engine/context';
import type { Handlers } from '../../engine/handlers';
import { reporting } from '../../engine/reporting';

/** A month with nothing in it still has its place on the chart. */
function monthsSpanning(months: string[]): string[] {
  const sorted = months.toSorted();
  const all: string[] = [];
  for (let month = sorted[0]; month && month <= (sorted.at(-1) ?? ''); month = addMonths(month, 1)) all.push(month);
  return all;
}

export async function collectionFigures(
  { db, today, institution }: SystemContext,
  scope: CollectionScope,
): Promise<CollectionReport> {
  const rows = await collectionRows(db, scope);
  const debts = await debtsByDueDate(db, scope);
  const byMonth = groupBy(rows, ({ day }) => monthOf(day ?? ''));
  const byCohort = groupBy(rows, ({ cohortId }) => cohortId ?? NO_COHORT);
  const cohorts = [...(await cohortNames(db)), { id: NO_COHORT, name: 'No cohort' }];
  return {
    currency: institution.currency,
    totals: sumFigures(rows),
    months: monthsSpanning([...byMonth.keys()]).map((month) => ({ month, ...sumFigures(byMonth.get(month) ?? []) })),
    cohorts: cohorts.flatMap(({ id, name }) => {
      const own = byCohort.get(id);
      return own ? [{ cohortId: id, name, ...sumFigures(own) }] : [];
    }),
    ageing: AGES.map((age) => {
      const band = debts.filter(({ dueDate }) => ageOf(daysBetween(dueDate, today)) === age);
      return {
        age,
        amount: sumAmounts(band.map(({ amount }) => amount)),
        count: sumAmounts(band.map(({ count }) => count)),
      };
    }),
  };
}

function tableOf({ currency, months, cohorts, ageing }: CollectionReport, by: 'month' | 'cohort' | 'age'): ExportTable {
  if (by === 'age') {
    const rows = ageing.map(({ age, count, amount }) => [
      AGE_BANDS[age].label,
      count,
      moneyCell(amount, currency),
      currency,
    ]);
    return { headings: ['Age', 'Invoices', 'Outstanding', 'Currency'], rows };
  }
  const named = by === 'month' ? months.map((row) => ({ ...row, name: row.month })) : cohorts;
  // The later figures come last, since scripts may read the first six columns by position.
  const [first, later] = [
    ['billed', 'collected', 'refunded', 'outstanding'],
    ['credited', 'reversed'],
  ] as const;
  const labels = (figures: readonly CollectionFigure[]): string[] => figures.map((figure) => FIGURE_LABELS[figure]);
  return {
    headings: [by === 'month' ? 'Month' : 'Cohort', ...labels(first), 'Currency', ...labels(later)],
    rows: named.map((row) => {
      const cells = (figures: readonly CollectionFigure[]): TableCell[] =>
        figures.map((figure) => moneyCell(row[figure], currency));
      return [row.name, ...cells(first), currency, ...cells(later)];
    }),
  };
}

export const collectionHandlers: Handlers<typeof collectionApi> = {
  async report(context, { format = 'json', by, ...scope }) {
    if (scope.from && scope.to && scope.from > scope.to) throw invalid({ to: 'The last month is before the first.' });
    const report = await collectionFigures(await reporting(context), scope);
    return format === 'json' ? report : tableDownload(`fees-by-${by}-${context.today}`, format, tableOf(report, by));
  },
};
