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
import { MoneyPipe } from '../../shared/layout/format-pipes';

/** It belongs in a page and not in a dialog, since Ionic moves a dialog's content, which would reload Stripe's frame. */
@Component({
  selector: 'app-card-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Notice, MoneyPipe],
  providers: [CardPayment],
  template: `
    @let stage = payment.stage();
    <form class="stack" novalidate (submit)="pay($event)">
      @if (!setup().live) {
        <p class="warn small">Card payments are in test mode. No money moves, and the payment will be reversed.</p>
      }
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
        <button class="button primary block" [attr.aria-busy]="stage === 'paying'">
          Pay {{ payment.amount() | money: currency() }}
        </button>
      }
    </form>
  `,
})
export class CardForm {
  readonly setup = input.required<CardSetup>();
  readonly payable = input.required<Payable>();
  /** Where nobody is signed in, and the institution's is not known. */
  readonly currency = input<string>();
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
