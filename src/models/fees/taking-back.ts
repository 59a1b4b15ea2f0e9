import { conflict, type Refusal } from '../base/refusal';
import type { CreditNote } from './entry';
import { refundableOf, type Payment, type Refund } from './payment';

// Each rule gives the refusal that stands in the way, or nothing. The server throws it; a screen hides the action.

export function barToRefunding(payment: Payment): Refusal | undefined {
  if (payment.dispute === 'open') return conflict('disputed', 'This payment is disputed. Wait for the outcome.');
  if (refundableOf(payment) === 0) return conflict('nothing_to_refund', 'Nothing is left of this payment to refund.');
  return undefined;
}

export function barToReversingPayment(payment: Payment, kind: 'mistaken' | 'bounced'): Refusal | undefined {
  const { method, reversed, refunded } = payment;
  if (method === 'card') return conflict('card_payment', 'A card payment cannot be reversed here. Refund it instead.');
  if (reversed > 0) return conflict('already_reversed', 'This payment has been reversed already.');
  if (kind === 'bounced' && method !== 'cheque' && method !== 'transfer')
    return conflict('cannot_bounce', 'Only a cheque or a transfer can bounce.');
  if (kind === 'mistaken' && refunded > 0)
    return conflict(
      'refund_stands',
      'This payment has been refunded. If that was a mistake too, reverse the refund first.',
    );
  return undefined;
}

export function barToReversingRefund({ method, status }: Pick<Refund, 'method' | 'status'>): Refusal | undefined {
  if (method === 'card') return conflict('card_refund', 'A refund to a card cannot be taken back.');
  if (status === 'failed') return conflict('already_reversed', 'This refund has been reversed already.');
  return undefined;
}

export function barToReleasing({ held }: Payment): Refusal | undefined {
  return held > 0 ? undefined : conflict('nothing_held', 'Nothing of this payment is waiting to be refunded.');
}

export function barToCancellingNote(
  { cancelledOn, invoiceId }: CreditNote,
  refundStands: boolean,
): Refusal | undefined {
  if (cancelledOn) return conflict('already_cancelled', 'This credit note has been cancelled already.');
  if (refundStands || !invoiceId) return conflict('refund_stands', 'A refund made this credit note, and still stands.');
  return undefined;
}
