import { Injectable } from '@angular/core';
import type { Appearance, Stripe, StripeError } from '@stripe/stripe-js';
import type { CardSetup } from '#models/fees/payments.api';

/** Each call gives Stripe's message for the payer, or undefined if all is well. */
export interface CardSheet {
  validate(): Promise<string | undefined>;
  /** Includes the bank's 3-D Secure check. Even a success is only the browser's word. */
  confirm(): Promise<string | undefined>;
  destroy(): void;
}

type StripeJs = Pick<Stripe, 'elements' | 'confirmPayment'>;

async function load({ publishableKey, standInSheet }: CardSetup): Promise<StripeJs> {
  if (standInSheet) return ((await import(/* @vite-ignore */ standInSheet)) as { stripe: StripeJs }).stripe;
  // The ordinary entry would fetch Stripe's script on import, whether or not anyone pays.
  const { loadStripe } = await import('@stripe/stripe-js/pure');
  const stripe = await loadStripe(publishableKey);
  if (!stripe) throw new Error('Stripe.js did not load');
  return stripe;
}

function appearanceOf(host: HTMLElement): Appearance {
  const style = getComputedStyle(host);
  const token = (name: string): string => style.getPropertyValue(name).trim();
  return {
    variables: {
      colorPrimary: token('--accent'),
      colorBackground: token('--sheet'),
      colorText: token('--ink'),
      colorDanger: token('--bad'),
      borderRadius: token('--radius'),
      fontFamily: style.fontFamily,
    },
  };
}

function messageOf({ error }: { error?: StripeError }): string | undefined {
  return error && (error.message ?? 'The card could not be charged.');
}

/** Stripe's Payment Element. Card numbers go from its frame to Stripe, and never touch the app or the server. */
@Injectable({ providedIn: 'root' })
export class CardSheets {
  async mount(host: HTMLElement, setup: CardSetup, clientSecret: string): Promise<CardSheet> {
    const stripe = await load(setup);
    const elements = stripe.elements({ clientSecret, appearance: appearanceOf(host) });
    // Wallets do not work in a phone's web view.
    const element = elements.create('payment', { wallets: { applePay: 'never', googlePay: 'never', link: 'never' } });
    await new Promise((resolve, reject) => {
      element.on('ready', resolve);
      element.on('loaderror', ({ error }) => reject(new Error(error.message)));
      element.mount(host);
    });
    return {
      validate: () => elements.submit().then(messageOf),
      confirm: () => stripe.confirmPayment({ elements, redirect: 'if_required' }).then(messageOf),
      destroy: () => element.destroy(),
    };
  }
}
