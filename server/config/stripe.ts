import * as z from 'zod/mini';
import { address, allOrNone, readVariables, type Environment } from './environment';
import { OperatorError } from './operator-error';

export interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  /** A stand-in's origin, in place of Stripe's. */
  apiUrl: string | undefined;
}

/** The prefixes are checked because the publishable key goes to every browser: a swapped pair would leak the secret. */
function key(...prefixes: string[]): z.ZodMiniOptional<z.ZodMiniString<string>> {
  const hasPrefix = (value: string): boolean => prefixes.some((prefix) => value.startsWith(prefix));
  return z.optional(z.string().check(z.refine(hasPrefix, `must start with ${prefixes.join(' or ')}.`)));
}

export function readStripeSettings(environment: Environment): StripeSettings | undefined {
  const { STRIPE_API_URL, ...given } = readVariables(environment, {
    STRIPE_SECRET_KEY: key('sk_', 'rk_'),
    STRIPE_PUBLISHABLE_KEY: key('pk_'),
    STRIPE_WEBHOOK_SECRET: key('whsec_'),
    STRIPE_API_URL: z.optional(address('https', 'http')),
  });
  const keys = allOrNone({
    STRIPE_SECRET_KEY: given.STRIPE_SECRET_KEY,
    STRIPE_PUBLISHABLE_KEY: given.STRIPE_PUBLISHABLE_KEY,
    STRIPE_WEBHOOK_SECRET: given.STRIPE_WEBHOOK_SECRET,
  });
  if (!keys) return undefined;

  const live = [keys.STRIPE_SECRET_KEY, keys.STRIPE_PUBLISHABLE_KEY].map((value) => /^.k_live_/.test(value));
  if (STRIPE_API_URL && live.includes(true)) throw new OperatorError('STRIPE_API_URL cannot be used with a live key.');
  if (live[0] !== live[1]) {
    throw new OperatorError('STRIPE_SECRET_KEY and STRIPE_PUBLISHABLE_KEY must both be live keys, or both test keys.');
  }
  return {
    secretKey: keys.STRIPE_SECRET_KEY,
    publishableKey: keys.STRIPE_PUBLISHABLE_KEY,
    webhookSecret: keys.STRIPE_WEBHOOK_SECRET,
    apiUrl: STRIPE_API_URL && new URL(STRIPE_API_URL).origin,
  };
}
