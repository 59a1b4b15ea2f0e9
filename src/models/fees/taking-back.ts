import { conflict, type Refusal } from '../base/refusal';
import { heldOf, owedBackOf, type Payment, type Refund } from './payment';

// Each rule gives the refusal that stands in the way, or nothing. The server throws it; a screen hides the action.

export function barToRefunding(payment: Payment): Refusal | undefined {
  if (payment.dispute === 'open') return conflict('disputed', 'This payment is disputed. Wait for the outcome.');
  if (heldOf(payment) === 0) return conflict('nothing_to_refund', 'Nothing is left of this payment to refund.');
  return undefined;
}

export function barToReversingPayment({ method, reversed }: Payment): Refusal | undefined {
  if (method === 'card') return conflict('card_payment', 'A card payment cannot be reversed here. Refund it instead.');
  if (reversed > 0) return conflict('already_reversed', 'This payment has been reversed already.');
  return undefined;
}

export function barToReversingRefund({ method, status }: Pick<Refund, 'method' | 'status'>): Refusal | undefined {
  if (method === 'card') return conflict('card_refund', 'A refund to a card cannot be taken back.');
  if (status === 'failed') return conflict('already_reversed', 'This refund has been reversed already.');
  return undefined;
}

/** Withdrawing says that a card refund which failed is no longer owed. */
export function barToWithdrawingRefund(payment: Payment): Refusal | undefined {
  if (payment.surplus) return conflict('surplus', 'This payment pays no invoice, so it is owed until it is refunded.');
  if (owedBackOf(payment) === 0) return conflict('nothing_owed', 'No refund of this payment is owed.');
  return undefined;
}
