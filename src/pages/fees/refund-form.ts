import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { heldOf, METHOD_LABELS, owedBackOf, type Payment, type Refund } from '#models/fees/payment';
import { refundsApi } from '#models/fees/payments.api';
import { Feedback } from '../shared/feedback/feedback';
import { Field } from '../shared/forms/field';
import { optionsOf } from '../shared/forms/field-types';
import { FormDialog } from '../shared/forms/form-dialog';
import { MoneyPipe } from '../shared/layout/format-pipes';
import { routeForm } from '../shared/forms/route-form';

const OUTCOMES: Record<Refund['status'], string> = {
  succeeded: 'Refund made',
  pending: 'The refund is recorded, and is waiting for Stripe.',
  failed: 'The refund failed, and waits under “To refund”.',
};

@Component({
  selector: 'app-refund-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FormDialog, Field, MoneyPipe],
  template: `
    @let entered = form.value();
    <app-form-dialog danger [heading]="heading()" [action]="'Refund ' + (entered.amount | money)" [form]="form">
      <app-field
        name="amount"
        label="Amount"
        type="money"
        [hint]="'At most ' + (held() | money) + '. The invoice stays as it is.'"
      />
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
  protected readonly payment = signal<Payment | undefined>(undefined);
  protected readonly heading = signal('');
  protected readonly held = signal(0);
  protected readonly methods = computed(() =>
    optionsOf(METHOD_LABELS).filter(({ value }) => value !== 'card' || this.payment()?.method === 'card'),
  );
  protected readonly form = routeForm(refundsApi.create, {
    fields: { amount: null as number | null, method: 'cash', reason: '' },
    after: ({ status, failure }) =>
      this.feedback.toast(`${OUTCOMES[status]} ${failure ?? ''}`, status === 'failed' ? 'bad' : 'plain'),
  });

  open(payment: Payment, studentName: string): void {
    this.heading.set(`Refund ${payment.receiptNumber} to ${studentName}`);
    this.payment.set(payment);
    this.held.set(heldOf(payment));
    const owed = owedBackOf(payment);
    const whyOwed = payment.surplus ? 'Paid when nothing was owed' : 'In place of a card refund that failed';
    const reason = owed ? whyOwed : '';
    this.form.open({ amount: owed || this.held(), method: payment.method, reason }, { id: payment.id });
  }
}
