import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { INVOICE_LABELS, type Invoice, type InvoiceStatus } from '#models/fees/invoice';
import type { Payment, Refund } from '#models/fees/payment';
import {
  PAYMENT_STANDINGS,
  type PaymentStanding,
  REFUND_STANDINGS,
  type RefundStanding,
  standingOfPayment,
  standingOfRefund,
} from '#models/fees/payment-standing';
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
const MONEY_TONES: Record<PaymentStanding | RefundStanding, Tone> = {
  pending: 'warn',
  disputed: 'bad',
  inquiry: 'warn',
  held: 'warn',
  reversed: 'bad',
  bounced: 'bad',
  lost: 'bad',
  failed: 'bad',
  refunded: 'info',
  partRefunded: 'info',
  won: 'good',
  received: 'good',
};

function refundMark(refund: Refund): Mark {
  const standing = standingOfRefund(refund);
  return [REFUND_STANDINGS[standing], MONEY_TONES[standing]];
}

function paymentMark(payment: Payment): Mark {
  const standing = standingOfPayment(payment);
  return [PAYMENT_STANDINGS[standing], MONEY_TONES[standing]];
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
