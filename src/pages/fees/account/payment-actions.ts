import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import type { Payment } from '#models/fees/payment';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import { barToRefunding, barToReleasing, barToReversingPayment } from '#models/fees/taking-back';
import { Session } from '../../../services/accounts/session';
import { Formats } from '../../../services/formats';
import { Feedback } from '../../shared/feedback/feedback';
import { Writer } from '../../shared/feedback/writer';
import { injectDownload } from '../../shared/files/download-button';
import type { Action } from '../../shared/layout/action';
import { RefundForm } from './refund-form';

/** What can be done with a payment, wherever it is listed. */
@Component({
  selector: 'app-payment-actions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [RefundForm],
  template: '@if (isBursar) {<app-refund-form />}',
  styles: ':host { display: contents; }',
})
export class PaymentActions {
  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly formats = inject(Formats);
  private readonly download = injectDownload();
  private readonly refundForm = viewChild(RefundForm);
  protected readonly isBursar = inject(Session).can(refundsApi.create);

  of(payment: Payment, studentName: string): Action[] {
    const { id, receiptNumber, receivedAt } = payment;
    const receipt = { label: 'Receipt', hidden: !receiptNumber, run: () => this.download(paymentsApi.receipt, { id }) };
    if (!this.isBursar || !receivedAt) return [receipt];
    return [
      receipt,
      { label: 'Refund', hidden: !!barToRefunding(payment), run: () => this.refundForm()?.open(payment, studentName) },
      { label: 'Keep as credit', hidden: !!barToReleasing(payment), run: () => this.release(payment) },
      {
        label: 'Bounced',
        danger: true,
        hidden: !!barToReversingPayment(payment, 'bounced'),
        run: () => this.reverse(payment, 'bounced'),
      },
      {
        label: 'Recorded by mistake',
        danger: true,
        hidden: !!barToReversingPayment(payment, 'mistaken'),
        run: () => this.reverse(payment, 'mistaken'),
      },
    ];
  }

  private release({ id, held }: Payment): Promise<unknown> {
    const title = `Keep ${this.formats.money(held)} as credit?`;
    const confirm = {
      title,
      message: 'It leaves the “To refund” list, and settles their invoices as soon as it can.',
      action: 'Keep as credit',
    };
    return this.writer.write(paymentsApi.release, { id }, { confirm, done: 'Kept as credit' });
  }

  private async reverse({ id, receiptNumber, amount, refunded }: Payment, kind: 'bounced' | 'mistaken'): Promise<void> {
    const owedBack =
      refunded > 0 ? ` The ${this.formats.money(refunded)} that was refunded of it will be invoiced.` : '';
    const reason = await this.feedback.askReason({
      title: `Take back ${this.formats.money(amount)} of ${receiptNumber ?? 'credit'}?`,
      message: `What it settled becomes unpaid again, and the student is told the reason.${owedBack}`,
      action: 'Reverse',
      danger: true,
    });
    if (reason) await this.writer.write(paymentsApi.reverse, { id, reason, kind }, { done: 'Payment reversed' });
  }
}
