import { DestroyRef, Injectable, inject, signal } from '@angular/core';
import { accountCardsApi, payLinkApi } from '#models/fees/cards.api';
import type { CardSetup } from '#models/fees/payments.api';
import { Refusal } from '#models/base/refusal';
import { Api } from '../../data/api';
import { Offline } from '../../data/offline';
import { CardSheets, type CardSheet } from '../../providers/stripe';

/** Some invoices of the student who is signed in, or a sum on their account. */
export interface OwnPayable {
  id: string;
  invoiceIds?: string[];
  amount?: number;
}
/** A token stands for what its pay link pays. */
export type Payable = OwnPayable | { token: string };

const NO_SHEET = 'The card form could not be loaded. Check your connection and try again.';
const INTERRUPTED =
  'This card was not sent, because your account has changed. Check what is left to pay, and try again.';

/** One visit to the card form. Whether the invoice is paid is never decided here: the screen reads that from the server. */
@Injectable()
export class CardPayment {
  private readonly api = inject(Api);
  private readonly sheets = inject(CardSheets);
  private open?: { payable: Payable; sheet: CardSheet; secret: string };

  readonly stage = signal<'loading' | 'unavailable' | 'ready' | 'paying'>('loading');
  /** What the server has asked Stripe for. */
  readonly amount = signal<number | null>(null);
  readonly problem = signal<string | undefined>(undefined);

  constructor() {
    inject(DestroyRef).onDestroy(() => this.close());
  }

  async start(host: HTMLElement, setup: CardSetup, payable: Payable): Promise<void> {
    this.close();
    this.stage.set('loading');
    this.problem.set(undefined);
    try {
      const secret = await this.secretFor(payable, false);
      this.open = { payable, secret, sheet: await this.sheets.mount(host, setup, secret) };
      this.stage.set('ready');
    } catch (error) {
      this.fail(error, NO_SHEET);
      this.stage.set('unavailable');
    }
  }

  /** Whether the card went through, as far as the browser can tell. */
  async pay(): Promise<boolean> {
    if (!this.open || this.stage() !== 'ready') return false;
    const { payable, sheet, secret } = this.open;
    this.stage.set('paying');
    this.problem.set(undefined);
    try {
      this.problem.set(await sheet.validate());
      if (this.problem()) return false;
      if ((await this.secretFor(payable, true)) === secret) this.problem.set(await sheet.confirm());
      else this.problem.set(INTERRUPTED);
      // If this fails, the server still hears by webhook, or asks Stripe by itself.
      await this.askServerToCheck(payable).catch(() => undefined);
      return !this.problem();
    } catch (error) {
      this.fail(error, 'The card could not be sent. Try again.');
      return false;
    } finally {
      this.stage.set(this.problem() === INTERRUPTED ? 'unavailable' : 'ready');
    }
  }

  private async secretFor(payable: Payable, confirming: boolean): Promise<string> {
    const reply = await ('id' in payable
      ? this.api.call(accountCardsApi.intent, { ...payable, confirming })
      : this.api.call(payLinkApi.intent, { ...payable, confirming }));
    this.amount.set(reply.amount);
    return reply.client_secret ?? '';
  }

  private askServerToCheck(payable: Payable): Promise<unknown> {
    return 'id' in payable
      ? this.api.call(accountCardsApi.check, { id: payable.id })
      : this.api.call(payLinkApi.check, payable);
  }

  private fail(error: unknown, otherwise: string): void {
    this.problem.set(error instanceof Refusal || error instanceof Offline ? error.message : otherwise);
  }

  private close(): void {
    this.open?.sheet.destroy();
    this.open = undefined;
  }
}
