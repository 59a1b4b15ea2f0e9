import type { CardSetup } from '#models/fees/payments.api';
import { conflict } from '#models/base/refusal';
import type { Settings } from '../../../config/settings';
import { takesCards } from '../../../providers/fees/stripe/amounts';
import { StripeClient } from '../../../providers/fees/stripe/client';
import type { SystemContext } from '../../engine/context';
import { perRuntime } from '../../engine/runtime';

export const stripeOf = perRuntime(({ settings, log }) => {
  if (!settings.stripe) throw conflict('cards_not_set_up', 'Card payments are not set up here.');
  return new StripeClient(settings.stripe, (facts, message) => log.warn(facts, message));
});

/** No setting gives a normal start the stand-in's card sheet: only the demo command does. */
export function standInOrigin({ demo, stripe }: Settings): string | undefined {
  return demo ? stripe?.apiUrl : undefined;
}

export function isLive({ stripe }: Settings): boolean {
  return stripe?.publishableKey.startsWith('pk_live_') ?? false;
}

export function cardSetup({ runtime: { settings }, institution }: SystemContext): CardSetup | null {
  if (!settings.stripe || !takesCards(institution.currency)) return null;
  const standIn = standInOrigin(settings);
  return {
    publishableKey: settings.stripe.publishableKey,
    live: isLive(settings),
    standInSheet: standIn && `${standIn}/card-sheet.js`,
  };
}
