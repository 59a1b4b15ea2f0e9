import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { INVOICE_LABELS, type Invoice, type InvoiceStatus } from '#models/fees/invoice';
import { owedBackOf, type Payment, type Refund } from '#models/fees/payment';
import { Session } from '../../services/accounts/session';
import { Stamp } from '../shared/feedback/stamp';
import type { Tone } from '../shared/feedback/tone';

type Mark = [label: string, tone: Tone];

const INVOICE_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  overdue: 'bad',
  paid: 'good',
  void: 'neutral',
};
const REFUND_MARKS: Record<Refund['status'], Mark> = {
  pending: ['On its way', 'warn'],
  succeeded: ['Refunded', 'info'],
  failed: ['Failed', 'bad'],
};

function refundMark({ method, status }: Refund): Mark {
  return status === 'failed' && method !== 'card' ? ['Reversed', 'bad'] : REFUND_MARKS[status];
}

function paymentMark(payment: Payment): Mark {
  if (payment.status === 'pending') return ['Confirming', 'warn'];
  if (payment.dispute === 'open') return ['Disputed', 'bad'];
  if (owedBackOf(payment) > 0) return ['To refund', 'warn'];
  if (payment.reversed > 0) return [payment.dispute ? 'Dispute lost' : 'Reversed', 'bad'];
  if (payment.status === 'failed') return ['Failed', 'bad'];
  if (payment.refunded > 0) return [payment.status === 'refunded' ? 'Refunded' : 'Part refunded', 'info'];
  return [payment.dispute ? 'Dispute won' : 'Received', 'good'];
}

/** The state of an invoice, a payment or a refund. */
@Component({
  selector: 'app-fee-stamp',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Stamp],
  template: '<app-stamp [tone]="mark()[1]">{{ mark()[0] }}</app-stamp>',
})
export class FeeStamp {
  readonly of = input.required<Invoice | Payment | Refund>();

  private readonly role = inject(Session).role;
  protected readonly mark = computed((): Mark => {
    const record = this.of();
    if ('paymentId' in record) return refundMark(record);
    if ('surplus' in record) return paymentMark(record);
    if (record.confirming) return ['Confirming', 'warn'];
    // "Issued" is the office's word, and does not tell a payer that there is something to do.
    const label = record.status === 'issued' && this.role() === 'student' ? 'Unpaid' : INVOICE_LABELS[record.status];
    return [label, INVOICE_TONES[record.status]];
  });
}
