/**
 * Where a card payment stands:
 * - `creating`: Stripe has not answered yet, so nobody has its secret;
 * - `open`: it waits for a card, perhaps after one was declined;
 * - `sent`: the payer says that a card is on its way, and Stripe has yet to say so;
 * - `processing`: Stripe has the card, and no outcome;
 * - `withdrawn`: it must no longer be paid, and is still to be cancelled at Stripe;
 * - `succeeded`, `cancelled`: Stripe's last word.
 */
export type IntentStatus = 'creating' | 'open' | 'sent' | 'processing' | 'withdrawn' | 'succeeded' | 'cancelled';

export const CONFIRMING: readonly IntentStatus[] = ['sent', 'processing'];
/** An invoice has at most one intent in these. */
export const LIVE: readonly IntentStatus[] = ['creating', 'open', ...CONFIRMING];

/** Word from Stripe may be old or repeated, so a status never leads back from an end, and success always stands. */
export function canBecome(from: IntentStatus, to: IntentStatus): boolean {
  if (to === 'succeeded') return from !== 'succeeded';
  if (to === 'cancelled') return from === 'withdrawn' || LIVE.includes(from);
  return LIVE.includes(from) && to !== 'creating' && !(from === 'processing' && to === 'sent');
}
