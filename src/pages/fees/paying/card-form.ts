import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  inject,
  input,
  output,
  viewChild,
  type ElementRef,
} from '@angular/core';
import type { CardSetup } from '#models/fees/payments.api';
import { CardPayment, type Payable } from '../../../services/fees/card-payment';
import { Notice } from '../../shared/feedback/notice';

/** It belongs in a page and not in a dialog, since Ionic moves a dialog's content, which would reload Stripe's frame. */
@Component({
  selector: 'app-card-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice],
  providers: [CardPayment],
  template: `
    @let stage = payment.stage();
    <form class="stack" novalidate (submit)="pay($event)">
      @if (stage === 'loading') {
        <p class="soft" role="status">Opening the card form…</p>
      }
      <div #sheet [hidden]="stage === 'unavailable'"></div>
      @if (payment.problem(); as problem) {
        <app-notice tone="bad">{{ problem }}</app-notice>
      }
      @if (stage === 'unavailable') {
        <button type="button" class="button block" (click)="start()">Try again</button>
      } @else if (stage !== 'loading') {
        <button class="button primary block" [attr.aria-busy]="stage === 'paying'">Pay {{ amount() }}</button>
      }
    </form>
  `,
})
export class CardForm {
  readonly setup = input.required<CardSetup>();
  readonly payable = input.required<Payable>();
  readonly amount = input.required<string>();
  /** The card has gone to Stripe without an error. */
  readonly sent = output();

  private readonly sheet = viewChild.required<ElementRef<HTMLElement>>('sheet');
  protected readonly payment = inject(CardPayment);

  constructor() {
    afterNextRender(() => void this.start());
  }

  protected start(): Promise<void> {
    return this.payment.start(this.sheet().nativeElement, this.setup(), this.payable());
  }

  protected async pay(event: Event): Promise<void> {
    event.preventDefault();
    // The webhook may be quicker, and the screen then removes this form.
    if ((await this.payment.pay()) && this.sheet().nativeElement.isConnected) this.sent.emit();
  }
}
