import type { Payment, Refund } from './payment';

// What has become of a payment or a refund, in the one word that its stamp and its export share.

export const PAYMENT_STANDINGS = {
  pending: 'Confirming',
  disputed: 'Disputed',
  inquiry: 'Inquiry',
  held: 'To refund',
  reversed: 'Reversed',
  bounced: 'Bounced',
  lost: 'Dispute lost',
  failed: 'Failed',
  refunded: 'Refunded',
  partRefunded: 'Part refunded',
  won: 'Dispute won',
  received: 'Received',
} as const;
export type PaymentStanding = keyof typeof PAYMENT_STANDINGS;

export function standingOfPayment({ status, dispute, held, reversed, reversal, refunded }: Payment): PaymentStanding {
  if (status === 'pending') return 'pending';
  if (dispute === 'open') return 'disputed';
  if (dispute === 'inquiry') return 'inquiry';
  if (held > 0) return 'held';
  if (reversed > 0) return reversal === 'dispute' ? 'lost' : reversal === 'bounced' ? 'bounced' : 'reversed';
  if (status === 'failed') return 'failed';
  if (refunded > 0) return status === 'refunded' ? 'refunded' : 'partRefunded';
  return dispute === 'won' ? 'won' : 'received';
}

export const REFUND_STANDINGS = {
  pending: 'On its way',
  refunded: 'Refunded',
  failed: 'Failed',
  reversed: 'Reversed',
} as const;
export type RefundStanding = keyof typeof REFUND_STANDINGS;

export function standingOfRefund({ method, status }: Refund): RefundStanding {
  if (status === 'succeeded') return 'refunded';
  return status === 'failed' && method !== 'card' ? 'reversed' : status;
}
