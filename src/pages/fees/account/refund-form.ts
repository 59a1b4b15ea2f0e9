import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { accountsApi } from '#models/fees/accounts.api';
import { METHOD_LABELS, refundableOf, type Payment, type Refund } from '#models/fees/payment';
import { refundsApi } from '#models/fees/payments.api';
import { query } from '../../../data/query';
import { Feedback } from '../../shared/feedback/feedback';
import { Notice } from '../../shared/feedback/notice';
import { Field } from '../../shared/forms/field';
import { optionsOf } from '../../shared/forms/field-types';
import { FormDialog } from '../../shared/forms/form-dialog';
import { MoneyPipe } from '../../shared/layout/format-pipes';
import { routeForm } from '../../shared/forms/route-form';

const OUTCOMES: Record<Refund['status'], string> = {
  succeeded: 'Refund made',
  pending: 'The refund is recorded, and is waiting for Stripe.',
  failed: 'The refund failed, and waits under “To refund”.',
};

@Component({
  selector: 'app-refund-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Field, Notice, MoneyPipe],
  template: `
    @let entered = form.value();
    <app-form-dialog danger [heading]="heading()" [action]="'Refund ' + (entered.amount | money)" [form]="form">
      <app-field name="amount" label="Amount" type="money" [hint]="'At most ' + (most() | money) + '.'" />
      @if (beyondCredit() > 0) {
        <app-notice tone="warn">
          {{ beyondCredit() | money }} of this is beyond their credit, so a credit note will lower the fees that it
          paid.
        </app-notice>
      }
      <app-field
        name="method"
        label="Refund by"
        type="select"
        [options]="methods()"
        [hint]="
          entered.method === 'card'
            ? 'Stripe sends it back to the card.'
            : 'You hand it over or send it yourself. This records it.'
        "
      />
      <app-field name="reason" label="Reason" hint="The student sees this." />
    </app-form-dialog>
  `,
  styles: ':host { display: contents; }',
})
export class RefundForm {
  private readonly feedback = inject(Feedback);
  private readonly payment = signal<Payment | undefined>(undefined);
  private readonly account = query(accountsApi.read, () => {
    const id = this.payment()?.studentId;
    return id ? { id } : undefined;
  });
  protected readonly heading = signal('');
  protected readonly most = signal(0);
  protected readonly methods = computed(() =>
    optionsOf(METHOD_LABELS).filter(({ value }) => value !== 'card' || this.payment()?.method === 'card'),
  );
  protected readonly form = routeForm(refundsApi.create, {
    fields: { amount: null as number | null, method: 'cash', reason: '' },
    after: ({ status, failure }) =>
      this.feedback.toast(`${OUTCOMES[status]} ${failure ?? ''}`, status === 'failed' ? 'bad' : 'plain'),
  });
  protected readonly beyondCredit = computed(
    () => (this.form.value().amount ?? 0) - (this.account.data()?.credit ?? Infinity),
  );

  open(payment: Payment, studentName: string): void {
    const { id, receiptNumber, held, unspent, method } = payment;
    this.heading.set(`Refund ${receiptNumber ?? 'credit'} to ${studentName}`);
    this.payment.set(payment);
    this.most.set(refundableOf(payment));
    const amount = Math.min(held || unspent || Infinity, this.most());
    this.form.open(
      { amount, method: method === 'opening' ? 'transfer' : method, reason: unspent ? 'Credit paid back' : '' },
      { id },
    );
  }
}
