import type { Institution } from '#models/people/institution';
import { formatMoney, type AmountLine } from '#models/base/money';
import type { Payslip, PayTotals } from '#models/hr/payslip';
import type { Block, Labelled, PdfDocument } from '../pdf/document';

export function payslipDocument(
  institution: Institution,
  slip: Payslip & { yearToDate: PayTotals },
  period: string,
): PdfDocument {
  const money = (amount: number): string => formatMoney(amount, slip.currency);
  const table = (heading: string, lines: AmountLine[]): Block => ({
    kind: 'table',
    columns: [{ heading }, { heading: 'Amount', figures: true }],
    rows: lines.map(({ label, amount }) => [label, money(amount)]),
  });
  const totals = ({ gross, deductions, net }: PayTotals, suffix = ''): Labelled[] => [
    { label: `Gross pay${suffix}`, value: money(gross) },
    { label: `Deductions${suffix}`, value: money(deductions) },
    { label: `Net pay${suffix}`, value: money(net) },
  ];
  const facts = [
    { label: 'Employee', value: slip.userName },
    { label: 'E-mail', value: slip.email },
    ...(slip.departmentName ? [{ label: 'Department', value: slip.departmentName }] : []),
  ];
  const blocks: Block[] = [
    { kind: 'facts', facts },
    table('Earnings', slip.earningLines),
    ...(slip.deductionLines.length > 0 ? [table('Deductions', slip.deductionLines)] : []),
    { kind: 'totals', totals: totals(slip) },
    { kind: 'facts', facts: totals(slip.yearToDate, ', year to date') },
  ];

  const document = { institution, title: 'Payslip', reference: period, person: slip.userName, blocks };
  if (!slip.releasedAt) return { ...document, stamp: { text: 'Draft', tone: 'warn' } };
  if (slip.revision === 0) return document;
  blocks.push({ kind: 'note', heading: 'Why it was corrected', text: slip.revisionReason });
  return { ...document, stamp: { text: `Revision ${slip.revision}`, tone: 'info' } };
}
