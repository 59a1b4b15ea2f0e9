import { groupBy } from '#models/base/group-by';
import { moneyText } from '#models/base/money';
import { lineKey, payOf, SIDES, sumPay, type Pay, type Payslip } from '#models/hr/payslip';
import type { StaffMember } from '../../../data/hr/staff';
import { writeCsv } from '../../../providers/sheets/write-csv';
import { lineHeading } from './sheet-columns';

const SAMPLE_LINES = payOf({
  earningLines: [{ label: 'Basic pay', amount: 0 }],
  deductionLines: [{ label: 'Income tax', amount: 0 }],
});

/** One column for each line that any of these payslips has. */
function lineColumnsOf(slips: readonly Pay[], currency: string): { heading: string; cell(pay?: Pay): string }[] {
  return SIDES.flatMap((side) =>
    [
      ...groupBy(
        slips.flatMap((slip) => slip[side.lines]),
        ({ label }) => lineKey(label),
      ),
    ].map(([, lines]) => {
      const labels = new Set(lines.map(({ label }) => label));
      return {
        heading: lineHeading(side, lines[0].label),
        cell(pay?: Pay): string {
          const line = pay?.[side.lines].find(({ label }) => labels.has(label));
          return line ? moneyText(line.amount, currency) : '';
        },
      };
    }),
  );
}

export function runAsCsv(slips: Payslip[], currency: string): string {
  const columns = lineColumnsOf(slips, currency);
  const totalsOf = (some: Payslip[]): string[] => {
    const { gross, deductions, net } = sumPay(some);
    return [gross, deductions, net].map((amount) => moneyText(amount, currency));
  };
  const headings = ['E-mail', 'Name', 'Department', 'Month', 'Status', 'Currency'];
  const rows = slips.map((slip) => [
    ...[
      slip.email,
      slip.userName,
      slip.departmentName,
      slip.month,
      slip.releasedAt ? 'Released' : 'Draft',
      slip.currency,
    ],
    ...columns.map((column) => column.cell(slip)),
    ...totalsOf([slip]),
  ]);
  const total = ['Total', ...[...headings.slice(1), ...columns].map(() => ''), ...totalsOf(slips)];
  return writeCsv(
    [...headings, ...columns.map(({ heading }) => heading), 'Gross', 'Deductions', 'Net'],
    [...rows, total],
  );
}

/** It has lines and no totals, so that changing an amount takes one cell. `slips` holds each person's latest. */
export function templateCsv(staff: StaffMember[], slips: Payslip[], currency: string): string {
  const latest = new Map(slips.map((slip) => [slip.userId, slip]));
  const columns = lineColumnsOf(slips.length > 0 ? slips : [SAMPLE_LINES], currency);
  const rows = staff.map(({ userId, email, userName }) => [
    email,
    userName,
    ...columns.map((column) => column.cell(latest.get(userId))),
  ]);
  return writeCsv(['E-mail', 'Name', ...columns.map(({ heading }) => heading)], rows);
}
