import type Stripe from 'stripe';
import { Refusal } from '#models/base/refusal';
import type { StripeSettings } from '../../../config/stripe';
import { REFUND_AND_DISPUTE_EVENTS, disputeFrom, eventFrom, intentFrom, refundFrom } from './shapes';
import type { CardEvent, CardRefund, Dispute, Intent } from './shapes';

/** Two tries must end well before the app gives up, at 15 seconds. */
const TIMEOUT_MS = 5000;
const PAGE = { limit: 100 };
const ALL_PAGES = { limit: 10_000 };

/** Stripe understood and said no, so nothing happened. After any other failure, the outcome is unknown. */
export function wasRefused(error: unknown): error is Refusal {
  return error instanceof Refusal && error.code === 'stripe_refused';
}

/** Too many requests, or another with the same key is under way. Stripe keeps no answer for the key, so it can be used again. */
export class StripeBusy extends Refusal {
  constructor() {
    super(502, 'stripe_unreachable', 'The card service is busy just now. Try again shortly.');
  }
}

/** Every call fails with a `Refusal`: 422 `stripe_refused` or 502 `stripe_unreachable`. */
export class StripeClient {
  private sdk: Promise<Stripe> | undefined;

  constructor(
    private readonly settings: StripeSettings,
    private readonly warn: (facts: object, message: string) => void,
  ) {}

  createIntent(key: string, charge: { amount: number; currency: string; description: string }): Promise<Intent> {
    const intent: Stripe.PaymentIntentCreateParams = {
      amount: charge.amount,
      currency: charge.currency.toLowerCase(),
      allowed_payment_method_types: ['card'],
      description: charge.description,
    };
    return this.call((stripe) => stripe.paymentIntents.create(intent, { idempotencyKey: key })).then(intentFrom);
  }

  intent(ref: string): Promise<Intent> {
    return this.call((stripe) => stripe.paymentIntents.retrieve(ref)).then(intentFrom);
  }

  /** A key of one mode cannot read the other's intents, and Stripe's refusal says so. Null if it is another account's. */
  async modeOf(ref: string): Promise<'live' | 'test' | null> {
    try {
      return (await this.intent(ref)).live ? 'live' : 'test';
    } catch (error) {
      if (!wasRefused(error)) throw error;
      return (/exists in (live|test) mode/.exec(error.message)?.[1] as 'live' | 'test' | undefined) ?? null;
    }
  }

  /** Gives the intent as it then stands, which is `succeeded` if the payer was quicker. */
  async cancelIntent(ref: string): Promise<Intent> {
    try {
      return intentFrom(await this.call((stripe) => stripe.paymentIntents.cancel(ref)));
    } catch (error) {
      if (wasRefused(error)) return this.intent(ref);
      throw error;
    }
  }

  createRefund(key: string, intentRef: string, amount: number): Promise<CardRefund> {
    const refund = { payment_intent: intentRef, amount, metadata: { request: key } };
    return this.call((stripe) => stripe.refunds.create(refund, { idempotencyKey: key })).then(refundFrom);
  }

  /** The refunds come oldest first, so one that failed comes before the one that took its place. */
  refundsAndDisputes(intentRef: string): Promise<{ refunds: CardRefund[]; disputes: Dispute[] }> {
    const wanted = { ...PAGE, payment_intent: intentRef };
    return this.call(async (stripe) => {
      const [refunds, disputes] = await Promise.all([
        stripe.refunds.list(wanted).autoPagingToArray(ALL_PAGES),
        stripe.disputes.list(wanted).autoPagingToArray(ALL_PAGES),
      ]);
      return { refunds: refunds.map(refundFrom).reverse(), disputes: disputes.map(disputeFrom) };
    });
  }

  async refundAndDisputeEventsSince(instant: string): Promise<CardEvent[]> {
    const wanted = {
      ...PAGE,
      types: REFUND_AND_DISPUTE_EVENTS,
      created: { gte: Math.floor(Date.parse(instant) / 1000) },
    };
    return (await this.call((stripe) => stripe.events.list(wanted).autoPagingToArray(ALL_PAGES))).map(eventFrom);
  }

  /** Undefined unless Stripe signed exactly these bytes in the last five minutes. */
  async verifiedEvent(body: Buffer, signature: string): Promise<CardEvent | undefined> {
    const { webhooks } = await this.load();
    try {
      return eventFrom(webhooks.constructEvent(body, signature, this.settings.webhookSecret));
    } catch {
      return undefined;
    }
  }

  private async call<Result>(request: (stripe: Stripe) => Promise<Result>): Promise<Result> {
    const stripe = await this.load();
    try {
      return await request(stripe);
    } catch (error) {
      if (!(error instanceof stripe.errors.StripeError)) throw error;
      const { type, code, statusCode, message } = error;
      if (statusCode === 409 || statusCode === 429) throw new StripeBusy();
      if (type === 'StripeInvalidRequestError' || type === 'StripeCardError') {
        throw new Refusal(422, 'stripe_refused', `Stripe refused this: ${message}`);
      }
      // Not the error itself, which can hold an intent and so its secret.
      this.warn({ type, code, statusCode }, 'A call to Stripe failed');
      throw new Refusal(502, 'stripe_unreachable', 'The card service cannot be reached just now. Try again shortly.');
    }
  }

  /** The SDK is large, and a college that takes no cards never needs it. */
  private load(): Promise<Stripe> {
    const { secretKey, apiUrl } = this.settings;
    return (this.sdk ??= import('stripe').then(({ default: Sdk }) => {
      const address = apiUrl ? addressOf(new URL(apiUrl)) : {};
      return new Sdk(secretKey, { ...address, timeout: TIMEOUT_MS, maxNetworkRetries: 1, telemetry: false });
    }));
  }
}

function addressOf({ protocol, hostname, port }: URL): { protocol: 'http' | 'https'; host: string; port: string } {
  const isPlain = protocol === 'http:';
  return { protocol: isPlain ? 'http' : 'https', host: hostname, port: port || (isPlain ? '80' : '443') };
}
