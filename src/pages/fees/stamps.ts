import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { INVOICE_LABELS, type Invoice, type InvoiceStatus } from '#models/fees/invoice';
import type { Payment, Refund, Reversal } from '#models/fees/payment';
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

const REVERSAL_LABELS: Record<Reversal, string> = {
  mistaken: 'Reversed',
  bounced: 'Bounced',
  dispute: 'Dispute lost',
  test: 'Reversed',
};

function refundMark({ method, status }: Refund): Mark {
  return status === 'failed' && method !== 'card' ? ['Reversed', 'bad'] : REFUND_MARKS[status];
}

function paymentMark({ status, dispute, held, reversed, reversal, refunded }: Payment): Mark {
  if (status === 'pending') return ['Confirming', 'warn'];
  if (dispute === 'open') return ['Disputed', 'bad'];
  if (dispute === 'inquiry') return ['Inquiry', 'warn'];
  if (held > 0) return ['To refund', 'warn'];
  if (reversed > 0) return [REVERSAL_LABELS[reversal ?? 'mistaken'], 'bad'];
  if (status === 'failed') return ['Failed', 'bad'];
  if (refunded > 0) return [status === 'refunded' ? 'Refunded' : 'Part refunded', 'info'];
  return [dispute === 'won' ? 'Dispute won' : 'Received', 'good'];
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
    if ('unspent' in record) return paymentMark(record);
    if (record.confirming) return ['Confirming', 'warn'];
    if (record.status === 'paid' && record.credited > 0 && record.credited === record.total)
      return ['Credited', 'neutral'];
    // "Issued" is the office's word, and does not tell a payer that there is something to do.
    const label = record.status === 'issued' && this.role() === 'student' ? 'Unpaid' : INVOICE_LABELS[record.status];
    return [label, INVOICE_TONES[record.status]];
  });
}
