import { allows, INVOICE_LABELS, type Invoice, type InvoiceDetail } from '#models/fees/invoice';
import { formatMoney } from '#models/base/money';
import { METHOD_LABELS, settles, type Payment } from '#models/fees/payment';
import { conflict } from '#models/base/refusal';
import { paymentInstructions } from '../../data/fees/fee-settings';
import type { Block, Labelled, PdfDocument } from '../../providers/pdf/document';
import { PDF_TYPE } from '../../providers/pdf/renderer';
import type { Context } from '../engine/context';
import { Download } from '../engine/handlers';
import { describeDate, describeInstant } from '../engine/time';

const TONES = { draft: 'info', issued: 'info', overdue: 'bad', paid: 'good', void: 'warn' } as const;

/** Leaves out those without a value. */
function facts({ studentName, studentNo }: Invoice, others: Record<string, string | null>): Block {
  const all = Object.entries({ Student: studentName, 'Student number': studentNo, ...others });
  return { kind: 'facts', facts: all.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

function lines({ title, items, currency }: Invoice, totals: Record<string, number>): Block {
  return {
    kind: 'table',
    heading: title,
    columns: [{ heading: 'Item' }, { heading: 'Amount', figures: true }],
    rows: items.map(({ label, amount }) => [label, formatMoney(amount, currency)]),
    totals: Object.entries(totals).map(([label, amount]): Labelled => ({
      label,
      value: formatMoney(amount, currency),
    })),
  };
}

async function download(
  { runtime, institution }: Context,
  document: Omit<PdfDocument, 'institution'>,
): Promise<Download> {
  const name = `${document.title} ${document.reference ?? 'draft'}.pdf`;
  return new Download(name, PDF_TYPE, await runtime.pdf.render({ ...document, institution }));
}

export async function invoicePdf(context: Context, invoice: Invoice): Promise<Download> {
  const { number, status, issuedOn, dueDate, total } = invoice;
  const blocks = [
    facts(invoice, { Issued: issuedOn && describeDate(issuedOn), Due: describeDate(dueDate) }),
    lines(invoice, { Total: total }),
  ];
  const text = allows(status, 'pay') && (await paymentInstructions(context.db));
  if (text) blocks.push({ kind: 'note', heading: 'How to pay', text });
  const stamp = { text: INVOICE_LABELS[status], tone: TONES[status] };
  return download(context, { title: 'Invoice', reference: number ?? undefined, stamp, blocks });
}

function stampOf({ reversed, status, surplus }: Payment): PdfDocument['stamp'] {
  if (reversed > 0) return { text: 'Reversed', tone: 'bad' };
  if (status === 'refunded') return { text: 'Refunded', tone: 'info' };
  return surplus ? { text: 'To refund', tone: 'warn' } : { text: 'Paid', tone: 'good' };
}

export function receiptPdf(context: Context, invoice: Invoice, payment: Payment): Promise<Download> {
  const { receiptNumber, receivedAt, method, reference, processorRef, refunded, failure } = payment;
  if (!receiptNumber || !receivedAt)
    throw conflict('no_receipt', 'This payment has not been received, so it has no receipt.');
  const blocks = [
    facts(invoice, {
      Invoice: invoice.number,
      Received: describeInstant(context.institution.timeZone, receivedAt),
      Method: METHOD_LABELS[method],
      Reference: reference ?? processorRef,
    }),
    lines(invoice, { 'Total received': payment.amount }),
  ];
  if (refunded > 0)
    blocks.push({ kind: 'note', heading: 'Refunded since', text: formatMoney(refunded, invoice.currency) });
  if (failure) blocks.push({ kind: 'note', heading: 'Reversed since', text: failure });
  return download(context, { title: 'Receipt', reference: receiptNumber, stamp: stampOf(payment), blocks });
}

/** An invoice of zero was paid without money, and is its own proof. */
export function invoiceReceiptPdf(context: Context, invoice: InvoiceDetail): Promise<Download> {
  if (invoice.status !== 'paid') throw conflict('no_receipt', 'This invoice is not paid, so it has no receipt.');
  const payment = invoice.payments.find(settles);
  return payment ? receiptPdf(context, invoice, payment) : invoicePdf(context, invoice);
}
