import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import type { InvoiceDetail } from '#models/fees/invoice';
import { METHOD_LABELS, owedBackOf, type Payment, type Refund } from '#models/fees/payment';
import { paymentsApi, refundsApi } from '#models/fees/payments.api';
import {
  barToRefunding,
  barToReversingPayment,
  barToReversingRefund,
  barToWithdrawingRefund,
} from '#models/fees/taking-back';
import { query } from '../../data/query';
import { Session } from '../../services/accounts/session';
import type { Action } from '../shared/layout/action';
import { ActionMenu } from '../shared/layout/action-menu';
import { injectDownload } from '../shared/files/download-button';
import { Feedback } from '../shared/feedback/feedback';
import { Writer } from '../shared/feedback/writer';
import { FORMAT_PIPES } from '../shared/layout/format-pipes';
import { RefundForm } from './refund-form';
import { FeeStamp } from './stamps';

function failedRefundsOf(payment: Payment): number {
  return payment.surplus ? 0 : owedBackOf(payment);
}

@Component({
  selector: 'app-payment-history',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ActionMenu, FeeStamp, RefundForm, FORMAT_PIPES],
  template: `
    @let currency = invoice().currency;
    <section class="sheet rows">
      <div class="sheet-head"><h2>Payments</h2></div>
      @for (row of rows(); track row.payment.id) {
        @let payment = row.payment;
        <div class="row">
          <div class="grow">
            <p class="cluster between">
              <span class="strong">{{ payment.amount | money: currency }} · {{ labels[payment.method] }}</span
              ><app-fee-stamp [of]="payment" />
            </p>
            <p class="soft small">{{ payment.receivedAt ?? payment.createdAt | dateTime }}</p>
            <p class="soft small">{{ row.references }}</p>
            @if (isAdmin && payment.dispute === 'open') {
              <p class="bad small">Answer it in Stripe’s dashboard. If it is lost, the invoice becomes unpaid.</p>
            }
            @if (row.failedRefunds) {
              <p class="bad small">
                A card refund failed, so {{ row.failedRefunds | money: currency }} is still owed back.
              </p>
            }
            @if (payment.failure) {
              <p class="bad small">{{ payment.failure }}</p>
            }
          </div>
          @if (payment.receiptNumber) {
            <app-action-menu [label]="'Actions for ' + payment.receiptNumber" [actions]="row.actions" />
          }
        </div>
      }
      @for (row of refundRows(); track row.refund.id) {
        @let refund = row.refund;
        <div class="row">
          <div class="grow">
            <p class="cluster between">
              <span class="strong">Refund of {{ refund.amount | money: currency }} · {{ labels[refund.method] }}</span
              ><app-fee-stamp [of]="refund" />
            </p>
            <p class="soft small">{{ refund.refundedOn | day }} · {{ refund.reason }}</p>
            @if (refund.failure) {
              <p class="bad small">{{ refund.failure }}</p>
            }
          </div>
          @if (row.actions.length > 0) {
            <app-action-menu
              [label]="'Actions for the refund of ' + (refund.amount | money: currency)"
              [actions]="row.actions"
            />
          }
        </div>
      }
    </section>
    @if (isAdmin) {
      <app-refund-form />
    }
  `,
})
export class PaymentHistory {
  readonly invoice = input.required<InvoiceDetail>();

  private readonly feedback = inject(Feedback);
  private readonly writer = inject(Writer);
  private readonly download = injectDownload();
  private readonly refundForm = viewChild(RefundForm);
  protected readonly isAdmin = inject(Session).can(['fees']);
  protected readonly labels = METHOD_LABELS;
  private readonly refunds = query(refundsApi.list, () => ({ invoiceId: this.invoice().id }));
  protected readonly rows = computed(() =>
    this.invoice().payments.map((payment) => ({
      payment,
      references: [payment.receiptNumber, payment.reference ?? (this.isAdmin && payment.processorRef)]
        .filter(Boolean)
        .join(' · '),
      failedRefunds: failedRefundsOf(payment),
      actions: this.actionsFor(payment),
    })),
  );
  protected readonly refundRows = computed(() =>
    (this.refunds.data()?.items ?? []).map((refund) => {
      const mayReverse = this.isAdmin && !barToReversingRefund(refund);
      const reverse: Action = { label: 'Recorded by mistake', danger: true, run: () => this.reverseRefund(refund) };
      return { refund, actions: mayReverse ? [reverse] : [] };
    }),
  );

  private actionsFor(payment: Payment): Action[] {
    const mayRefund = this.isAdmin && !barToRefunding(payment);
    const mayReverse = this.isAdmin && !barToReversingPayment(payment);
    const mayWithdraw = this.isAdmin && !barToWithdrawingRefund(payment);
    return [
      { label: 'Receipt', run: () => this.download(paymentsApi.receipt, { id: payment.id }) },
      { label: 'Refund', hidden: !mayRefund, run: () => this.refundForm()?.open(payment, this.invoice().studentName) },
      { label: 'No longer owed', danger: true, hidden: !mayWithdraw, run: () => this.withdrawRefund(payment) },
      { label: 'Bounced or mistaken', danger: true, hidden: !mayReverse, run: () => this.reverse(payment) },
    ];
  }

  private async reverse({ id, receiptNumber }: Payment): Promise<void> {
    const reason = await this.feedback.askReason({
      title: `Reverse ${receiptNumber}?`,
      message:
        'For money that never reached you. The invoice becomes unpaid again, and the student is told the reason.',
      action: 'Reverse',
      danger: true,
    });
    if (reason) await this.writer.write(paymentsApi.reverse, { id, reason }, { done: 'Payment reversed' });
  }

  private async reverseRefund({ id }: Refund): Promise<void> {
    const reason = await this.feedback.askReason({
      title: 'Reverse this refund?',
      message: 'For a refund that was never paid out. It stays listed as reversed, and the student is told the reason.',
      action: 'Reverse',
      danger: true,
    });
    if (reason) await this.writer.write(refundsApi.reverse, { id, reason }, { done: 'Refund reversed' });
  }

  private async withdrawRefund({ id }: Payment): Promise<void> {
    const reason = await this.feedback.askReason({
      title: 'Withdraw the failed refund?',
      message:
        'It leaves the “To refund” list, and the student is told the reason. If you paid it another way, record that with Refund instead.',
      action: 'Withdraw',
      danger: true,
    });
    if (reason) await this.writer.write(refundsApi.withdraw, { id, reason }, { done: 'Refund withdrawn' });
  }
}
