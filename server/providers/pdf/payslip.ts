import type { Institution } from '#models/institution';
import { formatMoney, type AmountLine } from '#models/money';
import type { Payslip, PayTotals } from '#models/payslip';
import type { Block, PdfDocument } from './document';

export function payslipDocument(
  institution: Institution,
  slip: Payslip & { yearToDate: PayTotals },
  period: string,
): PdfDocument {
  const money = (amount: number): string => formatMoney(amount, slip.currency);
  const table = (heading: string, lines: AmountLine[], total?: AmountLine): Block => ({
    kind: 'table',
    heading,
    columns: [{ heading: 'Item' }, { heading: 'Amount', figures: true }],
    rows: lines.map(({ label, amount }) => [label, money(amount)]),
    totals: total && [{ label: total.label, value: money(total.amount) }],
  });
  const facts = [
    { label: 'Employee', value: slip.userName },
    { label: 'Department', value: slip.departmentName ?? '–' },
    { label: 'Month', value: period },
  ];
  const blocks: Block[] = [
    { kind: 'facts', facts },
    table('Earnings', slip.earningLines, { label: 'Gross pay', amount: slip.gross }),
  ];
  if (slip.deductionLines.length > 0)
    blocks.push(table('Deductions', slip.deductionLines, { label: 'Total deductions', amount: slip.deductions }));
  blocks.push(
    { kind: 'totals', totals: [{ label: 'Net pay', value: money(slip.net) }] },
    table(`Year to date, up to ${period}`, [
      { label: 'Gross pay', amount: slip.yearToDate.gross },
      { label: 'Deductions', amount: slip.yearToDate.deductions },
      { label: 'Net pay', amount: slip.yearToDate.net },
    ]),
  );
  const document = { institution, title: 'Payslip', reference: period, blocks };
  if (!slip.releasedAt) return { ...document, stamp: { text: 'Draft', tone: 'warn' } };
  if (slip.revision === 0) return document;
  blocks.push({ kind: 'note', heading: 'Why it was corrected', text: slip.revisionReason });
  return { ...document, stamp: { text: `Revision ${slip.revision}`, tone: 'info' } };
}
