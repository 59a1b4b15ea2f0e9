import { exponentOf } from '#models/base/currency';

/** Where Stripe counts in other units than ISO 4217. */
const STRIPE_EXPONENTS: Record<string, number> = { ISK: 2, UGX: 2, MGA: 0 };

function shiftOf(currency: string): number {
  return (STRIPE_EXPONENTS[currency] ?? exponentOf(currency)) - exponentOf(currency);
}

/** How Stripe counts currencies with three decimals depends on the account, so cards are not taken in them. */
export function takesCards(currency: string): boolean {
  return exponentOf(currency) < 3;
}

/** Undefined for an amount that a card cannot be charged exactly. */
export function toStripeAmount(minorUnits: number, currency: string): number | undefined {
  const shift = shiftOf(currency);
  const amount = shift < 0 ? minorUnits / 10 ** -shift : minorUnits * 10 ** shift;
  return takesCards(currency) && Number.isSafeInteger(amount) ? amount : undefined;
}

export function fromStripeAmount(amount: number, currency: string): number {
  return Math.round(amount / 10 ** shiftOf(currency));
}
