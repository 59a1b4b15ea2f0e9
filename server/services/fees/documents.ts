import { conflict } from '#models/base/refusal';
import { sumOf } from '#models/base/sum';
import type { Payer } from '#models/fees/accounts.api';
import { type CreditNote, type Entry, entryLabel } from '#models/fees/entry';
import { allows, INVOICE_LABELS, type Invoice, type InvoiceDetail } from '#models/fees/invoice';
import { methodLabel, type Receipt } from '#models/fees/payment';
import { creditOf } from '../../data/fees/accounts';
import { paymentInstructions } from '../../data/fees/fee-settings';
import type { Block, PdfDocument } from '../../providers/pdf/document';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import type { Context } from '../engine/context';
import { Download } from '../engine/handlers';
import { describeDate, describeInstant } from '../engine/time';
import { money } from './records';

const TONES = { draft: 'info', issued: 'info', overdue: 'bad', paid: 'good', void: 'warn' } as const;
const TEST_NOTE: Block = {
  kind: 'note',
  heading: 'Test card',
  text: 'This was paid with a test card. No money moved.',
};

type Amounts = [label: string, amount: number][];
type Named = Pick<Invoice, 'studentName' | 'studentNo'>;

/** Leaves out those without a value. */
function facts({ studentName, studentNo }: Named, others: Record<string, string | null | undefined>): Block {
  const all = Object.entries({ Student: studentName, 'Student number': studentNo, ...others });
  return { kind: 'facts', facts: all.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

function amounts(context: Context, heading: string | undefined, rows: Amounts, totals: Amounts): Block {
  return {
    kind: 'table',
    heading,
    columns: [{ heading: 'Item' }, { heading: 'Amount', figures: true }],
    rows: rows.map(([label, amount]) => [label, money(context, amount)]),
    totals: totals.map(([label, amount]) => ({ label, value: money(context, amount) })),
  };
}

async function download(
  { runtime, institution }: Context,
  document: Omit<PdfDocument, 'institution'>,
): Promise<Download> {
  const name = `${document.title} ${document.reference ?? 'draft'}.pdf`;
  return new Download(name, PDF_TYPE, await runtime.pdf.render({ ...document, institution }));
}

export async function invoicePdf(context: Context, invoice: InvoiceDetail): Promise<Download> {
  const { number, title, status, issuedOn, dueDate, total, credited, outstanding, items, schedule, payments } = invoice;
  const isPayable = allows(status, 'pay');
  const since: Amounts = [
    ['Credit notes', -credited],
    ['Credit on the account', isPayable ? outstanding - (total - credited) : 0],
  ];
  const less = since.filter(([, amount]) => amount !== 0);
  const end: Amounts =
    less.length > 0 ? [[isPayable ? 'To pay' : 'After credit notes', isPayable ? outstanding : total - credited]] : [];
  const blocks = [
    facts(invoice, { Issued: issuedOn && describeDate(issuedOn), Due: describeDate(dueDate) }),
    amounts(
      context,
      title,
      items.map(({ label, amount }) => [label, amount]),
      [['Total', total], ...less, ...end],
    ),
  ];
  if (schedule.length > 0) {
    const parts: Amounts = schedule.map((part, index) => [
      `Instalment ${index + 1}, due ${describeDate(part.dueDate)}`,
      part.total,
    ]);
    blocks.push(amounts(context, 'Schedule', parts, [['The whole fee', sumOf(schedule, (part) => part.total)]]));
  }
  if (status === 'paid' && payments.some(({ mode, reversed }) => mode === 'test' && reversed === 0))
    blocks.push(TEST_NOTE);
  const text = isPayable && (await paymentInstructions(context.db));
  if (text) blocks.push({ kind: 'note', heading: 'How to pay', text });
  const stamp = { text: INVOICE_LABELS[status], tone: TONES[status] };
  return download(context, { title: 'Invoice', reference: number ?? undefined, stamp, blocks });
}

function stampOf({ reversed, status, held, mode }: Receipt): PdfDocument['stamp'] {
  if (reversed > 0) return { text: 'Reversed', tone: 'bad' };
  if (mode === 'test') return { text: 'Test', tone: 'warn' };
  if (status === 'refunded') return { text: 'Refunded', tone: 'info' };
  return held > 0 ? { text: 'To refund', tone: 'warn' } : { text: 'Received', tone: 'good' };
}

export function receiptPdf(context: Context, receipt: Receipt): Promise<Download> {
  const { receiptNumber, receivedAt, receivedOn, amount, settles, unspent, held, refunded, reversed, failure } =
    receipt;
  if (!receiptNumber || !receivedAt)
    throw conflict('no_receipt', 'No money was received with this, so it has no receipt.');
  const others: Amounts = [
    ['On account, as credit', unspent - held],
    ['To be refunded', held],
    ['Refunded since', refunded],
  ];
  const parts: Amounts = [
    ...settles.map((part): Amounts[0] => [`${part.number}, ${part.title}`, part.amount]),
    ...others.filter(([, part]) => part > 0),
  ];
  const blocks = [
    facts(receipt, {
      Received: receivedOn && describeDate(receivedOn),
      Recorded: describeInstant(context.institution.timeZone, receivedAt),
      Method: methodLabel(receipt),
      Reference: receipt.reference ?? receipt.processorRef,
    }),
    amounts(context, undefined, reversed > 0 ? [['Reversed since', reversed]] : parts, [['Total received', amount]]),
  ];
  if (receipt.mode === 'test') blocks.push(TEST_NOTE);
  if (failure) blocks.push({ kind: 'note', heading: 'Why it was reversed', text: failure });
  return download(context, { title: 'Receipt', reference: receiptNumber, stamp: stampOf(receipt), blocks });
}

export function creditNotePdf(
  context: Context,
  note: CreditNote,
  student: Payer,
  invoice?: Invoice,
): Promise<Download> {
  const { number, issuedOn, reason, amount, cancelledOn } = note;
  const blocks = [
    facts({ ...student, studentName: student.name }, { Issued: describeDate(issuedOn), Invoice: invoice?.number }),
    amounts(context, invoice?.title, [[reason, amount]], [['Total credited', amount]]),
  ];
  const stamp = cancelledOn ? ({ text: 'Cancelled', tone: 'bad' } as const) : undefined;
  return download(context, { title: 'Credit note', reference: number, stamp, blocks });
}

/** `entries` are all of them up to the last day, the oldest first. */
export async function statementPdf(
  context: Context,
  student: Payer,
  entries: Entry[],
  { from, to }: { from?: string; to: string },
): Promise<Download> {
  const earlier = entries.filter(({ day }) => from && day < from);
  let balance = sumOf(earlier, ({ amount }) => amount);
  const opening = from ? [[describeDate(from), 'Brought forward', '', money(context, balance)]] : [];
  const rows = entries
    .slice(earlier.length)
    .map((entry) => [
      describeDate(entry.day),
      [entryLabel(entry), entry.number, entry.description].filter(Boolean).join(' · '),
      money(context, entry.amount),
      money(context, (balance += entry.amount)),
    ]);
  const held = to >= context.today ? (await creditOf(context.db, student.id)).held : 0;
  const totals: Amounts = held > 0 ? [['Waiting to be refunded', held]] : [];
  totals.push(balance + held < 0 ? ['In credit', -balance - held] : ['To pay', balance + held]);
  const blocks: Block[] = [
    facts({ ...student, studentName: student.name }, { From: from && describeDate(from), To: describeDate(to) }),
    {
      kind: 'table',
      columns: [
        { heading: 'Date' },
        { heading: 'Entry' },
        { heading: 'Amount', figures: true },
        { heading: 'Balance', figures: true },
      ],
      rows: [...opening, ...rows],
      totals: totals.map(([label, amount]) => ({ label, value: money(context, amount) })),
    },
  ];
  return download(context, { title: 'Statement', reference: to, person: student.name, blocks });
}
