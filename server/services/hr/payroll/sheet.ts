import { exponentOf } from '#models/base/currency';
import { groupBy } from '#models/base/group-by';
import { reportOf, type ImportReport } from '#models/imports/import-report';
import { formatMoney } from '#models/base/money';
import {
  givenPay,
  isSamePay,
  lineKey,
  payErrors,
  payOf,
  SIDES,
  type Pay,
  type PayLine,
  type Payslip,
  type Side,
} from '#models/hr/payslip';
import { fieldErrors } from '#models/base/refusal';
import { quoted } from '#models/sheets/cells';
import { scaled } from '#models/sheets/decimals';
import type { SheetRow } from '#models/sheets/sheet';
import { payslipsOfMonth, type Draft } from '../../../data/hr/payslips';
import { listStaff } from '../../../data/hr/staff';
import type { Context } from '../../engine/context';
import type { PaySheet } from './sheet-columns';

type Planned = Draft & { userName: string; replaces?: Payslip };

/** The row's pay. Undefined if it has none, or has a problem, which the sheet is then told. */
function payIn(
  { sheet, lineColumns }: PaySheet,
  row: SheetRow<string>,
  currency: string,
  before?: Pay,
): Pay | undefined {
  const refuse = (column: string | undefined, message: string): undefined => void sheet.reject(row, column, message);
  const amountIn = (key: string): number | undefined =>
    row.cells[key] ? scaled(row.cells[key], exponentOf(currency)) : undefined;
  const amountKeys = ['gross', 'deductions', 'net', ...lineColumns.map(({ heading }) => heading)];
  if (amountKeys.every((key) => amountIn(key) === undefined))
    return void sheet.remark(row, 'Rows without amounts are skipped');
  const negative = amountKeys.find((key) => (amountIn(key) ?? 0) < 0);
  if (negative) return refuse(negative, 'Enter zero or more. Deductions are written without a minus sign.');
  const named = row.cells['currency']?.toUpperCase() ?? '';
  if (/^[A-Z]{3}$/.test(named) && named !== currency) return refuse('currency', `Pay is in ${currency}, not ${named}.`);

  const linesOf = (side: Side): PayLine[] => {
    const lines = lineColumns.flatMap(({ heading, label, side: own, oneOff }) => {
      const amount = own === side ? amountIn(heading) : undefined;
      const wasOneOff = before?.[side.lines].some((line) => line.oneOff && lineKey(line.label) === lineKey(label));
      return amount === undefined ? [] : [{ label, amount, ...((oneOff || wasOneOff) && { oneOff: true }) }];
    });
    // A sheet of bare totals leaves the named lines of a total that it agrees with.
    const isBare = lines.length === 0 && before?.[side.total] === amountIn(side.total);
    return isBare && before ? before[side.lines] : lines;
  };
  const read = givenPay.safeParse(
    Object.fromEntries(
      SIDES.flatMap((side) => [
        [side.total, amountIn(side.total)],
        [side.lines, linesOf(side)],
      ]),
    ),
  );
  const [field, message] =
    Object.entries((read.success ? payErrors(read.data) : fieldErrors(read.error)) ?? {})[0] ?? [];
  if (!read.success || message) return refuse(field && sheet.headings[field] ? field : undefined, message ?? '');

  const pay = payOf(read.data);
  if ((amountIn('net') ?? pay.net) === pay.net) return pay;
  return refuse(
    'net',
    `Gross less deductions is ${formatMoney(pay.net, currency)}. Is an earning or a deduction missing?`,
  );
}

function describePay({ earningLines, deductionLines, net }: Pay, currency: string): string {
  const said = (lines: PayLine[], sign: string): string[] =>
    lines.map(({ label, amount }) => `${label} ${sign}${formatMoney(amount, currency)}`);
  return [`Net ${formatMoney(net, currency)}`, ...said(earningLines, ''), ...said(deductionLines, '−')].join(' · ');
}

export async function planRun(
  context: Context,
  month: string,
  source: PaySheet,
  applied: boolean,
): Promise<{ drafts: Planned[]; report: ImportReport }> {
  const { sheet } = source;
  const { currency } = context.institution;
  const staff = new Map((await listStaff(context.db)).map((person) => [person.email, person]));
  const stored = new Map((await payslipsOfMonth(context, month)).map((slip) => [slip.userId, slip]));
  const drafts: Planned[] = [];
  let unchanged = 0;

  for (const [address = '', [row, repeat]] of groupBy(sheet.rows, ({ cells }) => cells['email'])) {
    const person = staff.get(address);
    if (!person || repeat) {
      const twice = `${address} is also in row ${repeat?.row}. Keep one row for each person.`;
      sheet.reject(row, 'email', person ? twice : `No member of staff has the address ${quoted(address)}.`);
      continue;
    }
    const { userId, userName } = person;
    const replaces = stored.get(userId);
    const pay = payIn(source, row, currency, replaces);
    if (!pay) continue;
    if (replaces && isSamePay(replaces, pay)) unchanged++;
    else if (replaces?.releasedAt)
      sheet.reject(
        row,
        undefined,
        `The payslip of ${userName} has been released. Correct it under Payroll, with a reason.`,
      );
    else {
      drafts.push({ ...pay, userId, userName, replaces });
      if (replaces)
        sheet.change(
          row,
          `${userName}: net ${formatMoney(replaces.net, currency)} becomes ${formatMoney(pay.net, currency)}`,
        );
      else sheet.add(row, `${userName}: ${describePay(pay, currency)}`);
      if (!person.active) sheet.remark(row, 'The sheet pays someone who has been deactivated');
    }
  }
  const updated = drafts.filter(({ replaces }) => replaces).length;
  return { drafts, report: reportOf(applied, { created: drafts.length - updated, updated, unchanged }, sheet) };
}
