import type Stripe from 'stripe';
import type { DisputeState, Refund } from '#models/fees/payment';

/** Amounts in these shapes are in Stripe's units. */
export interface Intent {
  ref: string;
  /** `waiting` is for the payer: to give a card, or to pass the bank's check. */
  status: 'waiting' | 'processing' | 'succeeded' | 'cancelled';
  amountReceived: number;
  currency: string;
  /** False in test mode. */
  live: boolean;
  clientSecret: string;
  failure: string | undefined;
}

export interface CardRefund {
  ref: string;
  /** Missing when the refund was made in Stripe's dashboard. */
  requestKey: string | undefined;
  amount: number;
  status: Refund['status'];
  failure: string | null;
}

export interface Dispute {
  ref: string;
  amount: number;
  state: DisputeState;
}

/** Either an intent as it stood, or word that a payment has been refunded or disputed. */
export interface CardEvent {
  ref: string;
  intent?: Intent;
  changedIntentRef?: string;
}

const INTENT_EVENTS = [
  'payment_intent.succeeded',
  'payment_intent.payment_failed',
  'payment_intent.processing',
  'payment_intent.canceled',
];
export const REFUND_AND_DISPUTE_EVENTS = [
  'charge.refunded',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.updated',
  'charge.dispute.closed',
  'charge.dispute.funds_reinstated',
];

const INTENT_STATUSES: Record<string, Intent['status']> = {
  processing: 'processing',
  succeeded: 'succeeded',
  canceled: 'cancelled',
};
const REFUND_STATUSES: Record<string, CardRefund['status']> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};
const DISPUTE_STATES: Record<string, DisputeState> = {
  warning_needs_response: 'inquiry',
  warning_under_review: 'inquiry',
  lost: 'lost',
  won: 'won',
  warning_closed: 'closed',
  prevented: 'closed',
};

export function intentFrom(intent: Stripe.PaymentIntent): Intent {
  return {
    ref: intent.id,
    status: INTENT_STATUSES[intent.status] ?? 'waiting',
    amountReceived: intent.amount_received,
    currency: intent.currency.toUpperCase(),
    live: intent.livemode,
    clientSecret: intent.client_secret ?? '',
    failure: intent.last_payment_error ? (intent.last_payment_error.message ?? 'The card was declined.') : undefined,
  };
}

export function refundFrom({ id, metadata, amount, status, failure_reason }: Stripe.Refund): CardRefund {
  return {
    ref: id,
    requestKey: metadata?.['request'],
    amount,
    status: REFUND_STATUSES[status ?? ''] ?? 'pending',
    failure: failure_reason?.replaceAll('_', ' ') ?? null,
  };
}

export function disputeFrom({ id, amount, status }: Stripe.Dispute): Dispute {
  return { ref: id, amount, state: DISPUTE_STATES[status] ?? 'open' };
}

export function eventFrom({ id: ref, type, data }: Stripe.Event): CardEvent {
  if (INTENT_EVENTS.includes(type)) return { ref, intent: intentFrom(data.object as Stripe.PaymentIntent) };
  if (!REFUND_AND_DISPUTE_EVENTS.includes(type)) return { ref };
  const { payment_intent: intent } = data.object as Stripe.Charge | Stripe.Refund | Stripe.Dispute;
  return { ref, changedIntentRef: typeof intent === 'string' ? intent : intent?.id };
}
